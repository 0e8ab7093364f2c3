import type { Place } from '@buddy/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { useAccount } from '@/hooks/use-account';
import { dragged, pixelOf, pointAt, ZOOM, zoomedAround, type Camera, type Size } from '@/lib/map/camera';
import type { SurfaceProps } from '@/lib/map/surface';
import { listenToWheel } from '@/lib/map/wheel';
import { makeStyles } from '@/theme/styles';
import { ScaleBar } from './ScaleBar';
import { SketchGround } from './SketchGround';
import { SketchLabels } from './SketchLabels';
import { SketchPin } from './SketchPin';

const TAP_SLOP = 8;
// People also press and hold to drop a pin, and a tap gives up after half a second.
const LONGEST_PRESS_MS = 60_000;
const HOME_MARK = 28;

interface Props extends SurfaceProps {
  /** The town that was searched for, whose label gives way to no other. */
  sought?: Place;
  onCamera: (move: (camera: Camera) => Camera) => void;
}

function SizedSketch({
  camera,
  size,
  pin,
  sought,
  onCamera,
  onTap,
  onPinDragged,
}: Props & { size: Size }): ReactElement {
  const styles = useStyles();
  const { homePoint } = useAccount();
  const home = homePoint && camera.zoom >= ZOOM.pinnable && pixelOf(homePoint, camera, size);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => onCamera((now) => dragged(now, { x: changeX, y: changeY })));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      onCamera((now) => zoomedAround(now, Math.log2(scaleChange), { x: focalX, y: focalY }, size)),
    );
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .maxDuration(LONGEST_PRESS_MS)
    .onEnd((touch, finished) => finished && onTap?.(pointAt(touch, camera, size)));

  return (
    <>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <View aria-hidden style={styles.drawing}>
            <Svg {...size}>
              <SketchGround camera={camera} size={size} />
            </Svg>
            <SketchLabels camera={camera} size={size} sought={sought} />
            {home && (
              <View style={[styles.home, { left: home.x, top: home.y }]}>
                <Icon name="home" size={15} tone="text" />
              </View>
            )}
          </View>
        </View>
      </GestureDetector>
      {pin && (
        <SketchPin
          at={pixelOf(pin, camera, size)}
          onDragged={onPinDragged && ((to) => onPinDragged(pointAt(to, camera, size)))}
        />
      )}
      <ScaleBar camera={camera} />
    </>
  );
}

/** The approximate map: coasts, towns and the owner's home, drawn from bundled data. */
export function SketchMap(props: Props): ReactElement {
  const { onCamera } = props;
  const frame = useRef<View>(null);
  const [size, setSize] = useState<Size>();

  useEffect(() => {
    if (!frame.current || !size) return;
    return listenToWheel(frame.current, (levels, focus) =>
      onCamera((now) => zoomedAround(now, levels, focus, size)),
    );
  }, [onCamera, size]);

  return (
    <View
      ref={frame}
      testID="sketch-map"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {size && <SizedSketch {...props} size={size} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  drawing: { flex: 1, pointerEvents: 'none' },
  home: {
    position: 'absolute',
    width: HOME_MARK,
    height: HOME_MARK,
    margin: -HOME_MARK / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: HOME_MARK,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
