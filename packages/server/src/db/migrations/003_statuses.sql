-- The last known state of each module that has reported, bound or not.
CREATE TABLE statuses (
  deviceId TEXT PRIMARY KEY REFERENCES modules,
  statusAt INTEGER NOT NULL,
  -- The last and the highest `ts` taken, on the module's own clock.
  lastTs INTEGER NOT NULL,
  highestTs INTEGER NOT NULL,
  batteryPct INTEGER NOT NULL,
  rangeKm REAL NOT NULL,
  odometerKm REAL NOT NULL,
  locked INTEGER NOT NULL,
  armed INTEGER NOT NULL,
  lockChangedAt INTEGER,
  -- When a command last confirmed the lock. An older status does not undo it.
  lockConfirmedAt INTEGER,
  lat REAL,
  lng REAL,
  positionAt INTEGER
) STRICT, WITHOUT ROWID;
