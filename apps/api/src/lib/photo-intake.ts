import { PHOTO_LIMITS } from '@buddy/core';
import { withoutMetadata } from '@buddy/core/jpeg';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { Refusal } from './refusal';

const CARD_EDGE = 320;
const CARD_QUALITY = 68;
const THUMBHASH_EDGE = 64;
const REDRAW_QUALITIES = [80, 65, 50, 30];

// Each picture is seen once, and a proof should not linger in memory.
sharp.cache(false);

export interface CheckedPhoto {
  jpeg: Buffer;
  card: Buffer;
  width: number;
  height: number;
  thumbhash: string;
}

export function photoTooLarge(): Refusal {
  return new Refusal('too_large', `file: a photo can be at most ${PHOTO_LIMITS.bytes / 1000} KB.`);
}

function refuseUnreadable(): never {
  throw new Refusal('invalid_photo', 'file: this is not a complete, readable JPEG.');
}

async function redraw(picture: Sharp): Promise<Buffer> {
  for (const quality of REDRAW_QUALITIES) {
    const jpeg = await picture.clone().jpeg({ quality }).toBuffer();
    if (jpeg.length <= PHOTO_LIMITS.bytes) return jpeg;
  }
  throw photoTooLarge();
}

async function thumbhashOf(picture: Sharp): Promise<string> {
  const { data, info } = await picture
    .resize(THUMBHASH_EDGE, THUMBHASH_EDGE, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/**
 * A square halfway between the middle and the most eye-catching part. People aim at their dog, so the middle is
 * usually right, while sharp's own pick often goes for a paw or a wall and cuts the face in two.
 */
async function cardOf(picture: () => Sharp, width: number, height: number): Promise<Buffer> {
  const side = Math.min(width, height);
  const { info } = await picture()
    .resize(side, side, { position: sharp.strategy.attention })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const start = (length: number, offset = 0): number =>
    Math.round(((length - side) / 2 + Math.abs(offset)) / 2);
  return picture()
    .extract({
      left: start(width, info.cropOffsetLeft),
      top: start(height, info.cropOffsetTop),
      width: side,
      height: side,
    })
    .resize(CARD_EDGE, CARD_EDGE)
    .jpeg({ quality: CARD_QUALITY, mozjpeg: true })
    .toBuffer();
}

/** Decodes an upload in full, and gives it back without metadata beside its thumbnail and placeholder. */
export async function checkPhoto(upload: Buffer): Promise<CheckedPhoto> {
  // This comes first, so that no decoder but JPEG's ever sees an upload.
  const stripped = withoutMetadata(upload) ?? refuseUnreadable();
  const header = await sharp(upload, { limitInputPixels: false }).metadata().catch(refuseUnreadable);
  if (Math.max(header.width, header.height) > PHOTO_LIMITS.longestEdge) {
    throw new Refusal(
      'invalid_photo',
      `file: this photo is ${header.width}×${header.height} px, and the longest edge can be at most ${PHOTO_LIMITS.longestEdge} px.`,
    );
  }

  const { data, info } = await sharp(upload, { autoOrient: true })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadable);
  const { width, height, channels } = info;
  const picture = (): Sharp => sharp(data, { raw: { width, height, channels } });
  // Without its EXIF a turned picture would lie on its side, and phones show CMYK in false colours.
  const showsAsItIs = (header.orientation ?? 1) === 1 && header.space !== 'cmyk';
  const [jpeg, card, thumbhash] = await Promise.all([
    showsAsItIs ? Buffer.from(stripped) : redraw(picture()),
    cardOf(picture, width, height),
    thumbhashOf(picture()),
  ]);
  return { jpeg, card, width, height, thumbhash };
}
