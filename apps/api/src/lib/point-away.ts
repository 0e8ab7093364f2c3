import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Point } from '@buddy/core';

/** The point reached along a great circle, setting out on a bearing in degrees from north. */
export function pointAway(from: Point, metres: number, bearing: number): Point {
  const arc = metres / EARTH_RADIUS_M;
  const lat = from.lat * RADIANS_PER_DEGREE;
  const heading = bearing * RADIANS_PER_DEGREE;
  const sinLat = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(heading);
  const turn = Math.atan2(
    Math.sin(heading) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * sinLat,
  );
  return {
    lat: Math.asin(sinLat) / RADIANS_PER_DEGREE,
    lng: ((from.lng + turn / RADIANS_PER_DEGREE + 540) % 360) - 180,
  };
}
