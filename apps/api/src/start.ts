import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { DestinationStream } from 'pino';
import type { Database } from './db/database';
import { openEmbedded, openEmbeddedIn } from './db/embedded';
import { listenForEvents } from './db/events';
import { createJobs } from './db/jobs';
import { openPostgres } from './db/postgres';
import { loadSecret } from './db/secret';
import { createWelcome } from './demo/welcome';
import { Clock, HOUR_MS } from './lib/clock';
import { createCodeSender } from './lib/code-mail';
import { deriveKeys } from './lib/keys';
import { createLog, type Log } from './lib/log';
import { diskPhotoStore, memoryPhotoStore } from './lib/photo-store';
import { readSettings, type Environment, type Settings } from './lib/settings';
import { buildServer } from './server';
import type { Context } from './services/context';
import { deleteExpiredRows } from './services/housekeeping';

export interface StartOptions {
  /** `demo` and `empty-demo` are the stand-in, with and without sample neighbours. */
  mode: 'serve' | 'demo' | 'empty-demo';
  env: Environment;
  /** In place of the one that the mode and the settings would open. The server closes it. */
  database?: Database;
  logTo?: DestinationStream;
  webFolder?: string;
}

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  context: Context;
  /** Finishes the calls and jobs under way, then closes the database. */
  close(): Promise<void>;
}

function openDatabase(standIn: boolean, { DATABASE_URL, DATA_DIR }: Settings, log: Log): Promise<Database> {
  if (standIn) return openEmbedded();
  return DATABASE_URL ? openPostgres(DATABASE_URL, log) : openEmbeddedIn(DATA_DIR);
}

export async function startServer(options: StartOptions): Promise<RunningServer> {
  const settings = readSettings(options.env);
  const standIn = options.mode !== 'serve';
  const log = createLog(settings.LOG_LEVEL, options.logTo);
  const database = options.database ?? (await openDatabase(standIn, settings, log));
  const { db } = database;
  const clock = new Clock();
  const jobs = createJobs(db, clock, log);
  let app: FastifyInstance | undefined;

  async function close(): Promise<void> {
    await app?.close();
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
    if (options.mode === 'demo') context.welcome = createWelcome(context);
    jobs.every('delete expired rows', HOUR_MS, () => deleteExpiredRows(context));
    if (database.embedded) jobs.every('vacuum', 6 * HOUR_MS, () => db.execute(sql`vacuum analyze`));

    app = await buildServer(context, options.webFolder);
    const url = await app.listen({ port: settings.PORT, host: settings.HOST });
    jobs.start();
    return { url, app, context, close };
  } catch (error) {
    await close();
    throw error;
  }
}
