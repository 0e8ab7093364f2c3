import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { i18n as I18n } from 'i18next';
import { dateLocale } from '@/lib/i18n/dates';

type Moment = string | number;

export function clockTime(at: Moment, { language }: I18n): string {
  return format(at, 'p', { locale: dateLocale(language) });
}

export function dayName(at: Moment, now: number, { language, t }: I18n): string {
  const daysAgo = differenceInCalendarDays(now, at);
  if (daysAgo === 0) return t('chat.today');
  if (daysAgo === 1) return t('chat.yesterday');
  return format(at, 'PP', { locale: dateLocale(language) });
}

/** For a list: the time if it was today, and otherwise the day. */
export function shortTime(at: Moment, now: number, i18n: I18n): string {
  return differenceInCalendarDays(now, at) === 0 ? clockTime(at, i18n) : dayName(at, now, i18n);
}
