import { noticesApi, walkPhase } from '@buddy/core';
import { expect, test } from 'vitest';
import { useTestServer } from '../testing/server';

const server = useTestServer({}, { mode: 'demo' });

test('a newcomer finds one walk under way and more to come', async () => {
  const { items } = await (await server.addOwner()).call(noticesApi.list);
  expect(items.map((notice) => walkPhase(notice, Date.now()))).toEqual([
    'underWay',
    'ahead',
    'ahead',
    'ahead',
  ]);
});
