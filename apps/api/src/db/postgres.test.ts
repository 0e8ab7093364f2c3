import { accountApi, photosApi } from '@buddy/core';
import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startServer } from '../start';
import { createClient } from '../testing/client';
import { createScratchDatabase, TEST_DATABASE_URL } from '../testing/databases';
import { pointAt } from '../testing/factories';
import { useTestServer } from '../testing/server';
import { publish } from './events';

describe.runIf(TEST_DATABASE_URL)('on a PostgreSQL server', () => {
  const server = useTestServer();

  test('servers can start on an empty database at the same moment, and agree on their keys', async () => {
    const scratch = await createScratchDatabase();
    const env = { ...server.env, DATABASE_URL: scratch.url };
    const servers = await Promise.all([1, 2, 3].map(() => startServer({ mode: 'serve', env })));
    expect(new Set(servers.map(({ context }) => context.keys.digest('test', 'text'))).size).toBe(1);
    await Promise.all(servers.map(({ close }) => close()));
    await scratch.drop();
  });

  test('a second server shares sign-ins, photos, limits and events', async () => {
    const second = await startServer({ mode: 'serve', env: server.env });
    onTestFinished(second.close);
    const here = await server.addOwner();
    const there = createClient(second.url, here.token);
    expect(
      (await there.send(photosApi.download, { params: { key: here.dog.photos[0].objectKey } })).status,
    ).toBe(200);
    for (const km of [1, 2, 3, 4]) await here.call(accountApi.setHome, { body: pointAt(km) });
    await expect(there.call(accountApi.setHome, { body: pointAt(5) })).rejects.toMatchObject({
      code: 'home_limit',
    });
    await there.call(accountApi.signOut);
    await expect.poll(() => server.events.at(-1).type).toBe('signed-out');
  });

  test('service and events resume after every connection is lost', async () => {
    const hana = await server.addOwner();
    await server.db
      .execute(
        sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() order by pid = pg_backend_pid()`,
      )
      .catch(() => {});
    await expect.poll(() => server.events).toContainEqual({ type: 'gap' });
    await hana.call(accountApi.setHome, { body: pointAt(1) });
    await publish(server.db, { type: 'account-closed', userId: hana.id });
    await expect.poll(() => server.events.at(-1).type).toBe('account-closed');
  });
});
