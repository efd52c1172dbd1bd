import { readFileSync } from "node:fs";
import { join } from "node:path";

import { failOperations } from "../../../test/app/operations";
import { phone } from "../../../test/app/phone";
import { MIGRATIONS } from "../migrations";
import { SCHEMA_1_CHECKS, SCHEMA_1_FREE_CHECK_IDS } from "./fixtures/schema1Checks";
import { openRepository } from "./openRepository";

const USER_VERSION_OFFSET = 60;

function readFixture(version) {
  return readFileSync(join(__dirname, `fixtures/schema-${version}.db`));
}

test("the current schema version has a fixture", () => {
  expect(readFixture(MIGRATIONS.length).readUint32BE(USER_VERSION_OFFSET)).toBe(MIGRATIONS.length);
});

test("a database of schema version 1 opens whole", async () => {
  phone.storage.database = readFixture(1);
  const repository = await openRepository();

  const summaries = await repository.listChecks({ limit: 10 });
  const checks = await Promise.all(summaries.map(({ id }) => repository.getCheck(id)));

  expect(checks).toEqual(SCHEMA_1_CHECKS);
  expect(await repository.listFreeCheckIds()).toEqual(SCHEMA_1_FREE_CHECK_IDS);
});

test("a database of a newer release is refused and left unchanged", async () => {
  const newerFile = readFixture(1);
  newerFile.writeUint32BE(MIGRATIONS.length + 1, USER_VERSION_OFFSET);
  phone.storage.database = Buffer.from(newerFile);
  const repository = await openRepository();

  await expect(repository.deleteAllChecks()).rejects.toThrow("is newer than");

  expect(newerFile.equals(phone.storage.database)).toBe(true);
});

test("the next query repeats a migration that failed", async () => {
  const repository = await openRepository();
  const endFailure = failOperations(/^COMMIT/);
  await expect(repository.listChecks({ limit: 1 })).rejects.toThrow("COMMIT failed");

  endFailure();

  expect(await repository.listChecks({ limit: 1 })).toEqual([]);
});
