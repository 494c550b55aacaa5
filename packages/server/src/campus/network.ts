// The walkable lines of a campus as a graph.

import type { CampusFeature, Position } from './campusFile';
import type { Plane, Point } from './plane';

export interface Vertex extends Point {
  neighbours: Vertex[];
}

export type Segment = [Vertex, Vertex];

/** Keeps the largest connected part, so any two segments have a route. */
export function buildNetwork(
  features: CampusFeature[],
  plane: Plane
): Segment[] {
  const segments = joinLines(features, plane);
  const largest = largestPart(segments);
  return segments.filter(([vertex]) => largest.has(vertex));
}

function joinLines(features: CampusFeature[], plane: Plane): Segment[] {
  const vertices = new Map<number | null, Vertex>();

  function vertexAt(id: number | null, [lng, lat]: Position): Vertex {
    const { x, y } = plane.toPoint({ lat, lng });
    const vertex = vertices.get(id) ?? { x, y, neighbours: [] };
    // A blocked spot is never shared, so it is a dead end from every side.
    if (id !== null) vertices.set(id, vertex);
    return vertex;
  }

  return features.flatMap(({ properties: { nodes }, geometry }) => {
    if (!nodes || geometry.type !== 'LineString') return [];
    return nodes.slice(1).map((_, index): Segment => {
      const a = vertexAt(nodes[index], geometry.coordinates[index]);
      const b = vertexAt(nodes[index + 1], geometry.coordinates[index + 1]);
      a.neighbours.push(b);
      b.neighbours.push(a);
      return [a, b];
    });
  });
}

function largestPart(segments: Segment[]): Set<Vertex> {
  const unvisited = new Set(segments.flat());
  let largest = new Set<Vertex>();
  for (const first of unvisited) {
    const part = new Set([first]);
    // A loop over a Set also reaches what is added to it on the way.
    for (const vertex of part) {
      unvisited.delete(vertex);
      for (const neighbour of vertex.neighbours) part.add(neighbour);
    }
    if (part.size > largest.size) largest = part;
  }
  return largest;
}
