import type { Page, PageQuery } from '@buddy/core';
import { Refusal } from '../lib/refusal';
import type { Context, Viewer } from './context';

// Positions are padded, since even a cursor's length could tell of a cell or a distance.
const POSITION_LENGTH = 96;

export interface Pager<Position> {
  /** Where the previous page ended. */
  after: Position | undefined;
  /** How many rows to ask for: one more than the page, to learn whether another follows. */
  rowLimit: number;
  page<Row, Item>(rows: Row[], positionOf: (row: Row) => Position, toItem: (row: Row) => Item): Page<Item>;
}

/** Keyset paging with encrypted cursors, each good for one viewer and one list. A position travels as JSON. */
export function openPager<Position extends (string | number | boolean)[]>(
  { keys }: Context,
  viewer: Viewer,
  list: string,
  { cursor, limit }: PageQuery,
): Pager<Position> {
  const scope = `cursor ${viewer.id} ${list}`;
  const position = cursor === undefined ? undefined : keys.unseal(scope, cursor);
  if (position === null) {
    throw new Refusal('invalid_input', 'cursor: it does not belong to this list. Start from the first page.');
  }

  return {
    after: position === undefined ? undefined : (JSON.parse(position) as Position),
    rowLimit: limit + 1,
    page(rows, positionOf, toItem) {
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      return {
        items: rows.slice(0, limit).map(toItem),
        nextCursor: last ? keys.seal(scope, JSON.stringify(positionOf(last)).padEnd(POSITION_LENGTH)) : null,
      };
    },
  };
}
