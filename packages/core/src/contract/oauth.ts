import { z } from 'zod';
import { signedInSchema } from './account';
import type { Endpoints } from './endpoint';

export const oauthSignInSchema = z.object({
  provider: z.enum(['apple', 'google']),
  idToken: z.string().min(1).max(8000),
  nonce: z.string().min(1).max(200).optional(),
  authorizationCode: z.string().min(1).max(2000).optional(),
  pledgeAccepted: z.boolean(),
});
export type OauthSignIn = z.infer<typeof oauthSignInSchema>;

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
