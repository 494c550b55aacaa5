// The base map: a campus's shapes and names, in place of map tiles.

import * as L from 'leaflet';
import type {
  CampusFile,
  FeatureKind,
} from '../../../packages/server/src/campus/campusFile';
import { labelsInView, namedPlaces } from './labels';
import type { Palette } from './palettes';

const WIDTH_AT_ZOOM_16 = { path: 2, road: 6 };
const WIDENING_PER_ZOOM = 1.6;

/** Returns a function that takes it off the map again. */
export function drawCampus(
  map: L.Map,
  { features }: CampusFile,
  palette: Palette
): () => void {
  const renderer = L.canvas({ pane: 'tilePane', padding: 1 });
  const layerOf = (kind: FeatureKind, style: () => L.PathOptions) =>
    L.geoJSON(
      features.filter(({ properties }) => properties.kind === kind),
      { interactive: false, style: () => ({ renderer, ...style() }) }
    );
  const areas = (kind: FeatureKind, edge = palette[kind]) =>
    layerOf(kind, () => ({
      fillColor: palette[kind],
      fillOpacity: 1,
      color: edge,
      weight: 1,
    }));
  const lines = (kind: 'path' | 'road', color: string, extraWidth = 0) =>
    layerOf(kind, () => {
      const scale = WIDENING_PER_ZOOM ** (map.getZoom() - 16);
      return { color, weight: WIDTH_AT_ZOOM_16[kind] * scale + extraWidth };
    });

  // Every edge goes under every surface, so that junctions are open.
  const ways = [
    lines('path', palette.edge, 1),
    lines('road', palette.edge, 2),
    lines('path', palette.path),
    lines('road', palette.road),
  ];
  const labels = L.layerGroup();
  const layers = [
    areas('green'),
    areas('sport'),
    areas('water'),
    ...ways,
    areas('building', palette.edge),
    labels,
  ];
  layers.forEach(layer => layer.addTo(map));

  const places = namedPlaces(features);
  const handlers = {
    zoomend: () => ways.forEach(layer => layer.resetStyle()),
    moveend() {
      labels.clearLayers();
      for (const label of labelsInView(map, places, palette)) {
        labels.addLayer(label);
      }
    },
  };
  map.on(handlers);
  handlers.moveend();

  return () => {
    map.off(handlers);
    layers.forEach(layer => layer.remove());
    renderer.remove();
  };
}
