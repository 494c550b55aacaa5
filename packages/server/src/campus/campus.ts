// Loads the campus that the server covers, and finds walks across it.

import { join } from 'node:path';
import { haversineM, type CampusInfo, type LatLng } from '@kickstand/shared';
import { readCampusFile } from './campusFile';
import { buildNetwork } from './network';
import { planeAround } from './plane';
import { shortestPath } from './shortestPath';
import { createSnap } from './snap';

export const SAMPLE_CAMPUS_FILE = join(import.meta.dirname, 'sample.geojson');

/** Farther than this from every path is off the map. */
export const MAX_OFF_PATH_M = 200;

export interface Campus {
  info: Omit<CampusInfo, 'center' | 'batterySwapUrl'>;
  /** A point on a path near the middle. */
  center: LatLng;
  /** Door to door. Null when either end is off the map. */
  findWalk: (
    from: LatLng,
    to: LatLng
  ) => { points: LatLng[]; lengthM: number } | null;
}

export function loadCampus(file: string): Campus {
  const { name, source, mapDatum, bbox, features } = readCampusFile(file);
  const [west, south, east, north] = bbox;
  const middle = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const plane = planeAround(middle);

  const segments = buildNetwork(features, plane);
  if (segments.length === 0) throw new Error(`${file} has no walkable paths.`);
  const snap = createSnap(segments);
  const origin = plane.toPoint(middle);

  return {
    info: {
      name,
      southWest: { lat: south, lng: west },
      northEast: { lat: north, lng: east },
      mapDatum,
      source,
    },
    center: plane.toLatLng(snap(origin, Infinity) ?? origin),
    findWalk(from, to) {
      const start = snap(plane.toPoint(from), MAX_OFF_PATH_M);
      const goal = snap(plane.toPoint(to), MAX_OFF_PATH_M);
      if (!start || !goal) return null;

      const onPaths = shortestPath(start, goal).map(plane.toLatLng);
      const points = [from, ...onPaths, to];
      return { points, lengthM: lengthOf(points) };
    },
  };
}

function lengthOf(points: LatLng[]): number {
  return points
    .slice(1)
    .reduce((sum, point, index) => sum + haversineM(points[index], point), 0);
}
