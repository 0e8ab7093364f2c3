import { chatApi, type Message, type ServerFrame } from '@buddy/core';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { keyOf, type Pages } from '@/lib/cache/queries';

export function historyKey(conversationId: string): QueryKey {
  return keyOf(chatApi.messages, { params: { id: conversationId }, query: {} });
}

/** `change` must be safe to repeat: a read under way would overwrite it, so it is made again after that. */
function changeHistory(
  client: QueryClient,
  conversationId: string,
  change: (items: Message[], pageIndex: number, history: Pages<Message>) => Message[],
): void {
  const queryKey = historyKey(conversationId);
  const apply = (): void => {
    client.setQueryData<Pages<Message>>(
      queryKey,
      (history) =>
        history && {
          ...history,
          pages: history.pages.map((page, index) => ({ ...page, items: change(page.items, index, history) })),
        },
    );
  };
  apply();
  const query = client.getQueryCache().find({ queryKey });
  if (query?.state.fetchStatus === 'fetching') query.promise?.then(apply, () => undefined);
}

export function addToHistory(client: QueryClient, message: Message): void {
  changeHistory(client, message.conversationId, (items, pageIndex, { pages }) => {
    const belongs = pageIndex === 0 && !pages.some((page) => page.items.some(({ id }) => id === message.id));
    // A message from before the pages in hand comes with its own page.
    const isOlder = message.seq < (items.at(-1)?.seq ?? 0);
    return belongs && !isOlder ? [message, ...items].sort((a, b) => b.seq - a.seq) : items;
  });
}

export function markHistoryRead(
  client: QueryClient,
  { conversationId, readerId, upTo }: Extract<ServerFrame, { type: 'read' }>,
): void {
  const readAt = new Date().toISOString();
  changeHistory(client, conversationId, (items) =>
    items.map((message) =>
      message.readAt || message.senderId === readerId || message.seq > upTo
        ? message
        : { ...message, readAt },
    ),
  );
}
