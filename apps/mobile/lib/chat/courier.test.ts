import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { CHAT_ID, fakeSocket } from '@/testing/fake-socket';
import { startCourier } from './courier';
import { ChatLink, LINK_TIMES } from './link';
import { Outbox } from './outbox';

const DAY_MS = 24 * 60 * 60_000;
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const refusal = ({ clientId = null }, code) => ({ type: 'refused', clientId, code, message: code });
const bodies = (messages) => messages.map(({ body }) => body);

function launch() {
  const onRejected = jest.fn();
  const link = new ChatLink({
    openSocket: () => new WebSocket('ws://test'),
    token: () => 'token',
    onRejected,
  });
  const outbox = new Outbox(AsyncStorage, 'mia');
  startCourier(link, outbox);
  link.connect();
  const write = (body) => outbox.add({ clientId: body, conversationId: CHAT_ID, body });
  return { link, outbox, onRejected, write };
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('a message is saved before it is sent, and not sent if it cannot be saved', async () => {
  const server = fakeSocket(({ type }) => (type === 'message.send' ? null : undefined));
  const { write } = launch();
  await pass();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Full'));
  await expect(write('lost')).rejects.toThrow('Full');
  await write('kept');

  expect(bodies(server.received.slice(1))).toEqual(['kept']);
  expect(JSON.parse(await AsyncStorage.getItem('outbox:mia:kept'))).toEqual({
    version: 1,
    clientId: 'kept',
    conversationId: CHAT_ID,
    body: 'kept',
    queuedAt: expect.any(Number),
  });
});

test('a restart sends what was left in order, past damaged entries and a clock set back', async () => {
  const before = new Outbox(AsyncStorage, 'mia');
  for (const body of ['c', 'a', 'b']) {
    await before.add({ clientId: body, conversationId: CHAT_ID, body });
    jest.setSystemTime(Date.now() - 60_000);
  }
  await AsyncStorage.setItem('outbox:mia:damaged', '{');
  await new Outbox(AsyncStorage, 'ken').add({ clientId: 'x', conversationId: CHAT_ID, body: 'x' });

  const server = fakeSocket();
  launch();
  await pass();
  expect(bodies(server.stored)).toEqual(['c', 'a', 'b']);
  expect(await AsyncStorage.getAllKeys()).toEqual(['outbox:mia:damaged', 'outbox:ken:x']);
});

test('after 30 days a refused message goes, and so does another account’s, but one that can be sent is', async () => {
  const [mias, kens] = [new Outbox(AsyncStorage, 'mia'), new Outbox(AsyncStorage, 'ken')];
  async function writeThree(when) {
    const message = (name) => ({
      clientId: `${name}-${when}`,
      conversationId: CHAT_ID,
      body: `${name} ${when}`,
    });
    await kens.add(message('kept'));
    await mias.add(message('refused'));
    mias.mark(`refused-${when}`, { code: 'chat_closed', message: 'Closed' });
    await mias.add(message('waiting'));
  }
  await writeThree('earlier');
  jest.setSystemTime(Date.now() + 2 * DAY_MS);
  await writeThree('lately');
  jest.setSystemTime(Date.now() + 29 * DAY_MS);

  const server = fakeSocket();
  const { outbox } = launch();
  await pass();
  expect(bodies(server.stored)).toEqual(['waiting earlier', 'waiting lately']);
  expect(bodies(outbox.unsent)).toEqual(['refused lately']);
  expect(await AsyncStorage.getAllKeys()).toEqual(['outbox:ken:kept-lately', 'outbox:mia:refused-lately']);
});

test('a refusal with a newer server’s code holds up nothing', async () => {
  const server = fakeSocket(({ body }) => (body === 'first' ? null : undefined));
  const { outbox, write } = launch();
  await Promise.all([write('first'), write('second'), pass()]);
  server.sockets[0].onmessage({ data: JSON.stringify(refusal({ clientId: 'first' }, 'chat_paused')) });
  await pass();
  expect(outbox.unsent).toMatchObject([{ body: 'first', failure: { message: 'chat_paused' } }]);
  expect(bodies(server.stored)).toEqual(['second']);
});

test('a silent socket is given up, and attempts back off until one succeeds', async () => {
  let alive = true;
  const server = fakeSocket(() => (alive ? undefined : null));
  const { link } = launch();
  await pass(3 * LINK_TIMES.heartbeatMs);
  expect([server.sockets.length, server.received.length]).toEqual([1, 4]);

  alive = false;
  await pass(LINK_TIMES.heartbeatMs + LINK_TIMES.answerMs);
  expect(link.ready).toBe(false);
  await pass(10 * 60_000);
  expect(server.sockets.length).toBeLessThan(40);
  alive = true;
  await pass(LINK_TIMES.answerMs + LINK_TIMES.lastRetryMs);
  expect(link.ready).toBe(true);
});

test('only a refused token ends the session', async () => {
  const codes = ['unavailable', 'suspended'];
  fakeSocket((frame) => (codes.length > 0 ? refusal(frame, codes.shift()) : null));
  const { onRejected } = launch();
  await pass(LINK_TIMES.firstRetryMs);
  expect(onRejected.mock.calls).toEqual([['token', 'suspended']]);
});

test('whatever goes wrong, messages are stored in order, and a refused one holds up no other', async () => {
  const fate = fc.constantFrom('stored', 'silence', 'too_often', 'unavailable', 'chat_closed', 'internal');
  const written = [...'abcdef'];
  await fc.assert(
    fc.asyncProperty(fc.array(fate, { maxLength: 12 }), async (fates) => {
      await AsyncStorage.clear();
      const coming = [...fates];
      const refused = [];
      const server = fakeSocket((frame) => {
        const next = frame.type === 'message.send' ? (coming.shift() ?? 'stored') : 'stored';
        if (next === 'chat_closed' || next === 'internal') refused.push(frame.body);
        if (next === 'stored') return undefined;
        return next === 'silence' ? null : refusal(frame, next);
      });
      const { link, outbox, write } = launch();
      await Promise.all(written.map(write));
      await pass(5 * 60_000);
      link.disconnect();

      expect(bodies(server.stored)).toEqual(written.filter((body) => !refused.includes(body)));
      expect(bodies(outbox.unsent)).toEqual(refused);
    }),
    { seed: 5, numRuns: 30 },
  );
});
