import type { Bytes } from '@buddy/core/bytes';
import { heldBlob, holdBlob } from './browser/blobs';

export { dropBlob as discardFile } from './browser/blobs';

export function fileSize(uri: string): number {
  return heldBlob(uri).size;
}

export async function readFile(uri: string, start: number, end: number): Promise<Bytes> {
  return new Uint8Array(await heldBlob(uri).slice(start, end).arrayBuffer());
}

export function keepJpeg(jpeg: Bytes): string {
  return holdBlob(new Blob([jpeg], { type: 'image/jpeg' }));
}

/** Blobs end with their page, so nothing is ever left over. */
export function discardLeftovers(): void {}
