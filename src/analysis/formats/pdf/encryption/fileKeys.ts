import { cbc } from "@noble/ciphers/aes.js";
import { equalBytes } from "@noble/ciphers/utils.js";
import { md5 } from "@noble/hashes/legacy.js";
import { sha256, sha384, sha512 } from "@noble/hashes/sha2.js";

import { concatBytes, decodeHex } from "../../../bytes/byteArrays";
import { ByteReader } from "../../../bytes/ByteReader";
import type { CheckCancellation } from "../../../cancellation";
import { FormatError } from "../../../errors";
import { type PdfDictionary, toUnsignedInteger } from "../syntax/objects";
import { AES_BLOCK_SIZE, applyRc4 } from "./ciphers";

/** A password is padded with these bytes, so the empty password equals them. */
const PASSWORD_PADDING = "28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a";
const OWNER_HASH_SIZE = 32;
const USER_HASH_SIZE = 16;
const MIN_MD5_KEY_SIZE = 5;
const MAX_MD5_KEY_SIZE = 16;
const KEY_HASH_ROUND_COUNT = 50;
const CIPHER_ROUND_COUNT = 20;

const SHA2_KEY_SIZE = 32;
const SALT_SIZE = 8;
/** A hash, the salt that validates the password and the salt that derives the key. */
const PASSWORD_ENTRY_SIZE = SHA2_KEY_SIZE + 2 * SALT_SIZE;
const MIN_SHA2_ROUND_COUNT = 64;
const ROUND_INPUT_REPEAT_COUNT = 64;
/** The rounds end once their count exceeds the last ciphertext byte by this much. */
const ROUND_COUNT_MARGIN = 32;

/**
 * Derives the file key of revisions 2 to 4 from the empty password (ISO 32000-2, algorithms 2 to 7).
 * Returns undefined if that is neither the user nor the owner password.
 */
export function deriveMd5FileKey(
  encryption: PdfDictionary,
  fileId: Uint8Array,
): Uint8Array | undefined {
  const revision = encryption.get("R");
  const emptyPassword = decodeHex(PASSWORD_PADDING);
  const ownerHash = getKeyMaterial(encryption, "O", OWNER_HASH_SIZE);
  const keySize = getMd5KeySize(encryption);

  function hashToKey(input: Uint8Array): Uint8Array {
    let key: Uint8Array = md5(input).subarray(0, keySize);
    if (revision === 2) return key;
    for (let round = 0; round < KEY_HASH_ROUND_COUNT; round++) key = md5(key).subarray(0, keySize);
    return key;
  }

  /** The rounds commute, so this encrypts and decrypts. */
  function applyCipherRounds(key: Uint8Array, input: Uint8Array): Uint8Array {
    let output = input;
    for (let round = 0; round < (revision === 2 ? 1 : CIPHER_ROUND_COUNT); round++) {
      const roundKey = key.map((byte) => byte ^ round);
      output = applyRc4(roundKey, output);
    }
    return output;
  }

  function authenticateUser(password: Uint8Array): Uint8Array | undefined {
    const inputs = [password, ownerHash, encodeInt32LE(Number(encryption.get("P"))), fileId];
    if (revision === 4 && encryption.get("EncryptMetadata") === false) {
      inputs.push(encodeInt32LE(-1));
    }
    const key = hashToKey(concatBytes(inputs));
    const plaintext = revision === 2 ? emptyPassword : md5(concatBytes([emptyPassword, fileId]));
    const userHash = applyCipherRounds(key, plaintext).subarray(0, USER_HASH_SIZE);
    return equalBytes(userHash, getKeyMaterial(encryption, "U", USER_HASH_SIZE)) ? key : undefined;
  }

  // The owner's entry is the user password, encrypted with a key from the owner password.
  return (
    authenticateUser(emptyPassword) ??
    authenticateUser(applyCipherRounds(hashToKey(emptyPassword), ownerHash))
  );
}

