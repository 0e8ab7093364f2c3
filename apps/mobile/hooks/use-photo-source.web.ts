import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';
import { bearer, currentToken } from '@/lib/api/credentials';

async function download(uri: string, signal: AbortSignal): Promise<ImageSource> {
  const response = await fetch(uri, { headers: bearer(currentToken()), signal });
  if (!response.ok) throw new Error(`The photo was refused with status ${response.status}`);
  const blob = await response.blob();
  signal.throwIfAborted();
  const address = URL.createObjectURL(blob);
  signal.addEventListener('abort', () => URL.revokeObjectURL(address));
  return { uri: address };
}

/**
 * Given headers, expo-image would fetch the photo itself and never free it, so every card scrolled past and
 * every proof would stay in the page, also after sign-out.
 */
export function usePhotoSource(uri: string): ImageSource | undefined {
  const [loaded, setLoaded] = useState<{ uri: string; source: ImageSource }>();
  useEffect(() => {
    const showing = new AbortController();
    download(uri, showing.signal).then(
      (source) => setLoaded({ uri, source }),
      // The placeholder stays.
      () => undefined,
    );
    return () => {
      showing.abort();
      setLoaded(undefined);
    };
  }, [uri]);
  return loaded?.uri === uri ? loaded.source : undefined;
}
