import { cbc } from "@noble/ciphers/aes.js";

export const AES_BLOCK_SIZE = 16;
const RC4_STATE_SIZE = 256;

/** Encrypts or decrypts. @noble/ciphers omits RC4 as insecure, but old documents use it. */
export function applyRc4(key: Uint8Array, bytes: Uint8Array): Uint8Array {
  const state = new Uint8Array(RC4_STATE_SIZE).map((_, index) => index);
  let swapIndex = 0;

  /** Swaps two bytes of the state and returns their sum. */
  function advanceState(index: number, keyByte: number): number {
    const first = state[index] ?? 0;
    swapIndex = (swapIndex + first + keyByte) % RC4_STATE_SIZE;
    const second = state[swapIndex] ?? 0;
    state[index] = second;
    state[swapIndex] = first;
    return (first + second) % RC4_STATE_SIZE;
  }

  for (let index = 0; index < RC4_STATE_SIZE; index++) {
    advanceState(index, key[index % key.length] ?? 0);
  }
  swapIndex = 0;
  return bytes.map(
    (byte, index) => byte ^ (state[advanceState((index + 1) % RC4_STATE_SIZE, 0)] ?? 0),
  );
}

/** `bytes` are the initialisation vector and the ciphertext, or only a prefix of it. */
export function decryptAes(key: Uint8Array, bytes: Uint8Array): Uint8Array {
  const ciphertext = bytes.subarray(AES_BLOCK_SIZE, bytes.length - (bytes.length % AES_BLOCK_SIZE));
  if (ciphertext.length === 0) return ciphertext;
  const cipher = cbc(key, bytes.subarray(0, AES_BLOCK_SIZE), { disablePadding: true });
  const plaintext = cipher.decrypt(ciphertext);
  const paddingLength = plaintext[plaintext.length - 1] ?? 0;
  if (paddingLength > AES_BLOCK_SIZE) return plaintext;
  return plaintext.subarray(0, plaintext.length - paddingLength);
}
