import type { AccountChange } from '@buddy/core';
import { describeError } from '@/lib/i18n/describe-error';
import { showToast } from '@/stores/toast';
import { useAccount, useChangeAccount } from './use-account';

export type AlertToggle = Exclude<keyof AccountChange, 'nickname'>;

/** The switch moves at once, and moves back if the change cannot be saved. */
export function useAlertToggle(name: AlertToggle): { value: boolean; onChange: (value: boolean) => void } {
  const account = useAccount();
  const { mutate, isPending, variables } = useChangeAccount();
  return {
    value: (isPending ? variables[name] : undefined) ?? account[name],
    onChange: (value) => mutate({ [name]: value }, { onError: (error) => showToast(describeError(error)) }),
  };
}
