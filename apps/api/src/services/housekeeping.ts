import { lt } from 'drizzle-orm';
import { allowances, keptBlocks, signInCodes, signIns } from '../db/schema';
import type { Context } from './context';

export async function deleteExpiredRows({ db, clock }: Context): Promise<void> {
  for (const table of [allowances, keptBlocks, signInCodes, signIns]) {
    await db.delete(table).where(lt(table.expiresAt, clock.now()));
  }
}
