import type { SignedIn } from '@buddy/core';
import { eq } from 'drizzle-orm';
import { users } from '../db/schema';
import { Refusal } from '../lib/refusal';
import { requireActive, toAccount } from './accounts';
import { inTransaction, type Context } from './context';
import { restoreKeptBlocks } from './kept-blocks';
import { issueToken } from './tokens';

export function requirePledge(pledgeAccepted: boolean): void {
  if (!pledgeAccepted) {
    throw new Refusal('pledge_required', 'Please accept the non-commercial pledge.');
  }
}

/** Signs in the holder of an address that has been proved to be theirs, opening an account if there is none. */
export function signInVerified(context: Context, email: string): Promise<SignedIn> {
  return inTransaction(context, async (context) => {
    const { db, clock } = context;
    const [opened] = await db
      .insert(users)
      .values({ email, pledgeAcceptedAt: clock.now(), createdAt: clock.now() })
      .onConflictDoNothing({ target: users.email })
      .returning();
    if (opened) await restoreKeptBlocks(context, opened);
    // Held until the commit. One that was deleted a moment ago makes way for a new one.
    const [found] = await db.select().from(users).where(eq(users.email, email)).for('key share');
    if (!found) return signInVerified(context, email);
    const user = requireActive(found);
    return { token: await issueToken(context, user.id), user: toAccount(context, user) };
  });
}
