import { accountApi, oauthApi, SIGN_IN_LIMITS, type OauthSignIn, type Provider } from '@buddy/core';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { oauthIdentities, users } from '../db/schema';
import { createClient } from '../testing/client';
import { appleSignIn, identityToken, NONCE, PROVIDER_SETTINGS, providers } from '../testing/providers';
import { MODERATOR_EMAIL, useTestServer } from '../testing/server';

vi.mock('../lib/provider-addresses', () => import('../testing/providers'));

const server = useTestServer(PROVIDER_SETTINGS);
beforeEach(() => providers.reset());

const INVALID = { status: 400, code: 'invalid_identity' };
const UNVOUCHED = { status: 409, code: 'email_unvouched' };

const exchange = (body: OauthSignIn) => server.stranger.call(oauthApi.exchange, { body });

async function signIn(provider: Provider, claims: object = {}, changes: Partial<OauthSignIn> = {}) {
  const idToken = await identityToken(provider, claims);
  const nonce = provider === 'apple' ? NONCE : undefined;
  return exchange({ provider, idToken, nonce, pledgeAccepted: true, ...changes });
}

describe.each(['apple', 'google'] as const)('%s', (provider) => {
  const other = provider === 'apple' ? 'google' : 'apple';

  test('opens an account, and finds it again by subject after the address has changed', async () => {
    const first = await signIn(provider, { email: 'Mia@Gmail.com' });
    const account = await createClient(server.url, first.token).call(accountApi.read);
    expect(account).toMatchObject({ email: 'mia@gmail.com', onboarded: false });

    await server.signIn('taken@gmail.com');
    for (const email of ['taken@gmail.com', undefined]) {
      expect((await signIn(provider, { email })).user).toEqual(account);
    }
  });

  test('joins the account that has the address it vouches for', async () => {
    const owner = await server.signIn('mia@gmail.com');
    expect((await signIn(provider)).user.id).toBe(owner.id);
  });

  test('several first sign-ins at once make one account', async () => {
    const results = await Promise.all([1, 2, 3, 4].map(() => signIn(provider)));
    expect(new Set(results.map(({ user }) => user.id)).size).toBe(1);
  });

  test.each([
    ['another audience', { aud: 'another-app' }],
    ['no audience', { aud: undefined }],
    ['another issuer', { iss: 'https://accounts.example.com' }],
    ['another nonce', { nonce: 'another' }],
    ['an expiry in the past', { exp: Math.floor(Date.now() / 1000) - 1 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('refuses a token with %s', async (_, claims) => {
    await expect(signIn(provider, claims)).rejects.toMatchObject(INVALID);
    expect(await server.db.$count(users)).toBe(0);
  });

  test('refuses a token that the provider did not sign', async () => {
    const claims = decodeJwt(await identityToken(provider));
    for (const idToken of [
      await identityToken(provider, {}, other),
      await identityToken(other, claims),
      await new SignJWT(claims).setProtectedHeader({ alg: 'HS256', kid: provider }).sign(new Uint8Array(32)),
      new UnsecuredJWT(claims).encode(),
    ]) {
      await expect(signIn(provider, {}, { idToken })).rejects.toMatchObject(INVALID);
    }
  });

  test('needs the pledge', async () => {
    await expect(signIn(provider, {}, { pledgeAccepted: false })).rejects.toMatchObject({
      code: 'pledge_required',
    });
  });

  test('keeps a suspended owner out', async () => {
    const { user } = await signIn(provider);
    await server.db.update(users).set({ status: 'suspended' }).where(eq(users.id, user.id));
    for (const claims of [{ email: 'new@gmail.com' }, { sub: 'new' }]) {
      await expect(signIn(provider, claims)).rejects.toMatchObject({ status: 403, code: 'suspended' });
    }
  });
});

test('an Apple token is of no use without the nonce behind it', async () => {
  const inToken = String(decodeJwt(await identityToken('apple')).nonce);
  await expect(signIn('apple', {}, { nonce: inToken })).rejects.toMatchObject(INVALID);
  await expect(signIn('apple', {}, { nonce: undefined })).rejects.toMatchObject(INVALID);
  await expect(signIn('apple', { nonce: undefined }, { nonce: undefined })).rejects.toMatchObject(INVALID);
});

test.each([
  ['apple', { email_verified: true, email: 'x1@privaterelay.appleid.com' }],
  ['google', { iss: 'accounts.google.com' }],
  ['google', { aud: 'ios-client' }],
  ['google', { email: 'mia@example.com', hd: 'example.com' }],
] as const)('%s accepts %o', async (provider, claims) => {
  await expect(signIn(provider, claims)).resolves.toHaveProperty('token');
});

test.each([
  ['apple', { email_verified: 'false' }],
  ['apple', { email_verified: undefined }],
  ['apple', { email: undefined }],
  ['google', { email_verified: true }],
  ['google', { email_verified: false, hd: 'example.com' }],
  ['google', { email: 'mia@notgmail.com' }],
] as const)('%s with %o neither opens nor claims an account', async (provider, changes) => {
  const claims = { email: MODERATOR_EMAIL, ...changes };
  await expect(signIn(provider, claims)).rejects.toMatchObject(UNVOUCHED);
  expect(await server.db.$count(users)).toBe(0);

  await server.signIn(MODERATOR_EMAIL);
  await expect(signIn(provider, claims)).rejects.toMatchObject(UNVOUCHED);
  expect(await server.db.$count(oauthIdentities)).toBe(0);
});

test('the same subject at two providers is two people', async () => {
  const apple = await signIn('apple', { email: 'one@gmail.com' });
  const google = await signIn('google', { email: 'two@gmail.com' });
  expect(google.user.id).not.toBe(apple.user.id);
});

test('a damaged token is refused, and too many tries from one network are stopped', async () => {
  const valid = await identityToken('google');
  const damaged = fc
    .tuple(fc.nat(valid.length - 3), fc.string({ minLength: 1, unit: 'grapheme' }))
    .filter(([, extra]) => /[^\s=]/.test(extra))
    .map(([at, extra]) => valid.slice(0, at) + extra + valid.slice(at));
  for (const idToken of fc.sample(damaged, { seed: 7, numRuns: SIGN_IN_LIMITS.triesPerAddressHour })) {
    await expect(signIn('google', {}, { idToken })).rejects.toMatchObject(INVALID);
  }
  await expect(signIn('google')).rejects.toMatchObject({ status: 429 });
});

describe('the token that Apple wants revoked', () => {
  const signInMia = async (changes = {}) =>
    createClient(
      server.url,
      (await exchange({ ...(await appleSignIn('mia', 'mia@icloud.com')), ...changes })).token,
    );

  test('is stored encrypted, outlasts a sign-in with a bad code, and is revoked on deletion', async () => {
    await signInMia();
    const mia = await signInMia({ authorizationCode: 'used-up' });
    const [grant] = providers.grants.keys();
    expect(grant).toBeDefined();
    expect(JSON.stringify(await server.db.select().from(oauthIdentities))).not.toContain(grant);

    await mia.call(accountApi.remove);
    expect(providers.grants.size).toBe(0);
  });

  test('is not taken from the code of another Apple account', async () => {
    const { authorizationCode } = await appleSignIn('ken', 'ken@icloud.com');
    const mia = await signInMia({ authorizationCode });
    await mia.call(accountApi.remove);
    expect([...providers.grants.values()]).toEqual(['ken']);
  });

  test('does not hold up a deletion while Apple is down', async () => {
    const mia = await signInMia();
    providers.down = true;
    await mia.call(accountApi.remove);

    expect(await server.db.$count(users)).toBe(0);
    expect(server.logLines.join()).toContain('could not be revoked');
  });
});
