import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_PHOTO_SIZE } from '@/components/nearby/NearbyCard';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { TrayPhoto } from '@/lib/photos/tray-photo';
import type { PhotoTray } from '@/stores/photo-tray';
import { useCramped } from '@/theme/styles';
import { space } from '@/theme/tokens';
import { TrayStatus } from './TrayStatus';
import { TrayThumbnail } from './TrayThumbnail';

const OTHER_SIZE = 72;

interface Props {
  tray: PhotoTray;
  photo: TrayPhoto;
  index: number;
  isLast: boolean;
  /** What the dog's card says beside its main photo. */
  cardText: ReactNode;
}

export function PhotoTile({ tray, photo, index, isLast, cardText }: Props): ReactElement {
  const { t } = useTranslation();
  const cramped = useCramped();
  const { id } = photo;
  const isMain = index === 0;
  const named = { position: index + 1 };
  return (
    <View
      role="group"
      aria-label={t('editor.photos.numbered', named)}
      style={[styles.tile, cramped && styles.stacked]}
    >
      <TrayThumbnail photo={photo} kind="profile" size={isMain ? CARD_PHOTO_SIZE : OTHER_SIZE} />
      <View style={[styles.body, !cramped && styles.beside]}>
        {isMain ? (
          <>
            <Pill tone="accent" icon="star" label={t('editor.photos.main')} />
            {cardText}
          </>
        ) : (
          <Text variant="subheadStrong">{t('editor.photos.numbered', named)}</Text>
        )}
        <TrayStatus
          photo={photo}
          retryLabel={t('editor.photos.retry', named)}
          onRetry={() => tray.retry(id)}
        />
        <View style={styles.actions}>
          {!isMain && (
            <>
              <IconButton
                icon="star-outline"
                label={t('editor.photos.makeMain', named)}
                onPress={() => tray.move(id, 0)}
              />
              <IconButton
                icon="arrow-up"
                label={t('editor.photos.earlier', named)}
                onPress={() => tray.move(id, index - 1)}
              />
            </>
          )}
          {!(isMain && isLast) && (
            <IconButton
              icon="arrow-down"
              label={t('editor.photos.later', named)}
              disabled={isLast}
              onPress={() => tray.move(id, index + 1)}
            />
          )}
          <IconButton
            icon="trash-outline"
            label={t('editor.photos.remove', named)}
            onPress={() => tray.remove(id)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', gap: space.md, padding: space.md },
  stacked: { flexDirection: 'column' },
  body: { gap: 2 },
  beside: { flex: 1 },
  // The buttons' own padding takes the place of the tile's.
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    marginTop: 'auto',
    marginRight: -space.sm,
    marginBottom: -space.sm,
  },
});
