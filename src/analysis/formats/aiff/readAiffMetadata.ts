import { ByteReader } from "../../bytes/ByteReader";
import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { readMetadataBlock, readPrefix } from "../../bytes/rangeReads";
import { decodeUtf8 } from "../../bytes/text";
import { FormatError } from "../../errors";
import type { FieldRole, MediaMetadata } from "../../MediaMetadata";
import { createTagFields, readUntypedFields } from "../../metadata/fields";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectXmpRange } from "../../metadata/xmp/collectXmp";
import { type Chunk, findChunk, LIST_HEADER_SIZE, listChunks } from "../riff/chunks";
import { collectChunkMetadata } from "../riff/collectChunkMetadata";
import { examineFormEnd } from "../riff/examineFormEnd";
import { computeDuration } from "../timing";

const BLOCK = "AIFF";
const STREAM_CHUNK_NAMES = ["COMM", "SSND", "FVER", "CHAN", "FLLR"];
const TEXT_CHUNK_ROLES = new Map<string, FieldRole>([
  ["NAME", "title"],
  ["AUTH", "creator"],
  ["(c) ", "credit"],
  ["ANNO", "comment"],
]);
const APPLICATION_ID_SIZE = 4;
/** The offset of the first sample and the block size. */
const SOUND_HEADER_SIZE = 8;
/** The bias of an 80-bit float's exponent, plus the 63 fraction bits of its significand. */
const EXPONENT_OFFSET = 16383 + 63;
/** With this compression, the header counts packets instead of samples. */
const SAMPLES_PER_IMA4_PACKET = 64;

export interface AiffStream {
  /** `NONE` for big-endian integers. AIFF-C adds others, such as `sowt` and `fl32`. */
  compressionType: string;
  channelCount: number;
  bitsPerSample: number;
  durationSec: number | undefined;
  samples: ByteRange;
}

/** Reads an AIFF or AIFF-C file. */
export async function readAiffMetadata(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<MediaMetadata> {
  const chunks = await listAiffChunks(source);
  for (const chunk of chunks) {
    if (STREAM_CHUNK_NAMES.includes(chunk.name)) continue;
    await collector.tryReadBlock(BLOCK, () => collectChunk(source, chunk, collector));
  }
  await examineFormEnd(source, chunks, collector, "big");
  collector.isIncomplete ||= (findChunk(chunks, "SSND")?.data.length ?? 0) <= SOUND_HEADER_SIZE;

  const stream = await collector.readRequiredBlock(() => readAiffStream(source, chunks));
  return collector.toMetadata({
    format: "aiff",
    mediaType: "audio",
    mimeType: "audio/aiff",
    durationSec: stream?.durationSec,
  });
}

/** A writer that cannot seek leaves the size of `SSND` at 0; its samples then end with the file. */
export async function listAiffChunks(source: ByteSource): Promise<Chunk[]> {
  const chunks = await listChunks(source, LIST_HEADER_SIZE, source.size, "big");
  const soundChunk = findChunk(chunks, "SSND");
  if (soundChunk?.declaredSize !== 0) return chunks;
  soundChunk.data.length = source.size - soundChunk.data.offset;
  return chunks.slice(0, chunks.indexOf(soundChunk) + 1);
}

export async function readAiffStream(source: ByteSource, chunks: Chunk[]): Promise<AiffStream> {
  const commonChunk = findChunk(chunks, "COMM");
  const sound = findChunk(chunks, "SSND")?.data;
  if (!commonChunk || !sound) throw new FormatError(`${chunks.length} chunks lack COMM or SSND`);

  const reader = await readPrefix(source, commonChunk.data);
  const channelCount = reader.readUint16BE();
  const frameCount = reader.readUint32BE();
  const bitsPerSample = reader.readUint16BE();
  const sampleRate = 2 ** (reader.readUint16BE() - EXPONENT_OFFSET) * reader.readUint64BE();
  const compressionType = reader.remainingLength >= 4 ? reader.readFourCc() : "NONE";

  const samples = {
    offset: sound.offset + SOUND_HEADER_SIZE,
    length: sound.length - SOUND_HEADER_SIZE,
  };
  const sampleCount =
    frameCount * (compressionType === "ima4" ? SAMPLES_PER_IMA4_PACKET : 1) ||
    (samples.length * 8) / (channelCount * bitsPerSample);
  const durationSec = computeDuration(sampleCount, sampleRate);
  return { compressionType, channelCount, bitsPerSample, durationSec, samples };
}

async function collectChunk(
  source: ByteSource,
  chunk: Chunk,
  collector: MetadataCollector,
): Promise<void> {
  const { name, data } = chunk;
  const role = TEXT_CHUNK_ROLES.get(name);
  if (role) {
    const text = decodeUtf8(await readMetadataBlock(source, data));
    collector.addFields(BLOCK, createTagFields(BLOCK, name.trim(), text, role));
  } else if (name === "COMT") {
    collectComments(await readMetadataBlock(source, data), collector);
  } else if (name === "APPL") {
    await collectApplicationData(source, data, collector);
  } else {
    await collectChunkMetadata(source, chunk, collector);
  }
}

function collectComments(bytes: Uint8Array, collector: MetadataCollector): void {
  const reader = new ByteReader(bytes);
  const commentCount = reader.readUint16BE();
  for (let index = 0; index < commentCount; index++) {
    reader.skipBytes((reader.offset % 2) + 6); // padding, timestamp, marker id
    const text = decodeUtf8(reader.readBytes(reader.readUint16BE()));
    collector.addFields(BLOCK, createTagFields(BLOCK, "COMT", text, "comment"));
  }
}

async function collectApplicationData(
  source: ByteSource,
  data: ByteRange,
  collector: MetadataCollector,
): Promise<void> {
  const applicationId = (await readPrefix(source, data)).readFourCc();
  const range = {
    offset: data.offset + APPLICATION_ID_SIZE,
    length: data.length - APPLICATION_ID_SIZE,
  };
  if (applicationId === "XMP ") await collectXmpRange(source, range, collector);
  else collector.addFields(BLOCK, await readUntypedFields(source, range, BLOCK, applicationId));
}
