import { DELETION_LIMITS } from '@buddy/core';
import { eq } from 'drizzle-orm';
import { blocks, keptBlocks, type UserRow } from '../db/schema';
import { DAY_MS } from '../lib/clock';
import type { Context } from './context';

function emailHash({ keys }: Context, email: string): string {
  return keys.digest('deleted account', email);
}

/** Gives a new account the blocks that stood against a deleted one with the same email. */
export async function restoreKeptBlocks(context: Context, user: UserRow): Promise<void> {
  const { db, clock } = context;
  const kept = await db
    .delete(keptBlocks)
    .where(eq(keptBlocks.emailHash, emailHash(context, user.email)))
    .returning();
  const restored = kept
    .filter(({ expiresAt }) => expiresAt > clock.now())
    .map(({ blockerId, createdAt }) => ({ blockerId, blockedId: user.id, createdAt }));
  if (restored.length > 0) await db.insert(blocks).values(restored);
}

/** Call before deleting an account, so that signing up again does not shed other people's blocks. */
export async function keepBlocksAgainst(context: Context, user: UserRow): Promise<void> {
  const { db, clock } = context;
  const against = await db
    .select({ blockerId: blocks.blockerId, createdAt: blocks.createdAt })
    .from(blocks)
    .where(eq(blocks.blockedId, user.id));
  const kept = {
    emailHash: emailHash(context, user.email),
    expiresAt: clock.fromNow(DELETION_LIMITS.blocksKeptDays * DAY_MS),
  };
  if (against.length > 0) await db.insert(keptBlocks).values(against.map((block) => ({ ...block, ...kept })));
}
