import { findBox } from "../../formats/isobmff/boxes";
import { decodeCbor } from "../encoding/decodeCbor";
import { decodeJson } from "../encoding/decodeJson";
import type { EntryCounter } from "../encoding/EntryCounter";
import { parseSuperboxes, type Superbox } from "../encoding/parseSuperboxes";
import { toRecord, toRecords, type UnknownRecord } from "../encoding/values";
import type { Assertion, Manifest } from "../ManifestStore";
import { tryParse } from "../../tryParse";
import { getAssertionLabel } from "./jumbfUri";

/** `c2tm` is the timestamp manifest of C2PA 2.1, which behaves as an update manifest. */
const UPDATE_MANIFEST_TYPES = ["c2um", "c2tm"];
const LABEL_SUFFIX_PATTERN = /(\.v\d{1,4})?(__\d{1,6})?$/;

/** Reads a manifest superbox. A missing or malformed part is left empty. */
export function readManifest(
  box: Superbox,
  hashedBytes: Uint8Array,
  counter: EntryCounter,
): Manifest {
  const parts = parseSuperboxes(box.children, counter);
  const claimBox = findBox(parts, "c2cl");
  const signatureBox = findBox(parts, "c2cs");
  const claim = decodeContent(claimBox, counter);
  const assertionBoxes = parseSuperboxes(findBox(parts, "c2as")?.children ?? [], counter);
  const assertions = readAssertions(claim, assertionBoxes, counter);
  return {
    label: box.label,
    // The box type is not signed, so it cannot override a hard binding that the claim lists.
    isUpdate: UPDATE_MANIFEST_TYPES.includes(box.type) && !assertions.some(isHashAssertion),
    hashedBytes,
    hashedSignatureBytes: signatureBox?.data ?? new Uint8Array(),
    claim,
    claimBytes: getCborBytes(claimBox),
    signatureBytes: getCborBytes(signatureBox),
    assertions,
  };
}

export function isHashAssertion({ label }: Assertion): boolean {
  return label.startsWith("c2pa.hash.");
}

function readAssertions(
  claim: UnknownRecord,
  boxes: Superbox[],
  counter: EntryCounter,
): Assertion[] {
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
    content: decodeContent(boxesByLabel.get(label), counter),
  }));
}

function getCborBytes(box: Superbox | undefined): Uint8Array {
  return findBox(box?.children ?? [], "cbor")?.data ?? new Uint8Array();
}

function decodeContent(box: Superbox | undefined, counter: EntryCounter): UnknownRecord {
  const content = box?.children.find(({ type }) => type === "cbor" || type === "json");
  if (!content) return {};
  const decode = content.type === "cbor" ? decodeCbor : decodeJson;
  const value = tryParse(() => decode(content.data, counter));
  // In 2023 Bing Image Creator wrote its actions as a bare array.
  return box?.label === "actions" && Array.isArray(value) ? { actions: value } : toRecord(value);
}
