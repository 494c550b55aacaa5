// Places to park on whichever campus is loaded.

import { haversineM, moveBy, type LatLng } from '@kickstand/shared';
import type { Campus } from '../../packages/server/src/campus/campus';

const RING_RADIUS_M = 400;
const RING_SPOTS = 8;

/** Points on paths in a ring around the middle, and last the middle itself. */
export function findSpots({ center, findWalk }: Campus): LatLng[] {
  const ring = Array.from({ length: RING_SPOTS }, (_, index) => {
    const angle = (2 * Math.PI * (index + 0.5)) / RING_SPOTS;
    const east = RING_RADIUS_M * Math.sin(angle);
    const north = -RING_RADIUS_M * Math.cos(angle);
    // A walk's last leg leaves the path for the door.
    return findWalk(center, moveBy(center, east, north))?.points.at(-2);
  });
  return [...ring.filter(spot => spot !== undefined), center];
}

export function farthestSpot(campus: Campus, from: LatLng): LatLng {
  return findSpots(campus).reduce((farthest, spot) =>
    haversineM(from, spot) > haversineM(from, farthest) ? spot : farthest
  );
}
