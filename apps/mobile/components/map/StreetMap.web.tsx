import 'mapbox-gl/dist/mapbox-gl.css';
import type { Map as GlMap, Marker } from 'mapbox-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { ZOOM } from '@/lib/map/camera';
import {
  CAMERA_MOVE_MS,
  fromLngLat,
  reportedCamera,
  toLngLat,
  wasReported,
  type StreetMapProps,
} from '@/lib/map/surface';
import { usePalette } from '@/theme/styles';

const OPTIONS = {
  maxZoom: ZOOM.max,
  projection: { name: 'mercator' },
  dragRotate: false,
  touchPitch: false,
  performanceMetricsCollection: false,
} as const;

export function StreetMap(props: StreetMapProps): ReactElement {
  const { token, styleUrl, camera, pin, onPinDragged } = props;
  const { accent } = usePalette();
  const container = useRef<HTMLDivElement>(null);
  const [opened, setOpened] = useState<{ map: GlMap; marker: Marker }>();
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    let map: GlMap | undefined;
    let closed = false;
    // Mapbox follows the window's size, but not its own box's.
    const sizing = new ResizeObserver(() => map?.resize());

    async function open(): Promise<void> {
      const { default: gl } = await import('mapbox-gl');
      if (closed || !container.current) return;
      const { centre, zoom } = latest().camera;
      const view = { container: container.current, center: toLngLat(centre), zoom };
      map = new gl.Map({ ...OPTIONS, ...view, accessToken: token, style: styleUrl });
      sizing.observe(container.current);
      map.touchZoomRotate.disableRotation();
      map.keyboard.disableRotation();
      map.on('load', () => latest().onLoaded());
      // A refused token is reported after `load`, and blanks the map.
      map.on('error', ({ error }) => latest().onError(/access token/i.test(error.message)));
      map.on('click', ({ lngLat, originalEvent }) => {
        const onPin = marker.getElement().contains(originalEvent.target as Node);
        if (!onPin) latest().onTap?.(fromLngLat(lngLat.toArray()));
      });
      map.on('moveend', ({ target }) =>
        latest().onCamera(reportedCamera(target.getCenter().toArray(), target.getZoom())),
      );

      const marker = new gl.Marker({ color: accent, scale: 1.2 });
      marker.getElement().setAttribute('role', 'img');
      marker.getElement().dataset.testid = 'map-pin';
      marker.on('dragend', () => latest().onPinDragged?.(fromLngLat(marker.getLngLat().toArray())));
      setOpened({ map, marker });
    }

    // Without WebGL, or offline before the library has been fetched, there is no map at all.
    open().catch(() => latest().onError(true));
    return () => {
      closed = true;
      sizing.disconnect();
      map?.remove();
    };
  }, [token, styleUrl, accent]);

  useEffect(() => {
    if (wasReported(camera)) return;
    opened?.map.easeTo({ center: toLngLat(camera.centre), zoom: camera.zoom, duration: CAMERA_MOVE_MS });
  }, [opened, camera]);

  const draggable = Boolean(onPinDragged);
  useEffect(() => {
    if (!opened || !pin) return;
    opened.marker.setLngLat(toLngLat(pin)).setDraggable(draggable).addTo(opened.map);
    return () => void opened.marker.remove();
  }, [opened, pin, draggable]);

  return <div ref={container} style={{ position: 'absolute', inset: 0 }} />;
}
