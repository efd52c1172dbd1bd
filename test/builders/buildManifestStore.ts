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

function listAssertions(label: string, options: ManifestOptions): [string, object][] {
  const { actions, ingredients = [], assertions = {} } = options;
  const isVersion1 = options.claimVersion === 1;
  const entries = ingredients.map(({ relationship }, index): [string, object] => {
    const link = { url: `self#jumbf=/c2pa/${label}-${index}` };
    const suffix = index === 0 ? "" : `__${index}`;
    return isVersion1
      ? [`c2pa.ingredient${suffix}`, { relationship, c2pa_manifest: link }]
      : [`c2pa.ingredient.v3${suffix}`, { relationship, activeManifest: link }];
  });
  if (actions) entries.push([isVersion1 ? "c2pa.actions" : "c2pa.actions.v2", { actions }]);
  return [...entries, ...Object.entries(assertions)];
}

function buildManifest(label: string, options: ManifestOptions): Uint8Array {
  const { claimGenerator = "Example Editor", claimVersion = 2 } = options;
  const assertions = listAssertions(label, options).map(([assertionLabel, value]) => {
    const content = value instanceof Uint8Array ? value : buildBox("cbor", encodeCbor(value));
    const box = buildSuperbox("cbor", assertionLabel, content);
    const url = `self#jumbf=c2pa.assertions/${assertionLabel}`;
    return { box, reference: { url, hash: hashSha256(box.subarray(8)) } };
  });
  const references = assertions.map(({ reference }) => reference);
  const claim = encodeCbor({
    instanceID: label,
    alg: "sha256",
    signature: "self#jumbf=c2pa.signature",
    ...(claimVersion === 1
      ? { claim_generator: claimGenerator, assertions: references }
      : { claim_generator_info: { name: claimGenerator }, created_assertions: references }),
  });
  const claimLabel = claimVersion === 1 ? "c2pa.claim" : "c2pa.claim.v2";
  const manifest = buildSuperbox(
    options.isUpdate ? "c2um" : "c2ma",
    label,
    buildSuperbox("c2as", "c2pa.assertions", ...assertions.map(({ box }) => box)),
    buildSuperbox("c2cl", claimLabel, buildBox("cbor", claim)),
    buildSuperbox("c2cs", "c2pa.signature", buildBox("cbor", buildSignature(claim, options))),
  );
  if (!options.isCompressed) return manifest;
  return buildSuperbox("c2cm", label, buildBox("brob", brotliCompressSync(manifest)));
}

/** The ingredient at index `i` of the manifest `label` has the label `label-i`. */
function buildManifestTree(label: string, options: ManifestOptions): Uint8Array[] {
  const ingredientManifests = (options.ingredients ?? []).flatMap((ingredient, index) =>
    buildManifestTree(`${label}-${index}`, ingredient),
  );
  return [...ingredientManifests, buildManifest(label, options)];
}

/** Builds a signed C2PA manifest store. `options` describe its active manifest. */
export function buildManifestStore(options: ManifestOptions = {}): Uint8Array {
  const manifests = buildManifestTree(options.label ?? "urn:c2pa:example", options);
  return buildSuperbox("c2pa", "c2pa", ...manifests);
}
