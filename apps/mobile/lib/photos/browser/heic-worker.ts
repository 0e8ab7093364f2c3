import type { Bytes } from '@buddy/core/bytes';
import startLibheif, { type HeifImage } from 'libheif-js/libheif-wasm/libheif-bundle.js';
import { profiledBmp } from './profiled-bmp';
import { servePictures } from './serve-pictures';
import { bitmapSource } from './source';

const ERROR_BYTES = 12;
const DISPLAY_P3_PRIMARIES = 12;

// This worker ends with its one picture, so nothing in libheif's memory needs freeing.
const libheif = startLibheif();
const error = libheif._malloc(ERROR_BYTES);

function wordAt(address: number): number {
  return libheif.HEAPU32[address / 4] ?? 0;
}

function iccProfile({ handle }: HeifImage): Bytes | null {
  const length = libheif._heif_image_handle_get_raw_color_profile_size(handle.$$.ptr);
  if (length === 0) return null;
  const profile = libheif._malloc(length);
  libheif._heif_image_handle_get_raw_color_profile(error, handle.$$.ptr, profile);
  return libheif.HEAPU8.slice(profile, profile + length);
}

/** A file with no ICC profile may name its colours by number instead. */
function namedColourSpace({ handle }: HeifImage): PredefinedColorSpace {
  const result = libheif._malloc(4);
  libheif._heif_image_handle_get_nclx_color_profile(error, handle.$$.ptr, result);
  return wordAt(error) === 0 && wordAt(wordAt(result) + 4) === DISPLAY_P3_PRIMARIES ? 'display-p3' : 'srgb';
}

servePictures(async ({ file }) => {
  const images = new libheif.HeifDecoder().decode(new Uint8Array(await file.arrayBuffer()));
  const image = images.find((candidate) => candidate.is_primary());
  if (!image) throw new Error('The file holds no picture');

  const target = new ImageData(image.get_width(), image.get_height(), {
    colorSpace: namedColourSpace(image),
  });
  const pixels = await new Promise<ImageData | null>((resolve) => image.display(target, resolve));
  if (!pixels) throw new Error('libheif could not decode the picture');

  // libheif turns the picture upright, but leaves an iPhone's Display P3 values as they are.
  const profile = iccProfile(image);
  return bitmapSource(await createImageBitmap(profile ? profiledBmp(pixels.data, pixels, profile) : pixels));
});
