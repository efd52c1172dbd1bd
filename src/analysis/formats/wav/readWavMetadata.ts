import type { ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/readMetadataBlock";
import type { MediaMetadata } from "../../MediaMetadata";
import { readFixedWidthFields } from "../../metadata/mediaTags/readFixedWidthFields";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { computeDuration } from "../timing";
import { findChunk } from "../riff/chunks";
import { collectChunkMetadata } from "../riff/collectChunkMetadata";
import { collectManifestChunk } from "../riff/collectManifestChunk";
import { examineFormEnd } from "../riff/examineFormEnd";
import { listWavChunks } from "./listWavChunks";
import { readWavStream } from "./readWavStream";

const STREAM_CHUNK_NAMES = ["ds64", "fmt ", "fact", "data"];
const BROADCAST_EXTENSION_LAYOUT = {
  Description: { offset: 0, length: 256 },
  Originator: { offset: 256, length: 32 },
  OriginatorReference: { offset: 288, length: 32 },
  CodingHistory: { offset: 602, length: Infinity },
};

export async function readWavMetadata(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<MediaMetadata> {
  const chunks = await listWavChunks(source);
  for (const chunk of chunks) {
    if (chunk.name === "bext") {
      await collector.tryAddFields("bext", async () => {
        const bytes = await readMetadataBlock(source, chunk.data);
        return readFixedWidthFields(bytes, "bext", BROADCAST_EXTENSION_LAYOUT);
      });
    } else if (!STREAM_CHUNK_NAMES.includes(chunk.name)) {
      await collectChunkMetadata(source, chunk, collector);
    }
  }
  await collectManifestChunk(source, "WAVE", chunks, collector);
  await examineFormEnd(source, chunks, collector);
  collector.isIncomplete ||= !findChunk(chunks, "data")?.data.length;

  const stream = await collector.readRequiredBlock(() => readWavStream(source, chunks));
  return collector.toMetadata({
    format: "wav",
    mediaType: "audio",
    mimeType: "audio/wav",
    durationSec: stream && computeDuration(stream.samples.length, stream.bytesPerSecond),
  });
}
