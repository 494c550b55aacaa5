// Names on the base map. Larger places come first, and a name is left out when
// its place is a speck at this zoom or it would touch another name.

import * as L from 'leaflet';
import type { CampusFeature } from '../../../packages/server/src/campus/campusFile';
import type { Palette } from './palettes';

const LABEL_SIZE = L.point(76, 40);
const MIN_PLACE_PIXELS = 32;

interface Place {
  name: string;
  bounds: L.LatLngBounds;
}

export function namedPlaces(features: CampusFeature[]): Place[] {
  return features.flatMap(({ properties: { name }, geometry }) =>
    name && geometry.type === 'Polygon'
      ? { name, bounds: L.geoJSON(geometry).getBounds() }
      : []
  );
}

export function labelsInView(
  map: L.Map,
  places: Place[],
  palette: Palette
): L.Marker[] {
  const pixelsAcross = ({ bounds }: Place) =>
    map
      .project(bounds.getSouthWest())
      .distanceTo(map.project(bounds.getNorthEast()));
  const candidates = places
    .filter(({ bounds }) => map.getBounds().pad(0.5).intersects(bounds))
    .filter(place => pixelsAcross(place) >= MIN_PLACE_PIXELS)
    .sort((a, b) => pixelsAcross(b) - pixelsAcross(a));

  const half = LABEL_SIZE.divideBy(2);
  const taken: L.Bounds[] = [];
  const labels: L.Marker[] = [];
  for (const place of candidates) {
    const middle = map.project(place.bounds.getCenter());
    const box = L.bounds(middle.subtract(half), middle.add(half));
    if (taken.some(other => other.overlaps(box))) continue;
    taken.push(box);
    labels.push(labelFor(place, palette));
  }
  return labels;
}

function labelFor({ name, bounds }: Place, palette: Palette): L.Marker {
  const html = document.createElement('span');
  html.textContent = name;
  html.ariaHidden = 'true';
  html.style.color = palette.label;
  html.style.webkitTextStrokeColor = palette.ground;
  return L.marker(bounds.getCenter(), {
    icon: L.divIcon({ html, className: 'map-label', iconSize: LABEL_SIZE }),
    pane: 'labels',
    interactive: false,
    keyboard: false,
  });
}
