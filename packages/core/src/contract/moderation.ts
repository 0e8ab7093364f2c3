import { z } from 'zod';
import { TEXT_LIMITS } from '../limits';
import { paragraphSchema } from '../text';
import { idParamsSchema, idSchema, ownerSchema, pageQuerySchema, pageSchema, timeSchema } from './common';
import { dogFactsSchema, dogRefSchema } from './dogs';
import type { Endpoints } from './endpoint';
import { objectKeySchema, photoRefSchema, photoSchema } from './photos';
import { evidenceSchema, reportSchema } from './reports';

export const MODERATION_ACTIONS = ['dismiss', 'hide', 'suspend', 'undo', 'approve', 'reject'] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];
const actionSchema = z.enum(MODERATION_ACTIONS);

export const moderatorNoteSchema = z.object({ note: paragraphSchema(TEXT_LIMITS.moderatorNote).default('') });

const reportDecisionSchema = moderatorNoteSchema.extend({
  action: actionSchema.extract(['dismiss', 'hide', 'suspend']),
});
export type ReportDecision = z.output<typeof reportDecisionSchema>;

const proofDecisionSchema = moderatorNoteSchema.extend({
  action: actionSchema.extract(['approve', 'reject']),
  /** The proof that was looked at. */
  objectKey: objectKeySchema,
  /** What it was compared with. */
  dog: dogFactsSchema.pick({ name: true, birthYear: true }).optional(),
});
export type ProofDecision = z.output<typeof proofDecisionSchema>;

const recordedActionSchema = z.object({
  action: actionSchema,
  note: z.string(),
  /** Null once the moderator has deleted their account. */
  moderatorEmail: z.string().nullable(),
  createdAt: timeSchema,
});
export type RecordedAction = z.infer<typeof recordedActionSchema>;

const queuedReportSchema = reportSchema.extend({
  reporter: ownerSchema.nullable(),
  target: ownerSchema.extend({ suspended: z.boolean(), timesReported: z.int() }).nullable(),
  evidence: evidenceSchema.nullable(),
  /** The dogs that `hide` applies to, as they are now. */
  dogs: z.array(
    z.object({ id: idSchema, name: z.string(), hidden: z.boolean(), photos: z.array(photoRefSchema) }),
  ),
  history: z.array(recordedActionSchema),
});
export type QueuedReport = z.infer<typeof queuedReportSchema>;

const queuedProofSchema = z.object({
  /** The dog's id while the proof waits, then the decision's. */
  id: idSchema,
  dog: dogRefSchema.extend(dogFactsSchema.pick({ birthYear: true, sex: true, size: true }).shape),
  owner: ownerSchema,
  /** Null once the owner has handed in another. */
  proof: photoSchema.nullable(),
  createdAt: timeSchema,
  history: z.array(recordedActionSchema),
});
export type QueuedProof = z.infer<typeof queuedProofSchema>;

const queueQuerySchema = pageQuerySchema.extend({
  handled: z.union([z.boolean(), z.stringbool()]).default(false),
});
export type QueueQuery = z.output<typeof queueQuerySchema>;

export const moderationApi = {
  reports: {
    method: 'GET',
    path: '/moderation/reports',
    summary: 'Open reports, commercial first and then oldest first; or handled ones, latest first',
    access: 'moderator',
    query: queueQuerySchema,
    response: pageSchema(queuedReportSchema),
  },
  decideReport: {
    method: 'POST',
    path: '/moderation/reports/:id',
    summary: 'Dismiss a report, hide the dog or suspend the owner',
    access: 'moderator',
    params: idParamsSchema,
    body: reportDecisionSchema,
  },
  undo: {
    method: 'POST',
    path: '/moderation/reports/:id/undo',
    summary: 'Lift the hiding or suspension that a report led to',
    access: 'moderator',
    params: idParamsSchema,
  },
  proofs: {
    method: 'GET',
    path: '/moderation/proofs',
    summary: 'Waiting proofs, oldest first; or past decisions, latest first',
    access: 'moderator',
    query: queueQuerySchema,
    response: pageSchema(queuedProofSchema),
  },
  decideProof: {
    method: 'POST',
    path: '/moderation/proofs/:dogId',
    summary: 'Approve or reject a vaccination proof',
    access: 'moderator',
    params: z.object({ dogId: idSchema }),
    body: proofDecisionSchema,
  },
} as const satisfies Endpoints;
