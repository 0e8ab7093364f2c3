import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import type { DestinationStream } from 'pino';
import type { Database } from './db/database';
import { openEmbedded, openEmbeddedIn } from './db/embedded';
import { listenForEvents } from './db/events';
import { createJobs } from './db/jobs';
import { openPostgres } from './db/postgres';
import { loadSecret } from './db/secret';
import { Clock, HOUR_MS } from './lib/clock';
import { createCodeSender } from './lib/code-mail';
import { deriveKeys } from './lib/keys';
import { createLog, type Log } from './lib/log';
import { diskPhotoStore, memoryPhotoStore } from './lib/photo-store';
import { readSettings, type Environment, type Settings } from './lib/settings';
import type { Context } from './services/context';

export interface ContextOptions {
  /** `demo` and `empty-demo` are the stand-in, with and without sample neighbours. */
  mode: 'serve' | 'demo' | 'empty-demo';
  env: Environment;
  /** In place of the one that the mode and the settings would open. It is closed with the context. */
  database?: Database;
  logTo?: DestinationStream;
}

function openDatabase(standIn: boolean, { DATABASE_URL, DATA_DIR }: Settings, log: Log): Promise<Database> {
  if (standIn) return openEmbedded();
  return DATABASE_URL ? openPostgres(DATABASE_URL, log) : openEmbeddedIn(DATA_DIR);
}

/** What the services need, with nothing listening and no job started. */
export async function openContext(
  options: ContextOptions,
): Promise<{ context: Context; close(): Promise<void> }> {
  const settings = readSettings(options.env);
  const standIn = options.mode !== 'serve';
  const log = createLog(settings.LOG_LEVEL, options.logTo);
  const database = options.database ?? (await openDatabase(standIn, settings, log));
  const { db } = database;
  const clock = new Clock();
  const jobs = createJobs(db, clock, log);
  if (database.embedded) jobs.every('vacuum', 6 * HOUR_MS, () => db.execute(sql`vacuum analyze`));

  async function close(): Promise<void> {
    await jobs.stop();
    await database.close();
  }

  try {
    const context: Context = {
      settings,
      standIn,
      db,
      clock,
      log,
      jobs,
      keys: await deriveKeys(await loadSecret(db)),
      events: await listenForEvents(database, log),
      photoStore: standIn ? memoryPhotoStore() : diskPhotoStore(join(settings.DATA_DIR, 'photos')),
      sendCode: standIn ? async () => {} : createCodeSender(settings),
    };
    return { context, close };
  } catch (error) {
    await close();
    throw error;
  }
}
