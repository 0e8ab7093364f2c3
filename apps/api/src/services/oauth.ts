import type { OauthSignIn, SignedIn } from '@buddy/core';
import { and, eq } from 'drizzle-orm';
import { oauthIdentities, users } from '../db/schema';
import { claimAppleGrant, revokeAppleGrant } from '../lib/apple-grants';
import { verifyIdentity, type Identity } from '../lib/identity-tokens';
import { Refusal } from '../lib/refusal';
import { spendForAddress } from './allowances';
import { inTransaction, type Context } from './context';
import { TRIES_PER_ADDRESS } from './email-codes';
import { signInVerified } from './sign-in';

const GRANT_SCOPE = 'apple grant';

/** Apple being down must not keep anyone out: the next sign-in brings another code. */
async function sealedGrant(context: Context, identity: Identity, code?: string): Promise<string | undefined> {
  if (identity.provider !== 'apple' || !code) return undefined;
  try {
    return context.keys.seal(GRANT_SCOPE, await claimAppleGrant(context.settings, code, identity.subject));
  } catch (err) {
    context.log.warn({ err }, 'Apple gave no token to revoke later');
    return undefined;
  }
}

/** Holds the account until the commit, so that it cannot be deleted halfway through the sign-in. */
async function linkedEmail({ db }: Context, { provider, subject }: Identity): Promise<string | undefined> {
  const [linked] = await db
    .select({ email: users.email })
    .from(oauthIdentities)
    .innerJoin(users, eq(users.id, oauthIdentities.userId))
    .where(and(eq(oauthIdentities.provider, provider), eq(oauthIdentities.subject, subject)))
    .for('key share', { of: users });
  return linked?.email;
}

/** A known identity opens its account, whatever its address is now. A new one needs an address vouched for. */
export async function signInWithProvider(
  context: Context,
  input: OauthSignIn,
  address: string,
): Promise<SignedIn> {
  await spendForAddress(context, TRIES_PER_ADDRESS, address);
  const identity = await verifyIdentity(context.settings, input, context.clock.now());
  const refreshToken = await sealedGrant(context, identity, input.authorizationCode);

  return inTransaction(context, async (context) => {
    const email = (await linkedEmail(context, identity)) ?? identity.vouchedEmail;
    if (!email) {
      throw new Refusal(
        'email_unvouched',
        'We could not confirm that this email address is yours. Please sign in with an emailed code.',
      );
    }
    const signedIn = await signInVerified(context, email);
    const { provider, subject } = identity;
    await context.db
      .insert(oauthIdentities)
      .values({ provider, subject, userId: signedIn.user.id, refreshToken })
      .onConflictDoUpdate({
        target: [oauthIdentities.provider, oauthIdentities.subject],
        // An undefined token leaves the stored one in place.
        set: { userId: signedIn.user.id, refreshToken },
      });
    return signedIn;
  });
}

/** The refresh tokens that Apple has given for this account. */
export async function appleGrantsOf({ db, keys }: Context, userId: string): Promise<string[]> {
  const identities = await db.select().from(oauthIdentities).where(eq(oauthIdentities.userId, userId));
  return identities.flatMap(
    ({ refreshToken }) => (refreshToken && keys.unseal(GRANT_SCOPE, refreshToken)) ?? [],
  );
}

/** Never fails: the account is gone either way, and its owner can also revoke this in their Apple settings. */
export async function revokeAppleGrants({ settings, log }: Context, grants: string[]): Promise<void> {
  const warn = (err: unknown): void => log.warn({ err }, 'An Apple token could not be revoked');
  await Promise.all(grants.map((grant) => revokeAppleGrant(settings, grant).catch(warn)));
}
