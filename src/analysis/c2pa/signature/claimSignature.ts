import { encode as encodeCbor } from "cborg";

import { ignoreFormatError, tryParse } from "../../errors";
import { Budget } from "../../limits";
import { decodeCbor } from "../encoding/decodeValues";
import { requireBytes, toArray, toRecord, type UnknownRecord } from "../encoding/values";
import type { Manifest } from "../ManifestStore";
import { type Certificate, readCertificate } from "../trust/readCertificate";
import type { SignatureStatus, ValidationContext } from "../types";
import { findCoseAlgorithm, type SignatureAlgorithm } from "./algorithms";
import { verifySignature } from "./verifySignature";

const ALGORITHM_LABEL = 1;
const CERTIFICATE_CHAIN_LABEL = 33;
const MAX_SIGNATURE_ENTRY_COUNT = 1000;

/** A COSE_Sign1 structure (RFC 9052) with its detached payload. */
export interface ClaimSignature {
  /** Undefined if the algorithm is not supported. */
  algorithm: SignatureAlgorithm | undefined;
  protectedHeaderBytes: Uint8Array;
  /** The protected and the unprotected parameters. */
  headers: UnknownRecord;
  claimBytes: Uint8Array;
  signature: Uint8Array;
  signer: Certificate;
  /** The other certificates of the chain, in DER. */
  issuerCertificates: Uint8Array[];
}

/** A missing signature is `invalid`; an unsupported algorithm or key is `unchecked`. */
export async function verifyClaimSignature(
  claimSignature: ClaimSignature | null,
  context: ValidationContext,
): Promise<SignatureStatus> {
  if (!claimSignature) return "invalid";
  const { algorithm, claimBytes, signature, signer } = claimSignature;
  const message = encodeToBeSigned("Signature1", claimSignature, claimBytes);
  const signedMessage = { algorithm, message, signature };
  const isValid = await verifySignature(signedMessage, signer.publicKeyInfo, context).catch(
    ignoreFormatError,
  );
  if (isValid === null) return "unchecked";
  return isValid ? "valid" : "invalid";
}

/** Returns null if the signature or the signer's certificate is missing or malformed. */
export function readClaimSignature(manifest: Manifest): ClaimSignature | null {
  return tryParse(() => parseCoseSign1(manifest));
}

/** Encodes the Sig_structure, which is what a signature or a timestamp covers. */
export function encodeToBeSigned(
  context: "Signature1" | "CounterSignature",
  { protectedHeaderBytes }: ClaimSignature,
  payload: Uint8Array,
): Uint8Array {
  return encodeCbor([context, protectedHeaderBytes, new Uint8Array(), payload]);
}

function parseCoseSign1({ signatureBytes, claimBytes }: Manifest): ClaimSignature {
  const budget = new Budget(MAX_SIGNATURE_ENTRY_COUNT, "entries");
  const fields = toArray(decodeCbor(signatureBytes, budget));
  const [protectedField, unprotectedField, , signatureField] = fields;
  const protectedHeaderBytes = requireBytes(protectedField, "protected");
  const protectedHeaders = toRecord(decodeCbor(protectedHeaderBytes, budget));
  const headers = { ...toRecord(unprotectedField), ...protectedHeaders };
  // Early writers use the text label.
  const [leaf, ...issuers] = toArray(headers[CERTIFICATE_CHAIN_LABEL] ?? headers.x5chain);
  return {
    algorithm: findCoseAlgorithm(protectedHeaders[ALGORITHM_LABEL]),
    protectedHeaderBytes,
    headers,
    claimBytes,
    signature: requireBytes(signatureField, "signature"),
    signer: readCertificate(requireBytes(leaf, "x5chain")),
    issuerCertificates: issuers.map((issuer) => requireBytes(issuer, "x5chain")),
  };
}
