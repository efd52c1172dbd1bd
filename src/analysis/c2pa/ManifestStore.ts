import type { SkipCause } from "../errors";
import type { Box } from "../formats/isobmff/boxes";
import type { UnknownRecord } from "./encoding/values";

export interface ManifestStore {
  activeManifest: Manifest;
  manifestsByLabel: Map<string, Manifest>;
}

export interface Manifest {
  label: string;
  /** An update manifest has no hard binding and relies on that of its parent. */
  isUpdate: boolean;
  /** The bytes that an ingredient's hashed URI of the manifest covers. */
  hashedBytes: Uint8Array;
  /** The bytes that an ingredient's hashed URI of the signature covers. */
  hashedSignatureBytes: Uint8Array;
  claim: UnknownRecord;
  /** The claim as stored, which is the payload of the signature. */
  claimBytes: Uint8Array;
  /** The encoded COSE_Sign1 structure; empty if the signature box is missing. */
  signatureBytes: Uint8Array;
  /** The assertions that the claim references, in its order. */
  assertions: Assertion[];
}

export interface Assertion {
  /** As stored, such as `c2pa.ingredient.v3__1`. */
  label: string;
  /** The label without version and instance suffixes, such as `c2pa.ingredient`. */
  baseLabel: string;
  /** The claim's hashed URI of the assertion. */
  reference: UnknownRecord;
  /** The bytes that `reference` covers; null if the assertion is missing or redacted. */
  hashedBytes: Uint8Array | null;
  /** The `cbor` or `json` box. Undefined if the content is binary. */
  contentBox: Box | undefined;
  /** As much of `contentBox` as could be decoded. */
  content: UnknownRecord;
  /** Why `content` is incomplete. */
  skipCause?: SkipCause;
}

export function isHashAssertion({ label }: Assertion): boolean {
  return label.startsWith("c2pa.hash.");
}
