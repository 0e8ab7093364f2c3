import {
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { PhotoSource, PickResult } from './picked';

/** With anything else, the picker decodes and encodes each picture itself, at full size. */
const UNTOUCHED: ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  allowsEditing: false,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

/** The system's library picker needs no permission, since it hands over only what is chosen. */
export async function pickPhotos(source: PhotoSource, limit: number): Promise<PickResult> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const { assets } = await (source === 'camera'
    ? launchCameraAsync(UNTOUCHED)
    : launchImageLibraryAsync({
        ...UNTOUCHED,
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        orderedSelection: true,
      }));
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? null }));
}