function getMd5KeySize(encryption: PdfDictionary): number {
  if (encryption.get("V") === 1) return MIN_MD5_KEY_SIZE;
  if (encryption.get("V") === 4) return MAX_MD5_KEY_SIZE;
  const bitCount = toUnsignedInteger(encryption.get("Length")) ?? 0;
  return Math.max(MIN_MD5_KEY_SIZE, Math.floor(bitCount / 8));
}

function encodeInt32LE(value: number): Uint8Array {
  return Uint8Array.of(value, value >> 8, value >> 16, value >> 24);
}

/**
 * Derives the file key of revisions 5 and 6 from the empty password (ISO 32000-2, algorithm 2.A).
 * Returns undefined if that is neither the user nor the owner password.
 */
export async function deriveSha2FileKey(
  encryption: PdfDictionary,
  checkCancellation: CheckCancellation,
): Promise<Uint8Array | undefined> {
  /** The owner's hashes also cover the user's entry, as `suffix`. */
  async function unwrapKey(key: "U" | "O", suffix: Uint8Array): Promise<Uint8Array | undefined> {
    const reader = new ByteReader(getKeyMaterial(encryption, key, PASSWORD_ENTRY_SIZE));
    const expectedHash = reader.readBytes(SHA2_KEY_SIZE);

    async function hashNextSalt(): Promise<Uint8Array> {
      const hash = sha256(concatBytes([reader.readBytes(SALT_SIZE), suffix]));
      return encryption.get("R") === 5 ? hash : await stretchHash(hash, suffix, checkCancellation);
    }

    if (!equalBytes(await hashNextSalt(), expectedHash)) return undefined;
    const cipher = cbc(await hashNextSalt(), new Uint8Array(AES_BLOCK_SIZE), {
      disablePadding: true,
    });
    return cipher.decrypt(getKeyMaterial(encryption, `${key}E`, SHA2_KEY_SIZE));
  }

  return (
    (await unwrapKey("U", new Uint8Array(0))) ??
    (await unwrapKey("O", getKeyMaterial(encryption, "U", PASSWORD_ENTRY_SIZE)))
  );
}

/** ISO 32000-2, algorithm 2.B, for the empty password. */
async function stretchHash(
  initialHash: Uint8Array,
  suffix: Uint8Array,
  checkCancellation: CheckCancellation,
): Promise<Uint8Array> {
  let hash = initialHash;
  let lastByte = 0;
  for (
    let round = 0;
    round < Math.max(MIN_SHA2_ROUND_COUNT, lastByte + ROUND_COUNT_MARGIN);
    round++
  ) {
    await checkCancellation();
    const key = hash.subarray(0, AES_BLOCK_SIZE);
    const initializationVector = hash.subarray(AES_BLOCK_SIZE, 2 * AES_BLOCK_SIZE);
    const input = concatBytes(
      new Array<Uint8Array>(ROUND_INPUT_REPEAT_COUNT).fill(concatBytes([hash, suffix])),
    );
    const ciphertext = cbc(key, initializationVector, { disablePadding: true }).encrypt(input);
    // Modulo 3, a big-endian integer equals the sum of its bytes.
    const byteSum = ciphertext.subarray(0, AES_BLOCK_SIZE).reduce((sum, byte) => sum + byte, 0);
    const computeHash = [sha256, sha384, sha512][byteSum % 3] ?? sha256;
    hash = computeHash(ciphertext);
    lastByte = ciphertext[ciphertext.length - 1] ?? 0;
  }
  return hash.subarray(0, SHA2_KEY_SIZE);
}

/** Returns the first `length` bytes of a string entry. Writers pad these strings with zeros. */
function getKeyMaterial(encryption: PdfDictionary, key: string, length: number): Uint8Array {
  const bytes = encryption.get(key);
  if (!(bytes instanceof Uint8Array) || bytes.length < length) {
    throw new FormatError(`Encryption entry ${key} is not a string of ${length} bytes`);
  }
  return bytes.subarray(0, length);
}
