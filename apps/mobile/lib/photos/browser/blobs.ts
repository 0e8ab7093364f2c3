const blobs = new Map<string, Blob>();

/** Gives a blob an address, so that the rest of the app can treat it as a phone treats a file. */
export function holdBlob(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobs.set(uri, blob);
  return uri;
}

export function heldBlob(uri: string): Blob {
  const blob = blobs.get(uri);
  if (!blob) throw new Error('The file was already discarded');
  return blob;
}

export function dropBlob(uri: string): void {
  blobs.delete(uri);
  URL.revokeObjectURL(uri);
}
