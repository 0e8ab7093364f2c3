import { NEARBY_LIMITS, type DogSize, type PhotoRef, type ProofStatus } from '@buddy/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { onlyRow, preparedOnce, type Db } from '../db/database';
import { dogs, dogTags } from '../db/schema';
import { dogIsShown } from './visibility';

export const BEFORE_EVERY_ID = '00000000-0000-0000-0000-000000000000';

/** The values of the queries' placeholders. The lists other than `tagKeys` are array literals. */
export type Search = Record<'viewerId' | 'cells' | 'afterId' | 'sizes' | 'paces' | 'lengths', string> & {
  tagKeys: string[];
  firstTagKey: string | undefined;
};

/** `place` counts the search's cells from 1. */
export type NearbyRow = [
  place: number,
  id: string,
  name: string,
  photo: PhotoRef,
  ownerId: string,
  size: DogSize,
  birthYear: number,
  tags: string[],
  proofStatus: ProofStatus,
];

const given = (name: keyof Search | 'rowLimit'): SQLWrapper => sql.placeholder(name);

/** The cursor's id applies to the first cell only. */
function matchesInCell(
  { cell, size, walkPace, walkLength }: typeof dogs | typeof dogTags,
  id: SQLWrapper,
): SQL {
  return sql`${cell} = ring.cell
    and ${id} > case ring.place when 1 then ${given('afterId')}::uuid else ${BEFORE_EVERY_ID} end
    and ${size} = any(${given('sizes')})
    and ${walkPace} = any(${given('paces')})
    and ${walkLength} = any(${given('lengths')})`;
}

const isListed = sql`${dogs.ownerId} <> ${given('viewerId')} and ${dogIsShown(given('viewerId'))}`;

/** One cell's dogs by id. With tags, the first tag finds them and the dog's own keys confirm it. */
function dogsInCell(columns: SQL, tagged: boolean): SQL {
  if (!tagged) {
    return sql`select ${columns} from ${dogs} where ${matchesInCell(dogs, dogs.id)} and ${isListed} order by ${dogs.id}`;
  }
  return sql`select dog.* from ${dogTags} cross join lateral (
      select ${columns} from ${dogs}
      where ${dogs.cell} = ring.cell and ${dogs.id} = ${dogTags.dogId}
        and ${dogs.tagKeys} @> ${given('tagKeys')} and ${isListed}
      limit 1
    ) dog
    where ${dogTags.tagHash} = hashtext(${given('firstTagKey')}) and ${matchesInCell(dogTags, dogTags.dogId)}
    order by ${dogTags.dogId}`;
}

/**
 * Visits the cells nearest first, reading indexes only, and stops once it has enough dogs. So the work follows
 * the size of the page and not of the town. A lateral join passes each cell's dogs on in their own order, so
 * nothing is sorted.
 */
function walk(columns: SQL, tagged: boolean, limit: SQLWrapper): SQL {
  return sql`(
    select ring.place, found.*
    from unnest(${given('cells')}::bigint[]) with ordinality ring(cell, place)
    cross join lateral (${dogsInCell(columns, tagged)} limit ${limit}) found
    order by ring.place limit ${limit}
  ) nearest`;
}

/** Prepares a query in both its forms, and gives the one that suits a search. */
function withAndWithoutTags<Query>(
  prepare: (db: Db, tagged: boolean) => Query,
): (db: Db, search: Search) => Query {
  const plain = preparedOnce((db) => prepare(db, false));
  const tagged = preparedOnce((db) => prepare(db, true));
  return (db, { tagKeys }) => (tagKeys.length > 0 ? tagged(db) : plain(db));
}

const CARD = sql`id, name, main_photo, owner_id, size, birth_year, tags, proof_status`;

// One JSON value of bare arrays is quicker to write and read than rows or objects.
const cardsQuery = withAndWithoutTags((db, tagged) =>
  db
    .select({ cards: sql<NearbyRow[] | null>`json_agg(json_build_array(place, ${CARD}))` })
    .from(walk(CARD, tagged, given('rowLimit')))
    .prepare(`nearby_cards_${tagged}`),
);

const tagsQuery = withAndWithoutTags((db, tagged) => {
  const nearest = walk(sql`id, tags`, tagged, sql.raw(String(NEARBY_LIMITS.summaryDogs)));
  return db
    .select({ tag: sql<string | null>`tag`, count: sql<number>`count(*)::int` })
    .from(sql`(select unnest(array_append(tags, null)) tag from ${nearest}) worn`)
    .groupBy(sql`tag`)
    .orderBy(sql`count(*) desc, tag`)
    .prepare(`nearby_tags_${tagged}`);
});

export async function findCards(db: Db, search: Search, rowLimit: number): Promise<NearbyRow[]> {
  return onlyRow(await cardsQuery(db, search).execute({ ...search, rowLimit })).cards ?? [];
}

/** A row for each spelling of a tag, commonest first. The null tag, added to every dog, counts the dogs. */
export function countSpellings(db: Db, search: Search): Promise<{ tag: string | null; count: number }[]> {
  return tagsQuery(db, search).execute(search);
}
