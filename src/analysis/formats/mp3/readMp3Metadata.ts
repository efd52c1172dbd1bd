import type { ByteSource } from "../../bytes/ByteSource";
import { hasSignature } from "../../bytes/hasSignature";
import { FormatError } from "../../errors";
import type { MediaMetadata } from "../../MediaMetadata";
import { collectId3v2Tags } from "../../metadata/id3/collectId3v2Tags";
import { MetadataCollector } from "../../metadata/MetadataCollector";
import { FLAC_SIGNATURE, readFlacMetadata } from "../flac/readFlacMetadata";
import { collectTrailingTags } from "./collectTrailingTags";
import { findMpegStream } from "./findMpegStream";

/** MP3 has no file signature. Throws FormatError unless the file has frames or an ID3v2 tag. */
export async function readMp3Metadata(source: ByteSource): Promise<MediaMetadata> {
  const collector = new MetadataCollector();
  const startOffset = await collectId3v2Tags(source, 0, collector);
  if (startOffset >= source.size) {
    throw new FormatError(`No audio data follows offset ${startOffset}`);
  }
  // A FLAC file can also start with an ID3v2 tag, and keeps its C2PA manifest there.
  if (hasSignature(await source.readRange(startOffset, FLAC_SIGNATURE.length), FLAC_SIGNATURE)) {
    return await readFlacMetadata(source, startOffset, collector);
  }

  const endOffset = await collectTrailingTags(source, collector);
  const stream = await findMpegStream(source, startOffset, endOffset);
  if (!stream && startOffset === 0) {
    throw new FormatError("File has no known signature and no MPEG audio frames");
  }
  return collector.toMetadata({
    format: "mp3",
    mediaType: "audio",
    mimeType: "audio/mpeg",
    durationSec: stream?.durationSec,
  });
}
