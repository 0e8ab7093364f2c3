// Two phones exchange 1,000 messages while connections drop, the apps restart and the server is killed.
// It runs on the embedded database, or on a database of its own at TEST_DATABASE_URL. SEED varies the mishaps.
import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { chatApi } from '@buddy/core';
import fc from 'fast-check';
import type { Environment } from '../../api/src/lib/settings';
import { signInVerified } from '../../api/src/services/sign-in';
import { startServer } from '../../api/src/start';
import { createClient } from '../../api/src/testing/client';
import { createScratchDatabase, TEST_DATABASE_URL } from '../../api/src/testing/databases';
import { onboard } from '../../api/src/testing/factories';
import { befriend } from '../../api/src/testing/socket';
import { Phone } from './phone';
import { startShakyServer, type ShakyServer } from './shaky-server';

const MESSAGES = 1000;
const KILL_AT = [300, 700];
const PATIENCE_MS = 120_000;
const SEED = Number(process.env.SEED ?? 1);

interface Friends {
  owners: { accountId: string; token: string }[];
  conversationId: string;
}

async function makeFriends(env: Environment): Promise<Friends> {
  const server = await startServer({ mode: 'serve', env });
  async function signUp(nickname: string): Promise<Friends['owners'][0] & Parameters<typeof befriend>[0]> {
    const { token, user } = await signInVerified(server.context, `${nickname}@example.com`);
    return onboard({ ...createClient(server.url, token), accountId: user.id, token }, { nickname });
  }
  try {
    const [hana, ken] = [await signUp('hana'), await signUp('ken')];
    return { owners: [hana, ken], conversationId: await befriend(hana, ken) };
  } finally {
    await server.close();
  }
}

async function until(what: string, holds: () => boolean): Promise<void> {
  const deadline = Date.now() + PATIENCE_MS;
  while (!holds()) {
    assert(Date.now() < deadline, `Gave up waiting for ${what}.`);
    await sleep(1);
  }
}

async function exchange(server: ShakyServer, phones: Phone[]): Promise<string> {
  const step = fc.record({
    phone: fc.constantFrom(...phones),
    mishap: fc.constantFrom('cut', 'cut', 'cut', 'relaunch', ...Array<null>(56).fill(null)),
    afterMs: fc.nat(8),
  });
  const steps = fc.sample(fc.noBias(step), { seed: SEED, numRuns: MESSAGES });
  for (const [index, { phone, mishap, afterMs }] of steps.entries()) {
    // Writing stays just ahead of sending, so that each mishap meets a message on its way.
    await until('the outbox to move', () => phone.outbox.unsent.length < 3);
    await phone.write(`Message ${index}`);
    await sleep(afterMs);
    if (KILL_AT.includes(index)) await server.crash();
    if (mishap === 'cut') server.cut();
    if (mishap === 'relaunch') phone.relaunch();
  }
  await until('every message to arrive', () =>
    phones.every(({ known, outbox }) => known.size > MESSAGES && outbox.unsent.length === 0),
  );
  const count = (kind: string): number => steps.filter(({ mishap }) => mishap === kind).length;
  return `${count('cut')} dropped connections, ${count('relaunch')} app restarts and ${KILL_AT.length} kills`;
}

async function soak(env: Environment): Promise<void> {
  const { owners, conversationId } = await makeFriends(env);
  const server = await startShakyServer(env);
  const seats = owners.map((owner) => ({
    owner,
    phone: new Phone({ ...owner, url: server.url, conversationId }),
  }));
  const phones = seats.map(({ phone }) => phone);
  try {
    const mishaps = await exchange(server, phones);
    for (const { owner, phone } of seats) {
      const chat = await createClient(server.url, owner.token).call(chatApi.read, {
        params: { id: conversationId },
      });
      assert.equal(chat.lastMessage.seq, MESSAGES + 1, 'the hello and each message are stored once');
      assert.deepEqual(
        phone.heard,
        [...new Set(phone.heard)].sort((a, b) => a - b),
        'frames come once, in order',
      );
      for (const { known } of phones) {
        const theirs = [...known.values()].filter(
          ({ seq, senderId }) => seq > 1 && senderId === owner.accountId,
        );
        const bodies = theirs.sort((a, b) => a.seq - b.seq).map(({ body }) => body);
        assert.deepEqual(bodies, phone.written, 'both phones hold what was written, in its order');
      }
    }
    console.log(`${MESSAGES} messages arrived exactly once and in order, through ${mishaps} (seed ${SEED}).`);
  } finally {
    for (const phone of phones) phone.stop();
    await server.close();
  }
}

const scratch = TEST_DATABASE_URL ? await createScratchDatabase() : undefined;
const dataDir = await mkdtemp(join(tmpdir(), 'buddy-soak-'));
try {
  await soak({ PORT: '0', DATA_DIR: dataDir, DATABASE_URL: scratch?.url, LOG_LEVEL: 'error' });
} finally {
  await scratch?.drop();
  await rm(dataDir, { recursive: true });
}
