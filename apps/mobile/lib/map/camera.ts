import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Box, type Point } from '@buddy/core';

/** Web Mercator, with Mapbox's zoom levels, so that both maps show the same view. */
export interface Camera {
  centre: Point;
  zoom: number;
}

export interface Pixel {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export const ZOOM = { min: 0, pinnable: 10, town: 12, street: 14, max: 17 } as const;
const WHOLE_WORLD: Camera = { centre: { lat: 25, lng: 10 }, zoom: ZOOM.min };

const MERCATOR_EDGE = 85.05;
const SCALE_BAR_PIXELS = 90;

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Into -0.5 to 0.5, a whole turn being 1. */
function wrapTurn(turns: number): number {
  return turns - Math.round(turns);
}

/** The width of the whole world, in pixels. */
export function worldPixels(zoom: number): number {
  return 512 * 2 ** zoom;
}

/** On a world one unit wide, from where the equator meets Greenwich. */
export function toWorld({ lat, lng }: Point): Pixel {
  const radians = clamp(lat, -MERCATOR_EDGE, MERCATOR_EDGE) * RADIANS_PER_DEGREE;
  return { x: lng / 360, y: -Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

function fromWorld({ x, y }: Pixel): Point {
  const lat = Math.atan(Math.sinh(-2 * Math.PI * y)) / RADIANS_PER_DEGREE;
  return { lat: clamp(lat, -MERCATOR_EDGE, MERCATOR_EDGE), lng: wrapTurn(x) * 360 };
}

function offsetBy({ centre, zoom }: Camera, right: number, down: number): Point {
  const { x, y } = toWorld(centre);
  return fromWorld({ x: x + right / worldPixels(zoom), y: y + down / worldPixels(zoom) });
}

/** Where a point is drawn. Across the date line, this is its nearer copy. */
export function pixelOf(point: Point, { centre, zoom }: Camera, { width, height }: Size): Pixel {
  const [from, to] = [toWorld(centre), toWorld(point)];
  return {
    x: width / 2 + wrapTurn(to.x - from.x) * worldPixels(zoom),
    y: height / 2 + (to.y - from.y) * worldPixels(zoom),
  };
}

export function pointAt({ x, y }: Pixel, camera: Camera, { width, height }: Size): Point {
  return offsetBy(camera, x - width / 2, y - height / 2);
}

/** After the map has been dragged by so many pixels. */
export function dragged(camera: Camera, { x, y }: Pixel): Camera {
  return { centre: offsetBy(camera, -x, -y), zoom: camera.zoom };
}

export function zoomedBy(camera: Camera, levels: number): Camera {
  return { centre: camera.centre, zoom: clamp(camera.zoom + levels, ZOOM.min, ZOOM.max) };
}

/** Zooms so that what is under the fingers stays there. */
export function zoomedAround(camera: Camera, levels: number, focus: Pixel, size: Size): Camera {
  const onFocus = zoomedBy({ centre: pointAt(focus, camera, size), zoom: camera.zoom }, levels);
  return dragged(onFocus, { x: focus.x - size.width / 2, y: focus.y - size.height / 2 });
}

function metresPerPixel({ centre, zoom }: Camera): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(centre.lat * RADIANS_PER_DEGREE)) / worldPixels(zoom);
}

/** The longest round distance that fits. */
export function scaleBar(camera: Camera): { metres: number; pixels: number } {
  const most = metresPerPixel(camera) * SCALE_BAR_PIXELS;
  const magnitude = 10 ** Math.floor(Math.log10(most));
  const metres = magnitude * ([5, 2].find((step) => step * magnitude <= most) ?? 1);
  return { metres, pixels: metres / metresPerPixel(camera) };
}

const FRAME_RADIUS_PIXELS = 90;

/** Centred on a point, and far enough out to show a landmark as well if that is nearby. */
export function openingView(centre: Point | null, landmark: Point | null): Camera {
  if (!centre) return WHOLE_WORLD;
  const close = { centre, zoom: landmark ? ZOOM.town + 1 : ZOOM.street };
  const { x, y } = pixelOf(landmark ?? centre, close, { width: 0, height: 0 });
  const framed = zoomedBy(close, -Math.log2(Math.max(1, Math.hypot(x, y) / FRAME_RADIUS_PIXELS)));
  return framed.zoom < ZOOM.pinnable ? { centre, zoom: ZOOM.town } : framed;
}

const BOX_STEP_PIXELS = 128;

/**
 * A box that holds the view. Its edges move in steps, so that a small pan asks the server nothing new and
 * no request pinpoints where the owner is looking.
 */
export function boxAround(camera: Camera, { width, height }: Size): Box {
  const step = BOX_STEP_PIXELS / worldPixels(Math.min(Math.floor(camera.zoom), ZOOM.town));
  const { x, y } = toWorld(camera.centre);
  const span = (middle: number, pixels: number): [number, number] => {
    const half = pixels / 2 / worldPixels(camera.zoom);
    return [Math.floor((middle - half) / step) * step, Math.ceil((middle + half) / step) * step];
  };
  const [[left, right], [top, bottom]] = [span(x, width), span(y, height)];
  const [northWest, southEast] = [fromWorld({ x: left, y: top }), fromWorld({ x: right, y: bottom })];
  const allRound = right - left >= 1;
  return {
    north: northWest.lat,
    south: southEast.lat,
    west: allRound ? -180 : northWest.lng,
    east: allRound ? 180 : southEast.lng,
  };
}
