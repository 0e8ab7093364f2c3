import { NEARBY_LIMITS, type NearbyDog } from '@buddy/core';

const BAND_EDGES_KM = [0.5, 1, 2];
const OUTER_EDGE_KM = NEARBY_LIMITS.radiusM / 1000;

/** A dog, or the outer edge in km of the band that follows. */
export type NearbyRow = NearbyDog | number;

/** Puts a divider before the first dog of each distance band. */
export function withBands(dogs: readonly NearbyDog[]): NearbyRow[] {
  let reached = 0;
  return dogs.flatMap((dog): NearbyRow[] => {
    const edge = BAND_EDGES_KM.find((km) => dog.distanceKm <= km) ?? OUTER_EDGE_KM;
    if (edge <= reached) return [dog];
    reached = edge;
    return [edge, dog];
  });
}
