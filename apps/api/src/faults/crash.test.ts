import { chatApi, dogsApi, noticesApi, photosApi } from '@buddy/core';
import { expect, test } from 'vitest';
import { createClient } from '../testing/client';
import { addDogFor, makeJpeg } from '../testing/factories';
import { run, scratchSite, enrolOwner } from '../testing/site';
import { befriend, connect } from '../testing/socket';
import { postWalk } from '../testing/walks';

// Each kind of write has succeeded this often when the server is killed. It keeps all of them under their limits.
const ROUNDS = 4;

/** Runs the writes side by side, round after round, and kills the server as the first of a round is acknowledged. */
async function writeUntilKilled(server, writes) {
  const acknowledged = Object.fromEntries(Object.keys(writes).map((kind) => [kind, []]));
  const round = () =>
    Object.entries(writes).map(async ([kind, write]) => acknowledged[kind].push(await write()));
  for (let count = 0; count < ROUNDS; count++) await Promise.all(round());

  const last = [...round(), ...round(), ...round()];
  await Promise.any(last.slice(0, 2));
  await Promise.allSettled([server.kill('SIGKILL'), ...last]);
  return acknowledged;
}

test(
  'after kill -9 under writes, a restart serves all that was acknowledged',
  { timeout: 240_000 },
  async () => {
    const env = await scratchSite();
    const first = run([], env);
    const [hana, ken] = [
      await enrolOwner(first, 'hana@example.com'),
      await enrolOwner(first, 'ken@example.com'),
    ];
    const id = await befriend(hana, ken);
    const link = await connect(await first.url(), hana);
    link.socket.on('error', () => {});
    const jpeg = await makeJpeg();
    let hours = 1;

    const acknowledged = await writeUntilKilled(first, {
      dogs: () => addDogFor(hana),
      photos: async () => (await hana.upload(jpeg)).objectKey,
      async notices() {
        const notice = await postWalk(hana, hours++);
        await hana.call(noticesApi.cancel, { params: { id: notice.id } });
        return { ...notice, status: 'cancelled' };
      },
      messages: async () => (await link.say(id, 'Woof')).message,
    });

    const url = await run([], env).url();
    const again = createClient(url, hana.token);
    const dogs = (await again.call(dogsApi.mine)).items;
    const messages = (await again.call(chatApi.messages, { params: { id } })).items;
    expect({
      dogs,
      notices: (await again.call(noticesApi.list, { query: { section: 'past' } })).items,
      messages,
    }).toEqual({
      dogs: expect.arrayContaining(acknowledged.dogs),
      notices: expect.arrayContaining(acknowledged.notices),
      messages: expect.arrayContaining(acknowledged.messages),
    });

    // What was saved without being acknowledged is whole as well.
    for (const key of [...acknowledged.photos, ...dogs.map(({ photos }) => photos[0].objectKey)]) {
      const photo = await again.send(photosApi.download, { params: { key } });
      expect(Buffer.from(await photo.arrayBuffer())).toEqual(jpeg);
      expect(
        (await again.send(photosApi.download, { params: { key }, query: { size: 'card' } })).status,
      ).toBe(200);
    }
    expect(await (await connect(url, hana)).say(id, 'Back')).toMatchObject({
      message: { seq: messages.length + 1 },
    });
    await addDogFor(again);
  },
);
