import { getTranslator } from "../../__tests__/getTranslator";
import { formatDuration, formatFileSize, formatFileSummary, formatFrameTimes } from "../quantities";

const MEGABYTE = 1024 * 1024;

describe("formatFileSize", () => {
  test.each([
    [0, "0 B"],
    [1023, "1 KB"],
    [MEGABYTE - 1, "1 MB"],
    [1024, "1 KB"],
    [1536, "2 KB"],
    [MEGABYTE, "1 MB"],
    [2.44 * MEGABYTE, "2.4 MB"],
  ])("formats %i bytes as %s", (sizeBytes, expectedSize) => {
    expect(formatFileSize(getTranslator("en"), sizeBytes)).toBe(expectedSize);
  });

  test.each([
    ["de", "2,5 MB"],
    ["fr", "2,5 Mo"],
    ["es-ES", "2,5 MB"],
    ["es-MX", "2.5 MB"],
  ])("uses the unit and decimal separator of %s", (languageTag, expectedSize) => {
    expect(formatFileSize(getTranslator(languageTag), 2.5 * MEGABYTE)).toBe(expectedSize);
  });
});

test.each([
  [0, "0:00"],
  [7.4, "0:07"],
  [59.6, "1:00"],
  [3599, "59:59"],
  [3600, "1:00:00"],
  [3725, "1:02:05"],
])("formatDuration formats %d seconds as %s", (durationSec, expectedDuration) => {
  expect(formatDuration(durationSec)).toBe(expectedDuration);
});

test.each([
  ["de", "0,3\u00a0s · 2\u00a0s"],
  ["ja", "0.3秒 · 2秒"],
])("formatFrameTimes lists tenths of a second in %s", (languageTag, expectedTimes) => {
  expect(formatFrameTimes(getTranslator(languageTag), [0.33, 2])).toBe(expectedTimes);
});

test.each([
  ["an image", { format: "png", width: 1536, height: 1024 }, "PNG · 1536 × 1024"],
  ["audio", { format: "mp3", durationSec: 42 }, "MP3 · 0:42"],
  ["a video", { format: "mp4", width: 640, height: 360, durationSec: 8 }, "MP4 · 640 × 360 · 0:08"],
  ["a PDF", { format: "pdf" }, "PDF"],
])("formatFileSummary lists the known properties of %s", (_, description, expectedSummary) => {
  expect(formatFileSummary(description)).toBe(expectedSummary);
});
