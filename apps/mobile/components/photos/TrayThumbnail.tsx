import type { PhotoKind } from '@buddy/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { StoredPhoto } from '@/components/ui/StoredPhoto';
import type { TrayPhoto } from '@/lib/photos/tray-photo';
import { makeStyles } from '@/theme/styles';
import { corners } from '@/theme/tokens';

interface Props {
  photo: TrayPhoto;
  kind: PhotoKind;
  size: number;
}

/**
 * The optimized file, and then the server's own thumbnail, cropped as on the card. The original is never
 * shown, since that would decode it a second time and outside the memory limit.
 */
export function TrayThumbnail({ photo, kind, size }: Props): ReactElement {
  const styles = useStyles();
  const square = [styles.square, { width: size, height: size }];
  switch (photo.stage) {
    case 'optimizing':
      return (
        <View style={square}>
          <ActivityIndicator aria-hidden size={20} />
        </View>
      );
    case 'uploaded':
      return <StoredPhoto photo={photo.photo} variant={kind === 'proof' ? 'proof' : 'card'} style={square} />;
    default:
      return <Image source={photo.file.uri} cachePolicy="none" accessibilityLabel="" style={square} />;
  }
}

const useStyles = makeStyles((colors) => ({
  square: { justifyContent: 'center', borderRadius: corners.row, backgroundColor: colors.fill },
}));
