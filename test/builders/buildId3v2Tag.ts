import { type BytesLike, encodeUint16BE, encodeUint32BE, encodeUtf8, joinBytes } from "./joinBytes";

export const ID3_ENCODINGS = ["latin1", "utf16", "utf16be", "utf8"] as const;
export type Id3Encoding = (typeof ID3_ENCODINGS)[number];

export interface Id3v2Options {
  version?: 2 | 3 | 4;
  encoding?: Id3Encoding;
  /** Text by frame id. `TXXX:name` and `WXXX:name` set the frame's description. */
  frames?: Record<string, string>;
  manifestStore?: Uint8Array;
  /** Bytes before `frames`: an extended header, or results of `buildId3v2Frame`. */
  rawFrames?: BytesLike[];
  flags?: number;
}

export const ID3_FLAGS = { unsynchronised: 0x80, extendedHeader: 0x40, footer: 0x10 };

export function buildId3v2Tag({
  version = 4,
  encoding = "utf8",
  frames = {},
  manifestStore,
  rawFrames = [],
  flags = 0,
}: Id3v2Options): Uint8Array {
  const isUnsynchronised = (flags & ID3_FLAGS.unsynchronised) !== 0;
  const parts = [...rawFrames];
  for (const [name, text] of Object.entries(frames)) {
    const [frameId = "", description = ""] = name.split(":");
    const content = buildFrameContent(frameId, description, text, encoding);
    const data = isUnsynchronised && version === 4 ? applyUnsynchronisation(content) : content;
    parts.push(buildId3v2Frame(frameId, data, version));
  }
  if (manifestStore) {
    const content = joinBytes("\0application/c2pa\0c2pa\0c2pa manifest store\0", manifestStore);
    parts.push(buildId3v2Frame("GEOB", content, version));
  }

  const joinedParts = joinBytes(...parts);
  const body = isUnsynchronised && version < 4 ? applyUnsynchronisation(joinedParts) : joinedParts;
  const header = [version, 0, flags, ...encodeSyncsafe(body.length)];
  return joinBytes("ID3", header, body, flags & ID3_FLAGS.footer ? joinBytes("3DI", header) : []);
}

export function buildId3v2Frame(frameId: string, data: Uint8Array, version = 4, flags = 0) {
  if (version === 2) return joinBytes(frameId, encodeUint32BE(data.length).slice(1), data);
  const size = version === 3 ? encodeUint32BE(data.length) : encodeSyncsafe(data.length);
  return joinBytes(frameId, size, encodeUint16BE(flags), data);
}

function buildFrameContent(
  frameId: string,
  description: string,
  text: string,
  encoding: Id3Encoding,
) {
  const encodingByte = [ID3_ENCODINGS.indexOf(encoding)];
  const descriptionBytes = encodeText(`${description}\0`, encoding);
  const textBytes = encodeText(text, encoding);
  if (/^(COMM?|USLT)$/.test(frameId))
    return joinBytes(encodingByte, "eng", descriptionBytes, textBytes);
  if (frameId.startsWith("TXX")) return joinBytes(encodingByte, descriptionBytes, textBytes);
  if (frameId.startsWith("WXX")) return joinBytes(encodingByte, descriptionBytes, text);
  return frameId.startsWith("W") ? joinBytes(text) : joinBytes(encodingByte, textBytes);
}

function encodeText(text: string, encoding: Id3Encoding): Uint8Array {
  if (encoding === "utf16") return Buffer.from(`\ufeff${text}`, "utf16le");
  if (encoding === "utf16be") return Buffer.from(text, "utf16le").swap16();
  return encoding === "utf8" ? encodeUtf8(text) : joinBytes(text);
}

function encodeSyncsafe(value: number): number[] {
  return [21, 14, 7, 0].map((shift) => (value >> shift) & 0x7f);
}

function applyUnsynchronisation(bytes: Uint8Array): Uint8Array {
  return joinBytes([...bytes].flatMap((byte) => (byte === 0xff ? [0xff, 0] : [byte])));
}
