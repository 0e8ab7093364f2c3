import { createHash } from 'node:crypto';
import { emailSchema, type OauthSignIn, type Provider } from '@buddy/core';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { PROVIDER_ADDRESSES } from './provider-addresses';
import { Refusal } from './refusal';
import type { Settings } from './settings';

export const APPLE_ISSUER = 'https://appleid.apple.com';

const claimsSchema = z.object({
  sub: z.string().regex(/^[!-~]{1,255}$/),
  nonce: z.string().optional(),
  email: emailSchema.optional().catch(undefined),
  // Apple sends either a boolean or its spelling.
  email_verified: z
    .unknown()
    .optional()
    .transform((flag) => flag === true || flag === 'true'),
  hd: z.string().optional(),
});
type Claims = z.output<typeof claimsSchema>;

interface ProviderRules {
  issuer: string[];
  keys: JWTVerifyGetKey;
  audience(settings: Settings): string[];
  needsNonce: boolean;
  /** Whether the provider knows who holds the token's address today. */
  vouches(claims: Claims): boolean;
}

/** A key that cannot be fetched is an outage, and no fault of the token. */
function publishedKeys(address: string): JWTVerifyGetKey {
  const keyFor = createRemoteJWKSet(new URL(address));
  return (header, token) =>
    keyFor(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) {
        throw error;
      }
      throw new Refusal('unavailable', 'The sign-in provider could not be reached. Please try again.');
    });
}

const RULES: Record<Provider, ProviderRules> = {
  apple: {
    issuer: [APPLE_ISSUER],
    keys: publishedKeys(PROVIDER_ADDRESSES.appleKeys),
    audience: ({ APPLE_CLIENT_ID }) => (APPLE_CLIENT_ID ? [APPLE_CLIENT_ID] : []),
    needsNonce: true,
    vouches: ({ email_verified }) => email_verified,
  },
  google: {
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    keys: publishedKeys(PROVIDER_ADDRESSES.googleKeys),
    audience: ({ GOOGLE_CLIENT_IDS }) => GOOGLE_CLIENT_IDS,
    needsNonce: false,
    // Google checked any other address only once, and it may have changed hands since.
    vouches: ({ email, email_verified, hd }) =>
      Boolean(email?.endsWith('@gmail.com') || (email_verified && hd)),
  },
};

export interface Identity {
  provider: Provider;
  subject: string;
  vouchedEmail: string | undefined;
}

/** The token holds only the nonce's hash, so someone who has seen the token still cannot sign in with it. */
function nonceFits(claims: Claims, nonce: string | undefined, { needsNonce }: ProviderRules): boolean {
  if (nonce === undefined) return !needsNonce && claims.nonce === undefined;
  return claims.nonce === createHash('sha256').update(nonce).digest('hex');
}

export async function verifyIdentity(
  settings: Settings,
  { provider, idToken, nonce }: OauthSignIn,
  now: Date,
): Promise<Identity> {
  const rules = RULES[provider];
  const audience = rules.audience(settings);
  if (audience.length === 0) {
    throw new Refusal('invalid_identity', `provider: this server does not offer ${provider} sign-in.`);
  }

  const claims = await jwtVerify(idToken, rules.keys, {
    algorithms: ['RS256'],
    issuer: rules.issuer,
    audience,
    requiredClaims: ['exp'],
    currentDate: now,
  })
    .then(({ payload }) => claimsSchema.parse(payload))
    .catch((error: unknown) => {
      if (error instanceof Refusal) throw error;
      const fault = error instanceof errors.JWTClaimValidationFailed ? ` Its "${error.claim}" is wrong.` : '';
      throw new Refusal('invalid_identity', `idToken: it is not valid, or has expired.${fault}`);
    });
  if (!nonceFits(claims, nonce, rules)) {
    throw new Refusal('invalid_identity', 'nonce: it does not belong to this token.');
  }
  return { provider, subject: claims.sub, vouchedEmail: rules.vouches(claims) ? claims.email : undefined };
}
