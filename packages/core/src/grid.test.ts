import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cellAt, cellCentre, cellsInRange, metresBetween, publicDistanceKm, snapToGrid } from './index';

const between = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
const anywhere = fc.record({
  lat: fc.oneof(between(-90, 90), between(89.95, 90), between(-90, -89.95), fc.constantFrom(-90, 0, 78, 90)),
  lng: fc.oneof(between(-180, 180), between(179.95, 180), fc.constantFrom(-180, 0, 180)),
});

test('snapping is idempotent and moves a point by less than a cell', () => {
  fc.assert(
    fc.property(anywhere, (point) => {
      const snapped = snapToGrid(point);
      expect(snapToGrid(snapped)).toEqual(snapped);
      expect(metresBetween(point, snapped)).toBeLessThan(175);
    }),
    { seed: 2, numRuns: 5000 },
  );
});

test('both sides of the date line are one meridian', () => {
  expect(cellAt({ lat: -16.8, lng: 180 })).toBe(cellAt({ lat: -16.8, lng: -180 }));
});

test('stored keys keep their meaning', () => {
  expect(cellAt({ lat: 0, lng: 0 })).toBe(50_038 * 2 ** 18 + 100_076);
  expect(cellAt({ lat: -90, lng: -180 })).toBe(0);
});

test('the cells in range are those that a scan of whole rows finds', () => {
  fc.assert(
    fc.property(anywhere, (point) => {
      const home = cellAt(point);
      const centre = cellCentre(home);
      const homeRow = Math.floor(home / 2 ** 18);
      const scanned = [];
      for (let row = Math.max(0, homeRow - 17); row <= Math.min(100_075, homeRow + 17); row++) {
        for (let cell = row * 2 ** 18; cellCentre(cell).lng < 180; cell++) {
          const metres = metresBetween(centre, cellCentre(cell));
          if (metres < 3000) scanned.push({ cell, metres });
        }
      }
      expect(cellsInRange(home)).toEqual(scanned.sort((a, b) => a.metres - b.metres || a.cell - b.cell));
    }),
    {
      seed: 3,
      numRuns: 16,
      examples: [[{ lat: 90, lng: 0 }], [{ lat: -89.975, lng: 12 }], [{ lat: 78, lng: 180 }]],
    },
  );
}, 60_000);

test('a degree of latitude is 111.195 km', () => {
  expect(metresBetween({ lat: 35, lng: 139 }, { lat: 36, lng: 139 })).toBe(111_195);
});

test.each([
  [0, 0],
  [1249, 1.2],
  [1250, 1.3],
  [2999, 2.9],
  [3000, null],
])('%i m is shown as %s km', (metres, shown) => expect(publicDistanceKm(metres)).toBe(shown));
