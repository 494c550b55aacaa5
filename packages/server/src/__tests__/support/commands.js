// Commands as a phone sends and reads them.

import { randomUUID } from 'node:crypto';
import { toIso } from '../../time';
import { aVehicle } from './builders';
import { connectModule } from './moduleLink';

/** A vehicle whose module is connected, and answers only when told to. */
export async function aLinkedVehicle(server, options) {
  const vehicle = await aVehicle(server, options);
  return { ...vehicle, link: await connectModule(server, vehicle.module) };
}

export function postCommand(
  vehicle,
  type,
  { by = vehicle.owner, commandId = randomUUID() } = {}
) {
  return by.post(`${vehicle.path}/commands`, { commandId, type });
}

export async function aCommand(vehicle, type, options) {
  return (await postCommand(vehicle, type, options)).body;
}

export function postBluetoothRecord(
  vehicle,
  { by = vehicle.owner, at, ...changes }
) {
  return by.post(`${vehicle.path}/bluetooth-commands`, {
    commandId: randomUUID(),
    type: 'unlock',
    proximity: false,
    state: 'succeeded',
    failReason: null,
    createdAt: toIso(at),
    finishedAt: toIso(at),
    ...changes,
  });
}

export async function readCommand(vehicle, { id }) {
  return (await vehicle.owner.get(`/commands/${encodeURIComponent(id)}`)).body;
}

export async function readActivity(vehicle) {
  return (await vehicle.owner.get(`${vehicle.path}/commands`)).body.items;
}
