import { NEARBY_LIMITS } from './limits';

export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance, floored to whole metres. */
export function metresBetween(from: Point, to: Point): number {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const eastward = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const halfChord = Math.sqrt(northward ** 2 + narrowing * eastward ** 2);
  return Math.floor(2 * EARTH_RADIUS_M * Math.asin(Math.min(1, halfChord)));
}

/**
 * All that another owner learns of a distance. It is null out of range, so that it cannot follow someone who
 * has moved, and it never rounds up to the radius itself.
 */
export function publicDistanceKm(metres: number): number | null {
  if (metres >= NEARBY_LIMITS.radiusM) return null;
  return Math.min(Math.round(metres / 100), NEARBY_LIMITS.radiusM / 100 - 1) / 10;
}
