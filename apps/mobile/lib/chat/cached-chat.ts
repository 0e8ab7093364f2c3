import { chatApi, type Conversation } from '@buddy/core';
import type { QueryClient } from '@tanstack/react-query';
import { keyOf, listItems, type Pages } from '@/lib/cache/queries';

/** What the list of chats already knows of one. */
export function cachedChat(client: QueryClient, conversationId: string): Conversation | undefined {
  const chats = client.getQueryData<Pages<Conversation>>(keyOf(chatApi.list, { query: {} }));
  return chats && listItems(chats).find(({ id }) => id === conversationId);
}
