import {
  cellsInRange,
  NEARBY_LIMITS,
  publicDistanceKm,
  tagKey,
  type CellInRange,
  type NearbyDog,
  type NearbyFilters,
  type NearbySummary,
  type Page,
  type PageQuery,
} from '@buddy/core';
import { and, arrayContains, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { dogs } from '../db/schema';
import { Refusal } from '../lib/refusal';
import type { Context, Viewer } from './context';
import { DOG_REF } from './dog-ref';
import { openPager } from './paging';
import { storedTagKeys } from './tag-keys';
import { dogIsShown } from './visibility';

function cellsAround({ homeCell }: Viewer): CellInRange[] {
  if (homeCell === null) throw new Refusal('profile_incomplete', 'Set your home to see who is nearby.');
  return cellsInRange(homeCell);
}

function nearest(
  viewer: Viewer,
  filters: NearbyFilters,
  cells: CellInRange[],
  limit: number,
  afterId?: string,
): SQL {
  const matches = and(
    sql`${dogs.cell} = ring.cell`,
    ne(dogs.ownerId, viewer.id),
    dogIsShown(viewer.id),
    afterId ? sql`(ring.place > 1 or ${dogs.id} > ${afterId})` : undefined,
    filters.size.length > 0 ? inArray(dogs.size, filters.size) : undefined,
    filters.pace.length > 0 ? inArray(dogs.walkPace, filters.pace) : undefined,
    filters.length.length > 0 ? inArray(dogs.walkLength, filters.length) : undefined,
    filters.tag.length > 0 ? arrayContains(dogs.tagKeys, storedTagKeys(filters.tag)) : undefined,
  );
  return sql`(
    select ring.place, found.id, found.tags
    from unnest(${sql.param(cells.map(({ cell }) => cell))}::bigint[]) with ordinality ring(cell, place)
    cross join lateral (select id, tags from ${dogs} where ${matches} order by id limit ${limit}) found
    order by ring.place, found.id limit ${limit}
  ) nearest`;
}

export async function listNearby(
  context: Context,
  viewer: Viewer,
  query: NearbyFilters & PageQuery,
): Promise<Page<NearbyDog>> {
  const pager = openPager<[place: number, id: string]>(context, viewer, `nearby ${viewer.homeCell}`, query);
  const [skipped = 0, afterId] = pager.after ?? [];
  const cells = cellsAround(viewer).slice(skipped);
  const rows = await context.db
    .select({
      ...DOG_REF,
      ownerId: dogs.ownerId,
      size: dogs.size,
      birthYear: dogs.birthYear,
      tags: dogs.tags,
      verified: sql<boolean>`${dogs.proofStatus} = 'verified'`,
      index: sql<number>`nearest.place::int - 1`,
    })
    .from(dogs)
    .innerJoin(nearest(viewer, query, cells, pager.rowLimit, afterId), eq(dogs.id, sql`nearest.id`))
    .orderBy(sql`nearest.place`, dogs.id);
  return pager.page(
    rows,
    ({ index, id }) => [skipped + index, id],
    ({ index, ...dog }) => ({ ...dog, distanceKm: publicDistanceKm(cells[index]?.metres ?? 0) ?? 0 }),
  );
}

export async function summarizeNearby(
  context: Context,
  viewer: Viewer,
  filters: NearbyFilters,
): Promise<NearbySummary> {
  const { rows } = await context.db.execute<{ tags: string[] }>(
    sql`select tags from ${nearest(viewer, filters, cellsAround(viewer), NEARBY_LIMITS.summaryDogs)}`,
  );
  const counts = new Map<string, { tag: string; count: number }>();
  for (const tag of rows.flatMap(({ tags }) => tags)) {
    const entry = counts.get(tagKey(tag)) ?? { tag, count: 0 };
    counts.set(tagKey(tag), { ...entry, count: entry.count + 1 });
  }
  const tags = [...counts.values()].sort((a, b) => b.count - a.count).slice(0, NEARBY_LIMITS.summaryTags);
  return { count: rows.length, tags };
}
