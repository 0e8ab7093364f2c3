import { PHOTO_LIMITS, type Photo } from '@buddy/core';
import type { OptimizedPhoto } from './optimize';
import type { RefusalReason } from './refusal';

/** An hour short of the server's limit, so that a photo does not lapse between the check and the save. */
const USABLE_MS = (PHOTO_LIMITS.unattachedHours - 1) * 60 * 60 * 1000;

export interface UploadedPhoto {
  id: string;
  stage: 'uploaded';
  photo: Photo;
  /** Left out for a photo that is already on the dog. */
  fresh?: { originalBytes: number; uploadedAt: number };
}

/** A photo on its way from the picker to the server. Its `id` is also the upload's `clientId`. */
export type TrayPhoto =
  | { id: string; stage: 'optimizing' }
  | { id: string; stage: 'uploading'; file: OptimizedPhoto; progress: number }
  | { id: string; stage: 'failed'; file: OptimizedPhoto; error: unknown }
  | UploadedPhoto;

/** Why something that the owner chose is not among the photos. */
export type Omission =
  | { why: 'refused'; name: string | null; reason: RefusalReason }
  | { why: 'tooMany'; names: (string | null)[] }
  | { why: 'lapsed' | 'interrupted' | 'cameraDenied' | 'pickerFailed' };

export function alreadyOnDog(photo: Photo): UploadedPhoto {
  return { id: photo.objectKey, stage: 'uploaded', photo };
}

export function isUploaded(photo: TrayPhoto): photo is UploadedPhoto {
  return photo.stage === 'uploaded';
}

export function isUnderWay({ stage }: TrayPhoto): boolean {
  return stage === 'optimizing' || stage === 'uploading';
}

/** Whether the server may have deleted this upload, because no dog was saved with it in time. */
export function hasLapsed(photo: TrayPhoto): boolean {
  return isUploaded(photo) && photo.fresh !== undefined && Date.now() - photo.fresh.uploadedAt > USABLE_MS;
}
