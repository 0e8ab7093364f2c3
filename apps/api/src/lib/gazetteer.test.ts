import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { placeNameNear, placesInBox, placesNamed } from './gazetteer';

// Whichever test runs first reads the data.
vi.setConfig({ testTimeout: 60_000 });

const best = (query: string) => placesNamed(query, 5)[0];

describe('placeNameNear', () => {
  it('names the nearest place, and nothing beyond 3 km', () => {
    const { lat, lng } = best('Alice Springs')!;
    expect(placeNameNear({ lat, lng })).toBe('Alice Springs');
    expect(placeNameNear({ lat: lat + 0.5, lng })).toBeNull();
    expect(placeNameNear({ lat: 90, lng: 180 })).toBeNull();
  });
});

describe('placesNamed', () => {
  it.each([
    ['SAO PAULO', 'São Paulo'],
    ['lodz', 'Łódź'],
    ['Ｔｏｋｙｏ', 'Tokyo'],
    ['とうきょう', 'Tokyo'],
    ['ｼﾌﾞﾔ', 'Shibuya'],
    ['きたあおやま', 'Kita-aoyama'],
    ['lond', 'London'],
    ['york', 'York'],
    ['new york', 'New York City'],
  ])('reads %s as %s', (query, name) => {
    expect(best(query)?.name).toBe(name);
  });

  it('puts the largest namesake first and tells the others apart', () => {
    const namesakes = placesNamed('Paris', 30).filter(({ name }) => name === 'Paris');
    expect(namesakes[0]?.region).toMatch(/France$/);
    expect(namesakes.length).toBeGreaterThan(5);
    expect(new Set(namesakes.map(({ region }) => region)).size).toBe(namesakes.length);
  });

  it('narrows by region', () => {
    expect(best('Paris, Texas')?.region).toBe('Lamar County, Texas, United States');
    expect(best('london canada')?.region).toMatch(/Ontario, Canada$/);
  });

  it('finds nothing for punctuation or an unknown name', () => {
    expect(placesNamed('| %', 5)).toEqual([]);
    expect(placesNamed('qqqzzz', 5)).toEqual([]);
  });
});

describe('placesInBox', () => {
  it('spreads a view of the world over every continent', () => {
    const names = placesInBox({ south: -90, west: -180, north: 90, east: 180 }, 100).map(({ name }) => name);
    expect(names).toEqual(
      expect.arrayContaining(['Tokyo', 'London', 'Sydney', 'Lima', 'Lagos', 'Los Angeles']),
    );
  });

  it('crosses the date line', () => {
    const names = placesInBox({ south: -22, west: 177, north: -13, east: -171 }, 100).map(({ name }) => name);
    expect(names).toEqual(expect.arrayContaining(['Suva', 'Apia']));
  });

  it('stays inside any box and within the limit', () => {
    const lat = fc.integer({ min: -90, max: 90 });
    const lng = fc.integer({ min: -180, max: 180 });
    fc.assert(
      fc.property(lat, lat, lng, lng, fc.integer({ min: 1, max: 100 }), (a, b, west, east, limit) => {
        const box = { south: Math.min(a, b), north: Math.max(a, b), west, east };
        const places = placesInBox(box, limit);
        expect(places.length).toBeLessThanOrEqual(limit);
        for (const place of places) {
          expect(place.lat >= box.south && place.lat <= box.north).toBe(true);
          const [pastWest, beforeEast] = [place.lng >= west, place.lng <= east];
          expect(west > east ? pastWest || beforeEast : pastWest && beforeEast).toBe(true);
        }
      }),
      { seed: 6, numRuns: 40 },
    );
  });
});
