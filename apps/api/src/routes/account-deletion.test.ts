import {
  accountApi,
  blocksApi,
  cellAt,
  chatApi,
  DELETION_LIMITS,
  dogsApi,
  moderationApi,
  nearbyApi,
  oauthApi,
  requestsApi,
} from '@buddy/core';
import { expect, test, vi } from 'vitest';
import { users } from '../db/schema';
import { DAY_MS } from '../lib/clock';
import { TEST_DATABASE_URL } from '../testing/databases';
import { addDogFor, makeJpeg, pointAt } from '../testing/factories';
import { decide, handInProof, queuedReports, report, undo } from '../testing/moderation';
import { appleSignIn, PROVIDER_SETTINGS } from '../testing/providers';
import { dumpTables, photoFiles } from '../testing/rows';
import { MODERATOR_EMAIL, useTestServer, type TestOwner } from '../testing/server';
import { befriend, connect, sayHello } from '../testing/socket';
import { listedWalks, postWalk } from '../testing/walks';

vi.mock('../lib/provider-addresses', () => import('../testing/providers'));

const server = useTestServer(PROVIDER_SETTINGS);

// Everything of Zelda's that must go has her name in it.
const EMAIL = 'zelda@example.com';
const ZELDA = {
  email: EMAIL,
  nickname: 'Zelda',
  home: pointAt(1.4),
  dog: { name: 'Zelda Jr', tags: ['zelda tag'] },
};

const leave = (owner: Pick<TestOwner, 'call'>) => owner.call(accountApi.remove);
const blockAs = (owner: TestOwner, { id }: TestOwner) => owner.call(blocksApi.add, { body: { userId: id } });
const chatsOf = async (owner: TestOwner) => (await owner.call(chatApi.list)).items;
const nearbyOf = async (owner: TestOwner) => (await owner.call(nearbyApi.list)).items.map(({ name }) => name);
const linesWith = async (text: string) =>
  (await dumpTables(server)).split('\n').filter((line) => line.toLowerCase().includes(text));

test('nothing of a well-used account is left in the database or the photo folder', async () => {
  const moderator = await server.signIn(MODERATOR_EMAIL);
  const add = () => server.addOwner();
  const [friend, asker, asked, blocker, blocked, reporter, reported] = await Promise.all([
    add(),
    add(),
    add(),
    add(),
    add(),
    add(),
    add(),
  ]);
  const othersFiles = await photoFiles(server);

  const zelda = await server.addOwner(ZELDA);
  await server.stranger.call(oauthApi.exchange, { body: await appleSignIn('zelda-at-apple', EMAIL) });
  await server.stranger.call(accountApi.sendCode, { body: { email: EMAIL } });
  const secondDog = await addDogFor(zelda, { cautions: 'Zelda’s caution' });
  await zelda.upload(await makeJpeg());
  const proof = { action: 'reject', objectKey: await handInProof(zelda), note: 'Not Zelda’s' } as const;
  await moderator.call(moderationApi.decideProof, { params: { dogId: zelda.dog.id }, body: proof });
  const walk = await postWalk(zelda, 2, { placeName: 'Zelda’s park' });
  await (await connect(server.url, zelda)).say(await befriend(friend, zelda), 'See you there');
  await sayHello(asker, zelda, 'Hello Zelda');
  await sayHello(zelda, asked, 'This is Zelda');
  await blockAs(blocker, zelda);
  await blockAs(zelda, blocked);
  await decide(
    moderator,
    await report(reporter, zelda, { detail: 'Zelda shouts', noticeId: walk.id }),
    'hide',
    'Zelda was warned',
  );
  await decide(moderator, await report(zelda, reported, { detail: 'Signed, Zelda' }), 'dismiss');

  const photoKeys = (await photoFiles(server))
    .filter((name) => !othersFiles.includes(name))
    .map((name) => name.split('.')[0]!);
  const traces = [
    'zelda',
    zelda.id,
    zelda.dog.id,
    secondDog.id,
    walk.id,
    String(cellAt(ZELDA.home)),
    'oauth_identities',
    'sign_in_codes',
    ...photoKeys,
  ];
  const found = async () => {
    const dump = (await dumpTables(server)).toLowerCase();
    return traces.filter((trace) => dump.includes(trace.toLowerCase()));
  };
  expect(new Set(photoKeys).size).toBe(4);
  expect(await found()).toEqual(traces);

  await leave(zelda);

  expect(await found()).toEqual([]);
  expect(await photoFiles(server)).toEqual(othersFiles);
  expect(await server.db.$count(users)).toBe(8);
  expect(await listedWalks(friend)).toEqual([]);
  expect((await asked.call(requestsApi.list, { query: { box: 'incoming' } })).items).toEqual([]);
});

