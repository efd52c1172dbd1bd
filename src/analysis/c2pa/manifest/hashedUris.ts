import { equalBytes } from "@noble/curves/utils.js";

import type { Hasher } from "../../bytes/Hasher";
import { ignoreFormatError } from "../../errors";
import { requireBytes, toRecord, toText, type UnknownRecord } from "../encoding/values";
import { requireHashAlgorithm } from "../signature/algorithms";
import type { SignatureStatus, ValidationContext } from "../types";

// An absolute URI is `self#jumbf=/c2pa/<manifest>/c2pa.assertions/<assertion>`; early writers omit
// the first slash. A relative one is `self#jumbf=c2pa.assertions/<assertion>`.
const MANIFEST_LABEL_PATTERN = /^self#jumbf=\/?c2pa\/([^/]+)/;

/** A hashed URI with the bytes that it resolves to, or null if it resolves to nothing. */
interface ResolvedUri {
  reference: UnknownRecord;
  hashedBytes: Uint8Array | null;
}

/** Returns null for a relative URI. */
export function getManifestLabel(hashedUri: unknown): string | null {
  return MANIFEST_LABEL_PATTERN.exec(getUrl(hashedUri))?.[1] ?? null;
}

export function getAssertionLabel(hashedUri: unknown): string {
  const url = getUrl(hashedUri);
  return url.slice(url.lastIndexOf("/") + 1);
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

function getUrl(hashedUri: unknown): string {
  return toText(toRecord(hashedUri).url) ?? "";
}
