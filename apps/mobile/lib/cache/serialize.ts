import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { accountApi } from '@buddy/core';
import { isPages } from './queries';

type SavedQuery = PersistedClient['clientState']['queries'][number];

// At 3 bytes a character this stays under the 2 MB that Android's AsyncStorage can read back.
const CACHE_CHARACTERS = 600_000;
export const CACHE_PAGES = 5;

function asSaved(query: SavedQuery): SavedQuery {
  const { data } = query.state;
  const trimmed = isPages(data)
    ? { pages: data.pages.slice(0, CACHE_PAGES), pageParams: data.pageParams.slice(0, CACHE_PAGES) }
    : data;
  return {
    ...query,
    promise: undefined,
    state: {
      ...query.state,
      data: trimmed,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      // What comes from disk is shown at once, and always read again.
      isInvalidated: true,
    },
  };
}

/** The app cannot open without the account, and lists matter more than any one page behind them. */
function importance({ queryKey, state }: SavedQuery): number {
  if (queryKey[0] === accountApi.read.path) return 2;
  return isPages(state.data) && !String(queryKey[0]).includes(':') ? 1 : 0;
}

/** The cache as it is stored: the most useful and most recent reads that fit. */
export function serializeCache(client: PersistedClient): string {
  const ranked = [...client.clientState.queries].sort(
    (a, b) => importance(b) - importance(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  let room = CACHE_CHARACTERS;
  const queries = ranked.map(asSaved).filter((query) => {
    const size = JSON.stringify(query).length + 1;
    if (size > room) return false;
    room -= size;
    return true;
  });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
