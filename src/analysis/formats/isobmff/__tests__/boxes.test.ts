import { buildBox } from "../../../../../test/builders/buildBox";
import { encodeUint32BE, joinBytes } from "../../../../../test/builders/joinBytes";
import { createMemorySource } from "../../../bytes/ByteSource";
import { FormatError } from "../../../errors";
import { MAX_ENTRY_COUNT } from "../../../limits";
import { listBoxHeaders, parseBoxes } from "../boxes";

function listFileBoxes(bytes) {
  return listBoxHeaders(createMemorySource(bytes), 0, bytes.length);
}

test("reads a 64-bit size", async () => {
  const boxes = await listFileBoxes(
    joinBytes(encodeUint32BE(1), "mdat", encodeUint32BE(0), encodeUint32BE(20), "data"),
  );

  expect(boxes).toMatchObject([{ type: "mdat", offset: 0, dataOffset: 16, endOffset: 20 }]);
});

test.each([
  ["a size of 0", 0],
  ["a size past the end", 1000],
])("ends a box with %s at the end of the file", async (_, size) => {
  expect(await listFileBoxes(joinBytes(encodeUint32BE(size), "mdat", "data"))).toMatchObject([
    { endOffset: 12 },
  ]);
});

test("stops at trailing bytes that are no box", async () => {
  const boxes = await listFileBoxes(joinBytes(buildBox("free"), encodeUint32BE(4), "trailer"));

  expect(boxes).toMatchObject([{ type: "free" }]);
});

test("ignores a list terminator in memory", () => {
  const boxes = parseBoxes(joinBytes(buildBox("name", "text"), encodeUint32BE(0)));

  expect(boxes).toEqual([{ type: "name", data: joinBytes("text") }]);
});

test.each([4, 1000])("rejects a box of size %i in memory", (size) => {
  expect(() => parseBoxes(joinBytes(encodeUint32BE(size), "name", "text"))).toThrow(FormatError);
});

test("rejects more boxes than the entry limit", () => {
  const bytes = joinBytes("\0\0\0\x08free".repeat(MAX_ENTRY_COUNT + 1));

  expect(() => parseBoxes(bytes)).toThrow(FormatError);
});
