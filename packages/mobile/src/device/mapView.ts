// A map with things drawn on it. It fills its parent, and every position that
// goes in or comes out is WGS-84.

import type { LatLng, MapDatum } from '@kickstand/shared';
import type { ReactElement } from 'react';

export interface MapMarker {
  id: string;
  position: LatLng;
  /** For screen readers. */
  label: string;
  /** Drawn with its centre on the position. */
  view: ReactElement;
  /** Makes the marker draggable; called as it moves and where it is dropped. */
  onDrag?: (position: LatLng, dropped: boolean) => void;
}

export interface MapLine {
  id: string;
  points: LatLng[];
  color: string;
  dashed?: boolean;
}

export interface MapCircle {
  id: string;
  center: LatLng;
  radiusM: number;
  color: string;
  fill: string;
}

export interface MapViewProps {
  datum: MapDatum;
  /** Two or more points. The camera fits them whenever their values change. */
  frame: LatLng[];
  /** False leaves the camera alone; turning true fits the frame again. */
  following: boolean;
  /** How much of the map, in points, lies under a header or a sheet. */
  covered: { top: number; bottom: number };
  markers: MapMarker[];
  lines: MapLine[];
  circles: MapCircle[];
  /** False for a small map inside a list, which must not catch the scroll. */
  interactive: boolean;
  onPress?: (position: LatLng) => void;
  /** The person has panned the map. */
  onPan?: () => void;
}
