import { getRandomValues } from 'expo-crypto';

/** 128 random bits. A browser has no `randomUUID` on a plain HTTP page, such as a server on the home network. */
export function randomId(): string {
  return getRandomValues(new Uint32Array(4)).join('-');
}
