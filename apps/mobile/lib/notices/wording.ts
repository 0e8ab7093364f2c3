import { walkEnd, type Notice } from '@buddy/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';
import { dateLocale } from '@/lib/i18n/dates';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

export interface Wording {
  t: TFunction;
  language: string;
}

export function describeLength(t: TFunction, durationMin: number): string {
  const [hours, minutes] = [Math.floor(durationMin / 60), durationMin % 60];
  if (hours === 0) return t('walks.length.minutes', { minutes });
  return minutes === 0 ? t('walks.length.hours', { hours }) : t('walks.length.both', { hours, minutes });
}

/** In the device's time zone: "Tomorrow, 7:00 PM". */
export function describeStart({ t, language }: Wording, startsAt: string, now: number): string {
  const locale = dateLocale(language);
  const nearDay = NEAR_DAYS[differenceInCalendarDays(startsAt, now) + 1];
  const day = nearDay ? t(`walks.${nearDay}`) : format(startsAt, t('walks.dayPattern'), { locale });
  return t('walks.start', { day, time: format(startsAt, 'p', { locale }) });
}

/** "30 min, until 7:30 PM". */
export function describeStay(
  { t, language }: Wording,
  walk: Pick<Notice, 'startsAt' | 'durationMin'>,
): string {
  const end = format(walkEnd(walk), 'p', { locale: dateLocale(language) });
  return t('walks.stay', { length: describeLength(t, walk.durationMin), end });
}
