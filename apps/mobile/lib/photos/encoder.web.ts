import { PHOTO_LIMITS } from '@buddy/core';
import { heldBlob } from './browser/blobs';
import type { DecodeRequest } from './browser/messages';
import { ask, restWorker, startHeicWorker, takeWorker } from './browser/workers';
import type { DecodedPicture, PictureHeader, Size } from './picture';
import { PhotoRefusal } from './refusal';

async function decodeIn(
  worker: Worker,
  request: DecodeRequest,
  finish: (worker: Worker) => void,
): Promise<DecodedPicture | null> {
  const size = await ask<Size | null>(worker, { call: 'decode', ...request }).catch((error: unknown) => {
    worker.terminate();
    throw error;
  });
  if (!size) {
    finish(worker);
    return null;
  }
  return {
    size,
    toJpeg: (target, quality) => ask(worker, { call: 'encode', size: target, quality }),
    release: () => finish(worker),
  };
}

/** The web's encoder: the browser's own codecs, off the main thread. */
export async function decodePicture(uri: string, header: PictureHeader): Promise<DecodedPicture> {
  const request = { file: heldBlob(uri), header, edge: PHOTO_LIMITS.longestEdge };
  let picture = await decodeIn(takeWorker(), request, restWorker);
  // Only Safari reads HEIC itself. WebAssembly memory never shrinks, so that worker is not kept.
  if (header.format === 'heic')
    picture ??= await decodeIn(startHeicWorker(), request, (used) => used.terminate());
  if (!picture) throw new PhotoRefusal({ cause: 'undecodable' });
  return picture;
}
