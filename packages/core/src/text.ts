import { z } from 'zod';

interface LengthLimit {
  min: number;
  max: number;
}

// PostgreSQL stores neither NUL nor half a surrogate pair, and nobody means to type the rest.
const UNPRINTABLE = /[^\P{Cc}\n\t]|[\p{Cs}\u200b\ufeff]/gu;

/** The form in which text is counted, compared and stored. */
export function tidyText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, '').normalize('NFC').trim();
}

export function tidyLine(text: string): string {
  return tidyText(text).replace(/\s*[\n\t]\s*/g, ' ');
}

export function countCharacters(text: string): number {
  return [...text].length;
}

export function limitedText(tidy: (text: string) => string, { min, max }: LengthLimit): z.ZodString {
  return z.string().overwrite(tidy).min(min).max(max);
}

/** A name or label: line breaks become spaces. */
export function lineSchema(limit: LengthLimit): z.ZodString {
  return limitedText(tidyLine, limit);
}

export function paragraphSchema(limit: LengthLimit): z.ZodString {
  return limitedText(tidyText, limit);
}
