import { type Bytes, joinBytes, textAt, viewOf } from '@buddy/core/bytes';
import { buf as crc32 } from 'crc-32';
import { Unzlib, Zlib } from 'fflate';

const HEADER = { width: 16, depth: 24, colourType: 25 };
const RGBA = 6;
const FILTER = { none: 0, left: 1, above: 2, average: 3, paeth: 4 };
const DATA_CHUNK = Uint8Array.from('IDAT', (letter) => letter.charCodeAt(0));

/** This runs on the app's own thread, in small steps, and lets the screen have a turn every so often. */
const WORK_MS = 30;
const STEP_BYTES = { inflate: 4096, deflate: 65_536 };

async function forEachStep(length: number, step: number, work: (at: number) => void): Promise<void> {
  for (let at = 0; at < length;) {
    for (const until = Date.now() + WORK_MS; at < length && Date.now() < until; at += step) work(at);
    await new Promise((resolve) => setTimeout(resolve));
  }
}

function feed(stream: Zlib | Unzlib, bytes: Bytes, step: number): Promise<void> {
  const { length } = bytes;
  return forEachStep(length, step, (at) => stream.push(bytes.subarray(at, at + step), at + step >= length));
}

/** The compressed rows, and what stands on either side of them, such as the colour profile. */
function splitPng(png: Bytes): { before: Bytes; compressed: Bytes; after: Bytes } {
  const view = viewOf(png);
  const isData = (at: number): boolean => textAt(png, at + 4, 4) === 'IDAT';
  const next = (at: number): number => at + 12 + view.getUint32(at);
  let start = 8;
  while (!isData(start)) start = next(start);
  const parts: Bytes[] = [];
  let end = start;
  for (; isData(end); end = next(end)) parts.push(png.subarray(end + 8, next(end) - 4));
  return { before: png.subarray(0, start), compressed: joinBytes(parts), after: png.subarray(end) };
}

function paeth(left: number, above: number, corner: number): number {
  const toLeft = above > corner ? above - corner : corner - above;
  const toAbove = left > corner ? left - corner : corner - left;
  const toCorner = Math.abs(left + above - 2 * corner);
  if (toLeft <= toAbove && toLeft <= toCorner) return left;
  return toAbove <= toCorner ? above : corner;
}

/** A row is stored as its differences from a prediction, which its first byte names. */
function unfilter(row: Bytes, previous: Bytes, pixelBytes: number): void {
  const filter = row[0];
  row[0] = FILTER.none;
  if (filter === FILTER.none) return;
  for (let at = 1; at < row.length; at++) {
    // Left of the first pixel there are zeroes, as there now is in the first byte.
    const back = at > pixelBytes ? at - pixelBytes : 0;
    const left = row[back] as number;
    const above = previous[at] as number;
    let predicted = above;
    if (filter === FILTER.left) predicted = left;
    else if (filter === FILTER.average) predicted = (left + above) >> 1;
    else if (filter === FILTER.paeth) predicted = paeth(left, above, previous[back] as number);
    row[at] = (row[at] as number) + predicted;
  }
}

/** Of a 16-bit sample only the first byte matters to a JPEG. Says whether any pixel changed. */
function blendWithWhite(row: Bytes, pixelBytes: number): boolean {
  const sampleBytes = pixelBytes / 4;
  let changed = false;
  for (let alphaAt = 1 + 3 * sampleBytes; alphaAt < row.length; alphaAt += pixelBytes) {
    const alpha = row[alphaAt] as number;
    if (alpha === 255) continue;
    for (let at = alphaAt - 3 * sampleBytes; at < alphaAt; at += sampleBytes) {
      row[at] = 255.5 - ((255 - (row[at] as number)) * alpha) / 255;
    }
    row[alphaAt] = 255;
    changed = true;
  }
  return changed;
}

function dataChunk(contents: Uint8Array): Bytes {
  const chunk = joinBytes([new Uint8Array(4), DATA_CHUNK, contents, new Uint8Array(4)]);
  viewOf(chunk).setUint32(0, contents.length);
  viewOf(chunk).setInt32(chunk.length - 4, crc32(chunk.subarray(4, -4)));
  return chunk;
}

/**
 * The same PNG on a white ground, uncompressed, or null if it is opaque already. It reads what Android's encoder
 * writes: RGB or RGBA at 8 or 16 bits, not interlaced.
 */
export async function pngOnWhite(png: Bytes): Promise<Bytes | null> {
  if (png[HEADER.colourType] !== RGBA) return null;
  const view = viewOf(png);
  const pixelBytes = view.getUint8(HEADER.depth) / 2;
  const rowBytes = 1 + view.getUint32(HEADER.width) * pixelBytes;
  const { before, compressed, after } = splitPng(png);

  const inflated: Uint8Array[] = [];
  await feed(new Unzlib((part) => inflated.push(part)), compressed, STEP_BYTES.inflate);
  const rows = joinBytes(inflated.splice(0));

  let previous = new Uint8Array(rowBytes);
  let changed = false;
  await forEachStep(rows.length, rowBytes, (at) => {
    const row = rows.subarray(at, at + rowBytes);
    unfilter(row, previous, pixelBytes);
    previous = row.slice();
    if (blendWithWhite(row, pixelBytes)) changed = true;
  });
  if (!changed) return null;

  const chunks: Bytes[] = [];
  await feed(new Zlib({ level: 0 }, (part) => chunks.push(dataChunk(part))), rows, STEP_BYTES.deflate);
  return joinBytes([before, ...chunks, after]);
}
