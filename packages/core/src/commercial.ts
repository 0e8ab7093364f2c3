const PUPS = '(?:pupp(?:y|ies)|pups?|litters?)';
const PRICE = '(?:[$£€¥] ?\\d[\\d,]{2,}|\\d[\\d,]{2,} ?(?:dollars|usd|pounds|euros?|yen))';

const ENGLISH_OFFERS = [
  // Sale
  /\b(?:for|on|4)[ -]?sale\b/,
  /(?<!\b(?:garage|yard|bake|boot|jumble|rummage) )\bsales?\b(?! (?:rep|manager|team|job)\w*)/,
  /\b(?:sell|sells|selling)\b/,
  /\b(?:buy (?:my|our|a|him|her) (?:dog|pup\w*)|reserve (?:yours|a pup\w*)|taking deposits|asking price)\b/,
  /\b(?:dm|message|call|text|ask)(?: me| us)? for (?:the )?pric\w+/,
  new RegExp(
    `\\b${PUPS}(?: \\w+){0,2} (?:available(?! (?:for|to) (?:a )?(?:walk|play))|ready to (?:go home|leave))\\b`,
  ),
  new RegExp(`\\b${PUPS}\\b[^.!?]{0,30}?${PRICE}`),
  new RegExp(`${PRICE} (?:each|obo|ono|per ${PUPS})\\b`),
  // Adoption
  /\badoptions?\b(?! (?:day|date|anniversary|story))/,
  /\b(?:adoptable|adopt (?:me|him|her|them|my|our|this|out|a (?:dog|pup\w*))|(?:ready|available) to (?:adopt|be adopted))\b/,
  /\bre-?hom(?:e|ing)\b/,
  /\b(?:be|being) re-?homed\b/,
  /\b(?:free to|needs?|looking for|seeking) (?:an? |his |her |their )?(?:new|good|loving|forever|furever) (?:home|owner)s?\b/,
  /\b(?:free|giv(?:e|ing) away(?: my| our)?) (?:puppies|pups)\b/,
  // Stud
  /\bstuds?\b/,
  /\b(?:breeding|mating|to breed|(?:breed|mate) (?:him|her|with))\b/,
];

const JAPANESE_OFFERS = [
  /(?<!自動|移動)販売(?!機|員|職)|売ります|お売り|売却|売りたい|売って(?:い)?ます|生体価格|[子仔]犬[^。!?]{0,12}?\d[\d,]*万?円/,
  /里親(?:さん|様|さま)?を?(?:募集|探|さが|希望|になって)|(?:新しい(?:家族|飼い主)|飼い主)(?:さん|様)?を?(?:募集|探して|さがして)|里子に出/,
  /譲ります|お譲り|ゆずります|おゆずり|譲りたい|譲渡(?!会で|され|して(?:もら|いただ))|(?:もらって|引き取って)(?:ください|くれる|くださる)/,
  /交配|種付け|種(?:オス|牡|雄)|繁殖(?!犬|引退)|お(?:婿|嫁|むこ|よめ)さん?を?(?:募集|探し)/,
];

/** How owners tell a dog's own story. These words are set aside before the search. */
const HISTORY = [
  /\b(?:since|after|before|at) (?:his |her |their |the )?adoption\b/g,
  /\b(?:from|at|through|via) (?:an? |the )?(?:\w+ )?(?:adoption|re-?homing|breeding) (?:cent(?:re|er)|event|farm|kennel|charity)\b/g,
  /\b(?:ex|former|retired)[ -](?:breeding|stud)\b/g,
  /\b(?:was|were) (?:used for breeding|(?:put )?up for adoption)\b/g,
  /\b(?:not|no|never) (?:for |interested in )?(?:sales?|breeding|mating|adoption|stud)\b/g,
  /里親募集(?:サイト)?で|繁殖場/g,
];

/** The first wording that offers a dog for sale, adoption or stud, or null. It only prompts a warning. */
export function findCommercialTerm(text: string): string | null {
  const folded = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .toLowerCase()
    .replace(/[\s_]+/g, ' ');
  const present = HISTORY.reduce((rest, story) => rest.replace(story, '.'), folded);
  for (const offer of [...ENGLISH_OFFERS, ...JAPANESE_OFFERS]) {
    const match = offer.exec(present);
    if (match) return match[0];
  }
  return null;
}
