import { decompressBox } from "../bytes/brotli";
import { FormatError, type SkipCause, tryParse } from "../errors";
import { findBox, parseBoxes, requireBox } from "../formats/isobmff/boxes";
import { assertEntryCount, Budget, MAX_METADATA_BLOCK_BYTES } from "../limits";
import { decodeCbor, decodeCborPrefix, decodeJson } from "./encoding/decodeValues";
import { parseSuperboxes, type Superbox } from "./encoding/parseSuperboxes";
import { toRecord, toRecords, type UnknownRecord } from "./encoding/values";
import { getAssertionLabel } from "./manifest/hashedUris";
import {
  type Assertion,
  isHashAssertion,
  type Manifest,
  type ManifestStore,
} from "./ManifestStore";

const MAX_MANIFEST_COUNT = 1000;
/** Boxes and values of the whole store. */
const MAX_STORE_ENTRY_COUNT = 250_000;
const COMPRESSED_MANIFEST_TYPE = "c2cm";
const MANIFEST_TYPES = ["c2ma", "c2md", "c2um", "c2tm", COMPRESSED_MANIFEST_TYPE];

/** `c2tm` is the timestamp manifest of C2PA 2.1, which behaves as an update manifest. */
const UPDATE_MANIFEST_TYPES = ["c2um", "c2tm"];
const CONTENT_TYPES = ["cbor", "json"];
const LABEL_SUFFIX_PATTERN = /(\.v\d{1,4})?(__\d{1,6})?$/;

/**
 * Parses a C2PA manifest store without validating it.
 * Rejects with FormatError if it has no manifest, or its boxes and claims exceed a limit.
 */
export async function readManifestStore(bytes: Uint8Array): Promise<ManifestStore> {
  const budget = new Budget(MAX_STORE_ENTRY_COUNT, "entries");
  const manifests: Manifest[] = [];
  let remainingLength = MAX_METADATA_BLOCK_BYTES;
  for (const storedBox of listManifestBoxes(bytes, budget)) {
    const isCompressed = storedBox.type === COMPRESSED_MANIFEST_TYPE;
    const box = isCompressed
      ? await decompressManifest(storedBox, remainingLength, budget)
      : storedBox;
    remainingLength -= box.data.length;
    manifests.push(readManifest(box, storedBox.data, budget));
    // `readManifest` treats an exceeded budget as a malformed claim; this call rejects the store.
    budget.consume(1);
  }
  decodeAssertions(
    manifests.flatMap((manifest) => manifest.assertions),
    budget,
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

function listManifestBoxes(bytes: Uint8Array, budget: Budget): Superbox[] {
  // An ISOBMFF file keeps its update manifests in a second store.
  const stores = parseSuperboxes(parseBoxes(bytes), budget).filter((box) => box.type === "c2pa");
  const boxes = stores.flatMap((store) => parseSuperboxes(store.children, budget));
  assertEntryCount(boxes.length, "Manifest", MAX_MANIFEST_COUNT);
  return boxes.filter((box) => MANIFEST_TYPES.includes(box.type));
}

async function decompressManifest(
  box: Superbox,
  maxLength: number,
  budget: Budget,
): Promise<Superbox> {
  const bytes = await decompressBox(requireBox(box.children, "brob").data, maxLength);
  const [manifestBox] = parseSuperboxes(parseBoxes(bytes), budget);
  if (!manifestBox) throw new FormatError(`Compressed manifest ${box.label} holds no superbox`);
  return manifestBox;
}

/** Reads a manifest superbox, without decoding its assertions. A malformed part is left empty. */
function readManifest(box: Superbox, hashedBytes: Uint8Array, budget: Budget): Manifest {
  const parts = parseSuperboxes(box.children, budget);
  const claimBytes = getCborBytes(findBox(parts, "c2cl"));
  const signatureBox = findBox(parts, "c2cs");
  const claim = toRecord(tryParse(() => decodeCbor(claimBytes, budget)));
  const assertionBoxes = parseSuperboxes(findBox(parts, "c2as")?.children ?? [], budget);
  const assertions = readAssertions(claim, assertionBoxes, budget);
  return {
    label: box.label,
    // The box type is not signed, so it cannot override a hard binding that the claim lists.
    isUpdate: UPDATE_MANIFEST_TYPES.includes(box.type) && !assertions.some(isHashAssertion),
    hashedBytes,
    hashedSignatureBytes: signatureBox?.data ?? new Uint8Array(),
    claim,
    claimBytes,
    signatureBytes: getCborBytes(signatureBox),
    assertions,
  };
}

/** Fills in `content`, the smallest first, so that only the largest can exceed `budget`. */
function decodeAssertions(assertions: Assertion[], budget: Budget): void {
  const getLength = ({ contentBox }: Assertion): number => contentBox?.data.length ?? 0;
  const sortedAssertions = [...assertions].sort(
    (first, second) => getLength(first) - getLength(second),
  );
  for (const assertion of sortedAssertions) {
    if (!assertion.contentBox) continue;
    const decode = assertion.contentBox.type === "cbor" ? decodeCborPrefix : decodeJson;
    const { value, error } = decode(assertion.contentBox.data, budget);
    // In 2023 Bing Image Creator wrote its actions as a bare array.
    const isBareActions = assertion.label === "actions" && Array.isArray(value);
    assertion.content = isBareActions ? { actions: value } : toRecord(value);
    assertion.skipCause = error?.skipCause;
  }
}

function readAssertions(claim: UnknownRecord, boxes: Superbox[], budget: Budget): Assertion[] {
  // A version 1 claim has the first list; a version 2 claim has the other two.
  const references = [claim.assertions, claim.created_assertions, claim.gathered_assertions];
  const referencesByLabel = new Map(
    references.flatMap(toRecords).map((reference) => [getAssertionLabel(reference), reference]),
  );
  const boxesByLabel = new Map(boxes.map((box) => [box.label, box]));
  // A malformed claim references nothing, but the assertions still state the file's origin.
  const labels = referencesByLabel.size > 0 ? referencesByLabel.keys() : boxesByLabel.keys();
  return Array.from(labels, (label) => ({
    label,
    baseLabel: label.replace(LABEL_SUFFIX_PATTERN, ""),
    reference: referencesByLabel.get(label) ?? {},
    hashedBytes: boxesByLabel.get(label)?.data ?? null,
    contentBox: boxesByLabel.get(label)?.children.find(({ type }) => CONTENT_TYPES.includes(type)),
    content: {},
  }));
}

function getCborBytes(box: Superbox | undefined): Uint8Array {
  return findBox(box?.children ?? [], "cbor")?.data ?? new Uint8Array();
}
