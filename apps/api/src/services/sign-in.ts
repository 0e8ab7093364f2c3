import type { SignedIn } from '@buddy/core';
import { eq } from 'drizzle-orm';
import { onlyRow } from '../db/database';
import { users } from '../db/schema';
import { Refusal } from '../lib/refusal';
import { requireActive, toAccount } from './accounts';
import { inTransaction, type Context } from './context';
import { restoreKeptBlocks } from './kept-blocks';
import { issueToken } from './tokens';

export function requirePledge(pledgeAccepted: boolean): void {
  if (!pledgeAccepted) {
    throw new Refusal('pledge_required', 'pledgeAccepted: the non-commercial pledge must be accepted.');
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
    const user = requireActive(
      opened ?? onlyRow(await db.select().from(users).where(eq(users.email, email))),
    );
    return { token: await issueToken(context, user.id), user: toAccount(context, user) };
  });
}
