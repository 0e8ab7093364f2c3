import { accountApi, type SignedIn } from '@buddy/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import { currentLanguage } from '@/lib/i18n';
import { beginSession } from '@/stores/session';

export function useSendCode(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (email: string) => api(accountApi.sendCode, { body: { email, language: currentLanguage() } }),
  });
}

/** A code is only ever asked for once the pledge has been accepted. */
export function useVerifyCode(email: string): UseMutationResult<SignedIn, Error, string> {
  return useMutation({
    mutationFn: (code: string) => api(accountApi.verifyCode, { body: { email, code, pledgeAccepted: true } }),
    onSuccess: beginSession,
  });
}
