import { joinBytes, textAt, viewOf } from './bytes';
import type { Bytes } from './picture';

export const MARKER = {
  baselineFrame: 0xc0,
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

/** The segments up to the first scan's header, or as many as `bytes` holds in full. */
export function jpegSegments(bytes: Bytes): JpegSegment[] {
  const view = viewOf(bytes);
  const segments: JpegSegment[] = [];
  let start = 2;
  while (start + 4 <= bytes.length && segments.at(-1)?.marker !== MARKER.scan) {
    const marker = view.getUint8(start + 1);
    // Decoders skip padding and stray bytes between segments, and some cameras write them.
    if (bytes[start] !== 0xff || marker === 0xff || marker === 0) {
      start += 1;
      continue;
    }
    const end = start + 2 + view.getUint16(start + 2);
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
export function pastMarker(bytes: Bytes, marker: number, from: number): number | null {
  for (let at = bytes.indexOf(marker, from + 1); at !== -1; at = bytes.indexOf(marker, at + 1)) {
    if (bytes[at - 1] === 0xff) return at + 1;
  }
  return null;
}

/** Where the picture ends and any trailer begins, or null if the file was cut short. */
export function endOfPicture(bytes: Bytes, segments = jpegSegments(bytes)): number | null {
  const last = segments.at(-1);
  return last?.marker === MARKER.scan ? pastMarker(bytes, MARKER.endOfImage, last.end) : null;
}

/** Whether a segment affects the pixels or their colours, as opposed to describing the photo. */
export function shapesPicture(bytes: Bytes, { marker, start }: JpegSegment): boolean {
  if (marker === MARKER.profile) return textAt(bytes, start + 4, 11) === 'ICC_PROFILE';
  return marker <= MARKER.jfif || marker === MARKER.adobe;
}

/** Drops what system encoders add to a fresh JPEG: EXIF, XMP, comments, and gain maps after its end. */
export function withoutMetadata(bytes: Bytes): Bytes {
  const segments = jpegSegments(bytes);
  return joinBytes([
    bytes.subarray(0, 2),
    ...segments
      .filter((segment) => shapesPicture(bytes, segment))
      .map(({ start, end }) => bytes.subarray(start, end)),
    bytes.subarray(segments.at(-1)?.end, endOfPicture(bytes, segments) ?? undefined),
  ]);
}
