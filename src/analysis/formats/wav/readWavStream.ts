import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import { readPrefix } from "../../bytes/readPrefix";
import { FormatError } from "../../errors";
import { type Chunk, findChunk } from "../riff/chunks";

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

export async function readWavStream(source: ByteSource, chunks: Chunk[]): Promise<WavStream> {
  const formatChunk = findChunk(chunks, "fmt ");
  const dataChunk = findChunk(chunks, "data");
  if (!formatChunk || !dataChunk) throw new FormatError("WAV file lacks a fmt or data chunk");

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
