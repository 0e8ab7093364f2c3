import { accountApi, dogsApi, moderationApi, nearbyApi, type ReportInput } from '@buddy/core';
import { beforeEach, expect, test } from 'vitest';
import { addDogFor, dogInput } from '../testing/factories';
import { decide, queuedReports, report, undo } from '../testing/moderation';
import { MODERATOR_EMAIL, useTestServer, type TestOwner } from '../testing/server';

const server = useTestServer();
let moderator: TestOwner, hana: TestOwner, ken: TestOwner;

beforeEach(async () => {
  moderator = await server.addOwner({ email: MODERATOR_EMAIL });
  hana = await server.addOwner();
  ken = await server.addOwner({ nickname: 'Ken', dog: { name: 'Rex' } });
});

const kensDogs = async () =>
  (await ken.call(dogsApi.mine)).items.map(({ name, hidden, hiddenNote }) => ({ name, hidden, hiddenNote }));

async function detailsPageByPage(handled: boolean) {
  const details = [];
  let cursor: string | undefined;
  do {
    const page = await moderator.call(moderationApi.reports, { query: { handled, limit: 1, cursor } });
    details.push(...page.items.map(({ detail }) => detail));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return details;
}

test('open reports come commercial first and then oldest first; handled ones latest first', async () => {
  const reasons: ReportInput['reason'][] = ['fake', 'commercial', 'unsafe', 'commercial'];
  for (const [n, reason] of reasons.entries()) {
    server.clock.advance(1000);
    await report(hana, ken, { reason, detail: String(n) });
  }
  expect(await detailsPageByPage(false)).toEqual(['1', '3', '0', '2']);

  for (const open of await queuedReports(moderator)) {
    expect(open.target?.timesReported).toBe(4);
    server.clock.advance(1000);
    await decide(moderator, open, 'dismiss');
  }
  expect(await detailsPageByPage(false)).toEqual([]);
  expect(await detailsPageByPage(true)).toEqual(['2', '0', '3', '1']);
});

test('hiding takes the named dog only, survives an edit, and is recorded and undone', async () => {
  await addDogFor(ken, { name: 'Pip' });
  const sent = await report(hana, ken, { targetDogId: ken.dog.id });
  await decide(moderator, sent, 'hide', 'No sales here');
  const body = dogInput([ken.dog.photos[0].objectKey], { name: 'Max' });
  await ken.call(dogsApi.update, { params: { id: ken.dog.id }, body });

  expect(await kensDogs()).toEqual([
    { name: 'Max', hidden: true, hiddenNote: 'No sales here' },
    { name: 'Pip', hidden: false, hiddenNote: '' },
  ]);
  expect((await moderator.call(nearbyApi.list)).items.map(({ id }) => id)).not.toContain(ken.dog.id);

  await undo(moderator, sent);
  expect((await kensDogs())[0]).toEqual({ name: 'Max', hidden: false, hiddenNote: '' });
  const who = { moderatorEmail: MODERATOR_EMAIL, createdAt: expect.any(String) };
  expect((await queuedReports(moderator, true))[0].history).toEqual([
    { action: 'hide', note: 'No sales here', ...who },
    { action: 'undo', note: '', ...who },
  ]);
  await expect(undo(moderator, sent)).rejects.toMatchObject({ code: 'already_handled' });
});

test('undoing one decision leaves the others in force', async () => {
  await addDogFor(ken, { name: 'Pip' });
  const one = await report(hana, ken, { targetDogId: ken.dog.id });
  const [all, first, second] = await Promise.all(
    ['a', 'b', 'c'].map((detail) => report(hana, ken, { detail })),
  );
  await decide(moderator, one, 'hide', 'This one');
  await decide(moderator, all, 'hide', 'All of them');
  expect(await kensDogs()).toMatchObject([{ hidden: true }, { hidden: true }]);
  await Promise.all([decide(moderator, first, 'suspend'), decide(moderator, second, 'suspend')]);

  await undo(moderator, all);
  await undo(moderator, first);
  await expect(ken.call(accountApi.read)).rejects.toMatchObject({ status: 403, code: 'suspended' });
  await undo(moderator, second);
  expect(await kensDogs()).toMatchObject([{ hidden: true, hiddenNote: 'This one' }, { hidden: false }]);
});

test('a suspended owner cannot sign in again', async () => {
  await decide(moderator, await report(hana, ken), 'suspend');
  await server.stranger.call(accountApi.sendCode, { body: { email: ken.email } });
  const body = { email: ken.email, code: server.codes[0].code, pledgeAccepted: true };
  await expect(server.stranger.call(accountApi.verifyCode, { body })).rejects.toMatchObject({
    status: 403,
    code: 'suspended',
  });
});

test('of two decisions at once, one stands', async () => {
  const sent = await report(hana, ken);
  const outcomes = await Promise.allSettled([
    decide(moderator, sent, 'dismiss'),
    decide(moderator, sent, 'hide'),
  ]);
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'already_handled' } },
  ]);
  const [{ history }] = await queuedReports(moderator, true);
  expect(history).toHaveLength(1);
  expect(await kensDogs()).toMatchObject([{ hidden: history[0].action === 'hide' }]);
});

test('deleting the reported dog does not turn a hiding on the owner’s other dogs', async () => {
  await addDogFor(ken, { name: 'Pip' });
  const sent = await report(hana, ken, { targetDogId: ken.dog.id });
  await ken.call(dogsApi.remove, { params: { id: ken.dog.id } });
  await expect(decide(moderator, sent, 'hide')).rejects.toMatchObject({ status: 404 });
  expect(await kensDogs()).toMatchObject([{ name: 'Pip', hidden: false }]);
});

test('a moderator neither sees nor decides a report about themselves', async () => {
  const sent = await report(hana, moderator);
  expect(await queuedReports(moderator)).toEqual([]);
  await expect(decide(moderator, sent, 'dismiss')).rejects.toMatchObject({ status: 404 });
});

test('evidence outlives a deleted account only until the report is handled', async () => {
  const mia = await server.addOwner();
  const byHana = await report(hana, mia, { detail: 'Her words' });
  const aboutKen = await report(mia, ken);
  await hana.call(accountApi.remove);
  await ken.call(accountApi.remove);
  expect(await queuedReports(moderator)).toMatchObject([
    { reporter: null, detail: 'Her words' },
    { target: null, evidence: { nickname: 'Ken' } },
  ]);

  await expect(decide(moderator, aboutKen, 'suspend')).rejects.toMatchObject({ status: 404 });
  await decide(moderator, aboutKen, 'dismiss');
  await decide(moderator, byHana, 'suspend');
  expect(await queuedReports(moderator, true)).toMatchObject([{ id: byHana.id, detail: '', evidence: null }]);
  await undo(moderator, byHana);
  expect(await mia.call(accountApi.read)).toMatchObject({ status: 'active' });
});
