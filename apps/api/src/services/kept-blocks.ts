import { eq } from 'drizzle-orm';
import { blocks, keptBlocks, type UserRow } from '../db/schema';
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
