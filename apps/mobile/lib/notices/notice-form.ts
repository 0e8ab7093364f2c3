import { NOTICE_LIMITS, noticeInputSchema, startProblem, type NoticeInput } from '@buddy/core';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { t } from 'i18next';
import { z } from 'zod';

const USUAL_MINUTES = 30;
const TIME_TO_FILL_IN_MS = 10 * 60_000;

const { minMinutes, maxMinutes, stepMinutes, daysAhead } = NOTICE_LIMITS;
export const WALK_DURATIONS = Array.from(
  { length: (maxMinutes - minMinutes) / stepMinutes + 1 },
  (_, step) => minMinutes + step * stepMinutes,
);

const { shape } = noticeInputSchema;

export const noticeFormSchema = noticeInputSchema
  .extend({
    dogId: z.string().min(1, { error: () => t('common.invalid.choose') }),
    startsAt: z.string().superRefine((startsAt, context) => {
      const problem = startsAt === '' ? 'missing' : startProblem(startsAt, Date.now());
      if (problem) context.addIssue(t(`walks.editor.startProblems.${problem}`, { days: daysAhead }));
    }),
    point: shape.point.nullable().transform((point, context) => {
      if (point) return point;
      context.addIssue(t('walks.editor.pinMissing'));
      return z.NEVER;
    }),
    /** The name that the look-up filled in, by which the owner's own words are told apart. */
    suggestedName: z.string(),
  })
  .refine(
    ({ approximate, placeName, suggestedName }) => !approximate || !placeName || placeName !== suggestedName,
    {
      path: ['placeName'],
      error: () => t('walks.editor.landmarkMissing'),
    },
  )
  .transform(({ suggestedName, ...walk }): NoticeInput => walk);

export type NoticeFormValues = z.input<typeof noticeFormSchema>;

export function toNoticeInput(notice: NoticeInput): NoticeInput {
  return noticeInputSchema.parse(notice);
}

export function blankNoticeForm(dogId: string | undefined): NoticeFormValues {
  const start = roundToNearestMinutes(Date.now() + TIME_TO_FILL_IN_MS, {
    nearestTo: 15,
    roundingMethod: 'ceil',
  });
  return {
    dogId: dogId ?? '',
    startsAt: start.toISOString(),
    durationMin: USUAL_MINUTES,
    point: null,
    approximate: false,
    placeName: '',
    suggestedName: '',
    note: '',
  };
}
