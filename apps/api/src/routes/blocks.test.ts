import { randomUUID } from 'node:crypto';
import { blocksApi, nearbyApi } from '@buddy/core';
import { expect, test } from 'vitest';
import { useTestServer } from '../testing/server';

const server = useTestServer();

test('the blocked list is paged newest first, and a repeated block changes nothing', async () => {
  const hana = await server.addOwner();
  const others = [];
  for (const nickname of ['Ken', 'Mia', 'Rin']) others.push(await server.addOwner({ nickname }));
  for (const { id } of [...others, others[0]]) {
    server.clock.advance(1000);
    await hana.call(blocksApi.add, { body: { userId: id } });
  }

  const first = await hana.call(blocksApi.list, { query: { limit: 2 } });
  const second = await hana.call(blocksApi.list, { query: { limit: 2, cursor: first.nextCursor! } });
  expect([...first.items, ...second.items].map(({ nickname }) => nickname)).toEqual(['Rin', 'Mia', 'Ken']);
  expect(second.nextCursor).toBeNull();
  expect((await others[0].call(blocksApi.list)).items).toEqual([]);
});

test('when both block at once, each can lift only their own block', async () => {
  const [hana, ken] = [await server.addOwner(), await server.addOwner()];
  await Promise.all([
    hana.call(blocksApi.add, { body: { userId: ken.id } }),
    ken.call(blocksApi.add, { body: { userId: hana.id } }),
  ]);

  await hana.call(blocksApi.remove, { params: { userId: ken.id } });
  await hana.call(blocksApi.remove, { params: { userId: ken.id } });
  expect((await hana.call(nearbyApi.list)).items).toEqual([]);
  await ken.call(blocksApi.remove, { params: { userId: hana.id } });
  expect((await hana.call(nearbyApi.list)).items).toMatchObject([{ id: ken.dog.id }]);
});

test('oneself and an unknown owner cannot be blocked', async () => {
  const hana = await server.addOwner();
  const block = (userId: string) => hana.call(blocksApi.add, { body: { userId } });
  await expect(block(hana.id.toUpperCase())).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining('userId'),
  });
  await expect(block(randomUUID())).rejects.toMatchObject({ status: 404 });
});
