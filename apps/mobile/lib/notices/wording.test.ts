import i18next from 'i18next';
import { describeStart, describeStay } from './wording';

const inLanguage = (language) => ({ t: i18next.getFixedT(language), language });
const local = (day, hour, minute) => new Date(2027, 2, day, hour, minute);
const justBeforeMidnight = local(1, 23, 50).getTime();

it.each([
  ['en', local(1, 23, 55), 'Today, 11:55 PM'],
  ['en', local(2, 0, 5), 'Tomorrow, 12:05 AM'],
  ['en', local(3, 0, 0), 'Wed, Mar 3, 12:00 AM'],
  ['ja', local(3, 19, 0), '3月3日（水） 19:00'],
])('goes by the calendar day in %s: %s', (language, start, words) => {
  expect(describeStart(inLanguage(language), start.toISOString(), justBeforeMidnight)).toBe(words);
});

it('gives the end of a walk that runs past midnight', () => {
  const walk = { startsAt: local(1, 23, 30).toISOString(), durationMin: 75 };
  expect(describeStay(inLanguage('en'), walk)).toBe('1 h 15 min, until 12:45 AM');
});
