import { accountApi, snapToGrid } from '@buddy/core';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../lib/clock';
import { pointAt } from '../testing/factories';
import { dumpTables } from '../testing/rows';
import { useTestServer } from '../testing/server';

const server = useTestServer();

test('the nickname and alerts change, and nothing else can', async () => {
  const hana = await server.signIn();
  const body = { nickname: '  はな 🐾 ', notifyChat: false, role: 'moderator', email: 'other@example.com' };
  const changed = await hana.call(accountApi.change, { body });
  expect(changed).toMatchObject({ nickname: 'はな 🐾', notifyChat: false, notifyRequests: true });
  expect(changed).toMatchObject({ role: 'owner', email: hana.email });
  expect(await hana.call(accountApi.change, { body: {} })).toEqual(changed);
});

test.each(['a', '🐕', 'x'.repeat(21), '    '])('the nickname %j is refused by name', async (nickname) => {
  const hana = await server.signIn();
  await expect(hana.call(accountApi.change, { body: { nickname } })).rejects.toThrow(/^nickname: /);
});

test('a home is snapped, named, and its exact point kept nowhere', async () => {
  const hana = await server.signIn();
  const exact = { lat: 51.507351, lng: -0.127758 };
  const account = await hana.call(accountApi.setHome, { body: exact });
  expect(account).toMatchObject({ homePoint: snapToGrid(exact), areaName: expect.any(String) });
  expect(await dumpTables(server)).not.toMatch(/51\.507|0\.1277/);
});

test('a home can be set 5 times in any 24 hours, and staying put is free', async () => {
  const hana = await server.signIn();
  const move = (km) => hana.call(accountApi.setHome, { body: pointAt(km) });
  await move(0);
  server.clock.advance(23 * HOUR_MS);
  const results = await Promise.allSettled([1, 2, 3, 4, 5, 6, 7].map(move));
  expect(results.map(({ reason }) => reason?.code).filter(Boolean)).toEqual(Array(3).fill('home_limit'));
  await hana.call(accountApi.setHome, { body: (await hana.call(accountApi.read)).homePoint });

  server.clock.advance(HOUR_MS);
  await move(8);
  await expect(move(9)).rejects.toMatchObject({ status: 429 });
  expect((await hana.call(accountApi.read)).homePoint).toEqual(snapToGrid(pointAt(8)));
});
