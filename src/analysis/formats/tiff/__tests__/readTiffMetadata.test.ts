import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildTiff, CAMERA_EXIF } from "../../../../../test/builders/buildExif";
import { buildIptc } from "../../../../../test/builders/buildIptc";
import { buildXmp } from "../../../../../test/builders/buildXmp";
import { encodeUint16LE, encodeUint32LE, joinBytes } from "../../../../../test/builders/joinBytes";
import { parseMedia } from "../../../../../test/parseMedia";

const SIZE = { ImageWidth: 30, ImageLength: 20 };
const STORE = joinBytes("manifest store");

test("describes the image", async () => {
  const { description } = await parseMedia(buildTiff(SIZE));

  expect(description).toMatchObject({ format: "tiff", width: 30, height: 20 });
});

test("takes the size of a DNG from its full-resolution SubIFD", async () => {
  const dng = buildTiff({
    ...SIZE,
    DNGVersion: Uint8Array.of(1, 6, 0, 0),
    SubIFDs: { ImageWidth: 4032, ImageLength: 3024 },
  });

  const { description } = await parseMedia(dng);

  expect(description).toMatchObject({ format: "dng", width: 4032, height: 3024 });
});

test("describes a BigTIFF image", async () => {
  const encodeUint64LE = (value: number) => joinBytes(encodeUint32LE(value), encodeUint32LE(0));
  const buildEntry = (tag: number, value: number) =>
    joinBytes(encodeUint16LE(tag), encodeUint16LE(3), encodeUint64LE(1), encodeUint64LE(value));
  const ifd = joinBytes(
    encodeUint64LE(2),
    buildEntry(0x0100, 30),
    buildEntry(0x0101, 20),
    encodeUint64LE(0),
  );

  const { description } = await parseMedia(joinBytes("II+\0\x08\0\0\0", encodeUint64LE(16), ifd));

  expect(description).toMatchObject({ format: "tiff", width: 30, height: 20 });
});

test.each([
  ["Software", { Software: "Editor" }],
  ["xmp:CreatorTool", { XMP: buildXmp({ "xmp:CreatorTool": "Editor" }) }],
  ["OriginatingProgram", { IPTC: buildIptc({ OriginatingProgram: "Editor" }) }],
])("reads %s", async (key, tags) => {
  expect((await parseMedia(buildTiff({ ...SIZE, ...tags }))).values).toEqual({ [key]: "Editor" });
});

test.each([
  ["the only directory", { C2PA: STORE }],
  ["the last directory", { nextIfd: { ...SIZE, nextIfd: { C2PA: STORE } } }],
])("finds the manifest store in %s", async (_, tags) => {
  const { manifestStore } = await parseMedia(buildTiff({ ...SIZE, ...tags }));

  expect(manifestStore.parts).toEqual([STORE]);
});

test("reads a file whose directory chain is cyclic", async () => {
  const tiff = buildTiff({ ...SIZE, Software: "Editor", nextIfd: { ...SIZE, nextIfd: 8 } });

  expect((await parseMedia(tiff)).values).toEqual({ Software: "Editor" });
});

test("describes a CR2 file by the size in its EXIF directory", async () => {
  const ExifIFD = { PixelXDimension: 3000, PixelYDimension: 2000 };
  const cr2 = buildTiff({ ...SIZE, ExifIFD }, "II", "CR\x02\0\0\0\0\0");

  expect((await parseMedia(cr2)).description).toMatchObject({ format: "raw", width: 3000 });
});

test("describes a NEF or ARW file by its sensor data", async () => {
  const SubIFDs = { ImageWidth: 3000, ImageLength: 2000, PhotometricInterpretation: 32803 };

  const { description } = await parseMedia(buildTiff({ ...SIZE, SubIFDs }));

  expect(description).toMatchObject({ format: "raw", width: 3000 });
});

test("ignores the stale EXIF size of a resized TIFF", async () => {
  const ExifIFD = { PixelXDimension: 3000, PixelYDimension: 2000 };

  const { description } = await parseMedia(buildTiff({ ...SIZE, ExifIFD }));

  expect(description).toMatchObject({ format: "tiff", width: 30 });
});

test("throws only input errors for corrupt data", async () => {
  const tiff = buildTiff({ ...SIZE, ...CAMERA_EXIF, SubIFDs: SIZE, nextIfd: { C2PA: STORE } });

  await assertThrowsOnlyInputErrors(tiff, parseMedia);
});
