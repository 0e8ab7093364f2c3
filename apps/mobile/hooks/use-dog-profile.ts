import { dogsApi, nearbyApi, type DogProfile, type NearbyDog } from '@buddy/core';
import { useQuery, useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { nullIfGone } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';
import { cachedItem } from '@/lib/cache/cached-item';
import { forgetDog } from '@/lib/cache/forget';
import { KEEP_OFFLINE, keyOf } from '@/lib/cache/queries';

async function readProfile(client: QueryClient, id: string): Promise<DogProfile | null> {
  const profile = await api(dogsApi.profile, { params: { id } }).catch(nullIfGone);
  if (!profile) forgetDog(client, id);
  return profile;
}

/** Null once the dog is gone. Cautions can change, so a page is read again each time it opens. */
export function useDogProfile(id: string): UseQueryResult<DogProfile | null> {
  const client = useQueryClient();
  return useQuery({
    queryKey: keyOf(dogsApi.profile, { params: { id } }),
    queryFn: () => readProfile(client, id),
    staleTime: 0,
    ...KEEP_OFFLINE,
  });
}

/** What Nearby already knows of a dog, which lets its page open without waiting. */
export function useCachedCard(id: string): NearbyDog | undefined {
  return cachedItem(useQueryClient(), nearbyApi.list, id);
}
