import { noticesApi, type Notice } from '@buddy/core';
import { useMutation, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { sortIntoSections, type NoticeSection } from '@/lib/notices/sections';
import { useAccount } from './use-account';
import { useNoticeList, useSeeingNotices, WALK_CLOCK_MS } from './use-notices';
import { useNow } from './use-now';
import { useRefreshOnFocus } from './use-refresh-on-focus';

export interface WalkBoard {
  queries: Record<NoticeSection, UseInfiniteQueryResult<Notice[]>>;
  notices: Record<NoticeSection, Notice[]>;
  now: number;
  refresh: () => void;
  refreshing: boolean;
}

export function useWalkBoard(): WalkBoard {
  const [upcoming, past] = [useNoticeList('upcoming'), useNoticeList('past')];
  const { id } = useAccount();
  const now = useNow(WALK_CLOCK_MS);
  const pull = useMutation({ mutationFn: () => Promise.all([upcoming.refetch(), past.refetch()]) });
  useRefreshOnFocus(noticesApi.list);
  useSeeingNotices();
  return {
    queries: { upcoming, past },
    notices: sortIntoSections({ upcoming: upcoming.data ?? [], past: past.data ?? [] }, id, now),
    now,
    refresh: () => pull.mutate(),
    refreshing: pull.isPending,
  };
}
