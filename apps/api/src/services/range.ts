import { cellCentre, cellsInRange, EARTH_RADIUS_M, NEARBY_LIMITS, RADIANS_PER_DEGREE } from '@buddy/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

const RADIUS_RADIANS = NEARBY_LIMITS.radiusM / EARTH_RADIUS_M;

/** The cells in range as runs of consecutive keys: some 30 runs in place of 700 keys. */
function cellRuns(home: number): string {
  const cells = new Set(cellsInRange(home).map(({ cell }) => cell));
  const runs: string[] = [];
  for (const first of cells) {
    if (cells.has(first - 1)) continue;
    let last = first;
    while (cells.has(last + 1)) last++;
    runs.push(`[${first},${last}]`);
  }
  return `{${runs.join(',')}}`;
}

/** Whether another home is within the Nearby radius of this one. */
export function cellInRange(home: number | null, cell: SQLWrapper): SQL {
  return home === null ? sql`false` : sql`${cell} <@ ${cellRuns(home)}::int8multirange`;
}

/** Whether an exact place is within the radius of a home. The boxes let an index on `point(lng, lat)` help. */
export function placeInRange(home: number | null, place: { lat: SQLWrapper; lng: SQLWrapper }): SQL {
  if (home === null) return sql`false`;
  const { lat, lng } = cellCentre(home);
  const narrowing = Math.cos(lat * RADIANS_PER_DEGREE);
  const reach = Math.sin(RADIUS_RADIANS) / narrowing;
  const halfWidth = reach >= 1 ? 180 : Math.asin(reach) / RADIANS_PER_DEGREE;
  const halfHeight = RADIUS_RADIANS / RADIANS_PER_DEGREE;
  // A box that crosses the date line goes on at the other end.
  const boxes = [lng - 360, lng, lng + 360]
    .filter((middle) => Math.abs(middle) - halfWidth <= 180)
    .map(
      (middle) => `(${middle - halfWidth},${lat - halfHeight}),(${middle + halfWidth},${lat + halfHeight})`,
    )
    .map((box) => sql`point(${place.lng}, ${place.lat}) <@ ${box}::box`);
  const haversine = sql`sind((${place.lat} - ${lat}) / 2) ^ 2
    + ${narrowing} * cosd(${place.lat}) * sind((${place.lng} - ${lng}) / 2) ^ 2`;
  return sql`((${sql.join(boxes, sql` or `)}) and ${haversine} < ${Math.sin(RADIUS_RADIANS / 2) ** 2})`;
}
