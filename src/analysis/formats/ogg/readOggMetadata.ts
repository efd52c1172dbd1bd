import { type ByteRange, type ByteSource, createRangeSource } from "../../bytes/ByteSource";
import { createSegmentedSource } from "../../bytes/createSegmentedSource";
import { hasSignature } from "../../bytes/hasSignature";
import { readMetadataBlock } from "../../bytes/readMetadataBlock";
import { FormatError } from "../../errors";
import type { MediaMetadata } from "../../MediaMetadata";
import { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectVorbisComments } from "../../metadata/vorbis/collectVorbisComments";
import { computeDuration } from "../computeDuration";
import { identifyCodec } from "./identifyCodec";
import { listLogicalStreams } from "./listLogicalStreams";
import { readLastGranulePosition } from "./pages";

const MANIFEST_SIGNATURE = "\0c2pa";
const THEORA_SIGNATURE = "\x80theora";
const IDENTIFICATION_LENGTH = 64;

export async function readOggMetadata(source: ByteSource): Promise<MediaMetadata> {
  const collector = new MetadataCollector();
  let hasAudio = false;
  let hasVideo = false;
  let durationSec: number | undefined;

  for (const { serialNumber, packets } of await listLogicalStreams(source)) {
    const [firstPacket, secondPacket] = packets.map((parts) =>
      createSegmentedSource(source, parts),
    );
    if (!firstPacket) continue;
    const identification = await firstPacket.readRange(0, IDENTIFICATION_LENGTH);
    if (hasSignature(identification, MANIFEST_SIGNATURE)) {
      const range = getRangeAfter(firstPacket, MANIFEST_SIGNATURE.length);
      const bytes = await collector.tryReadBlock("C2PA", () =>
        readMetadataBlock(firstPacket, range),
      );
      collector.manifestStore = bytes && { parts: [bytes] };
    }

    hasVideo ||= hasSignature(identification, THEORA_SIGNATURE);
    const codec = identifyCodec(identification);
    if (!codec || !secondPacket) continue;
    const comments = getRangeAfter(secondPacket, codec.commentOffset);
    await collectVorbisComments(createRangeSource(secondPacket, comments), collector);
    if (hasAudio) continue;
    const granuleCount = (await readLastGranulePosition(source, serialNumber)) - codec.preSkip;
    durationSec = computeDuration(granuleCount, codec.granulesPerSecond);
    hasAudio = true;
  }

  if (!hasAudio) throw new FormatError("Ogg file has no Opus, Vorbis, FLAC or Speex stream");
  const mediaType = hasVideo ? "video" : "audio";
  return collector.toMetadata({
    format: "ogg",
    mediaType,
    mimeType: `${mediaType}/ogg`,
    durationSec,
  });
}

function getRangeAfter(packet: ByteSource, offset: number): ByteRange {
  return { offset, length: packet.size - offset };
}
