import { ByteReader } from "../../bytes/ByteReader";
import { hasSignature } from "../../bytes/hasSignature";
import { parseStreamInfo } from "../flac/parseStreamInfo";

const OPUS_GRANULE_RATE = 48000;
const OPUS_PRE_SKIP_OFFSET = 10;
const VORBIS_SAMPLE_RATE_OFFSET = 12;
const FLAC_STREAMINFO_OFFSET = 17;
const FLAC_BLOCK_HEADER_SIZE = 4;
const SPEEX_SAMPLE_RATE_OFFSET = 36;

export interface OggCodec {
  /** Offset of the Vorbis comments in the stream's second packet. */
  commentOffset: number;
  granulesPerSecond: number;
  /** Granules at the start that a decoder discards. */
  preSkip: number;
}

/** Returns null unless `firstPacket` is the identification header of a supported audio codec. */
export function identifyCodec(firstPacket: Uint8Array): OggCodec | null {
  if (hasSignature(firstPacket, "OpusHead")) {
    const preSkip = new ByteReader(firstPacket, OPUS_PRE_SKIP_OFFSET).readUint16LE();
    return { commentOffset: "OpusTags".length, granulesPerSecond: OPUS_GRANULE_RATE, preSkip };
  }
  if (hasSignature(firstPacket, "\x01vorbis")) {
    const sampleRate = new ByteReader(firstPacket, VORBIS_SAMPLE_RATE_OFFSET).readUint32LE();
    return { commentOffset: "\x03vorbis".length, granulesPerSecond: sampleRate, preSkip: 0 };
  }
  if (hasSignature(firstPacket, "\x7fFLAC")) {
    const { sampleRate } = parseStreamInfo(new ByteReader(firstPacket, FLAC_STREAMINFO_OFFSET));
    return { commentOffset: FLAC_BLOCK_HEADER_SIZE, granulesPerSecond: sampleRate, preSkip: 0 };
  }
  if (hasSignature(firstPacket, "Speex   ")) {
    const sampleRate = new ByteReader(firstPacket, SPEEX_SAMPLE_RATE_OFFSET).readUint32LE();
    return { commentOffset: 0, granulesPerSecond: sampleRate, preSkip: 0 };
  }
  return null;
}
