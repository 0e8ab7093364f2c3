import { metresBetweenCells, publicDistanceKm, type DogProfile } from '@buddy/core';
import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { dogs, users } from '../db/schema';
import { notFound } from '../lib/refusal';
import type { Context, Viewer } from './context';
import { photosOfDogs } from './dog-photos';
import { toDogFacts } from './dog-views';
import { standingWith } from './standing';
import { canSeeDog } from './visibility';

const wanted = alias(dogs, 'wanted');

export async function readDogProfile(context: Context, viewer: Viewer, id: string): Promise<DogProfile> {
  const pack = await context.db
    .select({ dog: dogs, nickname: users.nickname })
    .from(wanted)
    .innerJoin(users, eq(users.id, wanted.ownerId))
    .innerJoin(dogs, eq(dogs.ownerId, wanted.ownerId))
    .where(and(eq(wanted.id, id), canSeeDog(viewer, context.clock.now())))
    .orderBy(dogs.createdAt, dogs.id);
  const found = pack.find(({ dog }) => dog.id === id);
  if (!found) throw notFound('dog');

  const { dog, nickname } = found;
  const verified = dog.proofStatus === 'verified';
  const [photos, standing] = await Promise.all([
    photosOfDogs(context, [id]),
    standingWith(context, viewer, dog.ownerId),
  ]);
  return {
    ...toDogFacts(dog, photos),
    distanceKm:
      viewer.homeCell === null ? null : publicDistanceKm(metresBetweenCells(viewer.homeCell, dog.cell)),
    verified,
    verifiedAt: (verified && dog.proofChangedAt?.toISOString()) || null,
    owner: { id: dog.ownerId, nickname: nickname ?? '' },
    otherDogs: pack
      .map((sibling) => sibling.dog)
      .filter((other) => other.id !== id && !other.hidden)
      .map((other) => ({ id: other.id, name: other.name, photo: other.mainPhoto })),
    standing,
  };
}
