// A* between two spots, each of which lies somewhere along a segment.

import FlatQueue from 'flatqueue';
import type { Vertex } from './network';
import { distanceM, type Point } from './plane';
import type { Spot } from './snap';

interface Step {
  vertex: Vertex;
  walkedM: number;
  previous?: Step;
}

/** Both spots must be on one connected network. */
export function shortestPath(start: Spot, goal: Spot): Point[] {
  if (start.segment === goal.segment) return [start, goal];

  const backwards: Point[] = [];
  for (let step = findLastStep(start, goal); step; step = step.previous) {
    backwards.push(step.vertex);
  }
  return [start, ...backwards.reverse(), goal];
}

function findLastStep(start: Spot, goal: Spot): Step | undefined {
  const queue = new FlatQueue<Step>();
  const visited = new Set<Vertex>();

  function consider(vertex: Vertex, previous?: Step) {
    const walkedM = previous
      ? previous.walkedM + distanceM(previous.vertex, vertex)
      : distanceM(start, vertex);
    const estimateM = walkedM + distanceM(vertex, goal);
    queue.push({ vertex, walkedM, previous }, estimateM);
  }

  for (const end of start.segment) consider(end);
  for (let step = queue.pop(); step; step = queue.pop()) {
    const { vertex } = step;
    // From here the rest is a straight line, so the estimate was exact.
    if (goal.segment.includes(vertex)) return step;
    if (visited.has(vertex)) continue;

    visited.add(vertex);
    for (const neighbour of vertex.neighbours) {
      if (!visited.has(neighbour)) consider(neighbour, step);
    }
  }
}
