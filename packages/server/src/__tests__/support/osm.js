// Tiny OpenStreetMap exports, laid out in metres east and north of one spot.

import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { moveBy } from '@kickstand/shared';
import { onTestFinished } from 'vitest';

export const at = (east, north) => moveBy({ lat: 50, lng: 10 }, east, north);

const tagsOf = tags =>
  Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join('');

export function node(id, east, north, tags = {}) {
  const { lat, lng } = at(east, north);
  return `<node id="${id}" lat="${lat}" lon="${lng}">${tagsOf(tags)}</node>`;
}

export function way(id, nodes, tags = { highway: 'footway' }) {
  const refs = nodes.map(ref => `<nd ref="${ref}"/>`).join('');
  return `<way id="${id}">${refs}${tagsOf(tags)}</way>`;
}

export function osm(...elements) {
  return ['<osm version="0.6">', ...elements.flat(), '</osm>'].join('\n');
}

/** One footway, 100 m long. */
export const FOOTWAY = [node(1, 0, 0), node(2, 100, 0), way(1, [1, 2])];

/** A file in a folder of its own, which goes when the test ends. */
export function aFile(content, name = 'map.osm') {
  const folder = mkdtempSync(join(tmpdir(), 'kickstand-campus-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}
