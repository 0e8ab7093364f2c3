import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useCountryOutlines } from '@/hooks/use-places';
import { scaleBar, toWorld, worldPixels, type Camera, type Size } from '@/lib/map/camera';
import { mapColors } from '@/theme/map-colors';
import { useScheme } from '@/theme/styles';

/** Closer in, the coarse coasts would put seaside towns in the sea, so they give way to a grid. */
const COASTS_FADE = { from: 4.5, to: 6.5 };

interface Props {
  camera: Camera;
  size: Size;
}

/** Where Greenwich meets the equator, in pixels from the view's corner. */
function originOf({ camera, size }: Props): [number, number] {
  const { x, y } = toWorld(camera.centre);
  return [size.width / 2 - x * worldPixels(camera.zoom), size.height / 2 - y * worldPixels(camera.zoom)];
}

function Coasts({ camera, size }: Props): ReactElement {
  const colors = mapColors[useScheme()];
  const outlines = useCountryOutlines();
  const scale = 2 ** camera.zoom;
  const [originX, y] = originOf({ camera, size });
  return (
    <>
      <Rect {...size} fill={colors.water} />
      {[-1, 0, 1].map((turn) => {
        const x = originX + turn * worldPixels(camera.zoom);
        const inView = outlines.filter(
          ({ left, right, top, bottom }) =>
            x + right * scale > 0 &&
            x + left * scale < size.width &&
            y + bottom * scale > 0 &&
            y + top * scale < size.height,
        );
        return (
          <G key={turn} transform={`translate(${x} ${y}) scale(${scale})`}>
            <Path
              d={inView.map(({ path }) => path).join('')}
              fill={colors.land}
              stroke={colors.border}
              strokeWidth={0.6 / scale}
              strokeLinejoin="round"
            />
          </G>
        );
      })}
    </>
  );
}

/** Squares about as wide as the scale bar, so that a drag shows even where no town is near. */
function Grid({ camera, size }: Props): ReactElement {
  // Taken at a whole latitude, or the lines would creep as the map is dragged north.
  const latitude = { lat: Math.round(camera.centre.lat), lng: 0 };
  const step = scaleBar({ centre: latitude, zoom: camera.zoom }).pixels;
  const [x, y] = originOf({ camera, size });
  const lines = (origin: number, length: number): number[] =>
    Array.from({ length: Math.ceil(length / step) + 2 }, (_, line) => (origin % step) + line * step);
  const path = [
    ...lines(x, size.width).map((at) => `M${at} 0V${size.height}`),
    ...lines(y, size.height).map((at) => `M0 ${at}H${size.width}`),
  ];
  return <Path d={path.join('')} stroke={mapColors[useScheme()].grid} />;
}

export function SketchGround(props: Props): ReactElement {
  const coasts = (COASTS_FADE.to - props.camera.zoom) / (COASTS_FADE.to - COASTS_FADE.from);
  return (
    <>
      <Rect {...props.size} fill={mapColors[useScheme()].land} />
      {coasts < 1 && <Grid {...props} />}
      {coasts > 0 && (
        <G opacity={Math.min(1, coasts)}>
          <Coasts {...props} />
        </G>
      )}
    </>
  );
}
