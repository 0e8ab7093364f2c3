import {
  NEARBY_LIMITS,
  publicDistanceKm,
  tagKey,
  type NearbyDog,
  type NearbyFilters,
  type NearbySummary,
  type Page,
  type PageQuery,
} from '@buddy/core';
import { Refusal } from '../lib/refusal';
import type { Context, Viewer } from './context';
import { countSpellings } from './nearby-listings';
import { cellByCell, sweep, walk, type Found, type Search } from './nearby-search';
import { openPager } from './paging';

// In a town the first page lies this close, among some 20 cells, and the other 700 need not be worked out.
const CLOSE_BY_M = 500;

/** `crowded` spares later pages a sweep that would find too many dogs again. */
type Position = [metres: number, cell: number, id: string, crowded: boolean];

function homeOf({ homeCell }: Viewer): number {
  if (homeCell === null) throw new Refusal('profile_incomplete', 'Set your home to see who is nearby.');
  return homeCell;
}

/** Tries the likeliest way first. A tag usually leaves few dogs, and no tag usually leaves a page close by. */
async function findPage(search: Search, crowded: boolean): Promise<{ found: Found[]; crowded: boolean }> {
  if (!search.after && search.filters.tag.length === 0) {
    const closeBy = await walk(search, CLOSE_BY_M);
    if (closeBy.length === search.rowLimit) return { found: closeBy, crowded: true };
  }
  const swept = crowded ? null : await sweep(search);
  return { found: swept ?? (await walk(search)), crowded: swept === null };
}

function toNearbyDog({ metres, card }: Found): NearbyDog {
  const [, id, name, objectKey, thumbhash, ownerId, size, birthYear, tags, verified] = card;
  const distanceKm = publicDistanceKm(metres) ?? 0;
  return { id, name, photo: { objectKey, thumbhash }, ownerId, size, birthYear, tags, distanceKm, verified };
}

/** Ordered by metres between cell centres, then by cell, then by id. */
export async function listNearby(
  context: Context,
  viewer: Viewer,
  query: NearbyFilters & PageQuery,
): Promise<Page<NearbyDog>> {
  const home = homeOf(viewer);
  const { after, rowLimit, page } = openPager<Position>(context, viewer, `nearby ${home}`, query);
  const place = after && { metres: after[0], cell: after[1], id: after[2] };
  const search = { db: context.db, viewerId: viewer.id, home, filters: query, after: place, rowLimit };
  const { found, crowded } = await findPage(search, after?.[3] ?? false);
  return page(found, ({ metres, cell, id }) => [metres, cell, id, crowded], toNearbyDog);
}

export async function summarizeNearby(
  { db }: Context,
  viewer: Viewer,
  filters: NearbyFilters,
): Promise<NearbySummary> {
  const runs = cellByCell(homeOf(viewer));
  const spellings = await countSpellings({
    db,
    viewerId: viewer.id,
    filters,
    runs,
    rowLimit: NEARBY_LIMITS.summaryDogs,
  });
  const tags = new Map<string, { tag: string; count: number }>();
  for (const { tag, count } of spellings) {
    if (tag === null) continue;
    const key = tagKey(tag);
    const commoner = tags.get(key);
    if (commoner) commoner.count += count;
    else tags.set(key, { tag, count });
  }
  return {
    count: spellings.find(({ tag }) => tag === null)?.count ?? 0,
    tags: [...tags.values()].sort((a, b) => b.count - a.count).slice(0, NEARBY_LIMITS.summaryTags),
  };
}
