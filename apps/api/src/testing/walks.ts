import { noticesApi, type NoticeInput } from '@buddy/core';
import { HOUR_MS } from '../lib/clock';
import { pointAt } from './factories';
import type { TestOwner } from './server';

// Fixed, so that two walks can be exactly back to back.
const LOADED_AT = Date.now();

export function walkInput(
  owner: Pick<TestOwner, 'dog'>,
  hoursAhead: number,
  changes: Partial<NoticeInput> = {},
) {
  return {
    dogId: owner.dog.id,
    startsAt: new Date(LOADED_AT + hoursAhead * HOUR_MS).toISOString(),
    durationMin: 60,
    point: pointAt(0.5),
    placeName: 'North gate',
    ...changes,
  };
}

export function postWalk(owner: TestOwner, hoursAhead: number, changes: Partial<NoticeInput> = {}) {
  return owner.call(noticesApi.create, { body: walkInput(owner, hoursAhead, changes) });
}

export async function listedWalks(owner: TestOwner, section: 'upcoming' | 'past' = 'upcoming') {
  return (await owner.call(noticesApi.list, { query: { section } })).items.map(({ id }) => id);
}
