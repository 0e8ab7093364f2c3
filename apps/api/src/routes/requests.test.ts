import { accountApi, chatApi, dogsApi, REQUEST_LIMITS, requestsApi } from '@buddy/core';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { violates } from '../db/database';
import { blocks, conversations, dogs, friendRequests, messages, users } from '../db/schema';
import { DAY_MS, MINUTE_MS } from '../lib/clock';
import { TEST_DATABASE_URL } from '../testing/databases';
import { addDogFor, pointAt } from '../testing/factories';
import { useTestServer, type TestOwner } from '../testing/server';
import { befriend, sayHello } from '../testing/socket';

const server = useTestServer();

async function neighbours() {
  const hana = await server.addOwner({ dog: { cautions: 'Afraid of bicycles' } });
  return { hana, ken: await server.addOwner({ nickname: 'Ken', home: pointAt(1), dog: { name: 'Sora' } }) };
}

const box = async (owner: TestOwner, box: 'incoming' | 'outgoing') =>
  (await owner.call(requestsApi.list, { query: { box } })).items;
const standing = async (viewer: TestOwner, other: TestOwner) =>
  (await viewer.call(dogsApi.profile, { params: { id: other.dog.id } })).standing;

test('a hello reaches the other owner, and accepting it opens a chat that starts with it', async () => {
  const { hana, ken } = await neighbours();
  const { id } = await sayHello(hana, ken, '  Shall we walk?  ');
  expect(await box(ken, 'incoming')).toMatchObject([
    { id, message: 'Shall we walk?', owner: { id: hana.id }, dog: { cautions: 'Afraid of bicycles' } },
  ]);
  expect(await box(hana, 'outgoing')).toMatchObject([{ status: 'pending', dog: { name: 'Sora' } }]);
  expect(await ken.call(accountApi.badges)).toMatchObject({ requests: 1 });
  expect(await standing(hana, ken)).toEqual({ state: 'sent', requestId: id });
  expect(await standing(ken, hana)).toEqual({ state: 'received', requestId: id });

  const { conversationId } = await ken.call(requestsApi.accept, { params: { id } });
  expect(await standing(hana, ken)).toEqual({ state: 'friends', conversationId });
  expect(await ken.call(accountApi.badges)).toMatchObject({ requests: 0, messages: 0 });
  expect((await ken.call(chatApi.list)).items).toMatchObject([
    { id: conversationId, dog: { id: hana.dog.id }, lastMessage: { seq: 1, body: 'Shall we walk?' } },
  ]);
  await expect(sayHello(ken, hana)).rejects.toMatchObject({ status: 409, code: 'already_friends' });
  expect(await box(hana, 'outgoing')).toMatchObject([{ status: 'accepted', conversationId }]);
  server.clock.advance(DAY_MS);
  expect(await box(hana, 'outgoing')).toEqual([]);
});

test('a pair has one pending request, in either direction and with any dog', async () => {
  const { hana, ken } = await neighbours();
  await sayHello(hana, ken);
  for (const again of [
    () => sayHello(ken, hana),
    async () => sayHello({ ...hana, dog: await addDogFor(hana) }, ken),
  ]) {
    await expect(again()).rejects.toMatchObject({ status: 409, code: 'request_pending' });
  }
});

test('repeating a clientId gives the first request', async () => {
  const { hana, ken } = await neighbours();
  const body = { fromDogId: hana.dog.id, toDogId: ken.dog.id, message: 'Hi!', clientId: 'once' };
  expect(await hana.call(requestsApi.send, { body })).toEqual(await hana.call(requestsApi.send, { body }));
});

