import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock, readPrefix } from "../../bytes/rangeReads";
import { FormatError } from "../../errors";
import type { MediaMetadata } from "../../MediaMetadata";
import { readFixedWidthFields } from "../../metadata/fields";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { type Chunk, findChunk } from "../riff/chunks";
import { collectChunkMetadata, collectManifestChunk } from "../riff/collectChunkMetadata";
import { examineFormEnd } from "../riff/examineFormEnd";
import { computeDuration } from "../timing";
import { listWavChunks } from "./listWavChunks";

const STREAM_CHUNK_NAMES = ["ds64", "fmt ", "fact", "data"];
const BROADCAST_EXTENSION_LAYOUT = {
  Description: { offset: 0, length: 256 },
  Originator: { offset: 256, length: 32 },
  OriginatorReference: { offset: 288, length: 32 },
  CodingHistory: { offset: 602, length: Infinity },
};

const EXTENSIBLE_FORMAT_TAG = 0xfffe;
const SUBFORMAT_OFFSET = 24;

export interface WavStream {
  formatTag: number;
  channelCount: number;
  bytesPerSecond: number;
  /** Bytes of one sample of every channel. */
  blockSize: number;
  samples: ByteRange;
}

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

export async function readWavStream(source: ByteSource, chunks: Chunk[]): Promise<WavStream> {
  const formatChunk = findChunk(chunks, "fmt ");
  const dataChunk = findChunk(chunks, "data");
  if (!formatChunk || !dataChunk) {
    throw new FormatError(`None of ${chunks.length} chunks is ${formatChunk ? "data" : "fmt"}`);
  }

  const reader = await readPrefix(source, formatChunk.data);
  let formatTag = reader.readUint16LE();
  const channelCount = reader.readUint16LE();
  reader.skipBytes(4); // sample rate
  const bytesPerSecond = reader.readUint32LE();
  const blockSize = reader.readUint16LE();
  if (formatTag === EXTENSIBLE_FORMAT_TAG && formatChunk.data.length > SUBFORMAT_OFFSET) {
    // The subformat GUID starts with the actual format tag.
    reader.offset = SUBFORMAT_OFFSET;
    formatTag = reader.readUint16LE();
  }
  return { formatTag, channelCount, bytesPerSecond, blockSize, samples: dataChunk.data };
}
