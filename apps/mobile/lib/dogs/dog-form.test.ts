import { anOwnDog } from '@/testing/samples';
import { dogFormSchema, startingValues } from './dog-form';

const parse = (changes) => dogFormSchema.safeParse({ ...startingValues(anOwnDog(1)), ...changes });
const EIGHT = [...'abcdefgh'];

test('a tag that was only typed is kept, unless it is blank or a repeat', () => {
  expect(parse({ tags: ['a'], typedTag: ' #b ' }).data.tags).toEqual(['a', 'b']);
  expect(parse({ tags: ['a'], typedTag: ' # ' }).data.tags).toEqual(['a']);
  expect(parse({ tags: EIGHT, typedTag: 'Ａ' }).data.tags).toEqual(EIGHT);
});

test.each([
  ['typedTag', { tags: EIGHT, typedTag: 'ninth' }, 'Add at most 8.'],
  ['typedTag', { typedTag: 'x'.repeat(21) }, 'Use at most 20 characters.'],
  ['birthYear', { birthYear: '21' }, 'Enter the year in four digits.'],
  ['birthYear', { birthYear: '9999' }, expect.stringMatching(/or less/)],
  ['name', { name: '   ' }, 'Please fill this in.'],
])('%s refuses %j', (field, changes, message) => {
  expect(parse(changes).error.issues).toMatchObject([{ path: [field], message }]);
});
