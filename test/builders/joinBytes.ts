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

export function encodeUint16BE(value: number): number[] {
  return [(value >>> 8) & 0xff, value & 0xff];
}

export function encodeUint32BE(value: number): number[] {
  return [...encodeUint16BE(value >>> 16), ...encodeUint16BE(value)];
}

export function encodeUint16LE(value: number): number[] {
  return encodeUint16BE(value).reverse();
}

export function encodeUint32LE(value: number): number[] {
  return encodeUint32BE(value).reverse();
}
