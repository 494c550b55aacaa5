-- A trip belongs to its rider, and outlives the vehicle's binding.
CREATE TABLE trips (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  userId TEXT NOT NULL REFERENCES users,
  vehicleId TEXT REFERENCES vehicles ON DELETE SET NULL,
  vehicleName TEXT NOT NULL,
  startAt INTEGER NOT NULL,
  endAt INTEGER NOT NULL,
  distanceM INTEGER NOT NULL CHECK (distanceM > 0),
  startLat REAL,
  startLng REAL,
  endLat REAL,
  endLng REAL
) STRICT;

-- The last two columns let totals be summed from the index alone.
CREATE INDEX tripsByUser ON trips (userId, startAt, seq, endAt, distanceM);
CREATE INDEX tripsByVehicle ON trips (vehicleId, startAt);
