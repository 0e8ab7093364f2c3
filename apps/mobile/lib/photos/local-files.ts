import type { Bytes } from '@buddy/core/bytes';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { randomId } from '@/lib/random-id';

const OPTIMIZED_FOLDER = 'OptimizedPhotos';
/** Ours, and those in which the picker, the manipulator and an upload on iOS leave their files. */
const TEMPORARY_FOLDERS = [OPTIMIZED_FOLDER, 'ImagePicker', 'ImageManipulator', 'uploads'];

export function fileSize(uri: string): number {
  return new File(uri).size;
}

/** `File.slice` would read the whole file first. */
export async function readFile(uri: string, start: number, end: number): Promise<Bytes> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

export function keepJpeg(jpeg: Bytes): string {
  const file = new File(Paths.cache, OPTIMIZED_FOLDER, `${randomId()}.jpg`);
  file.create({ intermediates: true });
  file.write(jpeg);
  return file.uri;
}

/** Deletes only inside the app's cache: Android's picker can hand over the library's own address. */
export function discardFile(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Removes what was left when the app was closed mid-way. No photo may be under way. */
export function discardLeftovers(): void {
  for (const name of TEMPORARY_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
