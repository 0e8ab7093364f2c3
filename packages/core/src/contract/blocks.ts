import { z } from 'zod';
import { idSchema, pageQuerySchema, pageSchema, timeSchema } from './common';
import type { Endpoints } from './endpoint';

const userRefSchema = z.object({ userId: idSchema });

const blockedOwnerSchema = userRefSchema.extend({ nickname: z.string(), createdAt: timeSchema });
export type BlockedOwner = z.infer<typeof blockedOwnerSchema>;

export const blocksApi = {
  list: {
    method: 'GET',
    path: '/blocks',
    summary: 'Owners I have blocked, newest first',
    query: pageQuerySchema,
    response: pageSchema(blockedOwnerSchema),
  },
  add: { method: 'POST', path: '/blocks', summary: 'Block an owner', body: userRefSchema },
  remove: { method: 'DELETE', path: '/blocks/:userId', summary: 'Unblock an owner', params: userRefSchema },
} as const satisfies Endpoints;
