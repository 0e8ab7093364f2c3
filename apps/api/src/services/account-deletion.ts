import { and, eq, inArray, isNull, not, or, sql } from 'drizzle-orm';
import { publish } from '../db/events';
import { conversations, reports, users } from '../db/schema';
import { lockOwners } from './accounts';
import { inTransaction, type Context } from './context';
import { forgetSignInCode } from './email-codes';
import { keepBlocksAgainst } from './kept-blocks';
import { appleGrantsOf, revokeAppleGrants } from './oauth';
import { announceOwnerChange } from './owner-change';
import { emptyPhotoTrash } from './photo-files';
import { eraseSettledReports } from './report-erasure';
import { neitherBlocks } from './visibility';

/** Foreign keys remove or blank nearly everything. Chats and reports are shared, and need a second look. */
async function eraseOwner(context: Context, userId: string): Promise<void> {
  const { db } = context;
  const { id, userA, userB } = conversations;
  const isMember = or(eq(userA, userId), eq(userB, userId));
  // The block goes with the account, and a chat that it hid must not come back.
  const unblocked = sql`(${neitherBlocks(userId, userA)} and ${neitherBlocks(userId, userB)})`;
  await db.delete(conversations).where(and(isMember, not(unblocked)));
  const chatIds = (await db.select({ id }).from(conversations).where(isMember)).map((chat) => chat.id);
  const cases = await db
    .select({ id: reports.id })
    .from(reports)
    .where(or(eq(reports.reporterId, userId), eq(reports.targetUserId, userId)));
  const reportIds = cases.map((report) => report.id);

  await db.delete(users).where(eq(users.id, userId));

  await db.delete(conversations).where(and(inArray(id, chatIds), isNull(userA), isNull(userB)));
  await eraseSettledReports(context, reportIds);
}

/** Also deletes a suspended account. One that is already gone is left at that. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const appleGrants = await inTransaction(context, async (context) => {
    // One at a time: two friends' deletions reach the rows that they share in different orders, and deadlock.
    await context.db.execute(sql`select pg_advisory_xact_lock(hashtext('account deletion'))`);
    const [user] = await lockOwners(context, [userId]);
    if (!user) return [];
    const grants = await appleGrantsOf(context, user.id);
    await keepBlocksAgainst(context, user);
    await forgetSignInCode(context, user.email);
    await announceOwnerChange(context, user.id);
    await publish(context.db, { type: 'account-closed', userId: user.id });
    await eraseOwner(context, user.id);
    return grants;
  });
  await Promise.all([emptyPhotoTrash(context), revokeAppleGrants(context, appleGrants)]);
}
