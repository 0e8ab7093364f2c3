import { heldBlob, holdBlob } from '../../mobile/lib/photos/browser/blobs';
import { discardFile } from '../../mobile/lib/photos/local-files';
import { type OptimizedPhoto, optimizePhoto } from '../../mobile/lib/photos/optimize';
import { PhotoRefusal, type RefusalReason } from '../../mobile/lib/photos/refusal';

export type PageOutcome = { ms: number } & (
  { photo: OptimizedPhoto; base64: string } | { refusal: RefusalReason; detail: string }
);

declare global {
  interface Window {
    optimizeChosen(): Promise<PageOutcome[]>;
  }
}

export function chosenFiles(): File[] {
  return Array.from(document.querySelector('input')?.files ?? []);
}

export async function optimizeFile(file: File): Promise<{ photo: OptimizedPhoto; jpeg: Blob }> {
  const photo = await optimizePhoto(holdBlob(file), new AbortController().signal);
  const jpeg = heldBlob(photo.uri);
  discardFile(photo.uri);
  return { photo, jpeg };
}

export function toBase64(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*,/, ''));
    reader.readAsDataURL(blob);
  });
}

async function outcomeOf(file: File): Promise<PageOutcome> {
  const started = performance.now();
  try {
    const { photo, jpeg } = await optimizeFile(file);
    return { ms: performance.now() - started, photo, base64: await toBase64(jpeg) };
  } catch (error) {
    if (!(error instanceof PhotoRefusal)) throw error;
    return { ms: performance.now() - started, refusal: error.reason, detail: String(error.cause ?? '') };
  }
}

window.optimizeChosen = () => Promise.all(chosenFiles().map(outcomeOf));
