import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { dateLocale } from '@/lib/i18n/dates';

/** Words a moment in full, with its date and time, as a record needs. */
export function useTimestamp(): (time: string) => string {
  const locale = dateLocale(useTranslation().i18n.language);
  return (time) => format(time, 'PP p', { locale });
}
