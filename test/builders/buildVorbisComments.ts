import { encodeUtf8, joinBytes, uint32LE } from "./joinBytes";

export function buildVorbisComments(comments: Record<string, string>, vendor = ""): Uint8Array {
  const entries = Object.entries(comments).map(([key, value]) => prefixLength(`${key}=${value}`));
  return joinBytes(prefixLength(vendor), uint32LE(entries.length), ...entries);
}

function prefixLength(text: string): Uint8Array {
  const bytes = encodeUtf8(text);
  return joinBytes(uint32LE(bytes.length), bytes);
}
