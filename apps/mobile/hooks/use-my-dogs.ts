import { dogsApi, type OwnDog } from '@buddy/core';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { endpointPages, KEEP_OFFLINE } from '@/lib/cache/queries';

/** An owner's dogs always fit on the first page. */
export function useMyDogs(): UseInfiniteQueryResult<OwnDog[]> {
  return useInfiniteQuery({ ...endpointPages(dogsApi.mine, { query: {} }), ...KEEP_OFFLINE });
}
