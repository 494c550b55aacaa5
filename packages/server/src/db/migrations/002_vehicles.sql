-- A control module as it left the factory. It outlives every owner.
CREATE TABLE modules (
  deviceId TEXT PRIMARY KEY,
  vin TEXT NOT NULL UNIQUE,
  bindingCodeHash TEXT NOT NULL,
  deviceTokenHash TEXT NOT NULL UNIQUE,
  btMac TEXT NOT NULL,
  btKeyCipher TEXT NOT NULL,
  model TEXT NOT NULL,
  keyEpoch INTEGER NOT NULL DEFAULT 1,
  settingsVersion INTEGER NOT NULL DEFAULT 1,
  appliedSettingsVersion INTEGER NOT NULL DEFAULT 0,
  -- When its last owner gave it up, or 0.
  unboundAt INTEGER NOT NULL DEFAULT 0
) STRICT, WITHOUT ROWID;

-- One ownership of a module. Unbinding deletes the row and all that hangs on it.
CREATE TABLE vehicles (
  id TEXT PRIMARY KEY,
  deviceId TEXT NOT NULL UNIQUE REFERENCES modules,
  nickname TEXT NOT NULL,
  lostMode INTEGER NOT NULL DEFAULT 0,
  alarmSensitivity TEXT NOT NULL DEFAULT 'medium'
    CHECK (alarmSensitivity IN ('low', 'medium', 'high')),
  -- JSON: what the steps of ingest remember between statuses.
  ruleMemory TEXT NOT NULL DEFAULT '{}',
  createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE memberships (
  vehicleId TEXT NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  userId TEXT NOT NULL REFERENCES users,
  role TEXT NOT NULL CHECK (role IN ('owner', 'rider')),
  proximityUnlock INTEGER NOT NULL DEFAULT 0,
  createdAt INTEGER NOT NULL,
  PRIMARY KEY (vehicleId, userId)
) STRICT;

CREATE INDEX membershipsByUser ON memberships (userId, createdAt);
CREATE UNIQUE INDEX oneOwnerPerVehicle ON memberships (vehicleId)
  WHERE role = 'owner';
