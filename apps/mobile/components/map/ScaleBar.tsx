import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { scaleBar, type Camera } from '@/lib/map/camera';
import { makeStyles } from '@/theme/styles';
import { space } from '@/theme/tokens';

export function ScaleBar({ camera }: { camera: Camera }): ReactElement {
  const styles = useStyles();
  const { metres, pixels } = scaleBar(camera);
  return (
    <View style={styles.scale}>
      <Text variant="footnoteStrong">{metres < 1000 ? `${metres} m` : `${metres / 1000} km`}</Text>
      <View style={[styles.bar, { width: pixels }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  scale: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    paddingHorizontal: space.sm,
    paddingTop: 2,
    paddingBottom: space.sm,
    borderRadius: space.sm,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.text },
}));
