import { buildVorbisComments } from "./buildVorbisComments";
import { joinBytes, uint32BE } from "./joinBytes";

const SAMPLE_RATE = 48000;
const BLOCK_TYPES = { streamInfo: 0, vorbisComment: 4, picture: 6 };
const LAST_BLOCK_FLAG = 0x80;

export interface FlacOptions {
  comments?: Record<string, string>;
  vendor?: string;
  picture?: Uint8Array;
}

/** The metadata blocks of a two-second file. */
export function buildFlac({ comments = {}, vendor, picture }: FlacOptions = {}): Uint8Array {
  return joinBytes(
    buildFlacHeader(),
    picture ? buildBlock(BLOCK_TYPES.picture, picture) : [],
    buildBlock(BLOCK_TYPES.vorbisComment | LAST_BLOCK_FLAG, buildVorbisComments(comments, vendor)),
  );
}

/** The signature and the STREAMINFO block. */
export function buildFlacHeader(): Uint8Array {
  const [frameSizes, checksum] = [new Uint8Array(10), new Uint8Array(16)];
  const data = joinBytes(
    frameSizes,
    uint32BE(SAMPLE_RATE << 12),
    uint32BE(2 * SAMPLE_RATE),
    checksum,
  );
  return joinBytes("fLaC", buildBlock(BLOCK_TYPES.streamInfo, data));
}

function buildBlock(type: number, data: Uint8Array): Uint8Array {
  return joinBytes([type], uint32BE(data.length).slice(1), data);
}
