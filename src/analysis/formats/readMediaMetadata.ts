import { hasSignature } from "../bytes/byteArrays";
import type { ByteSource } from "../bytes/ByteSource";
import type { CheckCancellation } from "../cancellation";
import { FileRejectedError, FormatError } from "../errors";
import type { FileDescription, MediaMetadata } from "../MediaMetadata";
import { MetadataCollector } from "../metadata/MetadataCollector";
import { readAacMetadata } from "./aac/readAacMetadata";
import { readAiffMetadata } from "./aiff/readAiffMetadata";
import { readAmrMetadata } from "./amr/readAmrMetadata";
import { readAviMetadata } from "./avi/readAviMetadata";
import { readBmpMetadata } from "./bmp/readBmpMetadata";
import { readCafMetadata } from "./caf/readCafMetadata";
import {
  type ContainerFormat,
  detectFormat,
  detectFormatByContent,
  DETECTION_HEADER_SIZE,
} from "./detectFormat";
import { readFlacMetadata } from "./flac/readFlacMetadata";
import { readGifMetadata } from "./gif/readGifMetadata";
import { readIsobmffMetadata } from "./isobmff/readIsobmffMetadata";
import { readJpegMetadata } from "./jpeg/readJpegMetadata";
import { readJxlMetadata } from "./jxl/readJxlMetadata";
import { readMatroskaMetadata } from "./matroska/readMatroskaMetadata";
import { readMp3Metadata } from "./mp3/readMp3Metadata";
import { collectLeadingTags } from "./mp3/streamTags";
import { readOggMetadata } from "./ogg/readOggMetadata";
import { readPdfMetadata } from "./pdf/readPdfMetadata";
import { readPngMetadata } from "./png/readPngMetadata";
import { readTiffMetadata } from "./tiff/readTiffMetadata";
import { readWavMetadata } from "./wav/readWavMetadata";
import { readWebpMetadata } from "./webp/readWebpMetadata";

type ReadMetadata = (source: ByteSource, collector: MetadataCollector) => Promise<MediaMetadata>;

const MEDIA_PARSERS: Record<Exclude<ContainerFormat, "pdf">, ReadMetadata> = {
  aac: readAacMetadata,
  aiff: readAiffMetadata,
  amr: readAmrMetadata,
  avi: readAviMetadata,
  bmp: readBmpMetadata,
  caf: readCafMetadata,
  flac: readFlacMetadata,
  gif: readGifMetadata,
  isobmff: readIsobmffMetadata,
  jpeg: readJpegMetadata,
  jxl: readJxlMetadata,
  matroska: readMatroskaMetadata,
  mp3: readMp3Metadata,
  ogg: readOggMetadata,
  png: readPngMetadata,
  tiff: readTiffMetadata,
  wav: readWavMetadata,
  webp: readWebpMetadata,
};

/**
 * Rejects with FileRejectedError if `source` is not a readable file of a supported format.
 * `documentCollector` is set if the file is attached to a document, whose limits it then shares.
 */
export async function readMediaMetadata(
  source: ByteSource,
  checkCancellation: CheckCancellation,
  documentCollector?: MetadataCollector,
): Promise<MediaMetadata> {
  const collector = new MetadataCollector(documentCollector);

  try {
    let content = source;
    let header = await content.readRange(0, DETECTION_HEADER_SIZE);
    // FLAC keeps its C2PA manifest in an ID3v2 tag, and taggers prepend one to any file named `.mp3`.
    if (hasSignature(header, "ID3")) {
      content = await collectLeadingTags(source, collector);
      header = await content.readRange(0, DETECTION_HEADER_SIZE);
    }
    const isTagged = content.size < source.size;
    const format = detectFormat(header) ?? (await detectFormatByContent(content, header, isTagged));
    const metadata =
      format === "pdf"
        ? await readPdfMetadata(content, collector, checkCancellation, (attachment) =>
            documentCollector
              ? rejectNestedAttachment()
              : readMediaMetadata(attachment, checkCancellation, collector),
          )
        : await MEDIA_PARSERS[format](content, collector);
    if (!metadata.isIncomplete) assertImageHasSize(metadata.description);
    return metadata;
  } catch (error) {
    if (!(error instanceof FormatError)) throw error;
    throw new FileRejectedError(
      collector.isIncomplete ? "incomplete" : "unreadable",
      error.message,
    );
  }
}

function rejectNestedAttachment(): never {
  throw new FormatError("Attachment depth 2 exceeds limit 1", { skipCause: "unsupported" });
}

function assertImageHasSize({ mediaType, width = 0, height = 0 }: FileDescription): void {
  if (mediaType === "image" && (width <= 0 || height <= 0)) {
    throw new FormatError(`Image size ${width}x${height} is empty`);
  }
}
