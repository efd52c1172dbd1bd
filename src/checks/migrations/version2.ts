import { insertRow, type Connection } from "../Connection";
import { buildSearchText } from "../searchText";

// The shapes here are those of versions 1 and 2. They do not follow the engine's types.

interface Version1Credentials {
  signatureStatus: "valid" | "invalid" | "unchecked";
  bindingStatus: "match" | "mismatch" | "unchecked";
  actions: { action: string }[];
}

interface SignedCheckRow {
  id: string;
  mediaType: string;
  credentials: string;
  /** The first page whose picture gave C2PA evidence, or 0 if the file's own manifest gave some. */
  manifestPageNumber: number | null;
}

const SCHEMA_CHANGES = `
  ALTER TABLE checks ADD COLUMN note TEXT;
  ALTER TABLE checks ADD COLUMN nameSearchText TEXT NOT NULL DEFAULT '';
  ALTER TABLE checks ADD COLUMN noteSearchText TEXT NOT NULL DEFAULT '';
  ALTER TABLE checks ADD COLUMN jsonVersion INTEGER NOT NULL DEFAULT 1;
  ALTER TABLE checks ADD COLUMN previewDetails TEXT;

  -- A search and the counts read only these indexes, and not the much larger rows.
  DROP INDEX checksByDate;
  DROP INDEX checksByVerdict;
  CREATE INDEX checksByDate ON checks (createdAt, id, nameSearchText, noteSearchText);
  CREATE INDEX checksByVerdict ON checks (verdict, createdAt, id, nameSearchText, noteSearchText);

  -- Has a row from a check's deletion until its thumbnail files are deleted.
  CREATE TABLE deletedChecks (checkId TEXT PRIMARY KEY);
  CREATE TRIGGER recordDeletion AFTER DELETE ON checks
    BEGIN INSERT OR IGNORE INTO deletedChecks VALUES (old.id); END;

  CREATE TRIGGER requestVacuumForNote AFTER UPDATE OF note ON checks WHEN old.note IS NOT NULL
    BEGIN INSERT OR IGNORE INTO pendingVacuum VALUES (1); END;

  -- The files of the open batch. No foreign key: a row is written before its check exists.
  CREATE TABLE batchFiles (
    jobId TEXT PRIMARY KEY NOT NULL,
    fileName TEXT NOT NULL,
    checkId TEXT NOT NULL,
    errorCode TEXT
  );

  UPDATE evidence SET field = 'Pixels › visible mark' WHERE field = 'visible_watermark';

  UPDATE checks SET
    jsonVersion = 2,
    reasonParams = json_remove(reasonParams, '$.isUnconfirmed'),
    coverage = json_set(json_remove(coverage, '$.malformedBlocks'), '$.skipped', json((
      SELECT json_group_array(json_object('part', value, 'cause', 'malformed'))
      FROM json_each(checks.coverage, '$.malformedBlocks')
    )));
`;

/** Version 1 cut a value to 4,000 UTF-16 code units, or one fewer at a surrogate pair. */
const MIN_TRUNCATED_LENGTH = 3999;

const UNSIGNED_STATUSES = { bindingStatus: "unchecked", signerStatus: "unknown", signedAt: null };

const INGREDIENT_ACTIONS = ["c2pa.opened", "c2pa.placed"];

const CREDENTIALS_FAILURES = {
  credentials_invalid: { field: "C2PA › claim signature", value: "invalid" },
  credentials_changed: { field: "C2PA › hard binding", value: "mismatch" },
};

export async function migrateToVersion2(connection: Connection): Promise<void> {
  await connection.execAsync(SCHEMA_CHANGES);
  await fillSearchText(connection);
  await markTruncatedValues(connection);

  const signedChecks = await connection.getAllAsync<SignedCheckRow>(
    `SELECT id, mediaType, credentials,
       (SELECT min(coalesce(details ->> 'pageNumber', 0)) FROM evidence
        WHERE checkId = checks.id AND evidence.source = 'c2pa') AS manifestPageNumber
     FROM checks WHERE credentials IS NOT NULL`,
    [],
  );
  for (const row of signedChecks) await correctCredentials(connection, row);
}

