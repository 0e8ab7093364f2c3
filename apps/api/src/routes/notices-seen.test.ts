import { accountApi, NOTICE_LIMITS, noticesApi, walkEnd } from '@buddy/core';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { BANDS_PER_DEGREE, blocks, dogs, users } from '../db/schema';
import { HOUR_MS, MINUTE_MS } from '../lib/clock';
import { pointAt } from '../testing/factories';
import { useTestServer, type TestOwner } from '../testing/server';
import { listedWalks, postWalk } from '../testing/walks';

const server = useTestServer();
const badge = async (owner: TestOwner) => (await owner.call(accountApi.badges)).notices;
const block = (blocker: TestOwner, blocked: TestOwner) =>
  server.db.insert(blocks).values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: new Date() });

test('Upcoming holds my own anywhere, and others’ whose place is within 3 km, by start time', async () => {
  const [viewer, visitor] = [await server.addOwner(), await server.addOwner({ home: pointAt(50) })];
  const near = await postWalk(visitor, 5, { point: pointAt(2.99, 120) });
  const tooFar = await postWalk(visitor, 1, { point: pointAt(3.01, 120) });
  const mine = await postWalk(viewer, 3, { point: pointAt(500) });
  expect(await listedWalks(viewer)).toEqual([mine.id, near.id]);
  expect(await viewer.call(noticesApi.read, { params: near })).toEqual(near);
  expect((await viewer.send(noticesApi.read, { params: tooFar })).status).toBe(404);
});

test('a notice reaches across the date line', async () => {
  const viewer = await server.addOwner({ home: { lat: -16.8, lng: 179.995 } });
  const { id } = await postWalk(await server.addOwner(), 1, { point: { lat: -16.8, lng: -179.995 } });
  expect(await listedWalks(viewer)).toEqual([id]);
});

test('notices on both sides of a band’s edge are merged by start time, and counted', async () => {
  const edge = { lat: 570 / BANDS_PER_DEGREE, lng: 139.7 };
  const [viewer, poster] = [await server.addOwner({ home: edge }), await server.addOwner()];
  const ids = [];
  for (const [nth, bearing] of [0, 180, 0].entries()) {
    ids.push((await postWalk(poster, 1 + nth, { point: pointAt(2.8, bearing, edge) })).id);
  }
  const first = await viewer.call(noticesApi.list, { query: { limit: 2 } });
  const second = await viewer.call(noticesApi.list, { query: { cursor: first.nextCursor! } });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect(await badge(viewer)).toBe(3);
});

test('the longest walk is listed until it ends', async () => {
  const [viewer, poster] = [await server.addOwner(), await server.addOwner()];
  const walk = await postWalk(poster, 1, { durationMin: NOTICE_LIMITS.maxMinutes });
  server.clock.advance(walkEnd(walk).getTime() - server.clock.now().getTime() - 5 * MINUTE_MS);
  for (const owner of [viewer, poster]) expect(await listedWalks(owner)).toEqual([walk.id]);
});

test('both sections page without gaps through equal start times', async () => {
  const viewer = await server.addOwner();
  for (const hours of [1, 3, 5]) await postWalk(viewer, hours);
  for (let n = 0; n < 3; n++) await postWalk(await server.addOwner(), 3);

  for (const section of ['upcoming', 'past'] as const) {
    const paged = [];
    let cursor: string | null | undefined;
    while (cursor !== null) {
      const page = await viewer.call(noticesApi.list, { query: { section, limit: 2, cursor } });
      paged.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    expect(paged).toHaveLength(section === 'upcoming' ? 6 : 3);
    expect(paged).toEqual(await listedWalks(viewer, section));
    server.clock.advance(7 * HOUR_MS);
  }
});

test.each<[string, (viewer: TestOwner, poster: TestOwner) => unknown]>([
  ['I block its owner', (viewer, poster) => block(viewer, poster)],
  ['its owner blocks me', (viewer, poster) => block(poster, viewer)],
  [
    'its dog is hidden',
    (_, { dog }) => server.db.update(dogs).set({ hidden: true }).where(eq(dogs.id, dog.id)),
  ],
  [
    'its owner is suspended',
    (_, { id }) => server.db.update(users).set({ status: 'suspended' }).where(eq(users.id, id)),
  ],
  ['it ends', () => server.clock.advance(2 * HOUR_MS)],
])('a neighbour’s notice is gone everywhere once %s', async (_, hide) => {
  const [viewer, poster] = [await server.addOwner(), await server.addOwner()];
  const notice = await postWalk(poster, 1);
  expect(await listedWalks(viewer)).toEqual([notice.id]);
  await hide(viewer, poster);
  expect([await listedWalks(viewer), await listedWalks(viewer, 'past'), await badge(viewer)]).toEqual([
    [],
    [],
    0,
  ]);
  expect((await viewer.send(noticesApi.read, { params: notice })).status).toBe(404);
});

test('the badge counts neighbours’ notices since the last look', async () => {
  const [viewer, poster] = [await server.addOwner(), await server.addOwner()];
  await postWalk(viewer, 1);
  await postWalk(poster, 1);
  await postWalk(poster, 3);
  expect(await badge(viewer)).toBe(2);
  await viewer.call(noticesApi.markSeen);
  expect(await badge(viewer)).toBe(0);
  server.clock.advance(1);
  await postWalk(poster, 5);
  expect(await badge(viewer)).toBe(1);
});
