import { accountApi, noticesApi, type Badges, type Notice } from '@buddy/core';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { nullIfGone } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';
import { cachedItem } from '@/lib/cache/cached-item';
import { endpointPages, KEEP_OFFLINE, keyOf } from '@/lib/cache/queries';
import type { NoticeSection } from '@/lib/notices/sections';
import { useBadges } from './use-badges';

/** How often a screen checks whether a walk has started or ended. */
export const WALK_CLOCK_MS = 5000;

export function useNoticeList(section: NoticeSection): UseInfiniteQueryResult<Notice[]> {
  return useInfiniteQuery({ ...endpointPages(noticesApi.list, { query: { section } }), ...KEEP_OFFLINE });
}

/** Opens at once on what the lists hold, also offline. Null once the notice is gone. */
export function useNotice(id: string): UseQueryResult<Notice | null> {
  const client = useQueryClient();
  const lists = { queryKey: keyOf(noticesApi.list) };
  return useQuery({
    queryKey: keyOf(noticesApi.read, { params: { id } }),
    async queryFn() {
      const notice = await api(noticesApi.read, { params: { id } }).catch(nullIfGone);
      if (!notice) void client.invalidateQueries(lists);
      return notice;
    },
    initialData: () => cachedItem(client, noticesApi.list, id),
    initialDataUpdatedAt: () => client.getQueryCache().find({ ...lists, exact: false })?.state.dataUpdatedAt,
    staleTime: 0,
  });
}

/** While the screen is in view, clears the tab's badge and fetches the notices that it counted. */
export function useSeeingNotices(): void {
  const client = useQueryClient();
  const unseen = useBadges().notices;
  const focused = useIsFocused();
  const { mutate } = useMutation({
    mutationFn: () => api(noticesApi.markSeen),
    onSuccess() {
      client.setQueryData<Badges>(keyOf(accountApi.badges), (badges) => badges && { ...badges, notices: 0 });
      return client.invalidateQueries({ queryKey: keyOf(noticesApi.list) });
    },
  });
  useEffect(() => {
    if (focused && unseen > 0) mutate();
  }, [focused, unseen, mutate]);
}
