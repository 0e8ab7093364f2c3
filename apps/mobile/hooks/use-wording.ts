import { useTranslation } from 'react-i18next';
import type { Wording } from '@/lib/notices/wording';

export function useWording(): Wording {
  const { t, i18n } = useTranslation();
  return { t, language: i18n.language };
}
