import { zipSync } from "fflate";

import { buildTiff } from "../../../../test/builders/buildExif";
import { buildGif } from "../../../../test/builders/buildGif";
import { buildId3v2Tag } from "../../../../test/builders/buildId3v2Tag";
import { buildMpegFrames } from "../../../../test/builders/buildMp3";
import { buildMp4 } from "../../../../test/builders/buildMp4";
import { buildOgg } from "../../../../test/builders/buildOgg";
import { buildPdf } from "../../../../test/builders/buildPdf";
import { joinBytes } from "../../../../test/builders/joinBytes";
import { padBytes } from "../../../../test/builders/padBytes";
import { parseMedia } from "../../../../test/parseMedia";

const MPEG_VIDEO = joinBytes(padBytes("\0\0\x01\xba", 32), buildMpegFrames(100));

test.each([
  ["an empty file", joinBytes()],
  ["a file of zeros", new Uint8Array(5000)],
  ["a text file", joinBytes("Shopping list\n".repeat(100))],
  ["a text file that starts like a BMP", joinBytes("BMW service history\n".repeat(100))],
  ["a text file that starts like a QuickTime movie", joinBytes("The free lunch\n".repeat(100))],
  ["a text file that quotes a PDF header", joinBytes("Each file starts with %PDF-1.7\n")],
  ["a PDF inside an unknown file", joinBytes("x".repeat(5000), buildPdf(), "x".repeat(5000))],
  ["an image without pixels", buildGif({ width: 0 })],
  ["a TIFF structure without an image", buildTiff({ Make: "Canon" })],
])("rejects %s as unreadable", async (_, bytes) => {
  await expect(parseMedia(bytes)).rejects.toMatchObject({ rejectionCause: "unreadable" });
});

test.each([
  ["a program stream with MPEG audio", "MPEG-1/2", MPEG_VIDEO],
  ["a program stream behind an ID3v2 tag", "MPEG-1/2", joinBytes(buildId3v2Tag({}), MPEG_VIDEO)],
  ["a transport stream", "MPEG-TS", joinBytes(...new Array(8).fill(padBytes("G", 188)))],
  ["an ASF file", "WMA/WMV", padBytes("\x30\x26\xb2\x75\x8e\x66\xcf\x11", 64)],
  ["a Flash video", "FLV", joinBytes("FLV\x01\x05", buildMpegFrames(100))],
  ["a Photoshop document", "PSD", padBytes("8BPS\0\x01", 64)],
  ["a vector image", "SVG", joinBytes('<?xml version="1.0"?>\n<!-- Logo -->\n<svg width="1"/>')],
  ["a web page with a vector image", "HTML", joinBytes("<!DOCTYPE html><svg></svg>")],
  ["an archive that stores a PDF", "ZIP", zipSync({ "report.pdf": buildPdf() }, { level: 0 })],
  ["a Word document", "DOCX", zipSync({ "word/document.xml": joinBytes("<w:document/>") })],
  ["a Canon raw photo in a movie container", "Canon CR3", buildMp4({ brand: "crx " })],
  [
    "Ogg video in another codec",
    "Ogg VP8",
    buildOgg({ codec: { identification: joinBytes("OVP80"), commentPrefix: "" } }),
  ],
])("names %s as %s", async (_, formatName, bytes) => {
  await expect(parseMedia(bytes)).rejects.toMatchObject({
    rejectionCause: "unsupported_format",
    formatName,
  });
});
