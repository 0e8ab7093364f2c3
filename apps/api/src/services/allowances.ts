import type { ErrorCode } from '@buddy/core';
import { sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { allowances } from '../db/schema';
import { Refusal } from '../lib/refusal';
import type { Context } from './context';

/** At most `max` uses in any stretch of `windowMs`, counted across all server processes. */
export interface Allowance {
  name: string;
  max: number;
  windowMs: number;
  code: ErrorCode;
  message: string;
}

/**
 * Counts one use, or refuses. Inside a transaction the use is undone with it, so only successes count.
 * Outside one, attempts count.
 */
export async function spend({ db, clock, keys }: Context, allowance: Allowance, who: string): Promise<void> {
  const now = clock.now();
  const expiresAt = clock.fromNow(allowance.windowMs);
  const since = clock.fromNow(-allowance.windowMs).toISOString();
  const recent = sql`array(select used from unnest(${allowances.uses}) used where used > ${since})`;
  const counted = await db
    .insert(allowances)
    .values({ key: keys.digest(allowance.name, who), uses: [now], expiresAt })
    .onConflictDoUpdate({
      target: allowances.key,
      set: { uses: sql`${recent} || excluded.uses`, expiresAt },
      setWhere: sql`cardinality(${recent}) < ${allowance.max}`,
    })
    .returning({ key: allowances.key });
  if (counted.length === 0) throw new Refusal(allowance.code, allowance.message);
}

/** The same for a network address. The stand-in has no such limits, as all its callers share one address. */
export async function spendForAddress(
  context: Context,
  allowance: Allowance,
  address: string,
): Promise<void> {
  if (!context.standIn) await spend(context, allowance, networkOf(address));
}

/** One IPv6 subscriber holds a whole /64. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.toByteArray().slice(0, 8).join('.');
}
