import type { PhotoKind, PhotoRef } from '@buddy/core';
import { and, eq, inArray, notInArray, sql } from 'drizzle-orm';
import { onlyRow } from '../db/database';
import { photos, type PhotoRow } from '../db/schema';
import { Refusal } from '../lib/refusal';
import type { Context, Viewer } from './context';

export function photosOfDogs({ db }: Context, dogIds: string[]): Promise<PhotoRow[]> {
  return db.select().from(photos).where(inArray(photos.dogId, dogIds)).orderBy(photos.order);
}

export interface PhotoChoice {
  dogId: string;
  kind: PhotoKind;
  keys: string[];
}

/** Holds the photos, which must be the viewer's own, of this kind and on no other dog. Gives the first. */
export async function claimPhotos({ db }: Context, viewer: Viewer, choice: PhotoChoice): Promise<PhotoRef> {
  const { dogId, kind, keys } = choice;
  const owned = await db
    .select()
    .from(photos)
    .where(and(inArray(photos.objectKey, keys), eq(photos.ownerId, viewer.id), eq(photos.kind, kind)))
    .for('update');
  const chosen = keys.map((key, index) => {
    const photo = owned.find(({ objectKey }) => objectKey === key);
    if (photo && (photo.dogId ?? dogId) === dogId) return photo;
    const field = kind === 'proof' ? 'objectKey' : `photoKeys.${index}`;
    throw new Refusal(
      'photo_unavailable',
      `${field}: this is not a ${kind} upload of yours that is free to use.`,
    );
  });
  const { objectKey, thumbhash } = onlyRow(chosen);
  return { objectKey, thumbhash };
}

/** Makes the claimed photos the dog's only ones of their kind, in this order. */
export async function attachPhotos({ db }: Context, { dogId, kind, keys }: PhotoChoice): Promise<void> {
  await db
    .delete(photos)
    .where(and(eq(photos.dogId, dogId), eq(photos.kind, kind), notInArray(photos.objectKey, keys)));
  await db
    .update(photos)
    .set({ dogId, order: sql`array_position(${sql.param(keys)}::text[], ${photos.objectKey}) - 1` })
    .where(inArray(photos.objectKey, keys));
}
