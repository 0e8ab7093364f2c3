import { dogsApi, nearbyApi, type DogProfile, type NearbyDog } from '@buddy/core';
import { useQuery, useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { failedWith } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';
import { forgetDog } from '@/lib/cache/forget';
import { KEEP_OFFLINE, keyOf, listItems, type Pages } from '@/lib/cache/queries';

async function readProfile(client: QueryClient, id: string): Promise<DogProfile | null> {
  try {
    return await api(dogsApi.profile, { params: { id } });
  } catch (error) {
    // An id that is not even well formed can come from an address typed into a browser.
    if (!failedWith(error, 'not_found', 'invalid_input')) throw error;
    forgetDog(client, id);
    return null;
  }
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
  return useQueryClient()
    .getQueriesData<Pages<NearbyDog>>({ queryKey: keyOf(nearbyApi.list) })
    .flatMap(([, pages]) => (pages ? listItems(pages) : []))
    .find((dog) => dog.id === id);
}
