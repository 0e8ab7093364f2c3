import { z } from 'zod';
import { TEXT_LIMITS } from '../limits';
import { paragraphSchema } from '../text';
import {
  clientIdSchema,
  idParamsSchema,
  idSchema,
  ownerSchema,
  pageQuerySchema,
  pageSchema,
  timeSchema,
} from './common';
import { dogRefSchema } from './dogs';
import type { Endpoints } from './endpoint';

export const helloSchema = z.object({
  fromDogId: idSchema,
  toDogId: idSchema,
  message: paragraphSchema(TEXT_LIMITS.hello),
});
export type Hello = z.infer<typeof helloSchema>;

const friendRequestSchema = z.object({
  id: idSchema,
  fromUserId: idSchema,
  toUserId: idSchema,
  fromDogId: idSchema.nullable(),
  toDogId: idSchema.nullable(),
  /** The other side, whichever way the request went. */
  owner: ownerSchema,
  dog: dogRefSchema.extend({ cautions: z.string() }).nullable(),
  message: z.string(),
  status: z.enum(['pending', 'accepted', 'declined', 'withdrawn']),
  conversationId: idSchema.nullable(),
  createdAt: timeSchema,
  respondedAt: timeSchema.nullable(),
});
export type FriendRequest = z.infer<typeof friendRequestSchema>;

const answer = { method: 'POST', params: idParamsSchema, response: friendRequestSchema } as const;

export const requestsApi = {
  list: {
    method: 'GET',
    path: '/requests',
    summary: 'Requests that await my answer, or mine that are open or lately answered, newest first',
    query: pageQuerySchema.extend({ box: z.enum(['incoming', 'outgoing']).default('incoming') }),
    response: pageSchema(friendRequestSchema),
  },
  send: {
    method: 'POST',
    path: '/requests',
    summary: 'Say hello',
    body: helloSchema.extend({ clientId: clientIdSchema.optional() }),
    response: friendRequestSchema,
  },
  accept: { ...answer, path: '/requests/:id/accept', summary: 'Accept a request and open the chat' },
  decline: { ...answer, path: '/requests/:id/decline', summary: 'Decline a request' },
  withdraw: { ...answer, path: '/requests/:id/withdraw', summary: 'Withdraw my request' },
} as const satisfies Endpoints;
