import { readdir } from 'node:fs/promises';
import { accountApi } from '@buddy/core';
import { describe, expect, test } from 'vitest';
import { createClient } from './testing/client';
import { TEST_DATABASE_URL } from './testing/databases';
import { onboard } from './testing/factories';
import { run, scratchFolder } from './testing/site';

const email = 'hana@example.com';
const verify = (url, code) =>
  createClient(url).call(accountApi.verifyCode, { body: { email, code, pledgeAccepted: true } });

// None of this depends on the database server, so once is enough.
describe.skipIf(TEST_DATABASE_URL)('the command', { timeout: 180_000 }, () => {
  test.each([
    [['--help'], {}, 0, /demo \[--empty\]/],
    [['--version'], {}, 0, /^\d+\.\d+\.\d+\n$/],
    [['walk'], {}, 1, /^Unknown command "walk"/],
    [['--fast'], {}, 1, /^Unknown option '--fast'/],
    [['delete-account'], {}, 1, /^delete-account takes one email address/],
    [[], { PORT: 'eighty' }, 1, /PORT: must be a whole number from 0 to 65535\n$/],
  ])('answers %j with %j', async (args, env, status, output) => {
    expect(await run(args, env).ended).toEqual({ status, output: expect.stringMatching(output) });
  });

  test('refuses 000000, keeps its folder to itself, and leaves it tidy', async () => {
    const env = { DATA_DIR: await scratchFolder() };
    const server = run([], env);
    const url = await server.url();
    await createClient(url).call(accountApi.sendCode, { body: { email } });
    await expect(verify(url, '000000')).rejects.toMatchObject({ code: 'wrong_code' });
    const { token } = await verify(url, await server.printed(/code for hana@example.com: (\d{6})/));
    await onboard(createClient(url, token));

    expect(await run(['serve'], env).ended).toEqual({
      status: 1,
      output: expect.stringMatching(/^Another server is using/),
    });
    expect((await server.kill('SIGTERM')).status).toBe(0);
    expect((await readdir(env.DATA_DIR)).sort()).toEqual(['database', 'photos']);
  });

  test('as a demo accepts 000000, and opens neither the folder nor the database', async () => {
    const env = { DATA_DIR: await scratchFolder(), DATABASE_URL: 'postgres://not a real address' };
    const url = await run(['demo', '--empty'], env).url();
    await expect(verify(url, '123456')).rejects.toMatchObject({ status: 400 });
    await onboard(createClient(url, (await verify(url, '000000')).token));
    expect(await readdir(env.DATA_DIR)).toEqual([]);
  });
});
