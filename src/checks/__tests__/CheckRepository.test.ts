import { openDatabaseAsync, selectStoredRows } from "../../../test/app/fakeSqlite";
import { INJECTION_PAYLOAD } from "../../../test/app/inputs";
import { buildCheck, buildEvidence } from "../../../test/builders/buildCheck";
import { summarizeCheck } from "../Check";
import { CheckRepository } from "../CheckRepository";
import { createDatabase } from "../Database";
import { openRepository } from "./openRepository";

const CHECKS = [
  buildCheck({ id: "second", createdAt: "2027-01-02T00:00:00.000Z", verdict: "suspicious" }),
  buildCheck({ id: "third", createdAt: "2027-01-03T00:00:00.000Z", sha256: "cd".repeat(32) }),
  buildCheck({ id: "first", createdAt: "2027-01-01T00:00:00.000Z" }),
];

test("lists the newest checks first, up to the limit", async () => {
  const repository = await openRepository(CHECKS);

  const checks = await repository.listChecks({ limit: 2 });

  expect(checks).toMatchObject([{ id: "third" }, { id: "second" }]);
});

test("applies the verdict filter before the limit", async () => {
  const repository = await openRepository(CHECKS);

  const checks = await repository.listChecks({ limit: 2, verdict: "ai_generated" });

  expect(checks).toMatchObject([{ id: "third" }, { id: "first" }]);
});

test("finds the latest check of a SHA-256", async () => {
  const repository = await openRepository(CHECKS);

  expect(await repository.findLatestCheck(CHECKS[0].sha256)).toMatchObject({ id: "second" });
});

test("saving a check again replaces its evidence", async () => {
  const check = buildCheck({ evidence: [buildEvidence(), buildEvidence()] });
  const replacement = { ...check, evidence: [buildEvidence({ value: "Ideogram" })] };

  const repository = await openRepository([check, replacement]);

  expect(await repository.getCheck(check.id)).toEqual(replacement);
});

test("stores SQL in a file name or value as text", async () => {
  const evidence = [buildEvidence({ field: INJECTION_PAYLOAD, value: INJECTION_PAYLOAD })];
  const check = buildCheck({ fileName: INJECTION_PAYLOAD, evidence });

  const repository = await openRepository([check]);

  expect(await repository.getCheck(check.id)).toEqual(check);
});

test("keeps the text that follows a NUL character", async () => {
  const check = buildCheck({ evidence: [buildEvidence({ value: "a cat\0Steps: 20" })] });

  const repository = await openRepository([check]);

  expect((await repository.getCheck(check.id)).evidence[0].value).toBe("a cat\ufffdSteps: 20");
});

test("a save that fills the database stores nothing, and a smaller one then succeeds", async () => {
  await openRepository([buildCheck({ id: "earlier" })]);
  const connection = await openDatabaseAsync();
  // SQLite raises this limit to the current size of the file.
  await connection.execAsync("PRAGMA max_page_count = 1");
  const repository = new CheckRepository(createDatabase(async () => connection));
  const largeCheck = buildCheck({ evidence: [buildEvidence({ value: "x".repeat(50_000) })] });

  await expect(repository.saveCheck(largeCheck, { isFreeCheck: true })).rejects.toThrow();
  await repository.saveCheck(buildCheck({ id: "later" }), { isFreeCheck: true });

  expect(await selectStoredRows("SELECT id FROM checks")).toEqual([
    { id: "earlier" },
    { id: "later" },
  ]);
  expect(await repository.listFreeCheckIds()).toEqual(["later"]);
});

test("a cursor continues among checks that have the same time", async () => {
  const createdAt = "2027-01-05T00:00:00.000Z";
  const simultaneousChecks = ["a", "b", "c"].map((id) => buildCheck({ id, createdAt }));
  const repository = await openRepository([...CHECKS, ...simultaneousChecks]);

  const page = await repository.listChecks({ limit: 2, cursor: { createdAt, id: "b" } });

  expect(page).toMatchObject([{ id: "a" }, { id: "third" }]);
});

test.each([
  ["with evidence", [buildEvidence(), buildEvidence({ detectorName: "Ideogram" })]],
  ["without evidence", []],
])("lists a check %s as summarizeCheck does", async (_, evidence) => {
  const check = buildCheck({ evidence, note: "From the seller" });
  const repository = await openRepository([check]);

  expect(await repository.listChecks({ limit: 5 })).toEqual([summarizeCheck(check)]);
});

test("counts the checks of each verdict", async () => {
  const repository = await openRepository(CHECKS);

  const counts = await repository.countChecksByVerdict();

  expect(counts).toEqual({ ai_generated: 2, likely_ai: 0, suspicious: 1, no_traces: 0 });
});

test("replacing a check keeps a note that was saved after the check was read", async () => {
  const [check] = CHECKS;
  const repository = await openRepository([check]);
  await repository.saveNote(check.id, "From the seller");

  await repository.saveCheck(check, { isFreeCheck: false });

  expect((await repository.getCheck(check.id)).note).toBe("From the seller");
});

test("does not store a property that is not a column", async () => {
  const [check] = CHECKS;

  const repository = await openRepository([{ ...check, bytesRead: 512 }]);

  expect(await repository.getCheck(check.id)).toEqual(check);
});

test("refuses a row with another version of the JSON columns", async () => {
  await openRepository(CHECKS);
  await (await openDatabaseAsync()).execAsync("UPDATE checks SET jsonVersion = 99");

  const repository = await openRepository();

  await expect(repository.getCheck("first")).rejects.toThrow("jsonVersion 99");
});
