import { FormatError, ignoreFormatError } from "../../errors";
import { type BoxHeader, listBoxHeaders } from "../../formats/isobmff/boxes";
import { requireUint, toRecord, toRecords, type UnknownRecord } from "../encoding/values";
import { getAssertionLabel } from "../manifest/hashedUris";
import type { Assertion, Manifest } from "../ManifestStore";
import type { CredentialsReport } from "../types";
import { type Asset, createPartAsset } from "./Asset";
import { matchBmffHash } from "./matchBmffHash";
import { matchBoxHash } from "./matchBoxHash";
import { matchDataHash } from "./matchDataHash";
import { createRange } from "./ranges";

export type BindingReport = Pick<CredentialsReport, "bindingStatus" | "isLocationRemoved">;

/** Rejects with FormatError if `binding` is malformed or unsupported, or excludes content. */
type BindingMatcher = (binding: UnknownRecord, asset: Asset) => Promise<boolean>;
type PartLocation = Omit<BoxHeader, "type">;

// The specification tells validators to ignore the unversioned `c2pa.hash.bmff`.
const MATCHERS_BY_LABEL = new Map<string, BindingMatcher>([
  ["c2pa.hash.data", matchDataHash],
  ["c2pa.hash.boxes", matchBoxHash],
  ["c2pa.hash.bmff.v2", matchBmffHash],
  ["c2pa.hash.bmff.v3", matchBmffHash],
]);
const PART_SUFFIX_PATTERN = /\.part|__\d+$/g;
const MULTI_ASSET_LABEL = "c2pa.hash.multi-asset";
const MAX_PART_COUNT = 100;

/** Checks the hard binding of a standard manifest against the content of `asset`. */
export async function validateBinding(manifest: Manifest, asset: Asset): Promise<BindingReport> {
  const isMatch = await matchWholeAsset(manifest, asset).catch(ignoreFormatError);
  if (isMatch === null) return { bindingStatus: "unchecked" };
  if (isMatch || (await matchParts(manifest, asset).catch(ignoreFormatError))) {
    return { bindingStatus: "match" };
  }
  const isLocationRemoved = await matchWithoutLocation(manifest, asset).catch(ignoreFormatError);
  return { bindingStatus: "mismatch", ...(isLocationRemoved && { isLocationRemoved }) };
}

/**
 * Tests whether a zeroed location can be the only change: it lies in hashed bytes, the layout is
 * as signed, and every digest that does not cover it matches.
 */
async function matchWithoutLocation(manifest: Manifest, asset: Asset): Promise<boolean> {
  const redactedRange = await asset.findZeroedLocation();
  if (!redactedRange) return false;
  const hasParts = manifest.assertions.some(({ label }) => label === MULTI_ASSET_LABEL);
  const matchAsset = hasParts ? matchParts : matchWholeAsset;
  return matchAsset(manifest, { ...asset, redactedRange });
}

function matchWholeAsset(manifest: Manifest, asset: Asset): Promise<boolean> {
  const binding = manifest.assertions.find(({ label }) => MATCHERS_BY_LABEL.has(label));
  return matchAssertion(binding, manifest, asset);
}

async function matchAssertion(
  assertion: Assertion | undefined,
  manifest: Manifest,
  asset: Asset,
): Promise<boolean> {
  if (!assertion) throw new FormatError(`Manifest ${manifest.label} lacks the hash assertion`);
  const { label, content, skipCause } = assertion;
  if (skipCause) throw new FormatError(`Hash assertion ${label} is ${skipCause}`);
  const matchBinding = MATCHERS_BY_LABEL.get(label.replace(PART_SUFFIX_PATTERN, ""));
  if (!matchBinding) throw new FormatError(`Hash assertion ${label} is not supported`);
  return matchBinding({ ...content, alg: content.alg ?? manifest.claim.alg }, asset);
}

/** Checks `c2pa.hash.multi-asset`, with which a motion photo still matches without its video. */
async function matchParts(manifest: Manifest, asset: Asset): Promise<boolean> {
  const findAssertion = (label: string): Assertion | undefined =>
    manifest.assertions.find((assertion) => assertion.label === label);
  const parts = toRecords(findAssertion(MULTI_ASSET_LABEL)?.content.parts);

  let matchedLength = 0;
  for (const part of parts.slice(0, MAX_PART_COUNT)) {
    const location = await locatePart(toRecord(part.location), asset);
    if (!location && part.optional === true) continue;
    if (location?.offset !== matchedLength || location.endOffset > asset.source.size) return false;
    const assertion = findAssertion(getAssertionLabel(part.hashAssertion));
    const partAsset = createPartAsset(asset, createRange(location.dataOffset, location.endOffset));
    if (!(await matchAssertion(assertion, manifest, partAsset))) return false;
    matchedLength = location.endOffset;
  }
  return matchedLength === asset.source.size;
}

/** A part is the data of a top-level box or a byte range. Returns null if the file lacks it. */
async function locatePart(locator: UnknownRecord, { source }: Asset): Promise<PartLocation | null> {
  if (locator.bmffBox) {
    const boxes = await listBoxHeaders(source, 0, source.size);
    return boxes.find(({ type }) => locator.bmffBox === `/${type}`) ?? null;
  }
  const offset = requireUint(locator.byteOffset, "byteOffset");
  const endOffset = offset + requireUint(locator.length, "length");
  return offset < source.size ? { offset, dataOffset: offset, endOffset } : null;
}
