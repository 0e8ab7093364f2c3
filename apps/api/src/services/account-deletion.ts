import { and, eq, gt, inArray, isNull, or } from 'drizzle-orm';
import { publish } from '../db/events';
import { conversations, friendRequests, notices, reports, users } from '../db/schema';
import { lockViewer } from './accounts';
import { inTransaction, type Context, type Viewer } from './context';
import { forgetSignInCode } from './email-codes';
import { keepBlocksAgainst } from './kept-blocks';
import { appleGrantsOf, revokeAppleGrants } from './oauth';
import { emptyPhotoTrash } from './photo-files';
import { eraseSettledReports } from './report-erasure';

// An event holds under 8,000 bytes.
const IDS_PER_EVENT = 150;

/** Has the open apps of neighbours and friends read again whatever showed this owner. */
async function announceDeparture({ db, clock }: Context, userId: string): Promise<void> {
  await publish(db, { type: 'account-closed', userId });

  const pairs = await db
    .select({ from: friendRequests.fromUserId, to: friendRequests.toUserId })
    .from(friendRequests)
    .where(or(eq(friendRequests.fromUserId, userId), eq(friendRequests.toUserId, userId)));
  const others = [...new Set(pairs.map(({ from, to }) => (from === userId ? to : from)))];
  while (others.length > 0) {
    await publish(db, { type: 'changed', topic: 'requests', userIds: others.splice(0, IDS_PER_EVENT) });
  }

  const places = await db
    .select({ lat: notices.lat, lng: notices.lng })
    .from(notices)
    .where(and(eq(notices.ownerId, userId), eq(notices.status, 'upcoming'), gt(notices.endsAt, clock.now())));
  for (const point of places) await publish(db, { type: 'notices-near', point });
}

/** Foreign keys remove or blank nearly everything. Chats and reports are shared, and need a second look. */
async function eraseOwner(context: Context, userId: string): Promise<void> {
  const { db } = context;
  const chats = await db
    .select({ id: conversations.id })
    .from(conversations)
    .where(or(eq(conversations.userA, userId), eq(conversations.userB, userId)));
  const cases = await db
    .select({ id: reports.id })
    .from(reports)
    .where(or(eq(reports.reporterId, userId), eq(reports.targetUserId, userId)));

  await db.delete(users).where(eq(users.id, userId));

  const chatIds = chats.map(({ id }) => id);
  await db
    .delete(conversations)
    .where(and(inArray(conversations.id, chatIds), isNull(conversations.userA), isNull(conversations.userB)));
  await eraseSettledReports(
    context,
    cases.map(({ id }) => id),
  );
}

export async function deleteAccount(context: Context, viewer: Viewer): Promise<void> {
  const appleGrants = await inTransaction(context, async (context) => {
    const user = await lockViewer(context, viewer);
    const grants = await appleGrantsOf(context, user.id);
    await keepBlocksAgainst(context, user);
    await forgetSignInCode(context, user.email);
    await announceDeparture(context, user.id);
    await eraseOwner(context, user.id);
    return grants;
  });
  await Promise.all([emptyPhotoTrash(context), revokeAppleGrants(context, appleGrants)]);
}
