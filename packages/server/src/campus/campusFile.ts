// The campus file: GeoJSON with a few members of its own. See docs/campus.md.

import { readFileSync } from 'node:fs';
import { z } from 'zod';

export const MAP_DATUMS = ['wgs84', 'gcj02'] as const;

const lng = z.number().min(-180).max(180);
const lat = z.number().min(-90).max(90);
const position = z.tuple([lng, lat]);

const feature = z
  .object({
    type: z.literal('Feature'),
    properties: z.object({
      kind: z.enum(['green', 'sport', 'water', 'road', 'path', 'building']),
      name: z.string().optional(),
      /** On a walkable line, an id for each position. Null blocks the way. */
      nodes: z.array(z.number().nullable()).optional(),
    }),
    geometry: z.discriminatedUnion('type', [
      z.object({
        type: z.literal('LineString'),
        coordinates: z.array(position).min(2),
      }),
      z.object({
        type: z.literal('Polygon'),
        coordinates: z.array(z.array(position).min(4)).min(1),
      }),
    ]),
  })
  .refine(
    ({ properties: { nodes }, geometry }) =>
      !nodes || nodes.length === geometry.coordinates.length,
    'nodes must hold one id for each position'
  );

const campusFile = z.object({
  type: z.literal('FeatureCollection'),
  name: z.string().min(1),
  source: z.enum(['openstreetmap', 'sample']),
  credit: z.string().optional(),
  mapDatum: z.enum(MAP_DATUMS),
  bbox: z.tuple([lng, lat, lng, lat]),
  features: z.array(feature),
});

export type Position = z.infer<typeof position>;
export type CampusFeature = z.infer<typeof feature>;
export type FeatureKind = CampusFeature['properties']['kind'];
export type CampusFile = z.infer<typeof campusFile>;

export function readCampusFile(file: string): CampusFile {
  const parsed = campusFile.safeParse(readJson(file));
  if (parsed.success) return parsed.data;

  const [{ path, message }] = parsed.error.issues;
  throw notACampus(file, `${path.join('.') || 'content'}: ${message}`);
}

/** One feature a line, so that the file can be searched and compared. */
export function formatCampusFile({ features, ...head }: CampusFile): string {
  const opening = JSON.stringify(head).slice(0, -1);
  const lines = features.map(each => JSON.stringify(each)).join(',\n');
  return `${opening},"features":[\n${lines}\n]}\n`;
}

function readJson(file: string): unknown {
  const text = new TextDecoder().decode(readFileSync(file));
  try {
    return JSON.parse(text);
  } catch {
    throw notACampus(file, 'not valid JSON');
  }
}

function notACampus(file: string, cause: string): Error {
  return new Error(
    `${file} is not a campus file (${cause}). Make one with import-campus.`
  );
}
