import type { Point } from '@buddy/core';
import type { Camera } from './camera';

/** What the street map and the approximate map both take. */
export interface SurfaceProps {
  camera: Camera;
  pin: Point | null;
  onTap?: (point: Point) => void;
  /** Left out, the pin cannot be dragged. */
  onPinDragged?: (point: Point) => void;
}

export interface StreetMapProps extends SurfaceProps {
  token: string;
  styleUrl: string;
  /** Reports where a gesture left the map. Any other `camera` moves it. */
  onCamera: (camera: Camera) => void;
  onLoaded: () => void;
  /** Some errors, such as one missing tile, leave a map that has loaded usable. */
  onError: (fatal: boolean) => void;
}

export const STREET_STYLES = {
  light: 'mapbox://styles/mapbox/streets-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
} as const;

const reported = new WeakSet<Camera>();

/** A camera that a street map took from its own view. It comes back as a prop, and must not move the map. */
export function reportedCamera(centre: number[], zoom: number): Camera {
  const camera = { centre: fromLngLat(centre), zoom };
  reported.add(camera);
  return camera;
}

export function wasReported(camera: Camera): boolean {
  return reported.has(camera);
}

export const CAMERA_MOVE_MS = 250;

export function toLngLat({ lat, lng }: Point): [number, number] {
  return [lng, lat];
}

/** Mapbox counts on past 180° when the map is panned round the world. */
export function fromLngLat([lng = 0, lat = 0]: number[]): Point {
  return { lat, lng: lng - 360 * Math.round(lng / 360) };
}
