import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildExif, CAMERA_EXIF } from "../../../../../test/builders/buildExif";
import { buildJpeg, buildJpegSegment } from "../../../../../test/builders/buildJpeg";
import { buildSamsungTrailer } from "../../../../../test/builders/buildSamsungTrailer";
import { buildXmp } from "../../../../../test/builders/buildXmp";
import { encodeUint32BE, joinBytes } from "../../../../../test/builders/joinBytes";
import { parseMedia } from "../../../../../test/parseMedia";

function buildExtendedXmpSegment(packet: Uint8Array, startOffset: number, endOffset?: number) {
  const header = joinBytes(
    "http://ns.adobe.com/xmp/extension/\0",
    "0".repeat(32),
    encodeUint32BE(packet.length),
  );
  return buildJpegSegment(
    "APP1",
    header,
    encodeUint32BE(startOffset),
    packet.subarray(startOffset, endOffset),
  );
}

test("describes the image", async () => {
  const { description } = await parseMedia(buildJpeg({ width: 640, height: 480 }));

  expect(description).toEqual({
    format: "jpeg",
    mediaType: "image",
    mimeType: "image/jpeg",
    width: 640,
    height: 480,
  });
});

test("transposes the size of a rotated photo", async () => {
  const jpeg = buildJpeg({ width: 640, height: 480, exif: { Orientation: 6 } });

  expect((await parseMedia(jpeg)).description).toMatchObject({ width: 480, height: 640 });
});

test.each([
  ["Software", { exif: { Software: "Editor" } }],
  ["xmp:CreatorTool", { xmp: { "xmp:CreatorTool": "Editor" } }],
  ["OriginatingProgram", { iptc: { OriginatingProgram: "Editor" } }],
  ["Comment", { comment: "Editor" }],
])("reads %s", async (key, options) => {
  expect((await parseMedia(buildJpeg(options))).values).toEqual({ [key]: "Editor" });
});

test("joins extended XMP in the order of its offsets", async () => {
  const packet = buildXmp({ "dc:title": "Harbour" });
  const segments = [buildExtendedXmpSegment(packet, 700), buildExtendedXmpSegment(packet, 0, 700)];

  expect((await parseMedia(buildJpeg({ segments }))).values).toEqual({ "dc:title": "Harbour" });
});

test("reads an AIGC label in an application segment", async () => {
  const jpeg = buildJpeg({ segments: [buildJpegSegment("APP9", 'AIGC{"Label":"1"}\0')] });

  const { fields } = await parseMedia(jpeg);

  expect(fields).toMatchObject([{ block: "JPEG APP9", key: "AIGC", value: '{"Label":"1"}' }]);
});

test.each([
  ["fill bytes", [0xff, 0xff, 0xff]],
  ["extraneous bytes", new Uint8Array(5000)],
])("skips %s between segments", async (_, gap) => {
  const jpeg = buildJpeg({ exif: {}, segments: [gap, buildJpegSegment("COM", "Harbour")] });

  expect((await parseMedia(jpeg)).values).toEqual({ Comment: "Harbour" });
});

test("reads the Samsung trailer", async () => {
  const jpeg = buildJpeg({ trailer: buildSamsungTrailer({ PEg_Info: "{}" }) });

  expect((await parseMedia(jpeg)).values).toEqual({ PEg_Info: "{}" });
});

test("keeps the other blocks if EXIF is malformed", async () => {
  const jpeg = buildJpeg({
    comment: "Harbour",
    segments: [buildJpegSegment("APP1", "Exif\0\0junk")],
  });

  expect(await parseMedia(jpeg)).toMatchObject({
    values: { Comment: "Harbour" },
    skipped: [{ part: "EXIF", cause: "malformed" }],
  });
});

test("does not read the image data", async () => {
  const jpeg = buildJpeg({ scanData: new Uint8Array(5_000_000) });

  expect((await parseMedia(jpeg)).bytesRead).toBeLessThan(50_000);
});

test("joins an EXIF block that spans segments", async () => {
  const UserComment = `${"x".repeat(70_000)} Steps: 20`;
  const exif = buildExif({ UserComment });
  const segments = [exif.subarray(0, 65_527), exif.subarray(65_527)].map((part) =>
    buildJpegSegment("APP1", "Exif\0\0", part),
  );

  expect((await parseMedia(buildJpeg({ segments }))).values).toEqual({ UserComment });
});

test("throws only input errors for corrupt data", async () => {
  const jpeg = buildJpeg({
    exif: CAMERA_EXIF,
    iptc: { Credit: "Agency" },
    comment: "Harbour",
    segments: [buildExtendedXmpSegment(joinBytes("<a>b</a>"), 0)],
  });

  await assertThrowsOnlyInputErrors(jpeg, parseMedia);
});
