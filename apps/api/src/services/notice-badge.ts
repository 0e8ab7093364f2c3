import { and, eq, gt, sql } from 'drizzle-orm';
import { notices, users } from '../db/schema';
import type { Context, Viewer } from './context';
import { announcedByBand } from './notice-lists';

/** Neighbours' upcoming notices that were posted since the viewer last looked at the list. */
export async function countNewNotices({ db, clock }: Context, viewer: Viewer): Promise<number> {
  const seenAt = db.select({ at: users.noticesSeenAt }).from(users).where(eq(users.id, viewer.id));
  const isNew = gt(notices.createdAt, sql`coalesce(${seenAt}, '-infinity')`);
  const counts = announcedByBand(viewer, clock.now()).map((part) => db.$count(notices, and(part, isNew)));
  return (await Promise.all(counts)).reduce((sum, count) => sum + count, 0);
}

export async function markNoticesSeen({ db, clock }: Context, viewer: Viewer): Promise<void> {
  await db.update(users).set({ noticesSeenAt: clock.now() }).where(eq(users.id, viewer.id));
}
