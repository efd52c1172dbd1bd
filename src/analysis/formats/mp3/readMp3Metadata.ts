import type { ByteSource } from "../../bytes/ByteSource";
import { FormatError } from "../../errors";
import type { MediaMetadata } from "../../MediaMetadata";
import { MetadataCollector } from "../../metadata/MetadataCollector";
import { type ContainerFormat, detectFormat, DETECTION_HEADER_SIZE } from "../detectFormat";
import { readFlacMetadata } from "../flac/readFlacMetadata";
import { readIsobmffMetadata } from "../isobmff/readIsobmffMetadata";
import { readMatroskaMetadata } from "../matroska/readMatroskaMetadata";
import { readOggMetadata } from "../ogg/readOggMetadata";
import { readWavMetadata } from "../wav/readWavMetadata";
import { collectLeadingTags } from "./collectLeadingTags";
import { collectTrailingTags } from "./collectTrailingTags";
import { findMpegStream } from "./findMpegStream";

/**
 * Formats that can follow an ID3v2 tag: FLAC keeps its C2PA manifest in one, and taggers prepend
 * one to any download that is named `.mp3`.
 */
const TAGGED_FORMAT_PARSERS: Partial<Record<ContainerFormat, typeof readMp3Metadata>> = {
  flac: readFlacMetadata,
  isobmff: readIsobmffMetadata,
  matroska: readMatroskaMetadata,
  ogg: readOggMetadata,
  wav: readWavMetadata,
};

/** MP3 has no file signature. Throws FormatError unless the file has frames or an ID3v2 tag. */
export async function readMp3Metadata(source: ByteSource): Promise<MediaMetadata> {
  const collector = new MetadataCollector();
  const audio = await collectLeadingTags(source, collector);
  const format = detectFormat(await audio.readRange(0, DETECTION_HEADER_SIZE));
  const readTaggedFormat = TAGGED_FORMAT_PARSERS[format];
  if (readTaggedFormat) return prependTags(collector, await readTaggedFormat(audio));

  const stream = await findMpegStream(audio, await collectTrailingTags(audio, collector));
  const hasLeadingTag = audio.size < source.size;
  if (!stream && !hasLeadingTag) {
    throw new FormatError("File has no known signature and no MPEG audio frames");
  }
  return collector.toMetadata({
    format: "mp3",
    mediaType: "audio",
    mimeType: "audio/mpeg",
    durationSec: stream?.durationSec,
  });
}

function prependTags(tagCollector: MetadataCollector, metadata: MediaMetadata): MediaMetadata {
  const tags = tagCollector.toMetadata(metadata.description);
  return {
    ...metadata,
    skipped: tags.skipped.concat(metadata.skipped),
    fields: tags.fields.concat(metadata.fields),
    malformedBlocks: tags.malformedBlocks.concat(metadata.malformedBlocks),
    manifestStore: tags.manifestStore ?? metadata.manifestStore,
  };
}
