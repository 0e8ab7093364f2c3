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

function rowLatitude(row: number): number {
  return ((row + 0.5) * 180) / ROWS - 90;
}

function columnsIn(row: number): number {
  return Math.max(1, Math.round(EQUATOR_COLUMNS * Math.cos(rowLatitude(row) * RADIANS_PER_DEGREE)));
}

function wrap(column: number, columns: number): number {
  return ((column % columns) + columns) % columns;
}

function columnAt(lng: number, columns: number): number {
  return Math.floor(((lng + 180) / 360) * columns);
}

export function cellAt({ lat, lng }: Point): number {
  const row = Math.min(ROWS - 1, Math.floor(((lat + 90) / 180) * ROWS));
  const columns = columnsIn(row);
  return row * ROW_STRIDE + wrap(columnAt(lng, columns), columns);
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

/** Every cell whose centre is within the radius of this one's, by distance and then by key. */
export function cellsInRange(home: number, radiusM: number = NEARBY_LIMITS.radiusM): CellInRange[] {
  const radians = radiusM / EARTH_RADIUS_M;
  const rowsInRadius = Math.ceil((radians / Math.PI) * ROWS);
  const centre = cellCentre(home);
  const homeRow = Math.floor(home / ROW_STRIDE);
  const reach = Math.sin(radians) / Math.cos(centre.lat * RADIANS_PER_DEGREE);
  // A circle that holds a pole spans every longitude.
  const halfSpan = reach >= 1 ? 180 : Math.asin(reach) / RADIANS_PER_DEGREE;
  const lastRow = Math.min(ROWS - 1, homeRow + rowsInRadius);

  const found: CellInRange[] = [];
  for (let row = Math.max(0, homeRow - rowsInRadius); row <= lastRow; row++) {
    const columns = columnsIn(row);
    const first = columnAt(centre.lng - halfSpan, columns);
    const last = Math.min(columnAt(centre.lng + halfSpan, columns), first + columns - 1);
    for (let column = first; column <= last; column++) {
      const cell = row * ROW_STRIDE + wrap(column, columns);
      const metres = metresBetween(centre, cellCentre(cell));
      if (metres < radiusM) found.push({ cell, metres });
    }
  }
  return found.sort((a, b) => a.metres - b.metres || a.cell - b.cell);
}
