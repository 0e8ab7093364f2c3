import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import { preparedOnce, type Db } from '../db/database';
import { publish } from '../db/events';
import { conversations, messages } from '../db/schema';
import { notFound } from '../lib/refusal';
import { changeUnread, sidesFor } from './chat-sides';
import type { Context, Viewer } from './context';

interface Mark {
  conversationId: string;
  upTo?: number;
}

interface Marked {
  userIds: string[];
  upTo: number;
  changed: boolean;
}

interface Marker {
  execute(values: {
    conversationId: string;
    upTo: number | null;
    readerId: string;
    now: string;
  }): Promise<Marked[]>;
}

/** An open chat marks each message as it comes, so this is one prepared statement. It gives no row to refuse. */
function prepareMarker(db: Db): Marker {
  const readerId = sql`${sql.placeholder('readerId')}::uuid`;
  const { id, userA, userB, lastSeq } = conversations;
  const isThisChat = eq(id, sql.placeholder('conversationId'));
  // Read apart from the locked row, which may count a message that came too late for this statement to see.
  const seen = db.select({ lastSeq }).from(conversations).where(isThisChat);

  const chat = db.$with('chat').as(
    db
      .select({
        id,
        userIds: sql<string[]>`array_remove(array[${userA}, ${userB}], null)`.as('user_ids'),
        upTo: sql<number>`least(${sql.placeholder('upTo')}::int, ${seen})`.as('up_to'),
      })
      .from(conversations)
      .where(and(isThisChat, sidesFor({ id: readerId }).isShown))
      .for('no key update'),
  );
  const marked = db.$with('marked').as(
    db
      .update(messages)
      .set({ readAt: sql`${sql.placeholder('now')}::timestamptz` })
      .where(
        and(
          eq(messages.conversationId, sql`(select ${chat.id} from ${chat})`),
          lte(messages.seq, sql`(select ${chat.upTo} from ${chat})`),
          isNull(messages.readAt),
          sql`${messages.senderId} is distinct from ${readerId}`,
        ),
      )
      .returning({ seq: messages.seq }),
  );
  const changed = sql<boolean>`exists (select from ${marked})`;
  const counted = db.$with('counted').as(
    db
      .update(conversations)
      .set(changeUnread(readerId, sql`(select -count(*) from ${marked})`))
      .where(and(isThisChat, changed)),
  );
  return db
    .with(chat, marked, counted)
    .select({ userIds: chat.userIds, upTo: chat.upTo, changed })
    .from(chat)
    .prepare('mark_read');
}

const marker = preparedOnce(prepareMarker);

/** Marks the other member's messages as read, up to a `seq` or all of them. */
export async function markRead(
  { db, clock }: Context,
  viewer: Viewer,
  { conversationId, upTo }: Mark,
): Promise<void> {
  const now = clock.now().toISOString();
  const readerId = viewer.id;
  const [chat] = await marker(db).execute({ conversationId, upTo: upTo ?? null, readerId, now });
  if (!chat) throw notFound('chat');
  // Apart from the write: commits that notify take turns, so messages would queue while it waited for the disk.
  const { changed, ...mark } = chat;
  if (changed) await publish(db, { type: 'read', conversationId, readerId, ...mark });
}
