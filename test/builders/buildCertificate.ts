import {
  constants,
  createHash,
  createPrivateKey,
  createPublicKey,
  generateKeyPairSync,
  sign,
  type KeyObject,
} from "node:crypto";

import {
  DER_TRUE,
  encodeBitString,
  encodeContextTag,
  encodeOctetString,
  encodeOid,
  encodeSequence,
  encodeSet,
  encodeSmallInteger,
  encodeText,
  encodeTime,
} from "./der";

const CLAIM_SIGNING_USAGE = "1.3.6.1.4.1.62558.2.1";
export const TIMESTAMPING_USAGE = "1.3.6.1.5.5.7.3.8";
export const SERVER_AUTHENTICATION_USAGE = "1.3.6.1.5.5.7.3.1";
export const SHA_256_IDENTIFIER = encodeSequence(encodeOid("2.16.840.1.101.3.4.2.1"));

const ED25519_OID = "1.3.101.112";
const DIGITAL_SIGNATURE_BIT = 0x80;
const CERTIFICATE_SIGNING_BIT = 0x04;

function encodePssIdentifier(hashOid: string, saltLength: number): Uint8Array {
  const hash = encodeSequence(encodeOid(hashOid));
  const parameters = encodeSequence(
    encodeContextTag(0, hash),
    encodeContextTag(1, encodeSequence(encodeOid("1.2.840.113549.1.1.8"), hash)),
    encodeContextTag(2, encodeSmallInteger(saltLength)),
  );
  return encodeSequence(encodeOid("1.2.840.113549.1.1.10"), parameters);
}

const ALGORITHMS = {
  Ed25519: { hash: null, identifier: encodeSequence(encodeOid(ED25519_OID)) },
  ES256: { hash: "sha256", identifier: encodeSequence(encodeOid("1.2.840.10045.4.3.2")) },
  ES384: { hash: "sha384", identifier: encodeSequence(encodeOid("1.2.840.10045.4.3.3")) },
  ES512: { hash: "sha512", identifier: encodeSequence(encodeOid("1.2.840.10045.4.3.4")) },
  PS256: { hash: "sha256", identifier: encodePssIdentifier("2.16.840.1.101.3.4.2.1", 32) },
  PS384: { hash: "sha384", identifier: encodePssIdentifier("2.16.840.1.101.3.4.2.2", 48) },
  PS512: { hash: "sha512", identifier: encodePssIdentifier("2.16.840.1.101.3.4.2.3", 64) },
  RS256: { hash: "sha256", identifier: encodeSequence(encodeOid("1.2.840.113549.1.1.11")) },
};
const CURVES: Record<string, string> = { ES256: "P-256", ES384: "P-384", ES512: "P-521" };

export type SigningAlgorithm = keyof typeof ALGORITHMS;

export interface TestCertificate {
  /** This certificate and then its issuers, each in DER. */
  chain: Uint8Array[];
  subject: Uint8Array;
  issuerAndSerialNumber: Uint8Array;
  algorithm: SigningAlgorithm;
  algorithmIdentifier: Uint8Array;
  /** COSE encodes an ECDSA signature as `ieee-p1363`; X.509 and CMS use `der`. */
  signBytes: (message: Uint8Array, dsaEncoding: "der" | "ieee-p1363") => Uint8Array;
}

export interface CertificateOptions {
  organization?: string;
  commonName?: string;
  /** The algorithm with which the certificate's own key signs. */
  algorithm?: SigningAlgorithm;
  /** Without an issuer, the certificate is self-signed. */
  issuer?: TestCertificate;
  isAuthority?: boolean;
  maxPathLength?: number;
  keyUsageBits?: number;
  extendedKeyUsage?: string;
  notBefore?: string;
  notAfter?: string;
}

/** An Ed25519 key derives from `subject`, so default fixtures have the same bytes in every run. */
function generatePrivateKey(algorithm: SigningAlgorithm, subject: Uint8Array): KeyObject {
  const namedCurve = CURVES[algorithm];
  if (namedCurve) return generateKeyPairSync("ec", { namedCurve }).privateKey;
  if (algorithm !== "Ed25519") {
    return generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey;
  }
  const seed = createHash("sha256").update(subject).digest();
  const privateKeyInfo = encodeSequence(
    encodeSmallInteger(0),
    ALGORITHMS.Ed25519.identifier,
    encodeOctetString(encodeOctetString(seed)),
  );
  return createPrivateKey({ key: Buffer.from(privateKeyInfo), format: "der", type: "pkcs8" });
}

function encodeName(organization: string, commonName: string): Uint8Array {
  return encodeSequence(
    encodeSet(encodeSequence(encodeOid("2.5.4.10"), encodeText(organization))),
    encodeSet(encodeSequence(encodeOid("2.5.4.3"), encodeText(commonName))),
  );
}

function encodeExtensions({
  isAuthority = false,
  maxPathLength,
  keyUsageBits = isAuthority ? CERTIFICATE_SIGNING_BIT : DIGITAL_SIGNATURE_BIT,
  extendedKeyUsage = CLAIM_SIGNING_USAGE,
}: CertificateOptions): Uint8Array {
  const valueByOid = {
    "2.5.29.19": encodeSequence(
      isAuthority ? DER_TRUE : [],
      maxPathLength === undefined ? [] : encodeSmallInteger(maxPathLength),
    ),
    "2.5.29.15": encodeBitString([keyUsageBits]),
    "2.5.29.37": encodeSequence(encodeOid(extendedKeyUsage)),
  };
  const extensions = Object.entries(valueByOid).map(([oid, value]) =>
    encodeSequence(encodeOid(oid), encodeOctetString(value)),
  );
  return encodeContextTag(3, encodeSequence(...extensions));
}

export function buildCertificate(options: CertificateOptions = {}): TestCertificate {
  const { organization = "Example Studio", commonName = "Example Signer" } = options;
  const { algorithm = "Ed25519", notBefore = "2020-01-01", notAfter = "2120-01-01" } = options;
  const subject = encodeName(organization, commonName);
  const key = generatePrivateKey(algorithm, subject);
  const { hash, identifier: algorithmIdentifier } = ALGORITHMS[algorithm];
  const padding = algorithm.startsWith("PS")
    ? { padding: constants.RSA_PKCS1_PSS_PADDING, saltLength: constants.RSA_PSS_SALTLEN_DIGEST }
    : {};
  const signBytes: TestCertificate["signBytes"] = (message, dsaEncoding) =>
    new Uint8Array(sign(hash, message, { key, dsaEncoding, ...padding }));

  const issuer = options.issuer ?? { chain: [], subject, algorithmIdentifier, signBytes };
  const serialNumber = encodeSmallInteger(options.isAuthority ? 1 : 2);
  const signedPart = encodeSequence(
    encodeContextTag(0, encodeSmallInteger(2)),
    serialNumber,
    issuer.algorithmIdentifier,
    issuer.subject,
    encodeSequence(encodeTime(notBefore), encodeTime(notAfter)),
    subject,
    createPublicKey(key).export({ type: "spki", format: "der" }),
    encodeExtensions(options),
  );
  const signature = encodeBitString(issuer.signBytes(signedPart, "der"));
  return {
    chain: [encodeSequence(signedPart, issuer.algorithmIdentifier, signature), ...issuer.chain],
    subject,
    issuerAndSerialNumber: encodeSequence(issuer.subject, serialNumber),
    algorithm,
    algorithmIdentifier,
    signBytes,
  };
}
