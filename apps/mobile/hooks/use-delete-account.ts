import { accountApi } from '@buddy/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import { endSession } from '@/stores/session';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => api(accountApi.remove), onSuccess: () => endSession('deleted') });
}
