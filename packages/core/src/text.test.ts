import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  distinctTags,
  dogInputSchema,
  emailSchema,
  findCommercialTerm,
  nearbyApi,
  nicknameSchema,
  signInCodeSchema,
  tagKey,
  tidyText,
} from './index';

describe('text', () => {
  test('limits count code points after tidying', () => {
    expect(nicknameSchema.parse(` ${'🐕'.repeat(20)}\u3000`)).toBe('🐕'.repeat(20));
    expect(nicknameSchema.safeParse('🐕'.repeat(21)).success).toBe(false);
    expect(nicknameSchema.safeParse('🐕').success).toBe(false);
    expect(nicknameSchema.safeParse('\u200b\u200b ').success).toBe(false);
    expect(nicknameSchema.parse('Zoe\u0308\r\nB')).toBe('Zoë B');
  });

  test('joined emoji and line breaks survive', () => {
    expect(tidyText('🐕‍🦺\r\nمرحبا')).toBe('🐕‍🦺\nمرحبا');
  });

  test('a name keeps its right-to-left text and inner spaces, but cannot reverse what follows it', () => {
    expect(nicknameSchema.parse('\u202eשלום\u200f\u3000مرحبا\u2067')).toBe('שלום\u200f\u3000مرحبا');
    expect(nicknameSchema.parse('Mia \u2028 B')).toBe('Mia B');
  });

  // Far more than a body can hold, so that work which grew with the square of the length would never end.
  test.each([
    ['spaces', `a${' '.repeat(1_000_000)}b`],
    ['accents', `a${'\u0301'.repeat(500_000)}${'\u0323'.repeat(500_000)}`],
  ])('a million %s are refused', (_what, text) => {
    for (const schema of [nicknameSchema, emailSchema, signInCodeSchema]) {
      expect(schema.safeParse(text).success).toBe(false);
    }
    expect(dogInputSchema.shape.tags.safeParse([text]).success).toBe(false);
  });

  test('tidying is idempotent and leaves only what PostgreSQL can store', () => {
    const unit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
    fc.assert(
      fc.property(fc.string({ unit: fc.oneof(unit, fc.constantFrom('\0', '\r', ' ', '\ud83d')) }), (text) => {
        const tidy = tidyText(text);
        expect(tidyText(tidy)).toBe(tidy);
        expect(tidy.isWellFormed() && !tidy.includes('\0')).toBe(true);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  test('emails and codes are read as people type them', () => {
    expect(emailSchema.parse(' Ｍia@Example.COM\u200b ')).toBe('mia@example.com');
    expect(emailSchema.safeParse('mia@example.com\r\nBcc: x@example.com').success).toBe(false);
    expect(signInCodeSchema.parse('１２３ ４５６\n')).toBe('123456');
    expect(signInCodeSchema.safeParse('12345').success).toBe(false);
  });
});

describe('tags', () => {
  test('are equal whatever their case, width or leading #', () => {
    expect(new Set(['#Ball', 'ball', '＃ＢＡＬＬ', ' # ball'].map(tagKey))).toEqual(new Set(['ball']));
    expect(distinctTags(['Ball', 'ﾎﾞｰﾙ', 'BALL', 'ボール'])).toEqual(['Ball', 'ﾎﾞｰﾙ']);
  });

  test('a filter may be left out, given once or repeated', () => {
    expect(nearbyApi.list.query.parse({ size: 'small', tag: ['#a', 'b'], limit: '5' })).toEqual({
      size: ['small'],
      pace: [],
      length: [],
      tag: ['a', 'b'],
      limit: 5,
    });
    expect(nearbyApi.list.query.safeParse({ limit: '' }).success).toBe(false);
  });
});

describe('commercial terms', () => {
  test.each([
    'Puppies for SALE',
    'Ｐｕｐｐｉｅｓ　ｆｏｒ　ＳＡＬＥ',
    'Available for stud',
    'Up for\nadoption',
    'Need to rehome him',
    '子犬を販売しています',
    '里親さん募集中',
    '交配相手を探しています',
  ])('%s warns', (text) => expect(findCommercialTerm(text)).not.toBeNull());

  test.each([
    'I am a student',
    'We live in Salem',
    'adopted from a shelter last year',
    'A Jack Russell, mixed breed',
    '去年、保護犬の里親になりました',
    '自動販売機の前で会いましょう',
  ])('%s does not', (text) => expect(findCommercialTerm(text)).toBeNull());
});
