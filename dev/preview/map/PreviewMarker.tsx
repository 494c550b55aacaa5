// One of the app's markers, drawn by React inside a Leaflet marker.

import * as L from 'leaflet';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../../../packages/mobile/src/device/mapView';

const TOUCH_TARGET = L.point(44, 44);

interface PreviewMarkerProps extends MapMarker {
  map: L.Map;
}

export function PreviewMarker({
  map,
  position: { lat, lng },
  label,
  view,
  onDrag,
}: PreviewMarkerProps) {
  const [html] = useState(() => document.createElement('div'));
  const draggable = onDrag !== undefined;
  const marker = useMemo(
    () =>
      L.marker([0, 0], {
        icon: L.divIcon({
          html,
          className: 'map-marker',
          iconSize: TOUCH_TARGET,
        }),
        draggable,
        interactive: draggable,
        keyboard: false,
      }),
    [html, draggable]
  );

  const reportDrag = useEffectEvent((dropped: boolean) =>
    onDrag?.({ ...marker.getLatLng() }, dropped)
  );

  useEffect(() => {
    marker.setLatLng([lat, lng]);
  }, [marker, lat, lng]);

  useEffect(() => {
    const handlers = {
      drag: () => reportDrag(false),
      dragend: () => reportDrag(true),
    };
    marker.on(handlers).addTo(map);
    return () => void marker.off(handlers).remove();
  }, [marker, map]);

  return createPortal(
    <div role="img" aria-label={label}>
      {view}
    </div>,
    html
  );
}
