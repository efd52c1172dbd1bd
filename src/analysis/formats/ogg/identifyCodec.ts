import { decodeUintBE, hasSignature } from "../../bytes/byteArrays";
import { ByteReader } from "../../bytes/ByteReader";
import type { PixelSize } from "../../MediaMetadata";
import { parseStreamInfo } from "../flac/audioStream";
import { computeDuration } from "../timing";

const OPUS_GRANULE_RATE = 48000;
const OPUS_PRE_SKIP_OFFSET = 10;
const VORBIS_SAMPLE_RATE_OFFSET = 12;
const FLAC_STREAMINFO_OFFSET = 17;
const FLAC_BLOCK_HEADER_SIZE = 4;
const SPEEX_SAMPLE_RATE_OFFSET = 36;
const THEORA_PICTURE_SIZE_OFFSET = 14;
const THEORA_GRANULE_SHIFT_OFFSET = 40;

export interface OggCodec {
  /** Offset of the Vorbis comments in the stream's second packet. */
  commentOffset: number;
  /** Set for video. */
  frameSize?: PixelSize;
  convertToSeconds: (granulePosition: number) => number | undefined;
}

/** Returns null unless `firstPacket` is the identification header of a supported codec. */
export function identifyCodec(firstPacket: Uint8Array): OggCodec | null {
  if (hasSignature(firstPacket, "OpusHead")) {
    const preSkip = new ByteReader(firstPacket, OPUS_PRE_SKIP_OFFSET).readUint16LE();
    return createAudioCodec("OpusTags".length, OPUS_GRANULE_RATE, preSkip);
  }
  if (hasSignature(firstPacket, "\x01vorbis")) {
    const sampleRate = new ByteReader(firstPacket, VORBIS_SAMPLE_RATE_OFFSET).readUint32LE();
    return createAudioCodec("\x03vorbis".length, sampleRate);
  }
  if (hasSignature(firstPacket, "\x7fFLAC")) {
    const { sampleRate } = parseStreamInfo(new ByteReader(firstPacket, FLAC_STREAMINFO_OFFSET));
    return createAudioCodec(FLAC_BLOCK_HEADER_SIZE, sampleRate);
  }
  if (hasSignature(firstPacket, "Speex   ")) {
    return createAudioCodec(
      0,
      new ByteReader(firstPacket, SPEEX_SAMPLE_RATE_OFFSET).readUint32LE(),
    );
  }
  return hasSignature(firstPacket, "\x80theora") ? parseTheoraHeader(firstPacket) : null;
}

/** A decoder discards the first `preSkip` samples. */
function createAudioCodec(commentOffset: number, sampleRate: number, preSkip = 0): OggCodec {
  return {
    commentOffset,
    convertToSeconds: (granulePosition) => computeDuration(granulePosition - preSkip, sampleRate),
  };
}

function parseTheoraHeader(packet: Uint8Array): OggCodec {
  const reader = new ByteReader(packet, THEORA_PICTURE_SIZE_OFFSET);
  const width = decodeUintBE(reader.readBytes(3));
  const height = decodeUintBE(reader.readBytes(3));
  reader.skipBytes(2); // picture offset
  const frameRate = reader.readUint32BE() / reader.readUint32BE();
  reader.offset = THEORA_GRANULE_SHIFT_OFFSET;
  const keyFrameUnit = 2 ** ((reader.readUint16BE() >> 5) & 0x1f);
  return {
    commentOffset: "\x81theora".length,
    frameSize: { width, height },
    // The high bits count the frames up to the last key frame, and the low bits those after it.
    convertToSeconds: (position) =>
      computeDuration(Math.floor(position / keyFrameUnit) + (position % keyFrameUnit), frameRate),
  };
}
