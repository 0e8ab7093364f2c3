import { decodePicture } from './encoder';
import { createGate } from './gate';
import { type InspectedFile, inspectFile } from './inspect';
import { discardFile, keepJpeg } from './local-files';
import type { Size } from './picture';
import { fitToLimits } from './policy';
import { PhotoRefusal } from './refusal';

const DECODED_AT_ONCE = 2;
/** A picture with more pixels is decoded alone. */
const LARGE_PIXELS = 24_000_000;

const withMemory = createGate(DECODED_AT_ONCE);

export interface OptimizedPhoto extends Size {
  /** A temporary file, which the caller discards. */
  uri: string;
  bytes: number;
  originalBytes: number;
  quality: number;
}

async function convert(uri: string, file: InspectedFile, signal: AbortSignal): Promise<OptimizedPhoto> {
  if (signal.aborted) throw new Error('The photo was removed');
  const picture = await decodePicture(uri, file);
  try {
    const { jpeg, ...fitted } = await fitToLimits(picture, signal);
    return { ...fitted, uri: keepJpeg(jpeg), bytes: jpeg.length, originalBytes: file.bytes };
  } finally {
    picture.release();
  }
}

/**
 * Turns a picked file into an upright JPEG within the limits and with no metadata, or rejects with a
 * `PhotoRefusal`. Either way the picker's copy of the original is gone afterwards.
 */
export async function optimizePhoto(uri: string, signal: AbortSignal): Promise<OptimizedPhoto> {
  try {
    const file = await inspectFile(uri);
    const places = file.width * file.height > LARGE_PIXELS ? DECODED_AT_ONCE : 1;
    return await withMemory(() => convert(uri, file, signal), places);
  } catch (error) {
    throw error instanceof PhotoRefusal ? error : new PhotoRefusal({ cause: 'unreadable' }, error);
  } finally {
    discardFile(uri);
  }
}
