import { tagKey, TEXT_LIMITS } from '@buddy/core';

// Folding can turn one character into eighteen, and a dog's keys must fit in one index entry.
const LONGEST_KEY = 2 * TEXT_LIMITS.tag.max;

/** Tags as the database compares them. */
export function storedTagKeys(tags: string[]): string[] {
  return tags.map((tag) => [...tagKey(tag)].slice(0, LONGEST_KEY).join(''));
}
