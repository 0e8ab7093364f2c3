// Two ways to find the nearest dogs, each with work that is bounded however large the town is.
import {
  cellCentre,
  cellsInRange,
  metresBetween,
  nearestFirst,
  runsInRange,
  type CellInRange,
  type CellRun,
  type NearbyFilters,
} from '@buddy/core';
import type { Db } from '../db/database';
import { readCards, type ListedCard } from './nearby-listings';

// Reading this many cards costs about as much as walking to a page of them.
const MOST_SWEPT = 128;

export interface Search {
  db: Db;
  viewerId: string;
  home: number;
  filters: NearbyFilters;
  /** The last dog of the page before. */
  after?: Place;
  rowLimit: number;
}

export interface Place extends CellInRange {
  id: string;
}

export interface Found extends Place {
  card: ListedCard;
}

function inListOrder(a: Place, b: Place): number {
  return nearestFirst(a, b) || Number(a.id > b.id) - Number(a.id < b.id);
}

function locate(home: number, cards: ListedCard[]): Found[] {
  const centre = cellCentre(home);
  return cards.map((card) => {
    const [cell, id] = card;
    return { metres: metresBetween(centre, cellCentre(cell)), cell, id, card };
  });
}

/** The cells from the cursor's on, nearest first, each as a run of its own. */
export function cellByCell(home: number, radiusM?: number, after?: Place): CellRun[] {
  const cells = cellsInRange(home, radiusM).filter((cell) => !after || nearestFirst(cell, after) >= 0);
  return cells.map(({ cell }) => [cell, cell]);
}

/** Visits the cells nearest first, and stops when it has enough dogs. Quick where many pass the filters. */
export async function walk(search: Search, radiusM?: number): Promise<Found[]> {
  const { db, viewerId, home, filters, after, rowLimit } = search;
  const runs = cellByCell(home, radiusM, after);
  return locate(home, await readCards({ db, viewerId, filters, runs, afterId: after?.id, rowLimit }));
}

/** Reads the whole circle row by row and sorts it. Quick where few pass the filters; null where too many do. */
export async function sweep(search: Search): Promise<Found[] | null> {
  const { db, viewerId, home, filters, after, rowLimit } = search;
  const cards = await readCards({ db, viewerId, filters, runs: runsInRange(home), rowLimit: MOST_SWEPT + 1 });
  if (cards.length > MOST_SWEPT) return null;
  return locate(home, cards)
    .filter((dog) => !after || inListOrder(dog, after) > 0)
    .sort(inListOrder)
    .slice(0, rowLimit);
}
