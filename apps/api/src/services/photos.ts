import { randomBytes } from 'node:crypto';
import { PHOTO_LIMITS, type Photo, type PhotoKind, type UploadFields } from '@buddy/core';
import { and, eq, isNotNull, or } from 'drizzle-orm';
import { onlyRow } from '../db/database';
import { dogs, photos, photoTrash, type PhotoRow } from '../db/schema';
import { DAY_MS, HOUR_MS } from '../lib/clock';
import { checkPhoto, type CheckedPhoto } from '../lib/photo-intake';
import { notFound, Refusal } from '../lib/refusal';
import { lockViewer } from './accounts';
import { spend, type Allowance } from './allowances';
import { inTransaction, type Context, type Viewer } from './context';
import { fileName, removeFiles } from './photo-files';
import { canMeetDog } from './visibility';

const UPLOADS: Allowance = {
  name: 'uploads',
  max: PHOTO_LIMITS.uploadsPerDay,
  windowMs: DAY_MS,
  code: 'upload_limit',
  message: `An account can upload ${PHOTO_LIMITS.uploadsPerDay} photos in 24 hours.`,
};

export function toPhoto({ objectKey, thumbhash, width, height, bytes }: PhotoRow): Photo {
  return { objectKey, thumbhash, width, height, bytes };
}

async function earlierUpload(
  { db }: Context,
  viewer: Viewer,
  { kind, clientId }: UploadFields,
): Promise<Photo | undefined> {
  if (!clientId) return undefined;
  const [photo] = await db
    .select()
    .from(photos)
    .where(and(eq(photos.ownerId, viewer.id), eq(photos.clientId, clientId)));
  if (photo && photo.kind !== kind) {
    throw new Refusal('invalid_input', `clientId: it already names a ${photo.kind} photo.`);
  }
  return photo && toPhoto(photo);
}

export async function storePhoto(
  context: Context,
  viewer: Viewer,
  fields: UploadFields,
  { jpeg, card, ...measures }: CheckedPhoto,
): Promise<Photo> {
  const objectKey = randomBytes(16).toString('hex');
  // The files count as trash until their row is committed, so a failure or a crash leaves nothing for long.
  await context.db.insert(photoTrash).values({ objectKey, dueAt: context.clock.fromNow(HOUR_MS) });
  try {
    await context.photoStore.write(fileName(objectKey), jpeg);
    await context.photoStore.write(fileName(objectKey, 'card'), card);
  } catch (error) {
    // At once, since the likely cause is a disk that needs the room.
    await removeFiles(context, [objectKey]);
    throw error;
  }

  return inTransaction(context, async (context) => {
    const { db, clock } = context;
    await lockViewer(context, viewer);
    const overtaken = await earlierUpload(context, viewer, fields);
    if (overtaken) return overtaken;
    await db.delete(photoTrash).where(eq(photoTrash.objectKey, objectKey));
    const row = {
      ...fields,
      ...measures,
      objectKey,
      ownerId: viewer.id,
      bytes: jpeg.length,
      createdAt: clock.now(),
    };
    return toPhoto(onlyRow(await db.insert(photos).values(row).returning()));
  });
}

export async function uploadPhoto(
  context: Context,
  viewer: Viewer,
  fields: UploadFields,
  upload: Buffer,
): Promise<Photo> {
  const earlier = await earlierUpload(context, viewer, fields);
  if (earlier) return earlier;
  await spend(context, UPLOADS, viewer.id);
  return storePhoto(context, viewer, fields, await checkPhoto(upload));
}

/** A photo opens for its owner, for moderators once it is on a dog, and for others unless it is a proof. */
export async function kindOfVisiblePhoto(
  { db, clock }: Context,
  viewer: Viewer,
  objectKey: string,
): Promise<PhotoKind> {
  const opensForOthers =
    viewer.role === 'moderator'
      ? isNotNull(photos.dogId)
      : and(eq(photos.kind, 'profile'), canMeetDog(viewer, clock.now()));
  const [photo] = await db
    .select({ kind: photos.kind })
    .from(photos)
    .leftJoin(dogs, eq(dogs.id, photos.dogId))
    .where(and(eq(photos.objectKey, objectKey), or(eq(photos.ownerId, viewer.id), opensForOthers)));
  if (!photo) throw notFound('photo');
  return photo.kind;
}

export async function readPhoto({ photoStore }: Context, objectKey: string, size?: 'card'): Promise<Buffer> {
  const jpeg = await photoStore.read(fileName(objectKey, size));
  if (!jpeg) throw notFound('photo');
  return jpeg;
}
