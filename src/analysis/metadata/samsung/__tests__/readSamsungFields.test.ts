import { assertSurvivesCorruption } from "../../../../../test/assertSurvivesCorruption";
import { buildSamsungTrailer } from "../../../../../test/builders/buildSamsungTrailer";
import { joinBytes } from "../../../../../test/builders/joinBytes";
import { createMemorySource } from "../../../bytes/ByteSource";
import { readSamsungFields } from "../readSamsungFields";

const EDIT_DATA = '{"genAIType":1}';
const TRAILER = buildSamsungTrailer({
  Depth_Map: [1, 2, 0xff],
  PhotoEditor_Re_Edit_Data: EDIT_DATA,
});

function readFields(bytes: Uint8Array) {
  return readSamsungFields(createMemorySource(bytes));
}

test("reads the text entries and omits the binary ones", async () => {
  const fields = await readFields(joinBytes("image data", TRAILER));

  expect(fields).toMatchObject([{ key: "PhotoEditor_Re_Edit_Data", value: EDIT_DATA }]);
});

test("reads JSON after a binary header", async () => {
  const trailer = buildSamsungTrailer({ PEg_Info: joinBytes([1, 0, 0, 0], EDIT_DATA) });

  expect(await readFields(trailer)).toMatchObject([{ value: EDIT_DATA }]);
});

test("returns no field for a file without a trailer", async () => {
  expect(await readFields(joinBytes("image data"))).toEqual([]);
});

test("survives corruption", async () => {
  await assertSurvivesCorruption(TRAILER, readFields);
});
