import type { OwnDog } from '@buddy/core';
import { startingValues, type DogEntries } from '@/lib/dogs/dog-form';
import { discardLeftovers } from '@/lib/photos/local-files';
import { alreadyOnDog, hasLapsed, type Omission, type UploadedPhoto } from '@/lib/photos/tray-photo';
import { randomId } from '@/lib/random-id';
import { createDraftStore } from './draft-store';
import { onSessionEnd } from './session';

export interface DogDraft {
  /** Makes a repeated save of a new dog return the first. */
  clientId: string;
  values: Partial<DogEntries>;
  photos: UploadedPhoto[];
  proofs: UploadedPhoto[];
  /** Which of the two had a photo that had not reached the server. */
  unfinished: { photos: boolean; proofs: boolean };
}

/** What an editor starts from. */
export interface Opening extends Pick<DogDraft, 'clientId' | 'values'> {
  restored: boolean;
  photos: { photos: UploadedPhoto[]; omissions: Omission[] };
  proofs: { photos: UploadedPhoto[]; omissions: Omission[] };
}

const { useDrafts, keepDraft, dropDraft } = createDraftStore<DogDraft>('dog-drafts');

export { dropDraft, keepDraft };

function isAmong(dog: OwnDog | undefined, { photo }: UploadedPhoto): boolean {
  return [...(dog?.photos ?? []), dog?.proof].some((saved) => saved?.objectKey === photo.objectKey);
}

function restoreTray(drafted: UploadedPhoto[], unfinished: boolean, dog?: OwnDog): Opening['photos'] {
  const photos = drafted.flatMap((entry) => {
    if (isAmong(dog, entry)) return [alreadyOnDog(entry.photo)];
    return entry.fresh && !hasLapsed(entry) ? [entry] : [];
  });
  const omissions: Omission[] = [];
  if (photos.length < drafted.length) omissions.push({ why: 'lapsed' });
  if (unfinished) omissions.push({ why: 'interrupted' });
  return { photos, omissions };
}

/** The draft that was left when the app closed, or else the dog as it is saved. */
export function openDraft(key: string, dog: OwnDog | undefined, ownDogs: OwnDog[]): Opening {
  const draft = useDrafts.getState()[key];
  // A new dog whose reply was lost has been saved after all. Going on with its draft would overwrite it.
  const wasSaved = !dog && ownDogs.some((own) => draft?.photos.some((entry) => isAmong(own, entry)));
  if (!draft || wasSaved) {
    return {
      restored: false,
      clientId: randomId(),
      values: startingValues(dog),
      photos: { photos: dog?.photos.map(alreadyOnDog) ?? [], omissions: [] },
      proofs: { photos: [], omissions: [] },
    };
  }
  const photos = restoreTray(draft.photos, draft.unfinished.photos, dog);
  return {
    restored: true,
    clientId: draft.clientId,
    values: { ...draft.values, photoCount: photos.photos.length },
    photos,
    proofs: restoreTray(draft.proofs, draft.unfinished.proofs, dog),
  };
}

// Android's picker leaves a second copy of each camera shot, whose address it does not give.
onSessionEnd(discardLeftovers);

// No draft refers to a file, so at start-up every one of them is a leftover.
discardLeftovers();
