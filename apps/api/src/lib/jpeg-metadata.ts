const APP_0 = 0xe0;
const APP_2 = 0xe2;
const APP_14 = 0xee;
const APP_15 = 0xef;
const COMMENT = 0xfe;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const PLAIN_JFIF_BYTES = 18;
const ADOBE_BYTES = 16;

/** Picture data, and the three headers that say how to read its colours. */
function isNeeded(marker: number, segment: Buffer): boolean {
  const opensWith = (name: string): boolean => segment.toString('latin1', 4, 4 + name.length) === name;
  // A longer JFIF header carries a thumbnail, which can show what was cropped away.
  if (marker === APP_0) return opensWith('JFIF\0') && segment.length === PLAIN_JFIF_BYTES;
  if (marker === APP_2) return opensWith('ICC_PROFILE\0');
  if (marker === APP_14) return opensWith('Adobe') && segment.length === ADOBE_BYTES;
  return marker !== COMMENT && (marker < APP_0 || marker > APP_15);
}

/** Inside a scan, 0xFF is followed by a stuffed zero or a restart marker. Anything else ends the scan. */
function endOfScan(jpeg: Buffer, start: number): number {
  for (let at = jpeg.indexOf(0xff, start); at !== -1; at = jpeg.indexOf(0xff, at + 1)) {
    const next = jpeg[at + 1] ?? 0;
    if (next !== 0 && next !== 0xff && (next < 0xd0 || next > 0xd7)) return at;
  }
  return jpeg.length;
}

/**
 * Drops EXIF, XMP, comments and whatever follows the picture, without compressing it again, which sharp
 * cannot do. Null when the file is not a complete JPEG.
 */
export function withoutMetadata(jpeg: Buffer): Buffer | null {
  if (jpeg[0] !== 0xff || jpeg[1] !== 0xd8) return null;
  const kept = [jpeg.subarray(0, 2)];
  let at = 2;
  while (jpeg[at] === 0xff) {
    const marker = jpeg[at + 1];
    if (marker === END_OF_IMAGE) return Buffer.concat([...kept, jpeg.subarray(at, at + 2)]);
    if (marker === undefined || at + 4 > jpeg.length) break;
    if (marker === 0xff) {
      at += 1;
      continue;
    }
    const headerEnd = at + 2 + jpeg.readUInt16BE(at + 2);
    const segment = jpeg.subarray(at, marker === START_OF_SCAN ? endOfScan(jpeg, headerEnd) : headerEnd);
    if (isNeeded(marker, segment)) kept.push(segment);
    at += segment.length;
  }
  return null;
}
