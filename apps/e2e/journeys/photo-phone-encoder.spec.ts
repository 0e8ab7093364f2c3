import { PHOTO_LIMITS } from '@buddy/core';
import { cameraJpeg, meadow, noise } from '../photos/pictures';
import { expectFaithful, WHEREABOUTS } from '../photos/testing/checks';
import { expect, test } from '../photos/testing/fixtures';

test.use({ encoder: 'phone' });

test('the phone’s encoder makes real JPEGs upright, small and free of GPS', async ({ optimize, page }) => {
  for (const [width, height, orientation, wanted] of [
    [400, 300, 1, [400, 300]],
    [400, 300, 5, [300, 400]],
    [2400, 1800, 3, [1600, 1200]],
    [2400, 1800, 6, [1200, 1600]],
  ]) {
    const picture = await meadow(width, height);
    const original = await picture.withMetadata({ orientation }).withExifMerge(WHEREABOUTS).jpeg().toBuffer();
    await expectFaithful((await optimize(original)).jpeg, original, wanted);
  }
  expect(page.workers(), 'the web’s encoder had no part in it').toEqual([]);
});

test('the phone’s encoder compresses again until a busy picture fits', async ({ optimize }) => {
  const { jpeg, photo } = await optimize(await cameraJpeg(noise(1600, 1600), 95));
  expect(photo.quality).toBe(0.5);
  expect(jpeg.length).toBeLessThan(PHOTO_LIMITS.bytes);
});
