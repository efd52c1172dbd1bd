import { toRecord, toText } from "../encoding/values";

// An absolute URI is `self#jumbf=/c2pa/<manifest>/c2pa.assertions/<assertion>`; early writers omit
// the first slash. A relative one is `self#jumbf=c2pa.assertions/<assertion>`.
const MANIFEST_LABEL_PATTERN = /^self#jumbf=\/?c2pa\/([^/]+)/;

function getUrl(hashedUri: unknown): string {
  return toText(toRecord(hashedUri).url) ?? "";
}

/** Returns null for a relative URI. */
export function getManifestLabel(hashedUri: unknown): string | null {
  return MANIFEST_LABEL_PATTERN.exec(getUrl(hashedUri))?.[1] ?? null;
}

export function getAssertionLabel(hashedUri: unknown): string {
  const url = getUrl(hashedUri);
  return url.slice(url.lastIndexOf("/") + 1);
}
