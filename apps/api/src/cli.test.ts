import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { accountApi, dogsApi, photosApi } from '@buddy/core';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createClient } from './testing/client';
import { TEST_DATABASE_URL } from './testing/databases';
import { addDogFor, HOME } from './testing/factories';

function run(args, env = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', join(import.meta.dirname, 'cli.ts'), ...args], {
    env: { PORT: '0', ...env },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([status]) => ({ status, output }));
  async function printed(pattern) {
    await expect.poll(() => output, { timeout: 60_000 }).toMatch(pattern);
    return pattern.exec(output)[1];
  }
  return { child, ended, printed, url: () => printed(/running at (\S+)\/app\//) };
}

async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'buddy-cli-'));
  onTestFinished(() => rm(folder, { recursive: true, maxRetries: 5 }));
  return folder;
}

const verify = (url, code) =>
  createClient(url).call(accountApi.verifyCode, {
    body: { email: 'hana@example.com', code, pledgeAccepted: true },
  });

// None of this depends on the database server, so once is enough.
describe.skipIf(TEST_DATABASE_URL)('the command', () => {
  test.each([
    [['--help'], {}, 0, /demo \[--empty\]/],
    [['--version'], {}, 0, /^\d+\.\d+\.\d+\n$/],
    [['walk'], {}, 1, /^Unknown command "walk"/],
    [['--fast'], {}, 1, /^Unknown option '--fast'/],
    [[], { PORT: 'eighty' }, 1, /PORT: must be a whole number from 0 to 65535\n$/],
  ])('answers %j with %j', async (args, env, status, output) => {
    expect(await run(args, env).ended).toEqual({ status, output: expect.stringMatching(output) });
  });

  test(
    'keeps data and sign-ins through a crash, and its folder to itself',
    { timeout: 180_000 },
    async () => {
      const env = { DATA_DIR: await scratchFolder() };
      const first = run([], env);
      const url = await first.url();
      await createClient(url).call(accountApi.sendCode, { body: { email: 'hana@example.com' } });
      await expect(verify(url, '000000')).rejects.toMatchObject({ code: 'wrong_code' });
      const { token } = await verify(url, await first.printed(/code for hana@example.com: (\d{6})/));

      const intruder = run([], env);
      const before = createClient(url, token);
      await before.call(accountApi.change, { body: { nickname: 'Hana' } });
      await before.call(accountApi.setHome, { body: HOME });
      expect(await intruder.ended).toEqual({
        status: 1,
        output: expect.stringMatching(/^Another server is using/),
      });
      const dog = await addDogFor(before);
      first.child.kill('SIGKILL');

      const second = run(['serve'], env);
      const after = createClient(await second.url(), token);
      expect((await after.call(dogsApi.mine)).items).toEqual([dog]);
      expect(
        (await after.send(photosApi.download, { params: { key: dog.photos[0].objectKey } })).status,
      ).toBe(200);
      second.child.kill('SIGTERM');
      expect((await second.ended).status).toBe(0);
      expect((await readdir(env.DATA_DIR)).sort()).toEqual(['database', 'photos']);
    },
  );

  test('as a demo accepts 000000, and opens neither the folder nor the database', async () => {
    const env = { DATA_DIR: await scratchFolder(), DATABASE_URL: 'postgres://not a real address' };
    const url = await run(['demo', '--empty'], env).url();
    await expect(verify(url, '123456')).rejects.toMatchObject({ status: 400 });
    const hana = createClient(url, (await verify(url, '000000')).token);
    await hana.call(accountApi.change, { body: { nickname: 'Hana' } });
    await hana.call(accountApi.setHome, { body: HOME });
    await addDogFor(hana);
    expect(await readdir(env.DATA_DIR)).toEqual([]);
  });
});
