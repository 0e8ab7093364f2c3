import { once } from 'node:events';
import { accountApi, chatApi, SIGN_IN_LIMITS, SOCKET_CLOSE_CODES, SOCKET_LIMITS } from '@buddy/core';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import WebSocket from 'ws';
import { publish } from '../db/events';
import { conversations, messages, users } from '../db/schema';
import { DAY_MS, MINUTE_MS } from '../lib/clock';
import { JUNK } from '../testing/awkward-values';
import { HOME, pointAt } from '../testing/factories';
import { useTestServer } from '../testing/server';
import { befriend, connect, openSocket, sayHello } from '../testing/socket';

const server = useTestServer();
const { signInEnded } = SOCKET_CLOSE_CODES;

async function friends() {
  const [hana, ken] = await Promise.all([server.addOwner(), server.addOwner()]);
  return { hana, ken, id: await befriend(hana, ken), link: await connect(server.url, hana) };
}

test.each([{ type: 'auth', token: 'wrong' }, { type: 'ping' }, 'hello'])(
  'a socket that starts with %j is refused and closed',
  async (frame) => {
    const link = await openSocket(server.url);
    link.send(frame);
    expect(await link.closed).toBe(signInEnded);
    expect(link.frames).toMatchObject([{ type: 'refused' }]);
  },
);

test('frames sent right behind the token are answered in turn', async () => {
  const { hana, id } = await friends();
  const link = await openSocket(server.url);
  link.send({ type: 'auth', token: hana.token });
  const answers = await Promise.all([...'abcde'].map((body) => link.say(id, body)));
  expect(answers).toMatchObject([...'abcde'].map((body, index) => ({ message: { body, seq: index + 2 } })));
});

test('an upgrade to any other address is hung up on', async () => {
  const [error] = await once(new WebSocket(`${server.url}/health`), 'error');
  expect(error.code).toBe('ECONNRESET');
});

test('signing out closes that sign-in’s sockets only', async () => {
  const { hana, link } = await friends();
  const tablet = await connect(server.url, await server.signIn(hana.email));
  await hana.call(accountApi.signOut);
  expect(await link.closed).toBe(signInEnded);
  await tablet.settle();
});

test('a socket whose token has expired hears nothing more', async () => {
  const { ken, id, link } = await friends();
  server.clock.advance(SIGN_IN_LIMITS.tokenDays * DAY_MS);
  await (await connect(server.url, await server.signIn(ken.email))).say(id, 'Hello?');
  expect(await link.closed).toBe(signInEnded);
  expect(link.frames.filter(({ type }) => type === 'message.new')).toEqual([]);
});

test('suspension closes the socket, and connecting again says why', async () => {
  const { hana, link } = await friends();
  await server.db.update(users).set({ status: 'suspended' }).where(eq(users.id, hana.id));
  await publish(server.db, { type: 'account-closed', userId: hana.id });
  expect(await link.closed).toBe(signInEnded);

  const again = await openSocket(server.url);
  again.send({ type: 'auth', token: hana.token });
  expect(await again.next('refused')).toMatchObject({ code: 'suspended' });
});

test('a closed account cannot write, even before the news reaches its socket', async () => {
  const { hana, id, link } = await friends();
  await server.db.delete(users).where(eq(users.id, hana.id));
  expect(await link.say(id, 'Still here')).toMatchObject({ code: 'unauthorized' });
  expect(await link.closed).toBe(signInEnded);
});

test('both sides hear of a request, and owners hear of notices near their present home', async () => {
  const [hana, ken] = await Promise.all([server.addOwner(), server.addOwner()]);
  const [hanas, kens] = await Promise.all([connect(server.url, hana), connect(server.url, ken)]);
  await sayHello(hana, ken);
  await expect.poll(() => hanas.frames).toContainEqual({ type: 'changed', topic: 'requests' });
  await expect.poll(() => kens.frames).toContainEqual({ type: 'changed', topic: 'requests' });

  const heard = () =>
    [hanas, kens].map(({ frames }) => frames.filter(({ type }) => type === 'changed').length);
  for (const { frames } of [hanas, kens]) frames.length = 0;
  await ken.call(accountApi.setHome, { body: pointAt(10) });
  await expect.poll(heard).toEqual([0, 1]);
  await publish(server.db, { type: 'notices-near', point: HOME });
  await expect.poll(heard).toEqual([1, 1]);
  await publish(server.db, { type: 'notices-near', point: pointAt(8) });
  await expect.poll(heard).toEqual([1, 2]);
});

test('an oversized frame closes only its own socket', async () => {
  const { hana, id, link } = await friends();
  link.send({
    type: 'message.send',
    clientId: 'big',
    conversationId: id,
    body: 'x'.repeat(SOCKET_LIMITS.frameBytes),
  });
  expect(await link.closed).toBe(1009);
  expect(await (await connect(server.url, hana)).say(id, 'Small')).toMatchObject({ message: { seq: 2 } });
});

