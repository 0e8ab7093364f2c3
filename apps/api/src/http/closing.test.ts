import { once } from 'node:events';
import { Agent, get } from 'node:http';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { buildServer } from '../server';
import { useTestServer } from '../testing/server';

const server = useTestServer();

async function listen(app) {
  return new URL(await app.listen({ port: 0, host: '127.0.0.1' }));
}

async function rawConnection(app, { port }) {
  const socket = connect(port, '127.0.0.1').on('error', () => {});
  await once(app.server, 'connection');
  return socket.resume();
}

/** From here on the server's patience runs out only when the test says so. */
function holdTimers() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
}

test('closing answers the call under way, and does not wait on its kept-alive connection', async () => {
  const app = await buildServer(server.context);
  let closed;
  app.get('/slow', { config: { access: 'public' } }, async () => {
    holdTimers();
    closed = app.close();
    while (app.server.listening) await new Promise(setImmediate);
    return 'done';
  });
  const call = get(new URL('/slow', await listen(app)), { agent: new Agent({ keepAlive: true }) });
  const [response] = await once(call, 'response');
  expect(await text(response)).toBe('done');
  await closed;
});

test.each([
  ['was opened ahead of time and never used', ''],
  ['stopped halfway through its headers', 'GET /health HTTP/1.1\r\nHost: local'],
])('closing hangs up on a connection that %s', async (_what, sent) => {
  const app = await buildServer(server.context);
  const socket = await rawConnection(app, await listen(app));
  socket.write(sent);
  holdTimers();
  await app.close();
  await expect.poll(() => socket.destroyed).toBe(true);
});

test('closing gives up on a call whose body never ends', async () => {
  const app = await buildServer(server.context);
  const socket = await rawConnection(app, await listen(app));
  socket.write(
    'POST /auth/email/start HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: 99\r\n\r\n{',
  );
  await once(app.server, 'request');
  holdTimers();
  const closed = app.close();
  while (app.server.listening) await new Promise(setImmediate);
  expect(socket.destroyed).toBe(false);
  vi.runOnlyPendingTimers();
  await closed;
});
