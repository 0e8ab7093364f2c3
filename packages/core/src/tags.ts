import { TEXT_LIMITS } from './limits';
import { limitedText, normalized, tidyLine } from './text';

/** A tag as it is shown: what the owner typed, less any leading "#". */
export function tidyTag(tag: string): string {
  return tidyLine(tag).replace(/^[#＃\s]+/, '');
}

/** Tags with the same key are the same tag, whatever their case or width. */
export function tagKey(tag: string): string {
  return tidyTag(normalized(tag, 'NFKC')).toLowerCase().replace(/\s+/g, ' ');
}

/** Keeps the first spelling of each tag. */
export function distinctTags(tags: readonly string[]): string[] {
  const spellings = new Map<string, string>();
  for (const tag of tags) if (!spellings.has(tagKey(tag))) spellings.set(tagKey(tag), tag);
  return [...spellings.values()];
}

export const tagSchema = limitedText(tidyTag, TEXT_LIMITS.tag);
