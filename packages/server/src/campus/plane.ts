// A flat sheet in metres, laid on the campus. Across a town it is true to a
// part in a thousand, and its distances need no trigonometry.

import { METRES_PER_DEGREE, moveBy, type LatLng } from '@kickstand/shared';

export interface Point {
  x: number;
  y: number;
}

export interface Plane {
  toPoint: (position: LatLng) => Point;
  toLatLng: (point: Point) => LatLng;
}

export function planeAround(origin: LatLng): Plane {
  const narrowing = Math.cos((origin.lat * Math.PI) / 180);
  return {
    toPoint: ({ lat, lng }) => ({
      x: (lng - origin.lng) * METRES_PER_DEGREE * narrowing,
      y: (lat - origin.lat) * METRES_PER_DEGREE,
    }),
    toLatLng: ({ x, y }) => moveBy(origin, x, y),
  };
}

export function distanceM(a: Point, b: Point): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}
