import type { Place, Point } from '@buddy/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/StateView';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/use-account';
import { useMapboxToken, useStreetMap } from '@/hooks/use-street-map';
import { tick } from '@/lib/device/haptics';
import { openingView, ZOOM, zoomedBy } from '@/lib/map/camera';
import { STREET_STYLES, type SurfaceProps } from '@/lib/map/surface';
import { makeStyles, useScheme } from '@/theme/styles';
import { corners, space } from '@/theme/tokens';
import { SketchMap } from './SketchMap';
import { StreetMap } from './StreetMap';
import { TownSearch } from './TownSearch';

const LEVELS_PER_TAP = 2.5;

interface Props {
  pin: Point | null;
  /** Left out, the map only shows its pin. */
  onPin?: (point: Point, approximate: boolean) => void;
  /** Where to open when there is no pin. Left out, at the owner's home or on the whole world. */
  near?: Point;
}

function OpenedMap({ pin, onPin, near, mapboxToken }: Props & { mapboxToken: string | null }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scheme = useScheme();
  const { homePoint } = useAccount();
  const { token, loading, retry, onLoaded, onError } = useStreetMap(mapboxToken);
  // With no streets to go by, a pin is placed by its bearing from home, so both should be in view.
  const [camera, setCamera] = useState(() => openingView(pin ?? near ?? homePoint, token ? null : homePoint));
  const [sought, setSought] = useState<Place>();
  const closeEnough = camera.zoom >= ZOOM.pinnable;

  function place(point: Point): void {
    tick();
    onPin?.(point, token === null);
  }

  function goTo(town: Place): void {
    setSought(town);
    setCamera({ centre: { lat: town.lat, lng: town.lng }, zoom: ZOOM.town });
  }

  const surface: SurfaceProps = {
    camera,
    pin,
    // From far out a fingertip covers a whole town, so a tap closes in first.
    onTap:
      onPin &&
      ((point) =>
        closeEnough ? place(point) : setCamera(zoomedBy({ ...camera, centre: point }, LEVELS_PER_TAP))),
    onPinDragged: onPin && closeEnough ? place : undefined,
  };

  return (
    <View style={styles.frame}>
      <View role="group" aria-label={t('map.label')} style={styles.map}>
        {token ? (
          <StreetMap
            {...surface}
            key={scheme}
            token={token}
            styleUrl={STREET_STYLES[scheme]}
            onCamera={setCamera}
            onLoaded={onLoaded}
            onError={onError}
          />
        ) : (
          <SketchMap {...surface} sought={sought} onCamera={setCamera} />
        )}
        {loading && <Spinner />}
        <View style={styles.controls}>
          {onPin && (
            <IconButton
              icon="locate"
              label={t('map.pinCentre')}
              disabled={!closeEnough}
              onPress={() => place(camera.centre)}
            />
          )}
          <IconButton icon="add" label={t('map.zoomIn')} onPress={() => setCamera(zoomedBy(camera, 1))} />
          <IconButton
            icon="remove"
            label={t('map.zoomOut')}
            onPress={() => setCamera(zoomedBy(camera, -1))}
          />
        </View>
        {onPin && <TownSearch onChosen={goTo} />}
      </View>
      {(onPin || !token) && (
        <View style={styles.caption}>
          <View style={styles.captionText}>
            {onPin && (
              <Text role="status" variant="subheadStrong">
                {closeEnough ? t(pin ? 'map.movePin' : 'map.placePin') : t('map.closeIn')}
              </Text>
            )}
            {!token && (
              <Text variant="footnote" tone="secondary">
                {t(retry ? 'map.failed' : 'map.approximate')}
              </Text>
            )}
          </View>
          {retry && <Button compact kind="plain" label={t('map.retry')} onPress={retry} />}
        </View>
      )}
    </View>
  );
}

/** The app's one map: Mapbox's streets where the server has a token and they load, or else the approximate map. */
export function PinMap(props: Props): ReactElement {
  const mapboxToken = useMapboxToken();
  return mapboxToken === undefined ? <Spinner /> : <OpenedMap {...props} mapboxToken={mapboxToken} />;
}

const useStyles = makeStyles((colors) => ({
  frame: { flexGrow: 1, overflow: 'hidden', borderRadius: corners.card, backgroundColor: colors.card },
  map: { flexGrow: 1, minHeight: 250, overflow: 'hidden', backgroundColor: colors.fill },
  controls: {
    position: 'absolute',
    right: space.sm,
    // Clear of Mapbox's credit.
    bottom: 44,
    borderRadius: corners.row,
    backgroundColor: colors.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  caption: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  captionText: { flex: 1, paddingVertical: space.sm, paddingRight: space.md },
}));
