-- Keyed by vehicle, so that the fences read on every status lie together.
CREATE TABLE geofences (
  vehicleId TEXT NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  id TEXT NOT NULL,
  -- Its place in the vehicle's list.
  seq INTEGER NOT NULL,
  name TEXT NOT NULL,
  centerLat REAL NOT NULL,
  centerLng REAL NOT NULL,
  radiusM INTEGER NOT NULL,
  alertOn TEXT NOT NULL CHECK (alertOn IN ('exit', 'enter', 'both')),
  enabled INTEGER NOT NULL,
  onlyWhileLocked INTEGER NOT NULL,
  -- JSON: {from, to, timeZone}.
  activeHours TEXT,
  guardsSpot INTEGER NOT NULL,
  insideNow INTEGER NOT NULL,
  crossingSince INTEGER,
  lastActiveDay INTEGER,
  PRIMARY KEY (vehicleId, id)
) STRICT, WITHOUT ROWID;
