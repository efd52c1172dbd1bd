import { Field } from "@noble/curves/abstract/modular.js";
import {
  bitLen,
  bytesToNumberBE,
  equalBytes,
  hexToBytes,
  numberToBytesBE,
} from "@noble/curves/utils.js";

import { concatBytes } from "../../bytes/byteArrays";
import type { HashAlgorithm, Hasher } from "../../bytes/Hasher";
import { FormatError } from "../../errors";
import { DerElement } from "../encoding/DerElement";
import type { SignedDigest } from "./algorithms";
import { createBarrettField } from "./createBarrettField";

const MIN_MODULUS_BITS = 2048;
const MAX_MODULUS_BITS = 8192;
const MAX_EXPONENT_BITS = 33;
const PSS_TRAILER = 0xbc;
const PSS_SEPARATOR = 0x01;
const PSS_PREFIX_LENGTH = 8;
/** The DER DigestInfo up to the digest (RFC 8017, section 9.2). */
const DIGEST_INFO_PREFIXES: Record<HashAlgorithm, string> = {
  "SHA-256": "3031300d060960864801650304020105000420",
  "SHA-384": "3041300d060960864801650304020205000430",
  "SHA-512": "3051300d060960864801650304020305000440",
};

type HashFunction = (...parts: Uint8Array[]) => Promise<Uint8Array>;

/** Verifies an RSASSA-PSS or RSASSA-PKCS1-v1_5 signature (RFC 8017). */
export async function verifyRsaSignature(
  { algorithm, digest, signature, key }: SignedDigest,
  hasher: Hasher,
): Promise<boolean> {
  const keyFields = DerElement.parse(key);
  const modulus = keyFields.getChild(0).readUnsignedInteger();
  const exponent = keyFields.getChild(1).readUnsignedInteger();
  const modulusBits = bitLen(modulus);
  assertKeySize(modulusBits, bitLen(exponent));

  if (signature.length !== Math.ceil(modulusBits / 8)) return false;
  const signatureValue = bytesToNumberBE(signature);
  if (signatureValue >= modulus) return false;
  const encodedValue = createBarrettField(Field(modulus)).pow(signatureValue, exponent);

  if (algorithm.scheme === "rsa-pkcs1") {
    return encodedValue === encodePkcs1(digest, algorithm.hash, signature.length);
  }
  const hashParts: HashFunction = (...parts) =>
    hasher.hashBytes(algorithm.hash, concatBytes(parts));
  return (
    algorithm.scheme === "rsa-pss" && verifyPss(digest, encodedValue, modulusBits - 1, hashParts)
  );
}

function assertKeySize(modulusBits: number, exponentBits: number): void {
  const isModulusSupported = modulusBits >= MIN_MODULUS_BITS && modulusBits <= MAX_MODULUS_BITS;
  if (!isModulusSupported || exponentBits > MAX_EXPONENT_BITS) {
    throw new FormatError(
      `RSA key with modulusBits ${modulusBits} and exponentBits ${exponentBits} is not supported`,
    );
  }
}

/** The encoding is `00 01 FF…FF 00 DigestInfo`. Comparing it whole leaves nothing to parse. */
function encodePkcs1(digest: Uint8Array, hash: HashAlgorithm, length: number): bigint {
  const suffix = concatBytes([Uint8Array.of(0), hexToBytes(DIGEST_INFO_PREFIXES[hash]), digest]);
  const encoded = new Uint8Array(length).fill(0xff);
  encoded.set([0, 1]);
  encoded.set(suffix, length - suffix.length);
  return bytesToNumberBE(encoded);
}

/** The encoding is the masked block `00…00 01 salt`, the salted digest, and the trailer. */
async function verifyPss(
  digest: Uint8Array,
  encodedValue: bigint,
  encodedBits: number,
  hashParts: HashFunction,
): Promise<boolean> {
  if (bitLen(encodedValue) > encodedBits) return false;
  const encoded = numberToBytesBE(encodedValue, Math.ceil(encodedBits / 8));
  if (encoded[encoded.length - 1] !== PSS_TRAILER) return false;

  const maskedBlock = encoded.subarray(0, encoded.length - digest.length - 1);
  const saltedDigest = encoded.subarray(maskedBlock.length, encoded.length - 1);
  const mask = await generateMask(saltedDigest, maskedBlock.length, hashParts);
  const block = maskedBlock.map((byte, index) => byte ^ (mask[index] ?? 0));
  const unusedBitCount = 8 * encoded.length - encodedBits;
  block[0] = (block[0] ?? 0) & (0xff >> unusedBitCount);

  const separatorIndex = block.findIndex((byte) => byte !== 0);
  if (block[separatorIndex] !== PSS_SEPARATOR) return false;
  const salt = block.subarray(separatorIndex + 1);
  return equalBytes(saltedDigest, await hashParts(new Uint8Array(PSS_PREFIX_LENGTH), digest, salt));
}

/** MGF1. MAX_MODULUS_BITS keeps its 32-bit counter within one byte. */
async function generateMask(
  seed: Uint8Array,
  minLength: number,
  hashParts: HashFunction,
): Promise<Uint8Array> {
  const blocks = Array.from({ length: Math.ceil(minLength / seed.length) }, (_, counter) =>
    hashParts(seed, Uint8Array.of(0, 0, 0, counter)),
  );
  return concatBytes(await Promise.all(blocks));
}
