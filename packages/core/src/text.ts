import { z } from 'zod';

interface LengthLimit {
  min: number;
  max: number;
}

// PostgreSQL stores neither NUL nor half a surrogate pair, and nobody means to type the rest.
const UNPRINTABLE = /[^\P{Cc}\n\t]|[\p{Cs}\u200b\ufeff]/gu;

// Left open in a name, one of these would reverse the sentence around it. Right-to-left text needs none of them.
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const LINE_BREAK = /[\n\t\u2028\u2029]/;
const LONGEST_NORMALIZED = 4000;

/** Sorting a run of accents takes quadratic time, so text far past every limit is left as it is, to be refused. */
export function normalized(text: string, form: 'NFC' | 'NFKC'): string {
  return text.length > LONGEST_NORMALIZED ? text : text.normalize(form);
}

/** The form in which text is counted, compared and stored. */
export function tidyText(text: string): string {
  return normalized(text.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, '').trim(), 'NFC');
}

export function tidyLine(text: string): string {
  return tidyText(text.replace(DIRECTION_CONTROLS, '')).replace(/\s+/g, (gap) =>
    LINE_BREAK.test(gap) ? ' ' : gap,
  );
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
