import { accountApi, failureSchema, oauthApi, photosApi } from '@buddy/core';
import { TransactionRollbackError } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { buildScene } from './testing/access-scene';
import { ACCESS_TABLE } from './testing/access-table';
import { JUNK, lookalikesIn } from './testing/awkward-values';
import { noisyPicture } from './testing/factories';
import { appleSignIn, PROVIDER_SETTINGS } from './testing/providers';
import { dumpTables, photoFiles } from './testing/rows';
import { useTestServer } from './testing/server';

vi.mock('./lib/provider-addresses', () => import('./testing/providers'));

const server = useTestServer(PROVIDER_SETTINGS);

const SEED = Number(process.env.SEED ?? 2);
const TRIES_PER_FIELD = Number(process.env.TRIES_PER_FIELD ?? 5);
// A refused attempt still counts against its limit.
const COUNTERS = ['allowances', 'sign_in_codes'];

// The access table has a call that succeeds for every route but these.
const SIGN_INS = new Map([
  [
    accountApi.verifyCode,
    async () => {
      await server.stranger.call(accountApi.sendCode, { body: { email: 'mia@example.com' } });
      return { body: { ...server.codes.at(-1), pledgeAccepted: true } };
    },
  ],
  [
    oauthApi.exchange,
    async () => {
      // The token is dated by the real clock.
      server.clock.reset();
      return { body: await appleSignIn('mia', 'mia@example.com') };
    },
  ],
]);

/** Runs a call in a transaction that is rolled back, so that the next one finds the same data. */
async function withoutTrace(call) {
  const { context } = server;
  const { db } = context;
  const undone = db.transaction(async (tx) => {
    context.db = tx;
    await call().finally(() => (context.db = db));
    tx.rollback();
  });
  await undone.catch((error) => error instanceof TransactionRollbackError || Promise.reject(error));
}

function fieldsOf(endpoint) {
  return ['params', 'query', 'body'].flatMap((part) => {
    const described =
      endpoint[part] && z.toJSONSchema(endpoint[part], { io: 'input', unrepresentable: 'any' });
    return Object.entries(described?.properties ?? {}).map(([name, field]) => ({ part, name, field }));
  });
}

/** A good call with one field changed: as often to a value that passes validation as to one that does not. */
function variationsOf(endpoint, good, lookalikes) {
  return fieldsOf(endpoint).flatMap(({ part, name, field }, index) => {
    const values = [...JUNK, ...lookalikes, ...(field.enum ?? [])];
    const variations = [...values, ...values.map((value) => [value])].map((value) => {
      const inAddress = typeof value === 'string' ? value.toWellFormed() : String(JSON.stringify(value));
      const input = { ...good, [part]: { ...good[part], [name]: part === 'body' ? value : inAddress } };
      return { input, part, passes: endpoint[part].safeParse(input[part]).success };
    });
    return [true, false].flatMap((wanted) => {
      const alike = variations.filter(({ passes }) => passes === wanted);
      const count = Math.min(TRIES_PER_FIELD, alike.length);
      return fc.sample(fc.shuffledSubarray(alike, { minLength: count, maxLength: count }), {
        seed: SEED + index,
        numRuns: 1,
      })[0];
    });
  });
}

async function isAccepted(response, sent) {
  const text = await response.text();
  expect(response.status, `${JSON.stringify(sent)} gave ${text}`).toBeLessThan(500);
  if (!response.ok) expect(failureSchema.parse(JSON.parse(text)).message).not.toBe('');
  return response.ok;
}

test.each(Object.entries(ACCESS_TABLE))(
  'no input gives a 500, and a refusal saves nothing: %s',
  { timeout: 240_000 },
  async (_group, rows) => {
    const scene = await buildScene(server);
    const lookalikes = lookalikesIn(scene, server.clock);
    for (const [endpoint, outcomes, input] of rows.filter(([route]) => fieldsOf(route).length > 0)) {
      const caller = [scene.owner, scene.callers.moderator, scene.callers.neighbour][
        Math.max(0, [outcomes.owner, outcomes.moderator, outcomes.neighbour].indexOf('ok'))
      ];
      const good = (await (SIGN_INS.get(endpoint) ?? input)?.(scene, caller)) ?? {};
      const saved = await dumpTables(server, COUNTERS);
      const name = `${endpoint.method} ${endpoint.path}`;
      const expectNothingSaved = async () => expect(await dumpTables(server, COUNTERS), name).toBe(saved);

      for (const { input, part, passes } of variationsOf(endpoint, good, lookalikes)) {
        const attempt = async () => {
          const response = await caller.send(endpoint, input);
          const accepted = await isAccepted(response, { name, ...input });
          if (passes && !accepted) await expectNothingSaved();
          // An odd id can make the address that of another route, or of none.
          if (!passes && part !== 'params') expect(response.status, name).toBe(400);
        };
        await (passes ? withoutTrace(attempt) : attempt());
      }
      await expectNothingSaved();
      // This shows that the variations were one step from a call that works. Later rows build on it.
      expect((await caller.send(endpoint, good)).ok, name).toBe(true);
    }
  },
);

test('no damaged photo or form gives a 500, and a refusal saves nothing', async () => {
  const hana = await server.signIn();
  const jpeg = await noisyPicture(24, 16).withMetadata().jpeg({ progressive: true }).toBuffer();
  const mostly = (good) => fc.oneof({ weight: 6, arbitrary: good }, fc.constantFrom(...JUNK).map(String));
  const upload = fc.record({
    fields: fc.record({ kind: mostly(fc.constantFrom('profile', 'proof')), clientId: mostly(fc.uuid()) }),
    damage: fc.array(fc.tuple(fc.nat(jpeg.length - 1), fc.nat(255)), { maxLength: 3 }),
  });

  const keys = new Set<string>();
  const uploads = fc.sample(fc.noBias(upload), { seed: SEED, numRuns: 60 });
  for (const sent of uploads) {
    const file = Uint8Array.from(jpeg);
    for (const [at, byte] of sent.damage) file[at] = byte;
    const body = new FormData();
    for (const [name, value] of Object.entries(sent.fields)) body.append(name, value);
    body.append('file', new Blob([file]), '../<b>"写真".jpg');
    const response = await hana.send(photosApi.upload, { body });
    if (await isAccepted(response.clone(), sent)) keys.add((await response.json()).objectKey);
  }
  const accepted = keys.size;
  expect([accepted > 10, accepted < uploads.length - 10]).toEqual([true, true]);
  expect((await dumpTables(server)).match(/^photo/gm)).toHaveLength(accepted);
  expect(await photoFiles(server)).toHaveLength(2 * accepted);
});
