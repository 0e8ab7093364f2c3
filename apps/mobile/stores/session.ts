import type { Rejection, SignedIn } from '@buddy/core';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { provideCredentials } from '@/lib/api/credentials';
import { eraseAccountCache } from '@/lib/cache/account-cache';
import { eraseImageCache } from '@/lib/device/image-cache';
import { savedAs } from './saved';

export type Ending = Rejection | 'signedOut' | 'deleted';

interface SessionState {
  token: string | null;
  accountId: string | null;
  /** Why the last session ended, for Welcome to say. */
  ending: Ending | null;
}

export const useSession = create<SessionState>()(
  persist((): SessionState => ({ token: null, accountId: null, ending: null }), {
    ...savedAs<SessionState, Omit<SessionState, 'ending'>>('session'),
    partialize: ({ token, accountId }) => ({ token, accountId }),
  }),
);

export function beginSession({ token, user }: SignedIn): void {
  useSession.setState({ token, accountId: user.id, ending: null });
}

/** For the console's page in a phone's web view, which must store nothing of the sign-in that it is lent. */
export function borrowToken(token: string): void {
  useSession.persist.setOptions({ partialize: () => ({ token: null, accountId: null }) });
  useSession.setState({ token });
}

type EndListener = (ending: Ending, accountId: string) => void;
const endListeners: EndListener[] = [];

/** Name the account where its session may have ended already, in a way that kept its data. */
export function endSession(ending: Ending, accountId: string | null = useSession.getState().accountId): void {
  useSession.setState({ token: null, accountId: null, ending });
  if (accountId) for (const listener of endListeners) listener(ending, accountId);
}

/** For whatever keeps an account's data on the device. */
export function onSessionEnd(listener: EndListener): void {
  endListeners.push(listener);
}

onSessionEnd((_ending, accountId) => void Promise.all([eraseAccountCache(accountId), eraseImageCache()]));

provideCredentials({
  token: () => useSession.getState().token,
  // A late refusal of an older token must not end the session that followed it.
  rejected: (token, why) => {
    if (token === useSession.getState().token) endSession(why);
  },
});
