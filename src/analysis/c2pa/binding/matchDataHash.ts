import type { ByteRange } from "../../bytes/ByteSource";
import { FormatError } from "../../errors";
import { toRecords, type UnknownRecord } from "../encoding/values";
import { matchSegments, type Asset } from "./Asset";
import { createRange, getEndOffset, readExclusion, subtractRanges } from "./ranges";

/** Checks `c2pa.hash.data`, the hash of all bytes outside a list of ranges. */
export async function matchDataHash(binding: UnknownRecord, asset: Asset): Promise<boolean> {
  const signedExclusions = toRecords(binding.exclusions).map(readExclusion);
  const exclusions = asset.hasUpdateManifest
    ? await resizeStoreExclusion(signedExclusions, asset)
    : signedExclusions;
  if (exclusions.some((exclusion) => getEndOffset(exclusion) > asset.source.size)) return false;
  const segments = subtractRanges(createRange(0, asset.source.size), exclusions);
  return matchSegments(asset, segments, binding);
}

/** An update manifest enlarges the store after signing, which moves all that follows the store. */
async function resizeStoreExclusion(exclusions: ByteRange[], asset: Asset): Promise<ByteRange[]> {
  const store = (await asset.listBoxes?.())?.find((box) => box.name === "C2PA");
  const storeExclusion = exclusions.find((exclusion) => exclusion.offset === store?.offset);
  if (!store || !storeExclusion) {
    throw new FormatError(`No exclusion starts at the store offset ${store?.offset}`);
  }
  const addedLength = store.length - storeExclusion.length;
  return exclusions.map((exclusion) => {
    if (exclusion === storeExclusion) return store;
    const isAfterStore = exclusion.offset > store.offset;
    return isAfterStore ? { ...exclusion, offset: exclusion.offset + addedLength } : exclusion;
  });
}
