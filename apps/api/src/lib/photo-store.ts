import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export interface PhotoStore {
  write(name: string, jpeg: Buffer): Promise<void>;
  read(name: string): Promise<Buffer | null>;
  remove(name: string): Promise<void>;
}

export function diskPhotoStore(folder: string): PhotoStore {
  // Subfolders keep each directory small.
  const pathOf = (name: string): string => join(folder, name.slice(0, 2), name);
  return {
    async write(name, jpeg) {
      await mkdir(dirname(pathOf(name)), { recursive: true, mode: 0o700 });
      // Written in place: nobody has the name until the file is whole, and a crash would strand a temporary one.
      await writeFile(pathOf(name), jpeg, { mode: 0o600, flush: true });
    },
    read: (name) =>
      readFile(pathOf(name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    remove: (name) => rm(pathOf(name), { force: true }),
  };
}

export function memoryPhotoStore(): PhotoStore {
  const files = new Map<string, Buffer>();
  return {
    write: async (name, jpeg) => void files.set(name, jpeg),
    read: async (name) => files.get(name) ?? null,
    remove: async (name) => void files.delete(name),
  };
}
