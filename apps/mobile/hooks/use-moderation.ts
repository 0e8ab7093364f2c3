import { moderationApi, type ModerationAction, type QueuedProof, type QueuedReport } from '@buddy/core';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { failedWith } from '@/lib/api/api-error';
import { endpointPages } from '@/lib/cache/queries';
import { describeError } from '@/lib/i18n/describe-error';
import { showToast } from '@/stores/toast';

const KEEP_CURRENT = { staleTime: 0, refetchInterval: 60_000 };

/** A decision that a moderator has picked, and has yet to confirm. */
export interface Decision {
  action: ModerationAction;
  /** The owner or the dogs that it applies to. */
  name: string;
  send: (note: string) => Promise<void>;
}

export function useReportQueue(handled: boolean, enabled: boolean): UseInfiniteQueryResult<QueuedReport[]> {
  return useInfiniteQuery({
    ...endpointPages(moderationApi.reports, { query: { handled } }),
    ...KEEP_CURRENT,
    enabled,
  });
}

export function useProofQueue(handled: boolean, enabled: boolean): UseInfiniteQueryResult<QueuedProof[]> {
  return useInfiniteQuery({
    ...endpointPages(moderationApi.proofs, { query: { handled } }),
    ...KEEP_CURRENT,
    enabled,
  });
}

/** `onOver` follows a success, and also a refusal that trying again would not change. */
export function useDecide(
  { action, send }: Decision,
  onOver: () => void,
): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  const client = useQueryClient();
  return useMutation({
    mutationFn: send,
    async onSettled(_reply, error) {
      if (error && !failedWith(error, 'already_handled', 'proof_changed', 'not_found')) return;
      await client.invalidateQueries();
      showToast(error ? describeError(error) : t(`moderation.${action}.done`));
      onOver();
    },
  });
}
