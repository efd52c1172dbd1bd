import { buildManifestStore, type ManifestOptions } from "./buildManifestStore";
import { hashSha256 } from "./buildTimestampToken";
import { joinBytes } from "./joinBytes";

/** A PNG chunk ends with a checksum that depends on the store. */
const CHECKSUM_LENGTH = 4;

/**
 * Builds a file whose manifest has a matching `c2pa.hash.data` assertion.
 * `embedStore` returns the file with the store in one contiguous range.
 */
export function buildSignedFile(
  embedStore: (store: Uint8Array) => Uint8Array,
  { assertions, ...options }: ManifestOptions = {},
): Uint8Array {
  // The exclusion is inside the store and changes its length, so iterate until it is stable.
  let binding = {};
  for (;;) {
    const store = buildManifestStore({
      ...options,
      assertions: { ...assertions, "c2pa.hash.data": binding },
    });
    const file = embedStore(store);
    const start = Buffer.from(file).indexOf(store);
    if (start === -1) throw new Error("embedStore must keep the store contiguous");
    const end = Math.min(start + store.length + CHECKSUM_LENGTH, file.length);
    const actualBinding = {
      exclusions: [{ start, length: end - start }],
      hash: hashSha256(joinBytes(file.subarray(0, start), file.subarray(end))),
    };
    if (JSON.stringify(actualBinding) === JSON.stringify(binding)) return file;
    binding = actualBinding;
  }
}
