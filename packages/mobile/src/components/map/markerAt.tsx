// Builds markers for things whose position may not be known.

import type { LatLng } from '@kickstand/shared';
import type { ComponentProps } from 'react';
import type { MapMarker } from '../../device/mapView';
import { MapPin } from './MapPin';

type Look = ComponentProps<typeof MapPin> &
  Omit<MapMarker, 'position' | 'view'>;

/** One marker or none, to be spread into a list. */
export function markerAt(
  position: LatLng | null,
  { id, label, onDrag, ...pin }: Look
): MapMarker[] {
  return position
    ? [{ id, position, label, onDrag, view: <MapPin {...pin} /> }]
    : [];
}
