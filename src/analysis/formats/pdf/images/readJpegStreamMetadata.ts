import { createMemorySource, createRangeSource } from "../../../bytes/ByteSource";
import { FormatError } from "../../../errors";
import type { MediaMetadata } from "../../../MediaMetadata";
import { readJpegMetadata } from "../../jpeg/readJpegMetadata";
import type { PdfFile } from "../PdfFile";
import { locateStreamData } from "../streams/locateStreamData";
import { listFilterNames, readStream } from "../streams/readStream";
import type { PdfStream } from "../syntax/objects";

const INITIAL_PREFIX_BYTES = 4 * 1024;
const PREFIX_GROWTH_FACTOR = 4;

/** Runs the JPEG parser on an image stream without loading its pixel data. */
export async function readJpegStreamMetadata(
  file: PdfFile,
  stream: PdfStream,
): Promise<MediaMetadata> {
  const range = await locateStreamData(file, stream);
  const isStoredVerbatim = !file.decryptor && (await listFilterNames(file, stream)).length === 1;
  if (isStoredVerbatim) return await readJpegMetadata(createRangeSource(file.source, range));

  // Ciphers and outer filters allow no random access. The frame header follows the metadata, so
  // the shortest prefix that the parser accepts contains all of it.
  for (let length = INITIAL_PREFIX_BYTES; ; length *= PREFIX_GROWTH_FACTOR) {
    const prefix = await readStream(file, stream, { maxStoredLength: length });
    try {
      return await readJpegMetadata(createMemorySource(prefix));
    } catch (error) {
      if (!(error instanceof FormatError) || length >= range.length) throw error;
    }
  }
}
