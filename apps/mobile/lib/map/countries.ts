import type { MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/countries-110m.json';
import { toWorld, worldPixels } from './camera';

/** An SVG path on the world at zoom 0, with its bounds there. */
export interface Outline {
  path: string;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const ANTARCTIC_LATITUDE = -60;

function outlineOf(ring: Position[]): Outline {
  let previous = 0;
  const corners = ring.map(([lng = 0, lat = 0], index) => {
    // A coast that crosses the date line carries on past it, rather than jumping back across the world.
    previous = index === 0 ? lng : lng - 360 * Math.round((lng - previous) / 360);
    const { x, y } = toWorld({ lat, lng: previous });
    return { x: x * worldPixels(0), y: y * worldPixels(0) };
  });
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  return {
    path: `M${corners.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}Z`,
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  };
}

/** Good to some tens of kilometres, so only for a map that is zoomed far out. */
export function countryOutlines(): Outline[] {
  const topology = atlas as unknown as Topology<{ countries: GeometryCollection }>;
  return feature(topology, topology.objects.countries)
    .features.map(({ geometry }) => geometry as Polygon | MultiPolygon)
    .flatMap((shape) => (shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates))
    .map(([outerRing = []]) => outerRing)
    .filter((ring) => ring.some(([, lat = 0]) => lat > ANTARCTIC_LATITUDE))
    .map(outlineOf);
}
