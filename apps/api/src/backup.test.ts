import { execFile } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { accountApi, dogsApi, photosApi } from '@buddy/core';
import { expect, test } from 'vitest';
import { signInVerified } from './services/sign-in';
import { startServer } from './start';
import { createClient } from './testing/client';
import { TEST_DATABASE_URL } from './testing/databases';
import { onboard } from './testing/factories';
import { scratchFolder, scratchSite } from './testing/site';

async function withServer(env, use) {
  const server = await startServer({ mode: 'serve', env: { ...env, PORT: '0' } });
  return use(server).finally(() => server.close());
}

async function whatTheOwnerSees({ url }, token) {
  const owner = createClient(url, token);
  const { items: dogs } = await owner.call(dogsApi.mine);
  const photo = await owner.send(photosApi.download, { params: { key: dogs[0].photos[0].objectKey } });
  expect(photo.status).toBe(200);
  return { account: await owner.call(accountApi.read), dogs, photo: Buffer.from(await photo.arrayBuffer()) };
}

async function addOwner(server) {
  const { token } = await signInVerified(server.context, 'mia@example.com');
  await onboard(createClient(server.url, token), { nickname: 'ミア 🐕' });
  return { token, seen: await whatTheOwnerSees(server, token) };
}

const script = (name, folder, env) =>
  promisify(execFile)(join(import.meta.dirname, '../../../infra', name), [folder], {
    env: { ...process.env, ...env },
  });

test.runIf(TEST_DATABASE_URL)(
  'a backup of a running server restores accounts, sign-ins and photos',
  async () => {
    const [original, restored] = [await scratchSite(), await scratchSite()];
    const backup = join(await scratchFolder(), 'backups/today');
    const { token, seen } = await withServer(original, async (server) => {
      const owner = await addOwner(server);
      await script('backup.sh', backup, original);
      return owner;
    });

    await script('restore.sh', backup, restored);
    expect(await withServer(restored, (server) => whatTheOwnerSees(server, token))).toEqual(seen);

    await expect(script('restore.sh', backup, original)).rejects.toThrow('already exists');
    await expect(script('backup.sh', backup, original)).rejects.toThrow('File exists');
    expect(await withServer(original, (server) => whatTheOwnerSees(server, token))).toEqual(seen);
  },
);

test.skipIf(TEST_DATABASE_URL)('a copy of a stopped server’s folder is a whole backup', async () => {
  const [original, copy] = [await scratchFolder(), await scratchFolder()];
  const { token, seen } = await withServer({ DATA_DIR: original }, addOwner);
  await cp(original, copy, { recursive: true });
  expect(await withServer({ DATA_DIR: copy }, (server) => whatTheOwnerSees(server, token))).toEqual(seen);
});
