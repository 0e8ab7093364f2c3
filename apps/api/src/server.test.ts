import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { accountApi, dogsApi, nearbyApi, photosApi } from '@buddy/core';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { addDogFor } from './testing/factories';
import { useTestServer } from './testing/server';

const SCRIPT = `index-${'ab12'.repeat(8)}.js`;
const folder = await mkdtemp(join(tmpdir(), 'buddy-web-'));
const webFolder = join(folder, 'web');
await mkdir(webFolder);
await writeFile(join(folder, 'private.txt'), 'private');
await writeFile(join(webFolder, 'index.html'), '<p>app</p>');
await writeFile(join(webFolder, SCRIPT), 'plain');
await writeFile(join(webFolder, `${SCRIPT}.br`), brotliCompressSync('compressed'));
afterAll(() => rm(folder, { recursive: true }));

const server = useTestServer({ LOG_LEVEL: 'info', TRUSTED_PROXIES: 'loopback' }, { webFolder });

describe('the web app', () => {
  test.each(['/', '/app', '/app/', '/app/dogs/123'])(
    'opens at %s, and is checked for updates',
    async (path) => {
      const response = await fetch(server.url + path);
      expect([await response.text(), response.headers.get('cache-control')]).toEqual([
        '<p>app</p>',
        'no-cache',
      ]);
      expect(response.headers.get('content-security-policy')).toContain("default-src 'self'");
    },
  );

  test('has compressed scripts that are cached for good', async () => {
    const get = (encoding) =>
      fetch(`${server.url}/app/${SCRIPT}`, { headers: { 'accept-encoding': encoding } });
    const response = await get('br');
    expect(await response.text()).toBe('compressed');
    expect(response.headers.get('cache-control')).toContain('immutable');
    expect(response.headers.get('content-type')).toContain('javascript');
    expect(await (await get('gzip')).text()).toBe('plain');
  });

  test.each(['/app/missing.js', '/app/..%2Fprivate.txt', '/app/%00.js', '/app/%zz', '/nowhere'])(
    'does not answer for %s',
    async (path) => {
      const response = await fetch(server.url + path);
      expect([400, 404]).toContain(response.status);
      expect(Object.keys(await response.json())).toEqual(['code', 'message']);
    },
  );
});

test('the OpenAPI document describes the contract', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  for (const { method, path, summary } of [dogsApi, nearbyApi, photosApi].flatMap(Object.values)) {
    expect(paths[path.replace(/:(\w+)/, '{$1}')][method.toLowerCase()].summary).toBe(summary);
  }
  expect(paths['/dogs'].post.requestBody.content['application/json'].schema.required).toContain('photoKeys');
  expect(paths['/health'].get.security).toEqual([]);
});

test.each([
  ['application/json', '{"nickname":', 400, 'not valid JSON'],
  ['application/json', '', 400, 'expected object'],
  ['application/json', '{"__proto__":{}}', 400, 'not valid JSON'],
  ['application/json', `{"nickname":${'['.repeat(30_000)}${']'.repeat(30_000)}}`, 400, 'nickname: '],
  ['application/x-www-form-urlencoded', '{}', 400, 'expected application/json'],
  ['application/json', JSON.stringify({ nickname: 'x'.repeat(5_000_000) }), 413, 'at most 64000 bytes'],
])('a bad %s body is refused with its cause, case %#', async (type, body, status, cause) => {
  const headers = { authorization: `Bearer ${(await server.signIn()).token}`, 'content-type': type };
  const response = await fetch(`${server.url}/me`, { method: 'PATCH', headers, body });
  expect([response.status, await response.json()]).toEqual([
    status,
    { code: expect.any(String), message: expect.stringContaining(cause) },
  ]);
});

test('an address too long to reach any route is refused in the usual form', async () => {
  const response = await fetch(`${server.url}/health?${'x'.repeat(17_000)}`);
  expect([response.status, (await response.json()).code]).toEqual([413, 'too_large']);
});

test('a JSON body with no end is refused as it arrives, and then cut off', async () => {
  const call = request(`${server.url}${accountApi.sendCode.path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
  });
  const writing = setInterval(() => call.write(' '.repeat(10_000)), 5);
  onTestFinished(() => clearInterval(writing));
  const [response] = await once(
    call.on('error', () => {}),
    'response',
  );
  expect(response.statusCode).toBe(413);
  await new Promise((resolve) => call.socket.once('close', resolve));
});

test('a call that takes no body may still say that it is JSON', async () => {
  const hana = await server.signIn();
  expect((await hana.send(accountApi.signOut, {}, { 'content-type': 'application/json' })).status).toBe(204);
});

test('behind a trusted proxy, each forwarded network has its own limit', async () => {
  const ask = async (index, address) => {
    const body = { email: `owner${index}@example.com` };
    return (await server.stranger.send(accountApi.sendCode, { body }, { 'x-forwarded-for': address })).status;
  };
  for (let index = 0; index < 30; index++) await ask(index, `2001:db8::${index}`);
  expect([await ask(30, '2001:db8::ffff'), await ask(31, '2001:db8:1::1')]).toEqual([429, 204]);
});

test('logs hold no token, email, code, place or text, even when a query fails', async () => {
  await server.stranger.call(accountApi.sendCode, { body: { email: 'hana@example.com' } });
  const hana = await server.addOwner({ email: 'hana@example.com' });
  await hana.call(nearbyApi.list, { query: { tag: ['hush'] } });
  await fetch(`${server.url}/nowhere?lat=35.6717`);
  await server.db.execute(sql`alter table dogs add constraint broken check (name::int > 0) not valid`);
  const failure = await addDogFor(hana, { name: 'hush', cautions: 'a\n    at hush' }).catch((error) => error);
  await server.db.execute(sql`alter table dogs drop constraint broken`);

  expect(failure).toMatchObject({ status: 500, message: 'Something went wrong on the server.' });
  const log = server.logLines.join('');
  expect(log).toContain('"route":"/dogs/nearby"');
  expect(log).toContain('22P02');
  expect(log).not.toMatch(
    new RegExp(`hush|hana@|${hana.token}|\\b${server.codes[0].code}"|35\\.67|139\\.69`),
  );
});
