import type { Locale } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';

/** Takes `i18n.language` from `useTranslation`, so that a date is worded again when the language changes. */
export function dateLocale(language: string): Locale {
  return language === 'ja' ? ja : enUS;
}
