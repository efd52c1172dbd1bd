import type { ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/readMetadataBlock";
import type { MediaMetadata } from "../../MediaMetadata";
import { collectId3v2Tags } from "../../metadata/id3/collectId3v2Tags";
import { readFixedWidthFields } from "../../metadata/mediaTags/readFixedWidthFields";
import { MetadataCollector } from "../../metadata/MetadataCollector";
import { computeDuration } from "../computeDuration";
import { collectChunkMetadata } from "../riff/collectChunkMetadata";
import { collectManifestChunk } from "../riff/collectManifestChunk";
import { listWavChunks } from "./listWavChunks";
import { readWavStream } from "./readWavStream";

const STREAM_CHUNK_NAMES = ["ds64", "fmt ", "fact", "data"];
const BROADCAST_EXTENSION_LAYOUT = {
  Description: { offset: 0, length: 256 },
  Originator: { offset: 256, length: 32 },
  OriginatorReference: { offset: 288, length: 32 },
  CodingHistory: { offset: 602, length: Infinity },
};

export async function readWavMetadata(source: ByteSource): Promise<MediaMetadata> {
  const chunks = await listWavChunks(source);
  const stream = await readWavStream(source, chunks);

  const collector = new MetadataCollector();
  let endOffset = 0;
  for (const chunk of chunks) {
    endOffset = chunk.data.offset + chunk.data.length;
    if (chunk.name === "bext") {
      await collector.addFields("bext", async () => {
        const bytes = await readMetadataBlock(source, chunk.data);
        return readFixedWidthFields(bytes, "bext", BROADCAST_EXTENSION_LAYOUT);
      });
    } else if (!STREAM_CHUNK_NAMES.includes(chunk.name)) {
      await collectChunkMetadata(source, chunk, collector);
    }
  }
  await collectManifestChunk(source, "WAVE", chunks, collector);
  // Some taggers append an ID3v2 tag without wrapping it in a chunk.
  await collectId3v2Tags(source, endOffset, collector);

  return collector.toMetadata({
    format: "wav",
    mediaType: "audio",
    mimeType: "audio/wav",
    durationSec: computeDuration(stream.samples.length, stream.bytesPerSecond),
  });
}
