import { randomUUID } from 'node:crypto';
import {
  accountApi,
  cellAt,
  DOG_SIZES,
  dogsApi,
  metresBetweenCells,
  nearbyApi,
  publicDistanceKm,
  tagKey,
  WALK_LENGTHS,
  WALK_PACES,
} from '@buddy/core';
import { inArray, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dogs, listings, users } from '../db/schema';
import { dogInput, HOME, pointAt } from '../testing/factories';
import { block } from '../testing/rows';
import { useTestServer } from '../testing/server';

const server = useTestServer();

/** Writes one owner and dog for each entry, straight to the tables. */
async function populate(entries) {
  const createdAt = server.clock.now();
  const rows = entries.map(({ home = HOME, tags = [], ...traits }) => ({
    ...dogInput([]),
    ...{ personality: [], personalityNote: '', walkPreference: '', cautions: '', firstMeetMemo: '' },
    ...{ id: randomUUID(), ownerId: randomUUID(), cell: cellAt(home), ownerStatus: 'active', createdAt },
    ...{ mainPhoto: { objectKey: 'key', thumbhash: 'hash' }, tags, tagKeys: tags.map(tagKey), ...traits },
  }));
  const owners = rows.map(({ ownerId: id, cell: homeCell, ownerStatus: status }) => ({
    ...{ id, homeCell, status, email: `${id}@example.com`, createdAt, pledgeAcceptedAt: createdAt },
  }));
  await server.db.insert(users).values(owners);
  await server.db.insert(dogs).values(rows);
  return rows;
}

async function readAll(viewer, query, betweenPages) {
  const seen = [];
  let cursor;
  do {
    const page = await viewer.call(nearbyApi.list, { query: { ...query, cursor } });
    expect(page.items.length).toBeLessThanOrEqual(query.limit);
    seen.push(...page.items);
    cursor = page.nextCursor;
    await betweenPages?.(page.items);
  } while (cursor);
  return seen;
}

test('lists others’ dogs under 3 km, nearest first', async () => {
  const viewer = await server.addOwner();
  for (const km of [2.4, 3.4, 0.4, 1.2, 0]) await server.addOwner({ home: pointAt(km) });
  expect((await viewer.call(nearbyApi.list)).items.map(({ distanceKm }) => distanceKm)).toEqual([
    0, 0.4, 1.2, 2.4,
  ]);
});

test('needs a home', async () => {
  const newcomer = await server.signIn();
  for (const endpoint of Object.values(nearbyApi)) {
    await expect(newcomer.call(endpoint)).rejects.toMatchObject({ code: 'profile_incomplete' });
  }
});

const TAGS = ['Ball', 'ｂａｌｌ', 'Park', '朝', 'Runs far'];
const rarely = fc.constantFrom(true, ...Array(11).fill(false));
const resident = fc.record({
  metres: fc.oneof(fc.integer({ min: 0, max: 3600 }), fc.constantFrom(0, 2900, 3000)),
  bearing: fc.integer({ min: 0, max: 359 }),
  size: fc.constantFrom(...DOG_SIZES),
  walkPace: fc.constantFrom(...WALK_PACES),
  walkLength: fc.constantFrom(...WALK_LENGTHS),
  tags: fc.uniqueArray(fc.constantFrom(...TAGS), { selector: tagKey, maxLength: 3 }),
  ...{ hidden: rarely, suspended: rarely, blocked: rarely, blocker: rarely },
});
const search = fc.record({
  size: fc.subarray([...DOG_SIZES]),
  pace: fc.subarray([...WALK_PACES]),
  length: fc.subarray([...WALK_LENGTHS]),
  tag: fc.subarray(['#BALL', 'park', '朝'], { maxLength: 2 }),
  limit: fc.integer({ min: 5, max: 100 }),
});
const UNFILTERED = { size: [], pace: [], length: [], tag: [], limit: 30 };

