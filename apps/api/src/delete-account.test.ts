import { chatApi } from '@buddy/core';
import { describe, expect, test } from 'vitest';
import { deleteAccountByEmail } from './delete-account';
import { TEST_DATABASE_URL } from './testing/databases';
import { decide, report } from './testing/moderation';
import { dumpTables, photoFiles } from './testing/rows';
import { MODERATOR_EMAIL, useTestServer } from './testing/server';
import { run } from './testing/site';
import { befriend } from './testing/socket';

describe.runIf(TEST_DATABASE_URL)('delete-account, beside a running server', () => {
  const server = useTestServer();

  test('deletes a suspended owner as they would have themselves', async () => {
    const [hana, ken, mia] = await Promise.all([
      server.addOwner({ email: 'hana@example.com' }),
      server.addOwner(),
      server.addOwner(),
    ]);
    await befriend(hana, ken);
    await decide(await server.signIn(MODERATOR_EMAIL), await report(mia, hana), 'suspend');

    expect(await run(['delete-account', 'Hana@Example.com'], server.env).ended).toEqual({
      status: 0,
      output: 'Deleted the account of Hana@Example.com.\n',
    });
    const left = `${await dumpTables(server)} ${await photoFiles(server)}`;
    for (const trace of [hana.email, hana.id, hana.dog.photos[0].objectKey])
      expect(left).not.toContain(trace);
    expect(left).toContain(`${ken.dog.photos[0].objectKey}.jpg`);
    expect((await ken.call(chatApi.list)).items).toMatchObject([{ owner: null }]);
  });

  test.each([
    ['hanna@example.com', 'No account has the address hanna@example.com.'],
    ['hana', '"hana" is not an email address.'],
  ])('changes nothing for %s', async (email, message) => {
    await server.signIn('hana@example.com');
    const before = await dumpTables(server);
    await expect(deleteAccountByEmail(server.env, email)).rejects.toThrow(message);
    expect(await dumpTables(server)).toBe(before);
  });
});
