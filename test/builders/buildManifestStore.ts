import { brotliCompressSync } from "node:zlib";

import { encode as encodeCbor } from "cborg";

import { buildBox } from "./buildBox";
import { buildCertificate, type TestCertificate } from "./buildCertificate";
import { buildTimestampToken, hashSha256 } from "./buildTimestampToken";
import { encodeSequence, encodeSmallInteger } from "./der";
import { encodeUtf8, joinBytes, type BytesLike } from "./joinBytes";

const UUID_SUFFIX = [0x00, 0x11, 0x00, 0x10, 0x80, 0x00, 0x00, 0xaa, 0x00, 0x38, 0x9b, 0x71];
const REQUESTABLE_WITH_LABEL = 0x03;
const COSE_SIGN1_TAG = 0xd2;
const COSE_ALGORITHM_IDS = {
  ES256: -7,
  Ed25519: -8,
  ES384: -35,
  ES512: -36,
  PS256: -37,
  PS384: -38,
  PS512: -39,
  RS256: -257,
};
const DEFAULT_SIGNER = buildCertificate();

interface IngredientOptions extends ManifestOptions {
  relationship: "parentOf" | "componentOf" | "inputTo";
  /** Further fields of the ingredient assertion, such as `validationStatus`. */
  assertionFields?: object;
}

export interface ManifestOptions {
  label?: string;
  claimVersion?: 1 | 2;
  claimGenerator?: string;
  /** Entries of the actions assertion, such as `{ action, digitalSourceType, softwareAgent }`. */
  actions?: object[];
  /** Further assertions by label. A value is encoded as CBOR, except bytes, which are the box. */
  assertions?: Record<string, object>;
  ingredients?: IngredientOptions[];
  /** Self-signed by default. */
  signer?: TestCertificate;
  timestamp?: { authority: TestCertificate; time: string; message?: Uint8Array };
  /** URIs of the assertions of ingredients. */
  redactedAssertions?: string[];
  /** Unsigned zeros beside the signature, with which a writer fills the space that it reserved. */
  paddingLength?: number;
  isUpdate?: boolean;
  isCompressed?: boolean;
}

/** Returns the IPTC URI of a digital source type, such as `trainedAlgorithmicMedia`. */
export function buildSourceTypeUri(term: string): string {
  return `http://cv.iptc.org/newscodes/digitalsourcetype/${term}`;
}

export function buildSuperbox(type: string, label: string, ...children: BytesLike[]): Uint8Array {
  const description = joinBytes(type, UUID_SUFFIX, [REQUESTABLE_WITH_LABEL], `${label}\0`);
  return buildBox("jumb", buildBox("jumd", description), ...children);
}

export function buildJsonBox(value: object): Uint8Array {
  return buildBox("json", encodeUtf8(JSON.stringify(value)));
}

function buildSignature(claim: Uint8Array, options: ManifestOptions): Uint8Array {
  const { signer = DEFAULT_SIGNER, timestamp, claimVersion = 2 } = options;
  const protectedHeader = encodeCbor(
    new Map<number, unknown>([
      [1, COSE_ALGORITHM_IDS[signer.algorithm]],
      [33, signer.chain],
    ]),
  );
  const encodeToBeSigned = (context: string, payload: Uint8Array) =>
    encodeCbor([context, protectedHeader, new Uint8Array(), payload]);
  const signature = signer.signBytes(encodeToBeSigned("Signature1", claim), "ieee-p1363");

  const unprotectedHeader: Record<string, object> = {};
  if (options.paddingLength) unprotectedHeader.pad = new Uint8Array(options.paddingLength);
  if (timestamp) {
    const payload = claimVersion === 1 ? claim : encodeCbor(signature);
    const message = timestamp.message ?? encodeToBeSigned("CounterSignature", payload);
    const token = buildTimestampToken(message, timestamp.authority, timestamp.time);
    const response = encodeSequence(encodeSequence(encodeSmallInteger(0)), token);
    if (claimVersion === 1) unprotectedHeader.sigTst = { tstTokens: [{ val: response }] };
    else unprotectedHeader.sigTst2 = { tstTokens: [{ val: token }] };
  }
  const coseSign1 = encodeCbor([protectedHeader, unprotectedHeader, null, signature]);
  return joinBytes([COSE_SIGN1_TAG], coseSign1);
}

