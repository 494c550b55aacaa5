// What each module should be set to, joined from its own row and its vehicle's.

import type { ModuleSettings } from '@kickstand/shared';
import type { Db, Stored } from './database';

const REPORT_INTERVAL_S = 300;
const LOST_REPORT_INTERVAL_S = 30;

type Row = Stored<Omit<ModuleSettings, 'reportIntervalS'>>;

/** An unbound module has the settings of a newly bound one. */
export function readModuleSettings(db: Db, deviceId: string): ModuleSettings {
  const [row] = db.all<Row>(
    `SELECT settingsVersion AS version, keyEpoch, lostMode,
            coalesce(alarmSensitivity, 'medium') AS alarmSensitivity
     FROM modules LEFT JOIN vehicles USING (deviceId)
     WHERE deviceId = ?`,
    deviceId
  );
  const lostMode = row.lostMode === 1;
  return {
    ...row,
    lostMode,
    reportIntervalS: lostMode ? LOST_REPORT_INTERVAL_S : REPORT_INTERVAL_S,
  };
}

export function listDevicesAwaitingSettings(db: Db): string[] {
  const rows = db.all<{ deviceId: string }>(
    'SELECT deviceId FROM modules WHERE appliedSettingsVersion < settingsVersion'
  );
  return rows.map(row => row.deviceId);
}
