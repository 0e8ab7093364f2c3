import type { Endpoint } from '@buddy/core';
import type { QueryClient } from '@tanstack/react-query';
import { keyOf, type ItemOf, type Pages } from './queries';

/** What the cached reads of a list already know of one item, which lets its page open at once and offline. */
export function cachedItem<E extends Endpoint>(
  client: QueryClient,
  list: E,
  id: string,
): ItemOf<E> | undefined {
  return client
    .getQueriesData<Pages<ItemOf<E> & { id: string }>>({ queryKey: keyOf(list) })
    .flatMap(([, read]) => read?.pages.flatMap(({ items }) => items) ?? [])
    .find((item) => item.id === id);
}
