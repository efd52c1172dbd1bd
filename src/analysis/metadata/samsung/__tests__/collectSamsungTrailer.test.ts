import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildSamsungTrailer } from "../../../../../test/builders/buildSamsungTrailer";
import { joinBytes } from "../../../../../test/builders/joinBytes";
import { createMemorySource } from "../../../bytes/ByteSource";
import { MetadataCollector } from "../../MetadataCollector";
import { collectSamsungTrailer } from "../collectSamsungTrailer";

const EDIT_DATA = '{"genAIType":1}';
const TRAILER = buildSamsungTrailer({
  Depth_Map: [1, 2, 0xff],
  PhotoEditor_Re_Edit_Data: EDIT_DATA,
});

async function readFields(bytes: Uint8Array) {
  const collector = new MetadataCollector();
  await collectSamsungTrailer(createMemorySource(bytes), collector);
  return collector.fields;
}

test("reads the text entries and omits the binary ones", async () => {
  const fields = await readFields(joinBytes("image data", TRAILER));

  expect(fields).toMatchObject([{ key: "PhotoEditor_Re_Edit_Data", value: EDIT_DATA }]);
});

test("reads JSON after a binary header", async () => {
  const trailer = buildSamsungTrailer({ PEg_Info: joinBytes([1, 0, 0, 0], EDIT_DATA) });

  expect(await readFields(trailer)).toMatchObject([{ value: EDIT_DATA }]);
});

test("reads a long text entry", async () => {
  const editData = JSON.stringify({ mask: "0".repeat(100_000), genAIType: 1 });

  expect(await readFields(buildSamsungTrailer({ PEg_Info: editData }))).toMatchObject([
    { value: editData },
  ]);
});

test("returns no field for a file without a trailer", async () => {
  expect(await readFields(joinBytes("image data"))).toEqual([]);
});

test("throws only input errors for corrupt data", async () => {
  await assertThrowsOnlyInputErrors(TRAILER, readFields);
});
