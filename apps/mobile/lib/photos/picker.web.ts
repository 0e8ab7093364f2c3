import { holdBlob } from './browser/blobs';
import { restWorker, takeWorker } from './browser/workers';
import type { PhotoSource, PickResult } from './picked';

/**
 * Our own file input: expo-image-picker's drops a whole selection when one file's type is not an image, as a
 * HEIC's is not on most desktops, and it loads every picture on the main thread.
 */
export function pickPhotos(source: PhotoSource, limit: number): Promise<PickResult> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  input.accept = source === 'camera' ? 'image/*' : 'image/*,.heic,.heif';
  input.multiple = source === 'library' && limit > 1;
  if (source === 'camera') input.setAttribute('capture', 'environment');

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(Array.from(input.files ?? [], (file) => ({ uri: holdBlob(file), name: file.name })));
    };
    document.body.append(input);
    input.click();
    // A worker starts while the owner chooses.
    restWorker(takeWorker());
  });
}
