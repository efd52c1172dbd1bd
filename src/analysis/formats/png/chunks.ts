import { ByteReader } from "../../bytes/ByteReader";
import type { ByteRange, ByteSource } from "../../bytes/ByteSource";

export const PNG_SIGNATURE = "\x89PNG\r\n\x1a\n";
const CHUNK_HEADER_SIZE = 8;
const CRC_SIZE = 4;
const WINDOW_SIZE = 1024;
const CHUNK_TYPE_PATTERN = /^[A-Za-z]{4}$/;

export interface PngChunk {
  type: string;
  offset: number;
  endOffset: number;
  data: ByteRange;
}

/** Returns the consecutive chunks whose headers one read at `startOffset` covers. */
export async function readNextChunks(source: ByteSource, startOffset: number): Promise<PngChunk[]> {
  const reader = new ByteReader(await source.readRange(startOffset, WINDOW_SIZE));
  const chunks: PngChunk[] = [];
  while (reader.remainingLength >= CHUNK_HEADER_SIZE) {
    const offset = startOffset + reader.offset;
    const data = { offset: offset + CHUNK_HEADER_SIZE, length: reader.readUint32BE() };
    const type = reader.readFourCc();
    if (!CHUNK_TYPE_PATTERN.test(type)) break;
    reader.offset += data.length + CRC_SIZE;
    chunks.push({ type, offset, endOffset: startOffset + reader.offset, data });
  }
  return chunks;
}
