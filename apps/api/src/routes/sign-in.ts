import { accountApi } from '@buddy/core';
import type { Api } from '../http/api';
import { sendSignInCode, signInWithCode } from '../services/email-codes';
import { requirePledge } from '../services/sign-in';
import { renewToken, signOut } from '../services/tokens';

export function signInRoutes({ context, handle }: Api): void {
  handle(accountApi.sendCode, ({ body, request }) => sendSignInCode(context, body, request.ip));
  handle(accountApi.verifyCode, ({ body, request }) => {
    requirePledge(body.pledgeAccepted);
    return signInWithCode(context, body, request.ip);
  });
  handle(accountApi.renewToken, async ({ viewer }) => ({ token: await renewToken(context, viewer) }));
  handle(accountApi.signOut, ({ viewer }) => signOut(context, viewer));
}
