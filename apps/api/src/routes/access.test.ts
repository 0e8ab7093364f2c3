import { subscribe } from 'node:diagnostics_channel';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SOCKET_PATH, type Endpoint, type Failure } from '@buddy/core';
import type { FastifyInstance } from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { buildScene } from '../testing/access-scene';
import { ACCESS_TABLE, CALLERS } from '../testing/access-table';
import type { Client } from '../testing/client';
import { useTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

// Fastify announces itself before it has any route, so none can be registered unseen.
const registered = new Set<string>();
subscribe('fastify.initialization', (message) => {
  (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
    // Fastify adds a HEAD for each GET, with the same guard.
    for (const each of [method].flat()) registered.add(`${each === 'HEAD' ? 'GET' : each} ${url}`);
  });
});

const webFolder = mkdtempSync(join(tmpdir(), 'buddy-web-'));
writeFileSync(join(webFolder, 'index.html'), '<!doctype html>');
afterAll(() => rmSync(webFolder, { recursive: true }));
const server = useTestServer({}, { webFolder });

async function tryCall(caller: Client, route: Pick<Endpoint, 'method' | 'path'>, input?: object) {
  const response = await caller.send({ summary: '', ...route }, input);
  return response.ok ? 'ok' : ((await response.json()) as Failure).code;
}

async function trySocket(token = '') {
  const link = await openSocket(server.url);
  link.send({ type: 'auth', token });
  const answer = await link.next('ready', 'refused');
  return answer.type === 'ready' ? 'ok' : answer.code;
}

test('the table names every route that the server has, and no other', () => {
  const listed = Object.values(ACCESS_TABLE).flatMap((rows) =>
    rows.map(([{ method, path }]) => `${method} ${path}`),
  );
  // The one addition is CORS's answer to a preflight, which reaches no handler.
  expect([...registered].sort()).toEqual([...new Set([...listed, 'OPTIONS *'])].sort());
});

test.each(Object.entries(ACCESS_TABLE))(
  'each kind of caller gets what the table says: %s',
  async (_group, rows) => {
    const scene = await buildScene(server);
    for (const [route, expected, input] of rows) {
      const outcomes: Record<string, unknown> = {};
      for (const name of CALLERS) {
        const me = name === 'stranger' ? undefined : scene.callers[name];
        outcomes[name] =
          route.path === SOCKET_PATH
            ? await trySocket(me?.token)
            : await tryCall(scene.callers[name], route, await input?.(scene, me ?? scene.owner));
      }
      expect.soft(outcomes, `${route.method} ${route.path}`).toEqual(expected);
    }
  },
);
