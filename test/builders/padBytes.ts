import { type BytesLike, joinBytes } from "./joinBytes";

/** Extends `bytes` with NULs to `length`. */
export function padBytes(bytes: BytesLike, length: number): Uint8Array {
  const paddedBytes = new Uint8Array(length);
  paddedBytes.set(joinBytes(bytes));
  return paddedBytes;
}
