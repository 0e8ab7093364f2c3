import { type Bytes, textAt, viewOf } from '@buddy/core/bytes';
import { type JpegSegment, MARKER } from '@buddy/core/jpeg';
import type { Size } from '../picture';

const ORIENTATION_TAG = 0x0112;
const ENTRY_BYTES = 12;

/** A canvas transform that maps the stored picture's unit square onto the upright one's. */
export type Orientation = readonly [number, number, number, number, number, number];

const AS_STORED: Orientation = [1, 0, 0, 1, 0, 0];
const BY_EXIF_VALUE: Partial<Record<number, Orientation>> = {
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, 1, 1, 0, 0, 0],
  6: [0, 1, -1, 0, 1, 0],
  7: [0, -1, -1, 0, 1, 1],
  8: [0, -1, 1, 0, 0, 1],
};

/** Damaged EXIF counts as none: the picture itself may be fine. */
export function jpegOrientation(bytes: Bytes, segments: readonly JpegSegment[]): Orientation {
  const exif = segments.find(
    ({ marker, start }) => marker === MARKER.exif && textAt(bytes, start + 4, 5) === 'Exif\0',
  );
  const tiff = exif && bytes.subarray(exif.start + 10, exif.end);
  if (!tiff || tiff.length < 8) return AS_STORED;

  const view = viewOf(tiff);
  const littleEndian = textAt(tiff, 0, 2) === 'II';
  const first = view.getUint32(4, littleEndian) + 2;
  if (first > tiff.length) return AS_STORED;
  const end = Math.min(tiff.length, first + view.getUint16(first - 2, littleEndian) * ENTRY_BYTES);
  for (let entry = first; entry + ENTRY_BYTES <= end; entry += ENTRY_BYTES) {
    if (view.getUint16(entry, littleEndian) !== ORIENTATION_TAG) continue;
    return BY_EXIF_VALUE[view.getUint16(entry + 8, littleEndian)] ?? AS_STORED;
  }
  return AS_STORED;
}

export function uprightSize({ width, height }: Size, [alongX]: Orientation): Size {
  return alongX === 0 ? { width: height, height: width } : { width, height };
}
