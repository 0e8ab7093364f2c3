import { accountApi, type Account, type AccountChange } from '@buddy/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '@/lib/api/client';
import { endpointQuery, KEEP_OFFLINE, keyOf } from '@/lib/cache/queries';

export function useAccountQuery(): UseQueryResult<Account> {
  return useQuery({ ...endpointQuery(accountApi.read), ...KEEP_OFFLINE });
}

/** For screens behind sign-in, which are shown only once the account has loaded. */
export function useAccount(): Account {
  const { data } = useAccountQuery();
  if (!data) throw new Error('useAccount was called before the account had loaded');
  return data;
}

export function useChangeAccount(): UseMutationResult<Account, Error, AccountChange> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body: AccountChange) => api(accountApi.change, { body }),
    onSuccess: (account) => client.setQueryData(keyOf(accountApi.read), account),
    // Changes reach the server in the order in which they were made.
    scope: { id: 'account' },
  });
}
