import { useEffect, useState } from 'react';
import { useServerInfoQuery } from './use-server-info';

const LOAD_TIMEOUT_MS = 15_000;

/** Undefined until the server has answered, or failed to. */
export function useMapboxToken(): string | null | undefined {
  const { data, isFetched } = useServerInfoQuery();
  return data || isFetched ? (data?.mapboxToken ?? null) : undefined;
}

interface StreetMapState {
  /** Null while the approximate map stands in. */
  token: string | null;
  loading: boolean;
  /** Present after a failure, when there is a street map to go back to. */
  retry?: () => void;
  onLoaded: () => void;
  onError: (fatal: boolean) => void;
}

export function useStreetMap(token: string | null): StreetMapState {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const loading = token !== null && status === 'loading';

  useEffect(() => {
    if (!loading) return;
    const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [loading]);

  return {
    token: status === 'failed' ? null : token,
    loading,
    retry: status === 'failed' ? () => setStatus('loading') : undefined,
    onLoaded: () => setStatus((before) => (before === 'loading' ? 'loaded' : before)),
    onError: (fatal) => setStatus((before) => (fatal || before === 'loading' ? 'failed' : before)),
  };
}
