import { buildFlacHeader } from "./buildFlac";
import { buildVorbisComments } from "./buildVorbisComments";
import { encodeUint32LE, joinBytes } from "./joinBytes";
import { padBytes } from "./padBytes";

const SAMPLE_RATE = 48000;
const AUDIO_SERIAL_NUMBER = 1;
const MANIFEST_SERIAL_NUMBER = 2;
const MAX_PAGE_DATA_LENGTH = 255 * 255;

export const OGG_CODECS = {
  Opus: { identification: padBytes("OpusHead", 19), commentPrefix: "OpusTags" },
  Vorbis: {
    identification: joinBytes(padBytes("\x01vorbis", 12), encodeUint32LE(SAMPLE_RATE)),
    commentPrefix: "\x03vorbis",
  },
  FLAC: {
    identification: joinBytes(padBytes("\x7fFLAC", 9), buildFlacHeader()),
    commentPrefix: "\x84\0\0\0",
  },
  Speex: {
    identification: joinBytes(padBytes("Speex   ", 36), encodeUint32LE(SAMPLE_RATE)),
    commentPrefix: "",
  },
};

export interface OggOptions {
  codec?: { identification: Uint8Array; commentPrefix: string };
  comments?: Record<string, string>;
  manifestStore?: Uint8Array;
}

/** A two-second file without page checksums. */
export function buildOgg({
  codec = OGG_CODECS.Opus,
  comments = {},
  manifestStore,
}: OggOptions = {}): Uint8Array {
  return joinBytes(
    buildPages(AUDIO_SERIAL_NUMBER, codec.identification),
    manifestStore ? buildPages(MANIFEST_SERIAL_NUMBER, joinBytes("\0c2pa", manifestStore)) : [],
    buildPages(AUDIO_SERIAL_NUMBER, joinBytes(codec.commentPrefix, buildVorbisComments(comments))),
    buildPages(AUDIO_SERIAL_NUMBER, joinBytes("first second"), SAMPLE_RATE),
    buildPages(AUDIO_SERIAL_NUMBER, joinBytes("last second"), 2 * SAMPLE_RATE),
  );
}

function buildPages(serialNumber: number, packet: Uint8Array, granulePosition = 0): Uint8Array {
  const header = joinBytes(
    "OggS\0\0",
    padBytes(encodeUint32LE(granulePosition), 8),
    encodeUint32LE(serialNumber),
  );
  const pages = [];
  for (let offset = 0; offset <= packet.length; offset += MAX_PAGE_DATA_LENGTH) {
    const data = packet.subarray(offset, offset + MAX_PAGE_DATA_LENGTH);
    const segmentLengths = Array(Math.floor(data.length / 255)).fill(255);
    if (data.length < MAX_PAGE_DATA_LENGTH) segmentLengths.push(data.length % 255);
    pages.push(joinBytes(padBytes(header, 26), [segmentLengths.length], segmentLengths, data));
  }
  return joinBytes(...pages);
}
