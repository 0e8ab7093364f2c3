import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Pixel } from '@/lib/map/camera';
import { PIN_SIZE, PinShape } from './PinShape';

const AT_REST = { x: 0, y: 0 };

export function SketchPin({ at, onDragged }: { at: Pixel; onDragged?: (to: Pixel) => void }): ReactElement {
  const [pull, setPull] = useState<Pixel>(AT_REST);
  const drag = Gesture.Pan()
    .withTestId('pin-drag')
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ translationX, translationY }) => setPull({ x: translationX, y: translationY }))
    .onEnd(({ translationX, translationY }, finished) => {
      if (finished) onDragged?.({ x: at.x + translationX, y: at.y + translationY });
    })
    .onFinalize(() => setPull(AT_REST));
  return (
    <GestureDetector gesture={drag}>
      <View
        testID="map-pin"
        collapsable={false}
        style={[styles.pin, !onDragged && styles.fixed, { left: at.x + pull.x, top: at.y + pull.y }]}
      >
        <PinShape />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', marginLeft: -PIN_SIZE.width / 2, marginTop: -PIN_SIZE.height },
  fixed: { pointerEvents: 'none' },
});
