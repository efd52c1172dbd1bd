import { tryParse } from "../../errors";
import { DerElement, DerTag } from "../encoding/DerElement";
import { toText } from "../encoding/values";
import { findDerSignatureAlgorithm, type SignedMessage } from "../signature/algorithms";

const MAX_CERTIFICATE_COUNT = 10;
const COMMON_NAME_OID = "2.5.4.3";
const ORGANIZATION_OID = "2.5.4.10";
/** The positions of the fields of a TBSCertificate, after its optional version. */
const FieldIndex = { ISSUER: 2, VALIDITY: 3, SUBJECT: 4, PUBLIC_KEY_INFO: 5 } as const;

export interface DistinguishedName {
  organization: string | null;
  commonName: string | null;
}

/** An X.509 certificate (RFC 5280). Its `message` is the part that the issuer signed. */
export interface Certificate extends SignedMessage {
  issuer: DistinguishedName;
  subject: DistinguishedName;
  /** Milliseconds since the epoch. */
  notBefore: number;
  notAfter: number;
  /** The DER SubjectPublicKeyInfo. */
  publicKeyInfo: Uint8Array;
  extensions: DerElement[];
}

/** Throws FormatError if `bytes` is not a DER certificate. */
export function readCertificate(bytes: Uint8Array): Certificate {
  const certificate = DerElement.parse(bytes);
  const signedPart = certificate.getChild(0);
  const versionFieldCount = signedPart.findChild(DerTag.CONTEXT_0) ? 1 : 0;
  const getField = (index: number): DerElement => signedPart.getChild(versionFieldCount + index);
  return {
    algorithm: findDerSignatureAlgorithm(certificate.getChild(1)),
    message: signedPart.bytes,
    signature: certificate.getChild(2).readBitString(),
    issuer: readName(getField(FieldIndex.ISSUER)),
    subject: readName(getField(FieldIndex.SUBJECT)),
    notBefore: getField(FieldIndex.VALIDITY).getChild(0).readTime(),
    notAfter: getField(FieldIndex.VALIDITY).getChild(1).readTime(),
    publicKeyInfo: getField(FieldIndex.PUBLIC_KEY_INFO).bytes,
    extensions: signedPart.findChild(DerTag.CONTEXT_3)?.getChild(0).listChildren() ?? [],
  };
}

/** Reads the certificates that accompany a signature and skips the malformed ones. */
export function readCertificates(encodings: Uint8Array[]): Certificate[] {
  return encodings
    .slice(0, MAX_CERTIFICATE_COUNT)
    .flatMap((bytes) => tryParse(() => readCertificate(bytes)) ?? []);
}

function readName(name: DerElement): DistinguishedName {
  const attributes = name.listChildren().flatMap((attributeSet) => attributeSet.listChildren());
  const valuesByOid = new Map(
    attributes.map((attribute) => [attribute.getChild(0).readOid(), attribute.getChild(1)]),
  );
  return {
    organization: toText(valuesByOid.get(ORGANIZATION_OID)?.readText()),
    commonName: toText(valuesByOid.get(COMMON_NAME_OID)?.readText()),
  };
}
