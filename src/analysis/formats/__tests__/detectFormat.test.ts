import { buildJpeg } from "../../../../test/builders/buildJpeg";
import { joinBytes } from "../../../../test/builders/joinBytes";
import { detectFormat } from "../detectFormat";

test.each([
  ["webp", "RIFF\n\0\0\0WEBP"],
  ["wav", "RF64\xff\xff\xff\xffWAVE"],
  ["avi", "RIFF\0\0\0\0AVI "],
  ["isobmff", "\0\0\0\x34ftypheic"],
  ["matroska", "\x1a\x45\xdf\xa3"],
  ["ogg", "OggS"],
  ["flac", "fLaC"],
  ["aiff", "FORM\0\0\0\0AIFC"],
  ["pdf", "%PDF-1.7"],
])("detects %s", (format, header) => {
  expect(detectFormat(joinBytes(header))).toBe(format);
});

test("prefers magic bytes to a PDF header quoted in a comment", () => {
  expect(detectFormat(buildJpeg({ comment: "%PDF-1.7" }))).toBe("jpeg");
});
