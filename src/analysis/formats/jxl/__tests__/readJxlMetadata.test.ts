import { brotliCompressSync, constants } from "node:zlib";

import { analyzeBytes } from "../../../../../test/analyzeBytes";
import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildBox } from "../../../../../test/builders/buildBox";
import { buildJxl, buildJxlCodestream } from "../../../../../test/builders/buildJxl";
import { buildSignedFile } from "../../../../../test/builders/buildSignedFile";
import { parseMedia } from "../../../../../test/parseMedia";
import { MAX_METADATA_BLOCK_BYTES } from "../../../limits";

const METADATA = { exif: { Make: "Canon" }, xmp: { "xmp:CreatorTool": "Editor" } };

test.each([
  ["a bare codestream", buildJxlCodestream],
  ["a container", buildJxl],
])("describes %s", async (_, buildFile) => {
  expect(await parseMedia(buildFile())).toMatchObject({
    description: { format: "jxl", mediaType: "image", width: 200, height: 151 },
    isIncomplete: false,
  });
});

test("applies the orientation of the codestream", async () => {
  const { description } = await parseMedia(buildJxl({ orientation: 6 }));

  expect(description).toMatchObject({ width: 151, height: 200 });
});

test.each([
  ["plain", false],
  ["Brotli-compressed", true],
])("reads %s EXIF and XMP boxes", async (_, isCompressed) => {
  const { values } = await parseMedia(buildJxl({ ...METADATA, isCompressed }));

  expect(values).toEqual({ Make: "Canon", "xmp:CreatorTool": "Editor" });
});

test("skips a box that decompresses past the limit", async () => {
  const params = { [constants.BROTLI_PARAM_QUALITY]: 1 };
  const stream = brotliCompressSync(Buffer.alloc(MAX_METADATA_BLOCK_BYTES + 1, " "), { params });

  const { skipped } = await parseMedia(buildJxl({ boxes: [buildBox("brob", "xml ", stream)] }));

  expect(skipped).toEqual([{ part: "XMP", cause: "too_large" }]);
});

test("validates the manifest store of a signed file", async () => {
  const jxl = buildSignedFile((manifestStore) => buildJxl({ manifestStore }));

  const { credentials } = await analyzeBytes(jxl);

  expect(credentials).toMatchObject({ signatureStatus: "valid", bindingStatus: "match" });
});

test("throws only input errors for corrupt data", async () => {
  await assertThrowsOnlyInputErrors(buildJxl({ exif: METADATA.exif }), parseMedia);
});
