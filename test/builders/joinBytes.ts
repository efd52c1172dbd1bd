export type BytesLike = Uint8Array | number[] | string;

/** Concatenates `parts`. A string contributes one byte a character. */
export function joinBytes(...parts: BytesLike[]): Uint8Array {
  const buffers = parts.map((part) =>
    typeof part === "string" ? Buffer.from(part, "latin1") : Buffer.from(part),
  );
  return new Uint8Array(Buffer.concat(buffers));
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
