import { execFileSync, spawnSync } from 'node:child_process';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { accountApi, dogsApi, SOCKET_CLOSE_CODES } from '@buddy/core';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { signInVerified } from '../services/sign-in';
import { startServer } from '../start';
import { createClient } from '../testing/client';
import { TEST_DATABASE_URL } from '../testing/databases';
import { addDogFor, dogInput, makeJpeg, onboard } from '../testing/factories';
import { dumpTables, photoFiles } from '../testing/rows';
import { scratchSite } from '../testing/site';
import { connect } from '../testing/socket';

const DISK_BYTES = 128_000_000;
const FULL = { status: 507, code: 'storage_full' };

/** An installation whose DATA_DIR is a small disk of its own. */
async function siteOnSmallDisk(skip) {
  const env = { ...(await scratchSite()), LOG_LEVEL: 'silent' };
  const mount = spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${DISK_BYTES}`, 'tmpfs', env.DATA_DIR]);
  skip(mount.status !== 0, 'this user may not mount a tmpfs');
  // Lazily, since a database that has crashed still holds its files open.
  onTestFinished(() => void execFileSync('umount', ['--lazy', env.DATA_DIR]));
  const ballast = join(env.DATA_DIR, 'ballast');
  return {
    env,
    fill: () =>
      expect(writeFile(ballast, Buffer.alloc(DISK_BYTES + 1_000_000))).rejects.toMatchObject({
        code: 'ENOSPC',
      }),
    makeRoom: () => rm(ballast),
  };
}

async function serve(env) {
  const server = await startServer({ mode: 'serve', env });
  onTestFinished(server.close);
  await server.context.jobs.stop();
  const { token } = await signInVerified(server.context, 'hana@example.com');
  return { server, hana: await onboard({ ...createClient(server.url, token), token }) };
}

test.runIf(TEST_DATABASE_URL)(
  'a full photo folder refuses uploads only, and only until there is room',
  async ({ skip }) => {
    const { env, fill, makeRoom } = await siteOnSmallDisk(skip);
    const { server, hana } = await serve(env);
    const files = await photoFiles(server);

    await fill();
    await expect(addDogFor(hana)).rejects.toMatchObject(FULL);
    expect((await hana.call(dogsApi.mine)).items).toEqual([hana.dog]);
    expect(await photoFiles(server)).toEqual(files);
    await hana.call(accountApi.change, { body: { nickname: 'Still working' } });

    await makeRoom();
    await addDogFor(hana);
  },
);

test.skipIf(TEST_DATABASE_URL)(
  'the embedded database on a full disk saves no half of a dog, and comes back when there is room',
  { timeout: 180_000 },
  async ({ skip }) => {
    const { env, fill, makeRoom } = await siteOnSmallDisk(skip);
    await fill();
    await expect(startServer({ mode: 'serve', env })).rejects.toThrow('is nearly full');
    await makeRoom();

    const { server, hana } = await serve(env);
    const { db } = server.context;
    const link = await connect(server.url, hana);
    const body = { ...dogInput([(await hana.upload(await makeJpeg())).objectKey]), clientId: 'second' };
    const before = await dumpTables({ db });

    await fill();
    // The worst case: the next write needs a new log file, and PostgreSQL crashes for want of it.
    await db.execute(sql`select pg_switch_wal()`);
    for (let tries = 0; tries < 3; tries++) {
      await expect(hana.call(dogsApi.create, { body })).rejects.toMatchObject(FULL);
    }
    await expect(hana.call(accountApi.health)).rejects.toMatchObject(FULL);

    await makeRoom();
    await Promise.all([hana.call(accountApi.health), hana.call(accountApi.health)]);
    expect(await dumpTables({ db })).toBe(before);
    expect(await link.closed).toBe(SOCKET_CLOSE_CODES.catchUp);
    const dog = await hana.call(dogsApi.create, { body });
    expect((await hana.call(dogsApi.mine)).items).toEqual([hana.dog, dog]);

    const again = await connect(server.url, hana);
    await hana.call(accountApi.signOut);
    expect(await again.closed).toBe(SOCKET_CLOSE_CODES.signInEnded);
  },
);
