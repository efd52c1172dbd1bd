import { readFileSync } from "node:fs";
import { join } from "node:path";

import { fakeDeviceState } from "../../../test/app/fakeDeviceState";
import { openDatabaseAsync } from "../../../test/app/fakeSqlite";
import { failOperations } from "../../../test/app/operations";
import { MIGRATIONS } from "../migrations";
import { SCHEMA_1_CHECKS, SCHEMA_1_FREE_CHECK_IDS } from "./fixtures/schema1Checks";
import { SCHEMA_2_CHECKS, SCHEMA_2_FREE_CHECK_IDS } from "./fixtures/schema2Checks";
import { openRepository } from "./openRepository";

const USER_VERSION_OFFSET = 60;

function readFixture(version) {
  return readFileSync(join(__dirname, `fixtures/schema-${version}.db`));
}

test("the current schema version has a fixture", () => {
  expect(readFixture(MIGRATIONS.length).readUint32BE(USER_VERSION_OFFSET)).toBe(MIGRATIONS.length);
});

test.each([
  [1, SCHEMA_1_CHECKS, SCHEMA_1_FREE_CHECK_IDS],
  [2, SCHEMA_2_CHECKS, SCHEMA_2_FREE_CHECK_IDS],
])("a database of schema version %i opens whole", async (version, expectedChecks, expectedIds) => {
  fakeDeviceState.storage.database = readFixture(version);
  const repository = await openRepository();

  const summaries = await repository.listChecks({ limit: 10 });
  const checks = await Promise.all(summaries.map(({ id }) => repository.getCheck(id)));

  expect(checks).toEqual(expectedChecks);
  expect(await repository.listFreeCheckIds()).toEqual(expectedIds);
});

test("a database of a newer release is refused and left unchanged", async () => {
  const newerFile = readFixture(1);
  newerFile.writeUint32BE(MIGRATIONS.length + 1, USER_VERSION_OFFSET);
  fakeDeviceState.storage.database = Buffer.from(newerFile);
  const repository = await openRepository();

  await expect(repository.deleteAllChecks()).rejects.toThrow("is newer than");

  expect(newerFile.equals(fakeDeviceState.storage.database)).toBe(true);
});

test("the next query repeats a migration that failed", async () => {
  const repository = await openRepository();
  const endFailure = failOperations(/^COMMIT/);
  await expect(repository.listChecks({ limit: 1 })).rejects.toThrow("COMMIT failed");

  endFailure();

  expect(await repository.listChecks({ limit: 1 })).toEqual([]);
});

describe("the migration from version 1", () => {
  const [videoId, documentId] = SCHEMA_1_CHECKS.map(({ id }) => id);
  const REMOVE_FINDINGS = `
    DELETE FROM evidence;
    UPDATE checks SET verdict = 'no_traces', reasonKey = 'no_traces';`;

  /** Runs `sql` on the version 1 fixture, and then opens it. */
  async function openModifiedFixture(sql = "") {
    fakeDeviceState.storage.database = readFixture(1);
    await (await openDatabaseAsync()).execAsync(sql);
    return openRepository();
  }

  test("leaves the file unchanged if it fails", async () => {
    fakeDeviceState.storage.database = readFixture(1);
    const repository = await openRepository();
    failOperations(/^INSERT INTO evidence/);

    await expect(repository.getCheck(videoId)).rejects.toThrow();

    expect(readFixture(1).equals(fakeDeviceState.storage.database)).toBe(true);
  });

  test.each([
    ["夕焼け FINAL", videoId],
    ["canon", videoId],
    ["midjourney", documentId],
  ])("makes a check searchable by %s", async (searchQuery, expectedId) => {
    const repository = await openModifiedFixture();

    expect(await repository.listCheckIds({ searchQuery })).toEqual([expectedId]);
  });

  test("makes No traces with changed content Suspicious", async () => {
    const repository = await openModifiedFixture(REMOVE_FINDINGS);

    expect(await repository.getCheck(videoId)).toMatchObject({
      verdict: "suspicious",
      reasonKey: "credentials_changed",
      evidence: [{ finding: "credentials_changed" }],
    });
  });

  test("withdraws the match and the signer of an invalid signature", async () => {
    const repository = await openModifiedFixture(`${REMOVE_FINDINGS}
      UPDATE checks SET credentials =
        json_set(credentials, '$.signatureStatus', 'invalid', '$.bindingStatus', 'match')`);

    expect(await repository.getCheck(videoId)).toMatchObject({
      reasonKey: "credentials_invalid",
      credentials: {
        bindingStatus: "unchecked",
        signerStatus: "unknown",
        actions: [{ isConfirmed: false }],
      },
    });
  });

  test("ranks changed credentials before other weak evidence", async () => {
    const repository = await openModifiedFixture("UPDATE evidence SET strength = 'weak'");

    const { evidence } = await repository.getCheck(videoId);

    expect(evidence.map(({ finding }) => finding)).toEqual([
      "credentials_changed",
      "ai_declaration",
      "visible_mark",
    ]);
  });

  test("marks a history that has an ingredient as unconfirmed", async () => {
    const repository = await openModifiedFixture(`UPDATE checks SET credentials =
      json_insert(credentials, '$.actions[#]', json_object('action', 'c2pa.opened'))`);

    const { credentials } = await repository.getCheck(videoId);

    expect(credentials.actions[0]).toMatchObject({ action: "c2pa.created", isConfirmed: false });
  });

  test("assigns the credentials of a picture in a PDF to its page", async () => {
    const repository = await openModifiedFixture(`
      UPDATE evidence SET source = 'c2pa';
      UPDATE checks SET credentials =
        (SELECT json_set(max(credentials), '$.bindingStatus', 'unchecked') FROM checks)`);

    const { credentials } = await repository.getCheck(documentId);

    expect(credentials).toMatchObject({ isEmbedded: true, pageNumber: 2 });
  });

  test("marks a value that was cut to 4,000 characters", async () => {
    const repository = await openModifiedFixture(
      `UPDATE evidence SET value = '${"x".repeat(3999)}…'`,
    );

    expect((await repository.getCheck(documentId)).evidence[0].isTruncated).toBe(true);
  });
});
