import { z } from 'zod';
import { errorCodeSchema } from '../errors';
import { TEXT_LIMITS } from '../limits';
import { paragraphSchema } from '../text';
import {
  clientIdSchema,
  idParamsSchema,
  idSchema,
  ownerSchema,
  pageQuerySchema,
  pageSchema,
  queryNumber,
  timeSchema,
} from './common';
import { dogRefSchema } from './dogs';
import type { Endpoints } from './endpoint';

export const messageBodySchema = paragraphSchema(TEXT_LIMITS.message);
const seqSchema = z.int32().min(0);

const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  seq: seqSchema,
  /** Null once the sender has deleted their account. */
  senderId: idSchema.nullable(),
  body: z.string(),
  clientId: z.string(),
  createdAt: timeSchema,
  readAt: timeSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

const conversationSchema = z.object({
  id: idSchema,
  /** Null once the other owner has deleted their account, which closes the chat. */
  owner: ownerSchema.nullable(),
  dog: dogRefSchema.nullable(),
  lastMessage: messageSchema,
  lastMessageAt: timeSchema,
  unread: z.int(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const SOCKET_PATH = '/ws';

/** The app answers any close by connecting again, which tells it whether its token still holds. */
export const SOCKET_CLOSE_CODES = { signInEnded: 4401, catchUp: 1013 } as const;

const readFrameSchema = z.object({
  type: z.literal('read'),
  conversationId: idSchema,
  upTo: seqSchema.optional(),
});

export const appFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({
    type: z.literal('message.send'),
    clientId: clientIdSchema,
    conversationId: idSchema,
    body: messageBodySchema,
  }),
  readFrameSchema,
  z.object({ type: z.literal('ping') }),
]);
export type AppFrame = z.infer<typeof appFrameSchema>;

export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('message.ack'), clientId: z.string(), message: messageSchema }),
  z.object({ type: z.literal('message.new'), message: messageSchema }),
  readFrameSchema.extend({ upTo: seqSchema, readerId: idSchema }),
  z.object({
    type: z.literal('refused'),
    clientId: z.string().nullable(),
    code: errorCodeSchema,
    message: z.string(),
  }),
  z.object({ type: z.literal('changed'), topic: z.enum(['requests', 'notices']) }),
  z.object({ type: z.literal('pong') }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;

export const chatApi = {
  list: {
    method: 'GET',
    path: '/conversations',
    summary: 'My chats, latest first',
    query: pageQuerySchema,
    response: pageSchema(conversationSchema),
  },
  read: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'One of my chats',
    params: idParamsSchema,
    response: conversationSchema,
  },
  messages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'A chat’s messages, newest first',
    params: idParamsSchema,
    query: pageQuerySchema.extend({ after: queryNumber(seqSchema).optional() }),
    response: pageSchema(messageSchema),
  },
} as const satisfies Endpoints;
