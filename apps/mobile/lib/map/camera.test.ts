import { metresBetween } from '@buddy/core';
import fc from 'fast-check';
import { boxAround, dragged, openingView, pixelOf, pointAt, scaleBar, ZOOM, zoomedAround } from './camera';

const SIZE = { width: 390, height: 500 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const cameras = fc.record({
  centre: fc.record({ lat: between(-70, 70), lng: fc.oneof(between(-180, 180), fc.constant(180)) }),
  zoom: between(3, ZOOM.max),
});
const pixels = fc.record({ x: between(0, SIZE.width), y: between(0, SIZE.height) });
const check = (property) => fc.assert(property, { seed: 6 });

function expectAt(actual, { x, y }) {
  expect(actual.x).toBeCloseTo(x, 2);
  expect(actual.y).toBeCloseTo(y, 2);
}

it('draws a tapped point where it was tapped, also across the date line', () => {
  check(
    fc.property(cameras, pixels, (camera, pixel) => {
      const point = pointAt(pixel, camera, SIZE);
      expect(Math.abs(point.lng)).toBeLessThanOrEqual(180);
      expectAt(pixelOf(point, camera, SIZE), pixel);
    }),
  );
});

it('keeps the map under the finger while dragging and zooming', () => {
  check(
    fc.property(cameras, pixels, between(-1, 3), (camera, pixel, levels) => {
      const point = pointAt(pixel, camera, SIZE);
      expectAt(pixelOf(point, zoomedAround(camera, levels, pixel, SIZE), SIZE), pixel);
      expectAt(pixelOf(point, dragged(camera, { x: 40, y: -25 }), SIZE), {
        x: pixel.x + 40,
        y: pixel.y - 25,
      });
    }),
  );
});

it('asks for a box that holds everything in view', () => {
  check(
    fc.property(cameras, pixels, (camera, pixel) => {
      const { south, west, north, east } = boxAround(camera, { width: 392, height: 502 });
      const { lat, lng } = pointAt(pixel, camera, SIZE);
      expect(lat >= south && lat <= north).toBe(true);
      expect(west > east ? lng >= west || lng <= east : lng >= west && lng <= east).toBe(true);
    }),
  );
});

it('has a scale bar as long as it says', () => {
  const camera = { centre: { lat: 60, lng: 25 }, zoom: ZOOM.town };
  const bar = scaleBar(camera);
  const end = pointAt({ x: SIZE.width / 2 + bar.pixels, y: SIZE.height / 2 }, camera, SIZE);
  expect(bar.metres).toBe(500);
  expect(Math.abs(metresBetween(camera.centre, end) - 500)).toBeLessThanOrEqual(1);
});

it('frames a nearby point and gives up on a distant one', () => {
  const centre = { lat: 35.66, lng: 139.7 };
  const nearby = { lat: 35.68, lng: 139.7 };
  expectAt(pixelOf(nearby, openingView(centre, nearby), SIZE), { x: 195, y: 160 });
  expect(openingView(centre, { lat: 51, lng: 0 }).zoom).toBe(ZOOM.town);
});
