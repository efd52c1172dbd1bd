import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildBox } from "../../../../../test/builders/buildBox";
import { buildExif } from "../../../../../test/builders/buildExif";
import { buildHeif } from "../../../../../test/builders/buildHeif";
import { encodeUint32BE, joinBytes } from "../../../../../test/builders/joinBytes";
import { parseMedia } from "../../../../../test/parseMedia";

const XMP = { "xmp:CreatorTool": "Painter" };

test.each([
  ["heic", ["heic", "mif1"]],
  ["avif", ["avif", "mif1"]],
  ["avif", ["mif1", "avif"]],
])("describes the primary item as %s for the brands %j", async (format, brands) => {
  const { description } = await parseMedia(buildHeif({ brands, width: 300, height: 200 }));

  expect(description).toEqual({
    format,
    mediaType: "image",
    mimeType: `image/${format}`,
    width: 300,
    height: 200,
  });
});

test("reads a file with an ftyp box of 52 bytes", async () => {
  const brands = ["heic", "mif1", "MiHB", "MiHA", "heix", "MiHE", "MiPr", "miaf", "heic", "tmap"];

  const media = await parseMedia(buildHeif({ brands, xmp: XMP }));

  expect(media).toMatchObject({ description: { format: "heic" }, values: XMP });
});

test.each([
  ["a rotation of 270 degrees", buildBox("irot", [3]), { width: 200, height: 300 }],
  ["a rotation of 180 degrees", buildBox("irot", [2]), { width: 300, height: 200 }],
  [
    "a clean aperture",
    buildBox("clap", [299, 1, 398, 2].flatMap(encodeUint32BE)),
    { width: 299, height: 199 },
  ],
])("applies %s to the size", async (_, property, expectedSize) => {
  const { description } = await parseMedia(
    buildHeif({ width: 300, height: 200, properties: [property] }),
  );

  expect(description).toMatchObject(expectedSize);
});

test.each(["mdat", "idat"])("reads EXIF and XMP items in %s", async (itemContainer) => {
  const { values } = await parseMedia(
    buildHeif({ itemContainer, exif: { Software: "Editor" }, xmp: XMP }),
  );

  expect(values).toEqual({ Software: "Editor", ...XMP });
});

test("reads an EXIF item that lacks the TIFF header offset", async () => {
  const heif = buildHeif({ items: [{ type: "Exif", data: buildExif({ Software: "Editor" }) }] });

  expect((await parseMedia(heif)).values).toEqual({ Software: "Editor" });
});

test("skips only a malformed item", async () => {
  const heif = buildHeif({ items: [{ type: "Exif", data: joinBytes("not TIFF") }], xmp: XMP });

  expect(await parseMedia(heif)).toMatchObject({
    values: XMP,
    skipped: [{ part: "EXIF", cause: "malformed" }],
  });
});

test("throws only input errors for corrupt data", async () => {
  const heif = buildHeif({
    exif: { Software: "Editor" },
    manifestStore: buildBox("jumb", "store"),
  });

  await assertThrowsOnlyInputErrors(heif, parseMedia);
});
