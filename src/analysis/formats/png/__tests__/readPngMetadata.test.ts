import { deflateSync } from "node:zlib";

import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildExif, CAMERA_EXIF } from "../../../../../test/builders/buildExif";
import { buildIptc } from "../../../../../test/builders/buildIptc";
import { buildPng, buildPngChunk } from "../../../../../test/builders/buildPng";
import { buildSamsungTrailer } from "../../../../../test/builders/buildSamsungTrailer";
import { buildXmp } from "../../../../../test/builders/buildXmp";
import { encodeUtf8, joinBytes } from "../../../../../test/builders/joinBytes";
import { parseMedia } from "../../../../../test/parseMedia";
import { MAX_METADATA_BLOCK_BYTES } from "../../../limits";

const XMP = buildXmp({ "dc:title": "Café" });

function buildRawProfile(type: string, bytes: Uint8Array) {
  const hexLines = Buffer.from(bytes).toString("hex").replace(/.{72}/g, "$&\n");
  const text = `\n${type}\n${String(bytes.length).padStart(8)}\n${hexLines}\n`;
  return { compressedText: { [`Raw profile type ${type}`]: text } };
}

test("describes the image", async () => {
  const { description } = await parseMedia(buildPng({ width: 30, height: 20 }));

  expect(description).toMatchObject({ format: "png", width: 30, height: 20 });
});

test.each([
  ["tEXt", { text: { Software: "Café" } }],
  ["zTXt", { compressedText: { Software: "Café" } }],
  ["iTXt", { chunks: [buildPngChunk("iTXt", "Software\0\0\0fr\0Logiciel\0", encodeUtf8("Café"))] }],
  [
    "compressed iTXt",
    { chunks: [buildPngChunk("iTXt", "Software\0\x01\0\0\0", deflateSync("Café"))] },
  ],
  ["a chunk after the image data", { textAfterImage: { Software: "Café" } }],
  ["eXIf", { exif: { Software: "Café" } }],
  [
    "a raw EXIF profile",
    buildRawProfile("exif", joinBytes("Exif\0\0", buildExif({ Software: "Café" }))),
  ],
  ["a raw IPTC profile", buildRawProfile("iptc", buildIptc({ OriginatingProgram: "Café" }))],
])("reads the software from %s", async (_, options) => {
  const { fields } = await parseMedia(buildPng(options));

  expect(fields).toMatchObject([{ role: "software", value: "Café" }]);
});

test.each([
  ["iTXt", { xmp: { "dc:title": "Café" } }],
  ["tEXt", { chunks: [buildPngChunk("tEXt", "XML:com.adobe.xmp\0", XMP)] }],
  ["a raw profile", buildRawProfile("xmp", XMP)],
])("reads XMP from %s", async (_, options) => {
  expect((await parseMedia(buildPng(options))).values).toEqual({ "dc:title": "Café" });
});

test("reads a text chunk after IEND", async () => {
  const png = joinBytes(buildPng(), buildPngChunk("tEXt", "Title\0Harbour"));

  expect((await parseMedia(png)).values).toEqual({ Title: "Harbour" });
});

test("reads the Samsung trailer", async () => {
  const png = joinBytes(buildPng(), buildSamsungTrailer({ PEg_Info: "{}" }));

  expect((await parseMedia(png)).values).toEqual({ PEg_Info: "{}" });
});

test("keeps the other chunks if one does not inflate", async () => {
  const png = buildPng({
    chunks: [buildPngChunk("zTXt", "Comment\0\0not zlib")],
    textAfterImage: { Title: "Harbour" },
  });

  expect(await parseMedia(png)).toMatchObject({
    values: { Title: "Harbour" },
    skipped: [{ part: "PNG zTXt", cause: "malformed" }],
  });
});

test("inflates a chunk after one that exceeds the limit", async () => {
  const Comment = " ".repeat(MAX_METADATA_BLOCK_BYTES + 1);

  expect(
    await parseMedia(buildPng({ compressedText: { Comment, Title: "Harbour" } })),
  ).toMatchObject({
    values: { Title: "Harbour" },
    skipped: [{ part: "PNG zTXt", cause: "too_large" }],
  });
});

test("gives a source type in a text chunk its role", async () => {
  const { fields } = await parseMedia(buildPng({ text: { "Digital Source Type": "print" } }));

  expect(fields).toMatchObject([{ role: "sourceType" }]);
});

test("reaches text after many image chunks without reading them", async () => {
  const chunks = new Array(1000).fill(buildPngChunk("IDAT", new Uint8Array(8192)));
  const png = buildPng({ chunks, textAfterImage: { workflow: "x".repeat(30_000) } });

  const { values, bytesRead } = await parseMedia(png);

  expect(values.workflow).toHaveLength(30_000);
  expect(bytesRead).toBeLessThan(png.length / 20);
});

test("returns the manifest store", async () => {
  const { manifestStore } = await parseMedia(buildPng({ manifestStore: joinBytes("store") }));

  expect(manifestStore.parts).toEqual([joinBytes("store")]);
});

test("lists the signature and the chunks as boxes", async () => {
  const { manifestStore } = await parseMedia(buildPng({ manifestStore: joinBytes("store") }));

  expect(await manifestStore.listBoxes()).toMatchObject([
    { name: "PNGh", offset: 0, length: 8 },
    { name: "IHDR", offset: 8, length: 25 },
    { name: "C2PA", offset: 33, length: 17 },
    { name: "IDAT", offset: 50 },
    { name: "IEND", length: 12 },
  ]);
});

test("throws only input errors for corrupt data", async () => {
  const png = buildPng({
    width: 1,
    height: 1,
    text: { Title: "港", Software: "Editor" },
    exif: CAMERA_EXIF,
    manifestStore: joinBytes("store"),
    ...buildRawProfile("iptc", buildIptc({ Credit: "Agency" })),
  });

  await assertThrowsOnlyInputErrors(png, async (bytes) =>
    (await parseMedia(bytes)).manifestStore?.listBoxes(),
  );
});
