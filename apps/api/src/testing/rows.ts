import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { eq, sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { blocks, dogs, users } from '../db/schema';
import type { TestServer } from './server';

interface HasId {
  id: string;
}

export function block({ db, clock }: TestServer, blocker: HasId, blocked: HasId) {
  return db.insert(blocks).values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: clock.now() });
}

export function suspend({ db }: TestServer, owner: HasId) {
  return db.update(users).set({ status: 'suspended' }).where(eq(users.id, owner.id));
}

export function changeDogRow({ db }: TestServer, dog: HasId, columns: Partial<typeof dogs.$inferSelect>) {
  return db.update(dogs).set(columns).where(eq(dogs.id, dog.id));
}

/** Resolves once one statement is waiting for another's lock. */
export async function untilOneWaits({ db }: TestServer) {
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await db.execute(waiting)).rows).toHaveLength(1);
}

/** Every row of every table, as text to search or compare. */
export async function dumpTables({ db }: TestServer, except: string[] = []) {
  const tables = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  const selects = tables.rows
    .filter(({ name }) => !except.includes(name))
    .map(({ name }) => sql`select ${name}::text || ' ' || t::text as line from ${sql.identifier(name)} t`);
  const { rows } = await db.execute(sql`${sql.join(selects, sql` union all `)} order by 1`);
  return rows.map(({ line }) => line).join('\n');
}

export async function photoFiles({ context }: TestServer) {
  const folder = join(context.settings.DATA_DIR, 'photos');
  const entries = await readdir(folder, { recursive: true, withFileTypes: true }).catch(() => []);
  return entries
    .filter((entry) => entry.isFile())
    .map(({ name }) => name)
    .sort();
}