test('an account has a limited number of sockets, and closing one makes room', async () => {
  const { hana, ken, id, link } = await friends();
  const signIns = Array.from({ length: SOCKET_LIMITS.perAccount + 2 }, async () => {
    const other = await openSocket(server.url);
    other.send({ type: 'auth', token: hana.token });
    return (await other.next('ready', 'refused')).code ? [other.frames[0].code, await other.closed] : [];
  });
  expect((await Promise.all(signIns)).filter(({ length }) => length)).toEqual(
    Array(3).fill(['too_often', SOCKET_CLOSE_CODES.catchUp]),
  );
  await (await connect(server.url, ken)).say(id, 'Still there?');
  expect(await link.next('message.new')).toMatchObject({ message: { body: 'Still there?' } });

  link.socket.close();
  await vi.waitFor(() => connect(server.url, hana), { timeout: 30_000 });
});

test('a flood is refused until the socket slows down', async () => {
  const { id, link } = await friends();
  const flood = 3 * SOCKET_LIMITS.burstFrames;
  for (let sent = 0; sent < flood; sent++) link.send({ type: 'ping' });
  await expect.poll(() => link.frames.filter(({ type }) => /pong|refused/.test(type))).toHaveLength(flood);
  expect(await link.next('refused')).toMatchObject({ code: 'too_often' });

  server.clock.advance(MINUTE_MS);
  link.frames.length = 0;
  expect(await link.say(id, 'Calmer now')).toMatchObject({ type: 'message.ack' });
});

test('no frame breaks the socket, and only an acknowledged one stores a message', async () => {
  const { hana, ken, id, link } = await friends();
  await (await connect(server.url, ken)).say(id, 'Something to read');
  const mostly = <T>(good: fc.Arbitrary<T>) => fc.oneof({ weight: 10, arbitrary: good }, fc.jsonValue());
  const nearlyRight = fc.record({
    type: mostly(fc.constantFrom('message.send', 'message.send', 'read', 'auth', 'ping', 'message.ack')),
    token: mostly(fc.constant(hana.token)),
    clientId: mostly(fc.uuid()),
    conversationId: mostly(fc.constantFrom(id, id.toUpperCase(), hana.id)),
    body: mostly(fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\0', '\ud83d', 'x'.repeat(1001)))),
    upTo: mostly(fc.oneof(fc.integer(), fc.double())),
  });
  const anyFrame = fc.oneof(
    { weight: 6, arbitrary: nearlyRight.map((frame) => JSON.stringify(frame)) },
    fc.json(),
    fc.string(),
    fc.uint8Array(),
    fc.constantFrom('['.repeat(10_000) + ']'.repeat(10_000), '{"__proto__":{"type":"ping"}}'),
  );

  const acknowledged = new Set<string>();
  await fc.assert(
    fc.asyncProperty(anyFrame, async (frame) => {
      server.clock.advance(1000);
      link.socket.send(frame);
      await link.settle();
      for (const answer of link.frames.splice(0)) {
        if (answer.type === 'message.ack') acknowledged.add(answer.message.id);
        if (answer.type === 'refused') expect(answer.code).not.toBe('internal');
      }
      expect(await server.db.$count(messages)).toBe(acknowledged.size + 2);
    }),
    { seed: 5, numRuns: 300 },
  );
  expect(acknowledged.size).toBeGreaterThan(5);
  expect(await server.db.select().from(conversations)).toMatchObject([{ lastSeq: acknowledged.size + 2 }]);
  expect(await hana.call(chatApi.read, { params: { id } })).toMatchObject({ unread: 0 });
});

test('no first frame but a whole token is let in', async () => {
  const { token } = await server.signIn();
  const damaged = fc
    .tuple(fc.nat(token.length - 2), fc.string({ unit: 'binary', minLength: 1 }))
    .map(([at, text]) => `${token.slice(0, at)}!${text}${token.slice(at + 1)}`);
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${token.split('.')[1]}.`;
  await fc.assert(
    fc.asyncProperty(fc.oneof(damaged, fc.constantFrom(unsigned, ...JUNK)), async (token) => {
      const link = await openSocket(server.url);
      link.send({ type: 'auth', token });
      expect(await link.closed).toBe(signInEnded);
      expect(link.frames).toMatchObject([{ code: expect.stringMatching(/^(unauthorized|invalid_input)$/) }]);
    }),
    { seed: 5, numRuns: 60 },
  );
});

test('unread counts match the messages after any mix of writing and reading', async () => {
  const { hana, ken, id, link } = await friends();
  const sides = [
    { owner: hana, link },
    { owner: ken, link: await connect(server.url, ken) },
  ];
  const step = fc.record({ side: fc.constantFrom(...sides), upTo: fc.option(fc.nat(60), { freq: 2 }) });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 8 }), async (steps) => {
      await Promise.all(
        steps.map(({ side, upTo }) =>
          upTo === null
            ? side.link.say(id, 'Woof')
            : side.link.send({ type: 'read', conversationId: id, upTo }),
        ),
      );
      for (const side of sides) await side.link.settle();
      const stored = await server.db.select().from(messages);
      for (const { owner } of sides) {
        const unread = stored.filter(({ senderId, readAt }) => senderId !== owner.id && !readAt).length;
        expect(await owner.call(chatApi.read, { params: { id } })).toMatchObject({ unread });
      }
    }),
    { seed: 5, numRuns: 25 },
  );
});
