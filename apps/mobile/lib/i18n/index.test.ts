import { changeLanguage } from 'i18next';
import { ApiError } from '@/lib/api/api-error';
import { resources } from '.';
import { describeError } from './describe-error';

const entries = (words, path = '') =>
  typeof words === 'string'
    ? [[path, words]]
    : Object.entries(words).flatMap(([key, value]) => entries(value, `${path}.${key}`));

const blanks = (language) =>
  Object.fromEntries(
    entries(resources[language].translation).map(([key, text]) => [
      key,
      // English can say "a" for a count of one.
      [...new Set(text.match(/{{\w+/g))]
        .filter((name) => !(key.endsWith('_one') && name === '{{count'))
        .sort(),
    ]),
  );

test('both languages have every key, with the same blanks to fill', () => {
  expect(blanks('ja')).toEqual(blanks('en'));
});

test('a failure shows the server’s message in English, and its translation in Japanese', async () => {
  const failure = new ApiError('notice_limit', 'At most 3 notices.');
  expect(describeError(failure)).toBe('At most 3 notices.');
  await changeLanguage('ja');
  expect(describeError(failure)).toBe('予定中のお知らせは3件までです。');
  expect(describeError(new ApiError('from_a_newer_server', 'New rule.'))).toBe('New rule.');
});
