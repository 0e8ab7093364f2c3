import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { causesOf, type Log } from '../lib/log';
import { StartFailure } from '../lib/start-failure';
import { DRIZZLE_OPTIONS, MIGRATIONS, type Database } from './database';

const CONNECT_TIMEOUT_MS = 5000;
const RECONNECT_MS = 500;
// The system's default would leave a listener whose database has vanished deaf for two hours.
const PROBE_AFTER_MS = 10_000;

async function migrateAlone(config: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(config);
  await client.connect().catch((error: unknown) => {
    const reasons = causesOf(error).map(({ message, code }) => message || code);
    throw new StartFailure(`The database at DATABASE_URL cannot be opened: ${reasons.join(', ')}`);
  });
  try {
    // Processes that start together take turns. The lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({ client }), MIGRATIONS);
  } finally {
    await client.end();
  }
}

/** Listens on a connection of its own, and opens a new one whenever that is lost. */
function createListener(config: pg.ClientConfig, log: Log): Pick<Database, 'listen' | 'close'> {
  let client: pg.Client | undefined;
  let closed = false;

  const listen: Database['listen'] = async (channel, onPayload, onGap) => {
    const opened = new pg.Client(config);
    client = opened;
    opened.on('notification', ({ payload = '' }) => onPayload(payload));
    opened.on('error', (err) => log.warn({ err }, 'Lost the database connection that listens for events'));
    opened.once('end', () => {
      if (closed) return;
      // A failed attempt ends its connection too, which brings on the next.
      setTimeout(() => closed || listen(channel, onPayload, onGap).then(onGap, () => {}), RECONNECT_MS);
    });
    try {
      await opened.connect();
      await opened.query(`listen ${opened.escapeIdentifier(channel)}`);
    } catch (error) {
      await opened.end();
      throw error;
    }
  };

  return {
    listen,
    async close() {
      closed = true;
      await client?.end();
    },
  };
}

export async function openPostgres(url: string, log: Log): Promise<Database> {
  const config = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: PROBE_AFTER_MS,
  };
  await migrateAlone(config);

  const pool = new pg.Pool(config);
  pool.on('error', (err) => log.warn({ err }, 'Lost an idle database connection'));
  // A connection lost while in use fails its query. With no listener it would end the process as well.
  pool.on('connect', (client) => client.on('error', () => {}));

  const db = drizzle({ client: pool, ...DRIZZLE_OPTIONS });
  // Drizzle never returns a connection whose BEGIN failed, so database restarts would drain the pool.
  db.transaction = async (work, options) => {
    const client = await pool.connect();
    return drizzle({ client, ...DRIZZLE_OPTIONS })
      .transaction(work, options)
      .finally(() => client.release());
  };

  const listener = createListener(config, log);
  return {
    db,
    embedded: false,
    listen: listener.listen,
    close: () => listener.close().finally(() => pool.end()),
  };
}
