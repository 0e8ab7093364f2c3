import { z } from 'zod';
import { signedInSchema } from './account';
import type { Endpoints } from './endpoint';

const oauthSignInSchema = z.object({
  provider: z.enum(['apple', 'google']),
  idToken: z.string().min(1).max(8000),
  /** The text whose SHA-256, in hex, the app gave to the provider. Apple's tokens need it. */
  nonce: z.string().min(1).max(200).optional(),
  /** Apple's one-time code, which lets the server revoke the sign-in when the account is deleted. */
  authorizationCode: z.string().min(1).max(2000).optional(),
  pledgeAccepted: z.boolean(),
});
export type OauthSignIn = z.infer<typeof oauthSignInSchema>;
export type Provider = OauthSignIn['provider'];

export const oauthApi = {
  exchange: {
    method: 'POST',
    path: '/auth/oauth',
    summary: 'Exchange an Apple or Google token for ours',
    access: 'public',
    body: oauthSignInSchema,
    response: signedInSchema,
  },
} as const satisfies Endpoints;
