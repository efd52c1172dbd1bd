import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildExif, buildTiff, CAMERA_EXIF } from "../../../../../test/builders/buildExif";
import { buildXmp } from "../../../../../test/builders/buildXmp";
import { encodeUtf8, joinBytes } from "../../../../../test/builders/joinBytes";
import { parseBlock } from "../../../../../test/parseMedia";
import { collectExif } from "../collectExif";

const COMMENT = "一只猫, Steps: 20";
const COMMENT_UTF16LE = Buffer.from(COMMENT, "utf16le");
const COMMENT_UTF16BE = Buffer.from(COMMENT, "utf16le").swap16();

function readValues(exif: Uint8Array) {
  return parseBlock(collectExif, exif).values;
}

function readExifFields(exif: Uint8Array) {
  return parseBlock(collectExif, exif).fields;
}

test.each(["II", "MM"] as const)("reads text tags in byte order %s", (byteOrder) => {
  const exif = buildTiff({ Make: "LG", Software: "Editor 2.0" }, byteOrder);

  expect(readExifFields(exif)).toEqual([
    { source: "exif", block: "EXIF", key: "Make", role: "cameraMake", value: "LG" },
    { source: "exif", block: "EXIF", key: "Software", role: "software", value: "Editor 2.0" },
  ]);
});

test.each([
  ["UTF-16BE", joinBytes("UNICODE\0", COMMENT_UTF16BE)],
  ["UTF-16LE", joinBytes("UNICODE\0", COMMENT_UTF16LE)],
  ["UTF-16LE with a byte order mark", joinBytes("UNICODE\0\xff\xfe", COMMENT_UTF16LE)],
  ["UTF-16 with a one-byte terminator", joinBytes("UNICODE\0", COMMENT_UTF16BE, [0])],
  ["UTF-8 marked as ASCII", joinBytes("ASCII\0\0\0", encodeUtf8(COMMENT))],
  ["UTF-8 marked as undefined", joinBytes(new Uint8Array(8), encodeUtf8(COMMENT))],
  ["UTF-8 without a character code", encodeUtf8(COMMENT)],
])("decodes a UserComment in %s", (_, UserComment) => {
  expect(readValues(buildExif({ UserComment }))).toEqual({ UserComment: COMMENT });
});

describe.each(["LE", "BE"])("a UTF-16%s UserComment without a byte order mark", (byteOrder) => {
  test.each([
    ["many zero low bytes before its settings", `${"一只风筝，".repeat(2000)}Steps: 20`],
    ["a run of U+4E00 before its settings", `${"一".repeat(50)}\nSteps: 20`],
    ["Chinese alone", "这是一张由人工智能生成的图片，一只红色的风筝在天上飞"],
    ["Cyrillic alone", "Привет"],
    ["two letters", "Hi"],
  ])("decodes with %s", (_, text) => {
    const bytes = Buffer.from(text, "utf16le");
    const UserComment = joinBytes("UNICODE\0", byteOrder === "BE" ? bytes.swap16() : bytes);

    expect(readValues(buildExif({ UserComment }))).toEqual({ UserComment: text });
  });
});

test("reads a UserComment in IFD0", () => {
  expect(readValues(buildTiff({ UserComment: COMMENT }))).toEqual({ UserComment: COMMENT });
});

test("decodes XP tags as UTF-16LE in a big-endian block", () => {
  const exif = buildTiff({ XPComment: joinBytes(COMMENT_UTF16LE, [0, 0]) }, "MM");

  expect(readValues(exif)).toEqual({ XPComment: COMMENT });
});

test("omits blank tags", () => {
  expect(readExifFields(buildExif({ Make: "    ", UserComment: new Uint8Array(64) }))).toEqual([]);
});

test("ignores bytes after a string's terminator", () => {
  expect(readValues(buildExif({ Make: "Canon\0stale" }))).toEqual({ Make: "Canon" });
});

test("keys a long text in an unnamed tag by the tag's number", () => {
  const text = "x".repeat(100);

  expect(readValues(buildExif({ DateTime: text }))).toEqual({ "0x0132": text });
});

test("reads XMP that is stored as a tag", () => {
  const exif = buildExif({ XMP: buildXmp({ "xmp:CreatorTool": "Editor" }) });

  expect(readValues(exif)).toEqual({ "xmp:CreatorTool": "Editor" });
});

test("keeps the text tags beside malformed XMP", () => {
  const exif = buildExif({ Make: "Canon", XMP: joinBytes("not XML") });

  expect(parseBlock(collectExif, exif)).toMatchObject({
    fields: [{ value: "Canon" }],
    skipped: [{ part: "XMP", cause: "malformed" }],
  });
});

test("keeps the tags whose values precede a truncation", () => {
  const exif = buildExif({ Make: "Canon", Software: "Editor 2.0" }).subarray(0, -3);

  expect(parseBlock(collectExif, exif)).toMatchObject({
    fields: [{ value: "Canon" }],
    skipped: [{ part: "EXIF", cause: "incomplete" }],
  });
});

test("reads a directory that points to itself once", () => {
  expect(readExifFields(buildTiff({ Make: "Canon", ExifIFD: 8, nextIfd: 8 }))).toHaveLength(1);
});

test("throws only input errors for corrupt data", async () => {
  const UserComment = joinBytes("UNICODE\0", COMMENT_UTF16LE);
  const exif = buildExif({ ...CAMERA_EXIF, Orientation: 6, UserComment });

  await assertThrowsOnlyInputErrors(exif, readExifFields);
});
