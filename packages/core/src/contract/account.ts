import { z } from 'zod';
import { SIGN_IN_LIMITS, TEXT_LIMITS } from '../limits';
import { lineSchema, normalized, tidyText } from '../text';
import { idSchema, pointSchema, timeSchema } from './common';
import type { Endpoints } from './endpoint';

export const emailSchema = z
  .string()
  .overwrite((email) => normalized(tidyText(email), 'NFKC').toLowerCase())
  .max(254)
  .check(z.email());

export const signInCodeSchema = z
  .string()
  .overwrite((code) => normalized(tidyText(code), 'NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_LIMITS.codeDigits}}$`));

export const nicknameSchema = lineSchema(TEXT_LIMITS.nickname);

const alertTogglesSchema = z.object({
  notifyRequests: z.boolean(),
  notifyChat: z.boolean(),
  notifyNotices: z.boolean(),
});

/** An owner as they see themselves. Others get `ownerSchema`. */
const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  nickname: z.string().nullable(),
  role: z.enum(['owner', 'moderator']),
  status: z.enum(['active', 'suspended', 'deleted']),
  homePoint: pointSchema.nullable(),
  areaName: z.string().nullable(),
  /** True from the first dog on, so deleting every dog does not lead back to onboarding. */
  onboarded: z.boolean(),
  ...alertTogglesSchema.shape,
  pledgeAcceptedAt: timeSchema,
  createdAt: timeSchema,
});
export type Account = z.infer<typeof accountSchema>;

const accountChangeSchema = alertTogglesSchema.extend({ nickname: nicknameSchema }).partial();
export type AccountChange = z.infer<typeof accountChangeSchema>;

export const signedInSchema = z.object({ token: z.string(), user: accountSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

const badgesSchema = z.object({ requests: z.int(), messages: z.int(), notices: z.int() });
export type Badges = z.infer<typeof badgesSchema>;

const serverInfoSchema = z.object({
  /** How sign-in codes reach people: by email, in the server's terminal, or always 000000. */
  codeDelivery: z.enum(['email', 'terminal', 'demo']),
  contactEmail: z.string().nullable(),
  mapboxToken: z.string().nullable(),
  appleSignIn: z.boolean(),
  googleSignIn: z.boolean(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;

export const accountApi = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answers once the server and its database are ready',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  serverInfo: {
    method: 'GET',
    path: '/auth/info',
    summary: 'What this server offers, needed before signing in',
    access: 'public',
    response: serverInfoSchema,
  },
  sendCode: {
    method: 'POST',
    path: '/auth/email/start',
    summary: 'Send a one-time code',
    access: 'public',
    body: z.object({ email: emailSchema, language: z.enum(['en', 'ja']).default('en') }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/email/verify',
    summary: 'Exchange a code for a token',
    access: 'public',
    body: z.object({ email: emailSchema, code: signInCodeSchema, pledgeAccepted: z.boolean() }),
    response: signedInSchema,
  },
  renewToken: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Renew the token',
    response: z.object({ token: z.string() }),
  },
  signOut: { method: 'POST', path: '/auth/sign-out', summary: 'End this sign-in' },
  read: { method: 'GET', path: '/me', summary: 'My account', response: accountSchema },
  change: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change my nickname or alerts',
    body: accountChangeSchema,
    response: accountSchema,
  },
  setHome: {
    method: 'PUT',
    path: '/me/home',
    summary: 'Set my home, snapped to the grid',
    body: pointSchema,
    response: accountSchema,
  },
  badges: { method: 'GET', path: '/me/badges', summary: 'Counts for the tab bar', response: badgesSchema },
  remove: { method: 'DELETE', path: '/me', summary: 'Delete my account' },
} as const satisfies Endpoints;
