import { accountApi, dogsApi, HOME_LIMITS, photosApi, SIGN_IN_LIMITS } from '@buddy/core';
import { expect, test } from 'vitest';
import { createClient } from '../testing/client';
import { TEST_DATABASE_URL } from '../testing/databases';
import { pointAt } from '../testing/factories';
import { run, scratchSite, enrolOwner } from '../testing/site';
import { befriend, connect } from '../testing/socket';

async function successes(count, attempt) {
  const responses = await Promise.all(Array.from({ length: count }, (_, index) => attempt(index)));
  expect(responses.filter(({ ok, status }) => !ok && status !== 429)).toEqual([]);
  return responses.filter(({ ok }) => ok).length;
}

test.runIf(TEST_DATABASE_URL)(
  'two processes started together on an empty database serve as one',
  { timeout: 180_000 },
  async () => {
    const env = await scratchSite();
    const [one, other] = [run([], env), run([], env)];
    const urls = await Promise.all([one.url(), other.url()]);
    const [hana, ken] = await Promise.all([
      enrolOwner(one, 'hana@example.com'),
      enrolOwner(other, 'ken@example.com'),
    ]);

    const { photos } = await ken.call(dogsApi.profile, { params: { id: hana.dog.id } });
    expect((await ken.send(photosApi.download, { params: { key: photos[0].objectKey } })).status).toBe(200);

    const id = await befriend(hana, ken);
    const links = [await connect(urls[0], hana), await connect(urls[1], ken)];
    const acks = await Promise.all(
      Array.from({ length: 20 }, (_, index) => links[index % 2].say(id, `${index}`)),
    );
    for (const link of links) {
      const heard = await Promise.all(acks.map(async () => (await link.next('message.new')).message));
      expect(heard).toEqual(acks.map(({ message }) => message).sort((a, b) => a.seq - b.seq));
    }

    const hanaAt = (index) => createClient(urls[index % 2], hana.token);
    const move = (index) => hanaAt(index).send(accountApi.setHome, { body: pointAt(index + 1) });
    const askForCode = (index) =>
      hanaAt(index).send(accountApi.sendCode, { body: { email: 'mia@example.com' } });
    // Onboarding took one move.
    expect(await successes(10, move)).toBe(HOME_LIMITS.movesPerDay - 1);
    expect(await successes(10, askForCode)).toBe(SIGN_IN_LIMITS.codesPerHour);

    await one.kill('SIGKILL');
    await (await connect(urls[1], hana)).say(id, 'Over here now');
    expect(await links[1].next('message.new')).toMatchObject({ message: { body: 'Over here now' } });
    expect((await other.kill('SIGTERM')).status).toBe(0);
  },
);
