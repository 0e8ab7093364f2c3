import { photosApi, type Photo, type UploadFields } from '@buddy/core';
import { ApiError } from '@/lib/api/api-error';
import { endpointUrl } from '@/lib/api/client';
import { bearer, currentToken } from '@/lib/api/credentials';
import { readReply } from '@/lib/api/read-reply';
import { createGate } from './gate';
import { postFile } from './transfer';
import type { Transfer } from './transfer-types';

/** An upload may take as long as it needs, but not this long with no sign of life. */
export const STALL_MS = 30_000;

// Five at once would share a weak signal so thinly that each looked stalled.
const withConnection = createGate(2);

interface Upload extends Pick<Transfer, 'uri' | 'signal' | 'onProgress'> {
  /** Repeating a `clientId` returns the photo that the server already has. */
  fields: Required<UploadFields>;
}

async function send({ signal, onProgress, ...upload }: Upload): Promise<Photo> {
  if (signal.aborted) throw new ApiError('unreachable');
  const attempt = new AbortController();
  const stop = (): void => attempt.abort();
  let stall = setTimeout(stop, STALL_MS);
  signal.addEventListener('abort', stop);

  const token = currentToken();
  const reply = await postFile({
    ...upload,
    url: endpointUrl(photosApi.upload),
    headers: bearer(token),
    signal: attempt.signal,
    onProgress(fraction) {
      clearTimeout(stall);
      stall = setTimeout(stop, STALL_MS);
      onProgress(fraction);
    },
  })
    .catch(() => Promise.reject(new ApiError('unreachable')))
    .finally(() => {
      clearTimeout(stall);
      signal.removeEventListener('abort', stop);
    });
  return readReply(reply.status, reply.body, token);
}

/** Sends an optimized file, and fails with an `ApiError` like any other call. */
export function uploadPhoto(upload: Upload): Promise<Photo> {
  return withConnection(() => send(upload));
}
