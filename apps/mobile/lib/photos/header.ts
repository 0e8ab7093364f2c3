import { type Bytes, textAt, viewOf } from '@buddy/core/bytes';
import { isFrameHeader, jpegSegments } from '@buddy/core/jpeg';
import type { PictureFormat, PictureHeader, Size } from './picture';

type FileKind = PictureFormat | 'pdf' | 'video' | 'unsupported';
type Measured = Size & { animated?: boolean };

const SIGNATURES: [RegExp, FileKind][] = [
  [/^\xff\xd8\xff/, 'jpeg'],
  [/^\x89PNG/, 'png'],
  [/^GIF8/, 'gif'],
  [/^RIFF[^]{4}WEBP/, 'webp'],
  [/^BM[^]{4}\0{4}/, 'bmp'],
  [/^[^]{4}ftyp(?:[^]{4})*avi[fs]/, 'avif'],
  [/^[^]{4}ftyp(?:[^]{4})*(?:hei[cxms]|m[is]f1)/, 'heic'],
  // Canon's raw files share their container with video.
  [/^[^]{4}ftypcrx /, 'unsupported'],
  [/^(?:[^]{4}(?:ftyp|moov|mdat|wide)|RIFF[^]{4}AVI |\x1aE\xdf\xa3)/, 'video'],
  [/^%PDF/, 'pdf'],
];

/** What a file is by its first bytes. Its name and MIME type are often wrong. */
export function fileKind(bytes: Bytes): FileKind {
  const opening = textAt(bytes, 0, 48);
  return SIGNATURES.find(([signature]) => signature.test(opening))?.[1] ?? 'unsupported';
}

function measureJpeg(bytes: Bytes, view: DataView): Measured | undefined {
  const frame = jpegSegments(bytes).find(isFrameHeader);
  return frame && { width: view.getUint16(frame.start + 7), height: view.getUint16(frame.start + 5) };
}

function measurePng(bytes: Bytes, view: DataView): Measured {
  let chunk = 8;
  while (!['IDAT', 'acTL'].includes(textAt(bytes, chunk + 4, 4))) chunk += 12 + view.getUint32(chunk);
  const animated = textAt(bytes, chunk + 4, 4) === 'acTL';
  return { width: view.getUint32(16), height: view.getUint32(20), animated };
}

function measureWebp(bytes: Bytes, view: DataView): Measured {
  const bits = (at: number, skip: number, count: number): number =>
    (view.getUint32(at, true) >>> skip) % 2 ** count;
  switch (textAt(bytes, 12, 4)) {
    case 'VP8X':
      return { width: bits(24, 0, 24) + 1, height: bits(26, 8, 24) + 1, animated: bits(20, 1, 1) === 1 };
    case 'VP8L':
      return { width: bits(21, 0, 14) + 1, height: bits(21, 14, 14) + 1 };
    default:
      return { width: bits(26, 0, 14), height: bits(26, 16, 14) };
  }
}

/** The contents of each box of this type. */
function boxes(bytes: Bytes, type: string): Bytes[] {
  const view = viewOf(bytes);
  const found: Bytes[] = [];
  for (let start = 0; start + 16 <= bytes.length;) {
    const short = view.getUint32(start);
    const length = short === 1 ? view.getUint32(start + 12) : short;
    if (length < 8) break;
    if (textAt(bytes, start + 4, 4) === type) found.push(bytes.subarray(start + 8, start + length));
    start += length;
  }
  return found;
}

/** HEIC and AVIF list a size for each tile and thumbnail too. The largest is the picture's. */
function measureHeif(bytes: Bytes): Measured | undefined {
  const [largest] = boxes(bytes, 'meta')
    .flatMap((meta) => boxes(meta.subarray(4), 'iprp'))
    .flatMap((properties) => boxes(properties, 'ipco'))
    .flatMap((container) => boxes(container, 'ispe'))
    .map(viewOf)
    .map((extent) => ({ width: extent.getUint32(4), height: extent.getUint32(8) }))
    .sort((one, other) => other.width * other.height - one.width * one.height);
  return largest && { ...largest, animated: textAt(bytes, 8, 4) === 'avis' };
}

const MEASURES: Record<PictureFormat, (bytes: Bytes, view: DataView) => Measured | undefined> = {
  jpeg: measureJpeg,
  png: measurePng,
  webp: measureWebp,
  heic: measureHeif,
  avif: measureHeif,
  gif: (_, view) => ({ width: view.getUint16(6, true), height: view.getUint16(8, true), animated: true }),
  bmp: (_, view) => ({ width: view.getUint32(18, true), height: Math.abs(view.getInt32(22, true)) }),
};

/** Null when `bytes` ends before the size, or the size makes no sense. */
export function pictureHeader(format: PictureFormat, bytes: Bytes): PictureHeader | null {
  try {
    const measured = MEASURES[format](bytes, viewOf(bytes));
    return measured?.width && measured.height ? { format, animated: false, ...measured } : null;
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}
