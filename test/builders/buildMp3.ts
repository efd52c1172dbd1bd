import { buildId3v2Tag, type Id3v2Options } from "./buildId3v2Tag";
import { type BytesLike, joinBytes } from "./joinBytes";
import { padBytes } from "./padBytes";

/** Mono Layer III frames. Each lasts 24 ms. */
export const MPEG_FORMATS = {
  "MPEG-1": { header: [0xff, 0xfb, 0x14, 0xc0], frameLength: 96 },
  "MPEG-2": { header: [0xff, 0xf3, 0x44, 0xc0], frameLength: 96 },
};

export function buildMp3(tag: Id3v2Options = {}): Uint8Array {
  return joinBytes(buildId3v2Tag(tag), buildMpegFrames(5));
}

export function buildMpegFrames(frameCount: number, format = MPEG_FORMATS["MPEG-1"]): Uint8Array {
  return joinBytes(...Array.from({ length: frameCount }, () => buildMpegFrame([], format)));
}

/** `data` starts with the side information. */
export function buildMpegFrame(data: BytesLike, format = MPEG_FORMATS["MPEG-1"]): Uint8Array {
  return padBytes(joinBytes(format.header, data), format.frameLength);
}
