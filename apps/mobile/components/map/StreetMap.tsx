import {
  Camera,
  MapView,
  PointAnnotation,
  setAccessToken,
  setTelemetryEnabled,
  type MapState,
} from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ZOOM } from '@/lib/map/camera';
import {
  CAMERA_MOVE_MS,
  fromLngLat,
  reportedCamera,
  toLngLat,
  wasReported,
  type StreetMapProps,
} from '@/lib/map/surface';
import { PinShape } from './PinShape';

const PIN_TIP = { x: 0.5, y: 1 };

export function StreetMap(props: StreetMapProps): ReactElement | null {
  const { token, styleUrl, camera, pin, onCamera, onTap, onPinDragged, onLoaded, onError } = props;
  const [authorised, setAuthorised] = useState(false);
  const lens = useRef<Camera>(null);
  const [opening] = useState({ centerCoordinate: toLngLat(camera.centre), zoomLevel: camera.zoom });
  const giveUp = useEffectEvent(() => onError(true));

  useEffect(() => {
    // On Android the telemetry switch makes a map of its own, so the token has to come first.
    setAccessToken(token)
      .then(() => setTelemetryEnabled(false))
      .then(
        () => setAuthorised(true),
        () => giveUp(),
      );
  }, [token]);

  useEffect(() => {
    if (wasReported(camera)) return;
    lens.current?.setCamera({
      centerCoordinate: toLngLat(camera.centre),
      zoomLevel: camera.zoom,
      animationDuration: CAMERA_MOVE_MS,
    });
  }, [camera, authorised]);

  const report = ({ properties }: MapState): void =>
    onCamera(reportedCamera(properties.center, properties.zoom));

  if (!authorised) return null;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={styleUrl}
      projection="mercator"
      localizeLabels={{ locale: 'current' }}
      requestDisallowInterceptTouchEvent
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      onDidFinishLoadingMap={onLoaded}
      onMapLoadingError={() => onError(false)}
      onPress={({ geometry }) => onTap?.(fromLngLat(geometry.coordinates))}
      // The map is idle only once its tiles are in, which can be long after a pinch.
      onCameraChanged={(state) => state.gestures.isGestureActive && report(state)}
      onMapIdle={report}
    >
      <Camera ref={lens} defaultSettings={opening} maxZoomLevel={ZOOM.max} />
      {pin && (
        <PointAnnotation
          id="pin"
          coordinate={toLngLat(pin)}
          anchor={PIN_TIP}
          draggable={Boolean(onPinDragged)}
          onDragEnd={({ geometry }) => onPinDragged?.(fromLngLat(geometry.coordinates))}
        >
          <PinShape />
        </PointAnnotation>
      )}
    </MapView>
  );
}