test.each([
  ['decline', REQUEST_LIMITS.daysAfterDecline],
  ['withdraw', REQUEST_LIMITS.daysAfterWithdrawal],
] as const)('after a %s the sender waits %i days, even with another dog', async (answer, days) => {
  const { hana, ken } = await neighbours();
  const { id } = await sayHello(hana, ken);
  const { respondedAt } = await (answer === 'decline' ? ken : hana).call(requestsApi[answer], {
    params: { id },
  });
  await hana.call(dogsApi.remove, { params: { id: hana.dog.id } });
  const again = { ...hana, dog: await addDogFor(hana) };

  server.clock.advance(days * DAY_MS - MINUTE_MS);
  const until = new Date(Date.parse(respondedAt!) + days * DAY_MS).toISOString();
  expect(await standing(hana, ken)).toEqual({ state: 'waiting', until });
  expect(await standing(ken, again)).toEqual({ state: 'none' });
  await expect(sayHello(again, ken)).rejects.toMatchObject({ status: 409, code: 'request_wait' });
  server.clock.advance(MINUTE_MS);
  expect(await sayHello(again, ken)).toMatchObject({ status: 'pending' });
});

test('only the right side can answer, and only once', async () => {
  const { hana, ken } = await neighbours();
  const outsider = await server.addOwner();
  const params = { id: (await sayHello(hana, ken)).id };
  for (const [owner, answer] of [
    [hana, 'accept'],
    [hana, 'decline'],
    [ken, 'withdraw'],
    [outsider, 'accept'],
  ] as const) {
    await expect(owner.call(requestsApi[answer], { params })).rejects.toMatchObject({ status: 404 });
  }
  expect(await ken.call(requestsApi.decline, { params })).toEqual(
    await ken.call(requestsApi.decline, { params }),
  );
  await expect(ken.call(requestsApi.accept, { params })).rejects.toMatchObject({ code: 'request_answered' });
  expect(await server.db.$count(conversations)).toBe(0);
});

test('a hello needs my own shown dog, a dog that I can meet, and 1 to 300 characters', async () => {
  const { hana, ken } = await neighbours();
  const far = await server.addOwner({ home: pointAt(3.4) });
  await expect(sayHello(hana, far)).rejects.toMatchObject({ status: 404 });
  await expect(sayHello(hana, hana)).rejects.toMatchObject({ status: 404 });
  await expect(sayHello({ ...hana, dog: far.dog }, ken)).rejects.toMatchObject({ status: 404 });
  await expect(sayHello(hana, ken, ' \n')).rejects.toMatchObject({ status: 400 });
  await expect(sayHello(hana, ken, '🐕'.repeat(301))).rejects.toMatchObject({ status: 400 });
  await server.db.update(dogs).set({ hidden: true }).where(eq(dogs.id, hana.dog.id));
  await expect(sayHello(hana, ken)).rejects.toMatchObject({ code: 'dog_hidden' });
  expect(await server.db.$count(friendRequests)).toBe(0);
  await server.db.update(dogs).set({ hidden: false });
  expect(await sayHello(hana, ken, '🐕'.repeat(300))).toMatchObject({ status: 'pending' });
});

test.each(['block', 'suspension'])('a %s hides a request and its badge', async (cause) => {
  const { hana, ken } = await neighbours();
  const params = { id: (await sayHello(hana, ken)).id };
  await (cause === 'block'
    ? server.db.insert(blocks).values({ blockerId: hana.id, blockedId: ken.id, createdAt: new Date() })
    : server.db.update(users).set({ status: 'suspended' }).where(eq(users.id, hana.id)));
  expect(await box(ken, 'incoming')).toEqual([]);
  expect(await ken.call(accountApi.badges)).toMatchObject({ requests: 0 });
  await expect(ken.call(requestsApi.accept, { params })).rejects.toMatchObject({ status: 404 });
});

test('an account says hello 20 times a day, and its list is paged', async () => {
  const hana = await server.addOwner();
  const [last, ...others] = await Promise.all(
    Array.from({ length: REQUEST_LIMITS.perDay + 1 }, () => server.addOwner()),
  );
  const sent = await Promise.all(others.map((other) => sayHello(hana, other)));
  await expect(sayHello(hana, last!)).rejects.toMatchObject({ status: 429, code: 'request_limit' });

  const query = { box: 'outgoing', limit: 12 } as const;
  const first = await hana.call(requestsApi.list, { query });
  const second = await hana.call(requestsApi.list, { query: { ...query, cursor: first.nextCursor! } });
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(
    sent.map(({ id }) => id).sort(),
  );
  server.clock.advance(DAY_MS);
  expect(await sayHello(hana, last!)).toMatchObject({ status: 'pending' });
});

