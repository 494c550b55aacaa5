// A vehicle's marker, the same on every map.

import { positionOf, type Vehicle } from '@kickstand/shared';
import Moped from 'lucide-react-native/icons/moped';
import { markerAt } from './markerAt';

export function vehicleMarker(vehicle: Vehicle, { small = false } = {}) {
  return markerAt(positionOf(vehicle), {
    id: 'vehicle',
    label: vehicle.nickname,
    icon: Moped,
    color: 'text',
    small,
  });
}