test.each([
  ['Tokyo', HOME, 900],
  ['a village', { lat: -0.001, lng: 0.001 }, 25],
  ['78° N', { lat: 78.22, lng: 15.65 }, 400],
  ['the date line', { lat: -16.8, lng: 179.995 }, 400],
  ['the North Pole', { lat: 89.99, lng: -100 }, 400],
])('agrees with brute force in %s', async (place, home, population) => {
  const seed = place.length;
  const viewer = await server.addOwner({ home });
  const town = await populate(
    fc.sample(fc.noBias(resident), { seed, numRuns: population }).map((dog) => ({
      ...dog,
      home: pointAt(dog.metres / 1000, dog.bearing, home),
      ownerStatus: dog.suspended ? 'suspended' : 'active',
    })),
  );
  for (const { ownerId: id, blocked, blocker } of town) {
    if (blocked) await block(server, viewer, { id });
    if (blocker) await block(server, { id }, viewer);
  }

  for (const query of [
    UNFILTERED,
    { ...UNFILTERED, tag: ['ball'] },
    ...fc.sample(search, { seed, numRuns: 12 }),
  ]) {
    const allows = (chosen, value) => chosen.length === 0 || chosen.includes(value);
    const expected = town
      .map((dog) => ({ ...dog, metres: metresBetweenCells(cellAt(home), dog.cell) }))
      .filter((dog) => dog.metres < 3000 && !(dog.hidden || dog.suspended || dog.blocked || dog.blocker))
      .filter((dog) => allows(query.size, dog.size) && allows(query.pace, dog.walkPace))
      .filter((dog) => allows(query.length, dog.walkLength))
      .filter((dog) => query.tag.every((tag) => dog.tags.map(tagKey).includes(tagKey(tag))))
      .sort((a, b) => a.metres - b.metres || a.cell - b.cell || (a.id < b.id ? -1 : 1));
    if (query === UNFILTERED) expect(expected.length).toBeGreaterThan(population / 4);

    const listed = await readAll(viewer, query);
    expect(listed.map(({ id, distanceKm }) => [id, distanceKm])).toEqual(
      expected.map(({ id, metres }) => [id, publicDistanceKm(metres)]),
    );

    const tagCounts = {};
    for (const key of expected.flatMap(({ tags }) => tags.map(tagKey)))
      tagCounts[key] = (tagCounts[key] ?? 0) + 1;
    const summary = await viewer.call(nearbyApi.summary, { query });
    expect(summary.count).toBe(expected.length);
    expect(Object.fromEntries(summary.tags.map(({ tag, count }) => [tagKey(tag), count]))).toEqual(tagCounts);
  }
});

test('repeats and skips no dog when hundreds share a cell and others come and go', async () => {
  const viewer = await server.addOwner();
  const crowd = (count) =>
    Array.from({ length: count }, (_, index) => ({ home: pointAt(index % 4 ? 0.2 : 1) }));
  const staying = new Set((await populate(crowd(400))).map(({ id }) => id));

  const listed = await readAll(viewer, { limit: 37 }, async (page) => {
    // The dog that the cursor names is among those that leave.
    const leaving = [page.at(-1).id, ...[...staying].slice(0, 3)];
    await server.db.delete(dogs).where(inArray(dogs.id, leaving));
    for (const id of leaving) staying.delete(id);
    await populate(crowd(5));
  });
  const ids = listed.map(({ id }) => id);
  expect(new Set(ids).size).toBe(ids.length);
  expect([...staying].filter((id) => !ids.includes(id))).toEqual([]);
});

test('a list that starts thin stays in order when a crowd arrives between pages', async () => {
  const viewer = await server.addOwner();
  const early = await populate([1, 1.4, 1.8].map((km) => ({ home: pointAt(km) })));
  let late;
  const listed = await readAll(viewer, { limit: 2 }, async () => {
    late ??= await populate(Array.from({ length: 130 }, () => ({ home: pointAt(2.2) })));
  });
  const ids = (dogs) => dogs.map(({ id }) => id);
  expect(ids(listed)).toEqual([...ids(early), ...ids(late).sort()]);
});

