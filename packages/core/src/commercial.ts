const ENGLISH_TERMS = [
  /\b(?:for|on) sale\b/,
  /\b(?:pupp(?:y|ies)|pups?|dogs?|litter) sales?\b/,
  /\b(?:sell|sells|selling)\b/,
  /\b(?:for|needs?|seeking) adoption\b/,
  /\badoption (?:fees?|available|enquir\w+|inquir\w+)\b/,
  /\b(?:adopt (?:me|him|her|them|my|our|a pupp?y?)|to adopt out|adoptable)\b/,
  /\bre-?hom(?:e|ing)\b/,
  /\b(?:free to (?:a )?good|needs? a (?:new|forever)|looking for a (?:new|forever)) home\b/,
  /\bstuds?\b/,
  /\b(?:breeding|mating)\b/,
  /\b(?:pupp(?:y|ies)|pups|litter)(?: \w+)? available\b/,
];

const JAPANESE_TERMS = [
  /(?<!自動)販売|売ります|お売り|売却|売って(?:い)?ます/,
  /里親(?:さん|様|さま)?を?(?:募集|探|さが)|飼い主(?:さん|様)?を?募集/,
  /譲ります|お譲り|ゆずります|譲渡(?:します|希望|先|費)/,
  /交配|種付け|繁殖(?:相手|希望|させ|しま|用)|お(?:婿|嫁)さん募集/,
];

/**
 * The first wording that offers a dog for sale, adoption or stud, or null. It only prompts a warning, so it
 * leaves a dog's own history ("adopted from a shelter") alone.
 */
export function findCommercialTerm(text: string): string | null {
  const folded = text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
  for (const term of [...ENGLISH_TERMS, ...JAPANESE_TERMS]) {
    const match = term.exec(folded);
    if (match) return match[0];
  }
  return null;
}
