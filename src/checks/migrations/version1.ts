import type { Connection } from "../Connection";

const SCHEMA = `
  CREATE TABLE checks (
    id TEXT PRIMARY KEY,
    createdAt TEXT NOT NULL,
    fileName TEXT NOT NULL,
    mediaType TEXT NOT NULL,
    verdict TEXT NOT NULL,
    thumbnailPath TEXT,
    format TEXT NOT NULL,
    mimeType TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    width INTEGER,
    height INTEGER,
    durationSec REAL,
    sha256 TEXT NOT NULL,
    source TEXT NOT NULL,
    deepRun INTEGER NOT NULL,
    reasonKey TEXT NOT NULL,
    reasonParams TEXT NOT NULL,
    coverage TEXT NOT NULL,
    credentials TEXT,
    waveform TEXT,
    spectrum BLOB
  );
  CREATE INDEX checksByDate ON checks (createdAt);
  CREATE INDEX checksByVerdict ON checks (verdict, createdAt);
  CREATE INDEX checksBySha256 ON checks (sha256, createdAt);

  CREATE TABLE evidence (
    id TEXT PRIMARY KEY,
    checkId TEXT NOT NULL REFERENCES checks (id) ON DELETE CASCADE,
    "order" INTEGER NOT NULL,
    source TEXT NOT NULL,
    kind TEXT NOT NULL,
    strength TEXT NOT NULL,
    field TEXT NOT NULL,
    value TEXT NOT NULL,
    detectorName TEXT,
    details TEXT NOT NULL
  );
  CREATE INDEX evidenceByCheck ON evidence (checkId, "order");

  -- No foreign key: deleting a check does not refund it.
  CREATE TABLE freeChecks (checkId TEXT PRIMARY KEY);

  -- Has a row from a deletion until the next VACUUM.
  CREATE TABLE pendingVacuum (id INTEGER PRIMARY KEY);
  CREATE TRIGGER requestVacuum AFTER DELETE ON checks
    BEGIN INSERT OR IGNORE INTO pendingVacuum VALUES (1); END;
`;

export function createVersion1(connection: Connection): Promise<void> {
  return connection.execAsync(SCHEMA);
}
