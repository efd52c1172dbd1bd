import type { ByteRange } from "./ByteSource";

export type HashAlgorithm = "SHA-256" | "SHA-384" | "SHA-512";

/** A range of the file, or literal bytes that are hashed at that position in the sequence. */
export type HashSegment = ByteRange | Uint8Array;

/** The platform's native digests. SHA-256 in JavaScript runs at about 2 MiB/s on Hermes. */
export interface Hasher {
  hashBytes(algorithm: HashAlgorithm, bytes: Uint8Array): Promise<Uint8Array>;
  /** Hashes the concatenation of `segments` in bounded memory. */
  hashSegments(algorithm: HashAlgorithm, segments: HashSegment[]): Promise<Uint8Array>;
}
