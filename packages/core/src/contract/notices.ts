import { z } from 'zod';
import { NOTICE_LIMITS, TEXT_LIMITS } from '../limits';
import { lineSchema, paragraphSchema } from '../text';
import {
  clientIdSchema,
  idParamsSchema,
  idSchema,
  ownerSchema,
  pageQuerySchema,
  pageSchema,
  pointSchema,
  timeSchema,
} from './common';
import { dogRefSchema } from './dogs';
import type { Endpoints } from './endpoint';

export const noticeInputSchema = z.object({
  dogId: idSchema,
  startsAt: timeSchema,
  durationMin: z
    .int()
    .min(NOTICE_LIMITS.minMinutes)
    .max(NOTICE_LIMITS.maxMinutes)
    .multipleOf(NOTICE_LIMITS.stepMinutes),
  point: pointSchema,
  /** The pin was placed on the map that has no streets. */
  approximate: z.boolean().default(false),
  placeName: lineSchema(TEXT_LIMITS.placeName),
  note: paragraphSchema(TEXT_LIMITS.noticeNote).default(''),
});
export type NoticeInput = z.output<typeof noticeInputSchema>;

const noticeSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  owner: ownerSchema,
  dogId: idSchema,
  dog: dogRefSchema.extend({ hasCautions: z.boolean() }),
  startsAt: timeSchema,
  durationMin: z.int(),
  point: pointSchema,
  approximate: z.boolean(),
  placeName: z.string(),
  note: z.string(),
  status: z.enum(['upcoming', 'cancelled']),
  createdAt: timeSchema,
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticesApi = {
  list: {
    method: 'GET',
    path: '/notices',
    summary: 'Upcoming notices near my home, or my own past ones',
    query: pageQuerySchema.extend({ section: z.enum(['upcoming', 'past']).default('upcoming') }),
    response: pageSchema(noticeSchema),
  },
  read: {
    method: 'GET',
    path: '/notices/:id',
    summary: 'One of my notices, or an upcoming one near my home',
    params: idParamsSchema,
    response: noticeSchema,
  },
  markSeen: { method: 'POST', path: '/notices/seen', summary: 'Clear the badge for new notices' },
  create: {
    method: 'POST',
    path: '/notices',
    summary: 'Post a notice',
    body: noticeInputSchema.extend({ clientId: clientIdSchema.optional() }),
    response: noticeSchema,
  },
  update: {
    method: 'PUT',
    path: '/notices/:id',
    summary: 'Edit an upcoming notice',
    params: idParamsSchema,
    body: noticeInputSchema,
    response: noticeSchema,
  },
  cancel: { method: 'POST', path: '/notices/:id/cancel', summary: 'Cancel a notice', params: idParamsSchema },
  remove: { method: 'DELETE', path: '/notices/:id', summary: 'Delete a past notice', params: idParamsSchema },
  removePast: { method: 'DELETE', path: '/notices/past', summary: 'Delete all my past notices' },
} as const satisfies Endpoints;
