import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { overPhoto, space } from '@/theme/tokens';
import { PhotoPager, type Album } from './PhotoPager';
import { PhotoPosition } from './PhotoPosition';

export function PhotoViewer({ album, onClose }: { album: Album; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { name, photos, index, onIndex } = album;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={name}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.stage}>
        <StatusBar style="light" />
        <PhotoPager album={album} size={{ width, height }} />
        <View style={[styles.close, { top: top + space.sm }]}>
          <IconButton look="overPhoto" icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {photos.length > 1 && (
          <View style={[styles.steps, { bottom: bottom + space.lg }]}>
            <IconButton
              look="overPhoto"
              icon="chevron-back"
              label={t('dog.previousPhoto')}
              disabled={index === 0}
              onPress={() => onIndex(index - 1)}
            />
            <PhotoPosition album={album} />
            <IconButton
              look="overPhoto"
              icon="chevron-forward"
              label={t('dog.nextPhoto')}
              disabled={index === photos.length - 1}
              onPress={() => onIndex(index + 1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: overPhoto.stage },
  close: { position: 'absolute', right: space.md },
  steps: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
  },
});
