import { accountApi } from '@buddy/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import { endSession } from '@/stores/session';
import { useAccount } from './use-account';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { id } = useAccount();
  return useMutation({
    mutationFn: () => api(accountApi.remove),
    // Another call can meet the deleted account, and end the session, before this one's reply arrives.
    onSuccess: () => endSession('deleted', id),
  });
}
