import { blocksApi, reportsApi, type BlockedOwner, type ReportInput, type ReportSubject } from '@buddy/core';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '@/lib/api/client';
import { forgetOwner } from '@/lib/cache/forget';
import { endpointPages, KEEP_OFFLINE } from '@/lib/cache/queries';
import { showToast } from '@/stores/toast';

type Grounds = Pick<ReportInput, 'reason' | 'detail'>;

export function useBlockedOwners(): UseInfiniteQueryResult<BlockedOwner[]> {
  return useInfiniteQuery({ ...endpointPages(blocksApi.list, { query: {} }), ...KEEP_OFFLINE });
}

/** Blocks an owner. Given grounds, it reports them too. */
export function useHideOwner(
  subject: ReportSubject,
  onHidden: () => void,
): UseMutationResult<void, Error, Grounds | null> {
  const { t } = useTranslation();
  const client = useQueryClient();
  const userId = subject.targetUserId;
  return useMutation({
    async mutationFn(grounds: Grounds | null) {
      if (grounds) await api(reportsApi.send, { body: { ...subject, ...grounds } });
      else await api(blocksApi.add, { body: { userId } });
    },
    // Not passed to `mutate`, which would skip it if a live update had already taken the owner off the screen.
    onSuccess(_reply, grounds) {
      onHidden();
      forgetOwner(client, userId);
      showToast(t(grounds ? 'safety.reported' : 'safety.blocked'));
    },
  });
}

export function useUnblock(): UseMutationResult<void, Error, BlockedOwner> {
  const { t } = useTranslation();
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ userId }: BlockedOwner) => api(blocksApi.remove, { params: { userId } }),
    async onSuccess(_reply, { nickname }) {
      await client.invalidateQueries();
      showToast(t('safety.unblocked', { nickname }));
    },
  });
}
