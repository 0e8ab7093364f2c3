import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Provider } from '@buddy/core';
import { jwtVerify, SignJWT, UnsecuredJWT } from 'jose';

// A local stand-in for the keys that Apple and Google publish, and for Apple's token and revoke calls.
// A test file points the server at it with:
//   vi.mock('../lib/provider-addresses', () => import('../testing/providers'));

const rsaKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });
const SIGNING_KEYS = { apple: rsaKeys(), google: rsaKeys() };
const developerKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });

export const PROVIDER_SETTINGS = {
  APPLE_CLIENT_ID: 'org.example.buddy',
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_KEY_ID: 'KEY1234567',
  APPLE_PRIVATE_KEY: String(developerKey.privateKey.export({ type: 'pkcs8', format: 'pem' })),
  GOOGLE_CLIENT_IDS: 'web-client,ios-client',
};

export const NONCE = 'made-by-the-app';

const USUAL_CLAIMS = {
  apple: {
    iss: 'https://appleid.apple.com',
    aud: PROVIDER_SETTINGS.APPLE_CLIENT_ID,
    nonce: createHash('sha256').update(NONCE).digest('hex'),
    email_verified: 'true',
  },
  google: { iss: 'https://accounts.google.com', aud: 'web-client', email_verified: true },
};

/** A valid token, but for `claims`. Its header always names the provider's own key. */
export function identityToken(provider: Provider, claims: object = {}, signer: Provider = provider) {
  const exp = Math.floor(Date.now() / 1000) + 600;
  return new SignJWT({ ...USUAL_CLAIMS[provider], sub: 'someone', email: 'mia@gmail.com', exp, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: provider })
    .sign(SIGNING_KEYS[signer].privateKey);
}

export const providers = {
  down: false,
  /** Whose each unused code is, and each refresh token that has not been revoked. */
  codes: new Map<string, string>(),
  grants: new Map<string, string>(),
  reset() {
    this.down = false;
    this.codes.clear();
    this.grants.clear();
  },
};

export async function appleSignIn(sub: string, email: string) {
  const authorizationCode = randomUUID();
  providers.codes.set(authorizationCode, sub);
  const idToken = await identityToken('apple', { sub, email });
  return { provider: 'apple', idToken, nonce: NONCE, authorizationCode, pledgeAccepted: true } as const;
}

function keySet(kid: Provider) {
  return {
    keys: [{ ...SIGNING_KEYS[kid].publicKey.export({ format: 'jwk' }), kid, alg: 'RS256', use: 'sig' }],
  };
}

async function answerAsApple(path: string, form: Record<string, string>) {
  const { protectedHeader } = await jwtVerify(form.client_secret!, developerKey.publicKey, {
    issuer: PROVIDER_SETTINGS.APPLE_TEAM_ID,
    subject: PROVIDER_SETTINGS.APPLE_CLIENT_ID,
    audience: USUAL_CLAIMS.apple.iss,
    requiredClaims: ['iat', 'exp'],
  });
  if (protectedHeader.kid !== PROVIDER_SETTINGS.APPLE_KEY_ID) throw new Error('invalid_client');
  if (form.client_id !== PROVIDER_SETTINGS.APPLE_CLIENT_ID) throw new Error('invalid_client');
  if (path === '/apple/revoke') {
    if (form.token_type_hint === 'refresh_token') providers.grants.delete(form.token!);
    return undefined;
  }
  const sub = providers.codes.get(form.code!);
  if (!sub || form.grant_type !== 'authorization_code') throw new Error('invalid_grant');
  providers.codes.delete(form.code!);
  const refresh_token = randomUUID();
  providers.grants.set(refresh_token, sub);
  return { refresh_token, id_token: new UnsecuredJWT({ sub }).encode() };
}

const server = createServer(async (request, response) => {
  const form = Object.fromEntries(new URLSearchParams(await text(request)));
  if (providers.down) return void response.writeHead(503).end();
  if (request.url === '/apple/keys') return void response.end(JSON.stringify(keySet('apple')));
  if (request.url === '/google/keys') return void response.end(JSON.stringify(keySet('google')));
  await answerAsApple(request.url!, form).then(
    (reply) => response.end(JSON.stringify(reply)),
    (error: Error) => response.writeHead(400).end(JSON.stringify({ error: error.message })),
  );
});
await once(server.listen(0, '127.0.0.1').unref(), 'listening');
const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

export const PROVIDER_ADDRESSES = {
  appleKeys: `${origin}/apple/keys`,
  appleToken: `${origin}/apple/token`,
  appleRevoke: `${origin}/apple/revoke`,
  googleKeys: `${origin}/google/keys`,
};
