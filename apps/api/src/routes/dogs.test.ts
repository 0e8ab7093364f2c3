import { accountApi, dogsApi, nearbyApi } from '@buddy/core';
import { describe, expect, test } from 'vitest';
import { addDogFor, dogInput, makeJpeg } from '../testing/factories';
import { changeDogRow } from '../testing/rows';
import { useTestServer } from '../testing/server';

const server = useTestServer();

const upload = async (owner, kind = 'profile') => (await owner.upload(await makeJpeg(), { kind })).objectKey;
const keysOf = (dog) => dog.photos.map(({ objectKey }) => objectKey);
const edit = (owner, changes, dog = owner.dog) =>
  owner.call(dogsApi.update, { params: { id: dog.id }, body: dogInput(keysOf(dog), changes) });
const handIn = (owner, objectKey, id = owner.dog.id) =>
  owner.call(dogsApi.attachProof, { params: { id }, body: { objectKey } });

test('every field is kept as typed, at its longest', async () => {
  const profile = {
    name: '🐕'.repeat(20),
    personality: ['shy', 'needsSpace'],
    personalityNote: '<b>"x"</b>\n\'; drop table dogs; --',
    walkPreference: 'שלום'.repeat(50),
    tags: ['a,b', '{"c"}', 'NULL', 'back\\slash', ...['ﷺ', '㌖', '𠮷', '㍿'].map((wide) => wide.repeat(20))],
    cautions: '注'.repeat(200),
    firstMeetMemo: '🦴'.repeat(300),
  };
  const hana = await server.addOwner({ dog: profile });
  expect(hana.dog).toMatchObject({ ...profile, ownerId: hana.id, proofStatus: 'none', hidden: false });
  expect(await hana.call(dogsApi.mine)).toEqual({ items: [hana.dog], nextCursor: null });

  const ken = await server.addOwner();
  expect((await ken.call(nearbyApi.list, { query: { tag: profile.tags } })).items).toHaveLength(1);
});

test('a dog needs a nickname and a home, and ends onboarding for good', async () => {
  await expect(addDogFor(await server.signIn())).rejects.toMatchObject({
    status: 409,
    code: 'profile_incomplete',
  });
  const hana = await server.addOwner();
  await hana.call(dogsApi.remove, { params: { id: hana.dog.id } });
  expect((await hana.call(dogsApi.mine)).items).toEqual([]);
  expect((await hana.call(accountApi.read)).onboarded).toBe(true);
});

test('a repeated clientId makes one dog, and is each account’s own', async () => {
  for (const owner of [await server.addOwner(), await server.addOwner()]) {
    const body = { ...dogInput([await upload(owner)]), clientId: 'draft-1' };
    const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => owner.call(dogsApi.create, { body })));
    expect(repeats).toEqual([first, first]);
    expect((await owner.call(dogsApi.mine)).items).toEqual([owner.dog, first]);
  }
});

test('an owner has at most 10 dogs, also when adding at once, and they page', async () => {
  const hana = await server.addOwner();
  const results = await Promise.allSettled(Array.from({ length: 11 }, () => addDogFor(hana)));
  expect(results.map(({ reason }) => reason?.code).filter(Boolean)).toEqual(['dog_limit', 'dog_limit']);

  const first = await hana.call(dogsApi.mine, { query: { limit: 6 } });
  const second = await hana.call(dogsApi.mine, { query: { limit: 6, cursor: first.nextCursor } });
  expect([...first.items, ...second.items]).toEqual((await hana.call(dogsApi.mine)).items);
  expect(second.nextCursor).toBeNull();
});

test('photos keep the order given, and the first is the card’s', async () => {
  const [hana, ken] = [await server.addOwner(), await server.addOwner()];
  const photoKeys = [await upload(hana), ...keysOf(hana.dog), await upload(hana)];
  expect(keysOf(await edit(hana, { photoKeys }))).toEqual(photoKeys);
  expect(keysOf(await edit(hana, { photoKeys: photoKeys.reverse() }))).toEqual(photoKeys);
  expect((await ken.call(nearbyApi.list)).items[0].photo.objectKey).toBe(photoKeys[0]);
});

test('only a free profile upload of one’s own can be attached, and a refusal changes nothing', async () => {
  const [hana, ken] = [await server.addOwner(), await server.addOwner()];
  const sibling = await addDogFor(hana);
  for (const key of [await upload(ken), await upload(hana, 'proof'), keysOf(sibling)[0], 'x'.repeat(32)]) {
    await expect(edit(hana, { name: 'Changed', photoKeys: [await upload(hana), key] })).rejects.toMatchObject(
      {
        code: 'photo_unavailable',
        message: expect.stringMatching(/^photoKeys\.1: /),
      },
    );
  }
  expect((await hana.call(dogsApi.mine)).items).toEqual([hana.dog, sibling]);
});

test('another owner’s dog cannot be changed', async () => {
  const [hana, ken] = [await server.addOwner(), await server.addOwner()];
  await expect(edit(ken, {}, hana.dog)).rejects.toMatchObject({ status: 404 });
  await expect(handIn(ken, await upload(ken, 'proof'), hana.dog.id)).rejects.toMatchObject({ status: 404 });
  await expect(ken.call(dogsApi.remove, { params: { id: hana.dog.id } })).rejects.toMatchObject({
    status: 404,
  });
});

test('editing does not unhide a dog', async () => {
  const hana = await server.addOwner();
  await changeDogRow(server, hana.dog, { hidden: true, hiddenNote: 'No sales' });
  expect(await edit(hana, { hidden: false })).toMatchObject({ hidden: true, hiddenNote: 'No sales' });
});

describe('a proof', () => {
  test('must have been uploaded as one', async () => {
    const hana = await server.addOwner();
    await expect(handIn(hana, await upload(hana))).rejects.toMatchObject({ code: 'photo_unavailable' });
  });

  test('is pending when new, while a repeat leaves the decision alone', async () => {
    const hana = await server.addOwner();
    const key = await upload(hana, 'proof');
    expect(await handIn(hana, key)).toMatchObject({ proofStatus: 'pending', proof: { objectKey: key } });
    await changeDogRow(server, hana.dog, { proofStatus: 'rejected', proofNote: 'Blurred' });
    expect((await handIn(hana, key)).proofStatus).toBe('rejected');
    expect(await handIn(hana, await upload(hana, 'proof'))).toMatchObject({
      proofStatus: 'pending',
      proofNote: '',
      photos: hana.dog.photos,
    });
  });

  test.each([
    [{ cautions: 'Shy' }, 'verified'],
    [{ name: 'Another' }, 'pending'],
    [{ birthYear: new Date().getFullYear() }, 'pending'],
  ])('that was verified is, after %j, %s', async (changes, proofStatus) => {
    const hana = await server.addOwner();
    const { proof } = await handIn(hana, await upload(hana, 'proof'));
    await changeDogRow(server, hana.dog, { proofStatus: 'verified' });
    expect(await edit(hana, changes)).toMatchObject({ proofStatus, proof });
  });
});
