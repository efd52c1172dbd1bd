import { createHash } from "node:crypto";

import { SHA_256_IDENTIFIER, type TestCertificate } from "./buildCertificate";
import {
  encodeContextTag,
  encodeOctetString,
  encodeOid,
  encodeSequence,
  encodeSet,
  encodeSmallInteger,
  encodeTime,
} from "./der";

const SIGNED_DATA_OID = "1.2.840.113549.1.7.2";
const TST_INFO_OID = "1.2.840.113549.1.9.16.1.4";
const CONTENT_TYPE_OID = "1.2.840.113549.1.9.3";
const MESSAGE_DIGEST_OID = "1.2.840.113549.1.9.4";
const POLICY_OID = "1.2.3";

export function hashSha256(bytes: Uint8Array): Uint8Array {
  return new Uint8Array(createHash("sha256").update(bytes).digest());
}

/** Builds an RFC 3161 token in which `authority` attests that `message` existed at `time`. */
export function buildTimestampToken(
  message: Uint8Array,
  authority: TestCertificate,
  time: string,
): Uint8Array {
  const tstInfo = encodeSequence(
    encodeSmallInteger(1),
    encodeOid(POLICY_OID),
    encodeSequence(SHA_256_IDENTIFIER, encodeOctetString(hashSha256(message))),
    encodeSmallInteger(1),
    encodeTime(time),
  );
  const attributes = [
    encodeSequence(encodeOid(CONTENT_TYPE_OID), encodeSet(encodeOid(TST_INFO_OID))),
    encodeSequence(
      encodeOid(MESSAGE_DIGEST_OID),
      encodeSet(encodeOctetString(hashSha256(tstInfo))),
    ),
  ];
  const signerInfo = encodeSequence(
    encodeSmallInteger(1),
    authority.issuerAndSerialNumber,
    SHA_256_IDENTIFIER,
    encodeContextTag(0, ...attributes),
    authority.algorithmIdentifier,
    encodeOctetString(authority.signBytes(encodeSet(...attributes), "der")),
  );
  const signedData = encodeSequence(
    encodeSmallInteger(3),
    encodeSet(SHA_256_IDENTIFIER),
    encodeSequence(encodeOid(TST_INFO_OID), encodeContextTag(0, encodeOctetString(tstInfo))),
    encodeContextTag(0, ...authority.chain),
    encodeSet(signerInfo),
  );
  return encodeSequence(encodeOid(SIGNED_DATA_OID), encodeContextTag(0, signedData));
}
