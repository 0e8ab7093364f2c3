import fc from 'fast-check';
import sharp from 'sharp';
import { fileKind, pictureHeader } from './header';

const SIZE = { width: 301, height: 77 };
const picture = (channels = 3) => sharp({ create: { ...SIZE, channels, background: '#4a78' } });
const SAMPLES = [
  ['jpeg', () => picture().jpeg({ progressive: true })],
  ['png', () => picture().png()],
  ['gif', () => picture().gif()],
  ['webp', () => picture().webp()],
  ['webp', () => picture().webp({ lossless: true })],
  ['webp', () => picture(4).webp()],
  ['avif', () => picture().avif({ effort: 0 })],
];

test.each(SAMPLES)('a %s is recognised and measured', async (format, make) => {
  const bytes = await make().toBuffer();
  expect(fileKind(bytes)).toBe(format);
  expect(pictureHeader(format, bytes)).toEqual({ format, ...SIZE, animated: format === 'gif' });
});

test('an animated WebP is known as one', async () => {
  const frames = await Promise.all([picture(), picture().negate()].map((frame) => frame.png().toBuffer()));
  const bytes = await sharp(frames, { join: { animated: true } })
    .webp()
    .toBuffer();
  expect(pictureHeader('webp', bytes)).toMatchObject({ ...SIZE, animated: true });
});

test.each([
  ['\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'heic'],
  ['\0\0\0\x18ftypmif1\0\0\0\0mif1avif', 'avif'],
  ['\0\0\0\x14ftypqt  \0\0\0\0qt  ', 'video'],
  ['\x1aE\xdf\xa3', 'video'],
  ['BM\x46\0\0\0\0\0\0\0', 'bmp'],
  ['BMW service history', 'unsupported'],
  ['II*\0', 'unsupported'],
  ['<svg>', 'unsupported'],
])('%j is %s', (opening, kind) => {
  expect(fileKind(Buffer.from(opening, 'latin1'))).toBe(kind);
});

test.each(SAMPLES)('a damaged %s gives a size or null, and never throws or hangs', async (format, make) => {
  const bytes = await make().toBuffer();
  const damage = fc.array(
    fc.tuple(fc.nat(Math.min(bytes.length - 1, 300)), fc.constantFrom(0, 1, 0x80, 0xff)),
  );
  const property = fc.property(damage, fc.nat(bytes.length), (changes, length) => {
    const damaged = Buffer.from(bytes);
    for (const [at, value] of changes) damaged[at] = value;
    const header = pictureHeader(format, damaged.subarray(0, length));
    return header === null || (header.width > 0 && header.height > 0);
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});
