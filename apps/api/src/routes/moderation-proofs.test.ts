import { dogsApi, moderationApi, type ProofDecision } from '@buddy/core';
import { expect, onTestFinished, test } from 'vitest';
import { dogInput } from '../testing/factories';
import { handInProof } from '../testing/moderation';
import { MODERATOR_EMAIL, useTestServer, type TestOwner } from '../testing/server';

const server = useTestServer();

async function judge({ dog }: TestOwner, body: Omit<ProofDecision, 'note'> & { note?: string }) {
  const moderator = await server.signIn(MODERATOR_EMAIL);
  return moderator.call(moderationApi.decideProof, { params: { dogId: dog.id }, body });
}

async function proofs(query = {}) {
  return (await server.signIn(MODERATOR_EMAIL)).call(moderationApi.proofs, { query });
}

test('proofs wait oldest first, and approving one verifies the dog', async () => {
  const [hana, ken] = [await server.addOwner(), await server.addOwner({ nickname: 'Ken' })];
  const objectKey = await handInProof(ken);
  server.clock.advance(1000);
  await handInProof(hana);

  const first = await proofs({ limit: 1 });
  expect(first.items).toMatchObject([
    { dog: { id: ken.dog.id }, owner: { nickname: 'Ken' }, proof: { objectKey } },
  ]);
  expect(await proofs({ cursor: first.nextCursor })).toMatchObject({
    items: [{ dog: { id: hana.dog.id } }],
    nextCursor: null,
  });

  await judge(ken, { action: 'approve', objectKey });
  expect(await hana.call(dogsApi.profile, { params: { id: ken.dog.id } })).toMatchObject({ verified: true });
  expect((await proofs()).items).toHaveLength(1);
  await expect(judge(ken, { action: 'reject', objectKey })).rejects.toMatchObject({
    code: 'already_handled',
  });
});

test('a rejection shows its note to the owner, and each decision is kept', async () => {
  const ken = await server.addOwner();
  await judge(ken, { action: 'reject', objectKey: await handInProof(ken), note: 'Too blurry' });
  expect((await ken.call(dogsApi.mine)).items).toMatchObject([
    { proofStatus: 'rejected', proofNote: 'Too blurry' },
  ]);

  server.clock.advance(1000);
  const objectKey = await handInProof(ken);
  await judge(ken, { action: 'approve', objectKey, note: 'For moderators only' });
  expect((await ken.call(dogsApi.mine)).items).toMatchObject([{ proofStatus: 'verified', proofNote: '' }]);

  const latest = await proofs({ handled: true, limit: 1 });
  expect(latest.items).toMatchObject([
    { proof: { objectKey }, history: [{ action: 'approve', moderatorEmail: MODERATOR_EMAIL }] },
  ]);
  expect((await proofs({ handled: true, cursor: latest.nextCursor })).items).toMatchObject([
    { proof: null, history: [{ action: 'reject', note: 'Too blurry' }] },
  ]);
});

test('approval applies only to the proof and the dog that were looked at', async () => {
  const ken = await server.addOwner();
  const { id, name, birthYear, photos } = ken.dog;
  const lookedAt = await handInProof(ken);
  const objectKey = await handInProof(ken);
  await expect(judge(ken, { action: 'approve', objectKey: lookedAt })).rejects.toMatchObject({
    code: 'proof_changed',
  });

  await ken.call(dogsApi.update, {
    params: { id },
    body: dogInput([photos[0].objectKey], { name: 'Other' }),
  });
  await expect(judge(ken, { action: 'approve', objectKey, dog: { name, birthYear } })).rejects.toMatchObject({
    code: 'proof_changed',
  });
  expect((await ken.call(dogsApi.mine)).items).toMatchObject([{ proofStatus: 'pending' }]);
});

test('a moderator checks their own dog only when there is no other moderator', async () => {
  const { settings } = server.context;
  const me = await server.addOwner({ email: MODERATOR_EMAIL });
  const objectKey = await handInProof(me);

  settings.MODERATOR_EMAILS = [MODERATOR_EMAIL, 'second@example.com'];
  onTestFinished(() => void (settings.MODERATOR_EMAILS = [MODERATOR_EMAIL]));
  await expect(judge(me, { action: 'approve', objectKey })).rejects.toMatchObject({ code: 'not_found' });
  expect((await proofs()).items).toEqual([]);
  const second = await server.signIn('second@example.com');
  expect((await second.call(moderationApi.proofs)).items).toHaveLength(1);

  settings.MODERATOR_EMAILS = [MODERATOR_EMAIL];
  expect((await proofs()).items).toHaveLength(1);
  await judge(me, { action: 'approve', objectKey });
  expect((await me.call(dogsApi.mine)).items).toMatchObject([{ proofStatus: 'verified' }]);
});
