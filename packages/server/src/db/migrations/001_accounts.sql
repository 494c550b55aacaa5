-- Times are epoch milliseconds in every table.

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  phone TEXT UNIQUE,
  email TEXT UNIQUE,
  displayName TEXT NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE sessions (
  tokenHash TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  expiresAt INTEGER NOT NULL
) STRICT;

CREATE INDEX sessionsByUser ON sessions (userId);

-- The code last sent to each contact.
CREATE TABLE signInCodes (
  contact TEXT PRIMARY KEY,
  codeHash TEXT NOT NULL,
  triesLeft INTEGER NOT NULL,
  expiresAt INTEGER NOT NULL
) STRICT;

-- Codes sent and codes guessed wrong, for as long as each counts toward a limit.
CREATE TABLE attempts (
  id INTEGER PRIMARY KEY,
  kind TEXT NOT NULL,
  subject TEXT NOT NULL,
  expiresAt INTEGER NOT NULL
) STRICT;

CREATE INDEX attemptsBySubject ON attempts (kind, subject, expiresAt);

-- One row, which tells the SECRET_KEY that this database was written with.
CREATE TABLE keyFingerprint (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  fingerprint TEXT NOT NULL
) STRICT;
