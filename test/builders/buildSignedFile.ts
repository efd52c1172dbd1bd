import { buildManifestStore, type ManifestOptions } from "./buildManifestStore";
import { hashSha256 } from "./buildTimestampToken";
import { encodeUint32BE, joinBytes } from "./joinBytes";

/** The bytes of the segment or chunk around a store, by the start of the file. */
const STORE_FRAMES = [
  { signature: "\xff\xd8", headerLength: 12, trailerLength: 0 },
  { signature: "\x89PNG", headerLength: 8, trailerLength: 4 },
  { signature: "RIFF", headerLength: 8, trailerLength: 0 },
];
const EXCLUDED_BOX_TYPES = ["ftyp", "uuid", "free"];

export interface SignedFileOptions extends ManifestOptions {
  /** Bytes of the file that the data hash excludes in addition to the store. */
  excludedBytes?: Uint8Array;
}

/**
 * Builds a file whose manifest has a matching hard binding: a BMFF hash for ISOBMFF, and else a
 * data hash. `embedStore` returns the file with the store in one contiguous range.
 */
export function buildSignedFile(
  embedStore: (store: Uint8Array) => Uint8Array,
  { assertions, excludedBytes, ...options }: SignedFileOptions = {},
): Uint8Array {
  // The binding is inside the store and changes its length, so iterate until it is stable.
  let binding = {};
  for (;;) {
    const store = buildManifestStore({ ...options, assertions: { ...assertions, ...binding } });
    const file = embedStore(store);
    const bytes = Buffer.from(file);
    const actualBinding =
      bytes.toString("latin1", 4, 8) === "ftyp"
        ? { "c2pa.hash.bmff.v3": computeBmffHash(bytes) }
        : { "c2pa.hash.data": computeDataHash(bytes, store, excludedBytes) };
    if (JSON.stringify(actualBinding) === JSON.stringify(binding)) return file;
    binding = actualBinding;
  }
}

function computeDataHash(file: Buffer, store: Uint8Array, excludedBytes?: Uint8Array) {
  const storeOffset = file.indexOf(store);
  if (storeOffset === -1) {
    throw new Error(`embedStore split the store of ${store.length} bytes, expected one range`);
  }
  const frame = STORE_FRAMES.find(({ signature }) => file.indexOf(signature, 0, "latin1") === 0);
  const { headerLength = 0, trailerLength = 0 } = frame ?? {};
  const exclusions = [
    { start: storeOffset - headerLength, length: headerLength + store.length + trailerLength },
  ];
  if (excludedBytes) {
    exclusions.push({ start: file.indexOf(excludedBytes), length: excludedBytes.length });
  }
  const hashedBytes = file.filter(
    (_, offset) =>
      !exclusions.some(({ start, length }) => offset >= start && offset < start + length),
  );
  return { exclusions, hash: hashSha256(hashedBytes) };
}

function computeBmffHash(file: Buffer) {
  const parts = [];
  for (let offset = 0; offset < file.length; offset += file.readUint32BE(offset)) {
    if (EXCLUDED_BOX_TYPES.includes(file.toString("latin1", offset + 4, offset + 8))) continue;
    const box = file.subarray(offset, offset + file.readUint32BE(offset));
    parts.push(encodeUint32BE(0), encodeUint32BE(offset), box);
  }
  const exclusions = EXCLUDED_BOX_TYPES.map((type) => ({ xpath: `/${type}` }));
  return { exclusions, hash: hashSha256(joinBytes(...parts)) };
}
