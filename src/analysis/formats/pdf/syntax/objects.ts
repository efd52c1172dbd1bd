import type { ByteSource } from "../../../bytes/ByteSource";
import type { CheckCancellation } from "../../../cancellation";
import type { Budget } from "../../../limits";

/** A name is a `string`, a string is a `Uint8Array`, and null or a missing object is undefined. */
export type PdfObject =
  | undefined
  | boolean
  | number
  | string
  | Uint8Array
  | PdfObject[]
  | PdfDictionary
  | PdfReference
  | PdfStream;

export type PdfDictionary = Map<string, PdfObject>;

export interface Decryptor {
  decryptString(bytes: Uint8Array, owner: PdfReference): Uint8Array;
  decryptStream(bytes: Uint8Array, stream: PdfStream): Uint8Array;
}

/** Access to the objects of one document. */
export interface PdfFile {
  source: ByteSource;
  checkCancellation: CheckCancellation;
  /** Covers the stored and inflated size of the streams that hold objects and metadata. */
  streamBudget: Budget;
  /** Returns the target of a reference, or any other object as it is. */
  resolve(object: PdfObject): Promise<PdfObject>;
  /** Absent unless the document is encrypted. */
  decryptor?: Decryptor;
}

export class PdfReference {
  readonly objectNumber: number;
  readonly generation: number;

  constructor(objectNumber: number, generation: number) {
    this.objectNumber = objectNumber;
    this.generation = generation;
  }
}

export class PdfStream {
  readonly reference: PdfReference;
  readonly dictionary: PdfDictionary;
  readonly dataOffset: number;

  constructor(reference: PdfReference, dictionary: PdfDictionary, dataOffset: number) {
    this.reference = reference;
    this.dictionary = dictionary;
    this.dataOffset = dataOffset;
  }
}

/** Any other type gives an empty dictionary. */
export function toDictionary(object: PdfObject): PdfDictionary {
  return object instanceof Map ? object : new Map();
}

/** Many entries hold either an array or a single item. */
export function toArray(object: PdfObject): PdfObject[] {
  if (object === undefined) return [];
  return Array.isArray(object) ? object : [object];
}

export function toUnsignedInteger(object: PdfObject): number | undefined {
  return typeof object === "number" && Number.isSafeInteger(object) && object >= 0
    ? object
    : undefined;
}
