import { FormatError } from "../errors";
import { findBox, parseBoxes } from "../formats/isobmff/boxes";
import { MAX_METADATA_BLOCK_BYTES } from "../limits";
import { decompressBox } from "./encoding/decompressBox";
import { parseSuperboxes, type Superbox } from "./encoding/parseSuperboxes";
import { readManifest } from "./manifest/readManifest";
import type { Manifest, ManifestStore } from "./ManifestStore";
import { ignoreFormatError } from "./tryParse";

const MAX_MANIFEST_COUNT = 1000;
const COMPRESSED_MANIFEST_TYPE = "c2cm";
const MANIFEST_TYPES = ["c2ma", "c2md", "c2um", "c2tm", COMPRESSED_MANIFEST_TYPE];

/** Parses a C2PA manifest store without validating it. Rejects with FormatError if it is empty. */
export async function readManifestStore(bytes: Uint8Array): Promise<ManifestStore> {
  const manifests: Manifest[] = [];
  let remainingLength = MAX_METADATA_BLOCK_BYTES;
  for (const storedBox of listManifestBoxes(bytes)) {
    const box = await decompressManifest(storedBox, remainingLength);
    remainingLength -= box.data.length;
    manifests.push(readManifest(box, storedBox.data));
  }

  const activeManifest = manifests[manifests.length - 1];
  if (!activeManifest) throw new FormatError(`Store of ${bytes.length} bytes has no manifest`);
  const manifestsByLabel = new Map(manifests.map((manifest) => [manifest.label, manifest]));
  return { activeManifest, manifestsByLabel };
}

function listManifestBoxes(bytes: Uint8Array): Superbox[] {
  // An ISOBMFF file keeps its update manifests in a second store.
  const stores = parseSuperboxes(parseBoxes(bytes)).filter((box) => box.type === "c2pa");
  const boxes = stores.flatMap((store) => parseSuperboxes(store.children));
  if (boxes.length > MAX_MANIFEST_COUNT) {
    throw new FormatError(`Manifest count ${boxes.length} exceeds ${MAX_MANIFEST_COUNT}`);
  }
  return boxes.filter((box) => MANIFEST_TYPES.includes(box.type));
}

/** Returns `box` itself if it is not compressed or cannot be decompressed. */
async function decompressManifest(box: Superbox, maxLength: number): Promise<Superbox> {
  const stream = findBox(box.children, "brob");
  if (box.type !== COMPRESSED_MANIFEST_TYPE || !stream) return box;
  const boxes = await decompressBox(stream.data, maxLength)
    .then(parseBoxes)
    .catch(ignoreFormatError);
  return parseSuperboxes(boxes ?? [])[0] ?? box;
}
