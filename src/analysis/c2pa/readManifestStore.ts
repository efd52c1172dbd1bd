import { FormatError, type SkipCause } from "../errors";
import { parseBoxes, requireBox } from "../formats/isobmff/boxes";
import { MAX_METADATA_BLOCK_BYTES } from "../limits";
import { decompressBox } from "./encoding/decompressBox";
import { EntryCounter } from "./encoding/EntryCounter";
import { parseSuperboxes, type Superbox } from "./encoding/parseSuperboxes";
import { decodeAssertions, readManifest } from "./manifest/readManifest";
import type { Manifest, ManifestStore } from "./ManifestStore";

const MAX_MANIFEST_COUNT = 1000;
/** Boxes and values of the whole store. */
const MAX_STORE_ENTRY_COUNT = 250_000;
const COMPRESSED_MANIFEST_TYPE = "c2cm";
const MANIFEST_TYPES = ["c2ma", "c2md", "c2um", "c2tm", COMPRESSED_MANIFEST_TYPE];

/**
 * Parses a C2PA manifest store without validating it.
 * Rejects with FormatError if it has no manifest, or its boxes and claims exceed a limit.
 */
export async function readManifestStore(bytes: Uint8Array): Promise<ManifestStore> {
  const counter = new EntryCounter(MAX_STORE_ENTRY_COUNT);
  const manifests: Manifest[] = [];
  let remainingLength = MAX_METADATA_BLOCK_BYTES;
  for (const storedBox of listManifestBoxes(bytes, counter)) {
    const isCompressed = storedBox.type === COMPRESSED_MANIFEST_TYPE;
    const box = isCompressed
      ? await decompressManifest(storedBox, remainingLength, counter)
      : storedBox;
    remainingLength -= box.data.length;
    manifests.push(readManifest(box, storedBox.data, counter));
    // `readManifest` treats an excess as a malformed claim; this call rejects the store.
    counter.addEntries(1);
  }
  decodeAssertions(
    manifests.flatMap((manifest) => manifest.assertions),
    counter,
  );

  const activeManifest = manifests[manifests.length - 1];
  if (!activeManifest) throw new FormatError(`Store of ${bytes.length} bytes has no manifest`);
  const manifestsByLabel = new Map(manifests.map((manifest) => [manifest.label, manifest]));
  return { activeManifest, manifestsByLabel };
}

/** Lists why assertions of `store` were not decoded in full. */
export function listSkipCauses(store: ManifestStore): SkipCause[] {
  const assertions = [...store.manifestsByLabel.values()].flatMap(({ assertions }) => assertions);
  return [...new Set(assertions.flatMap(({ skipCause }) => skipCause ?? []))];
}

function listManifestBoxes(bytes: Uint8Array, counter: EntryCounter): Superbox[] {
  // An ISOBMFF file keeps its update manifests in a second store.
  const stores = parseSuperboxes(parseBoxes(bytes), counter).filter((box) => box.type === "c2pa");
  const boxes = stores.flatMap((store) => parseSuperboxes(store.children, counter));
  if (boxes.length > MAX_MANIFEST_COUNT) {
    throw new FormatError(`Manifest count ${boxes.length} exceeds ${MAX_MANIFEST_COUNT}`, {
      skipCause: "too_many",
    });
  }
  return boxes.filter((box) => MANIFEST_TYPES.includes(box.type));
}

async function decompressManifest(
  box: Superbox,
  maxLength: number,
  counter: EntryCounter,
): Promise<Superbox> {
  const bytes = await decompressBox(requireBox(box.children, "brob").data, maxLength);
  const [manifestBox] = parseSuperboxes(parseBoxes(bytes), counter);
  if (!manifestBox) throw new FormatError(`Compressed manifest ${box.label} holds no superbox`);
  return manifestBox;
}
