import type { RecordedAction } from '@buddy/core';
import { moderationActions } from '../db/schema';
import type { Context, Viewer } from './context';

type NewAction = Omit<typeof moderationActions.$inferInsert, 'moderatorId' | 'createdAt'>;

export async function recordAction(
  { db, clock }: Context,
  moderator: Viewer,
  action: NewAction,
): Promise<void> {
  await db.insert(moderationActions).values({ ...action, moderatorId: moderator.id, createdAt: clock.now() });
}

export function toRecordedAction(
  { action, note, createdAt }: typeof moderationActions.$inferSelect,
  moderatorEmail: string | null,
): RecordedAction {
  return { action, note, moderatorEmail, createdAt: createdAt.toISOString() };
}
