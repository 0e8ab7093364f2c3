import { NOTICE_LIMITS } from '@buddy/core';
import { and, eq, lt, not, or } from 'drizzle-orm';
import { notices } from '../db/schema';
import { DAY_MS } from '../lib/clock';
import { notFound, Refusal } from '../lib/refusal';
import type { Context, Viewer } from './context';
import { isPostedBy, isUpcoming } from './notice-lists';

export async function deletePastNotice({ db, clock }: Context, viewer: Viewer, id: string): Promise<void> {
  const own = and(eq(notices.id, id), isPostedBy(viewer));
  const deleted = await db
    .delete(notices)
    .where(and(own, not(isUpcoming(clock.now()))))
    .returning({ id: notices.id });
  if (deleted.length > 0) return;
  if ((await db.$count(notices, own)) === 0) throw notFound('notice');
  throw new Refusal('notice_closed', 'This walk is still upcoming. Cancel it first.');
}

export async function deletePastNotices({ db, clock }: Context, viewer: Viewer): Promise<void> {
  await db.delete(notices).where(and(isPostedBy(viewer), not(isUpcoming(clock.now()))));
}

export async function deleteOldNotices({ db, clock }: Context): Promise<void> {
  const cutOff = clock.fromNow(-NOTICE_LIMITS.keptDays * DAY_MS);
  await db.delete(notices).where(or(lt(notices.endsAt, cutOff), lt(notices.cancelledAt, cutOff)));
}
