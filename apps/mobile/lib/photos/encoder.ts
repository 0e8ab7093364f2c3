import { PHOTO_LIMITS } from '@buddy/core';
import type { Bytes } from '@buddy/core/bytes';
import { File } from 'expo-file-system';
import { Image, type ImageRef as LoadedImage } from 'expo-image';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { discardFile } from './local-files';
import { type DecodedPicture, longestEdge, type PictureHeader, sameSize, type Size } from './picture';
import { PhotoRefusal } from './refusal';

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
  // On Android expo-image loads an animation as something that the manipulator does not take.
  const downsample = longestEdge(header) > PHOTO_LIMITS.longestEdge && !header.animated;
  // expo-image caches what it loads, and cannot drop one entry. No original or proof may stay there.
  const clearCache = (): void => void (downsample && Image.clearDiskCache());

  const decoded = await (downsample ? renderDownsampled(uri) : render(uri)).catch((error: unknown) => {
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
