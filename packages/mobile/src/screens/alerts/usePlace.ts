// Where an alert was raised, as seen from where its vehicle is now.

import { positionOf, type AlertEvent } from '@kickstand/shared';
import { useAppSelector } from '../../hooks/useStore';
import { describePlace } from '../../services/alerts/describe';
import { selectVehicle } from '../../store/garage';

export function usePlace(alert: AlertEvent): string {
  const vehicle = useAppSelector(state =>
    selectVehicle(state, alert.vehicleId)
  );
  return describePlace(positionOf(alert), positionOf(vehicle ?? {}));
}
