import type { PhotoRef } from '@buddy/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumnWidth, usePalette } from '@/theme/styles';
import { space } from '@/theme/tokens';
import { PhotoPager } from './PhotoPager';
import { PhotoPosition } from './PhotoPosition';
import { PhotoViewer } from './PhotoViewer';

const FADE_HEIGHT = 56;

interface Props {
  name: string;
  photos: PhotoRef[];
  height: number;
}

/** The full-width photos that open a dog's page and fade into it. */
export function ProfilePhotos({ name, photos, height }: Props): ReactElement {
  const { page } = usePalette();
  const { top } = useSafeAreaInsets();
  const width = useColumnWidth();
  const [chosen, setChosen] = useState(0);
  const [viewing, setViewing] = useState(false);
  // The owner may have removed photos since this one was chosen.
  const album = { name, photos, index: Math.min(chosen, photos.length - 1), onIndex: setChosen };

  return (
    <View>
      <PhotoPager album={album} size={{ width, height }} onOpen={() => setViewing(true)} />
      {/* Keeps the status bar legible on any photo. */}
      <LinearGradient
        colors={[`${page}cc`, `${page}00`]}
        style={[styles.overlay, { top: 0, height: top * 1.5 }]}
      />
      <LinearGradient colors={[`${page}00`, page]} style={[styles.overlay, styles.fade]}>
        <PhotoPosition album={album} />
      </LinearGradient>
      {viewing && <PhotoViewer album={album} onClose={() => setViewing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  fade: { bottom: -1, height: FADE_HEIGHT, alignItems: 'flex-end', paddingHorizontal: space.lg },
});
