export type BytesLike = Uint8Array | number[] | string;

/** Concatenates `parts`. A string contributes one byte a character. */
export function joinBytes(...parts: BytesLike[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(typeof part === "string" ? Buffer.from(part, "latin1") : part, offset);
    offset += part.length;
  }
  return bytes;
}

export function encodeUtf8(text: string): Uint8Array {
  return new Uint8Array(Buffer.from(text, "utf8"));
}

export function uint16BE(value: number): number[] {
  return [(value >>> 8) & 0xff, value & 0xff];
}

export function uint32BE(value: number): number[] {
  return [...uint16BE(value >>> 16), ...uint16BE(value)];
}

export function uint16LE(value: number): number[] {
  return uint16BE(value).reverse();
}

export function uint32LE(value: number): number[] {
  return uint32BE(value).reverse();
}
