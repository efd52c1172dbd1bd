import type { SignatureAlgorithm } from "./algorithms";

export interface SignedMessage {
  /** Undefined if the algorithm is not supported. */
  algorithm: SignatureAlgorithm | undefined;
  message: Uint8Array;
  signature: Uint8Array;
}

export interface SignedDigest {
  algorithm: SignatureAlgorithm;
  digest: Uint8Array;
  signature: Uint8Array;
  /** The `subjectPublicKey` field of the signer's SubjectPublicKeyInfo. */
  key: Uint8Array;
}
