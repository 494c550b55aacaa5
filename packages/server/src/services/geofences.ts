// Drawing, changing and removing a vehicle's fences. None of it raises an alert.

import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  MAX_GEOFENCES,
  MIN_RADIUS_M,
  positionOf,
  type Geofence,
  type GeofenceInput,
  type LatLng,
} from '@kickstand/shared';
import type { Context } from '../context';
import {
  deleteFence,
  listFences,
  saveFence,
  type Fence,
} from '../db/geofences';
import { findStatus } from '../db/statuses';
import type { BoundVehicle } from '../db/vehicles';
import { Refusal } from '../refusal';
import { activeDayAt } from './activeHours';
import { isInside } from './fenceRule';

const PARKING_SPOT = {
  name: 'Parking spot',
  radiusM: MIN_RADIUS_M,
  alertOn: 'exit',
  onlyWhileLocked: false,
  activeHours: null,
  guardsSpot: true,
} as const;

export function listGeofences(
  { db }: Context,
  vehicle: BoundVehicle
): Geofence[] {
  return listFences(db, vehicle.id).map(toGeofence);
}

export function createGeofence(
  ctx: Context,
  vehicle: BoundVehicle,
  input: GeofenceInput & { guardsSpot?: boolean }
): Geofence {
  // Nothing is awaited between counting and saving, so the limit holds.
  const others = listFences(ctx.db, vehicle.id);
  if (others.length >= MAX_GEOFENCES) {
    throw new Refusal(
      409,
      'too_many_geofences',
      `A vehicle can have at most ${MAX_GEOFENCES} geofences; delete one first`
    );
  }

  const fence: Fence = {
    id: randomUUID(),
    vehicleId: vehicle.id,
    seq: (others.at(-1)?.seq ?? 0) + 1,
    guardsSpot: false,
    ...input,
    ...currentSide(ctx, vehicle, input),
    ...currentHours(ctx, input),
  };
  saveFence(ctx.db, fence);
  return toGeofence(fence);
}

export function changeGeofence(
  ctx: Context,
  vehicle: BoundVehicle,
  fenceId: string,
  changes: Partial<GeofenceInput>
): Geofence {
  const before = requireFence(ctx, vehicle, fenceId);
  const edited = { ...before, ...changes };
  const changed = (...fields: (keyof GeofenceInput)[]) =>
    fields.some(field => !isDeepStrictEqual(before[field], edited[field]));

  // Other edits keep the state, or a rename would swallow a crossing under way.
  const fence = {
    ...edited,
    ...(changed('enabled', 'centerLat', 'centerLng', 'radiusM') &&
      currentSide(ctx, vehicle, edited)),
    ...(changed('enabled', 'activeHours') && currentHours(ctx, edited)),
  };
  saveFence(ctx.db, fence);
  return toGeofence(fence);
}

export function removeGeofence(
  ctx: Context,
  vehicle: BoundVehicle,
  fenceId: string
): void {
  deleteFence(ctx.db, requireFence(ctx, vehicle, fenceId));
}

export function guardSpot(ctx: Context, vehicle: BoundVehicle): Geofence {
  const position = lastPosition(ctx, vehicle);
  if (!position) {
    throw new Refusal(
      409,
      'no_position',
      'The vehicle has not reported its position yet'
    );
  }

  const here = {
    centerLat: position.lat,
    centerLng: position.lng,
    enabled: true,
  };
  const guard = listFences(ctx.db, vehicle.id).find(fence => fence.guardsSpot);
  return guard
    ? changeGeofence(ctx, vehicle, guard.id, here)
    : createGeofence(ctx, vehicle, { ...PARKING_SPOT, ...here });
}

function requireFence({ db }: Context, vehicle: BoundVehicle, id: string) {
  const fence = listFences(db, vehicle.id).find(own => own.id === id);
  if (!fence)
    throw new Refusal(404, 'geofence_not_found', 'Geofence not found');
  return fence;
}

function lastPosition({ db }: Context, vehicle: BoundVehicle): LatLng | null {
  return positionOf(findStatus(db, vehicle.deviceId) ?? {});
}

function currentSide(
  ctx: Context,
  vehicle: BoundVehicle,
  fence: GeofenceInput
) {
  const position = lastPosition(ctx, vehicle);
  return {
    insideNow: !position || isInside(fence, position),
    crossingSince: null,
  };
}

function currentHours({ clock }: Context, { activeHours }: GeofenceInput) {
  return {
    lastActiveDay: activeHours && activeDayAt(activeHours, clock.now()),
  };
}

function toGeofence(fence: Fence): Geofence {
  return {
    id: fence.id,
    vehicleId: fence.vehicleId,
    name: fence.name,
    centerLat: fence.centerLat,
    centerLng: fence.centerLng,
    radiusM: fence.radiusM,
    alertOn: fence.alertOn,
    enabled: fence.enabled,
    onlyWhileLocked: fence.onlyWhileLocked,
    activeHours: fence.activeHours,
    guardsSpot: fence.guardsSpot,
    insideNow: fence.insideNow,
  };
}