async function fillSearchText(connection: Connection): Promise<void> {
  const rows = await connection.getAllAsync<{ id: string; names: string }>(
    `SELECT id, json_array(
       fileName,
       (SELECT group_concat(detectorName, ' ') FROM evidence
        WHERE checkId = checks.id AND evidence.source != 'dimensions'),
       coverage ->> 'cameraName', coverage ->> 'softwareName', credentials ->> 'signerName'
     ) AS names FROM checks`,
    [],
  );
  const searchTexts = rows.map(({ id, names }) => [id, buildSearchText(JSON.parse(names))]);
  await connection.runAsync(
    `UPDATE checks SET nameSearchText = entry.value
     FROM json_each(?) AS entry WHERE checks.id = entry.key`,
    [JSON.stringify(Object.fromEntries(searchTexts))],
  );
}

async function markTruncatedValues(connection: Connection): Promise<void> {
  const rows = await connection.getAllAsync<{ id: string; value: string }>(
    "SELECT id, value FROM evidence WHERE value LIKE '%…'",
    [],
  );
  const ids = rows.filter(({ value }) => value.length >= MIN_TRUNCATED_LENGTH).map(({ id }) => id);
  await connection.runAsync(
    `UPDATE evidence SET details = json_set(details, '$.isTruncated', json('true'))
     WHERE id IN (SELECT entry.value FROM json_each(?) AS entry)`,
    [JSON.stringify(ids)],
  );
}

/** Version 1 reported an unsigned hash as a match, and a PDF picture's signer as the document's. */
async function correctCredentials(connection: Connection, row: SignedCheckRow): Promise<void> {
  const stored: Version1Credentials = JSON.parse(row.credentials);
  const isSignatureValid = stored.signatureStatus === "valid";
  // Version 1 verified no ingredient, and did not record which manifest states an action.
  const hasIngredients = stored.actions.some(({ action }) => INGREDIENT_ACTIONS.includes(action));
  const isConfirmed = isSignatureValid && !hasIngredients;
  const isEmbedded =
    row.mediaType === "pdf" && stored.bindingStatus === "unchecked" && !!row.manifestPageNumber;

  const credentials = {
    ...stored,
    ...(!isSignatureValid && UNSIGNED_STATUSES),
    actions: stored.actions.map((action) => ({ ...action, isConfirmed })),
    ...(isEmbedded && { isEmbedded, pageNumber: row.manifestPageNumber }),
  };
  await connection.runAsync("UPDATE checks SET credentials = ? WHERE id = ?", [
    JSON.stringify(credentials),
    row.id,
  ]);

  if (isEmbedded) return;
  if (credentials.signatureStatus === "invalid") {
    await addCredentialsEvidence(connection, row.id, "credentials_invalid");
  } else if (credentials.bindingStatus === "mismatch") {
    await addCredentialsEvidence(connection, row.id, "credentials_changed");
  }
}

/** Inserts the item before the other weak items. As the first item, it gives the verdict. */
async function addCredentialsEvidence(
  connection: Connection,
  checkId: string,
  finding: keyof typeof CREDENTIALS_FAILURES,
): Promise<void> {
  const strongerRows = await connection.getAllAsync(
    "SELECT id FROM evidence WHERE checkId = ? AND strength != 'weak'",
    [checkId],
  );
  const order = strongerRows.length;
  await connection.runAsync(
    `UPDATE evidence SET "order" = "order" + 1 WHERE checkId = ? AND "order" >= ?`,
    [checkId, order],
  );
  await insertRow(connection, "evidence", {
    id: `${checkId}:${finding}`,
    checkId,
    order,
    source: "c2pa",
    kind: "indication",
    strength: "weak",
    ...CREDENTIALS_FAILURES[finding],
    details: JSON.stringify({ finding }),
  });
  if (order === 0) {
    await connection.runAsync(
      "UPDATE checks SET verdict = 'suspicious', reasonKey = ? WHERE id = ?",
      [finding, checkId],
    );
  }
}
