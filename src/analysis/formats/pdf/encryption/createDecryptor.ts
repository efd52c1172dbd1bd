import { md5 } from "@noble/hashes/legacy.js";

import { FileRejectedError, FormatError } from "../../../errors";
import {
  type Decryptor,
  type PdfDictionary,
  type PdfFile,
  type PdfObject,
  type PdfReference,
  toArray,
  toDictionary,
} from "../syntax/objects";
import { applyRc4, decryptAes } from "./ciphers";
import { deriveMd5FileKey, deriveSha2FileKey } from "./fileKeys";

/** "sAlT" */
const AES_KEY_SALT = [0x73, 0x41, 0x6c, 0x54];

type Decrypt = (bytes: Uint8Array, owner: PdfReference) => Uint8Array;

/** A document opens if its user or owner password is empty, or if only attachments need one. */
export async function createDecryptor(file: PdfFile, trailer: PdfDictionary): Promise<Decryptor> {
  const encryption = await file.resolve(trailer.get("Encrypt"));
  if (!(encryption instanceof Map)) {
    throw new FormatError(`Encrypt has type ${typeof encryption}, expected a dictionary`);
  }
  const fileKey = await deriveFileKey(file, trailer, encryption);
  const getCipherName = await readCipherNames(file, encryption);
  const streamFilter = encryption.get("StmF");
  const stringCipherName = getCipherName(encryption.get("StrF"));
  if (!fileKey && (stringCipherName !== "None" || getCipherName(streamFilter) !== "None")) {
    throw new FileRejectedError(
      "password_protected",
      `Security handler ${encryption.get("Filter")} with V ${encryption.get("V")} needs a password`,
    );
  }

  const filtersByStreamType = new Map<PdfObject, PdfObject>([
    ["EmbeddedFile", encryption.get("EFF")],
    ["Metadata", encryption.get("EncryptMetadata") === false ? "Identity" : undefined],
  ]);
  return {
    decryptString: createCipher(stringCipherName, fileKey),
    decryptStream(bytes, { dictionary, reference }) {
      const filter = toArray(dictionary.get("Filter")).includes("Crypt")
        ? toDictionary(toArray(dictionary.get("DecodeParms"))[0]).get("Name")
        : (filtersByStreamType.get(dictionary.get("Type")) ?? streamFilter);
      return createCipher(getCipherName(filter), fileKey)(bytes, reference);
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

/** Returns a lookup by crypt filter name. Before version 4 the cipher is always `V2` (RC4). */
async function readCipherNames(
  file: PdfFile,
  encryption: PdfDictionary,
): Promise<(filterName: PdfObject) => PdfObject> {
  if (encryption.get("V") !== 4 && encryption.get("V") !== 5) return () => "V2";
  const cipherNames = new Map<PdfObject, PdfObject>();
  for (const [filterName, filter] of toDictionary(await file.resolve(encryption.get("CF")))) {
    cipherNames.set(filterName, toDictionary(await file.resolve(filter)).get("CFM"));
  }
  return (filterName) => cipherNames.get(filterName) ?? "None";
}

function createCipher(name: PdfObject, fileKey: Uint8Array | undefined): Decrypt {
  if (name === "None") return (bytes) => bytes;
  if (!fileKey) {
    throw new FormatError(`Cipher ${String(name)} needs a password`, { skipCause: "encrypted" });
  }
  if (name === "V2") return (bytes, owner) => applyRc4(deriveObjectKey(fileKey, owner, []), bytes);
  if (name === "AESV2") {
    return (bytes, owner) => decryptAes(deriveObjectKey(fileKey, owner, AES_KEY_SALT), bytes);
  }
  if (name === "AESV3") return (bytes) => decryptAes(fileKey, bytes);
  throw new FormatError(`Unsupported crypt filter method ${String(name)}`, {
    skipCause: "encrypted",
  });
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
