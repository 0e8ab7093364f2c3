import { type Bytes, joinBytes, textAt, viewOf } from './bytes';

export const MARKER = {
  baselineFrame: 0xc0,
  firstRestart: 0xd0,
  lastRestart: 0xd7,
  endOfImage: 0xd9,
  scan: 0xda,
  restartInterval: 0xdd,
  jfif: 0xe0,
  exif: 0xe1,
  profile: 0xe2,
  adobe: 0xee,
  comment: 0xfe,
} as const;

export interface JpegSegment {
  marker: number;
  /** The offset of the marker. The contents begin four bytes later. */
  start: number;
  end: number;
}

const PLAIN_JFIF_BYTES = 18;
const ADOBE_BYTES = 16;

/** The segments from `start` to the next scan's header or the picture's end, or as many as `bytes` holds in full. */
export function jpegSegments(bytes: Uint8Array, start: number = 2): JpegSegment[] {
  const segments: JpegSegment[] = [];
  const view = viewOf(bytes);
  while (start + 2 <= bytes.length && segments.at(-1)?.marker !== MARKER.scan) {
    const marker = view.getUint8(start + 1);
    // Decoders skip padding and stray bytes between segments, and some cameras write them.
    if (bytes[start] !== 0xff || marker === 0xff || marker === 0) {
      start += 1;
      continue;
    }
    if (marker === MARKER.endOfImage) return [...segments, { marker, start, end: start + 2 }];
    const end = start + 4 > bytes.length ? Infinity : start + 2 + view.getUint16(start + 2);
    if (end > bytes.length) break;
    segments.push({ marker, start, end });
    start = end;
  }
  return segments;
}

/** Frame headers are C0 to CF, less the three markers that define tables. */
export function isFrameHeader({ marker }: JpegSegment): boolean {
  return marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);
}

/** The offset just past the next `marker` in compressed data, or null. */
export function pastMarker(bytes: Uint8Array, marker: number, from: number): number | null {
  for (let at = bytes.indexOf(marker, from + 1); at !== -1; at = bytes.indexOf(marker, at + 1)) {
    if (bytes[at - 1] === 0xff) return at + 1;
  }
  return null;
}

/** Inside a scan, 0xFF is followed by a stuffed zero or a restart marker. Anything else ends the scan. */
function endOfScan(bytes: Uint8Array, start: number): number {
  for (let at = bytes.indexOf(0xff, start); at !== -1; at = bytes.indexOf(0xff, at + 1)) {
    const next = bytes[at + 1] ?? 0;
    if (next !== 0 && next !== 0xff && (next < MARKER.firstRestart || next > MARKER.lastRestart)) return at;
  }
  return bytes.length;
}

/** Picture data, and the three headers that say how to read its colours. */
function shapesPicture(bytes: Uint8Array, { marker, start, end }: JpegSegment): boolean {
  const opensWith = (name: string): boolean => textAt(bytes, start + 4, name.length) === name;
  // A longer JFIF header carries a thumbnail, which can show what was cropped away.
  if (marker === MARKER.jfif) return opensWith('JFIF\0') && end - start === PLAIN_JFIF_BYTES;
  if (marker === MARKER.profile) return opensWith('ICC_PROFILE\0');
  if (marker === MARKER.adobe) return opensWith('Adobe') && end - start === ADOBE_BYTES;
  return marker < MARKER.jfif;
}

/**
 * Drops EXIF, XMP, comments and whatever follows the picture, without compressing it again. Null when the
 * file is not a complete JPEG.
 */
export function withoutMetadata(bytes: Uint8Array): Bytes | null {
  if (textAt(bytes, 0, 3) !== '\xff\xd8\xff') return null;
  const kept = [bytes.subarray(0, 2)];
  let from = 2;
  for (;;) {
    const segments = jpegSegments(bytes, from);
    for (const segment of segments) {
      if (shapesPicture(bytes, segment)) kept.push(bytes.subarray(segment.start, segment.end));
    }
    const last = segments.at(-1);
    if (last?.marker === MARKER.endOfImage) return joinBytes(kept);
    if (last?.marker !== MARKER.scan) return null;
    from = endOfScan(bytes, last.end);
    kept.push(bytes.subarray(last.end, from));
  }
}
