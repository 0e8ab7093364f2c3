import { distinctTags, DOG_LIMITS, dogInputSchema, tagSchema, tidyTag, type OwnDog } from '@buddy/core';
import { t } from 'i18next';
import { z } from 'zod';

const profileSchema = dogInputSchema.omit({ photoKeys: true });

/** A Japanese keyboard may give full-width digits. */
export const typedYearSchema = z
  .string()
  .overwrite((typed) => typed.normalize('NFKC').trim())
  .regex(/^\d{4}$/, { error: () => t('editor.birthYearInvalid') })
  .transform(Number)
  .pipe(profileSchema.shape.birthYear);

/** The server's rules for a dog, applied to what the editor's controls hold. */
export const dogFormSchema = profileSchema
  .extend({
    photoCount: z.number().min(1, { error: () => t('editor.photos.required') }),
    birthYear: typedYearSchema,
    /** A tag that was typed but not yet added is saved with the rest. */
    typedTag: z
      .string()
      .transform((typed) => (tidyTag(typed) === '' ? undefined : typed))
      .pipe(tagSchema.optional()),
  })
  .transform(({ photoCount, typedTag, tags, ...profile }) => ({
    ...profile,
    tags: distinctTags(typedTag ? [...tags, typedTag] : tags),
  }))
  .refine(({ tags }) => tags.length <= DOG_LIMITS.tags, {
    path: ['typedTag'],
    error: () => t('common.invalid.tooMany', { count: DOG_LIMITS.tags }),
  });

export type DogEntries = z.input<typeof dogFormSchema>;
export type DogFormResult = z.output<typeof dogFormSchema>;

/** A new dog has no size or sex until they are chosen. */
export function startingValues(dog?: OwnDog): Partial<DogEntries> {
  return {
    photoCount: dog?.photos.length ?? 0,
    name: dog?.name ?? '',
    size: dog?.size,
    birthYear: String(dog?.birthYear ?? ''),
    sex: dog?.sex,
    neutered: dog?.neutered ?? false,
    personality: dog?.personality ?? [],
    personalityNote: dog?.personalityNote ?? '',
    walkPace: dog?.walkPace ?? 'normal',
    walkLength: dog?.walkLength ?? 'medium',
    walkPreference: dog?.walkPreference ?? '',
    tags: dog?.tags ?? [],
    typedTag: '',
    cautions: dog?.cautions ?? '',
    firstMeetMemo: dog?.firstMeetMemo ?? '',
  };
}

/** Whether any of `wanted`'s fields has another value in `actual`. */
export function differs<Fields extends object>(wanted: Fields, actual: Fields): boolean {
  const names = Object.keys(wanted) as (keyof Fields)[];
  return names.some((name) => JSON.stringify(wanted[name]) !== JSON.stringify(actual[name]));
}

/** Everything that the owner wrote and neighbours will read. */
export function writtenTexts(dog: DogFormResult): string[] {
  return [dog.name, dog.personalityNote, dog.walkPreference, dog.cautions, dog.firstMeetMemo, ...dog.tags];
}
