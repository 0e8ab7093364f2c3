import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactElement } from 'react';
import { PendingView } from '@/components/ui/StateView';
import { useAccountQuery } from '@/hooks/use-account';
import { useTokenRenewal } from '@/hooks/use-token-renewal';
import { createQueryClient, openAccountCache } from '@/lib/cache/account-cache';
import { useSession } from '@/stores/session';
import { EmbeddedConsole } from './moderation/embedded-console';
import { RootNavigator } from './navigation/RootNavigator';

function Guest(): ReactElement {
  const [client] = useState(createQueryClient);
  return (
    <QueryClientProvider client={client}>
      <RootNavigator account={null} />
    </QueryClientProvider>
  );
}

function LoadedAccount(): ReactElement {
  const account = useAccountQuery();
  useTokenRenewal();
  return account.data ? <RootNavigator account={account.data} /> : <PendingView query={account} />;
}

function Member({ accountId }: { accountId: string }): ReactElement {
  const [cache] = useState(() =>
    openAccountCache(accountId, () => useSession.getState().accountId === accountId),
  );
  return (
    <PersistQueryClientProvider {...cache}>
      <LoadedAccount />
    </PersistQueryClientProvider>
  );
}

/** Each account gets a query cache and a navigator of its own, so nothing of one can show in another. */
export function SessionGate(): ReactElement {
  const accountId = useSession((session) => session.accountId);
  if (EmbeddedConsole) return <EmbeddedConsole />;
  return accountId ? <Member key={accountId} accountId={accountId} /> : <Guest />;
}
