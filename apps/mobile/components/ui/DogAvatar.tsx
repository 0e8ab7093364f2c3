import type { PhotoRef } from '@buddy/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme/styles';
import { Icon } from './Icon';
import { StoredPhoto } from './StoredPhoto';

/** A round thumbnail, or a paw where the dog is gone. */
export function DogAvatar({
  photo,
  size = 48,
}: {
  photo: PhotoRef | undefined;
  size?: number;
}): ReactElement {
  const styles = useStyles();
  const circle = { width: size, height: size, borderRadius: size / 2 };
  if (photo) return <StoredPhoto photo={photo} style={circle} />;
  return (
    <View style={[styles.blank, circle]}>
      <Icon name="paw" size={size / 2} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  blank: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.fill },
}));
