import { EARTH_RADIUS_M, metresBetween, RADIANS_PER_DEGREE, type Point } from './distance';
import { NEARBY_LIMITS } from './limits';

// Cells are about 200 m square everywhere. Their keys are stored, so these three numbers never change.
const ROWS = 100_076;
const EQUATOR_COLUMNS = 200_152;
const ROW_STRIDE = 2 ** 18;

export interface CellInRange {
  cell: number;
  metres: number;
}

/** Neighbouring cells of one row, which have consecutive keys. */
export type CellRun = [first: number, last: number];

function rowLatitude(row: number): number {
  return ((row + 0.5) * 180) / ROWS - 90;
}

function columnsIn(row: number): number {
  return Math.max(1, Math.round(EQUATOR_COLUMNS * Math.cos(rowLatitude(row) * RADIANS_PER_DEGREE)));
}

function wrap(column: number, columns: number): number {
  return ((column % columns) + columns) % columns;
}

export function cellAt({ lat, lng }: Point): number {
  const row = Math.min(ROWS - 1, Math.floor(((lat + 90) / 180) * ROWS));
  const columns = columnsIn(row);
  return row * ROW_STRIDE + wrap(Math.floor(((lng + 180) / 360) * columns), columns);
}

export function cellCentre(cell: number): Point {
  const row = Math.floor(cell / ROW_STRIDE);
  return { lat: rowLatitude(row), lng: (((cell % ROW_STRIDE) + 0.5) * 360) / columnsIn(row) - 180 };
}

export function snapToGrid(point: Point): Point {
  return cellCentre(cellAt(point));
}

export function metresBetweenCells(from: number, to: number): number {
  return metresBetween(cellCentre(from), cellCentre(to));
}

function haversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/** The cells whose centres are within the radius of this one's: a run for each row, or two across the date line. */
export function runsInRange(home: number, radiusM: number = NEARBY_LIMITS.radiusM): CellRun[] {
  // A micrometre short, so that rounding never lets in a cell that `metresBetween` puts outside.
  const radius = (radiusM - 1e-6) / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  const rowsInRadius = Math.floor((radius / 180) * ROWS);
  const homeRow = Math.floor(home / ROW_STRIDE);
  const lastRow = Math.min(ROWS - 1, homeRow + rowsInRadius);
  const { lat, lng } = cellCentre(home);

  const runs: CellRun[] = [];
  for (let row = Math.max(0, homeRow - rowsInRadius); row <= lastRow; row++) {
    // The great-circle formula, solved for the longitude at which this row leaves the circle.
    const narrowing = Math.cos(lat * RADIANS_PER_DEGREE) * Math.cos(rowLatitude(row) * RADIANS_PER_DEGREE);
    const reach = (haversine(radius) - haversine(rowLatitude(row) - lat)) / narrowing;
    const halfSpan = (2 * Math.asin(Math.sqrt(Math.min(1, reach)))) / RADIANS_PER_DEGREE;
    const columns = columnsIn(row);
    const west = Math.ceil(((lng - halfSpan + 180) / 360) * columns - 0.5);
    const east = Math.floor(((lng + halfSpan + 180) / 360) * columns - 0.5);
    if (east < west) continue;

    const start = row * ROW_STRIDE;
    const first = start + wrap(west, columns);
    const last = start + wrap(Math.min(east, west + columns - 1), columns);
    if (first <= last) runs.push([first, last]);
    else runs.push([start, last], [first, start + columns - 1]);
  }
  return runs;
}

export function nearestFirst(a: CellInRange, b: CellInRange): number {
  return a.metres - b.metres || a.cell - b.cell;
}

/** The same cells one by one, by distance and then by key. */
export function cellsInRange(home: number, radiusM?: number): CellInRange[] {
  const centre = cellCentre(home);
  const found: CellInRange[] = [];
  for (const [first, last] of runsInRange(home, radiusM)) {
    for (let cell = first; cell <= last; cell++) {
      found.push({ cell, metres: metresBetween(centre, cellCentre(cell)) });
    }
  }
  return found.sort(nearestFirst);
}
