import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildRiffChunk } from "../../../../../test/builders/buildRiffChunk";
import { buildWebp } from "../../../../../test/builders/buildWebp";
import { buildXmp } from "../../../../../test/builders/buildXmp";
import { encodeUint16LE, encodeUint32LE, joinBytes } from "../../../../../test/builders/joinBytes";
import { parseMedia } from "../../../../../test/parseMedia";

test.each([
  ["an extended", buildWebp({ width: 300, height: 200 })],
  [
    "a lossy",
    buildRiffChunk(
      "RIFF",
      "WEBP",
      buildRiffChunk("VP8 ", "\0\0\0\x9d\x01\x2a", encodeUint16LE(300), encodeUint16LE(200)),
    ),
  ],
  [
    "a lossless",
    buildRiffChunk(
      "RIFF",
      "WEBP",
      buildRiffChunk("VP8L", [0x2f], encodeUint32LE(299 | (199 << 14))),
    ),
  ],
])("describes %s file", async (_, webp) => {
  const { description } = await parseMedia(webp);

  expect(description).toEqual({
    format: "webp",
    mediaType: "image",
    mimeType: "image/webp",
    width: 300,
    height: 200,
  });
});

test("applies the EXIF orientation to the size", async () => {
  const webp = buildWebp({ width: 300, height: 200, exif: { Orientation: 6 } });

  expect((await parseMedia(webp)).description).toMatchObject({ width: 200, height: 300 });
});

test.each([
  ["exif", { Software: "Editor" }],
  ["xmp", { "xmp:CreatorTool": "Painter" }],
])("reads the %s chunk", async (blockName, values) => {
  expect((await parseMedia(buildWebp({ [blockName]: values }))).values).toEqual(values);
});

test("reports an unknown binary chunk by its length", async () => {
  const webp = buildWebp({ chunks: [buildRiffChunk("VNDR", [1, 2, 3])] });

  expect((await parseMedia(webp)).values).toEqual({ VNDR: "3 bytes" });
});

test("lists the chunks with their padding for a box hash", async () => {
  const { manifestStore } = await parseMedia(buildWebp({ manifestStore: joinBytes("store") }));

  expect(await manifestStore.listBoxes()).toEqual([
    { name: "WEBP", offset: 0, length: 12 },
    { name: "VP8X", offset: 12, length: 18 },
    { name: "C2PA", offset: 30, length: 14 },
  ]);
});

test("skips only a malformed EXIF chunk", async () => {
  const webp = buildWebp({
    chunks: [buildRiffChunk("EXIF", "not TIFF")],
    xmp: { "xmp:CreatorTool": "Painter" },
  });

  expect(await parseMedia(webp)).toMatchObject({
    values: { "xmp:CreatorTool": "Painter" },
    skipped: [{ part: "EXIF", cause: "malformed" }],
  });
});

test("reads an XMP chunk whose id is padded with NUL", async () => {
  const xmp = { "xmp:CreatorTool": "Editor" };

  const { values } = await parseMedia(
    buildWebp({ chunks: [buildRiffChunk("XMP\0", buildXmp(xmp))] }),
  );

  expect(values).toEqual(xmp);
});

test("throws only input errors for corrupt data", async () => {
  const webp = buildWebp({ exif: { Software: "Editor" }, manifestStore: joinBytes("store") });

  await assertThrowsOnlyInputErrors(webp, parseMedia);
});
