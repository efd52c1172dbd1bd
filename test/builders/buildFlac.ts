import { computeCrc8 } from "../../src/analysis/formats/flac/audioStream";
import { buildVorbisComments } from "./buildVorbisComments";
import { encodeUint16BE, encodeUint32BE, joinBytes } from "./joinBytes";

const SAMPLE_RATE = 48000;
const BLOCK_SIZE = SAMPLE_RATE;
const BLOCK_TYPES = { streamInfo: 0, vorbisComment: 4, picture: 6 };
const LAST_BLOCK_FLAG = 0x80;

export interface FlacOptions {
  comments?: Record<string, string>;
  vendor?: string;
  picture?: Uint8Array;
}

/** A two-second file whose two frames have headers but no samples. */
export function buildFlac({ comments = {}, vendor, picture }: FlacOptions = {}): Uint8Array {
  return joinBytes(
    buildFlacHeader(),
    picture ? buildBlock(BLOCK_TYPES.picture, picture) : [],
    buildBlock(BLOCK_TYPES.vorbisComment | LAST_BLOCK_FLAG, buildVorbisComments(comments, vendor)),
    buildFlacFrame(0),
    buildFlacFrame(1),
  );
}

/** The signature and the STREAMINFO block. */
export function buildFlacHeader(): Uint8Array {
  const [frameSizes, checksum] = [new Uint8Array(6), new Uint8Array(16)];
  const data = joinBytes(
    encodeUint16BE(BLOCK_SIZE),
    encodeUint16BE(BLOCK_SIZE),
    frameSizes,
    encodeUint32BE(SAMPLE_RATE << 12),
    encodeUint32BE(2 * SAMPLE_RATE),
    checksum,
  );
  return joinBytes("fLaC", buildBlock(BLOCK_TYPES.streamInfo, data));
}

export function buildFlacFrame(frameIndex: number): Uint8Array {
  const header = joinBytes([0xff, 0xf8, 0x70, 0, frameIndex], encodeUint16BE(BLOCK_SIZE - 1));
  return joinBytes(header, [computeCrc8(header)], new Uint8Array(100));
}

function buildBlock(type: number, data: Uint8Array): Uint8Array {
  return joinBytes([type], encodeUint32BE(data.length).slice(1), data);
}
