import { findBox } from "../../formats/isobmff/boxes";
import { decodeCbor, decodeCborPrefix } from "../encoding/decodeCbor";
import { decodeJson } from "../encoding/decodeJson";
import type { EntryCounter } from "../encoding/EntryCounter";
import { parseSuperboxes, type Superbox } from "../encoding/parseSuperboxes";
import { toRecord, toRecords, type UnknownRecord } from "../encoding/values";
import type { Assertion, Manifest } from "../ManifestStore";
import { tryParse } from "../../tryParse";
import { getAssertionLabel } from "./jumbfUri";

/** `c2tm` is the timestamp manifest of C2PA 2.1, which behaves as an update manifest. */
const UPDATE_MANIFEST_TYPES = ["c2um", "c2tm"];
const CONTENT_TYPES = ["cbor", "json"];
const LABEL_SUFFIX_PATTERN = /(\.v\d{1,4})?(__\d{1,6})?$/;

/** Reads a manifest superbox, short of `decodeAssertions`. A faulty part is left empty. */
export function readManifest(
  box: Superbox,
  hashedBytes: Uint8Array,
  counter: EntryCounter,
): Manifest {
  const parts = parseSuperboxes(box.children, counter);
  const claimBytes = getCborBytes(findBox(parts, "c2cl"));
  const signatureBox = findBox(parts, "c2cs");
  const claim = toRecord(tryParse(() => decodeCbor(claimBytes, counter)));
  const assertionBoxes = parseSuperboxes(findBox(parts, "c2as")?.children ?? [], counter);
  const assertions = readAssertions(claim, assertionBoxes, counter);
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

/** Fills in `content`, the smallest first, so that only the largest can exceed `counter`. */
export function decodeAssertions(assertions: Assertion[], counter: EntryCounter): void {
  const getLength = ({ contentBox }: Assertion): number => contentBox?.data.length ?? 0;
  const sortedAssertions = [...assertions].sort(
    (first, second) => getLength(first) - getLength(second),
  );
  for (const assertion of sortedAssertions) {
    if (!assertion.contentBox) continue;
    const decode = assertion.contentBox.type === "cbor" ? decodeCborPrefix : decodeJson;
    const { value, error } = decode(assertion.contentBox.data, counter);
    // In 2023 Bing Image Creator wrote its actions as a bare array.
    const isBareActions = assertion.label === "actions" && Array.isArray(value);
    assertion.content = isBareActions ? { actions: value } : toRecord(value);
    assertion.skipCause = error?.skipCause;
  }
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
    contentBox: boxesByLabel.get(label)?.children.find(({ type }) => CONTENT_TYPES.includes(type)),
    content: {},
  }));
}

function getCborBytes(box: Superbox | undefined): Uint8Array {
  return findBox(box?.children ?? [], "cbor")?.data ?? new Uint8Array();
}
