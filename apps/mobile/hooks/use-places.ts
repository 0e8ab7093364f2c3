import { geoApi, PAGE_LIMITS, type Place } from '@buddy/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { endpointQuery } from '@/lib/cache/queries';
import { boxAround, type Camera, type Size } from '@/lib/map/camera';
import type { Outline } from '@/lib/map/countries';
import { useSettled } from './use-settled';

const QUIET_MS = 150;
const SEARCH_RESULTS = 8;
const GAZETTEER_QUERY = { staleTime: Infinity, placeholderData: keepPreviousData };

export function usePlacesInView(camera: Camera, size: Size): Place[] {
  const box = boxAround(useSettled(camera, QUIET_MS), size);
  const query = { ...box, limit: PAGE_LIMITS.max };
  return useQuery({ ...endpointQuery(geoApi.places, { query }), ...GAZETTEER_QUERY }).data?.items ?? [];
}

/** Loaded on demand: most owners never zoom out this far. */
export function useCountryOutlines(): Outline[] {
  const queryFn = async (): Promise<Outline[]> => (await import('@/lib/map/countries')).countryOutlines();
  return useQuery({ queryKey: ['countries'], queryFn, staleTime: Infinity }).data ?? [];
}

interface PlaceSearch {
  places: Place[] | undefined;
  /** False while the places are still those of earlier text. */
  current: boolean;
  error: Error | null;
}

export function usePlaceSearch(text: string): PlaceSearch {
  const q = useSettled(text, QUIET_MS);
  const { data, isPlaceholderData, error } = useQuery({
    ...endpointQuery(geoApi.places, { query: { q, limit: SEARCH_RESULTS } }),
    ...GAZETTEER_QUERY,
    enabled: q.trim() !== '',
  });
  return { places: q.trim() ? data?.items : undefined, current: q === text && !isPlaceholderData, error };
}
