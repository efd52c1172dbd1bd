import { joinBytes } from "../../../../test/builders/joinBytes";
import { createMemorySource } from "../ByteSource";
import { findInTail } from "../findInTail";

const FILE_SIZE = 40_000;

function buildSource(...signatureOffsets) {
  const bytes = new Uint8Array(FILE_SIZE);
  for (const offset of signatureOffsets) bytes.set(joinBytes("MARK"), offset);
  return createMemorySource(bytes);
}

test.each([
  ["at the start of the file", 0],
  ["across two read windows", FILE_SIZE - 8 * 1024 - 2],
  ["at the end of the file", FILE_SIZE - 4],
])("finds a signature %s", async (_, offset) => {
  expect(await findInTail(buildSource(offset), FILE_SIZE, "MARK", () => true)).toBe(offset);
});

test("returns the last signature that the predicate accepts", async () => {
  const source = buildSource(100, 200, 300);

  expect(await findInTail(source, FILE_SIZE, "MARK", (_, offset) => offset < 300)).toBe(200);
});

test("ignores a signature before the tail", async () => {
  expect(await findInTail(buildSource(100), 1000, "MARK", () => true)).toBeNull();
});
