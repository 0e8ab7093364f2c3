import type { ImageSource } from 'expo-image';
import { bearer } from '@/lib/api/credentials';
import { useSession } from '@/stores/session';

/** What expo-image needs to show a photo that the server gives only to those who are signed in. */
export function usePhotoSource(uri: string): ImageSource | undefined {
  return { uri, headers: bearer(useSession((session) => session.token)) };
}
