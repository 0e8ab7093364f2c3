import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { openEmbedded } from '../db/embedded';
import type { ServerEvent } from '../db/events';
import type { CodeMail } from '../lib/code-mail';
import type { Environment } from '../lib/settings';
import { signInVerified } from '../services/sign-in';
import { startServer, type RunningServer, type StartOptions } from '../start';
import { createClient } from './client';
import { createScratchDatabase, TEST_DATABASE_URL } from './databases';
import { onboard, type Onboarding } from './factories';

export const MODERATOR_EMAIL = 'moderator@example.com';

/**
 * One listening server for a test file, on PGlite or on a database of its own at TEST_DATABASE_URL. Each test
 * starts with no data and with the clock at the present.
 */
export function useTestServer(env: Environment = {}, options: Partial<StartOptions> = {}) {
  let running: RunningServer;
  let settings: Environment;
  let scratch: Awaited<ReturnType<typeof createScratchDatabase>> | undefined;
  const logLines: string[] = [];
  const events: ServerEvent[] = [];
  const codes: CodeMail[] = [];

  beforeAll(async () => {
    scratch = TEST_DATABASE_URL ? await createScratchDatabase() : undefined;
    settings = {
      PORT: '0',
      DATA_DIR: await mkdtemp(join(tmpdir(), 'buddy-test-')),
      DATABASE_URL: scratch?.url,
      MODERATOR_EMAILS: MODERATOR_EMAIL,
      ...env,
    };
    const database = scratch
      ? undefined
      : await openEmbedded({ loadDataDir: new Blob([await readFile(inject('blankDatabase'))]) });
    const logTo = {
      write(line: string) {
        logLines.push(line);
        if (line.includes('"level":50')) console.error(line);
      },
    };
    running = await startServer({ mode: 'serve', env: settings, database, logTo, ...options });
    running.context.events.subscribe((event) => void events.push(event));
    if (!env.SMTP_URL) running.context.sendCode = async (mail) => void codes.push(mail);
    // Jobs run only when a test asks.
    await running.context.jobs.stop();
  });

  beforeEach(async () => {
    for (const table of [
      'conversations',
      'reports',
      'users',
      'photo_trash',
      'sign_in_codes',
      'allowances',
      'job_runs',
    ]) {
      await running.context.db.execute(sql`delete from ${sql.identifier(table)}`);
    }
    await rm(join(running.context.settings.DATA_DIR, 'photos'), { recursive: true, force: true });
    running.context.clock.reset();
    for (const list of [logLines, events, codes]) list.length = 0;
  });

  afterAll(async () => {
    await running.close();
    await scratch?.drop();
    await rm(running.context.settings.DATA_DIR, { recursive: true });
  });

  /** Signed in, with nothing filled in yet. */
  async function signIn(email = `${randomUUID()}@example.com`) {
    const { token, user } = await signInVerified(running.context, email);
    return { ...createClient(running.url, token), id: user.id, email, token };
  }

  async function addOwner({ email, ...onboarding }: Onboarding & { email?: string } = {}) {
    return onboard(await signIn(email), onboarding);
  }

  return {
    get url() {
      return running.url;
    },
    get app() {
      return running.app;
    },
    get context() {
      return running.context;
    },
    get db() {
      return running.context.db;
    },
    get clock() {
      return running.context.clock;
    },
    /** Pass to `startServer` for a second server on the same PostgreSQL database and photo folder. */
    get env() {
      return settings;
    },
    get stranger() {
      return createClient(running.url);
    },
    logLines,
    events,
    codes,
    signIn,
    addOwner,
  };
}

export type TestServer = ReturnType<typeof useTestServer>;
export type TestOwner = Awaited<ReturnType<TestServer['addOwner']>>;
