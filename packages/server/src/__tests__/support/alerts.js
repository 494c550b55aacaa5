// Alerts for a test server.

import { raiseAlert } from '../../services/raiseAlert';
import { RACK } from './builders';

/** Raises an alert now: a vibration at the rack unless `changes` say otherwise. */
export function anAlert(server, vehicle, changes) {
  raiseAlert(server.ctx, {
    vehicleId: vehicle.id,
    type: 'vibration',
    at: server.clock.now(),
    position: RACK,
    ...changes,
  });
}
