// The vehicles table.

import type { AlarmSensitivity } from '@kickstand/shared';
import type { Db, Stored } from './database';

export interface BoundVehicle {
  id: string;
  deviceId: string;
  nickname: string;
  lostMode: boolean;
  alarmSensitivity: AlarmSensitivity;
  createdAt: number;
}

type VehicleRow = Stored<BoundVehicle>;

const SELECT_VEHICLES = `
  SELECT id, deviceId, nickname, lostMode, alarmSensitivity, createdAt
  FROM vehicles`;

const fromRow = (row: VehicleRow): BoundVehicle => ({
  ...row,
  lostMode: row.lostMode === 1,
});

export function insertVehicle(
  db: Db,
  vehicle: Pick<BoundVehicle, 'id' | 'deviceId' | 'nickname' | 'createdAt'>
): void {
  db.run(
    `INSERT INTO vehicles (id, deviceId, nickname, createdAt)
     VALUES (:id, :deviceId, :nickname, :createdAt)`,
    vehicle
  );
}

export function findVehicle(db: Db, id: string): BoundVehicle | undefined {
  const row = db.get<VehicleRow>(`${SELECT_VEHICLES} WHERE id = ?`, id);
  return row && fromRow(row);
}

export function findVehicleByDevice(
  db: Db,
  deviceId: string
): BoundVehicle | undefined {
  const row = db.get<VehicleRow>(
    `${SELECT_VEHICLES} WHERE deviceId = ?`,
    deviceId
  );
  return row && fromRow(row);
}

export function updateVehicle(db: Db, vehicle: BoundVehicle): void {
  db.run(
    `UPDATE vehicles
     SET nickname = :nickname, lostMode = :lostMode,
         alarmSensitivity = :alarmSensitivity
     WHERE id = :id`,
    { ...vehicle, lostMode: Number(vehicle.lostMode) }
  );
}

export function deleteVehicle(db: Db, id: string): void {
  db.run('DELETE FROM vehicles WHERE id = ?', id);
}
