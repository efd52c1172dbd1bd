import { eddsa, edwards } from "@noble/curves/abstract/edwards.js";
import { ecdsa, type ECDSA, weierstrass } from "@noble/curves/abstract/weierstrass.js";
import { ed25519 } from "@noble/curves/ed25519.js";
import { p256, p384, p521 } from "@noble/curves/nist.js";
import { sha256, sha384, sha512 } from "@noble/hashes/sha2.js";
import type { CHash } from "@noble/hashes/utils.js";

import { FormatError } from "../../errors";
import { DerElement } from "../encoding/DerElement";
import type { ValidationContext } from "../types";
import {
  EC_KEY_OID,
  ED25519_OID,
  RSA_KEY_OID,
  RSA_PSS_OID,
  type SignedDigest,
  type SignedMessage,
} from "./algorithms";
import { createBarrettField } from "./createBarrettField";
import { verifyRsaSignature } from "./verifyRsaSignature";

const ED25519_KEY_LENGTH = 32;
const ED25519_SIGNATURE_LENGTH = 64;
/** Ed25519 hashes its message itself, in JavaScript. Claims have a few KiB. */
const MAX_ED25519_MESSAGE_LENGTH = 128 * 1024;

// The library's curves, rebuilt from their own parameters on fields that are fast on Hermes.
const ECDSA_CURVES_BY_OID: Record<string, ECDSA> = {
  "1.2.840.10045.3.1.7": createEcdsaCurve(p256, sha256),
  "1.3.132.0.34": createEcdsaCurve(p384, sha384),
  "1.3.132.0.35": createEcdsaCurve(p521, sha512),
};

const ED25519_CURVE = eddsa(
  edwards(ed25519.Point.CURVE(), { Fp: createBarrettField(ed25519.Point.Fp) }),
  sha512,
);
// Window size 1 turns off a lookup table that takes longer to build than several verifications.
ED25519_CURVE.Point.BASE.precompute(1);

/**
 * Verifies a signature with a DER SubjectPublicKeyInfo.
 * Rejects with FormatError if the algorithm or the key is not supported.
 */
export async function verifySignature(
  { algorithm, message, signature }: SignedMessage,
  publicKeyInfo: Uint8Array,
  { hasher, checkCancellation }: ValidationContext,
): Promise<boolean> {
  const keyInfo = DerElement.parse(publicKeyInfo);
  const keyType = keyInfo.getChild(0).getChild(0).readOid();
  if (!algorithm) throw new FormatError(`Unsupported signature algorithm for key type ${keyType}`);
  const key = keyInfo.getChild(1).readBitString();
  const digest = await hasher.hashBytes(algorithm.hash, message);

  // Each verification is one synchronous call.
  await checkCancellation();
  switch (keyType) {
    case EC_KEY_OID:
      return verifyEcdsaSignature({ algorithm, digest, signature, key }, readCurve(keyInfo));
    case RSA_KEY_OID:
    case RSA_PSS_OID:
      return verifyRsaSignature({ algorithm, digest, signature, key }, hasher);
    case ED25519_OID:
      return algorithm.scheme === "ed25519" && verifyEd25519Signature(message, signature, key);
    default:
      throw new FormatError(`Public key type ${keyType} is not supported`);
  }
}

function readCurve(keyInfo: DerElement): ECDSA {
  const oid = keyInfo.getChild(0).getChild(1).readOid();
  const curve = ECDSA_CURVES_BY_OID[oid];
  if (!curve) throw new FormatError(`Curve ${oid} is not supported`);
  return curve;
}

function verifyEcdsaSignature(
  { algorithm: { scheme }, digest, signature, key }: SignedDigest,
  curve: ECDSA,
): boolean {
  if (!scheme.startsWith("ecdsa") || !curve.utils.isValidPublicKey(key)) return false;
  const format = scheme === "ecdsa-der" ? "der" : "compact";
  if (format === "compact" && signature.length !== curve.lengths.signature) return false;
  // The library's default of `lowS: true` rejects about half of all valid signatures.
  return curve.verify(signature, digest, key, { format, lowS: false, prehash: false });
}

function verifyEd25519Signature(
  message: Uint8Array,
  signature: Uint8Array,
  key: Uint8Array,
): boolean {
  if (message.length > MAX_ED25519_MESSAGE_LENGTH) {
    throw new FormatError(`Message length ${message.length} exceeds ${MAX_ED25519_MESSAGE_LENGTH}`);
  }
  return (
    key.length === ED25519_KEY_LENGTH &&
    signature.length === ED25519_SIGNATURE_LENGTH &&
    ED25519_CURVE.verify(signature, message, key, { zip215: false })
  );
}

function createEcdsaCurve({ Point }: ECDSA, hash: CHash): ECDSA {
  return ecdsa(weierstrass(Point.CURVE(), { Fp: createBarrettField(Point.Fp) }), hash);
}
