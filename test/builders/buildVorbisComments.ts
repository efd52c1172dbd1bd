import { encodeUint32LE, encodeUtf8, joinBytes } from "./joinBytes";

export function buildVorbisComments(comments: Record<string, string>, vendor = ""): Uint8Array {
  const entries = Object.entries(comments).map(([key, value]) =>
    encodeLengthPrefixed(`${key}=${value}`),
  );
  return joinBytes(encodeLengthPrefixed(vendor), encodeUint32LE(entries.length), ...entries);
}

function encodeLengthPrefixed(text: string): Uint8Array {
  const bytes = encodeUtf8(text);
  return joinBytes(encodeUint32LE(bytes.length), bytes);
}
