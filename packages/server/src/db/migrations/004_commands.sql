-- Remote commands, and the Bluetooth ones that phones report afterwards.
CREATE TABLE commands (
  seq INTEGER PRIMARY KEY,
  -- Chosen by the caller, so that a retry finds its first attempt.
  id TEXT NOT NULL UNIQUE,
  vehicleId TEXT NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  userId TEXT NOT NULL REFERENCES users,
  type TEXT NOT NULL CHECK (type IN ('lock', 'unlock', 'honk', 'flash')),
  channel TEXT NOT NULL CHECK (channel IN ('cloud', 'bluetooth')),
  proximity INTEGER NOT NULL,
  state TEXT NOT NULL
    CHECK (state IN ('pending', 'sent', 'succeeded', 'failed', 'timed_out')),
  failReason TEXT,
  createdAt INTEGER NOT NULL,
  finishedAt INTEGER
) STRICT;

CREATE INDEX commandsByVehicle ON commands (vehicleId, createdAt);
CREATE UNIQUE INDEX oneOpenCommandPerVehicle ON commands (vehicleId)
  WHERE state IN ('pending', 'sent');
