import { randomUUID } from 'node:crypto';
import type { Conversation, Page, PageQuery } from '@buddy/core';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { conversations, dogs, messages, users, type RequestRow } from '../db/schema';
import { notFound } from '../lib/refusal';
import { sidesFor } from './chat-sides';
import type { Context, Viewer } from './context';
import { DOG_REF } from './dog-ref';
import { toMessage } from './messages';
import { openPager } from './paging';
import { dogIsShown, ownerIsShown } from './visibility';

const { id, userA, userB, lastSeq, lastMessageAt } = conversations;

/** The hello becomes the first message, which the owner who accepts it has read. */
export async function openConversation({ db, clock }: Context, request: RequestRow): Promise<void> {
  const asker = { userId: request.fromUserId, dogId: request.fromDogId };
  const asked = { userId: request.toUserId, dogId: request.toDogId };
  const [a, b] = asker.userId < asked.userId ? [asker, asked] : [asked, asker];
  const conversationId = randomUUID();
  const now = clock.now();
  await db.insert(conversations).values({
    id: conversationId,
    requestId: request.id,
    userA: a.userId,
    userB: b.userId,
    dogA: a.dogId,
    dogB: b.dogId,
    lastSeq: 1,
    lastMessageAt: now,
  });
  await db.insert(messages).values({
    conversationId,
    seq: 1,
    senderId: asker.userId,
    clientId: randomUUID(),
    body: request.message,
    createdAt: request.createdAt,
    readAt: now,
  });
}

/** Each part must pick only chats that the viewer is a member of. */
async function findConversations(
  { db }: Context,
  viewer: Viewer,
  parts: (SQL | undefined)[],
  limit: number,
): Promise<Conversation[]> {
  const { otherOwner, otherDog, unread } = sidesFor(viewer);
  // Each part is cut to a page first, so that the joins cost the same however many chats there are.
  const chat = parts
    .map((part) =>
      db
        .select({
          id,
          lastSeq,
          lastMessageAt,
          ownerId: otherOwner.as('other_owner'),
          dogId: otherDog.as('other_dog'),
          unread: unread.as('unread'),
        })
        .from(conversations)
        .where(and(part, ownerIsShown(viewer.id, otherOwner)))
        .orderBy(desc(lastMessageAt), desc(id))
        .limit(limit)
        .$dynamic(),
    )
    .reduce((all, part) => all.unionAll(part))
    .as('chat');
  const rows = await db
    .select({
      message: messages,
      at: chat.lastMessageAt,
      unread: chat.unread,
      owner: { id: users.id, nickname: users.nickname },
      dog: DOG_REF,
    })
    .from(chat)
    .innerJoin(messages, and(eq(messages.conversationId, chat.id), eq(messages.seq, chat.lastSeq)))
    .leftJoin(users, eq(users.id, chat.ownerId))
    .leftJoin(dogs, and(eq(dogs.id, chat.dogId), dogIsShown(viewer.id)))
    .orderBy(desc(chat.lastMessageAt), desc(chat.id))
    .limit(limit);
  return rows.map(({ message, at, unread, owner, dog }) => ({
    id: message.conversationId,
    owner: owner && { id: owner.id, nickname: owner.nickname ?? '' },
    dog,
    lastMessage: toMessage(message),
    lastMessageAt: at.toISOString(),
    unread,
  }));
}

export async function readConversation(
  context: Context,
  viewer: Viewer,
  conversationId: string,
): Promise<Conversation> {
  const isMine = and(eq(id, conversationId), sidesFor(viewer).isMember);
  const [conversation] = await findConversations(context, viewer, [isMine], 1);
  if (!conversation) throw notFound('chat');
  return conversation;
}

export async function listConversations(
  context: Context,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<Conversation>> {
  const { after, rowLimit, page } = openPager<[at: string, id: string]>(context, viewer, 'chats', query);
  const wanted = after && sql`(${lastMessageAt}, ${id}) < (${after[0]}, ${after[1]})`;
  // The viewer is one member or the other, and each has its own index in this order.
  const parts = [userA, userB].map((member) => and(eq(member, viewer.id), wanted));
  return page(
    await findConversations(context, viewer, parts, rowLimit),
    (conversation) => [conversation.lastMessageAt, conversation.id],
    (conversation) => conversation,
  );
}
