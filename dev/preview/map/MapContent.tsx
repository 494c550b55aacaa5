// Keeps a Leaflet map in step with what the app asks it to show.

import * as L from 'leaflet';
import { useEffect, useEffectEvent } from 'react';
import type { MapViewProps } from '../../../packages/mobile/src/device/mapView';
import { PreviewMarker } from './PreviewMarker';

const FRAME_MARGIN = 32;
const CLOSEST_FRAME_ZOOM = 18;

interface MapContentProps extends MapViewProps {
  map: L.Map;
}

export function MapContent({
  map,
  frame,
  covered,
  markers,
  lines,
  circles,
  onPress,
  onPan,
}: MapContentProps) {
  const fitFrame = useEffectEvent(() => {
    // A screen under another has no size, and nothing fits in that.
    if (map.getContainer().clientHeight === 0) return;
    map.invalidateSize().fitBounds(L.latLngBounds(frame), {
      paddingTopLeft: [FRAME_MARGIN, FRAME_MARGIN + covered.top],
      paddingBottomRight: [FRAME_MARGIN, FRAME_MARGIN + covered.bottom],
      maxZoom: CLOSEST_FRAME_ZOOM,
      animate: false,
    });
  });

  const framing = JSON.stringify([frame, covered]);
  useEffect(() => {
    // An observer also reports once as it starts.
    const observer = new ResizeObserver(() => fitFrame());
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map, framing]);

  useEffect(() => {
    const shapes = L.layerGroup([
      ...circles.map(({ center, radiusM, color, fill }) =>
        L.circle(center, {
          radius: radiusM,
          color,
          weight: 2,
          fillColor: fill,
          fillOpacity: 1,
          interactive: false,
        })
      ),
      ...lines.map(({ points, color, dashed }) =>
        L.polyline(points, {
          color,
          weight: 5,
          dashArray: dashed ? [1, 10] : undefined,
          interactive: false,
        })
      ),
    ]).addTo(map);
    return () => void shapes.remove();
  }, [map, circles, lines]);

  useEffect(() => {
    const handlers: L.LeafletEventHandlerFnMap = {
      click: ({ latlng: { lat, lng } }) => onPress?.({ lat, lng }),
      dragstart: () => onPan?.(),
    };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map, onPress, onPan]);

  return markers.map(marker => (
    <PreviewMarker key={marker.id} map={map} {...marker} />
  ));
}
