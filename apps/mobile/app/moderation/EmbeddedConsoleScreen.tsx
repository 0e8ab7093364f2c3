import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Console } from '@/components/moderation/Console';
import { Spinner } from '@/components/ui/StateView';
import { useLentSession } from '@/hooks/use-lent-session';
import { createQueryClient } from '@/lib/cache/account-cache';

/** The console alone, under the phone's own header. What it reads stays in memory. */
export function EmbeddedConsoleScreen(): ReactElement {
  const [client] = useState(createQueryClient);
  const signedIn = useLentSession();
  return <QueryClientProvider client={client}>{signedIn ? <Console /> : <Spinner />}</QueryClientProvider>;
}
