import type { ByteRange } from "../../bytes/ByteSource";
import { FormatError } from "../../errors";
import type { UnknownRecord } from "../encoding/values";
import { matchSegments, type Asset } from "./Asset";
import { matchExcludedRanges, STORE_BOX_NAME } from "./excludedRanges";
import { createRange, getEndOffset, listExclusions, readExclusion, subtractRanges } from "./ranges";

/** Checks `c2pa.hash.data`, the hash of all bytes outside a list of ranges. */
export async function matchDataHash(binding: UnknownRecord, asset: Asset): Promise<boolean> {
  const signedExclusions = listExclusions(binding).map(readExclusion);
  const exclusions = asset.hasUpdateManifest
    ? await resizeStoreExclusion(signedExclusions, asset)
    : signedExclusions;
  if (exclusions.some((exclusion) => getEndOffset(exclusion) > asset.source.size)) return false;
  const fileRange = createRange(0, asset.source.size);
  const segments = subtractRanges(fileRange, exclusions);
  if (!(await matchSegments(asset, segments, binding))) return false;
  const mergedExclusions = subtractRanges(fileRange, segments);
  return matchExcludedRanges(mergedExclusions, asset);
}

/** An update manifest enlarges the store after signing, which moves all that follows the store. */
async function resizeStoreExclusion(exclusions: ByteRange[], asset: Asset): Promise<ByteRange[]> {
  if (!asset.listBoxes) throw new FormatError("asset.listBoxes is undefined for this format");
  const boxes = await asset.listBoxes(Math.max(0, ...exclusions.map(getEndOffset)));
  const store = boxes.find(({ name }) => name === STORE_BOX_NAME);
  const storeExclusion = exclusions.find((exclusion) => exclusion.offset === store?.offset);
  if (!store || !storeExclusion) return exclusions;
  const addedLength = store.length - storeExclusion.length;
  return exclusions.map((exclusion) => {
    if (exclusion === storeExclusion) return store;
    const isAfterStore = exclusion.offset > store.offset;
    return isAfterStore ? { ...exclusion, offset: exclusion.offset + addedLength } : exclusion;
  });
}
