// Makes a campus of an OpenStreetMap export, or says what is wrong with it.

import type { MapDatum } from '@kickstand/shared';
import type { CampusFile, Position } from '../campusFile';
import { readExtract } from './readExtract';
import { toFeatures } from './toFeatures';

const CREDIT =
  '© OpenStreetMap contributors, ODbL 1.0, https://www.openstreetmap.org/copyright';

/** The box inside which GCJ-02 shifts a position. */
const CHINA = { west: 72.004, south: 0.8293, east: 137.8347, north: 55.8271 };

type Box = CampusFile['bbox'];

export async function convertExtract(
  file: string,
  name: string,
  mapDatum?: MapDatum
): Promise<CampusFile> {
  const extract = await readExtract(file);
  const features = toFeatures(extract);
  const onPaths = features.flatMap(({ properties, geometry }) =>
    properties.nodes && geometry.type === 'LineString'
      ? geometry.coordinates
      : []
  );
  if (onPaths.length === 0) {
    throw new Error(
      'it has no walkable paths. Export highway ways together with their nodes.'
    );
  }

  // Exports hold whole ways, which can run far beyond the area that was asked.
  const bbox = boxAround(extract.corners.length ? extract.corners : onPaths);
  if (!mapDatum && touchesChina(bbox)) {
    throw new Error(
      'it lies in or near China. Add --map-datum gcj02 for a campus in mainland China, where base maps are shifted, or --map-datum wgs84 for one elsewhere.'
    );
  }

  return {
    type: 'FeatureCollection',
    name,
    source: 'openstreetmap',
    credit: CREDIT,
    mapDatum: mapDatum ?? 'wgs84',
    bbox,
    features,
  };
}

function boxAround(positions: Position[]): Box {
  return positions.reduce<Box>(
    ([west, south, east, north], [lng, lat]) => [
      Math.min(west, lng),
      Math.min(south, lat),
      Math.max(east, lng),
      Math.max(north, lat),
    ],
    [...positions[0], ...positions[0]]
  );
}

function touchesChina([west, south, east, north]: Box): boolean {
  return (
    west <= CHINA.east &&
    east >= CHINA.west &&
    south <= CHINA.north &&
    north >= CHINA.south
  );
}
