import { DerElement, DerTag } from "../encoding/DerElement";
import { tryParse } from "../../errors";
import type { Certificate } from "./readCertificate";

export type CertificatePurpose = "claimSigning" | "timestamping";

const ExtensionOid = {
  KEY_USAGE: "2.5.29.15",
  SUBJECT_ALTERNATIVE_NAME: "2.5.29.17",
  BASIC_CONSTRAINTS: "2.5.29.19",
  CERTIFICATE_POLICIES: "2.5.29.32",
  EXTENDED_KEY_USAGE: "2.5.29.37",
};
const DIGITAL_SIGNATURE_BIT = 0x80;
const CERTIFICATE_SIGNING_BIT = 0x04;
const ALL_KEY_USAGE_BITS = 0xff;
/** The C2PA certificate profile forbids it in an end-entity certificate. */
const ANY_EXTENDED_KEY_USAGE = "2.5.29.37.0";
const EXTENDED_KEY_USAGES: Record<CertificatePurpose, string[]> = {
  claimSigning: [
    "1.3.6.1.4.1.62558.2.1", // C2PA claim signing
    "1.3.6.1.5.5.7.3.4", // Email protection
    "1.3.6.1.5.5.7.3.36", // Document signing
    "1.3.6.1.4.1.311.76.59.1.9", // Microsoft C2PA signing
  ],
  timestamping: ["1.3.6.1.5.5.7.3.8"],
};

interface Constraints {
  isAuthority: boolean;
  /** The number of intermediate certificates that may follow. */
  maxPathLength: number;
  keyUsageBits: number;
  extendedKeyUsages: string[];
}

/** Tests whether `certificate` is an end-entity certificate for `purpose`. */
export function canSign(certificate: Certificate, purpose: CertificatePurpose): boolean {
  const constraints = tryParse(() => readConstraints(certificate));
  return (
    constraints !== null &&
    !constraints.isAuthority &&
    (constraints.keyUsageBits & DIGITAL_SIGNATURE_BIT) !== 0 &&
    !constraints.extendedKeyUsages.includes(ANY_EXTENDED_KEY_USAGE) &&
    constraints.extendedKeyUsages.some((usage) => EXTENDED_KEY_USAGES[purpose].includes(usage))
  );
}

/** Tests whether `certificate` may head a chain with `intermediateCount` authorities below it. */
export function canIssue(certificate: Certificate, intermediateCount: number): boolean {
  const constraints = tryParse(() => readConstraints(certificate));
  return (
    constraints !== null &&
    constraints.isAuthority &&
    (constraints.keyUsageBits & CERTIFICATE_SIGNING_BIT) !== 0 &&
    intermediateCount <= constraints.maxPathLength
  );
}

export function isChainValidAt(chain: Certificate[], time: number): boolean {
  return chain.every(({ notBefore, notAfter }) => notBefore <= time && time <= notAfter);
}

/** Returns null if a critical extension is unknown, since it could forbid the use. */
function readConstraints({ extensions }: Certificate): Constraints | null {
  const valuesByOid = new Map<string, DerElement>();
  for (const extension of extensions) {
    const oid = extension.getChild(0).readOid();
    if (Object.values(ExtensionOid).includes(oid)) {
      const value = extension.getChild(extension.listChildren().length - 1);
      valuesByOid.set(oid, DerElement.parse(value.content));
    } else if (readOptionalFlag(extension)) {
      return null;
    }
  }
  const basicConstraints = valuesByOid.get(ExtensionOid.BASIC_CONSTRAINTS);
  const maxPathLength = basicConstraints?.findChild(DerTag.INTEGER)?.readUnsignedInteger();
  const keyUsage = valuesByOid.get(ExtensionOid.KEY_USAGE);
  const extendedKeyUsages = valuesByOid.get(ExtensionOid.EXTENDED_KEY_USAGE)?.listChildren() ?? [];
  return {
    isAuthority: readOptionalFlag(basicConstraints),
    maxPathLength: Number(maxPathLength ?? Infinity),
    keyUsageBits: keyUsage ? (keyUsage.readBitString()[0] ?? 0) : ALL_KEY_USAGE_BITS,
    extendedKeyUsages: extendedKeyUsages.map((usage) => usage.readOid()),
  };
}

/** Reads the BOOLEAN DEFAULT FALSE member of `sequence`: `critical` or `cA`. */
function readOptionalFlag(sequence: DerElement | undefined): boolean {
  return Boolean(sequence?.findChild(DerTag.BOOLEAN)?.content[0]);
}
