import { oauthApi } from '@buddy/core';
import type { Api } from '../http/api';
import { signInWithProvider } from '../services/oauth';
import { requirePledge } from '../services/sign-in';

export function oauthRoutes({ context, handle }: Api): void {
  handle(oauthApi.exchange, ({ body, request }) => {
    requirePledge(body.pledgeAccepted);
    return signInWithProvider(context, body, request.ip);
  });
}
