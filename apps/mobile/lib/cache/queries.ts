import type { Endpoint, EndpointInput, EndpointReply, Page } from '@buddy/core';
import type { InfiniteData, QueryKey, UseInfiniteQueryOptions, UseQueryOptions } from '@tanstack/react-query';
import { api, type InputArgument } from '@/lib/api/client';

export type Cursor = string | undefined;
export type Pages<Item> = InfiniteData<Page<Item>, Cursor>;
export type ItemOf<E extends Endpoint> = EndpointReply<E> extends Page<infer Item> ? Item : never;

export const KEPT_MS = 14 * 24 * 60 * 60 * 1000;

/** Spread into a query's options to keep it on the device, for use offline. */
export const KEEP_OFFLINE = { meta: { keepOffline: true }, gcTime: KEPT_MS } as const;

/** With no input, the key matches every cached read of the endpoint. */
export function keyOf<E extends Endpoint>(endpoint: E, input?: EndpointInput<E>): QueryKey {
  return input ? [endpoint.path, input] : [endpoint.path];
}

export function endpointQuery<E extends Endpoint>(
  endpoint: E,
  ...input: InputArgument<E>
): UseQueryOptions<EndpointReply<E>> {
  return { queryKey: keyOf(endpoint, input[0]), queryFn: () => api(endpoint, ...input) };
}

function fetchPage<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  cursor?: Cursor,
): Promise<Page<ItemOf<E>>> {
  const { query } = input as { query?: object };
  const paged = [{ ...input, query: { ...query, cursor } }] as unknown as InputArgument<E>;
  return api(endpoint, ...paged) as Promise<Page<ItemOf<E>>>;
}

/** A paged list, whose `data` is its items in order. */
export function endpointPages<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
): UseInfiniteQueryOptions<Page<ItemOf<E>>, Error, ItemOf<E>[], QueryKey, Cursor> {
  return {
    queryKey: keyOf(endpoint, input),
    queryFn: ({ pageParam }) => fetchPage(endpoint, input, pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: listItems,
  };
}

/** An item that moved between two reads can be on two pages. Its first place stands. */
export function listItems<Item>({ pages }: Pages<Item>): Item[] {
  const items = new Map<unknown, Item>();
  for (const item of pages.flatMap((page) => page.items)) {
    const identity = (item as { id?: string }).id ?? item;
    if (!items.has(identity)) items.set(identity, item);
  }
  return [...items.values()];
}

export function isPages(data: unknown): data is Pages<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}
