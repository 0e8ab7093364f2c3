import { randomUUID } from 'node:crypto';
import { accountApi, dogsApi, nearbyApi, photosApi, snapToGrid } from '@buddy/core';
import { describe, expect, test } from 'vitest';
import { conversations, friendRequests, notices, users } from '../db/schema';
import { HOUR_MS } from '../lib/clock';
import { addDogFor, makeJpeg, pointAt } from '../testing/factories';
import { block, changeDogRow, suspend } from '../testing/rows';
import { MODERATOR_EMAIL, useTestServer } from '../testing/server';

const server = useTestServer();

const pageOf = (viewer, { id }) => viewer.call(dogsApi.profile, { params: { id } });

/** The page and the photo must always agree. */
async function opensFor(viewer, dog) {
  const page = await viewer.send(dogsApi.profile, { params: { id: dog.id } });
  const photo = await viewer.send(photosApi.download, { params: { key: dog.photos[0].objectKey } });
  expect([page.status, photo.status]).toEqual(page.ok ? [200, 200] : [404, 404]);
  return page.ok;
}

function post(owner, point, changes = {}) {
  const [now, endsAt] = [server.clock.now(), server.clock.fromNow(HOUR_MS)];
  const walk = { ownerId: owner.id, dogId: owner.dog.id, startsAt: now, endsAt, createdAt: now };
  return server.db.insert(notices).values({ ...walk, ...point, placeName: 'Park', ...changes });
}

function ask(from, to, status = 'pending') {
  const request = { fromUserId: from.id, toUserId: to.id, message: 'Hi!', createdAt: server.clock.now() };
  return server.db.insert(friendRequests).values({ ...request, status });
}

function befriend(...owners) {
  const [userA, userB] = owners.map(({ id }) => id).sort();
  return server.db.insert(conversations).values({ userA, userB, lastMessageAt: server.clock.now() });
}

const WAYS_TO_MEET = {
  Nearby: (_viewer, owner) => owner.call(accountApi.setHome, { body: pointAt(2.8) }),
  'a notice': (_viewer, owner) => post(owner, pointAt(2.99)),
  'a request sent': (viewer, owner) => ask(viewer, owner),
  'a request received': (viewer, owner) => ask(owner, viewer),
  'a chat': befriend,
};

const WAYS_TO_PART = {
  'blocking them': (viewer, owner) => block(server, viewer, owner),
  'being blocked': (viewer, owner) => block(server, owner, viewer),
  'a suspension': (_viewer, owner) => suspend(server, owner),
  'a hiding': (_viewer, owner) => changeDogRow(server, owner.dog, { hidden: true }),
};

describe.each(Object.entries(WAYS_TO_MEET))('a dog met through %s', (_way, meet) => {
  test.each(Object.entries(WAYS_TO_PART))(
    'opens until %s, and then for moderators only',
    async (_why, part) => {
      const [viewer, owner] = [await server.addOwner(), await server.addOwner({ home: pointAt(10) })];
      expect(await opensFor(viewer, owner.dog)).toBe(false);
      await meet(viewer, owner);
      expect(await opensFor(viewer, owner.dog)).toBe(true);
      await part(viewer, owner);
      expect(await opensFor(viewer, owner.dog)).toBe(false);
      expect(await viewer.call(nearbyApi.list)).toEqual({ items: [], nextCursor: null });
      expect(await opensFor(await server.signIn(MODERATOR_EMAIL), owner.dog)).toBe(true);
    },
  );
});

test('a notice that is far, cancelled or over opens nothing, nor does an answered request', async () => {
  const [viewer, owner] = [await server.addOwner(), await server.addOwner({ home: pointAt(10) })];
  await post(owner, pointAt(1));
  server.clock.advance(HOUR_MS);
  await post(owner, pointAt(3.01, 45));
  await post(owner, pointAt(1), { status: 'cancelled' });
  await ask(viewer, owner, 'declined');
  await ask(owner, viewer, 'withdrawn');
  expect(await opensFor(viewer, owner.dog)).toBe(false);
});

