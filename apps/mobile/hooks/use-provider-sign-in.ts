import { oauthApi, type Provider } from '@buddy/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import { apple } from '@/lib/identity/apple';
import { google } from '@/lib/identity/google';
import { beginSession } from '@/stores/session';
import { useServerInfo } from './use-server-info';

const SOURCES = { apple, google };

/** A provider is offered only when both this build and its server are set up for it. */
export function useOfferedProviders(): Record<Provider, boolean> {
  const server = useServerInfo();
  return {
    apple: server?.appleSignIn === true && apple.isBuiltIn(),
    google: server?.googleSignIn === true && google.isBuiltIn(),
  };
}

export function useProviderSignIn(
  checkPledge: () => Promise<boolean>,
): UseMutationResult<void, Error, Provider> {
  return useMutation({
    mutationFn: async (provider: Provider) => {
      const proof = (await checkPledge()) && (await SOURCES[provider].ask());
      if (!proof) return;
      beginSession(await api(oauthApi.exchange, { body: { provider, ...proof, pledgeAccepted: true } }));
    },
  });
}
