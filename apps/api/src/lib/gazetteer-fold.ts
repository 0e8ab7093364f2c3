// Letters that Unicode does not decompose into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
};

/** A name as search compares it: lower-case words with no accents, punctuation or full-width forms. */
export function foldName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'`‘’ʻʼ]/gu, '')
    .replace(/[^a-z\d]/gu, (other) => PLAIN_LETTERS[other] ?? (/\p{L}/u.test(other) ? other : ' '))
    .replace(/ +/g, ' ')
    .trim();
}
