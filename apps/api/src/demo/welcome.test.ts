import { accountApi, dogsApi, nearbyApi, photosApi } from '@buddy/core';
import { expect, test } from 'vitest';
import { pointAt } from '../testing/factories';
import { useTestServer } from '../testing/server';
import { SAMPLE_OWNERS } from './sample-owners';

const server = useTestServer({}, { mode: 'demo' });
const sampleNames = SAMPLE_OWNERS.flatMap(({ dogs }) => dogs.map(({ profile }) => profile.name)).sort();

async function namesNear(owner) {
  return (await owner.call(nearbyApi.list)).items.map(({ name }) => name).sort();
}

test('sample neighbours appear once around each new home', async () => {
  const first = await server.addOwner({ dog: { name: 'Zorro' } });
  expect(await namesNear(first)).toEqual(sampleNames);

  const { items } = await first.call(nearbyApi.list);
  const pepper = items.find(({ name }) => name === 'Pepper');
  const page = await first.call(dogsApi.profile, { params: { id: pepper.id } });
  expect(page).toMatchObject({ verified: true, owner: { nickname: 'Marco' }, otherDogs: [{ name: 'Otto' }] });
  expect((await first.send(photosApi.download, { params: { key: page.photos[1].objectKey } })).status).toBe(
    200,
  );

  const second = await server.addOwner();
  expect(await namesNear(second)).toEqual([...sampleNames, 'Zorro'].sort());

  await second.call(accountApi.setHome, { body: pointAt(500) });
  expect(await namesNear(second)).toEqual(sampleNames);
  expect(server.logLines).toEqual([]);
});
