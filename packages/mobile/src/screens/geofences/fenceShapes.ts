// How a fence appears on a map.

import { moveBy, type GeofenceInput, type LatLng } from '@kickstand/shared';
import type { MapCircle } from '../../device/mapView';
import type { Colors } from '../../theme/theme';

export function circleOf(
  id: string,
  fence: GeofenceInput,
  colors: Colors
): MapCircle {
  return {
    id,
    center: { lat: fence.centerLat, lng: fence.centerLng },
    radiusM: fence.radiusM,
    color: fence.enabled ? colors.accent : colors.outline,
    fill: fence.enabled ? colors.accentWash : 'transparent',
  };
}

/** Two corners that hold the whole circle between them. */
export function cornersOf({ center, radiusM }: MapCircle): LatLng[] {
  return [moveBy(center, -radiusM, -radiusM), moveBy(center, radiusM, radiusM)];
}
