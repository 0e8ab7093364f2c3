import { accountApi, chatApi, dogsApi, SOCKET_CLOSE_CODES } from '@buddy/core';
import { expect, onTestFinished, test, type TestContext } from 'vitest';
import { postgresPrograms, startCluster } from '../testing/cluster';
import { TEST_DATABASE_URL } from '../testing/databases';
import { addDogFor, HOME } from '../testing/factories';
import { run, scratchFolder, enrolOwner } from '../testing/site';
import { befriend, connect } from '../testing/socket';

// More than the pool holds, so that a connection lost for good on each failure would show.
const CALLS_AT_ONCE = 15;

async function friendsOnOwnCluster(skip: TestContext['skip'], tuning?: string[]) {
  skip(!postgresPrograms(), 'PostgreSQL’s programs are not installed here');
  const cluster = await startCluster(tuning);
  onTestFinished(cluster.remove);
  const server = run([], { DATA_DIR: await scratchFolder(), DATABASE_URL: cluster.url });
  const url = await server.url();
  const [hana, ken] = [
    await enrolOwner(server, 'hana@example.com'),
    await enrolOwner(server, 'ken@example.com'),
  ];
  return { cluster, server, url, hana, ken, id: await befriend(hana, ken) };
}

test.runIf(TEST_DATABASE_URL)(
  'a message that was shown as read is still read after PostgreSQL crashes',
  { timeout: 240_000 },
  async ({ skip }) => {
    // Nothing but a commit that waits for the disk is written out in time.
    const { cluster, url, hana, ken, id } = await friendsOnOwnCluster(skip, ['wal_writer_delay=10s']);
    const [hanas, kens] = [await connect(url, hana), await connect(url, ken)];
    await hanas.say(id, 'Seen');
    kens.send({ type: 'read', conversationId: id });
    await hanas.next('read');
    cluster.stop('immediate');
    cluster.start();

    await hanas.closed;
    expect(await ken.call(chatApi.read, { params: { id } })).toMatchObject({ unread: 0 });
  },
);

test.runIf(TEST_DATABASE_URL)(
  'service and chat resume by themselves after PostgreSQL is restarted, and after it crashes',
  { timeout: 240_000 },
  async ({ skip }) => {
    const { cluster, server, url, hana, ken, id } = await friendsOnOwnCluster(skip);
    const dogs = [hana.dog];
    const rush = () =>
      Promise.all(
        Array.from(
          { length: CALLS_AT_ONCE },
          async () => (await hana.send(accountApi.setHome, { body: HOME })).status,
        ),
      );
    let [hanas, kens] = [await connect(url, hana), await connect(url, ken)];

    for (const mode of ['fast', 'immediate'] as const) {
      dogs.push(await addDogFor(hana));
      const { message } = await hanas.say(id, 'Just before');
      await Promise.all([hanas, kens].map((link) => link.next('message.new')));
      const interrupted = rush();
      await hana.call(accountApi.health);
      cluster.stop(mode);
      expect([200, 503]).toEqual(expect.arrayContaining(await interrupted));
      expect(await rush()).toEqual(Array(CALLS_AT_ONCE).fill(503));
      await expect(hana.call(accountApi.health)).rejects.toMatchObject({ code: 'unavailable' });
      expect(await kens.say(id, 'Meanwhile', mode)).toMatchObject({ code: 'unavailable' });

      cluster.start();
      // That is how the apps learn that they may have missed something.
      expect([await hanas.closed, await kens.closed]).toEqual(Array(2).fill(SOCKET_CLOSE_CODES.catchUp));
      [hanas, kens] = [await connect(url, hana), await connect(url, ken)];
      expect(await rush()).toEqual(Array(CALLS_AT_ONCE).fill(200));
      expect((await hana.call(dogsApi.mine)).items).toEqual(dogs);
      expect((await ken.call(chatApi.read, { params: { id } })).lastMessage).toEqual(message);
      await kens.say(id, 'Meanwhile', mode);
      for (const link of [hanas, kens])
        expect(await link.next('message.new')).toMatchObject({
          message: { body: 'Meanwhile', seq: message.seq + 1 },
        });
    }
    expect((await server.kill('SIGTERM')).status).toBe(0);
  },
);
