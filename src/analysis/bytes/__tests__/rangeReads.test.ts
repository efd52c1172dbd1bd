import { joinBytes } from "../../../../test/builders/joinBytes";
import { FormatError } from "../../errors";
import { MAX_METADATA_BLOCK_BYTES } from "../../limits";
import { createMemorySource } from "../ByteSource";
import { findInTail, readMetadataBlock } from "../rangeReads";

const FILE_SIZE = 40_000;

function buildSource(...signatureOffsets) {
  const bytes = new Uint8Array(FILE_SIZE);
  for (const offset of signatureOffsets) bytes.set(joinBytes("MARK"), offset);
  return createMemorySource(bytes);
}

test("rejects a block that extends past the file", async () => {
  const source = createMemorySource(new Uint8Array(10));

  await expect(readMetadataBlock(source, { offset: 4, length: 7 })).rejects.toThrow(FormatError);
});

test("rejects a block over the limit without reading it", async () => {
  const source = { size: 2 * MAX_METADATA_BLOCK_BYTES, readRange: jest.fn() };
  const range = { offset: 0, length: MAX_METADATA_BLOCK_BYTES + 1 };

  await expect(readMetadataBlock(source, range)).rejects.toThrow(FormatError);
  expect(source.readRange).not.toHaveBeenCalled();
});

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
