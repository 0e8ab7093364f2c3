import { dogsApi, nearbyApi, noticesApi, type DogProfile } from '@buddy/core';
import type { QueryClient } from '@tanstack/react-query';
import { isPages, keyOf } from './queries';

/** The ways in which a cached item can name a dog or an owner. */
interface Mentions {
  id?: string;
  dogId?: string;
  ownerId?: string;
  owner?: { id: string } | null;
}

function dropFromLists(client: QueryClient, isGone: (item: Mentions) => boolean): void {
  for (const { queryKey, state } of client.getQueryCache().getAll()) {
    if (!isPages(state.data)) continue;
    const pages = state.data.pages.map((page) => ({
      ...page,
      items: page.items.filter((item) => !isGone(item as Mentions)),
    }));
    // The list is no newer than it was, and its offline banner must not say so.
    client.setQueryData(queryKey, { ...state.data, pages }, { updatedAt: state.dataUpdatedAt });
  }
}

/** After a block: takes an owner out of every cached list and page at once, then reads everything again. */
export function forgetOwner(client: QueryClient, ownerId: string): void {
  const isTheirs = (item?: Mentions): boolean => (item?.ownerId ?? item?.owner?.id) === ownerId;
  dropFromLists(client, isTheirs);
  void client.resetQueries({ predicate: ({ state }) => isTheirs(state.data as Mentions | undefined) });
  void client.invalidateQueries();
}

/** After a dog is deleted or found to be gone: takes it out of every cached list and other dog's page. */
export function forgetDog(client: QueryClient, dogId: string): void {
  dropFromLists(client, (item) => item.id === dogId || item.dogId === dogId);
  client.setQueriesData<DogProfile | null>({ queryKey: keyOf(dogsApi.profile) }, (dog) => {
    if (dog?.id === dogId) return null;
    if (!dog?.otherDogs.some(({ id }) => id === dogId)) return undefined;
    return { ...dog, otherDogs: dog.otherDogs.filter(({ id }) => id !== dogId) };
  });
  void client.invalidateQueries({ queryKey: keyOf(nearbyApi.summary) });
}

/** After the home moves: drops everything that was measured from the old one. */
export function forgetNeighbourhood(client: QueryClient): void {
  for (const endpoint of [nearbyApi.list, nearbyApi.summary, dogsApi.profile, noticesApi.list]) {
    void client.resetQueries({ queryKey: keyOf(endpoint) });
  }
  void client.invalidateQueries();
}
