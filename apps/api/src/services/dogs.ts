import { randomUUID } from 'node:crypto';
import { DOG_LIMITS, tagKey, type DogInput, type OwnDog, type Page, type PageQuery } from '@buddy/core';
import { and, eq, sql } from 'drizzle-orm';
import { onlyRow } from '../db/database';
import { dogs, users, type DogRow } from '../db/schema';
import { notFound, Refusal } from '../lib/refusal';
import { lockViewer } from './accounts';
import { inTransaction, type Context, type Viewer } from './context';
import { attachPhotos, claimPhotos, photosOfDogs, type PhotoChoice } from './dog-photos';
import { toOwnDog } from './dog-views';
import { announceOwnerChange } from './owner-change';
import { openPager } from './paging';
import { emptyPhotoTrash } from './photo-files';

async function withPhotos(context: Context, dog: DogRow): Promise<OwnDog> {
  return toOwnDog(dog, await photosOfDogs(context, [dog.id]));
}

/** Runs a change to one of the viewer's dogs, then deletes the files of any photos that it dropped. */
async function changeOwnDog(
  context: Context,
  viewer: Viewer,
  id: string,
  change: (context: Context, dog: DogRow) => Promise<OwnDog>,
): Promise<OwnDog> {
  const changed = await inTransaction(context, async (context) => {
    await lockViewer(context, viewer);
    const [dog] = await context.db
      .select()
      .from(dogs)
      .where(and(eq(dogs.id, id), eq(dogs.ownerId, viewer.id)))
      .for('no key update');
    if (!dog) throw notFound('dog');
    return change(context, dog);
  });
  await emptyPhotoTrash(context);
  return changed;
}

async function saveDog(context: Context, id: string, columns: Partial<DogRow>): Promise<OwnDog> {
  const saved = await context.db.update(dogs).set(columns).where(eq(dogs.id, id)).returning();
  return withPhotos(context, onlyRow(saved));
}

function awaitingCheck({ clock }: Context): Partial<DogRow> {
  return { proofStatus: 'pending', proofChangedAt: clock.now(), proofNote: '' };
}

export async function listOwnDogs(context: Context, viewer: Viewer, query: PageQuery): Promise<Page<OwnDog>> {
  const { after, rowLimit, page } = openPager<[createdAt: string, id: string]>(
    context,
    viewer,
    'dogs',
    query,
  );
  const rows = await context.db
    .select()
    .from(dogs)
    .where(and(eq(dogs.ownerId, viewer.id), after && sql`(${dogs.createdAt}, ${dogs.id}) > ${after}`))
    .orderBy(dogs.createdAt, dogs.id)
    .limit(rowLimit);
  const photos = await photosOfDogs(
    context,
    rows.map(({ id }) => id),
  );
  return page(
    rows,
    (dog) => [dog.createdAt.toISOString(), dog.id],
    (dog) => toOwnDog(dog, photos),
  );
}

export function addDog(
  context: Context,
  viewer: Viewer,
  { photoKeys, ...profile }: DogInput & { clientId?: string },
): Promise<OwnDog> {
  return inTransaction(context, async (context) => {
    const { db, clock } = context;
    const owner = await lockViewer(context, viewer);
    const pack = await db.select().from(dogs).where(eq(dogs.ownerId, owner.id));
    const earlier = pack.find(({ clientId }) => clientId === profile.clientId);
    if (earlier) return withPhotos(context, earlier);
    if (owner.nickname === null || owner.homeCell === null) {
      throw new Refusal('profile_incomplete', 'Set your nickname and home before adding a dog.');
    }
    if (pack.length >= DOG_LIMITS.perOwner) {
      throw new Refusal('dog_limit', `An owner can have up to ${DOG_LIMITS.perOwner} dogs.`);
    }

    const choice: PhotoChoice = { dogId: randomUUID(), kind: 'profile', keys: photoKeys };
    const added = await db
      .insert(dogs)
      .values({
        ...profile,
        id: choice.dogId,
        ownerId: owner.id,
        cell: owner.homeCell,
        mainPhoto: await claimPhotos(context, viewer, choice),
        tagKeys: profile.tags.map(tagKey),
        createdAt: clock.now(),
      })
      .returning();
    await attachPhotos(context, choice);
    if (!owner.onboarded) await db.update(users).set({ onboarded: true }).where(eq(users.id, owner.id));
    return withPhotos(context, onlyRow(added));
  });
}

export function editDog(
  context: Context,
  viewer: Viewer,
  id: string,
  { photoKeys, ...profile }: DogInput,
): Promise<OwnDog> {
  return changeOwnDog(context, viewer, id, async (context, dog) => {
    const choice: PhotoChoice = { dogId: id, kind: 'profile', keys: photoKeys };
    const mainPhoto = await claimPhotos(context, viewer, choice);
    await attachPhotos(context, choice);
    // The proof was checked against this name and year.
    const anotherDog = profile.name !== dog.name || profile.birthYear !== dog.birthYear;
    const proof = anotherDog && dog.proofStatus === 'verified' ? awaitingCheck(context) : {};
    return saveDog(context, id, { ...profile, ...proof, mainPhoto, tagKeys: profile.tags.map(tagKey) });
  });
}

export function handInProof(
  context: Context,
  viewer: Viewer,
  id: string,
  objectKey: string,
): Promise<OwnDog> {
  return changeOwnDog(context, viewer, id, async (context, dog) => {
    const before = await withPhotos(context, dog);
    // A repeated call must not undo a moderator's decision.
    if (before.proof?.objectKey === objectKey) return before;
    const choice: PhotoChoice = { dogId: id, kind: 'proof', keys: [objectKey] };
    await claimPhotos(context, viewer, choice);
    await attachPhotos(context, choice);
    return saveDog(context, id, awaitingCheck(context));
  });
}

export function removeDog(context: Context, viewer: Viewer, id: string): Promise<OwnDog> {
  return changeOwnDog(context, viewer, id, async (context, dog) => {
    const removed = await withPhotos(context, dog);
    await announceOwnerChange(context, viewer.id);
    await context.db.delete(dogs).where(eq(dogs.id, id));
    return removed;
  });
}
