CREATE TABLE alerts (
  -- Never reused, since each phone resumes from the last one it acknowledged.
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  vehicleId TEXT NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  type TEXT NOT NULL,
  fenceName TEXT,
  lat REAL,
  lng REAL,
  at INTEGER NOT NULL
) STRICT;

CREATE INDEX alertsByVehicle ON alerts (vehicleId, at);

CREATE TABLE unreadAlerts (
  userId TEXT NOT NULL,
  alertSeq INTEGER NOT NULL,
  vehicleId TEXT NOT NULL,
  PRIMARY KEY (userId, alertSeq),
  FOREIGN KEY (vehicleId, userId) REFERENCES memberships ON DELETE CASCADE
) STRICT, WITHOUT ROWID;

CREATE INDEX unreadAlertsByMembership ON unreadAlerts (vehicleId, userId);

-- A push hangs on its unread mark: reading the alert, or leaving the vehicle,
-- withdraws it.
CREATE TABLE pushes (
  userId TEXT NOT NULL,
  alertSeq INTEGER NOT NULL,
  queuedAt INTEGER NOT NULL,
  -- A theft alert that has yet to reach the person.
  needsFallback INTEGER NOT NULL,
  PRIMARY KEY (userId, alertSeq),
  FOREIGN KEY (userId, alertSeq) REFERENCES unreadAlerts ON DELETE CASCADE
) STRICT, WITHOUT ROWID;

CREATE INDEX pushesNeedingFallback ON pushes (queuedAt) WHERE needsFallback;

-- One for each signed-in phone.
CREATE TABLE pushTokens (
  sessionHash TEXT PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  tokenHash TEXT NOT NULL UNIQUE,
  userId TEXT NOT NULL,
  platform TEXT NOT NULL,
  acknowledgedSeq INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;

CREATE INDEX pushTokensByUser ON pushTokens (userId);

-- Until when a member gets no further SMS or e-mail about a vehicle.
CREATE TABLE fallbackPauses (
  vehicleId TEXT NOT NULL,
  userId TEXT NOT NULL,
  until INTEGER NOT NULL,
  PRIMARY KEY (vehicleId, userId),
  FOREIGN KEY (vehicleId, userId) REFERENCES memberships ON DELETE CASCADE
) STRICT, WITHOUT ROWID;

CREATE TABLE mutedAlertTypes (
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  type TEXT NOT NULL,
  PRIMARY KEY (userId, type)
) STRICT, WITHOUT ROWID;
