// Finds the spot on the paths that is nearest to a point.

import Flatbush from 'flatbush';
import type { Segment } from './network';
import { distanceM, type Point } from './plane';

export interface Spot extends Point {
  segment: Segment;
}

type Snap = (point: Point, withinM: number) => Spot | null;

export function createSnap(segments: Segment[]): Snap {
  const boxes = new Flatbush(segments.length);
  for (const [a, b] of segments) {
    boxes.add(
      Math.min(a.x, b.x),
      Math.min(a.y, b.y),
      Math.max(a.x, b.x),
      Math.max(a.y, b.y)
    );
  }
  boxes.finish();

  return (point, withinM) => {
    const { x, y } = point;
    const nearestBox = boxes.neighbors(x, y, 1, withinM).at(0);
    if (nearestBox === undefined) return null;

    // The nearest box may not hold the nearest segment, but limits the search.
    let best = nearestOn(segments[nearestBox], point);
    const reach = distanceM(point, best);
    const rivals = boxes.search(x - reach, y - reach, x + reach, y + reach);
    for (const rival of rivals) {
      const spot = nearestOn(segments[rival], point);
      if (distanceM(point, spot) < distanceM(point, best)) best = spot;
    }
    return distanceM(point, best) <= withinM ? best : null;
  };
}

function nearestOn(segment: Segment, point: Point): Spot {
  const [a, b] = segment;
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const ahead = (point.x - a.x) * dx + (point.y - a.y) * dy;
  const share = ahead > 0 ? Math.min(1, ahead / (dx ** 2 + dy ** 2)) : 0;
  return { x: a.x + share * dx, y: a.y + share * dy, segment };
}
