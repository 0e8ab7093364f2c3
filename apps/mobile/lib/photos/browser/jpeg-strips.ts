import { type Bytes, joinBytes, viewOf } from '@buddy/core/bytes';
import { type JpegSegment, MARKER, pastMarker } from '@buddy/core/jpeg';
import type { Size } from '../picture';

const END_OF_IMAGE = Uint8Array.of(0xff, MARKER.endOfImage);
/** Restart markers count from 0 to 7 and round again, and a decoder expects a picture's first to be 0. */
const RESTART_CYCLE = 8;

/** A band of a picture, as a whole JPEG of its own. */
export interface Strip {
  jpeg: Bytes;
  top: number;
  height: number;
}

interface Cuts {
  /** The picture can be cut after every so many lines, which hold so many cycles of restart markers. */
  lines: number;
  cycles: number;
  /** The offset at which the header states the height. */
  heightField: number;
}

function greatestCommonDivisor(one: number, other: number): number {
  return other === 0 ? one : greatestCommonDivisor(other, one % other);
}

/** A cut needs a single baseline scan, and a cycle of restarts that ends at the picture's right edge. */
function findCuts(bytes: Bytes, segments: readonly JpegSegment[], width: number): Cuts | null {
  const [frame, restarts, scan] = [MARKER.baselineFrame, MARKER.restartInterval, MARKER.scan].map((wanted) =>
    segments.findLast(({ marker }) => marker === wanted),
  );
  if (!frame || !restarts || !scan) return null;
  const view = viewOf(bytes);
  const cycleBlocks = view.getUint16(restarts.start + 4) * RESTART_CYCLE;
  const channels = view.getUint8(frame.start + 9);
  if (cycleBlocks === 0 || channels !== 3 || view.getUint8(scan.start + 4) !== channels) return null;

  const sampling = [0, 1, 2].map((channel) => view.getUint8(frame.start + 11 + channel * 3));
  const blockWidth = 8 * Math.max(...sampling.map((factors) => factors >> 4));
  const blockHeight = 8 * Math.max(...sampling.map((factors) => factors & 0xf));
  const rowBlocks = Math.ceil(width / blockWidth);
  const shared = greatestCommonDivisor(cycleBlocks, rowBlocks);
  return {
    lines: (cycleBlocks / shared) * blockHeight,
    cycles: rowBlocks / shared,
    heightField: frame.start + 5,
  };
}

/** The offsets at which strips begin, each `cycles` cycles of restart markers after the last. */
function stripStarts(bytes: Bytes, first: number, cycles: number, count: number): number[] {
  const starts = [first];
  let at: number | null = first;
  for (let cycle = 1; starts.length < count; cycle++) {
    at = pastMarker(bytes, MARKER.lastRestart, at);
    if (at === null) break;
    if (cycle % cycles === 0) starts.push(at);
  }
  return starts;
}

/**
 * Cuts a JPEG into at most `count` strips that decode independently, so that each can have a core. That takes
 * restart markers, which iPhones and many cameras write. Without them the one strip is `bytes` itself.
 */
export function jpegStrips(
  bytes: Bytes,
  segments: readonly JpegSegment[],
  size: Size,
  count: number,
): Strip[] {
  const cuts = findCuts(bytes, segments, size.width);
  if (!cuts) return [{ jpeg: bytes, top: 0, height: size.height }];

  const steps = Math.ceil(size.height / count / cuts.lines);
  const lines = steps * cuts.lines;
  const dataStart = segments.at(-1)?.end ?? 0;
  const starts = stripStarts(bytes, dataStart, steps * cuts.cycles, Math.ceil(size.height / lines));

  return starts.map((start, index) => {
    const next = starts[index + 1];
    const top = index * lines;
    const height = next === undefined ? size.height - top : lines;
    const headers = bytes.slice(0, dataStart);
    viewOf(headers).setUint16(cuts.heightField, height);
    return { top, height, jpeg: joinBytes([headers, bytes.subarray(start, next && next - 2), END_OF_IMAGE]) };
  });
}
