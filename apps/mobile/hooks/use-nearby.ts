import { nearbyApi, type NearbyDog, type NearbyFilters, type NearbySummary } from '@buddy/core';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { endpointPages, endpointQuery, KEEP_OFFLINE, keyOf } from '@/lib/cache/queries';
import { useRefreshOnFocus } from './use-refresh-on-focus';

export interface NearbyList {
  query: UseInfiniteQueryResult<NearbyDog[]>;
  /** Starts again from the first page. If that fails, every page already read stays. */
  refresh: () => Promise<void>;
  refreshing: boolean;
}

export function useNearbyList(filters: NearbyFilters): NearbyList {
  const client = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);
  const options = { ...endpointPages(nearbyApi.list, { query: filters }), ...KEEP_OFFLINE };
  const query = useInfiniteQuery(options);
  useRefreshOnFocus(nearbyApi.list);
  useRefreshOnFocus(nearbyApi.summary);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await client.cancelQueries({ queryKey: options.queryKey }, { revert: false, silent: true });
    // Lists under other filters are now in doubt too.
    await client.invalidateQueries({ queryKey: keyOf(nearbyApi.list), refetchType: 'none' });
    await Promise.all([
      client.prefetchInfiniteQuery({ ...options, staleTime: 0, pages: 1 }),
      client.invalidateQueries({ queryKey: keyOf(nearbyApi.summary) }),
    ]);
    setRefreshing(false);
  }

  return { query, refresh, refreshing };
}

export function useNearbySummary(filters: NearbyFilters): NearbySummary | undefined {
  return useQuery({ ...endpointQuery(nearbyApi.summary, { query: filters }), ...KEEP_OFFLINE }).data;
}
