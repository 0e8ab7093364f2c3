import { PHOTO_LIMITS } from '@buddy/core';
import type { Bytes } from '@buddy/core/bytes';
import { withoutMetadata } from '@buddy/core/jpeg';
import { type DecodedPicture, longestEdge, scaledDown, type Size } from './picture';

const USUAL_QUALITY = 0.8;
const LOWEST_QUALITY = 0.5;
const LOWER_QUALITIES = [0.75, 0.7, 0.65, 0.6, 0.55, LOWEST_QUALITY];

/** Leaves room for the multipart envelope, so that the whole request is within the limit too. */
const BYTE_BUDGET = PHOTO_LIMITS.bytes - 1000;

/** Bytes fall more slowly than area, so a shrink aims a little low to need only one try. */
const SHRINK_MARGIN = 0.95;

export interface FittedJpeg extends Size {
  jpeg: Bytes;
  quality: number;
}

function fits({ jpeg }: FittedJpeg): boolean {
  return jpeg.length <= BYTE_BUDGET;
}

/** Bisects `qualities`, best first. When none fits, it gives the try at the lowest. */
async function bestOf(
  qualities: readonly number[],
  encode: (quality: number) => Promise<FittedJpeg>,
): Promise<FittedJpeg> {
  const middle = Math.floor((qualities.length - 1) / 2);
  const tried = await encode(qualities[middle] ?? LOWEST_QUALITY);
  const remaining = fits(tried) ? qualities.slice(0, middle) : qualities.slice(middle + 1);
  if (remaining.length === 0) return tried;
  const next = await bestOf(remaining, encode);
  return fits(tried) && !fits(next) ? tried : next;
}

/** The best JPEG within the limits: quality gives way first, and size only after that. */
export async function fitToLimits(picture: DecodedPicture, signal: AbortSignal): Promise<FittedJpeg> {
  async function encode(edge: number, quality: number): Promise<FittedJpeg> {
    if (signal.aborted) throw new Error('The photo was removed');
    const size = scaledDown(picture.size, edge);
    // Apple's encoders add EXIF of their own, and Android's can append a gain map with XMP.
    const jpeg = withoutMetadata(await picture.toJpeg(size, quality));
    if (!jpeg) throw new Error('The encoder gave an incomplete JPEG');
    return { ...size, quality, jpeg };
  }

  let result = await encode(PHOTO_LIMITS.longestEdge, USUAL_QUALITY);
  if (fits(result)) return result;

  result = await bestOf(LOWER_QUALITIES, (quality) => encode(PHOTO_LIMITS.longestEdge, quality));
  while (!fits(result)) {
    const scale = Math.sqrt(BYTE_BUDGET / result.jpeg.length) * SHRINK_MARGIN;
    result = await encode(Math.floor(longestEdge(result) * scale), LOWEST_QUALITY);
  }
  return result;
}
