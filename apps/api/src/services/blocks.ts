import type { BlockedOwner, Page, PageQuery } from '@buddy/core';
import { and, desc, eq, sql } from 'drizzle-orm';
import { publish } from '../db/events';
import { blocks, conversations, users, type UserRow } from '../db/schema';
import { notFound, Refusal } from '../lib/refusal';
import { lockOwners, requireActive } from './accounts';
import { inTransaction, type Context, type Viewer } from './context';
import { openPager } from './paging';
import { isPair } from './visibility';

/** Has both sides' open apps read again. The event does not say why. */
async function refreshPair({ db }: Context, userIds: string[]): Promise<void> {
  await publish(db, { type: 'changed', topic: 'requests', userIds });
  await publish(db, { type: 'changed', topic: 'notices', userIds });
}

/**
 * Blocks within the caller's transaction, and gives the blocked owner. Both are locked, and their chat too, so a
 * request or a message between them is either in before the block or refused after it.
 */
export async function placeBlock(context: Context, viewer: Viewer, blockedId: string): Promise<UserRow> {
  const pair = await lockOwners(context, [viewer.id, blockedId]);
  requireActive(pair.find(({ id }) => id === viewer.id));
  const blocked = pair.find(({ id }) => id === blockedId);
  if (!blocked) throw notFound('owner');
  const isTheirChat = isPair(conversations.userA, conversations.userB, viewer.id, blockedId);
  await context.db.select().from(conversations).where(isTheirChat).for('no key update');

  const added = await context.db
    .insert(blocks)
    .values({ blockerId: viewer.id, blockedId, createdAt: context.clock.now() })
    .onConflictDoNothing()
    .returning();
  if (added.length > 0) await refreshPair(context, [viewer.id, blockedId]);
  return blocked;
}

export async function blockOwner(context: Context, viewer: Viewer, userId: string): Promise<void> {
  if (userId === viewer.id) throw new Refusal('invalid_input', 'userId: you cannot block yourself.');
  await inTransaction(context, (context) => placeBlock(context, viewer, userId));
}

/** Lifts only the viewer's own block. One from the other side stays. */
export function unblockOwner(context: Context, viewer: Viewer, userId: string): Promise<void> {
  return inTransaction(context, async (context) => {
    const lifted = await context.db
      .delete(blocks)
      .where(and(eq(blocks.blockerId, viewer.id), eq(blocks.blockedId, userId)))
      .returning();
    if (lifted.length > 0) await refreshPair(context, [viewer.id, userId]);
  });
}

/** A suspended owner is left out here as everywhere. The block still stands if they come back. */
export async function listBlocked(
  context: Context,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<BlockedOwner>> {
  const { after, rowLimit, page } = openPager<[createdAt: string, id: string]>(
    context,
    viewer,
    'blocks',
    query,
  );
  const rows = await context.db
    .select({ userId: users.id, nickname: users.nickname, createdAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, and(eq(users.id, blocks.blockedId), eq(users.status, 'active')))
    .where(
      and(
        eq(blocks.blockerId, viewer.id),
        after && sql`(${blocks.createdAt}, ${blocks.blockedId}) < ${after}`,
      ),
    )
    .orderBy(desc(blocks.createdAt), desc(blocks.blockedId))
    .limit(rowLimit);
  return page(
    rows,
    ({ createdAt, userId }) => [createdAt.toISOString(), userId],
    ({ userId, nickname, createdAt }) => ({
      userId,
      nickname: nickname ?? '',
      createdAt: createdAt.toISOString(),
    }),
  );
}
