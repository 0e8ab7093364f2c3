import { PHOTO_LIMITS } from '@buddy/core';
import { and, inArray, isNull, lt, lte } from 'drizzle-orm';
import { photos, photoTrash } from '../db/schema';
import { HOUR_MS } from '../lib/clock';
import type { Context } from './context';

const BATCH = 200;

export function fileName(objectKey: string, size?: 'card'): string {
  return size ? `${objectKey}.${size}.jpg` : `${objectKey}.jpg`;
}

export async function removeFiles({ photoStore }: Context, objectKeys: string[]): Promise<void> {
  const names = objectKeys.flatMap((key) => [fileName(key), fileName(key, 'card')]);
  await Promise.all(names.map((name) => photoStore.remove(name)));
}

/**
 * Deletes the files of deleted photos. Call it after the commit. It never fails the call that it follows:
 * what it cannot delete stays listed for the next time.
 */
export async function emptyPhotoTrash(context: Context): Promise<void> {
  const { db, clock, log } = context;
  try {
    for (;;) {
      const due = await db.select().from(photoTrash).where(lte(photoTrash.dueAt, clock.now())).limit(BATCH);
      const keys = due.map(({ objectKey }) => objectKey);
      if (keys.length === 0) return;
      await removeFiles(context, keys);
      await db.delete(photoTrash).where(inArray(photoTrash.objectKey, keys));
    }
  } catch (err) {
    log.error({ err }, 'Deleted photos could not be removed from disk');
  }
}

export async function deleteUnattachedPhotos(context: Context): Promise<void> {
  const cutOff = context.clock.fromNow(-PHOTO_LIMITS.unattachedHours * HOUR_MS);
  await context.db.delete(photos).where(and(isNull(photos.dogId), lt(photos.createdAt, cutOff)));
  await emptyPhotoTrash(context);
}