test.each([
  { lat: -16.8, lng: 179.995 },
  { lat: 78.2, lng: -179.99 },
  { lat: 89.99, lng: 0 },
])('a notice reaches exactly 3 km all around %j', async (point) => {
  const home = snapToGrid(point);
  const [viewer, owner] = [await server.addOwner({ home }), await server.addOwner()];
  for (const bearing of [0, 60, 90, 180, 270, 315]) {
    for (const km of [2.999, 3.001]) {
      await server.db.delete(notices);
      await post(owner, pointAt(km, bearing, home));
      expect(await opensFor(viewer, owner.dog)).toBe(km < 3);
    }
  }
});

test('lifting a suspension brings the dogs back', async () => {
  const [viewer, owner] = [await server.addOwner(), await server.addOwner()];
  await suspend(server, owner);
  await server.db.update(users).set({ status: 'active' });
  expect((await viewer.call(nearbyApi.list)).items).toHaveLength(1);
});

test('a page lists only the other dogs that would open, and a hidden dog opens for its owner', async () => {
  const [viewer, owner] = [await server.addOwner(), await server.addOwner({ home: pointAt(10) })];
  const [second, hidden] = [await addDogFor(owner), await addDogFor(owner)];
  await changeDogRow(server, hidden, { hidden: true });
  await post(owner, pointAt(1));
  expect((await pageOf(viewer, owner.dog)).otherDogs).toEqual([]);
  await befriend(viewer, owner);
  expect((await pageOf(viewer, owner.dog)).otherDogs).toMatchObject([{ id: second.id }]);
  expect((await pageOf(owner, hidden)).standing).toEqual({ state: 'own' });
});

describe('privacy', () => {
  test('a dog out of sight answers as one that does not exist', async () => {
    const [viewer, owner] = [await server.addOwner(), await server.addOwner({ home: pointAt(3.4) })];
    const answer = async (id) => (await viewer.send(dogsApi.profile, { params: { id } })).text();
    expect(await answer(owner.dog.id)).toBe(await answer(randomUUID()));
  });

  test('a friend who moves away has no distance', async () => {
    const [viewer, owner] = [await server.addOwner(), await server.addOwner({ home: pointAt(1.2) })];
    await befriend(viewer, owner);
    expect((await pageOf(viewer, owner.dog)).distanceKm).toBe(1.2);
    await owner.call(accountApi.setHome, { body: pointAt(3.2) });
    expect((await pageOf(viewer, owner.dog)).distanceKm).toBeNull();
  });

  test('others learn no place, email or proof, and nothing of a move within the cell', async () => {
    const home = snapToGrid(pointAt(1.234, 50));
    const [viewer, owner] = [await server.addOwner(), await server.addOwner({ home })];
    const proof = await owner.upload(await makeJpeg(), { kind: 'proof' });
    await owner.call(dogsApi.attachProof, { params: { id: owner.dog.id }, body: proof });
    const look = () =>
      Promise.all([viewer.call(nearbyApi.list), viewer.call(nearbyApi.summary), pageOf(viewer, owner.dog)]);
    const seen = await look();

    const numbers = {};
    const text = JSON.stringify(seen, (key, value) =>
      typeof value === 'number' ? (numbers[key] = value) : value,
    );
    expect(Object.keys(numbers).sort()).toEqual([
      'birthYear',
      'bytes',
      'count',
      'distanceKm',
      'height',
      'width',
    ]);
    expect(String(numbers.distanceKm)).toMatch(/^\d(\.\d)?$/);
    expect(text).not.toMatch(new RegExp(`@|${proof.objectKey}|"proof|pending|35\\.6|139\\.`));

    for (const bearing of [0, 135, 270]) {
      await owner.call(accountApi.setHome, { body: pointAt(0.09, bearing, home) });
      expect(await look()).toEqual(seen);
    }
  });
});
