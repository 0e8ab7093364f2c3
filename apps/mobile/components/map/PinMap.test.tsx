import { accountApi, geoApi } from '@buddy/core';
import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderScreen } from '@/testing/render';
import { cannedReplies, pageOf } from '@/testing/replies';
import { anAccount } from '@/testing/samples';
import { PinMap } from './PinMap';

const HOME = anAccount().homePoint;
const at = (lng, lat) => ({ geometry: { coordinates: [lng, lat] } });
const streets = () => waitFor(() => screen.UNSAFE_getByType('MapView'));

function renderMap(mapboxToken) {
  const info = { codeDelivery: 'demo', contactEmail: null, appleSignIn: false, googleSignIn: false };
  cannedReplies(
    [accountApi.serverInfo, { ...info, mapboxToken }],
    [geoApi.places, pageOf([{ ...HOME, name: 'Shibuya', region: 'Tokyo, Japan' }])],
  );
  const onPin = jest.fn();
  renderScreen(() => <PinMap pin={HOME} onPin={onPin} />);
  return onPin;
}

beforeEach(() => jest.clearAllMocks());

it('opens Mapbox with telemetry off, and takes taps and drags as exact', async () => {
  const onPin = renderMap('pk.test');
  const map = await streets();
  expect(setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);

  act(() => map.props.onPress(at(181, -16)));
  act(() => screen.UNSAFE_getByType('PointAnnotation').props.onDragEnd(at(139.7, 35.6)));
  expect(onPin.mock.calls).toEqual([
    [{ lat: -16, lng: -179 }, false],
    [{ lat: 35.6, lng: 139.7 }, false],
  ]);
});

it('places no pin once a pinch has zoomed far out', async () => {
  const onPin = renderMap('pk.test');
  const map = await streets();
  const properties = { center: [139, 35], zoom: 4 };
  act(() => map.props.onCameraChanged({ properties, gestures: { isGestureActive: true } }));
  act(() => map.props.onPress(at(139, 35)));
  expect(onPin).not.toHaveBeenCalled();
});

it('falls back when Mapbox cannot load, but not for an error once it has', async () => {
  renderMap('pk.test');
  fireEvent(await streets(), 'mapLoadingError');
  fireEvent.press(screen.getByRole('button', { name: 'Try street map' }));

  const map = await streets();
  act(() => map.props.onDidFinishLoadingMap());
  act(() => map.props.onMapLoadingError());
  expect(screen.queryByTestId('sketch-map')).toBeNull();
});

it('leaves Mapbox alone without a token, and marks taps and drags as approximate', async () => {
  const onPin = renderMap(null);
  const layout = { width: 300, height: 400 };
  fireEvent(await screen.findByTestId('sketch-map'), 'layout', { nativeEvent: { layout } });
  await screen.findByText('Shibuya', { includeHiddenElements: true });

  act(() => fireGestureHandler(getByGestureTestId('map-tap'), [{ x: 250, y: 200 }]));
  act(() => fireGestureHandler(getByGestureTestId('pin-drag'), [{ translationX: 0, translationY: -50 }]));
  const [[tapped, approximate], [dragged]] = onPin.mock.calls;
  expect([tapped.lng > HOME.lng, dragged.lat > HOME.lat, approximate]).toEqual([true, true, true]);
  expect(setAccessToken).not.toHaveBeenCalled();
});
