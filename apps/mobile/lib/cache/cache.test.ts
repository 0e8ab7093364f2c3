import { accountApi, dogsApi, nearbyApi } from '@buddy/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import fc from 'fast-check';
import { pageOf } from '@/testing/replies';
import { aDogProfile, anAccount, aNearbyDog, uuid } from '@/testing/samples';
import { openAccountCache } from './account-cache';
import { forgetDog, forgetNeighbourhood, forgetOwner } from './forget';
import { KEEP_OFFLINE, keyOf, listItems } from './queries';
import { CACHE_PAGES } from './serialize';

const LIST = keyOf(nearbyApi.list, { query: {} });
const profileKey = (number) => keyOf(dogsApi.profile, { params: { id: uuid(number) } });
const pagesOf = (...pages) => ({
  pages: pages.map((items) => pageOf(items, 'more')),
  pageParams: pages.map(() => 'at'),
});

function open(accountId = 'mia', signedIn = true) {
  const { client, persistOptions } = openAccountCache(accountId, () => signedIn);
  const options = { queryClient: client, ...persistOptions };
  return {
    client,
    keep: (queryKey, data, updatedAt) =>
      client
        .getQueryCache()
        .build(client, { queryKey, ...KEEP_OFFLINE })
        .setData(data, { updatedAt }),
    save: () => persistQueryClientSave(options),
    restore: () => persistQueryClientRestore(options).then(() => client),
  };
}

beforeEach(() => AsyncStorage.clear());
beforeAll(() => jest.useFakeTimers({ advanceTimers: true }));

test('the saved cache stays readable on Android however much was read, and keeps what matters most', async () => {
  const cache = open();
  cache.keep(keyOf(accountApi.read), anAccount(), 1);
  cache.keep(LIST, pagesOf(...Array.from({ length: 40 }, (_, page) => [aNearbyDog(page)])), 2);
  for (let dog = 1; dog <= 2000; dog++)
    cache.keep(profileKey(dog), aDogProfile(dog, { cautions: '犬'.repeat(900) }), 10 + dog);
  await cache.save();

  expect(Buffer.byteLength(await AsyncStorage.getItem('cache:mia'))).toBeLessThan(2_000_000);
  const restored = await open().restore();
  expect(restored.getQueryData(keyOf(accountApi.read))).toEqual(anAccount());
  expect(restored.getQueryData(LIST).pages).toHaveLength(CACHE_PAGES);
  expect(restored.getQueryData(profileKey(2000)).name).toBe('Dog 2000');
  expect(restored.getQueryData(profileKey(1))).toBeUndefined();
});

test('what was restored is saved again, though no screen has opened it', async () => {
  const first = open();
  first.keep(profileKey(1), aDogProfile(1));
  first.client.setQueryData(['not chosen'], 'secret');
  await first.save();
  const second = open();
  await second.restore();
  await second.save();

  const third = await open().restore();
  expect(
    third
      .getQueryCache()
      .getAll()
      .map(({ queryKey }) => queryKey),
  ).toEqual([profileKey(1)]);
  expect((await open('someone else').restore()).getQueryCache().getAll()).toEqual([]);
});

test('nothing is written after sign-out', async () => {
  const cache = open('mia', false);
  cache.keep(profileKey(1), aDogProfile(1));
  await cache.save();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

describe('forgetting', () => {
  function seeded() {
    const { client, keep } = open();
    keep(LIST, pagesOf([aNearbyDog(1), aNearbyDog(2)], [aNearbyDog(3, { ownerId: uuid(5001) })]), 77);
    keep(profileKey(1), aDogProfile(1, { otherDogs: [aNearbyDog(3)] }));
    keep(profileKey(2), aDogProfile(2));
    keep(profileKey(3), aDogProfile(3, { owner: { id: uuid(5001) } }));
    const listed = () => listItems(client.getQueryData(LIST)).map(({ name }) => name);
    return { client, listed };
  }

  test('an owner takes all their dogs, and leaves the list’s age alone', () => {
    const { client, listed } = seeded();
    forgetOwner(client, uuid(5001));
    expect(listed()).toEqual(['Dog 2']);
    expect(client.getQueryState(LIST).dataUpdatedAt).toBe(77);
    expect([1, 2, 3].map((dog) => client.getQueryData(profileKey(dog))?.name)).toEqual([
      undefined,
      'Dog 2',
      undefined,
    ]);
  });

  test('a dog takes it off its siblings’ pages too', () => {
    const { client, listed } = seeded();
    forgetDog(client, uuid(3));
    expect(listed()).toEqual(['Dog 1', 'Dog 2']);
    expect(client.getQueryData(profileKey(3))).toBeNull();
    expect(client.getQueryData(profileKey(1)).otherDogs).toEqual([]);
  });

  test('the neighbourhood leaves no distance behind', () => {
    const { client } = seeded();
    forgetNeighbourhood(client);
    expect(client.getQueriesData({}).filter(([, data]) => data)).toEqual([]);
  });
});

test('an item that is on several pages is listed once, in its first place', () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.nat(20))), (pages) => {
      const listed = listItems(pagesOf(...pages.map((page) => page.map((number) => ({ id: uuid(number) })))));
      expect(listed.map(({ id }) => id)).toEqual([...new Set(pages.flat())].map(uuid));
    }),
    { seed: 4 },
  );
});
