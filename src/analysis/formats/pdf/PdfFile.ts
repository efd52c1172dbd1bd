import type { ByteBudget } from "../../bytes/ByteBudget";
import type { ByteSource } from "../../bytes/ByteSource";
import type { CheckCancellation } from "../../cancellation";
import type { PdfObject, PdfReference, PdfStream } from "./syntax/objects";

export interface Decryptor {
  decryptString(bytes: Uint8Array, owner: PdfReference): Uint8Array;
  decryptStream(bytes: Uint8Array, stream: PdfStream): Uint8Array;
}

/** Access to the objects of one document. */
export interface PdfFile {
  source: ByteSource;
  checkCancellation: CheckCancellation;
  /** Covers the stored and inflated size of the streams that hold objects and metadata. */
  streamBudget: ByteBudget;
  /** Returns the target of a reference, or any other object as it is. */
  resolve(object: PdfObject): Promise<PdfObject>;
  /** Absent unless the document is encrypted. */
  decryptor?: Decryptor;
}