interface BuiltManifest {
  /** The manifests of all ingredients, and then the manifest itself. */
  boxes: Uint8Array[];
  manifestReference: object;
  signatureReference: object;
}

function buildHashedUri(path: string, superbox: Uint8Array) {
  return { url: `self#jumbf=${path}`, hash: hashSha256(superbox.subarray(8)) };
}

function listAssertions(options: ManifestOptions, sources: BuiltManifest[]): [string, object][] {
  const { actions, ingredients = [], assertions = {} } = options;
  const isVersion1 = options.claimVersion === 1;
  const entries = sources.map((source, index): [string, object] => {
    const { relationship, assertionFields } = ingredients[index] ?? {};
    const references = isVersion1
      ? { c2pa_manifest: source.manifestReference }
      : { activeManifest: source.manifestReference, claimSignature: source.signatureReference };
    const label = `c2pa.ingredient${isVersion1 ? "" : ".v3"}${index === 0 ? "" : `__${index}`}`;
    return [label, { relationship, ...references, ...assertionFields }];
  });
  if (actions) entries.push([isVersion1 ? "c2pa.actions" : "c2pa.actions.v2", { actions }]);
  return [...entries, ...Object.entries(assertions)];
}

/** The ingredient at index `i` of the manifest `label` has the label `label-i`. */
function buildManifest(label: string, options: ManifestOptions): BuiltManifest {
  const { claimGenerator = "Example Editor", claimVersion = 2, redactedAssertions } = options;
  const sources = (options.ingredients ?? []).map((ingredient, index) =>
    buildManifest(`${label}-${index}`, ingredient),
  );
  const assertions = listAssertions(options, sources).map(([assertionLabel, value]) => {
    const content = value instanceof Uint8Array ? value : buildBox("cbor", encodeCbor(value));
    const box = buildSuperbox("cbor", assertionLabel, content);
    return { box, reference: buildHashedUri(`c2pa.assertions/${assertionLabel}`, box) };
  });
  const references = assertions.map(({ reference }) => reference);
  const claim = encodeCbor({
    instanceID: label,
    alg: "sha256",
    signature: "self#jumbf=c2pa.signature",
    ...(redactedAssertions && { redacted_assertions: redactedAssertions }),
    ...(claimVersion === 1
      ? { claim_generator: claimGenerator, assertions: references }
      : { claim_generator_info: { name: claimGenerator }, created_assertions: references }),
  });
  const claimLabel = claimVersion === 1 ? "c2pa.claim" : "c2pa.claim.v2";
  const coseBox = buildBox("cbor", buildSignature(claim, options));
  const signature = buildSuperbox("c2cs", "c2pa.signature", coseBox);
  const manifest = buildSuperbox(
    options.isUpdate ? "c2um" : "c2ma",
    label,
    buildSuperbox("c2as", "c2pa.assertions", ...assertions.map(({ box }) => box)),
    buildSuperbox("c2cl", claimLabel, buildBox("cbor", claim)),
    signature,
  );
  const box = options.isCompressed
    ? buildSuperbox("c2cm", label, buildBox("brob", brotliCompressSync(manifest)))
    : manifest;
  return {
    boxes: [...sources.flatMap(({ boxes }) => boxes), box],
    manifestReference: buildHashedUri(`/c2pa/${label}`, box),
    signatureReference: buildHashedUri(`/c2pa/${label}/c2pa.signature`, signature),
  };
}

/** Builds a signed C2PA manifest store. `options` describe its active manifest. */
export function buildManifestStore(options: ManifestOptions = {}): Uint8Array {
  const { boxes } = buildManifest(options.label ?? "urn:c2pa:example", options);
  return buildSuperbox("c2pa", "c2pa", ...boxes);
}
