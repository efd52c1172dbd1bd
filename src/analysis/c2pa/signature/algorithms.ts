import type { HashAlgorithm } from "../../bytes/Hasher";
import { FormatError } from "../../errors";
import { type DerElement, DerTag } from "../encoding/DerElement";
import { toText } from "../encoding/values";

export const EC_KEY_OID = "1.2.840.10045.2.1";
export const ED25519_OID = "1.3.101.112";
export const RSA_KEY_OID = "1.2.840.113549.1.1.1";
export const RSA_PSS_OID = "1.2.840.113549.1.1.10";

const HASHES_BY_NAME = new Map<string, HashAlgorithm>([
  ["sha256", "SHA-256"],
  ["sha384", "SHA-384"],
  ["sha512", "SHA-512"],
]);

const HASHES_BY_OID: Record<string, HashAlgorithm> = {
  "2.16.840.1.101.3.4.2.1": "SHA-256",
  "2.16.840.1.101.3.4.2.2": "SHA-384",
  "2.16.840.1.101.3.4.2.3": "SHA-512",
};

const SIGNATURES_BY_COSE_ID = new Map<unknown, SignatureAlgorithm>([
  [-7, { scheme: "ecdsa-compact", hash: "SHA-256" }], // ES256
  [-35, { scheme: "ecdsa-compact", hash: "SHA-384" }], // ES384
  [-36, { scheme: "ecdsa-compact", hash: "SHA-512" }], // ES512
  [-9, { scheme: "ecdsa-compact", hash: "SHA-256" }], // ESP256
  [-51, { scheme: "ecdsa-compact", hash: "SHA-384" }], // ESP384
  [-52, { scheme: "ecdsa-compact", hash: "SHA-512" }], // ESP512
  [-8, { scheme: "ed25519", hash: "SHA-512" }], // EdDSA
  [-19, { scheme: "ed25519", hash: "SHA-512" }], // Ed25519
  [-37, { scheme: "rsa-pss", hash: "SHA-256" }], // PS256
  [-38, { scheme: "rsa-pss", hash: "SHA-384" }], // PS384
  [-39, { scheme: "rsa-pss", hash: "SHA-512" }], // PS512
]);

const SIGNATURES_BY_OID: Record<string, SignatureAlgorithm> = {
  "1.2.840.10045.4.3.2": { scheme: "ecdsa-der", hash: "SHA-256" },
  "1.2.840.10045.4.3.3": { scheme: "ecdsa-der", hash: "SHA-384" },
  "1.2.840.10045.4.3.4": { scheme: "ecdsa-der", hash: "SHA-512" },
  "1.2.840.113549.1.1.11": { scheme: "rsa-pkcs1", hash: "SHA-256" },
  "1.2.840.113549.1.1.12": { scheme: "rsa-pkcs1", hash: "SHA-384" },
  "1.2.840.113549.1.1.13": { scheme: "rsa-pkcs1", hash: "SHA-512" },
  [ED25519_OID]: { scheme: "ed25519", hash: "SHA-512" },
};

/** COSE writes an ECDSA signature as r and s side by side; X.509 and CMS wrap them in DER. */
type SignatureScheme = "ecdsa-compact" | "ecdsa-der" | "ed25519" | "rsa-pkcs1" | "rsa-pss";

export interface SignatureAlgorithm {
  scheme: SignatureScheme;
  hash: HashAlgorithm;
}

export interface SignedMessage {
  /** Undefined if the algorithm is not supported. */
  algorithm: SignatureAlgorithm | undefined;
  message: Uint8Array;
  signature: Uint8Array;
}

export interface SignedDigest {
  algorithm: SignatureAlgorithm;
  digest: Uint8Array;
  signature: Uint8Array;
  /** The `subjectPublicKey` field of the signer's SubjectPublicKeyInfo. */
  key: Uint8Array;
}

/** Resolves the `alg` field of a claim or an assertion. Throws FormatError if it is unknown. */
export function requireHashAlgorithm(alg: unknown): HashAlgorithm {
  const name = toText(alg)?.toLowerCase() ?? "";
  const algorithm = HASHES_BY_NAME.get(name);
  if (!algorithm) throw new FormatError(`Hash algorithm "${name}" is not supported`);
  return algorithm;
}

export function findCoseAlgorithm(id: unknown): SignatureAlgorithm | undefined {
  return SIGNATURES_BY_COSE_ID.get(id);
}

/** `identifier` is an X.509 AlgorithmIdentifier. */
export function findDerHashAlgorithm(identifier: DerElement): HashAlgorithm | undefined {
  return HASHES_BY_OID[identifier.getChild(0).readOid()];
}

/** A CMS `identifier` can name only the key type, and then `digestAlgorithm` is the hash. */
export function findDerSignatureAlgorithm(
  identifier: DerElement,
  digestAlgorithm?: HashAlgorithm,
): SignatureAlgorithm | undefined {
  const oid = identifier.getChild(0).readOid();
  if (oid === RSA_PSS_OID) {
    const hashParameter = identifier.getChild(1).findChild(DerTag.CONTEXT_0);
    const hash = hashParameter && findDerHashAlgorithm(hashParameter.getChild(0));
    return hash && { scheme: "rsa-pss", hash };
  }
  if (oid === RSA_KEY_OID) return digestAlgorithm && { scheme: "rsa-pkcs1", hash: digestAlgorithm };
  if (oid === EC_KEY_OID) return digestAlgorithm && { scheme: "ecdsa-der", hash: digestAlgorithm };
  return SIGNATURES_BY_OID[oid];
}
