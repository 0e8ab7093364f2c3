import { withoutMetadata } from '@buddy/core/jpeg';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { makeJpeg, noisyPicture } from '../testing/factories';

function segment(marker, text) {
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(text.length + 2, 2);
  return Buffer.concat([header, Buffer.from(text, 'latin1')]);
}

test.each([false, true])('a clean file is unchanged, progressive: %s', async (progressive) => {
  const jpeg = await noisyPicture(200, 150).withIccProfile('p3').jpeg({ progressive }).toBuffer();
  expect(jpeg.equals(withoutMetadata(jpeg))).toBe(true);
});

test('metadata goes wherever it is: before, between and after the scans', async () => {
  const clean = await noisyPicture(64, 64).jpeg({ progressive: true }).toBuffer();
  const lastScan = clean.lastIndexOf(Buffer.from([0xff, 0xda]));
  const laden = Buffer.concat([
    clean.subarray(0, 2),
    segment(0xe0, 'JFIF\0 with a thumbnail of the house'),
    segment(0xe2, 'MPF\0 more pictures'),
    segment(0xed, 'Photoshop 3.0\0 12 Elm Street'),
    segment(0xfe, 'taken at home'),
    clean.subarray(2, lastScan),
    segment(0xe1, 'Exif\0\0 GPS'),
    clean.subarray(lastScan),
    Buffer.from('a motion photo’s video'),
  ]);
  expect((await sharp(laden).metadata()).width).toBe(64);
  expect(clean.equals(withoutMetadata(laden))).toBe(true);
});

test('a file cut short anywhere is refused', async () => {
  const jpeg = await makeJpeg();
  for (let length = 0; length < jpeg.length; length++)
    expect(withoutMetadata(jpeg.subarray(0, length))).toBeNull();
});

test('damage never makes it throw or grow', async () => {
  const jpeg = await makeJpeg();
  const damage = fc.array(fc.tuple(fc.nat(jpeg.length - 1), fc.constantFrom(0, 1, 0xd9, 0xda, 0xe1, 0xff)));
  fc.assert(
    fc.property(damage, (changes) => {
      const damaged = Buffer.from(jpeg);
      for (const [at, value] of changes) damaged[at] = value;
      return (withoutMetadata(damaged)?.length ?? 0) <= jpeg.length;
    }),
    { seed: 4, numRuns: 2000 },
  );
});
