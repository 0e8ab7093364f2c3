import { createHash } from 'node:crypto';
import { accountApi, dogsApi, snapToGrid, type DogInput, type Point } from '@buddy/core';
import sharp from 'sharp';
import { pointAway } from '../lib/point-away';
import type { Client } from './client';

/** The centre of a cell in Tokyo, where owners live unless a test says otherwise. */
export const HOME = snapToGrid({ lat: 35.6717, lng: 139.6949 });

/** Due north of HOME by default, where cells are 0.2 km apart. */
export function pointAt(km: number, bearing = 0, from: Point = HOME) {
  return pointAway(from, km * 1000, bearing);
}

export function makeJpeg(width = 64, height = 48, background = '#c98a4b') {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export function dogInput(photoKeys: string[], changes: Partial<DogInput> = {}) {
  return {
    name: 'Mugi',
    size: 'medium',
    birthYear: new Date().getFullYear() - 3,
    sex: 'f',
    neutered: true,
    walkPace: 'normal',
    walkLength: 'medium',
    photoKeys,
    ...changes,
  } as const;
}

export async function addDogFor(owner: Client, changes: Partial<DogInput> = {}) {
  const { objectKey } = await owner.upload(await makeJpeg());
  return owner.call(dogsApi.create, { body: dogInput([objectKey], changes) });
}

export interface Onboarding {
  nickname?: string;
  home?: Point;
  dog?: Partial<DogInput>;
}

/** Gives a signed-in owner a nickname, a home and one dog. */
export async function onboard<Owner extends Client>(
  owner: Owner,
  { nickname = 'Hana', home = HOME, dog }: Onboarding = {},
) {
  await owner.call(accountApi.change, { body: { nickname } });
  await owner.call(accountApi.setHome, { body: home });
  return { ...owner, nickname, dog: await addDogFor(owner, dog) };
}

/** The hardest kind of picture to compress, and the same every time. */
export function noisyPicture(width: number, height: number) {
  const noise = createHash('shake256', { outputLength: width * height * 3 }).digest();
  return sharp(noise, { raw: { width, height, channels: 3 } });
}
