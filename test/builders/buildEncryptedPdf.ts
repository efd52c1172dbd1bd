import { createCipheriv, createHash } from "node:crypto";

import { applyRc4 } from "../../src/analysis/formats/pdf/encryption/ciphers";
import {
  buildPdfObjects,
  INFO_OBJECT_NUMBER,
  INFO_TRAILER_ENTRY,
  type PdfOptions,
} from "./buildPdf";
import { buildPdfFile } from "./buildPdfFile";
import { type BytesLike, encodeUint32LE, joinBytes } from "./joinBytes";
import { padBytes } from "./padBytes";

const PASSWORD_PADDING = Buffer.from(
  "28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a",
  "hex",
);
const FILE_ID = new Uint8Array(16).fill(1);
const PERMISSIONS = -44;
const INITIALIZATION_VECTOR = new Uint8Array(16).fill(3);

/** 2: 40-bit RC4. 3: 128-bit RC4. 4: AES-128. 6: AES-256. */
type Revision = 2 | 3 | 4 | 6;

export function buildEncryptedPdf(
  options: PdfOptions,
  revision: Revision,
  userPassword = "",
  ownerPassword = "owner",
) {
  const { entries, encrypt } =
    revision === 6
      ? createSha2Handler(userPassword, ownerPassword)
      : createMd5Handler(revision, userPassword, ownerPassword);
  const objects = buildPdfObjects(options);
  for (const [number, object] of Object.entries(objects)) {
    if (typeof object !== "string") object.data = encrypt(joinBytes(object.data), Number(number));
  }
  const infoEntries = Object.entries(options.info ?? {}).map(
    ([key, value]) => `/${key} ${toHexString(encrypt(joinBytes(value), INFO_OBJECT_NUMBER))}`,
  );
  objects[INFO_OBJECT_NUMBER] = `<< ${infoEntries.join(" ")} >>`;

  const trailerEntries = `${INFO_TRAILER_ENTRY} /ID [${toHexString(FILE_ID).repeat(2)}]
    /Encrypt << /Filter /Standard /R ${revision} /P ${PERMISSIONS} ${entries} >>`;
  return buildPdfFile(objects, { trailerEntries });
}

function createMd5Handler(revision: 2 | 3 | 4, userPassword: string, ownerPassword: string) {
  function deriveKey(...parts: BytesLike[]) {
    let key = computeHash("md5", ...parts);
    if (revision === 2) return key.subarray(0, 5);
    for (let round = 0; round < 50; round++) key = computeHash("md5", key);
    return key;
  }

  function encryptInRounds(key: Uint8Array, plaintext: Uint8Array) {
    const roundKeys = Array.from({ length: revision === 2 ? 1 : 20 }, (_, round) =>
      key.map((byte) => byte ^ round),
    );
    return roundKeys.reduce<Uint8Array>((bytes, roundKey) => applyRc4(roundKey, bytes), plaintext);
  }

  const ownerHash = encryptInRounds(
    deriveKey(padPassword(ownerPassword)),
    padPassword(userPassword),
  );
  const fileKey = deriveKey(
    padPassword(userPassword),
    ownerHash,
    encodeUint32LE(PERMISSIONS),
    FILE_ID,
  );
  const userInput =
    revision === 2 ? padPassword("") : padBytes(computeHash("md5", PASSWORD_PADDING, FILE_ID), 32);
  const userHash = encryptInRounds(fileKey, userInput);

  function encrypt(bytes: Uint8Array, objectNumber: number) {
    const hash = computeHash(
      "md5",
      fileKey,
      encodeUint32LE(objectNumber),
      [0],
      revision === 4 ? "sAlT" : "",
    );
    const key = hash.subarray(0, fileKey.length + 5);
    return revision === 4 ? encryptAes(key, bytes) : applyRc4(key, bytes);
  }

  const version = { 2: "/V 1", 3: "/V 2 /Length 128", 4: `/V 4 ${getFilterEntries("AESV2")}` };
  const entries = `${version[revision]} /O ${toHexString(ownerHash)} /U ${toHexString(userHash)}`;
  return { entries, encrypt };
}

function padPassword(password: string): Uint8Array {
  return joinBytes(password, PASSWORD_PADDING).subarray(0, 32);
}

function createSha2Handler(userPassword: string, ownerPassword: string) {
  const fileKey = new Uint8Array(32).fill(9);

  function wrapFileKey(name: "U" | "O", password: string, suffix: BytesLike) {
    const hash = joinBytes(hashPassword(password, "validate", suffix), "validate", "key salt");
    const key = encryptCbc(hashPassword(password, "key salt", suffix), new Uint8Array(16), fileKey);
    return { hash, entries: `/${name} ${toHexString(hash)} /${name}E ${toHexString(key)}` };
  }

  const user = wrapFileKey("U", userPassword, []);
  const owner = wrapFileKey("O", ownerPassword, user.hash);
  return {
    entries: `/V 5 ${getFilterEntries("AESV3")} ${user.entries} ${owner.entries}`,
    encrypt: (bytes: Uint8Array) => encryptAes(fileKey, bytes),
  };
}

function hashPassword(password: string, salt: string, suffix: BytesLike): Uint8Array {
  let hash = computeHash("sha256", password, salt, suffix);
  for (let roundCount = 1; ; roundCount++) {
    const input = joinBytes(...new Array(64).fill(joinBytes(password, hash, suffix)));
    const ciphertext = encryptCbc(hash.subarray(0, 16), hash.subarray(16, 32), input);
    const remainder = BigInt(`0x${ciphertext.toString("hex", 0, 16)}`) % 3n;
    hash = computeHash(["sha256", "sha384", "sha512"][Number(remainder)]!, ciphertext);
    if (roundCount >= 64 && ciphertext.at(-1)! <= roundCount - 32) return hash.subarray(0, 32);
  }
}

function encryptAes(key: Uint8Array, bytes: Uint8Array): Uint8Array {
  const paddingLength = 16 - (bytes.length % 16);
  const padded = joinBytes(bytes, new Uint8Array(paddingLength).fill(paddingLength));
  return joinBytes(INITIALIZATION_VECTOR, encryptCbc(key, INITIALIZATION_VECTOR, padded));
}

function encryptCbc(key: Uint8Array, initializationVector: Uint8Array, blocks: Uint8Array) {
  return createCipheriv(`aes-${key.length * 8}-cbc`, key, initializationVector).update(blocks);
}

function computeHash(algorithm: string, ...parts: BytesLike[]): Uint8Array {
  return joinBytes(
    createHash(algorithm)
      .update(joinBytes(...parts))
      .digest(),
  );
}

function getFilterEntries(method: string): string {
  return `/CF << /StdCF << /CFM /${method} >> >> /StmF /StdCF /StrF /StdCF`;
}

function toHexString(bytes: Uint8Array): string {
  return `<${Buffer.from(bytes).toString("hex")}>`;
}
