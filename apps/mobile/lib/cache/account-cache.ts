import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { isOutage } from '@/lib/api/api-error';
import { KEPT_MS } from './queries';
import { serializeCache } from './serialize';

const FRESH_MS = 30_000;
const OUTAGE_RETRY_MS = 10_000;

/** Raise it when a cached reply changes shape: the cache is then dropped and read again. */
const CACHE_FORMAT = '1';

export type AccountCache = Pick<PersistQueryClientProviderProps, 'client' | 'persistOptions'>;

function storageKey(accountId: string): string {
  return `cache:${accountId}`;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Calls fail at once rather than pause, so that a screen can say that it is offline.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: FRESH_MS,
        retry: false,
        refetchInterval: (query) => (isOutage(query.state.error) ? OUTAGE_RETRY_MS : false),
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** `isSignedIn` stops a delayed write from bringing the cache back after sign-out has erased it. */
export function openAccountCache(accountId: string, isSignedIn: () => boolean): AccountCache {
  const persister = createAsyncStoragePersister({
    key: storageKey(accountId),
    serialize: serializeCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      setItem: (key, value) => isSignedIn() && AsyncStorage.setItem(key, value),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
  });
  return {
    client: createQueryClient(),
    persistOptions: {
      persister,
      buster: CACHE_FORMAT,
      maxAge: KEPT_MS,
      hydrateOptions: { defaultOptions: { queries: { gcTime: KEPT_MS } } },
      dehydrateOptions: {
        // The default would drop a list as soon as a refresh of it fails, which is when it is needed.
        shouldDehydrateQuery: ({ meta, state }) => meta?.keepOffline === true && state.data !== undefined,
        shouldDehydrateMutation: () => false,
      },
    },
  };
}

export function eraseAccountCache(accountId: string): Promise<void> {
  return AsyncStorage.removeItem(storageKey(accountId));
}
