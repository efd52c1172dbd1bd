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
const MIN_ROUND_COUNT = 64;
const ROUND_INPUT_REPEAT_COUNT = 64;
/** The rounds end once their count exceeds the last ciphertext byte by this much. */
const ROUND_COUNT_MARGIN = 32;

/**
 * Derives the file key of revisions 5 and 6 from the empty user password (ISO 32000-2, algorithm
 * 2.A). Returns undefined if the document has another user password.
 */
export async function deriveSha2FileKey(
  encryption: PdfDictionary,
  checkCancellation: CheckCancellation,
): Promise<Uint8Array | undefined> {
  const reader = new ByteReader(getKeyMaterial(encryption, "U", KEY_SIZE + 2 * SALT_SIZE));
  const expectedHash = reader.readBytes(KEY_SIZE);
  const validationSalt = reader.readBytes(SALT_SIZE);
  const keySalt = reader.readBytes(SALT_SIZE);

  async function hashSalt(salt: Uint8Array): Promise<Uint8Array> {
    const hash = sha256(salt);
    return encryption.get("R") === 5 ? hash : await stretchHash(hash, checkCancellation);
  }

  if (!equalBytes(await hashSalt(validationSalt), expectedHash)) return undefined;
  const cipher = cbc(await hashSalt(keySalt), new Uint8Array(AES_BLOCK_SIZE), {
    disablePadding: true,
  });
  return cipher.decrypt(getKeyMaterial(encryption, "UE", KEY_SIZE));
}

/** ISO 32000-2, algorithm 2.B, for the empty user password. */
async function stretchHash(
  initialHash: Uint8Array,
  checkCancellation: CheckCancellation,
): Promise<Uint8Array> {
  let hash = initialHash;
  let lastByte = 0;
  for (let round = 0; round < Math.max(MIN_ROUND_COUNT, lastByte + ROUND_COUNT_MARGIN); round++) {
    await checkCancellation();
    const key = hash.subarray(0, AES_BLOCK_SIZE);
    const initializationVector = hash.subarray(AES_BLOCK_SIZE, 2 * AES_BLOCK_SIZE);
    const input = concatBytes(new Array<Uint8Array>(ROUND_INPUT_REPEAT_COUNT).fill(hash));
    const ciphertext = cbc(key, initializationVector, { disablePadding: true }).encrypt(input);
    // Modulo 3, a big-endian integer equals the sum of its bytes.
    const byteSum = ciphertext.subarray(0, AES_BLOCK_SIZE).reduce((sum, byte) => sum + byte, 0);
    const computeHash = [sha256, sha384, sha512][byteSum % 3] ?? sha256;
    hash = computeHash(ciphertext);
    lastByte = ciphertext[ciphertext.length - 1] ?? 0;
  }
  return hash.subarray(0, KEY_SIZE);
}
