import { chatApi } from '@buddy/core';
import type { Api } from '../http/api';
import { listConversations, readConversation } from '../services/conversations';
import { listMessages } from '../services/messages';
import { serveSocket } from '../socket/serve';

export async function chatRoutes({ app, context, handle }: Api): Promise<void> {
  handle(chatApi.list, ({ viewer, query }) => listConversations(context, viewer, query));
  handle(chatApi.read, ({ viewer, params }) => readConversation(context, viewer, params.id));
  handle(chatApi.messages, ({ viewer, params, query }) => listMessages(context, viewer, params.id, query));
  await serveSocket(app, context);
}
