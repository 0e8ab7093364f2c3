import type { OwnDog } from '@buddy/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith } from '@/lib/api/api-error';
import { confirm } from '@/lib/confirm';
import { confirmNonCommercial } from '@/lib/confirm/questions';
import { writtenTexts, type DogFormResult } from '@/lib/dogs/dog-form';
import { describeError } from '@/lib/i18n/describe-error';
import { isUploaded } from '@/lib/photos/tray-photo';
import type { PhotoTray } from '@/stores/photo-tray';
import { useDogRemoval, useSaveDog } from './use-dog-changes';
import { useDogDraft, type DogControl } from './use-dog-draft';
import { useLeaveGuard } from './use-leave-guard';

export interface DogEditorOptions {
  dog?: OwnDog;
  onSaved: (dog: OwnDog) => void;
  onDeleted?: (dog: OwnDog) => void;
}

interface DogEditor {
  control: DogControl;
  photos: PhotoTray;
  proofs: PhotoTray;
  restored: boolean;
  activity: 'waiting' | 'saving' | 'deleting' | null;
  /** Why the last save or deletion did not happen. */
  problem: string | null;
  save: () => Promise<void>;
  remove: () => Promise<void>;
}

function uploadedKeys(tray: PhotoTray): string[] {
  return tray
    .getState()
    .photos.filter(isUploaded)
    .map(({ photo }) => photo.objectKey);
}

export function useDogEditor({ dog, onSaved, onDeleted }: DogEditorOptions): DogEditor {
  const { t } = useTranslation();
  const { form, photos, proofs, clientId, restored, hasChanges, drop } = useDogDraft(dog);
  const allowLeaving = useLeaveGuard(hasChanges, drop);
  const saving = useSaveDog();
  const deleting = useDogRemoval();
  const [waiting, setWaiting] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  function onError(error: Error): void {
    setProblem(failedWith(error, 'photo_unavailable') ? t('editor.photoUnavailable') : describeError(error));
  }

  function finish(): void {
    drop();
    allowLeaving();
  }

  async function submit(profile: DogFormResult): Promise<void> {
    if (!(await confirmNonCommercial(...writtenTexts(profile)))) return;
    const input = { ...profile, photoKeys: uploadedKeys(photos) };
    const [proofKey] = uploadedKeys(proofs);
    const onSuccess = (saved: OwnDog): void => {
      finish();
      onSaved(saved);
    };
    saving.mutate({ dogId: dog?.id, clientId, input, proofKey }, { onSuccess, onError });
  }

  async function waitAndSubmit(): Promise<void> {
    setWaiting(true);
    const ready = await Promise.all([photos.finish(), proofs.finish()]);
    setWaiting(false);
    if (ready.includes(false)) return setProblem(t('editor.photosUnfinished'));
    // The form stayed usable during the wait, so it is read and checked again.
    await form.handleSubmit(submit)();
  }

  async function save(): Promise<void> {
    setProblem(null);
    await form.handleSubmit(waitAndSubmit)();
  }

  async function remove(): Promise<void> {
    if (!dog) return;
    const sure = await confirm({
      title: t('editor.deleteTitle', { name: dog.name }),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!sure) return;
    setProblem(null);
    const onSuccess = (): void => {
      finish();
      onDeleted?.(dog);
    };
    deleting.mutate(dog.id, { onSuccess, onError });
  }

  const activity =
    (waiting && 'waiting') || (saving.isPending && 'saving') || (deleting.isPending && 'deleting') || null;
  return { control: form.control, photos, proofs, restored, activity, problem, save, remove };
}
