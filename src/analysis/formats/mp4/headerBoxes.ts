import type { ByteReader } from "../../bytes/ByteReader";
import type { ByteSource } from "../../bytes/ByteSource";
import { readPrefix } from "../../bytes/rangeReads";
import { type BoxHeader, getDataRange, readVersionAndFlags } from "../isobmff/boxes";

const UNKNOWN_DURATIONS = [2 ** 32 - 1, 2 ** 64];
const FIXED_POINT_ONE = 0x10000;

interface FullBox {
  version: number;
  flags: number;
  /** Over the fixed-size fields that follow the flags. */
  reader: ByteReader;
}

export interface Timing {
  /** Since 1904. */
  creationTimeSec: number;
  /** Units per second. */
  timescale: number;
  /** 0 if unknown. */
  duration: number;
}

export interface TrackHeader {
  trackId: number;
  width: number;
  height: number;
  isQuarterTurned: boolean;
}

export async function readFullBox(source: ByteSource, box: BoxHeader): Promise<FullBox> {
  const reader = await readPrefix(source, getDataRange(box));
  const { version, flags } = readVersionAndFlags(reader);
  return { version, flags, reader };
}

export function readTime({ reader, version }: FullBox): number {
  return version === 1 ? reader.readUint64BE() : reader.readUint32BE();
}

/** Reads an `mvhd` or `mdhd` box. */
export async function readTiming(source: ByteSource, header: BoxHeader): Promise<Timing> {
  const box = await readFullBox(source, header);
  const creationTimeSec = readTime(box);
  readTime(box); // modification
  const timescale = box.reader.readUint32BE();
  const duration = readTime(box);
  return {
    creationTimeSec,
    timescale,
    duration: UNKNOWN_DURATIONS.includes(duration) ? 0 : duration,
  };
}

/** Reads a `tkhd` box. */
export async function readTrackHeader(source: ByteSource, header: BoxHeader): Promise<TrackHeader> {
  const box = await readFullBox(source, header);
  const { reader } = box;
  readTime(box); // creation
  readTime(box); // modification
  const trackId = reader.readUint32BE();
  reader.skipBytes(4); // reserved
  readTime(box); // duration
  reader.skipBytes(16); // layer, alternate group, volume
  const cosine = reader.readInt32BE();
  const sine = reader.readInt32BE();
  reader.skipBytes(28); // rest of the transformation matrix
  return {
    trackId,
    width: Math.round(reader.readUint32BE() / FIXED_POINT_ONE),
    height: Math.round(reader.readUint32BE() / FIXED_POINT_ONE),
    isQuarterTurned: Math.abs(sine) > Math.abs(cosine),
  };
}
