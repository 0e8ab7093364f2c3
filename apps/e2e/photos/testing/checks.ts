import { PHOTO_LIMITS } from '@buddy/core';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { difference } from '../likeness';

export const WHEREABOUTS = {
  IFD0: { Make: 'Test camera' },
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 40/1 17/1' },
};

/** The whole promise: a JPEG of this size, within the limit, with no metadata, that looks like `original`. */
export async function expectFaithful(jpeg: Buffer, original: Buffer, [width, height]: number[]) {
  const facts = await sharp(jpeg).metadata();
  expect(facts).toMatchObject({ format: 'jpeg', width, height });
  expect([facts.exif, facts.xmp, facts.orientation]).toEqual([undefined, undefined, undefined]);
  expect(jpeg.length).toBeLessThanOrEqual(PHOTO_LIMITS.bytes);
  expect(await difference(jpeg, original)).toBeLessThan(3);
}
