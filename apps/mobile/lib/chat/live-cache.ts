import {
  accountApi,
  chatApi,
  dogsApi,
  noticesApi,
  requestsApi,
  type Badges,
  type Conversation,
  type Endpoint,
} from '@buddy/core';
import type { QueryClient } from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import { keyOf } from '@/lib/cache/queries';
import type { PushEvent } from '@/lib/push/push-service';
import { addToHistory, markHistoryRead } from './history';
import type { ChatLink } from './link';

const GATHER_MS = 200;

const READS_OF = {
  requests: [accountApi.badges, requestsApi.list, chatApi.list, dogsApi.profile],
  notices: [accountApi.badges, noticesApi.list, noticesApi.read],
  messages: [accountApi.badges, chatApi.list],
} satisfies Record<string, Endpoint[]>;

const EVERY_READ = [...new Set([...Object.values(READS_OF).flat(), chatApi.read, chatApi.messages])];

async function readAgain(client: QueryClient, endpoints: Endpoint[]): Promise<void> {
  await Promise.all(
    endpoints.map(async (endpoint) => {
      const queryKey = keyOf(endpoint);
      // Invalidating would join a first read that is under way, which may be from before the change.
      await client.cancelQueries({ queryKey, predicate: ({ state }) => state.data === undefined });
      await client.invalidateQueries({ queryKey });
    }),
  );
}

/** Follows a deleted account, but not a refusal: vanishing at the moment of a block would announce it. */
function updateOpenChats(client: QueryClient): void {
  const open = client.getQueriesData<Conversation>({ queryKey: keyOf(chatApi.read), type: 'active' });
  for (const [queryKey, chat] of open) {
    if (!chat) continue;
    api(chatApi.read, { params: { id: chat.id } }).then(
      (fresh) => client.setQueryData(queryKey, fresh),
      () => undefined,
    );
  }
}

export function readRequestsAgain(client: QueryClient): Promise<void> {
  return readAgain(client, READS_OF.requests);
}

/** Keeps the cache in step with the socket, and passes on what is news to the owner. Gives back the way to stop. */
export function followLink(
  link: ChatLink,
  client: QueryClient,
  accountId: string,
  onNews: (news: PushEvent) => void,
): () => void {
  let gathering: ReturnType<typeof setTimeout> | undefined;

  /** A burst of messages is counted once. */
  function recountSoon(): void {
    gathering ??= setTimeout(() => {
      gathering = undefined;
      void readAgain(client, READS_OF.messages);
    }, GATHER_MS);
  }

  async function follow(topic: 'requests' | 'notices'): Promise<void> {
    const count = (): number => client.getQueryData<Badges>(keyOf(accountApi.badges))?.[topic] ?? 0;
    const before = count();
    await readAgain(client, READS_OF[topic]);
    if (count() > before) onNews({ kind: topic });
  }

  const unsubscribe = link.subscribe((event) => {
    switch (event.type) {
      case 'ready':
        return void readAgain(client, EVERY_READ);
      case 'changed':
        if (event.topic === 'requests') updateOpenChats(client);
        return void follow(event.topic);
      case 'read':
        markHistoryRead(client, event);
        return event.readerId === accountId ? recountSoon() : undefined;
      case 'message.ack':
      case 'message.new': {
        const { message } = event;
        addToHistory(client, message);
        if (message.senderId !== accountId) onNews({ kind: 'chat', conversationId: message.conversationId });
        return recountSoon();
      }
    }
  });

  return () => {
    clearTimeout(gathering);
    unsubscribe();
  };
}
