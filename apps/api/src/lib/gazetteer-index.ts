import type { Place } from '@buddy/core';
import KDBush from 'kdbush';
import { foldName } from './gazetteer-fold';
import { readCensus, readDivisions, readTowns, type TownRecord } from './gazetteer-sources';

export interface GazetteerIndex {
  /** Its ids are the towns' ids. */
  tree: KDBush;
  /** Every town's folded spellings in id order, each as `| words of it`, and a closing `|`. */
  spellings: string;
  /** The id of the town whose spellings cover this offset. */
  townSpelledAt(offset: number): number;
  town(id: number): Place;
  position(id: number): [lng: number, lat: number];
  /** Zero for a small place. */
  population(id: number): number;
}

const NOTABLE_POPULATION = 5000;
const SAME_TOWN_DEGREES = 0.1;

function regionNamer(): (town: TownRecord) => string {
  const divisions = readDivisions();
  const countries = new Intl.DisplayNames('en', { type: 'region' });
  const known = new Map<string, string>();
  return ({ country, admin1, admin2 }) => {
    const state = `${country}.${admin1}`;
    const county = `${state}.${admin2}`;
    const region =
      known.get(county) ??
      [...new Set([divisions.get(county), divisions.get(state), countries.of(country)])]
        .filter(Boolean)
        .join(', ');
    known.set(county, region);
    return region;
  };
}

function spell(name: string): string {
  const words = foldName(name);
  return words.includes(' ') ? `| ${words}| ${words.replaceAll(' ', '')}` : `| ${words}`;
}

function build(): GazetteerIndex {
  const regionOf = regionNamer();
  const names: string[] = [];
  const regions: string[] = [];
  const lats: number[] = [];
  const lngs: number[] = [];
  for (const town of readTowns()) {
    names.push(town.name);
    regions.push(regionOf(town));
    lats.push(Number(town.lat));
    lngs.push(Number(town.lng));
  }
  const position = (id: number): [number, number] => [lngs[id] ?? 0, lats[id] ?? 0];

  const tree = new KDBush(names.length, 16, Float32Array);
  names.forEach((_, id) => tree.add(...position(id)));
  tree.finish();

  const populations = new Uint32Array(names.length);
  for (const { name, lat, lng, population } of readCensus()) {
    if (population < NOTABLE_POPULATION) continue;
    const id = tree.within(lng, lat, SAME_TOWN_DEGREES).find((near) => names[near] === name);
    if (id !== undefined) populations[id] = population;
  }

  const spelled = names.map(spell);
  let length = 0;
  const ends = Uint32Array.from(spelled, (spelling) => (length += spelling.length));
  const spellings = `${spelled.join('')}|`;

  return {
    tree,
    spellings,
    position,
    population: (id) => populations[id] ?? 0,
    town: (id) => ({
      name: names[id] ?? '',
      region: regions[id] ?? '',
      lat: lats[id] ?? 0,
      lng: lngs[id] ?? 0,
    }),
    townSpelledAt(offset) {
      let [low, high] = [0, ends.length - 1];
      while (low < high) {
        const middle = (low + high) >> 1;
        if ((ends[middle] ?? 0) > offset) high = middle;
        else low = middle + 1;
      }
      return low;
    },
  };
}

let index: GazetteerIndex | undefined;

/** Built on first use, so that the server starts without waiting for it. */
export function gazetteerIndex(): GazetteerIndex {
  return (index ??= build());
}
