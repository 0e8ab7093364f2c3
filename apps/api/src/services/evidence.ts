import { evidenceSchema, REPORT_LIMITS, type Evidence, type ReportSubject } from '@buddy/core';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { conversations, dogs, friendRequests, messages, notices, type UserRow } from '../db/schema';
import { notFound } from '../lib/refusal';
import type { Context, Viewer } from './context';
import { isPair } from './visibility';

interface Said {
  senderId: string | null;
  body: string;
  createdAt: Date;
}

// An owner can delete a dog or a notice while it is being reported. The report then goes ahead without it.

async function copyDogs(
  { db }: Context,
  ownerId: string,
  dogId?: string,
): Promise<Pick<Evidence, 'dogs' | 'aboutOneDog'>> {
  const [named] = dogId ? await db.select().from(dogs).where(eq(dogs.id, dogId)) : [];
  if (named && named.ownerId !== ownerId) throw notFound('dog');
  const rows = named
    ? [named]
    : await db.select().from(dogs).where(eq(dogs.ownerId, ownerId)).orderBy(dogs.createdAt, dogs.id);
  return { aboutOneDog: Boolean(named), dogs: evidenceSchema.shape.dogs.parse(rows) };
}

async function copyNotice({ db }: Context, ownerId: string, noticeId: string): Promise<Evidence['notice']> {
  const [notice] = await db.select().from(notices).where(eq(notices.id, noticeId));
  if (!notice) return null;
  if (notice.ownerId !== ownerId) throw notFound('notice');
  return { startsAt: notice.startsAt.toISOString(), placeName: notice.placeName, note: notice.note };
}

async function readHello({ db }: Context, pair: [string, string], requestId: string): Promise<Said[]> {
  const { id, fromUserId, toUserId, message, createdAt } = friendRequests;
  const hello = await db
    .select({ senderId: fromUserId, body: message, createdAt })
    .from(friendRequests)
    .where(and(eq(id, requestId), inArray(fromUserId, pair), inArray(toUserId, pair)));
  if (hello.length === 0) throw notFound('request');
  return hello;
}

async function readChat({ db }: Context, pair: [string, string], conversationId: string): Promise<Said[]> {
  const { id, userA, userB } = conversations;
  const isTheirs = await db.$count(conversations, and(eq(id, conversationId), isPair(userA, userB, ...pair)));
  if (!isTheirs) throw notFound('chat');
  const latest = await db
    .select()
    .from(messages)
    .where(eq(messages.conversationId, conversationId))
    .orderBy(desc(messages.seq))
    .limit(REPORT_LIMITS.copiedMessages);
  return latest.reverse();
}

/** Blocks do not apply here, so that blocking first is no way to escape a report. */
export async function copyEvidence(
  context: Context,
  reporter: Viewer,
  target: UserRow,
  { targetDogId, noticeId, requestId, conversationId }: ReportSubject,
): Promise<Evidence> {
  const pair: [string, string] = [reporter.id, target.id];
  const said = [
    ...(requestId ? await readHello(context, pair, requestId) : []),
    ...(conversationId ? await readChat(context, pair, conversationId) : []),
  ];
  return {
    nickname: target.nickname ?? '',
    ...(await copyDogs(context, target.id, targetDogId)),
    notice: noticeId ? await copyNotice(context, target.id, noticeId) : null,
    messages: said.map(({ senderId, body, createdAt }) => ({
      byReporter: senderId === reporter.id,
      body,
      createdAt: createdAt.toISOString(),
    })),
  };
}
