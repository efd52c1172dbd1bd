import { equalBytes } from "@noble/curves/utils.js";
import { encode as encodeCbor } from "cborg";

import { concatBytes } from "../../bytes/byteArrays";
import type { HashAlgorithm } from "../../bytes/Hasher";
import { FormatError } from "../../errors";
import { DerElement, DerTag } from "../encoding/DerElement";
import { requireBytes, toRecord, toRecords } from "../encoding/values";
import {
  findDerHashAlgorithm,
  findDerSignatureAlgorithm,
  type SignedMessage,
} from "../signature/algorithms";
import { type ClaimSignature, encodeToBeSigned } from "../signature/claimSignature";
import { verifySignature } from "../signature/verifySignature";
import type { ValidationContext } from "../types";
import { canSign } from "./certificateConstraints";
import { type Certificate, readCertificates } from "./readCertificate";

const TST_INFO_OID = "1.2.840.113549.1.9.16.1.4";
const CONTENT_TYPE_OID = "1.2.840.113549.1.9.3";
const MESSAGE_DIGEST_OID = "1.2.840.113549.1.9.4";
const ENCAPSULATED_CONTENT_INDEX = 2;
const TstInfoIndex = { MESSAGE_IMPRINT: 2, TIME: 4 } as const;
const SignerInfoIndex = { DIGEST_ALGORITHM: 2, ATTRIBUTES: 3, ALGORITHM: 4, SIGNATURE: 5 } as const;

export interface Timestamp {
  /** Milliseconds since the epoch. */
  time: number;
  authority: Certificate;
  certificates: Certificate[];
}

interface Digest {
  algorithm: HashAlgorithm;
  value: Uint8Array;
}

/** An RFC 3161 token. Its `message` is the signed attributes, which hold `contentDigest`. */
interface TimestampToken extends SignedMessage {
  /** The encoded TSTInfo, which holds `time` and `imprint`. */
  content: Uint8Array;
  contentDigest: Digest;
  /** Milliseconds since the epoch. */
  time: number;
  /** The digest of the data that existed at `time`. */
  imprint: Digest;
  certificates: Certificate[];
}

/**
 * Returns the timestamp of `claimSignature` if it covers that signature and its authority signed
 * it, or else null. The authority may be untrusted. Rejects with FormatError if it is malformed.
 */
export async function verifyTimestamp(
  claimSignature: ClaimSignature,
  context: ValidationContext,
): Promise<Timestamp | null> {
  const { sigTst, sigTst2 } = claimSignature.headers;
  if (!sigTst && !sigTst2) return null;
  // `sigTst` is a response (status, token) for the claim; `sigTst2` is a token for the signature.
  const token = readTimestampToken(sigTst2 ? readHeader(sigTst2) : readHeader(sigTst).getChild(1));
  const payload = sigTst2 ? encodeCbor(claimSignature.signature) : claimSignature.claimBytes;
  const stampedData = encodeToBeSigned("CounterSignature", claimSignature, payload);
  const { time, certificates } = token;
  const authority = certificates.find((certificate) => canSign(certificate, "timestamping"));

  const isValid =
    authority !== undefined &&
    (await matchDigest(token.imprint, stampedData, context)) &&
    (await matchDigest(token.contentDigest, token.content, context)) &&
    (await verifySignature(token, authority.publicKeyInfo, context));
  return isValid ? { time, authority, certificates } : null;
}

function readHeader(header: unknown): DerElement {
  const [entry] = toRecords(toRecord(header).tstTokens);
  return DerElement.parse(requireBytes(entry?.val, "val"));
}

async function matchDigest(
  digest: Digest,
  data: Uint8Array,
  { hasher }: ValidationContext,
): Promise<boolean> {
  return equalBytes(await hasher.hashBytes(digest.algorithm, data), digest.value);
}

/** Reads a CMS ContentInfo (RFC 5652). Throws FormatError if it is not a supported token. */
function readTimestampToken(contentInfo: DerElement): TimestampToken {
  const signedData = getContent(contentInfo);
  const content = getContent(signedData.getChild(ENCAPSULATED_CONTENT_INDEX)).content;
  const tstInfo = DerElement.parse(content);
  const imprint = tstInfo.getChild(TstInfoIndex.MESSAGE_IMPRINT);
  const certificates = signedData.findChild(DerTag.CONTEXT_0)?.listChildren() ?? [];

  const signerInfo = signedData.getChild(signedData.listChildren().length - 1).getChild(0);
  const attributes = signerInfo.getChild(SignerInfoIndex.ATTRIBUTES);
  const contentType = getAttribute(attributes, CONTENT_TYPE_OID).readOid();
  if (contentType !== TST_INFO_OID) {
    throw new FormatError(`Signed content type ${contentType} is not TSTInfo`);
  }
  const contentDigest = readDigest(
    signerInfo.getChild(SignerInfoIndex.DIGEST_ALGORITHM),
    getAttribute(attributes, MESSAGE_DIGEST_OID),
  );
  const algorithmIdentifier = signerInfo.getChild(SignerInfoIndex.ALGORITHM);
  return {
    algorithm: findDerSignatureAlgorithm(algorithmIdentifier, contentDigest.algorithm),
    // The attributes are stored with an implicit tag but signed as a SET.
    message: concatBytes([Uint8Array.of(DerTag.SET), attributes.bytes.subarray(1)]),
    signature: signerInfo.getChild(SignerInfoIndex.SIGNATURE).content,
    content,
    contentDigest,
    time: tstInfo.getChild(TstInfoIndex.TIME).readTime(),
    imprint: readDigest(imprint.getChild(0), imprint.getChild(1)),
    certificates: readCertificates(certificates.map((certificate) => certificate.bytes)),
  };
}

/** A content info is a type identifier and then the content inside an explicit tag. */
function getContent(contentInfo: DerElement): DerElement {
  return contentInfo.getChild(1).getChild(0);
}

function getAttribute(attributes: DerElement, oid: string): DerElement {
  const attribute = attributes.listChildren().find((entry) => entry.getChild(0).readOid() === oid);
  if (!attribute) throw new FormatError(`Signed attribute ${oid} is missing`);
  return attribute.getChild(1).getChild(0);
}

function readDigest(identifier: DerElement, value: DerElement): Digest {
  const algorithm = findDerHashAlgorithm(identifier);
  if (!algorithm) {
    throw new FormatError(`Hash algorithm ${identifier.getChild(0).readOid()} is not supported`);
  }
  return { algorithm, value: value.content };
}
