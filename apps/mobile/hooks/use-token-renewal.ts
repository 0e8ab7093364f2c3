import { accountApi } from '@buddy/core';
import { useQuery } from '@tanstack/react-query';
import { jwtDecode } from 'jwt-decode';
import { api } from '@/lib/api/client';
import { useSession } from '@/stores/session';

const CHECK_EVERY_MS = 10 * 60 * 1000;

async function renewIfHalfSpent(): Promise<null> {
  const held = useSession.getState().token;
  if (!held) return null;
  const { iat = 0, exp = 0 } = jwtDecode(held);
  if (Date.now() / 1000 < (iat + exp) / 2) return null;

  const { token } = await api(accountApi.renewToken);
  if (useSession.getState().token === held) useSession.setState({ token });
  return null;
}

/** As a query, the check also runs on returning to the app and on reconnecting. */
export function useTokenRenewal(): void {
  useQuery({ queryKey: ['token renewal'], queryFn: renewIfHalfSpent, refetchInterval: CHECK_EVERY_MS });
}
