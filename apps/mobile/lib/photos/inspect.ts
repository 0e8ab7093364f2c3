import { PHOTO_LIMITS } from '@buddy/core';
import { fileKind, pictureHeader } from './header';
import { jpegSegments, MARKER, pastMarker } from '@buddy/core/jpeg';
import { fileSize, readFile } from './local-files';
import type { PictureHeader } from './picture';
import { PhotoRefusal } from './refusal';

/** Enough for nearly every header. Only a file that hides its size further in is read whole. */
const OPENING_BYTES = 128 * 1024;

export interface InspectedFile extends PictureHeader {
  bytes: number;
}

/** Phones decode half a JPEG without complaint, and fill the rest with grey. */
async function isCutShort(uri: string, bytes: number): Promise<boolean> {
  const [first, second] = await readFile(uri, bytes - 2, bytes);
  if (first === 0xff && second === MARKER.endOfImage) return false;
  // Some cameras put more after the picture, such as a motion photo's video.
  const whole = await readFile(uri, 0, bytes);
  const scan = jpegSegments(whole).find(({ marker }) => marker === MARKER.scan);
  return !scan || pastMarker(whole, MARKER.endOfImage, scan.end) === null;
}

/** Measures a picked file without decoding it, and refuses what cannot become a photo. */
export async function inspectFile(uri: string): Promise<InspectedFile> {
  const bytes = fileSize(uri);
  if (bytes === 0) throw new PhotoRefusal({ cause: 'empty' });

  const opening = await readFile(uri, 0, Math.min(bytes, OPENING_BYTES));
  const kind = fileKind(opening);
  if (kind === 'pdf' || kind === 'video' || kind === 'unsupported') throw new PhotoRefusal({ cause: kind });
  if (bytes > PHOTO_LIMITS.originalBytes) throw new PhotoRefusal({ cause: 'tooManyBytes', bytes });

  const header = pictureHeader(kind, opening) ?? pictureHeader(kind, await readFile(uri, 0, bytes));
  if (!header) throw new PhotoRefusal({ cause: 'broken' });
  const pixels = header.width * header.height;
  if (pixels > PHOTO_LIMITS.originalPixels) throw new PhotoRefusal({ cause: 'tooManyPixels', pixels });
  if (kind === 'jpeg' && (await isCutShort(uri, bytes))) throw new PhotoRefusal({ cause: 'broken' });
  return { ...header, bytes };
}
