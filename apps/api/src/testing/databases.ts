import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** Set to run the suite on a PostgreSQL server. Races and several processes can be tested only there. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the server at TEST_DATABASE_URL. */
export async function createScratchDatabase() {
  const name = `buddy_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  const url = new URL(TEST_DATABASE_URL!);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
