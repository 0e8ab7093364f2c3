import { SIGN_IN_LIMITS } from '@buddy/core';
import { eq, sql } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { onlyRow, preparedOnce } from '../db/database';
import { publish } from '../db/events';
import { signIns, users } from '../db/schema';
import { DAY_MS } from '../lib/clock';
import { requireActive, signInAgain, toViewer } from './accounts';
import { inTransaction, type Context, type Viewer } from './context';

const TOKEN_MS = SIGN_IN_LIMITS.tokenDays * DAY_MS;

export interface SignedInViewer extends Viewer {
  signInId: string;
  tokenExpiresAt: Date;
}

function tokenFor({ keys, clock }: Context, signIn: typeof signIns.$inferSelect): Promise<string> {
  return new SignJWT({ sid: signIn.id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(signIn.userId)
    .setIssuedAt(clock.now())
    .setExpirationTime(signIn.expiresAt)
    .sign(keys.token);
}

export async function issueToken(context: Context, userId: string): Promise<string> {
  const expiresAt = context.clock.fromNow(TOKEN_MS);
  return tokenFor(
    context,
    onlyRow(await context.db.insert(signIns).values({ userId, expiresAt }).returning()),
  );
}

/** The old token works on until it expires, so a lost reply signs nobody out. Signing out ends both. */
export async function renewToken(context: Context, { signInId }: SignedInViewer): Promise<string> {
  const [signIn] = await context.db
    .update(signIns)
    .set({ expiresAt: context.clock.fromNow(TOKEN_MS) })
    .where(eq(signIns.id, signInId))
    .returning();
  if (!signIn) throw signInAgain();
  return tokenFor(context, signIn);
}

export function signOut(context: Context, { signInId }: SignedInViewer): Promise<void> {
  return inTransaction(context, async ({ db }) => {
    await db.delete(signIns).where(eq(signIns.id, signInId));
    await publish(db, { type: 'signed-out', signInId });
  });
}

const holderOfSignIn = preparedOnce((db) =>
  db
    .select({ id: users.id, email: users.email, status: users.status, homeCell: users.homeCell })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(eq(signIns.id, sql.placeholder('signInId')))
    .prepare('holder_of_sign_in'),
);

/** Refuses with `unauthorized` or `suspended`. */
export async function authenticate(context: Context, token: string): Promise<SignedInViewer> {
  const { payload } = await jwtVerify<{ sid: string; exp: number }>(token, context.keys.token, {
    algorithms: ['HS256'],
    currentDate: context.clock.now(),
  }).catch(() => Promise.reject(signInAgain()));
  const [user] = await holderOfSignIn(context.db).execute({ signInId: payload.sid });
  return {
    ...toViewer(context, requireActive(user)),
    signInId: payload.sid,
    tokenExpiresAt: new Date(payload.exp * 1000),
  };
}
