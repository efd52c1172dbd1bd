import { cbc } from "@noble/ciphers/aes.js";
import { equalBytes } from "@noble/ciphers/utils.js";
import { sha256, sha384, sha512 } from "@noble/hashes/sha2.js";

import { ByteReader } from "../../../bytes/ByteReader";
import { concatBytes } from "../../../bytes/concatBytes";
import type { CheckCancellation } from "../../../cancellation";
import type { PdfDictionary } from "../syntax/objects";
import { AES_BLOCK_SIZE } from "./ciphers";
import { getKeyMaterial } from "./getKeyMaterial";

const KEY_SIZE = 32;
const SALT_SIZE = 8;
/** A hash, the salt that validates the password and the salt that derives the key. */
const PASSWORD_ENTRY_SIZE = KEY_SIZE + 2 * SALT_SIZE;
const MIN_ROUND_COUNT = 64;
const ROUND_INPUT_REPEAT_COUNT = 64;
/** The rounds end once their count exceeds the last ciphertext byte by this much. */
const ROUND_COUNT_MARGIN = 32;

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
    const expectedHash = reader.readBytes(KEY_SIZE);

    async function hashNextSalt(): Promise<Uint8Array> {
      const hash = sha256(concatBytes([reader.readBytes(SALT_SIZE), suffix]));
      return encryption.get("R") === 5 ? hash : await stretchHash(hash, suffix, checkCancellation);
    }

    if (!equalBytes(await hashNextSalt(), expectedHash)) return undefined;
    const cipher = cbc(await hashNextSalt(), new Uint8Array(AES_BLOCK_SIZE), {
      disablePadding: true,
    });
    return cipher.decrypt(getKeyMaterial(encryption, `${key}E`, KEY_SIZE));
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
  for (let round = 0; round < Math.max(MIN_ROUND_COUNT, lastByte + ROUND_COUNT_MARGIN); round++) {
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
  return hash.subarray(0, KEY_SIZE);
}
