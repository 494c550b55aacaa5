// What happened and where, in words.

import { haversineM, type AlertEvent, type LatLng } from '@kickstand/shared';
import { i18n } from '../../i18n';
import { formatDistance } from '../../i18n/format';

/** A parked vehicle's position wanders about this far by itself. */
const SAME_PLACE_M = 30;

export function describeAlert({ type, fenceName }: AlertEvent): string {
  return i18n.t(`alerts.types.${type}.title`, { fence: fenceName });
}

/** "500 m north of where it is now". */
export function describePlace(
  spot: LatLng | null,
  vehicle: LatLng | null
): string {
  if (!spot || !vehicle) return i18n.t('alerts.place.unknown');

  const metres = haversineM(vehicle, spot);
  if (metres <= SAME_PLACE_M) return i18n.t('alerts.place.here');
  return i18n.t('alerts.place.away', {
    distance: formatDistance(metres),
    direction: compassPoint(vehicle, spot),
  });
}

function compassPoint(from: LatLng, to: LatLng): string {
  const points = i18n.t('alerts.compass', { returnObjects: true });
  const east = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  const turns = Math.atan2(east, to.lat - from.lat) / (2 * Math.PI);
  return points[Math.round((turns + 1) * points.length) % points.length];
}
