import { useEffect, useState } from 'react';
import { useServerInfo } from './use-server-info';

const LOAD_TIMEOUT_MS = 15_000;

interface StreetMapState {
  /** Null while the approximate map stands in. */
  token: string | null;
  loading: boolean;
  /** Present after a failure, when there is a street map to go back to. */
  retry?: () => void;
  onLoaded: () => void;
  onError: (fatal: boolean) => void;
}

export function useStreetMap(): StreetMapState {
  const token = useServerInfo()?.mapboxToken ?? null;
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
