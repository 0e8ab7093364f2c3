import { and, count, eq, gt, isNull, not, or } from 'drizzle-orm';
import { dogs, notices, users } from '../db/schema';
import type { Context, Viewer } from './context';
import { isAnnouncedTo, isPostedBy } from './notice-lists';

/** Neighbours' upcoming notices that were posted since the viewer last looked at the list. */
export async function countNewNotices({ db, clock }: Context, viewer: Viewer): Promise<number> {
  const [found] = await db
    .select({ count: count() })
    .from(notices)
    .innerJoin(dogs, eq(dogs.id, notices.dogId))
    .innerJoin(users, eq(users.id, viewer.id))
    .where(
      and(
        isAnnouncedTo(viewer, clock.now()),
        not(isPostedBy(viewer)),
        or(isNull(users.noticesSeenAt), gt(notices.createdAt, users.noticesSeenAt)),
      ),
    );
  return found?.count ?? 0;
}

export async function markNoticesSeen({ db, clock }: Context, viewer: Viewer): Promise<void> {
  await db.update(users).set({ noticesSeenAt: clock.now() }).where(eq(users.id, viewer.id));
}
