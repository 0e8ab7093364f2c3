import { geoApi } from '@buddy/core';
import { expect, test } from 'vitest';
import { useTestServer } from '../testing/server';

const server = useTestServer();

test('names a point, or says that nothing is near', async () => {
  const { call } = await server.signIn();
  expect(await call(geoApi.reverse, { query: { lat: 48.8534, lng: 2.3488 } })).toEqual({
    placeName: 'Paris',
  });
  expect(await call(geoApi.reverse, { query: { lat: 0, lng: -30 } })).toEqual({ placeName: null });
});

test('finds places by name and by box, before a home is set', async () => {
  const { call } = await server.signIn();
  const named = await call(geoApi.places, { query: { q: 'kyoto', limit: 1 } });
  expect(named.items).toMatchObject([{ name: 'Kyoto', region: expect.stringMatching(/Japan$/) }]);
  const boxed = await call(geoApi.places, { query: { south: 34, west: 135, north: 35.5, east: 136 } });
  expect(boxed.items[0]?.name).toBe('Osaka');
});

test.each([
  [{}, /^q:/],
  [{ south: 1, west: 1, north: 2 }, /^q:/],
  [{ south: 3, west: 1, north: 2, east: 2 }, /^south:/],
  [{ south: 1, west: 1, north: 91, east: 2 }, /north/],
])('refuses the search %j', async (query, message) => {
  const { call } = await server.signIn();
  await expect(call(geoApi.places, { query })).rejects.toMatchObject({
    status: 400,
    message: expect.stringMatching(message),
  });
});
