import type { ByteSource } from "../bytes/ByteSource";
import type { CheckCancellation } from "../cancellation";
import { FileRejectedError, FormatError } from "../errors";
import type { FileDescription, MediaMetadata } from "../MediaMetadata";
import { readAviMetadata } from "./avi/readAviMetadata";
import { readBmpMetadata } from "./bmp/readBmpMetadata";
import { type ContainerFormat, detectFormat, DETECTION_HEADER_SIZE } from "./detectFormat";
import { readFlacMetadata } from "./flac/readFlacMetadata";
import { readGifMetadata } from "./gif/readGifMetadata";
import { readIsobmffMetadata } from "./isobmff/readIsobmffMetadata";
import { readJpegMetadata } from "./jpeg/readJpegMetadata";
import { readMatroskaMetadata } from "./matroska/readMatroskaMetadata";
import { readMp3Metadata } from "./mp3/readMp3Metadata";
import { readOggMetadata } from "./ogg/readOggMetadata";
import { readPdfMetadata } from "./pdf/readPdfMetadata";
import { readPngMetadata } from "./png/readPngMetadata";
import { readTiffMetadata } from "./tiff/readTiffMetadata";
import { readWavMetadata } from "./wav/readWavMetadata";
import { readWebpMetadata } from "./webp/readWebpMetadata";

type ReadMetadata = (
  source: ByteSource,
  checkCancellation: CheckCancellation,
) => Promise<MediaMetadata>;

const PARSERS: Record<ContainerFormat, ReadMetadata> = {
  avi: readAviMetadata,
  bmp: readBmpMetadata,
  flac: (source) => readFlacMetadata(source),
  gif: readGifMetadata,
  isobmff: readIsobmffMetadata,
  jpeg: readJpegMetadata,
  matroska: readMatroskaMetadata,
  mp3: readMp3Metadata,
  ogg: readOggMetadata,
  pdf: readPdfMetadata,
  png: readPngMetadata,
  tiff: readTiffMetadata,
  wav: readWavMetadata,
  webp: readWebpMetadata,
};

/** Rejects with FileRejectedError if `source` is not a readable file of a supported format. */
export async function readMediaMetadata(
  source: ByteSource,
  checkCancellation: CheckCancellation,
): Promise<MediaMetadata> {
  const format = detectFormat(await source.readRange(0, DETECTION_HEADER_SIZE));
  try {
    const metadata = await PARSERS[format](source, checkCancellation);
    assertImageHasSize(metadata.description);
    return metadata;
  } catch (error) {
    if (!(error instanceof FormatError)) throw error;
    throw new FileRejectedError("unreadable", `Not readable as ${format}: ${error.message}`);
  }
}

function assertImageHasSize({ mediaType, width = 0, height = 0 }: FileDescription): void {
  if (mediaType === "image" && (width <= 0 || height <= 0)) {
    throw new FormatError(`Image size ${width}x${height} is empty`);
  }
}
