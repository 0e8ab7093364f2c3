import { PLACE_NAME_RADIUS_M, type Box, type Place, type Point } from '@buddy/core';
import { around } from 'geokdbush';
import { toRomaji } from 'wanakana';
import { foldName } from './gazetteer-fold';
import { gazetteerIndex } from './gazetteer-index';

/** How many times larger a town must be to outrank a better match. */
const MATCH_WEIGHT = { wholeName: 300, startOfName: 3, laterWord: 1 };
const VILLAGE_POPULATION = 1000;
const MOST_REGION_WORDS = 3;

/** The nearest town or district within 3 km. */
export function placeNameNear({ lat, lng }: Point): string | null {
  const { tree, town } = gazetteerIndex();
  const [id] = around(tree, lng, lat, 1, PLACE_NAME_RADIUS_M / 1000);
  return id === undefined ? null : town(id).name;
}

/** The gazetteer spells Japanese names in Latin letters, with no mark for a long vowel once folded. */
function romanise(query: string): string {
  return query
    .normalize('NFKC')
    .replace(/[ぁ-ゖァ-ー]+/g, (kana) => toRomaji(kana).replace(/o[ou]/g, 'o').replace(/uu/g, 'u'));
}

function townsNamed(name: string, regionWords: string[]): number[] {
  const { spellings, townSpelledAt, regionSpelling, population } = gazetteerIndex();
  const needle = ` ${name}`;
  const regionNeedles = regionWords.map((word) => ` ${word}`);
  const scores = new Map<number, number>();
  for (let at = spellings.indexOf(needle); at >= 0; at = spellings.indexOf(needle, at + 1)) {
    const id = townSpelledAt(at);
    if (!regionNeedles.every((word) => regionSpelling(id).includes(word))) continue;
    const fromStart =
      spellings[at + needle.length] === '|' ? MATCH_WEIGHT.wholeName : MATCH_WEIGHT.startOfName;
    const weight = spellings[at - 1] === '|' ? fromStart : MATCH_WEIGHT.laterWord;
    scores.set(id, Math.max(scores.get(id) ?? 0, weight * (population(id) + VILLAGE_POPULATION)));
  }
  return [...scores].sort((a, b) => b[1] - a[1]).map(([id]) => id);
}

/** Towns by name, best first. Last words that match no name are read as a region: "Paris, Texas". */
export function placesNamed(query: string, limit: number): Place[] {
  const { town } = gazetteerIndex();
  const words = foldName(romanise(query)).split(' ').filter(Boolean);

  for (let cut = words.length; cut >= Math.max(1, words.length - MOST_REGION_WORDS); cut--) {
    const ids = townsNamed(words.slice(0, cut).join(' '), words.slice(cut));
    if (ids.length > 0) return ids.slice(0, limit).map(town);
  }
  return [];
}

/**
 * Towns in a box, largest first. When too many are inside, the largest of each patch stands for it. Patches are
 * fixed to the globe, so that a map's labels stay put as it pans. A box whose west is past its east crosses the
 * date line.
 */
export function placesInBox({ south, west, north, east }: Box, limit: number): Place[] {
  const { tree, town, position, population } = gazetteerIndex();
  const crosses = west > east;
  let ids = crosses
    ? tree.range(west, south, 180, north).concat(tree.range(-180, south, east, north))
    : tree.range(west, south, east, north);
  const largestFirst = (a: number, b: number): number => population(b) - population(a) || a - b;

  if (ids.length > limit) {
    const area = (east - west + (crosses ? 360 : 0)) * (north - south);
    const patchDegrees = 2 ** Math.floor(Math.log2(area / limit) / 2);
    const columns = Math.ceil(360 / patchDegrees) + 1;
    const largest = new Map<number, number>();
    for (const id of ids) {
      const [lng, lat] = position(id);
      const patch = Math.floor(lat / patchDegrees) * columns + Math.floor(lng / patchDegrees);
      const rival = largest.get(patch);
      if (rival === undefined || largestFirst(id, rival) < 0) largest.set(patch, id);
    }
    ids = [...largest.values()];
  }
  return ids.sort(largestFirst).slice(0, limit).map(town);
}