test('a card holds its texts exactly, at their longest', async () => {
  const viewer = await server.addOwner();
  const name = '"\\],[🐕'.padEnd(20, 'ﷺ');
  const noise = fc.string({
    unit: fc.integer({ min: 0x20000, max: 0x2a6d6 }).map((point) => String.fromCodePoint(point)),
    minLength: 20,
    maxLength: 20,
  });
  const tags = ['ﷺ'.repeat(20), ...fc.sample(fc.noBias(noise), { seed: 1, numRuns: 7 })];
  await server.addOwner({ dog: { name, tags } });
  expect((await viewer.call(nearbyApi.list, { query: { tag: tags } })).items).toMatchObject([{ name, tags }]);
});

test('a filter follows a dog through edits, a move and deletion', async () => {
  const [viewer, owner] = [
    await server.addOwner(),
    await server.addOwner({ dog: { tags: ['Ball', 'Park'] } }),
  ];
  const params = { id: owner.dog.id };
  const edit = (changes) =>
    owner.call(dogsApi.update, { params, body: dogInput([owner.dog.photos[0].objectKey], changes) });
  const found = async (query) =>
    (await viewer.call(nearbyApi.list, { query })).items.map(({ distanceKm }) => distanceKm);

  await edit({ tags: ['Park', 'Sea'], size: 'large' });
  expect([await found({ tag: ['ball'] }), await found({ tag: ['sea', 'park'], size: ['large'] })]).toEqual([
    [],
    [0],
  ]);
  await owner.call(accountApi.setHome, { body: pointAt(1) });
  expect(await found({ tag: ['sea'] })).toEqual([1]);
  await owner.call(dogsApi.remove, { params });
  expect(await server.db.select({ id: listings.id }).from(listings)).toEqual([{ id: viewer.dog.id }]);
});

test('emptying the accounts leaves no dog listed', async () => {
  await server.addOwner({ dog: { tags: ['Ball'] } });
  await server.db.execute(sql`truncate users cascade`);
  const viewer = await server.addOwner();
  expect((await viewer.call(nearbyApi.list)).items).toEqual([]);
});

test('the summary covers the nearest 1,000, with the 30 commonest tags in their commonest spelling', async () => {
  const viewer = await server.addOwner();
  await populate(
    Array.from({ length: 1000 }, (_, index) => ({ tags: [index % 3 ? 'Ball' : 'BALL', `t${index % 50}`] })),
  );
  await populate(Array.from({ length: 100 }, () => ({ home: pointAt(2), tags: ['Far'] })));
  const { count, tags } = await viewer.call(nearbyApi.summary);
  expect([count, tags.length, tags[0], tags[1].count]).toEqual([1000, 30, { tag: 'Ball', count: 1000 }, 20]);
  expect((await viewer.call(nearbyApi.summary, { query: { tag: ['far'] } })).count).toBe(100);
});

describe('a cursor', () => {
  const firstCursor = async (viewer, limit = 1) =>
    (await viewer.call(nearbyApi.list, { query: { limit } })).nextCursor;

  test('shows nothing of its place, even by its length', async () => {
    const viewer = await server.addOwner();
    await populate([0, 2.8, 2.8].map((km) => ({ home: pointAt(km) })));
    const [near, again, far] = [
      await firstCursor(viewer),
      await firstCursor(viewer),
      await firstCursor(viewer, 2),
    ];
    expect(near).not.toBe(again);
    expect(near).toHaveLength(far.length);
    expect(Buffer.from(near, 'base64url').toString('latin1')).not.toMatch(/[\da-f]{8}-/);
  });

  test('is good only as it was given, to whom it was given, from the same home', async () => {
    const [viewer, other] = [await server.addOwner(), await server.addOwner()];
    await populate([{}, {}]);
    const cursor = await firstCursor(viewer);
    const use = (owner, cursor) => owner.call(nearbyApi.list, { query: { cursor } });
    for (const bad of ['x', cursor.slice(4), `AAAA${cursor.slice(4)}`])
      await expect(use(viewer, bad)).rejects.toThrow(/^cursor: /);
    await expect(use(other, cursor)).rejects.toThrow(/^cursor: /);
    await viewer.call(accountApi.setHome, { body: pointAt(1) });
    await expect(use(viewer, cursor)).rejects.toThrow(/^cursor: /);
  });
});
