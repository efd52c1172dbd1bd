import { equalBytes } from "@noble/curves/utils.js";
import { encode as encodeCbor } from "cborg";

import { DerElement } from "../encoding/DerElement";
import { requireBytes, toRecord, toRecords } from "../encoding/values";
import { encodeToBeSigned, type ClaimSignature } from "../signature/readClaimSignature";
import { verifySignature } from "../signature/verifySignature";
import type { ValidationContext } from "../ValidationContext";
import { canSign } from "./certificateConstraints";
import type { Certificate } from "./readCertificate";
import { readTimestampToken, type Digest } from "./readTimestampToken";

export interface Timestamp {
  /** Milliseconds since the epoch. */
  time: number;
  authority: Certificate;
  certificates: Certificate[];
}

/**
 * Returns the timestamp of `claimSignature` if it covers that signature and its authority signed
 * it, or else null. The authority may be untrusted. Rejects with FormatError if it is malformed.
 */
export async function verifyTimestamp(
  claimSignature: ClaimSignature,
  context: ValidationContext,
): Promise<Timestamp | null> {
  const { sigTst, sigTst2 } = claimSignature.headers;
  if (!sigTst && !sigTst2) return null;
  // `sigTst` is a response (status, token) for the claim; `sigTst2` is a token for the signature.
  const token = readTimestampToken(sigTst2 ? readHeader(sigTst2) : readHeader(sigTst).getChild(1));
  const payload = sigTst2 ? encodeCbor(claimSignature.signature) : claimSignature.claimBytes;
  const stampedData = encodeToBeSigned("CounterSignature", claimSignature, payload);
  const { time, certificates } = token;
  const authority = certificates.find((certificate) => canSign(certificate, "timestamping"));

  const isValid =
    authority !== undefined &&
    (await matchDigest(token.imprint, stampedData, context)) &&
    (await matchDigest(token.contentDigest, token.content, context)) &&
    (await verifySignature(token, authority.publicKeyInfo, context));
  return isValid ? { time, authority, certificates } : null;
}

function readHeader(header: unknown): DerElement {
  const [entry] = toRecords(toRecord(header).tstTokens);
  return DerElement.parse(requireBytes(entry?.val, "val"));
}

async function matchDigest(
  digest: Digest,
  data: Uint8Array,
  { hasher }: ValidationContext,
): Promise<boolean> {
  return equalBytes(await hasher.hashBytes(digest.algorithm, data), digest.value);
}
