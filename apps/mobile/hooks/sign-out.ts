import { accountApi } from '@buddy/core';
import { api } from '@/lib/api/client';
import { endSession } from '@/stores/session';

/** The device forgets the account at once, whether or not the server can be told. */
export function signOut(): void {
  api(accountApi.signOut).catch(() => undefined);
  endSession('signedOut');
}
