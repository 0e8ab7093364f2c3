import { noticesApi } from '@buddy/core';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { dogs, notices } from '../db/schema';
import { DAY_MS, HOUR_MS } from '../lib/clock';
import { addDogFor, pointAt } from '../testing/factories';
import { useTestServer } from '../testing/server';
import { listedWalks, postWalk, walkInput } from '../testing/walks';

const server = useTestServer();
const refused = (call: Promise<unknown>, code: string) => expect(call).rejects.toMatchObject({ code });
const saved = () => server.db.$count(notices);

describe('posting', () => {
  test('keeps the exact pin, reads any time zone, and tells those nearby', async () => {
    const owner = await server.addOwner({ dog: { cautions: 'Pulls' } });
    const day = server.clock
      .fromNow(2 * DAY_MS)
      .toISOString()
      .slice(0, 10);
    const point = pointAt(0.123, 77);
    const notice = await postWalk(owner, 0, { startsAt: `${day}T23:45:00+09:00`, point, approximate: true });
    expect(notice).toMatchObject({
      startsAt: `${day}T14:45:00.000Z`,
      durationMin: 60,
      point,
      approximate: true,
      note: '',
      dog: { name: 'Mugi', hasCautions: true },
      owner: { nickname: 'Hana' },
    });
    await expect.poll(() => server.events).toContainEqual({ type: 'notices-near', point });
  });

  test.each([
    [{ durationMin: 0 }, 'durationMin'],
    [{ durationMin: 20 }, 'durationMin'],
    [{ durationMin: 195 }, 'durationMin'],
    [{ note: '🐕'.repeat(101) }, 'note'],
    [{ placeName: ' ' }, 'placeName'],
    [{ startsAt: '2027-01-01T10:00' }, 'startsAt'],
    [{ point: { lat: 91, lng: 0 } }, 'point'],
  ])('names the field in %j', async (changes, field) => {
    await expect(postWalk(await server.addOwner(), 1, changes)).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining(field),
    });
    expect(await saved()).toBe(0);
  });

  test('needs a start within the coming week, and a dog of one’s own that is shown', async () => {
    const [owner, other] = [await server.addOwner(), await server.addOwner()];
    await refused(postWalk(owner, -0.01), 'notice_start');
    await refused(postWalk(owner, 7 * 24 + 1), 'notice_start');
    await refused(postWalk(owner, 1, { dogId: other.dog.id }), 'not_found');
    await server.db.update(dogs).set({ hidden: true }).where(eq(dogs.id, owner.dog.id));
    await refused(postWalk(owner, 1), 'dog_hidden');
    expect(await saved()).toBe(0);
  });

  test('refuses an overlap for one dog, but not back to back or another dog', async () => {
    const owner = await server.addOwner();
    await postWalk(owner, 2);
    await refused(postWalk(owner, 2.5), 'notice_overlap');
    await refused(postWalk(owner, 1, { durationMin: 180 }), 'notice_overlap');
    await postWalk(owner, 3);
    await postWalk(owner, 2, { dogId: (await addDogFor(owner)).id });
  });

  test('counts a walk toward the three until it ends or is cancelled', async () => {
    const owner = await server.addOwner();
    await postWalk(owner, 1);
    await postWalk(owner, 10);
    const { id } = await postWalk(owner, 20);
    server.clock.advance(1.5 * HOUR_MS);
    await refused(postWalk(owner, 30), 'notice_limit');
    server.clock.advance(HOUR_MS);
    await postWalk(owner, 30);
    await owner.call(noticesApi.cancel, { params: { id } });
    await postWalk(owner, 20);
  });

  test('ten simultaneous posts leave exactly three', async () => {
    const owner = await server.addOwner();
    const posts = await Promise.allSettled(Array.from({ length: 10 }, (_, n) => postWalk(owner, 2 * n + 1)));
    const refusals = posts.flatMap((post) => (post.status === 'rejected' ? [post.reason.code] : []));
    expect(refusals).toEqual(Array(7).fill('notice_limit'));
    expect(await saved()).toBe(3);
  });

  test('a repeated clientId gives the first notice', async () => {
    const owner = await server.addOwner();
    const body = { ...walkInput(owner, 1), clientId: 'once' };
    const replies = await Promise.all([1, 2, 3].map(() => owner.call(noticesApi.create, { body })));
    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
    expect(await saved()).toBe(1);
  });
});

