import { chatApi, type Conversation } from '@buddy/core';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { nullIfGone } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';
import { cachedItem } from '@/lib/cache/cached-item';
import { endpointPages, KEEP_OFFLINE, keyOf } from '@/lib/cache/queries';
import { historyKey } from '@/lib/chat/history';

export function useChats(): UseInfiniteQueryResult<Conversation[]> {
  return useInfiniteQuery({ ...endpointPages(chatApi.list, { query: {} }), ...KEEP_OFFLINE });
}

async function readChat(client: QueryClient, id: string): Promise<Conversation | null> {
  const chat = await api(chatApi.read, { params: { id } }).catch(nullIfGone);
  if (!chat) {
    client.removeQueries({ queryKey: historyKey(id) });
    void client.invalidateQueries({ queryKey: keyOf(chatApi.list) });
  }
  return chat;
}

/** `chat` is null once it is gone. Until it has been read, the list's copy stands in, also offline. */
export function useChat(id: string): {
  chat: Conversation | null | undefined;
  query: UseQueryResult<Conversation | null>;
} {
  const client = useQueryClient();
  const query = useQuery({
    queryKey: keyOf(chatApi.read, { params: { id } }),
    queryFn: () => readChat(client, id),
    staleTime: 0,
    ...KEEP_OFFLINE,
  });
  return { chat: query.data === undefined ? cachedItem(client, chatApi.list, id) : query.data, query };
}
