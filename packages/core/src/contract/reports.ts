import { z } from 'zod';
import { TEXT_LIMITS } from '../limits';
import { paragraphSchema } from '../text';
import { idSchema, timeSchema } from './common';
import { dogFactsSchema } from './dogs';
import type { Endpoints } from './endpoint';

export const REPORT_REASONS = ['commercial', 'harassment', 'fake', 'unsafe', 'other'] as const;

export const reportInputSchema = z.object({
  targetUserId: idSchema,
  reason: z.enum(REPORT_REASONS),
  detail: paragraphSchema(TEXT_LIMITS.reportDetail).default(''),
  targetDogId: idSchema.optional(),
  noticeId: idSchema.optional(),
  requestId: idSchema.optional(),
  conversationId: idSchema.optional(),
});
export type ReportInput = z.output<typeof reportInputSchema>;

/** Who is reported, and where the reporter met them. */
export type ReportSubject = Omit<ReportInput, 'reason' | 'detail'>;

/** What was reported, as it read at that moment. Later edits cannot reach it. */
export const evidenceSchema = z.object({
  nickname: z.string(),
  /** The report named one dog. It stays true when that dog is deleted. */
  aboutOneDog: z.boolean(),
  dogs: z.array(
    dogFactsSchema.pick({
      id: true,
      name: true,
      tags: true,
      personalityNote: true,
      walkPreference: true,
      cautions: true,
      firstMeetMemo: true,
    }),
  ),
  notice: z.object({ startsAt: timeSchema, placeName: z.string(), note: z.string() }).nullable(),
  /** A hello, or a chat's latest messages, oldest first. */
  messages: z.array(z.object({ byReporter: z.boolean(), body: z.string(), createdAt: timeSchema })),
});
export type Evidence = z.infer<typeof evidenceSchema>;

export const reportSchema = z.object({
  id: idSchema,
  reporterId: idSchema.nullable(),
  targetUserId: idSchema.nullable(),
  targetDogId: idSchema.nullable(),
  reason: z.enum(REPORT_REASONS),
  detail: z.string(),
  status: z.enum(['open', 'actioned', 'dismissed']),
  createdAt: timeSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const reportsApi = {
  send: {
    method: 'POST',
    path: '/reports',
    summary: 'Report an owner, which also blocks them',
    body: reportInputSchema,
    response: reportSchema,
  },
} as const satisfies Endpoints;
