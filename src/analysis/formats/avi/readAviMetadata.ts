import type { ByteSource } from "../../bytes/ByteSource";
import { readPrefix } from "../../bytes/rangeReads";
import { FormatError } from "../../errors";
import type { FileDescription, MediaMetadata } from "../../MediaMetadata";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { type Chunk, findChunk, LIST_HEADER_SIZE, listChunks, listSubchunks } from "../riff/chunks";
import { collectChunkMetadata, collectManifestChunk } from "../riff/collectChunkMetadata";
import { examineFormEnd } from "../riff/examineFormEnd";
import { computeDuration } from "../timing";

const STREAM_CHUNK_NAMES = ["avih", "idx1", "RIFF"];
const MAIN_HEADER_WIDTH_OFFSET = 32;
const STREAM_HEADER_SCALE_OFFSET = 20;

interface AviStream {
  isVideo: boolean;
  durationSec: number | undefined;
}

export async function readAviMetadata(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<MediaMetadata> {
  const chunks = await listChunks(source, LIST_HEADER_SIZE, source.size);
  await examineFormEnd(source, chunks, collector);
  collector.isIncomplete ||= !findChunk(chunks, "movi")?.data.length;
  const headerList = findChunk(chunks, "hdrl");
  const headerChunks = headerList ? await listSubchunks(source, headerList) : [];
  const description = await readDescription(source, headerChunks);

  // Cameras put the INFO list inside the header list.
  for (const chunk of [...headerChunks, ...chunks]) {
    if (STREAM_CHUNK_NAMES.includes(chunk.name)) continue;
    await collectChunkMetadata(source, chunk, collector);
  }
  await collectManifestChunk(source, "AVI ", chunks, collector);
  return collector.toMetadata(description);
}

async function readDescription(source: ByteSource, chunks: Chunk[]): Promise<FileDescription> {
  const streams: AviStream[] = [];
  for (const chunk of chunks) {
    if (chunk.name === "strl") streams.push(await readStream(source, chunk));
  }
  const stream = streams.find(({ isVideo }) => isVideo) ?? streams[0];
  const mainHeader = findChunk(chunks, "avih");
  if (!mainHeader || !stream) {
    throw new FormatError(
      `None of ${chunks.length} header chunks is ${mainHeader ? "strl" : "avih"}`,
    );
  }

  const description: FileDescription = {
    format: "avi",
    mediaType: stream.isVideo ? "video" : "audio",
    mimeType: "video/x-msvideo",
    durationSec: stream.durationSec,
  };
  if (!stream.isVideo) return description;
  const reader = await readPrefix(source, mainHeader.data);
  reader.skipBytes(MAIN_HEADER_WIDTH_OFFSET);
  return { ...description, width: reader.readUint32LE(), height: reader.readUint32LE() };
}

async function readStream(source: ByteSource, streamList: Chunk): Promise<AviStream> {
  const header = findChunk(await listSubchunks(source, streamList), "strh");
  if (!header) throw new FormatError(`AVI stream at offset ${streamList.offset} lacks strh`);

  const reader = await readPrefix(source, header.data);
  const isVideo = reader.readAscii(4) === "vids";
  reader.offset = STREAM_HEADER_SCALE_OFFSET;
  const scale = reader.readUint32LE();
  const rate = reader.readUint32LE();
  reader.skipBytes(4); // start time
  const sampleCount = reader.readUint32LE();
  // A writer that cannot seek leaves a placeholder count that no file of this size could hold.
  const durationSec =
    sampleCount < source.size ? computeDuration(sampleCount * scale, rate) : undefined;
  return { isVideo, durationSec };
}
