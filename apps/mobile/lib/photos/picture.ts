import type { Bytes } from '@buddy/core/bytes';

export interface Size {
  width: number;
  height: number;
}

export type PictureFormat = 'jpeg' | 'png' | 'gif' | 'webp' | 'bmp' | 'heic' | 'avif';

/** What a file says about itself. The size is as stored, before any rotation. */
export interface PictureHeader extends Size {
  format: PictureFormat;
  animated: boolean;
}

/** A picture that was decoded once, and can be encoded as often as the policy asks. */
export interface DecodedPicture {
  /** Upright. */
  size: Size;
  toJpeg(size: Size, quality: number): Promise<Bytes>;
  release(): void;
}

export function longestEdge({ width, height }: Size): number {
  return Math.max(width, height);
}

export function sameSize(one: Size, other: Size): boolean {
  return one.width === other.width && one.height === other.height;
}

/** The same shape with no edge over `edge`. It never enlarges, and a thin panorama keeps a row of pixels. */
export function scaledDown(size: Size, edge: number): Size {
  const scale = Math.min(1, edge / longestEdge(size));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
