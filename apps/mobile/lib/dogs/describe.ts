import { NEARBY_LIMITS, type NearbyDog } from '@buddy/core';
import type { TFunction } from 'i18next';

const CARD_TAGS = 3;

export function cardTags({ tags }: NearbyDog): string[] {
  return tags.slice(0, CARD_TAGS);
}

/** Only the birth year is known, so this is the age that the dog reaches this year. */
export function describeAge(t: TFunction, birthYear: number): string {
  const count = new Date().getFullYear() - birthYear;
  return count < 1 ? t('dog.puppy') : t('dog.age', { count });
}

export function describeDistance(t: TFunction, km: number, form: 'distance' | 'distanceAway'): string {
  return km === 0 ? t('dog.veryClose') : t(`dog.${form}`, { km: km.toFixed(1) });
}

/** The server stops counting at `summaryDogs`. */
export function cappedCount(count: number): { count: number; shown: string } {
  const cap = NEARBY_LIMITS.summaryDogs;
  return { count, shown: count < cap ? String(count) : `${cap - 1}+` };
}

/** A whole card as the one sentence that a screen reader says. */
export function describeCard(t: TFunction, dog: NearbyDog): string {
  const comma = t('nearby.comma');
  const parts = [
    t('nearby.card', {
      name: dog.name,
      size: t(`dog.size.${dog.size}`).toLowerCase(),
      age: describeAge(t, dog.birthYear).toLowerCase(),
      distance: describeDistance(t, dog.distanceKm, 'distanceAway').toLowerCase(),
    }),
    dog.verified && t('nearby.cardVerified'),
    dog.tags.length > 0 && t('nearby.cardTags', { tags: cardTags(dog).join(comma) }),
  ];
  return parts.filter(Boolean).join(comma);
}