describe('the database itself refuses', () => {
  const refusedBy = (write: PromiseLike<unknown>, rule: string) =>
    expect(Promise.resolve(write)).rejects.toSatisfy((error) => violates(error, rule));
  const insertRequest = (from: TestOwner, to: TestOwner) =>
    server.db
      .insert(friendRequests)
      .values({ fromUserId: from.id, toUserId: to.id, message: 'Hi!', createdAt: server.clock.now() });

  test('a second pending request, and one during the wait', async () => {
    const { hana, ken } = await neighbours();
    const { id } = await sayHello(hana, ken);
    await refusedBy(insertRequest(ken, hana), 'requests_one_pending_per_pair');
    await ken.call(requestsApi.decline, { params: { id } });
    await refusedBy(insertRequest(hana, ken), 'requests_wait_their_turn');
  });

  test('a second chat for a pair, and a message from outside', async () => {
    const { hana, ken } = await neighbours();
    const conversationId = await befriend(hana, ken);
    const [userA, userB] = [hana.id, ken.id].sort();
    const now = new Date();
    await refusedBy(
      server.db.insert(conversations).values({ userA, userB, lastMessageAt: now }),
      'conversations_one_per_pair',
    );
    const { id: senderId } = await server.signIn();
    await refusedBy(
      server.db
        .insert(messages)
        .values({ conversationId, senderId, seq: 2, clientId: 'x', body: 'x', createdAt: now }),
      'messages_from_members',
    );
  });
});

describe.runIf(TEST_DATABASE_URL)('at the same moment', { repeats: 4 }, () => {
  const outcomes = async (calls: Promise<unknown>[]) =>
    (await Promise.allSettled(calls))
      .map((call) => (call.status === 'fulfilled' ? 'ok' : call.reason.code))
      .sort();

  test('two owners greeting each other make one request', async () => {
    const { hana, ken } = await neighbours();
    const hellos = [sayHello(hana, ken), sayHello(ken, hana), sayHello(hana, ken)];
    expect(await outcomes(hellos)).toEqual(['ok', 'request_pending', 'request_pending']);
  });

  test('many taps on Accept make one chat', async () => {
    const { hana, ken } = await neighbours();
    const params = { id: (await sayHello(hana, ken)).id };
    const answers = await Promise.all(
      Array.from({ length: 8 }, () => ken.call(requestsApi.accept, { params })),
    );
    expect(new Set(answers.map(({ conversationId }) => conversationId)).size).toBe(1);
    expect([await server.db.$count(conversations), await server.db.$count(messages)]).toEqual([1, 1]);
  });

  test('one of accept, decline and withdraw wins', async () => {
    const { hana, ken } = await neighbours();
    const params = { id: (await sayHello(hana, ken)).id };
    const answers = [
      hana.call(requestsApi.withdraw, { params }),
      ken.call(requestsApi.accept, { params }),
      ken.call(requestsApi.decline, { params }),
    ];
    expect(await outcomes(answers)).toEqual(['ok', 'request_answered', 'request_answered']);
    const [request] = await box(hana, 'outgoing');
    expect(await server.db.$count(conversations)).toBe(request!.status === 'accepted' ? 1 : 0);
  });

  test('a hello cannot slip past a decline', async () => {
    const { hana, ken } = await neighbours();
    const params = { id: (await sayHello(hana, ken)).id };
    await outcomes([ken.call(requestsApi.decline, { params }), sayHello(hana, ken), sayHello(hana, ken)]);
    expect(await box(hana, 'outgoing')).toMatchObject([{ status: 'declined' }]);
  });
});
