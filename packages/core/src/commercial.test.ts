import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findCommercialTerm } from './commercial';

const OFFERS = [
  'Puppies for SALE',
  'puppies4u, 4 sale',
  '#forsale',
  'pups_for_sale',
  'Sale! Two poodles',
  'Selling my husky',
  'Pups are now available',
  'Litter ready to leave in May',
  'Cockapoo puppies, £1,200',
  '$800 each',
  'DM me for prices',
  'Taking deposits now',
  'Up for adoption',
  'Adoption',
  'Please adopt her',
  'Ready to adopt',
  'Rehoming due to a move',
  'He needs to be rehomed',
  'Free to a good home',
  'Looking for her forever home',
  'Free puppies',
  'Available for stud',
  'Stud service, proven',
  'Looking for a breeding partner',
  'Want to breed her this spring',
  'Adopted last year, now for sale',
  'Not for sale, but available at stud',
  '子犬販売中です',
  '子犬を売ります',
  'トイプーの子犬 25万円',
  '里親募集中',
  '里親さんを探しています',
  '新しい家族を探しています',
  '子犬をお譲りします',
  '譲渡します',
  '誰かもらってください',
  '交配相手を探しています',
  'お婿さん募集中',
  '繁殖に興味のある方',
];

const EVERYDAY = [
  '',
  'I am a student',
  'We walk in Salem',
  'adopted from a shelter last year',
  'We adopted him in 2021',
  'Much calmer since his adoption',
  'Came from a rehoming centre',
  'Her adoption day is in May',
  'Was rehomed twice, so he is shy',
  'Ex-breeding dog, scared of men',
  'She was used for breeding',
  'Neutered. Not for breeding!',
  'Jack Russell, mixed breed',
  'Needs a walking mate',
  'My puppy is available for walks after six',
  'Meet by the garage sale',
  'Next to the wholesale market',
  'Wears a studded collar',
  'The dog run costs $5',
  'Loves to study squirrels',
  '保護犬で、去年里親になりました',
  '譲渡会で出会いました',
  '里親募集サイトで出会った子です',
  '元繁殖犬なので少し怖がりです',
  '自動販売機の前に集合',
  'お散歩友だち募集中',
  '公園の売店の前にいます',
];

test.each(OFFERS)('warns of “%s”', (text) => {
  expect(findCommercialTerm(text)).not.toBeNull();
});

test.each(EVERYDAY)('lets “%s” pass', (text) => {
  expect(findCommercialTerm(text)).toBeNull();
});

test('names the wording that it found, in its plain form', () => {
  expect(findCommercialTerm('Ｐｕｐｐｉｅｓ　ｆｏｒ　ＳＡＬＥ')).toBe('for sale');
  expect(findCommercialTerm('for\n sa\u200dle')).toBe('for sale');
  expect(findCommercialTerm('種ｵｽいます')).toBe('種オス');
});

test('case and width change no verdict', () => {
  const widen = (letter: string) =>
    letter.replace(/[!-~]/, (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0));
  const spellings = [(letter: string) => letter, (letter: string) => letter.toUpperCase(), widen];
  fc.assert(
    fc.property(
      fc.constantFrom(...OFFERS, ...EVERYDAY),
      fc.infiniteStream(fc.constantFrom(...spellings)),
      (text, spell) => {
        const respelled = [...text].map((letter) => spell.next().value(letter)).join('');
        expect(findCommercialTerm(respelled)).toBe(findCommercialTerm(text));
      },
    ),
    { seed: 1 },
  );
});
