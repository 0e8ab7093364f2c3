import { requestsApi, type FriendRequest } from '@buddy/core';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { isOutage } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';
import { endpointPages, KEEP_OFFLINE } from '@/lib/cache/queries';
import { readRequestsAgain } from '@/lib/chat/live-cache';
import { describeError } from '@/lib/i18n/describe-error';
import { showToast } from '@/stores/toast';

type Answer = 'accept' | 'decline' | 'withdraw';

export function useRequests(box: 'incoming' | 'outgoing'): UseInfiniteQueryResult<FriendRequest[]> {
  return useInfiniteQuery({ ...endpointPages(requestsApi.list, { query: { box } }), ...KEEP_OFFLINE });
}

/** A failure is told in a toast, since the request that it concerns may have gone from the screen. */
export function useAnswerRequest(
  id: string,
  onAnswered?: (request: FriendRequest) => void,
): UseMutationResult<FriendRequest, Error, Answer> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (answer: Answer) => api(requestsApi[answer], { params: { id } }),
    onSuccess: (request) => onAnswered?.(request),
    onError: (error) => showToast(describeError(error)),
    onSettled: (_request, error) => (isOutage(error) ? undefined : readRequestsAgain(client)),
  });
}
