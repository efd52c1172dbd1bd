import { md5 } from "@noble/hashes/legacy.js";

import { FileRejectedError, FormatError } from "../../../errors";
import type { Decryptor, PdfFile } from "../PdfFile";
import {
  type PdfDictionary,
  type PdfObject,
  type PdfReference,
  toArray,
  toDictionary,
} from "../syntax/objects";
import { applyRc4, decryptAes } from "./ciphers";
import { deriveMd5FileKey } from "./deriveMd5FileKey";
import { deriveSha2FileKey } from "./deriveSha2FileKey";

/** "sAlT" */
const AES_KEY_SALT = [0x73, 0x41, 0x6c, 0x54];

type Decrypt = (bytes: Uint8Array, owner: PdfReference) => Uint8Array;

/** A document with only an owner password opens with the empty one. Any other is rejected. */
export async function createDecryptor(file: PdfFile, trailer: PdfDictionary): Promise<Decryptor> {
  const encryption = await file.resolve(trailer.get("Encrypt"));
  if (!(encryption instanceof Map))
    throw new FormatError("The trailer's Encrypt is not a dictionary");
  const fileKey = await deriveFileKey(file, trailer, encryption);
  if (!fileKey) {
    throw new FileRejectedError("password_protected", "The empty user password is not valid");
  }

  const decryptData = createCipher(await readCipherName(file, encryption, "StmF"), fileKey);
  return {
    decryptString: createCipher(await readCipherName(file, encryption, "StrF"), fileKey),
    decryptStream(bytes, { dictionary, reference }) {
      // In practice a stream has its own Crypt filter only to opt out of encryption.
      const isPlaintext =
        toArray(dictionary.get("Filter")).includes("Crypt") ||
        (dictionary.get("Type") === "Metadata" && encryption.get("EncryptMetadata") === false);
      return isPlaintext ? bytes : decryptData(bytes, reference);
    },
  };
}

async function deriveFileKey(
  file: PdfFile,
  trailer: PdfDictionary,
  encryption: PdfDictionary,
): Promise<Uint8Array | undefined> {
  // Other security handlers need a certificate or a licence server.
  if (encryption.get("Filter") !== "Standard") return undefined;
  if (encryption.get("V") === 5) return await deriveSha2FileKey(encryption, file.checkCancellation);
  const [fileId] = toArray(await file.resolve(trailer.get("ID")));
  return deriveMd5FileKey(encryption, fileId instanceof Uint8Array ? fileId : new Uint8Array(0));
}

/** Before version 4 the cipher is always RC4, whose name is V2. */
async function readCipherName(
  file: PdfFile,
  encryption: PdfDictionary,
  filterKey: "StmF" | "StrF",
): Promise<PdfObject> {
  if (encryption.get("V") !== 4 && encryption.get("V") !== 5) return "V2";
  const filters = toDictionary(await file.resolve(encryption.get("CF")));
  const filter = toDictionary(await file.resolve(filters.get(String(encryption.get(filterKey)))));
  return filter.get("CFM") ?? "None";
}

function createCipher(name: PdfObject, fileKey: Uint8Array): Decrypt {
  if (name === "None") return (bytes) => bytes;
  if (name === "V2") return (bytes, owner) => applyRc4(deriveObjectKey(fileKey, owner, []), bytes);
  if (name === "AESV2") {
    return (bytes, owner) => decryptAes(deriveObjectKey(fileKey, owner, AES_KEY_SALT), bytes);
  }
  if (name === "AESV3") return (bytes) => decryptAes(fileKey, bytes);
  throw new FormatError(`Unsupported crypt filter method ${String(name)}`);
}

/** ISO 32000-2, algorithm 1. */
function deriveObjectKey(fileKey: Uint8Array, owner: PdfReference, salt: number[]): Uint8Array {
  const { objectNumber, generation } = owner;
  const objectId = [
    objectNumber,
    objectNumber >> 8,
    objectNumber >> 16,
    generation,
    generation >> 8,
  ];
  const hash = md5(Uint8Array.of(...fileKey, ...objectId, ...salt));
  return hash.subarray(0, fileKey.length + objectId.length);
}
