import type { dogFactsSchema, OwnDog } from '@buddy/core';
import type { z } from 'zod';
import type { DogRow, PhotoRow } from '../db/schema';
import { toPhoto } from './photos';

/** What the owner and the neighbours both see. */
export function toDogFacts(dog: DogRow, photos: PhotoRow[]): z.infer<typeof dogFactsSchema> {
  return {
    id: dog.id,
    name: dog.name,
    size: dog.size,
    birthYear: dog.birthYear,
    sex: dog.sex,
    neutered: dog.neutered,
    photos: photos.filter(({ dogId, kind }) => dogId === dog.id && kind === 'profile').map(toPhoto),
    personality: dog.personality,
    personalityNote: dog.personalityNote,
    walkPace: dog.walkPace,
    walkLength: dog.walkLength,
    walkPreference: dog.walkPreference,
    tags: dog.tags,
    cautions: dog.cautions,
    firstMeetMemo: dog.firstMeetMemo,
  };
}

export function toOwnDog(dog: DogRow, photos: PhotoRow[]): OwnDog {
  const proof = photos.find(({ dogId, kind }) => dogId === dog.id && kind === 'proof');
  return {
    ...toDogFacts(dog, photos),
    ownerId: dog.ownerId,
    proofStatus: dog.proofStatus,
    proof: proof ? toPhoto(proof) : null,
    proofNote: dog.proofNote,
    hidden: dog.hidden,
    hiddenNote: dog.hiddenNote,
    createdAt: dog.createdAt.toISOString(),
  };
}
