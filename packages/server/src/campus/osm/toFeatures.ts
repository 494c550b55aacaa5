// Turns the ways and multipolygons of an extract into campus features.

import type { CampusFeature, Position } from '../campusFile';
import type { Extract, Way } from './readExtract';
import { areaKind, isWalkable, lineKind, type Tags } from './tags';

type Ring = Position[];

export function toFeatures(extract: Extract): CampusFeature[] {
  const fromWays = [...extract.ways].flatMap(([id, way]) => [
    ...toLines(extract, way),
    ...toAreas(way.tags, ringsOf(extract, [id]), []),
  ]);
  const fromMultipolygons = extract.multipolygons.flatMap(
    ({ tags, outer, inner }) =>
      // Among several outlines, the file does not say which one a hole is in.
      toAreas(
        tags,
        ringsOf(extract, outer),
        outer.length === 1 ? ringsOf(extract, inner) : []
      )
  );
  return [...fromWays, ...fromMultipolygons];
}

function toLines(extract: Extract, { tags, nodes }: Way): CampusFeature[] {
  const kind = lineKind(tags);
  if (!kind) return [];

  return knownStretches(extract, nodes).map(stretch => ({
    type: 'Feature',
    properties: {
      kind,
      name: tags.name,
      nodes: isWalkable(tags)
        ? stretch.map(id => (extract.blockedNodes.has(id) ? null : id))
        : undefined,
    },
    geometry: { type: 'LineString', coordinates: locate(extract, stretch) },
  }));
}

/** A missing node breaks a way: a line across the gap might cross anything. */
function knownStretches({ positions }: Extract, nodes: number[]): number[][] {
  const stretches: number[][] = [[]];
  for (const id of nodes) {
    if (positions.has(id)) stretches[stretches.length - 1].push(id);
    else stretches.push([]);
  }
  return stretches.filter(stretch => stretch.length >= 2);
}

function toAreas(tags: Tags, outlines: Ring[], holes: Ring[]): CampusFeature[] {
  const kind = areaKind(tags);
  if (!kind) return [];

  return outlines.map(outline => ({
    type: 'Feature',
    properties: { kind, name: tags.name },
    geometry: { type: 'Polygon', coordinates: [outline, ...holes] },
  }));
}

/** The shapes of those ways that close on themselves. */
function ringsOf(extract: Extract, wayIds: number[]): Ring[] {
  return wayIds
    .map(id => locate(extract, extract.ways.get(id)?.nodes ?? []))
    .filter(ring => ring.length >= 4 && ring[0] === ring.at(-1));
}

function locate({ positions }: Extract, nodes: number[]): Position[] {
  return nodes.map(id => positions.get(id)).filter(each => each !== undefined);
}
