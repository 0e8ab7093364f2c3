import {
  accountApi,
  blocksApi,
  chatApi,
  dogsApi,
  nearbyApi,
  noticesApi,
  photosApi,
  requestsApi,
  type Endpoint,
} from '@buddy/core';
import { describe, expect, test } from 'vitest';
import { decide, report, undo } from '../testing/moderation';
import { MODERATOR_EMAIL, useTestServer, type TestOwner } from '../testing/server';
import { befriend, connect, sayHello } from '../testing/socket';
import { postWalk } from '../testing/walks';

const server = useTestServer();

async function addWalker(nickname: string) {
  const owner = await server.addOwner({ nickname, dog: { tags: [nickname] } });
  return { ...owner, notice: await postWalk(owner, 2) };
}
type Walker = Awaited<ReturnType<typeof addWalker>>;

/** Every place where `viewer` comes across `other`, who is the only other owner with a dog. */
async function surfacesShowing(viewer: TestOwner, other: Walker, conversationId?: string) {
  const opens = async (endpoint: Endpoint, input: object) => (await viewer.send(endpoint, input)).ok;
  const lists = async (endpoint: Endpoint, query = {}) => {
    const text = await (await viewer.send(endpoint, { query })).text();
    return [other.id, other.dog.id, other.nickname].some((trace) => text.includes(`"${trace}"`));
  };
  const photo = { params: { key: other.dog.photos[0].objectKey } };
  const chat = { params: { id: conversationId } };
  const badges = await viewer.call(accountApi.badges);
  const surfaces = {
    nearby: await lists(nearbyApi.list),
    summary: await lists(nearbyApi.summary),
    page: await opens(dogsApi.profile, { params: { id: other.dog.id } }),
    photo: await opens(photosApi.download, photo),
    thumbnail: await opens(photosApi.download, { ...photo, query: { size: 'card' } }),
    notices: await lists(noticesApi.list),
    notice: await opens(noticesApi.read, { params: { id: other.notice.id } }),
    noticeBadge: badges.notices > 0,
    incoming: await lists(requestsApi.list, { box: 'incoming' }),
    outgoing: await lists(requestsApi.list, { box: 'outgoing' }),
    requestBadge: badges.requests > 0,
    chats: await lists(chatApi.list),
    chat: await opens(chatApi.read, chat),
    messages: await opens(chatApi.messages, chat),
    messageBadge: badges.messages > 0,
  };
  return Object.entries(surfaces).flatMap(([name, shows]) => (shows ? [name] : []));
}

const AS_NEIGHBOUR = ['nearby', 'summary', 'page', 'photo', 'thumbnail', 'notices', 'notice', 'noticeBadge'];
const AS_FRIEND = [...AS_NEIGHBOUR, 'chats', 'chat', 'messages', 'messageBadge'];

/** Each hides `target` from `other`, and gives the way back. */
const MEASURES = {
  async block(other: Walker, target: Walker) {
    await other.call(blocksApi.add, { body: { userId: target.id } });
    return () => other.call(blocksApi.remove, { params: { userId: target.id } });
  },
  async 'block from the other side'(other: Walker, target: Walker) {
    return MEASURES.block(target, other);
  },
  async report(other: Walker, target: Walker) {
    await report(other, target);
    return () => other.call(blocksApi.remove, { params: { userId: target.id } });
  },
  async suspension(_other: Walker, target: Walker) {
    const moderator = await server.signIn(MODERATOR_EMAIL);
    const sent = await report(await server.signIn(), target);
    await decide(moderator, sent, 'suspend');
    return () => undo(moderator, sent);
  },
};

describe.each(Object.entries(MEASURES))('a %s', (_name, hide) => {
  test.each([
    ['received', ['incoming', 'requestBadge'], requestsApi.accept],
    ['sent', ['outgoing'], requestsApi.withdraw],
  ])('hides an owner and a request that was %s, until it is lifted', async (way, requestSurfaces, answer) => {
    const [hana, ken] = [await addWalker('Hana'), await addWalker('Ken')];
    const { id } = await (way === 'sent' ? sayHello(hana, ken) : sayHello(ken, hana));
    const before = await surfacesShowing(hana, ken);
    expect(before).toEqual([...AS_NEIGHBOUR, ...requestSurfaces]);

    const lift = await hide(hana, ken);
    expect(await surfacesShowing(hana, ken)).toEqual([]);
    await expect(hana.call(answer, { params: { id } })).rejects.toMatchObject({ status: 404 });
    await expect(sayHello(hana, ken)).rejects.toMatchObject({ status: 404 });

    await lift();
    expect(await surfacesShowing(hana, ken)).toEqual(before);
  });

  test('hides a friend and closes the chat on a socket that is already open, until it is lifted', async () => {
    const [hana, ken] = [await addWalker('Hana'), await addWalker('Ken')];
    const conversationId = await befriend(ken, hana);
    await (await connect(server.url, ken)).say(conversationId, 'Unread');
    const before = await surfacesShowing(hana, ken, conversationId);
    expect(before).toEqual(expect.arrayContaining(AS_FRIEND));
    const socket = await connect(server.url, hana);

    const lift = await hide(hana, ken);
    expect(await surfacesShowing(hana, ken, conversationId)).toEqual([]);
    expect(await socket.say(conversationId, 'Still there?')).toMatchObject({ type: 'refused' });

    await lift();
    expect(await surfacesShowing(hana, ken, conversationId)).toEqual(before);
    expect(await socket.say(conversationId, 'Hello again')).toMatchObject({ type: 'message.ack' });
  });
});

test('a block refreshes both sides’ open apps, and a suspension those of friends', async () => {
  const [hana, ken, mia] = [await addWalker('Hana'), await addWalker('Ken'), await addWalker('Mia')];
  await befriend(ken, mia);
  const refreshed = () =>
    server.events.flatMap((event) =>
      event.type === 'changed' && event.topic === 'requests' ? event.userIds : [],
    );
  await expect.poll(refreshed).toHaveLength(4);
  server.events.length = 0;

  await MEASURES.block(hana, ken);
  await expect.poll(refreshed).toEqual([hana.id, ken.id]);
  await MEASURES.suspension(hana, ken);
  await expect.poll(refreshed).toContain(mia.id);
});

test('a suspension closes the owner’s sockets, refuses new ones, and takes them off blocked lists', async () => {
  const [hana, ken] = [await addWalker('Hana'), await addWalker('Ken')];
  await MEASURES.block(hana, ken);
  const socket = await connect(server.url, ken);
  await MEASURES.suspension(hana, ken);

  await socket.closed;
  await expect(connect(server.url, ken)).rejects.toThrow('Closed');
  expect((await hana.call(blocksApi.list)).items).toEqual([]);
});
