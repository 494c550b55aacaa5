// Reads OpenStreetMap XML as the website, Overpass, JOSM and osmium write it.
// Elements may come in any order, so references are followed afterwards.

import type { Position } from '../campusFile';
import { forEachElement, type Element } from './readXml';
import { admitsWalkers, type Tags } from './tags';

export interface Extract {
  /** Corners of the areas that were exported, if the file names any. */
  corners: Position[];
  positions: Map<number, Position>;
  blockedNodes: Set<number>;
  ways: Map<number, Way>;
  multipolygons: { tags: Tags; outer: number[]; inner: number[] }[];
}

export interface Way {
  tags: Tags;
  nodes: number[];
}

export async function readExtract(file: string): Promise<Extract> {
  const extract: Extract = {
    corners: [],
    positions: new Map(),
    blockedNodes: new Set(),
    ways: new Map(),
    multipolygons: [],
  };
  await forEachElement(file, element => {
    const { action, visible } = element.attributes;
    if (action !== 'delete' && visible !== 'false') add(extract, element);
  });
  return extract;
}

function add(extract: Extract, element: Element) {
  const id = Number(element.attributes.id);
  const children = (name: string) =>
    element.children.filter(child => child.name === name);
  const tags: Tags = Object.fromEntries(
    children('tag').map(({ attributes: { k, v } }) => [k, v])
  );

  switch (element.name) {
    case 'bounds':
      extract.corners.push(
        positionIn(element, 'min'),
        positionIn(element, 'max')
      );
      break;
    case 'node':
      extract.positions.set(id, positionIn(element));
      if (!admitsWalkers(tags)) extract.blockedNodes.add(id);
      break;
    case 'way':
      extract.ways.set(id, {
        // Overpass may list a way a second time, without its tags.
        tags: { ...extract.ways.get(id)?.tags, ...tags },
        nodes: children('nd').map(refOf),
      });
      // Its `out geom` puts positions on the references, and lists no nodes.
      for (const nd of children('nd').filter(nd => nd.attributes.lat)) {
        extract.positions.set(refOf(nd), positionIn(nd));
      }
      break;
    case 'relation':
      if (tags.type === 'multipolygon') {
        const outer = memberWays(element, 'outer');
        const inner = memberWays(element, 'inner');
        extract.multipolygons.push({ tags, outer, inner });
      }
      break;
    case 'remark':
      throw new Error(
        `Overpass stopped early, and says why on line ${element.line}. Export it again.`
      );
  }
}

function memberWays({ children }: Element, role: string): number[] {
  return children
    .filter(({ attributes }) => attributes.type === 'way')
    .filter(({ attributes }) => attributes.role === role)
    .map(refOf);
}

function refOf({ name, line, attributes }: Element): number {
  const ref = Number(attributes.ref);
  if (Number.isInteger(ref)) return ref;
  throw new Error(`the <${name}> on line ${line} has no valid ref.`);
}

function positionIn(
  { name, line, attributes }: Element,
  prefix = ''
): Position {
  const lat = Number(attributes[`${prefix}lat`] || NaN);
  const lng = Number(attributes[`${prefix}lon`] || NaN);
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return [lng, lat];
  throw new Error(
    `the <${name}> on line ${line} has no valid latitude and longitude.`
  );
}
