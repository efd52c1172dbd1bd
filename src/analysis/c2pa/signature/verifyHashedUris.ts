import { equalBytes } from "@noble/curves/utils.js";

import type { Hasher } from "../../bytes/Hasher";
import { requireBytes, type UnknownRecord } from "../encoding/values";
import { ignoreFormatError } from "../../tryParse";
import type { SignatureStatus } from "../types";
import type { ValidationContext } from "../ValidationContext";
import { requireHashAlgorithm } from "./algorithms";

/** A hashed URI with the bytes that it resolves to, or null if it resolves to nothing. */
interface ResolvedUri {
  reference: UnknownRecord;
  hashedBytes: Uint8Array | null;
}

/** Verifies hashed URIs. `claim` supplies the default hash algorithm. */
export async function verifyHashedUris(
  uris: ResolvedUri[],
  claim: UnknownRecord,
  { hasher, checkCancellation }: ValidationContext,
): Promise<SignatureStatus> {
  let status: SignatureStatus = "valid";
  for (const uri of uris) {
    await checkCancellation();
    const isMatch = await matchHashedUri(uri, claim, hasher).catch(ignoreFormatError);
    if (isMatch === false) return "invalid";
    if (isMatch === null) status = "unchecked";
  }
  return status;
}

async function matchHashedUri(
  { reference, hashedBytes }: ResolvedUri,
  claim: UnknownRecord,
  hasher: Hasher,
): Promise<boolean> {
  if (!hashedBytes) return false;
  const algorithm = requireHashAlgorithm(reference.alg ?? claim.alg);
  const expectedHash = requireBytes(reference.hash, "hash");
  return equalBytes(await hasher.hashBytes(algorithm, hashedBytes), expectedHash);
}
