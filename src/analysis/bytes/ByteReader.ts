import { FormatError } from "../errors";
import { decodeLatin1 } from "./text";

/**
 * A cursor over bytes. A read past the end throws FormatError.
 * Most readers decode one header, for which a DataView costs more to allocate than it saves.
 */
export class ByteReader {
  readonly bytes: Uint8Array;
  offset: number;

  constructor(bytes: Uint8Array, offset = 0) {
    this.bytes = bytes;
    this.offset = offset;
  }

  get remainingLength(): number {
    return this.bytes.length - this.offset;
  }

  /** Moves the cursor forward by `length` and returns its previous offset. */
  skipBytes(length: number): number {
    const startOffset = this.offset;
    if (startOffset < 0 || length < 0 || length > this.bytes.length - startOffset) {
      throw new FormatError(
        `Read of ${length} bytes at offset ${startOffset} exceeds length ${this.bytes.length}`,
      );
    }
    this.offset += length;
    return startOffset;
  }

  readBytes(length: number): Uint8Array {
    const startOffset = this.skipBytes(length);
    return this.bytes.subarray(startOffset, this.offset);
  }

  readRemainingBytes(): Uint8Array {
    return this.readBytes(this.remainingLength);
  }

  /** Returns the bytes before the next NUL and skips the NUL; without one, the remaining bytes. */
  readNullTerminatedBytes(): Uint8Array {
    const terminatorOffset = this.bytes.indexOf(0, this.offset);
    if (terminatorOffset === -1) return this.readRemainingBytes();
    const bytes = this.readBytes(terminatorOffset - this.offset);
    this.offset += 1;
    return bytes;
  }

  readAscii(length: number): string {
    return decodeLatin1(this.readBytes(length));
  }

  /** Reads a four-character code without allocating a view of its bytes. */
  readFourCc(): string {
    return String.fromCharCode(
      this.readUint8(),
      this.readUint8(),
      this.readUint8(),
      this.readUint8(),
    );
  }

  readUint8(): number {
    return this.bytes[this.skipBytes(1)] ?? 0;
  }

  readUint16BE(): number {
    const index = this.skipBytes(2);
    return ((this.bytes[index] ?? 0) << 8) | (this.bytes[index + 1] ?? 0);
  }

  readUint16LE(): number {
    const index = this.skipBytes(2);
    return (this.bytes[index] ?? 0) | ((this.bytes[index + 1] ?? 0) << 8);
  }

  readUint32BE(): number {
    return this.readUint16BE() * 2 ** 16 + this.readUint16BE();
  }

  readUint32LE(): number {
    return this.readUint16LE() + this.readUint16LE() * 2 ** 16;
  }

  readInt32BE(): number {
    return this.readUint32BE() | 0;
  }

  readInt32LE(): number {
    return this.readUint32LE() | 0;
  }

  /** Loses precision above 2^53, which no valid offset or size reaches. */
  readUint64BE(): number {
    return this.readUint32BE() * 2 ** 32 + this.readUint32BE();
  }

  readUint64LE(): number {
    return this.readUint32LE() + this.readUint32LE() * 2 ** 32;
  }
}
