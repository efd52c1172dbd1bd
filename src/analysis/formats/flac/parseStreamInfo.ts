import type { ByteReader } from "../../bytes/ByteReader";

export interface StreamInfo {
  /** Samples per frame. */
  maxBlockSize: number;
  sampleRate: number;
  /** 0 if the encoder could not seek back to store it. */
  sampleCount: number;
}

/** Parses the data of a STREAMINFO block at the cursor of `reader`. */
export function parseStreamInfo(reader: ByteReader): StreamInfo {
  reader.skipBytes(2); // minimum block size
  const maxBlockSize = reader.readUint16BE();
  reader.skipBytes(6); // minimum and maximum frame size
  // 20 bits of sample rate, 8 bits of channel count and bit depth, 36 bits of sample count.
  const highBits = reader.readUint32BE();
  return {
    maxBlockSize,
    sampleRate: highBits >>> 12,
    sampleCount: (highBits & 0xf) * 2 ** 32 + reader.readUint32BE(),
  };
}