test('every token ends and every socket closes', async () => {
  const zelda = await server.addOwner(ZELDA);
  const otherPhone = await server.signIn(EMAIL);
  const link = await connect(server.url, otherPhone);
  await leave(zelda);
  await link.closed;

  const reborn = await server.signIn(EMAIL);
  expect(reborn.id).not.toBe(zelda.id);
  expect((await reborn.call(dogsApi.mine)).items).toEqual([]);
  for (const old of [zelda, otherPhone]) expect((await old.send(accountApi.read)).status).toBe(401);
});

test('a friend keeps a closed chat with no name on it, until they leave too', async () => {
  const [zelda, friend] = [await server.addOwner(ZELDA), await server.addOwner()];
  const id = await befriend(zelda, friend);
  const link = await connect(server.url, friend);
  await leave(zelda);

  await vi.waitFor(() => expect(link.frames).toContainEqual({ type: 'changed', topic: 'requests' }));
  expect(await chatsOf(friend)).toMatchObject([
    { id, owner: null, dog: null, lastMessage: { body: 'Hi!', senderId: null } },
  ]);
  expect(await link.say(id, 'Hello?')).toMatchObject({ type: 'refused', code: 'chat_closed' });

  await leave(friend);
  expect(await linesWith(id)).toEqual([]);
});

test.each(['blocker', 'blocked'] as const)(
  'a chat hidden by a block stays gone when the %s leaves',
  async (leaver) => {
    const pair = { blocker: await server.addOwner(), blocked: await server.addOwner() };
    await befriend(pair.blocked, pair.blocker);
    await blockAs(pair.blocker, pair.blocked);
    await leave(pair[leaver]);

    expect(await chatsOf(leaver === 'blocker' ? pair.blocked : pair.blocker)).toEqual([]);
  },
);

test('signing up again does not shed a block, however often, until a year has passed', async () => {
  const blocker = await server.addOwner();
  let zelda = await server.addOwner(ZELDA);
  await blockAs(blocker, zelda);
  for (const days of [0, DELETION_LIMITS.blocksKeptDays - 1]) {
    await leave(zelda);
    server.clock.advance(days * DAY_MS);
    zelda = await server.addOwner(ZELDA);
    expect(await nearbyOf(zelda)).toEqual([]);
  }

  await leave(zelda);
  server.clock.advance((DELETION_LIMITS.blocksKeptDays + 1) * DAY_MS);
  await server.context.jobs.runDue();
  expect(await linesWith('kept_blocks')).toEqual([]);
  expect(await nearbyOf(await server.addOwner(ZELDA))).toEqual([blocker.dog.name]);
});

test('an open report keeps its evidence only until it is handled', async () => {
  const moderator = await server.signIn(MODERATOR_EMAIL);
  const zelda = await server.addOwner(ZELDA);
  const filed = await report(await server.addOwner(), zelda);
  await leave(zelda);
  expect(await queuedReports(moderator)).toMatchObject([{ target: null, evidence: { nickname: 'Zelda' } }]);

  await decide(moderator, filed, 'dismiss');
  expect(await linesWith('zelda')).toEqual([]);
});

test('a suspension cannot be shed by deleting, and can be undone after its reporter has left', async () => {
  const moderator = await server.signIn(MODERATOR_EMAIL);
  const [zelda, seller] = [await server.addOwner(ZELDA), await server.addOwner()];
  const filed = await report(zelda, seller);
  await decide(moderator, filed, 'suspend');
  await expect(leave(seller)).rejects.toMatchObject({ code: 'suspended' });

  await leave(zelda);
  await undo(moderator, filed);
  expect((await seller.send(accountApi.read)).status).toBe(200);
});

test.runIf(TEST_DATABASE_URL)(
  'friends who leave at once, in the middle of other calls, leave nothing',
  async () => {
    for (let round = 0; round < 10; round++) {
      const [one, other] = await Promise.all([server.addOwner(ZELDA), server.addOwner()]);
      const chat = await befriend(one, other);
      const jpeg = await makeJpeg();
      const meanwhile = Promise.allSettled([one.upload(jpeg), postWalk(one, 2), blockAs(other, one)]);
      await Promise.all([leave(one), leave(other)]);

      for (const call of await meanwhile)
        if (call.status === 'rejected') expect(call.reason.status).toBeLessThan(500);
      expect([...(await linesWith('zelda')), ...(await linesWith(chat))]).toEqual([]);
    }
  },
);
