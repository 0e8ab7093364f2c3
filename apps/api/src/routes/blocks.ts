import { blocksApi } from '@buddy/core';
import type { Api } from '../http/api';
import { blockOwner, listBlocked, unblockOwner } from '../services/blocks';

export function blockRoutes({ context, handle }: Api): void {
  handle(blocksApi.list, ({ viewer, query }) => listBlocked(context, viewer, query));
  handle(blocksApi.add, ({ viewer, body }) => blockOwner(context, viewer, body.userId));
  handle(blocksApi.remove, ({ viewer, params }) => unblockOwner(context, viewer, params.userId));
}
