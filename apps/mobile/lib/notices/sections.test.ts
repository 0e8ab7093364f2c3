import { aNotice } from '@/testing/notices';
import { uuid } from '@/testing/samples';
import { sortIntoSections } from './sections';

const ME = uuid(9000);
const at = (time) => Date.parse(`2027-03-01T${time}Z`);
const early = aNotice(1, at('08:00'));
const mine = aNotice(2, at('10:00'));
const theirs = aNotice(3, at('10:00'), { ownerId: uuid(7) });
const read = { upcoming: [mine, theirs], past: [early] };

it('keeps a walk under Upcoming until it ends', () => {
  expect(sortIntoSections(read, ME, at('10:29:59'))).toEqual(read);
});

it('then moves my own to the top of Past and drops a neighbour’s', () => {
  expect(sortIntoSections(read, ME, at('10:30'))).toEqual({ upcoming: [], past: [mine, early] });
});

it('lists a notice once when Past was read later than Upcoming', () => {
  const cancelled = { ...mine, status: 'cancelled' };
  expect(sortIntoSections({ upcoming: [mine], past: [cancelled] }, ME, at('09:00'))).toEqual({
    upcoming: [],
    past: [cancelled],
  });
});
