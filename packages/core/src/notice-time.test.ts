import { expect, it } from 'vitest';
import { startProblem, walkEnd, walkPhase } from './notice-time';

it('counts real minutes through a clock change and midnight', () => {
  const londonFallsBack = { startsAt: '2027-10-31T01:30:00+01:00', durationMin: 60 };
  expect(walkEnd(londonFallsBack)).toEqual(new Date('2027-10-31T01:30:00+00:00'));
  const lateInTokyo = { startsAt: '2027-12-31T23:45:00+09:00', durationMin: 30 };
  expect(walkEnd(lateInTokyo)).toEqual(new Date('2028-01-01T00:15:00+09:00'));
});

it.each([
  ['09:59:59.999', 'ahead'],
  ['10:00:00.000', 'underWay'],
  ['10:29:59.999', 'underWay'],
  ['10:30:00.000', 'over'],
])('at %s a half-hour walk from ten is %s', (time, phase) => {
  const walk = { startsAt: '2027-05-01T10:00:00Z', durationMin: 30 };
  expect(walkPhase(walk, Date.parse(`2027-05-01T${time}Z`))).toBe(phase);
});

it.each([
  ['2027-05-01T10:00:00Z', 'passed'],
  ['2027-05-01T18:59:00+09:00', 'passed'],
  ['2027-05-01T10:00:01Z', null],
  ['2027-05-08T10:00:00Z', null],
  ['2027-05-08T10:00:01Z', 'tooFar'],
])('judges a start at %s as %s', (startsAt, problem) => {
  expect(startProblem(startsAt, Date.parse('2027-05-01T10:00:00Z'))).toBe(problem);
});
