import { Image } from 'expo-image';

/** Phones keep photos on disk whatever the account that fetched them. */
export async function eraseImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
