import { and, gt, sql } from 'drizzle-orm';
import { onlyRow } from '../db/database';
import { conversations } from '../db/schema';
import { sidesFor } from './chat-sides';
import type { Context, Viewer } from './context';

export async function countUnreadMessages({ db }: Context, viewer: Viewer): Promise<number> {
  const { unread, isShown } = sidesFor(viewer);
  const sums = await db
    .select({ total: sql<number>`coalesce(sum(${unread}), 0)::int` })
    .from(conversations)
    .where(and(gt(unread, 0), isShown));
  return onlyRow(sums).total;
}
