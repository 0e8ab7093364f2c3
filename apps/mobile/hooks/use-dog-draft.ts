import { DOG_LIMITS, type OwnDog } from '@buddy/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  differs,
  dogFormSchema,
  startingValues,
  type DogFormResult,
  type DogEntries,
} from '@/lib/dogs/dog-form';
import { isUploaded } from '@/lib/photos/tray-photo';
import { dropDraft, keepDraft, openDraft } from '@/stores/dog-drafts';
import { draftKey } from '@/stores/draft-store';
import { createPhotoTray, type PhotoTray } from '@/stores/photo-tray';
import { useAccount } from './use-account';
import { useMyDogs } from './use-my-dogs';

type DogForm = UseFormReturn<DogEntries, unknown, DogFormResult>;
export type DogControl = DogForm['control'];

interface OpenDraft {
  form: DogForm;
  photos: PhotoTray;
  proofs: PhotoTray;
  clientId: string;
  /** It began from what was left when the app closed. */
  restored: boolean;
  hasChanges: boolean;
  /** Forgets the draft for good, once it is saved or given up. */
  drop: () => void;
}

/** The editor's fields and photos, written to the device on every change. */
export function useDogDraft(dog: OwnDog | undefined): OpenDraft {
  const key = draftKey(useAccount().id, dog?.id);
  const { data: ownDogs = [] } = useMyDogs();
  const [{ opening, photos, proofs, saved }] = useState(() => {
    const start = openDraft(key, dog, ownDogs);
    return {
      opening: start,
      photos: createPhotoTray('profile', DOG_LIMITS.photos, start.photos),
      proofs: createPhotoTray('proof', 1, start.proofs),
      saved: { values: startingValues(dog), photoIds: dog?.photos.map(({ objectKey }) => objectKey) ?? [] },
    };
  });
  const form = useForm<DogEntries, unknown, DogFormResult>({
    resolver: zodResolver(dogFormSchema),
    defaultValues: opening.values,
    mode: 'onTouched',
  });
  const [hasChanges, setHasChanges] = useState(opening.restored);
  const dropped = useRef(false);

  useEffect(() => {
    function record(): void {
      if (dropped.current) return;
      const values = form.getValues();
      const [chosen, proof] = [photos.getState().photos, proofs.getState().photos];
      const changed =
        differs(saved.values, values) ||
        proof.length > 0 ||
        chosen.some(({ id }, at) => id !== saved.photoIds[at]);
      setHasChanges(changed);
      if (!changed) return dropDraft(key);
      keepDraft(key, {
        clientId: opening.clientId,
        values,
        photos: chosen.filter(isUploaded),
        proofs: proof.filter(isUploaded),
        unfinished: { photos: !chosen.every(isUploaded), proofs: !proof.every(isUploaded) },
      });
    }

    record();
    const stops = [
      form.subscribe({ formState: { values: true }, callback: record }),
      proofs.subscribe(record),
      photos.subscribe(({ photos: { length } }) => {
        if (length !== form.getValues('photoCount'))
          form.setValue('photoCount', length, { shouldValidate: length > 0 });
        record();
      }),
    ];
    return () => {
      for (const stop of stops) stop();
      photos.close();
      proofs.close();
    };
  }, [form, key, opening, photos, proofs, saved]);

  function drop(): void {
    dropped.current = true;
    dropDraft(key);
  }

  return { form, photos, proofs, clientId: opening.clientId, restored: opening.restored, hasChanges, drop };
}
