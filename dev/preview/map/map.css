/* The preview's map. Its colours are in palettes.ts. */

@import 'leaflet/dist/leaflet.css';

.leaflet-container {
  /* Keeps Leaflet's z-indexes from rising over the app's sheets. */
  isolation: isolate;
  outline: none;
}

/* Over the base map, and under the app's lines and circles. */
.leaflet-labels-pane {
  z-index: 300;
}

.map-label,
.map-marker > div {
  display: flex;
  align-items: center;
  justify-content: center;
  height: 100%;
}

.map-label > span {
  display: -webkit-box;
  overflow: hidden;
  flex-shrink: 0;
  min-width: min-content;
  max-width: 100%;
  padding: 0 2px;
  font: 500 10px/12px system-ui;
  text-align: center;
  paint-order: stroke;
  -webkit-text-stroke-width: 2.5px;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}
