import type { Place } from '@buddy/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { usePlacesInView } from '@/hooks/use-places';
import type { Camera, Size } from '@/lib/map/camera';
import { LABEL_FONT_SIZE, layOutLabels } from '@/lib/map/labels';
import { makeStyles } from '@/theme/styles';

const DOT = 6;
const LABEL_WIDTH = 280;

interface Props {
  camera: Camera;
  size: Size;
  sought?: Place;
}

export function SketchLabels({ camera, size, sought }: Props): ReactElement[] {
  const styles = useStyles();
  const places = usePlacesInView(camera, size);
  return layOutLabels(sought ? [sought, ...places] : places, camera, size).map(({ place, x, y }) => (
    <View
      key={`${place.lat} ${place.lng}`}
      style={[styles.label, { transform: [{ translateX: x }, { translateY: y }] }]}
    >
      <View style={styles.dot} />
      <Text allowFontScaling={false} numberOfLines={1} style={styles.name}>
        {place.name}
      </Text>
    </View>
  ));
}

const useStyles = makeStyles((colors) => ({
  label: {
    position: 'absolute',
    left: -LABEL_WIDTH / 2,
    top: -DOT / 2,
    width: LABEL_WIDTH,
    alignItems: 'center',
  },
  dot: { width: DOT, height: DOT, borderRadius: DOT, backgroundColor: colors.outline },
  name: { fontSize: LABEL_FONT_SIZE, lineHeight: 16, fontWeight: '500', userSelect: 'none' },
}));
