import { accountApi, blocksApi, dogsApi, noticesApi, REPORT_LIMITS } from '@buddy/core';
import { expect, test } from 'vitest';
import { DAY_MS } from '../lib/clock';
import { addDogFor } from '../testing/factories';
import { queuedReports, report } from '../testing/moderation';
import { MODERATOR_EMAIL, useTestServer } from '../testing/server';
import { befriend, connect, sayHello } from '../testing/socket';
import { postWalk, walkInput } from '../testing/walks';

const server = useTestServer();
const queue = async () => queuedReports(await server.signIn(MODERATOR_EMAIL));

test('a report blocks, and keeps the profile and notice as they read', async () => {
  const hana = await server.addOwner();
  const ken = await server.addOwner({
    nickname: 'Ken',
    dog: { name: 'Rex', firstMeetMemo: 'Pups for sale' },
  });
  await addDogFor(ken, { name: 'Bystander' });
  const notice = await postWalk(ken, 2, { note: 'Bring cash' });

  const sent = await report(hana, ken, {
    reason: 'commercial',
    detail: ' Selling ',
    targetDogId: ken.dog.id,
    noticeId: notice.id,
  });
  expect(sent).toMatchObject({
    reporterId: hana.id,
    targetDogId: ken.dog.id,
    detail: 'Selling',
    status: 'open',
  });
  expect((await hana.call(blocksApi.list)).items).toMatchObject([{ userId: ken.id }]);

  await ken.call(noticesApi.update, { params: { id: notice.id }, body: walkInput(ken, 2) });
  await ken.call(accountApi.change, { body: { nickname: 'Innocent' } });
  await ken.call(dogsApi.remove, { params: { id: ken.dog.id } });
  expect(await queue()).toMatchObject([
    {
      target: { nickname: 'Innocent' },
      dogs: [],
      evidence: {
        nickname: 'Ken',
        dogs: [{ name: 'Rex', firstMeetMemo: 'Pups for sale' }],
        notice: { note: 'Bring cash' },
      },
    },
  ]);
});

test('a hello is copied, even when its sender has blocked first', async () => {
  const [hana, ken] = [await server.addOwner(), await server.addOwner()];
  const { id: requestId } = await sayHello(ken, hana, 'Rude words');
  await ken.call(blocksApi.add, { body: { userId: hana.id } });
  await report(hana, ken, { requestId });
  expect((await queue())[0].evidence?.messages).toMatchObject([{ byReporter: false, body: 'Rude words' }]);
});

test('only a chat’s latest messages are copied, in order and with who wrote them', async () => {
  const [hana, ken] = [await server.addOwner(), await server.addOwner()];
  const conversationId = await befriend(hana, ken);
  const [hers, his] = [await connect(server.url, hana), await connect(server.url, ken)];
  const said = Array.from({ length: REPORT_LIMITS.copiedMessages }, (_, n) => ({
    byReporter: n % 3 === 0,
    body: `Message ${n}`,
  }));
  for (const { byReporter, body } of said) await (byReporter ? hers : his).say(conversationId, body);

  await report(hana, ken, { conversationId });
  expect((await queue())[0].evidence?.messages).toMatchObject(said);
});

test('a dog or notice that has just been deleted does not stop the report', async () => {
  const [hana, ken] = [await server.addOwner(), await server.addOwner()];
  const { id: noticeId } = await postWalk(ken, 2);
  await ken.call(dogsApi.remove, { params: { id: ken.dog.id } });
  expect(await report(hana, ken, { targetDogId: ken.dog.id, noticeId })).toMatchObject({ targetDogId: null });
});

test('what belongs to other people cannot be cited, and a refused report saves nothing', async () => {
  const [hana, ken, mia] = [await server.addOwner(), await server.addOwner(), await server.addOwner()];
  const cited = [
    { targetDogId: mia.dog.id },
    { noticeId: (await postWalk(mia, 2)).id },
    { requestId: (await sayHello(mia, hana)).id },
    { conversationId: await befriend(ken, mia) },
  ];
  for (const part of cited) await expect(report(hana, ken, part)).rejects.toMatchObject({ status: 404 });
  await expect(report(hana, hana)).rejects.toMatchObject({ status: 400 });
  await expect(report(hana, ken, { detail: 'x'.repeat(1001) })).rejects.toMatchObject({ status: 400 });

  expect(await queue()).toEqual([]);
  expect((await hana.call(blocksApi.list)).items).toEqual([]);
});

test('a repeated report is stored once, and new ones have a daily limit', async () => {
  const [hana, ken] = [await server.addOwner(), await server.addOwner()];
  const [first, again] = await Promise.all([report(hana, ken), report(hana, ken)]);
  expect(again.id).toBe(first.id);

  for (let n = 1; n < REPORT_LIMITS.perDay; n++) await report(hana, ken, { detail: `Number ${n}` });
  await expect(report(hana, ken, { detail: 'More' })).rejects.toMatchObject({ status: 429 });
  server.clock.advance(DAY_MS);
  await report(hana, ken, { detail: 'More' });
  expect(await queue()).toHaveLength(REPORT_LIMITS.perDay + 1);
});
