import { cellCentre, EARTH_RADIUS_M, NEARBY_LIMITS, RADIANS_PER_DEGREE, runsInRange } from '@buddy/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { BANDS_PER_DEGREE } from '../db/schema';

const RADIUS_RADIANS = NEARBY_LIMITS.radiusM / EARTH_RADIUS_M;
const RADIUS_DEGREES = RADIUS_RADIANS / RADIANS_PER_DEGREE;

/** Whether another home is within the Nearby radius of this one. */
export function cellInRange(home: number | null, cell: SQLWrapper): SQL {
  if (home === null) return sql`false`;
  const runs = runsInRange(home).map(([first, last]) => `[${first},${last}]`);
  return sql`${cell} <@ ${`{${runs.join()}}`}::int8multirange`;
}

/** The bands of latitude that the range of a home touches. */
export function bandsInRange(home: number | null): number[] {
  if (home === null) return [];
  const { lat } = cellCentre(home);
  const first = Math.floor((lat - RADIUS_DEGREES) * BANDS_PER_DEGREE);
  const last = Math.floor((lat + RADIUS_DEGREES) * BANDS_PER_DEGREE);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Whether an exact place is within the radius of a home. An index can check the box around that circle. */
export function placeInRange(home: number | null, place: { lat: SQLWrapper; lng: SQLWrapper }): SQL {
  if (home === null) return sql`false`;
  const { lat, lng } = cellCentre(home);
  const narrowing = Math.cos(lat * RADIANS_PER_DEGREE);
  const halfWidth = Math.asin(Math.sin(RADIUS_RADIANS) / narrowing) / RADIANS_PER_DEGREE;
  // A circle that crosses the date line reaches both ends, as does one around a pole, whose width is NaN.
  const [west, east] = Math.abs(lng) + halfWidth < 180 ? [lng - halfWidth, lng + halfWidth] : [-180, 180];
  const haversine = sql`sind((${place.lat} - ${lat}) / 2) ^ 2
    + ${narrowing} * cosd(${place.lat}) * sind((${place.lng} - ${lng}) / 2) ^ 2`;
  return sql`(${place.lat} between ${lat - RADIUS_DEGREES} and ${lat + RADIUS_DEGREES}
    and ${place.lng} between ${west} and ${east} and ${haversine} < ${Math.sin(RADIUS_RADIANS / 2) ** 2})`;
}
