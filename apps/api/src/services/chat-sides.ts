import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { conversations } from '../db/schema';
import { ownerIsShown } from './visibility';

const { userA, userB, dogA, dogB, unreadA, unreadB } = conversations;

interface ChatSides {
  otherOwner: SQL<string | null>;
  otherDog: SQL<string | null>;
  unread: SQL<number>;
  isMember: SQL;
  /** The viewer is a member, and the other member is not hidden from them. */
  isShown: SQL;
}

/** A `conversations` row as one of its members sees it. */
export function sidesFor(viewer: { id: string | SQLWrapper }): ChatSides {
  const isA = sql`${userA} = ${viewer.id}`;
  const otherOwner = sql<string | null>`(case when ${isA} then ${userB} else ${userA} end)`;
  const isMember = sql`(${isA} or ${userB} = ${viewer.id})`;
  return {
    otherOwner,
    otherDog: sql`(case when ${isA} then ${dogB} else ${dogA} end)`,
    unread: sql`(case when ${isA} then ${unreadA} else ${unreadB} end)`,
    isMember,
    isShown: sql`(${isMember} and ${ownerIsShown(viewer.id, otherOwner)})`,
  };
}

/** The assignments that change one member's unread count. */
export function changeUnread(memberId: SQL, by: number | SQL): Record<'unreadA' | 'unreadB', SQL> {
  return {
    unreadA: sql`${unreadA} + case when ${userA} = ${memberId} then ${by} else 0 end`,
    unreadB: sql`${unreadB} + case when ${userB} = ${memberId} then ${by} else 0 end`,
  };
}
