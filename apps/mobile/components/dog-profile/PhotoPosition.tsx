import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, overPhoto, space } from '@/theme/tokens';
import type { Album } from './PhotoPager';

/** One dot for each photo. A screen reader gets the position from the photo's own label. */
export function PhotoPosition({ album: { photos, index } }: { album: Album }): ReactElement | null {
  if (photos.length < 2) return null;
  return (
    <View aria-hidden style={styles.dots}>
      {photos.map(({ objectKey }, slide) => (
        <View key={objectKey} style={[styles.dot, slide === index && styles.current]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    gap: 6,
    padding: space.sm,
    borderRadius: corners.pill,
    backgroundColor: overPhoto.scrim,
  },
  dot: { width: 6, height: 6, borderRadius: corners.pill, backgroundColor: overPhoto.text, opacity: 0.5 },
  current: { width: 16, opacity: 1 },
});
