import { walkPhase, type Notice } from '@buddy/core';

export type NoticeState = ReturnType<typeof walkPhase> | 'cancelled';
export type NoticeSection = 'upcoming' | 'past';

export function noticeState(notice: Notice, now: number): NoticeState {
  return notice.status === 'cancelled' ? 'cancelled' : walkPhase(notice, now);
}

export function isPast(state: NoticeState): boolean {
  return state === 'over' || state === 'cancelled';
}

/**
 * The two lists as they stand now, however long ago they were read: an own walk that has ended joins Past,
 * and a neighbour's is dropped.
 */
export function sortIntoSections(
  read: Record<NoticeSection, Notice[]>,
  ownerId: string,
  now: number,
): Record<NoticeSection, Notice[]> {
  const alreadyPast = new Set(read.past.map(({ id }) => id));
  const listed = read.upcoming.filter(({ id }) => !alreadyPast.has(id));
  const hasEnded = (notice: Notice): boolean => isPast(noticeState(notice, now));
  const justEnded = listed.filter((notice) => notice.ownerId === ownerId && hasEnded(notice));
  return {
    upcoming: listed.filter((notice) => !hasEnded(notice)),
    past: [...justEnded, ...read.past].sort((a, b) => b.startsAt.localeCompare(a.startsAt)),
  };
}
