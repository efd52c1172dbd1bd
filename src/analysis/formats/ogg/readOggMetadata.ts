import { hasSignature } from "../../bytes/byteArrays";
import {
  type ByteRange,
  type ByteSource,
  createRangeSource,
  createSegmentedSource,
} from "../../bytes/ByteSource";
import { FormatError } from "../../errors";
import type { MediaMetadata } from "../../MediaMetadata";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectVorbisComments } from "../../metadata/vorbis/collectVorbisComments";
import { rejectUnsupportedFormat } from "../unsupportedFormats";
import { identifyCodec, type OggCodec } from "./identifyCodec";
import { listLogicalStreams, type LogicalStream } from "./listLogicalStreams";
import { readLastGranulePosition } from "./pages";

const MANIFEST_SIGNATURE = "\0c2pa";
const IDENTIFICATION_LENGTH = 64;
/** Without this check, the audio stream beside such a video would describe the file. */
const UNSUPPORTED_VIDEO_SIGNATURES = { OGM: "\x01video", "Ogg VP8": "OVP80", "Ogg Dirac": "BBCD" };

export async function readOggMetadata(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<MediaMetadata> {
  const streams = await listLogicalStreams(source, collector);
  const codecs: OggCodec[] = [];
  let durationSec = 0;
  for (const stream of streams) {
    const codec = await collectStreamHeaders(source, stream, collector);
    if (!codec) continue;
    codecs.push(codec);
    const granulePosition = await readLastGranulePosition(source, stream.serialNumber);
    durationSec = Math.max(durationSec, codec.convertToSeconds(granulePosition) ?? 0);
  }
  if (codecs.length === 0) {
    throw new FormatError(`None of ${streams.length} Ogg streams has a supported codec`);
  }

  const [frameSize] = codecs.flatMap((codec) => codec.frameSize ?? []);
  const mediaType = frameSize ? "video" : "audio";
  return collector.toMetadata({
    format: "ogg",
    mediaType,
    mimeType: `${mediaType}/ogg`,
    ...frameSize,
    durationSec: durationSec || undefined,
  });
}

/** Collects the manifest store or the comments of `stream`. Returns null unless it holds media. */
async function collectStreamHeaders(
  source: ByteSource,
  { packets: [firstParts = [], secondParts], pendingParts }: LogicalStream,
  collector: MetadataCollector,
): Promise<OggCodec | null> {
  const firstPacket = createSegmentedSource(source, firstParts);
  const identification = await firstPacket.readRange(0, IDENTIFICATION_LENGTH);
  for (const [formatName, signature] of Object.entries(UNSUPPORTED_VIDEO_SIGNATURES)) {
    if (hasSignature(identification, signature)) rejectUnsupportedFormat(formatName);
  }
  if (hasSignature(identification, MANIFEST_SIGNATURE)) {
    const range = getRangeAfter(firstPacket, MANIFEST_SIGNATURE.length);
    const store = await collector.tryReadRange("C2PA", firstPacket, range);
    collector.manifestStore ??= store && { parts: [store] };
  }

  const codec = identifyCodec(identification);
  if (!codec) return null;
  const secondPacket = createSegmentedSource(source, secondParts ?? pendingParts);
  const comments = getRangeAfter(secondPacket, codec.commentOffset);
  await collectVorbisComments(createRangeSource(secondPacket, comments), collector);
  return codec;
}

function getRangeAfter(packet: ByteSource, offset: number): ByteRange {
  return { offset, length: packet.size - offset };
}
