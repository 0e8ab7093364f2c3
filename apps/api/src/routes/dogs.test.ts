import { accountApi, dogsApi, nearbyApi, photosApi } from '@buddy/core';
import { expect, test } from 'vitest';
import { pointAt } from '../testing/factories';
import { useTestServer } from '../testing/server';

const server = useTestServer();

test('two neighbours find each other', async () => {
  const hana = await server.addOwner();
  const ken = await server.addOwner({ home: pointAt(1.2), dog: { tags: ['Ball'] } });
  expect(
    (await hana.call(nearbyApi.list, { query: { size: ['medium'], tag: ['ball'] } })).items,
  ).toMatchObject([{ id: ken.dog.id, distanceKm: 1.2 }]);
  expect(await hana.call(nearbyApi.summary)).toEqual({ count: 1, tags: [{ tag: 'Ball', count: 1 }] });
  expect(await hana.call(dogsApi.profile, { params: { id: ken.dog.id } })).toMatchObject({ distanceKm: 1.2 });
  const photo = await hana.send(photosApi.download, { params: { key: ken.dog.photos[0].objectKey } });
  expect(photo.headers.get('content-type')).toBe('image/jpeg');
  expect((await fetch(`${server.url}/openapi.json`)).status).toBe(200);
  await ken.call(dogsApi.remove, { params: { id: ken.dog.id } });
  await hana.call(accountApi.signOut);
  await expect(hana.call(accountApi.read)).rejects.toMatchObject({ status: 401 });
  await expect.poll(() => server.events.at(-1)?.type).toBe('signed-out');
});
