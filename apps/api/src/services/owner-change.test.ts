import { randomUUID } from 'node:crypto';
import { dogsApi } from '@buddy/core';
import { expect, test } from 'vitest';
import { friendRequests, users } from '../db/schema';
import { useTestServer } from '../testing/server';
import { postWalk } from '../testing/walks';

const server = useTestServer();

test('deleting a dog tells the neighbourhood of its walk, and more contacts than fit in one event', async () => {
  const hana = await server.addOwner();
  const { point } = await postWalk(hana, 1);
  const createdAt = server.clock.now();
  const ids = Array.from({ length: 400 }, () => randomUUID());
  await server.db
    .insert(users)
    .values(ids.map((id) => ({ id, email: `${id}@example.com`, pledgeAcceptedAt: createdAt, createdAt })));
  await server.db
    .insert(friendRequests)
    .values(ids.map((id) => ({ fromUserId: id, toUserId: hana.id, message: 'Hi!', createdAt })));

  await hana.call(dogsApi.remove, { params: { id: hana.dog.id } });
  const aboutWalk = () => server.events.filter(({ type }) => type === 'notices-near');
  await expect.poll(aboutWalk).toEqual(Array(2).fill({ type: 'notices-near', point }));
  const told = server.events.filter(({ topic }) => topic === 'requests').flatMap(({ userIds }) => userIds);
  expect(told.sort()).toEqual(ids.sort());
});
