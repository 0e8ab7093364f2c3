import { randomUUID } from 'node:crypto';
import { accountApi } from '@buddy/core';
import { createClient } from '../../api/src/testing/client';
import { onboard as onboardSignedIn, type Onboarding } from '../../api/src/testing/factories';

export interface OwnerOptions extends Onboarding {
  email?: string;
}

/** Signs in to the stand-in, with nothing filled in yet. */
export async function signInAfresh(url: string, email = `${randomUUID()}@example.com`) {
  const stranger = createClient(url);
  await stranger.call(accountApi.sendCode, { body: { email } });
  const { token, user } = await stranger.call(accountApi.verifyCode, {
    body: { email, code: '000000', pledgeAccepted: true },
  });
  return { ...createClient(url, token), id: user.id, email, token };
}

/** An owner who is through onboarding: a nickname, a home and one dog. */
export async function onboard(url: string, { email, ...onboarding }: OwnerOptions = {}) {
  return onboardSignedIn(await signInAfresh(url, email), onboarding);
}

export type Owner = Awaited<ReturnType<typeof onboard>>;

/** The browser storage of someone who signed in earlier. */
export function signedInStorage(url: string, { id, token }: { id: string; token: string }) {
  const value = JSON.stringify({ state: { token, accountId: id }, version: 1 });
  return { cookies: [], origins: [{ origin: url, localStorage: [{ name: 'session', value }] }] };
}
