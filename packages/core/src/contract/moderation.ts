import { z } from 'zod';
import { TEXT_LIMITS } from '../limits';
import { paragraphSchema } from '../text';
import { objectKeySchema } from './photos';

const noteSchema = paragraphSchema(TEXT_LIMITS.moderatorNote).default('');

export const reportDecisionSchema = z.object({
  action: z.enum(['dismiss', 'hide', 'suspend']),
  note: noteSchema,
});

export const proofDecisionSchema = z.object({
  action: z.enum(['approve', 'reject']),
  /** The proof that was looked at. */
  objectKey: objectKeySchema,
  note: noteSchema,
});
