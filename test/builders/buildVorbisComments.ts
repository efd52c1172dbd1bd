import { encodeUtf8, joinBytes, uint32LE } from "./joinBytes";

export function buildVorbisComments(comments: Record<string, string>, vendor = ""): Uint8Array {
  const entries = Object.entries(comments).map(([key, value]) =>
    encodeLengthPrefixed(`${key}=${value}`),
  );
  return joinBytes(encodeLengthPrefixed(vendor), uint32LE(entries.length), ...entries);
}

function encodeLengthPrefixed(text: string): Uint8Array {
  const bytes = encodeUtf8(text);
  return joinBytes(uint32LE(bytes.length), bytes);
}
