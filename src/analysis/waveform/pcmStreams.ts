// Each function describes a container's samples as PCM, or returns null if they are compressed.
import type { ByteRange } from "../bytes/ByteSource";
import type { AiffStream } from "../formats/aiff/readAiffMetadata";
import type { CafStream } from "../formats/caf/readCafMetadata";
import type { WavStream } from "../formats/wav/readWavMetadata";

export interface PcmStream {
  sampleType: "signed" | "unsigned" | "float";
  isLittleEndian: boolean;
  channelCount: number;
  /** Bytes of one sample of every channel. */
  blockSize: number;
  samples: ByteRange;
}

const WAV_INTEGER_TAG = 1;
const WAV_FLOAT_TAG = 3;
const AIFF_INTEGER_TYPES = ["NONE", "twos", "sowt", "in24", "in32"];
const AIFF_FLOAT_TYPE = /^fl(32|64)$/i;
const CAF_FLOAT_FLAG = 1;
const CAF_LITTLE_ENDIAN_FLAG = 2;

export function describeWavSamples(stream: WavStream): PcmStream | null {
  const { formatTag, blockSize, channelCount } = stream;
  if (formatTag === WAV_FLOAT_TAG) return { ...stream, sampleType: "float", isLittleEndian: true };
  if (formatTag !== WAV_INTEGER_TAG) return null;
  const sampleType = blockSize === channelCount ? "unsigned" : "signed";
  return { ...stream, sampleType, isLittleEndian: true };
}

export function describeAiffSamples(stream: AiffStream): PcmStream | null {
  const { compressionType, channelCount, bitsPerSample, samples } = stream;
  const [, floatBitCount] = AIFF_FLOAT_TYPE.exec(compressionType) ?? [];
  if (!floatBitCount && !AIFF_INTEGER_TYPES.includes(compressionType)) return null;
  return {
    sampleType: floatBitCount ? "float" : "signed",
    isLittleEndian: compressionType === "sowt",
    channelCount,
    blockSize: channelCount * Math.ceil(Number(floatBitCount ?? bitsPerSample) / 8),
    samples,
  };
}

export function describeCafSamples(stream: CafStream): PcmStream | null {
  const { formatId, formatFlags, bytesPerPacket, channelCount, samples } = stream;
  if (formatId !== "lpcm") return null;
  return {
    sampleType: formatFlags & CAF_FLOAT_FLAG ? "float" : "signed",
    isLittleEndian: (formatFlags & CAF_LITTLE_ENDIAN_FLAG) !== 0,
    channelCount,
    blockSize: bytesPerPacket,
    samples,
  };
}
