import { randomBytes } from 'node:crypto';
import { onlyRow, type Db } from './database';
import { secrets } from './schema';

/** The secret behind every key. The first process to start makes it, and all others read it. */
export async function loadSecret(db: Db): Promise<string> {
  const stored = await db
    .insert(secrets)
    .values({ name: 'server', value: randomBytes(32).toString('base64url') })
    .onConflictDoUpdate({ target: secrets.name, set: { name: 'server' } })
    .returning();
  return onlyRow(stored).value;
}
