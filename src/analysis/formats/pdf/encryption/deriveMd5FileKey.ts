import { equalBytes } from "@noble/ciphers/utils.js";
import { md5 } from "@noble/hashes/legacy.js";

import { concatBytes } from "../../../bytes/concatBytes";
import { decodeHex } from "../../../bytes/decodeHex";
import { type PdfDictionary, toUnsignedInteger } from "../syntax/objects";
import { applyRc4 } from "./ciphers";
import { getKeyMaterial } from "./getKeyMaterial";

/** A password is padded with these bytes, so the empty password equals them. */
const PASSWORD_PADDING = "28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a";
const OWNER_HASH_SIZE = 32;
const USER_HASH_SIZE = 16;
const MIN_KEY_SIZE = 5;
const MAX_KEY_SIZE = 16;
const KEY_HASH_ROUND_COUNT = 50;
const CIPHER_ROUND_COUNT = 20;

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
  const keySize = getKeySize(encryption);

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

function getKeySize(encryption: PdfDictionary): number {
  if (encryption.get("V") === 1) return MIN_KEY_SIZE;
  if (encryption.get("V") === 4) return MAX_KEY_SIZE;
  const bitCount = toUnsignedInteger(encryption.get("Length")) ?? 0;
  return Math.max(MIN_KEY_SIZE, Math.floor(bitCount / 8));
}

function encodeInt32LE(value: number): Uint8Array {
  return Uint8Array.of(value, value >> 8, value >> 16, value >> 24);
}
