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
  /** The folded name of a town's region, with a space before each word. */
  regionSpelling(id: number): string;
  position(id: number): [lng: number, lat: number];
  /** Zero for a small place. */
  population(id: number): number;
}

const NOTABLE_POPULATION = 5000;
const SAME_TOWN_DEGREES = 0.1;

interface Region {
  name: string;
  spelling: string;
}

function regionFinder(): (town: TownRecord) => Region {
  const divisions = readDivisions();
  const countries = new Intl.DisplayNames('en', { type: 'region' });
  const known = new Map<string, Region>();
  return ({ country, admin1, admin2 }) => {
    const state = `${country}.${admin1}`;
    const county = `${state}.${admin2}`;
    let region = known.get(county);
    if (!region) {
      const parts = new Set([divisions.get(county), divisions.get(state), countries.of(country)]);
      const name = [...parts].filter(Boolean).join(', ');
      region = { name, spelling: ` ${foldName(name)}` };
      known.set(county, region);
    }
    return region;
  };
}

function spell(name: string): string {
  const words = foldName(name);
  return words.includes(' ') ? `| ${words}| ${words.replaceAll(' ', '')}` : `| ${words}`;
}

function build(): GazetteerIndex {
  const regionOf = regionFinder();
  const names: string[] = [];
  const regions: Region[] = [];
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
    regionSpelling: (id) => regions[id]?.spelling ?? '',
    town: (id) => ({
      name: names[id] ?? '',
      region: regions[id]?.name ?? '',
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

/** The first call holds the thread for about a second, so the server makes it before it listens. */
export function gazetteerIndex(): GazetteerIndex {
  return (index ??= build());
}
