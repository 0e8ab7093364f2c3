import sharp, { type Sharp } from 'sharp';
import { jpegSegments, MARKER } from '@buddy/core/jpeg';

/** The height of a row of blocks in a JPEG with halved colour resolution, as cameras write it. */
const BLOCK = 16;

function seededNoise(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Pure noise, which no quality makes small. */
export function noise(width: number, height: number, seed = 1): Sharp {
  const next = seededNoise(seed);
  const pixels = Buffer.alloc(width * height * 3).map(() => next() * 256);
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** A stand-in for a photo: sky, sun, thousands of blades of grass, and a sensor's grain. No two corners match. */
export async function meadow(width: number, height: number, grain = 0): Promise<Sharp> {
  const next = seededNoise(7);
  const blades = Array.from({ length: 4000 }, () => {
    const [x, y] = [next() * 400, 150 + next() * 160];
    const colour = `hsl(${70 + next() * 60},${35 + next() * 30}%,${18 + next() * 40}%)`;
    return `<path d="M${x} ${y}l${next() * 8 - 4} -${4 + next() * 14}" stroke="${colour}" stroke-width="${0.2 + next()}"/>`;
  });
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 400 300" preserveAspectRatio="none">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#3f7fd0"/><stop offset="1" stop-color="#dcebf5"/></linearGradient>
    <rect width="400" height="160" fill="url(#sky)"/><rect y="150" width="400" height="150" fill="#44652c"/>
    <circle cx="70" cy="55" r="38" fill="#f2c744"/>${blades.join('')}<circle cx="310" cy="235" r="42" fill="#cf3a2c"/>
  </svg>`;
  const pixels = await sharp(Buffer.from(drawing)).removeAlpha().raw().toBuffer();
  const clamped = new Uint8ClampedArray(pixels.buffer, pixels.byteOffset, pixels.length);
  if (grain > 0)
    for (let at = 0; at < clamped.length; at++) clamped[at] = (clamped[at] ?? 0) + (next() - 0.5) * grain;
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** As cameras write it: one baseline scan with the standard tables. */
export function cameraJpeg(picture: Sharp, quality = 100): Promise<Buffer> {
  return picture.clone().jpeg({ quality, optimiseCoding: false }).toBuffer();
}

/** 4000 × 3000, with enough grain to come to 12 MB as a `cameraJpeg`. */
export function twelveMegabytePicture(): Promise<Sharp> {
  return meadow(4000, 3000, 28);
}

/** As iPhones write it: a `cameraJpeg` with a restart marker after each row of blocks, which sharp cannot add. */
export async function restartingJpeg(picture: Sharp, quality = 100): Promise<Buffer> {
  const { width, height } = await picture.metadata();
  const parts: Uint8Array[] = [];
  for (let top = 0; top < height; top += BLOCK) {
    const band = picture.clone().extract({ left: 0, top, width, height: Math.min(BLOCK, height - top) });
    const jpeg = Buffer.from(await cameraJpeg(band, quality));
    const segments = jpegSegments(jpeg);
    const [frame, scan] = [MARKER.baselineFrame, MARKER.scan].map((wanted) =>
      segments.find(({ marker }) => marker === wanted),
    );
    if (!frame || !scan) throw new Error('sharp wrote no baseline JPEG');
    if (top === 0) {
      jpeg.writeUInt16BE(height, frame.start + 5);
      const blocks = Math.ceil(width / BLOCK);
      const interval = Uint8Array.of(0xff, MARKER.restartInterval, 0, 4, blocks >> 8, blocks);
      parts.push(jpeg.subarray(0, scan.start), interval, jpeg.subarray(scan.start, -2));
    } else {
      parts.push(Uint8Array.of(0xff, 0xd0 + ((top / BLOCK - 1) % 8)), jpeg.subarray(scan.end, -2));
    }
  }
  return Buffer.concat([...parts, Uint8Array.of(0xff, MARKER.endOfImage)]);
}
