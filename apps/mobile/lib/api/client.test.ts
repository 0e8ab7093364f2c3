import { accountApi, blocksApi, nearbyApi } from '@buddy/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { beginSession, useSession } from '@/stores/session';
import { cannedReplies, refuse } from '@/testing/replies';
import { anAccount } from '@/testing/samples';
import { api, endpointUrl } from './client';

const user = anAccount();
beforeEach(() => beginSession({ token: 'first', user }));

test('what an owner typed stays one value in an address', () => {
  const tags = ['a&size=large', '#犬 + ?'];
  const url = new URL(endpointUrl(nearbyApi.list, { query: { tag: tags, size: [], cursor: undefined } }));
  expect([...url.searchParams]).toEqual(tags.map((tag) => ['tag', tag]));
  expect(endpointUrl(blocksApi.remove, { params: { userId: '../me' } })).toMatch(/\/blocks\/\.\.%2Fme$/);
});

test.each(['unauthorized', 'suspended'])('%s signs out and erases the caches', async (code) => {
  await AsyncStorage.setItem(`cache:${user.id}`, '{}');
  Image.clearDiskCache.mockClear();
  cannedReplies([accountApi.read, refuse(code)]);

  await expect(api(accountApi.read)).rejects.toMatchObject({ code });
  expect(useSession.getState()).toEqual({ token: null, accountId: null, ending: code });
  expect(await AsyncStorage.getItem(`cache:${user.id}`)).toBeNull();
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

test.each([
  ['no network', () => Promise.reject(new TypeError('offline')), 'unreachable'],
  ['a captive portal', async () => ({ status: 200, text: async () => '<html>' }), 'unreachable'],
  ['a proxy’s own 401', async () => ({ status: 401, text: async () => '{}' }), 'unreachable'],
  [
    'a 403 for another cause',
    async () => ({ status: 403, text: async () => '{"code":"forbidden"}' }),
    'forbidden',
  ],
])('%s does not sign out', async (_name, reply, code) => {
  global.fetch = reply;
  await expect(api(accountApi.read)).rejects.toMatchObject({ code });
  expect(useSession.getState().token).toBe('first');
});

test('a late refusal of an older token leaves the new session alone', async () => {
  cannedReplies([accountApi.read, refuse('unauthorized')]);
  const call = api(accountApi.read);
  beginSession({ token: 'second', user });
  await expect(call).rejects.toMatchObject({ code: 'unauthorized' });
  expect(useSession.getState().token).toBe('second');
});
