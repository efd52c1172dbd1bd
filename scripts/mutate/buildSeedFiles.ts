import { deflateSync } from "node:zlib";

import sharp from "sharp";

import {
  buildAac,
  buildAiff,
  buildAiffChunk,
  buildAmr,
  buildCaf,
} from "../../test/builders/buildAudioFiles";
import { buildAvi } from "../../test/builders/buildAvi";
import { buildEncryptedPdf } from "../../test/builders/buildEncryptedPdf";
import { buildTiff, CAMERA_EXIF } from "../../test/builders/buildExif";
import { buildId3v2Tag } from "../../test/builders/buildId3v2Tag";
import { buildJpeg } from "../../test/builders/buildJpeg";
import { buildJxl, buildJxlCodestream } from "../../test/builders/buildJxl";
import { buildMp4 } from "../../test/builders/buildMp4";
import { buildOgg } from "../../test/builders/buildOgg";
import { buildPdf } from "../../test/builders/buildPdf";
import { joinBytes } from "../../test/builders/joinBytes";
import { padBytes } from "../../test/builders/padBytes";

const IMAGE_METADATA = { exif: CAMERA_EXIF, xmp: { "xmp:CreatorTool": "Editor" } };
const ID3_TAG = buildId3v2Tag({ frames: { COMM: "Take 1" } });
const RAW_TAGS = { ImageWidth: 30, ImageLength: 20, StripOffsets: 8, StripByteCounts: 8 };
const SCAN_WIDTH = 48;

/** Without its EOI marker, so that the parser decodes its scans. */
async function encodeJpeg(isProgressive: boolean): Promise<Uint8Array> {
  const pixels = new Uint8Array(3 * SCAN_WIDTH ** 2).map((_, index) => index ** 2 % 251);
  const image = sharp(pixels, { raw: { width: SCAN_WIDTH, height: SCAN_WIDTH, channels: 3 } });
  return (await image.jpeg({ progressive: isProgressive }).toBuffer()).subarray(0, -2);
}

/** Builds files of the formats and structures that a corpus of common files lacks. */
export async function buildSeedFiles(): Promise<Uint8Array[]> {
  const jpeg = buildJpeg(IMAGE_METADATA);
  const attachments = {
    "photo.jpg": { entries: "/Filter /FlateDecode", data: deflateSync(jpeg) },
    "report.pdf": buildPdf({ pages: [{ images: [jpeg] }] }),
  };
  const aiffChunks = [
    buildAiffChunk("COMT", padBytes("\0\x01", 9), "\x04Take"),
    buildAiffChunk("APPL", "stoc", "Mixer"),
    buildAiffChunk("ID3 ", ID3_TAG),
  ];
  const theora = { identification: padBytes("\x80theora", 42), commentPrefix: "\x81theora" };
  return [
    buildAac(),
    joinBytes(ID3_TAG, buildAac()),
    buildAmr(),
    buildAmr({ isWideband: true }),
    buildAiff({ compressionType: "sowt", chunks: aiffChunks }),
    buildCaf({ info: { comments: "Take 1" } }),
    buildCaf({ isCompressed: true }),
    buildOgg({ codec: theora }),
    buildAvi({ info: { ISFT: "Editor" } }),
    buildJxlCodestream(),
    buildJxl(IMAGE_METADATA),
    buildJxl({ ...IMAGE_METADATA, isCompressed: true }),
    buildMp4({ brand: "msf1", handlerType: "pict" }),
    buildTiff({ ...RAW_TAGS, SubIFDs: RAW_TAGS, nextIfd: RAW_TAGS }, "II", "CR\x02\0"),
    buildPdf({ attachments }),
    buildEncryptedPdf({ attachments }, 4, "secret", ""),
    await encodeJpeg(false),
    await encodeJpeg(true),
  ];
}
