// What OpenStreetMap's tags mean for a walker and for the map.

import type { FeatureKind } from '../campusFile';

export type Tags = Partial<Record<string, string>>;

const PATH = /^(footway|path|pedestrian|steps|cycleway|bridleway|track)$/;
const STREET = /^(service|living_street|residential|unclassified|road)$/;
const MAIN_ROAD = /^(tertiary|secondary|primary)(_link)?$/;
const MOTOR_ROAD = /^(trunk|motorway)(_link)?$/;
const ALLOWED =
  /^(yes|designated|official|public|allowed|permit|destination|customers|permissive)$/;

const SPORT = /^(pitch|track|stadium)$/;
const WATER = /^(water|reservoir|basin|riverbank|swimming_pool)$/;
const GREEN =
  /^(park|garden|grass|grassland|meadow|forest|wood|scrub|recreation_ground|village_green)$/;

/** For a way or a node. A value may be a list, as in `customers;permit`. */
export function admitsWalkers(tags: Tags): boolean {
  const access = tags.foot ?? tags.access ?? 'yes';
  return access.split(';').some(value => ALLOWED.test(value.trim()));
}

export function isWalkable(tags: Tags): boolean {
  if (MOTOR_ROAD.test(tags.highway ?? '') && !tags.foot) return false;
  return lineKind(tags) !== null && admitsWalkers(tags);
}

export function lineKind({ highway = '' }: Tags): FeatureKind | null {
  if (PATH.test(highway)) return 'path';
  const roads = [STREET, MAIN_ROAD, MOTOR_ROAD];
  return roads.some(type => type.test(highway)) ? 'road' : null;
}

export function areaKind(tags: Tags): FeatureKind | null {
  const uses = [tags.natural, tags.landuse, tags.leisure, tags.waterway];
  const is = (type: RegExp) => uses.some(use => use && type.test(use));

  if (tags.building && tags.building !== 'no') return 'building';
  if (is(WATER)) return 'water';
  if (is(SPORT)) return 'sport';
  return is(GREEN) ? 'green' : null;
}