describe('editing and cancelling', () => {
  test('an edit meets the same rules, without clashing with itself', async () => {
    const owner = await server.addOwner();
    const { id } = await postWalk(owner, 2);
    await postWalk(owner, 5);
    await postWalk(owner, 8);
    const edit = (hours: number) =>
      owner.call(noticesApi.update, { params: { id }, body: walkInput(owner, hours, { note: 'Later' }) });
    await refused(edit(4.5), 'notice_overlap');
    await refused(edit(-1), 'notice_start');
    expect(await edit(2.5)).toMatchObject(walkInput(owner, 2.5, { note: 'Later' }));
  });

  test('of two simultaneous edits to one time, one is refused', async () => {
    const owner = await server.addOwner();
    const walks = [await postWalk(owner, 2), await postWalk(owner, 5)];
    const replies = await Promise.all(
      walks.map(({ id }) => owner.send(noticesApi.update, { params: { id }, body: walkInput(owner, 9) })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a walk under way can be ended but not edited', async () => {
    const [owner, neighbour] = [await server.addOwner(), await server.addOwner()];
    const params = { id: (await postWalk(owner, 1)).id };
    server.clock.advance(1.25 * HOUR_MS);
    await refused(owner.call(noticesApi.update, { params, body: walkInput(owner, 5) }), 'notice_closed');
    await owner.call(noticesApi.cancel, { params });
    await owner.call(noticesApi.cancel, { params });
    expect(await listedWalks(neighbour)).toEqual([]);
    expect(await listedWalks(owner, 'past')).toEqual([params.id]);
  });

  test('nobody else can edit, cancel or delete it', async () => {
    const [owner, other] = [await server.addOwner(), await server.addOwner()];
    const params = { id: (await postWalk(owner, 1)).id };
    await refused(other.call(noticesApi.update, { params, body: walkInput(other, 2) }), 'not_found');
    await refused(other.call(noticesApi.cancel, { params }), 'not_found');
    server.clock.advance(3 * HOUR_MS);
    await refused(other.call(noticesApi.remove, { params }), 'not_found');
    await other.call(noticesApi.removePast);
    expect(await saved()).toBe(1);
  });
});

describe('deleting', () => {
  test('takes past notices singly or together, and never an upcoming one', async () => {
    const owner = await server.addOwner();
    const [first, second, ahead] = [
      await postWalk(owner, 1),
      await postWalk(owner, 2),
      await postWalk(owner, 9),
    ];
    server.clock.advance(4 * HOUR_MS);
    expect(await listedWalks(owner, 'past')).toEqual([second.id, first.id]);
    await refused(owner.call(noticesApi.remove, { params: ahead }), 'notice_closed');
    await owner.call(noticesApi.remove, { params: second });
    expect(await listedWalks(owner, 'past')).toEqual([first.id]);
    await owner.call(noticesApi.removePast);
    expect(await listedWalks(owner, 'past')).toEqual([]);
    expect(await listedWalks(owner)).toEqual([ahead.id]);
  });

  test('happens by itself 30 days after the end or the cancellation', async () => {
    const owner = await server.addOwner();
    await postWalk(owner, 24);
    await owner.call(noticesApi.cancel, { params: await postWalk(owner, 100) });
    const left = [];
    for (const days of [29.9, 0.2, 1]) {
      server.clock.advance(days * DAY_MS);
      await server.context.jobs.runDue();
      left.push(await server.db.select({ status: notices.status }).from(notices));
    }
    expect(left).toEqual([expect.objectContaining({ length: 2 }), [{ status: 'upcoming' }], []]);
  });
});
