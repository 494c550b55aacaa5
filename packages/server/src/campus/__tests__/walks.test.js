import { expect, test } from 'vitest';
import {
  aFile,
  at,
  FOOTWAY,
  node,
  osm,
  way,
} from '../../__tests__/support/osm';
import { loadCampus } from '../campus';
import { formatCampusFile } from '../campusFile';
import { convertExtract } from '../osm/convertExtract';

async function aCampus(...elements) {
  const converted = await convertExtract(aFile(osm(...elements)), 'Test');
  return loadCampus(aFile(formatCampusFile(converted)));
}

const metres = (campus, from, to) =>
  Math.round(campus.findWalk(at(...from), at(...to)).lengthM);

/** Nodes 1 and 2 are 100 m apart, and 300 m by this way round. */
const DETOUR = [
  node(1, 0, 0),
  node(2, 100, 0),
  node(3, 0, 100),
  node(4, 100, 100),
  way(1, [1, 3, 4, 2]),
];

test('a walk goes door to door, straight along a segment that both ends share', async () => {
  const campus = await aCampus(FOOTWAY);

  expect(metres(campus, [40, 10], [60, -5])).toBe(10 + 20 + 5);
});

test('a walk joins the nearest segment, not the nearest node', async () => {
  const campus = await aCampus(FOOTWAY, node(3, 50, 30), way(2, [1, 3]));

  expect(metres(campus, [49, 5], [100, 0])).toBe(5 + 51);
});

test('the shortest walk wins, though it sets off away from the goal', async () => {
  const campus = await aCampus(
    DETOUR,
    node(5, 90, 0),
    node(6, 95, -200),
    way(2, [1, 5, 6, 2])
  );

  expect(metres(campus, [10, 0], [100, 0])).toBe(310);
});

test('a path that is cut off from the rest is passed over', async () => {
  const campus = await aCampus(
    node(5, -30, 0),
    node(6, -30, 20),
    way(2, [5, 6]),
    DETOUR
  );

  expect(metres(campus, [-30, 0], [100, 0])).toBe(30 + 300);
});

test('there is a walk from 199 m off the paths, and none from 201 m', async () => {
  const campus = await aCampus(FOOTWAY);

  expect(metres(campus, [0, 199], [100, 0])).toBe(299);
  expect(campus.findWalk(at(0, 201), at(100, 0))).toBeNull();
});

test.each([
  [{ highway: 'steps' }, 100],
  [{ highway: 'primary_link' }, 100],
  [{ highway: 'residential', oneway: '-1' }, 100],
  [{ highway: 'service', access: 'private', foot: 'yes' }, 100],
  [{ highway: 'service', access: 'customers;permit' }, 100],
  [{ highway: 'trunk', foot: 'yes' }, 100],
  [{ highway: 'trunk' }, 300],
  [{ highway: 'construction' }, 300],
  [{ highway: 'service', access: 'private' }, 300],
  [{ highway: 'cycleway', access: 'yes', foot: 'no' }, 300],
])('with a shortcut tagged %j the walk is %i m', async (tags, lengthM) => {
  const campus = await aCampus(DETOUR, way(2, [1, 2], tags));

  expect(metres(campus, [0, 0], [100, 0])).toBe(lengthM);
});

test.each([
  [{ barrier: 'gate' }, 20],
  [{ access: 'no', foot: 'permissive' }, 20],
  [{ access: 'private' }, 40 + 300 + 40],
])('past a node tagged %j the walk is %i m', async (tags, lengthM) => {
  const campus = await aCampus(DETOUR, node(5, 50, 0, tags), way(2, [1, 5, 2]));

  expect(metres(campus, [40, 0], [60, 0])).toBe(lengthM);
});

test('ways that touch without sharing a node do not join', async () => {
  const campus = await aCampus(
    DETOUR,
    [node(5, 50, 0), way(2, [1, 5])],
    [node(6, 50, 0), way(3, [6, 2])]
  );

  expect(metres(campus, [0, 0], [100, 0])).toBe(300);
});

test('no walk crosses the gap that a missing node leaves', async () => {
  const campus = await aCampus(DETOUR, way(2, [1, 99, 2]));

  expect(metres(campus, [0, 0], [100, 0])).toBe(300);
});

test('a segment of no length does no harm', async () => {
  const campus = await aCampus(node(3, 0, 0), way(2, [3, 1]), FOOTWAY);

  expect(metres(campus, [-10, 0], [100, 0])).toBe(110);
});
