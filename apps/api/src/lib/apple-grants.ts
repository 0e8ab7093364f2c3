import { createPrivateKey } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import { APPLE_ISSUER } from './identity-tokens';
import { PROVIDER_ADDRESSES } from './provider-addresses';
import type { Settings } from './settings';

// Well inside the app's own patience, since a sign-in or a deletion waits for it.
const TIMEOUT_MS = 5000;

const appleSettingsSchema = z.object({
  APPLE_CLIENT_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: z.string(),
});
const grantSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

class AppleRefused extends Error {
  /** The HTTP status, under the name that the log keeps. */
  readonly code: number;

  constructor(status: number) {
    super(`Apple answered ${status}`);
    this.code = status;
  }
}

async function postToApple(
  settings: Settings,
  address: string,
  form: Record<string, string>,
): Promise<string> {
  const apple = appleSettingsSchema.parse(settings);
  const secret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: apple.APPLE_KEY_ID })
    .setIssuer(apple.APPLE_TEAM_ID)
    .setSubject(apple.APPLE_CLIENT_ID)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(createPrivateKey(apple.APPLE_PRIVATE_KEY));
  const response = await fetch(address, {
    method: 'POST',
    body: new URLSearchParams({ ...form, client_id: apple.APPLE_CLIENT_ID, client_secret: secret }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const reply = await response.text();
  if (!response.ok) throw new AppleRefused(response.status);
  return reply;
}

/** Trades a sign-in's one-time code for the refresh token that `revokeAppleGrant` needs. */
export async function claimAppleGrant(settings: Settings, code: string, subject: string): Promise<string> {
  const form = { grant_type: 'authorization_code', code };
  const grant = grantSchema.parse(
    JSON.parse(await postToApple(settings, PROVIDER_ADDRESSES.appleToken, form)),
  );
  if (decodeJwt(grant.id_token).sub !== subject) throw new Error('The code belongs to another Apple account');
  return grant.refresh_token;
}

export async function revokeAppleGrant(settings: Settings, token: string): Promise<void> {
  await postToApple(settings, PROVIDER_ADDRESSES.appleRevoke, { token, token_type_hint: 'refresh_token' });
}
