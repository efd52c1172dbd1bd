import sharp from "sharp";

import { analyzeBytes } from "../../../../test/analyzeBytes";
import { buildJpeg } from "../../../../test/builders/buildJpeg";
import { createMemorySource } from "../../bytes/ByteSource";
import { FileRejectedError } from "../../errors";
import { findLocation } from "../location";
import { readFileTags } from "../readFileTags";

const EXIF = {
  IFD0: { Make: "NIKON", Model: "COOLPIX P6000" },
  IFD2: {
    DateTimeOriginal: "2008:10:22 16:44:01",
    ExposureTime: "10/1480",
    ExposureBiasValue: "-3/10",
    FNumber: "41/10",
    FocalLength: "6/1",
    ISOSpeedRatings: "64",
  },
  IFD3: {
    GPSLatitudeRef: "S",
    GPSLatitude: "43/1 28/1 639/100",
    GPSLongitudeRef: "E",
    GPSLongitude: "11/1 52/1 5345/100",
  },
};

/** libexif writes the tags, so the fixture does not depend on our reading of the format. */
async function encodePhoto(format = "jpeg") {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: "gray" } });
  return new Uint8Array(await image.withExif(EXIF).toFormat(format).toBuffer());
}

function readTags(bytes) {
  return readFileTags(createMemorySource(bytes));
}

describe("readFileTags", () => {
  test.each([
    ["Model", "COOLPIX P6000"],
    ["DateTimeOriginal", "2008:10:22 16:44:01"],
    ["Orientation", "1"],
    ["ExposureTime", "1/148"],
    ["ExposureBiasValue", "-0.3"],
    ["FNumber", "4.1"],
    ["FocalLength", "6 mm"],
    ["ISO", "64"],
    ["ExifVersion", "0210"],
    ["GPSLatitude", "43 28 6.39"],
  ])("lists %s once, as %s", async (key, expectedValue) => {
    const { tags } = await readTags(await encodePhoto());

    expect(tags.filter((tag) => tag.key === key)).toMatchObject([{ value: expectedValue }]);
  });

  test.each(["jpeg", "png", "webp", "avif"])("reads the position of a %s file", async (format) => {
    const { location } = await readTags(await encodePhoto(format));

    expect(location.coordinates).toEqual({
      latitude: expect.closeTo(-43.468442, 5),
      longitude: expect.closeTo(11.881514, 5),
    });
  });

  test("lists nothing for a file without metadata", async () => {
    expect((await readTags(buildJpeg())).tags).toEqual([]);
  });

  test("throws only FileRejectedError for a corrupt EXIF block", async () => {
    const photo = await encodePhoto();
    const corruptCopies = Array.from(photo, (_, index) => photo.with(index, 0xff));

    const results = await Promise.allSettled(corruptCopies.map(readTags));

    const errors = results.flatMap(({ reason }) => reason ?? []);
    expect(errors.filter((error) => !(error instanceof FileRejectedError))).toEqual([]);
  });
});

describe("an analysis", () => {
  test("has the capture time", async () => {
    const { coverage } = await analyzeBytes(await encodePhoto());

    expect(coverage.details).toEqual({ takenAt: "2008-10-22T16:44:01" });
  });

  test("has no position", async () => {
    const analysis = await analyzeBytes(await encodePhoto());

    expect(JSON.stringify(analysis)).not.toMatch(/GPS|43[ .]|11[ .]/);
  });
});

describe("findLocation", () => {
  function findInValues(values) {
    return findLocation(Object.entries(values).map(([key, value]) => ({ key, value })));
  }

  test.each([
    ["XMP", { "exif:GPSLatitude": "43,30N", "exif:GPSLongitude": "11,15.0W" }],
    ["Android video", { "©xyz": "+43.5000-011.2500/" }],
    ["iPhone video", { "com.apple.quicktime.location.ISO6709": "+43.5000-011.2500+012.345/" }],
  ])("reads the position of %s", (_, values) => {
    expect(findInValues(values).coordinates).toEqual({ latitude: 43.5, longitude: -11.25 });
  });

  test.each([
    ["zeroed", { GPSLatitude: "0 0 0", GPSLongitude: "0 0 0" }],
    ["out of range", { GPSLatitude: "91 0 0", GPSLongitude: "11 0 0" }],
    ["incomplete", { GPSLatitude: "43 28 6" }],
  ])("ignores a position that is %s", (_, values) => {
    expect(findInValues(values).coordinates).toBeNull();
  });

  test("lists place names from the most specific", () => {
    const { placeNames } = findInValues({ "photoshop:Country": "Italy", City: "Arezzo" });

    expect(placeNames).toEqual(["Arezzo", "Italy"]);
  });
});
