import { PHOTO_LIMITS } from '@buddy/core';
import type { Bytes } from '@buddy/core/bytes';
import { File } from 'expo-file-system';
import { Image, type ImageRef as LoadedImage } from 'expo-image';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { discardFile } from './local-files';
import {
  type DecodedPicture,
  longestEdge,
  type PictureFormat,
  type PictureHeader,
  sameSize,
  scaledDown,
  type Size,
} from './picture';
import { pngOnWhite } from './png-on-white';
import { PhotoRefusal } from './refusal';

const MAY_BE_TRANSPARENT: PictureFormat[] = ['png', 'gif', 'webp', 'avif'];

async function render(source: string | LoadedImage | ImageRef, size?: Size): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/** expo-image decodes straight to the smaller size, where the manipulator would hold every pixel. */
async function renderDownsampled(uri: string): Promise<ImageRef> {
  const edge = PHOTO_LIMITS.longestEdge;
  const loaded = await Image.loadAsync({ uri }, { maxWidth: edge, maxHeight: edge });
  try {
    return await render(loaded);
  } finally {
    loaded.release();
  }
}

/**
 * Android turns transparency black in a JPEG, and the manipulator cannot fill a background. So the picture goes
 * through a PNG, whose pixels we can reach. This releases `image`.
 */
async function onWhite(image: ImageRef): Promise<ImageRef> {
  const size = scaledDown(image, PHOTO_LIMITS.longestEdge);
  const fitted = await render(image, size).finally(() => image.release());
  const { uri } = await fitted.saveAsync({ format: SaveFormat.PNG }).finally(() => fitted.release());
  try {
    const file = new File(uri);
    const opaque = await pngOnWhite(await file.bytes());
    if (opaque) file.write(opaque);
    return await render(uri);
  } finally {
    discardFile(uri);
  }
}

async function save(image: ImageRef, quality: number): Promise<Bytes> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  try {
    return await new File(uri).bytes();
  } finally {
    discardFile(uri);
  }
}

/** The phone's encoder. Both loaders turn the picture upright, and saving writes none of its metadata. */
export async function decodePicture(uri: string, header: PictureHeader): Promise<DecodedPicture> {
  // On Android expo-image loads an animation, and any AVIF, as something that the manipulator does not take.
  const playable = header.animated || header.format === 'avif';
  const downsample = longestEdge(header) > PHOTO_LIMITS.longestEdge && !playable;
  const needsGround = Platform.OS === 'android' && MAY_BE_TRANSPARENT.includes(header.format);
  // expo-image caches what it loads, and cannot drop one entry. No original or proof may stay there.
  const clearCache = (): void => void (downsample && Image.clearDiskCache());

  const decoded = await (downsample ? renderDownsampled(uri) : render(uri))
    .then((image) => (needsGround ? onWhite(image) : image))
    .catch((error: unknown) => {
      clearCache();
      throw new PhotoRefusal({ cause: 'undecodable' }, error);
    });
  let resized: ImageRef | undefined;

  return {
    size: { width: decoded.width, height: decoded.height },
    async toJpeg(size, quality) {
      if (sameSize(decoded, size)) return save(decoded, quality);
      if (!resized || !sameSize(resized, size)) {
        const next = await render(decoded, size);
        resized?.release();
        resized = next;
      }
      return save(resized, quality);
    },
    release() {
      resized?.release();
      decoded.release();
      clearCache();
    },
  };
}
