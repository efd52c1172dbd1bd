import { bytesToNumberBE } from "@noble/curves/utils.js";

import { ByteReader } from "../../bytes/ByteReader";
import { decodeLatin1, decodeUtf16, decodeUtf8 } from "../../bytes/text";
import { FormatError } from "../../errors";
import { assertEntryCount } from "../../limits";

export const DerTag = {
  BOOLEAN: 0x01,
  INTEGER: 0x02,
  UTF8_STRING: 0x0c,
  UTC_TIME: 0x17,
  BMP_STRING: 0x1e,
  SET: 0x31,
  CONTEXT_0: 0xa0,
  CONTEXT_3: 0xa3,
} as const;

/** Certificates and timestamp tokens have less than 16 KiB. */
const MAX_ENCODED_LENGTH = 64 * 1024;
const MAX_CHILD_COUNT = 32;
const MAX_INTEGER_LENGTH = 2048;
const HIGH_BIT = 0x80;
const LOW_BITS = 0x7f;
/** RFC 5280: a UTCTime year from 50 lies in the 20th century. */
const UTC_TIME_PIVOT_YEAR = 50;
const TIME_PATTERN = /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)(?:\.\d+)?Z$/;

/** An ASN.1 DER element whose content is decoded on request. Methods throw FormatError. */
export class DerElement {
  readonly tag: number;
  /** The whole encoding, with tag and length. */
  readonly bytes: Uint8Array;
  readonly content: Uint8Array;
  private children?: DerElement[];

  /** Parses the first element of `bytes`. */
  static parse(bytes: Uint8Array): DerElement {
    return new DerElement(new ByteReader(bytes));
  }

  private constructor(reader: ByteReader) {
    const startOffset = reader.offset;
    this.tag = reader.readUint8();
    this.content = reader.readBytes(readLength(reader));
    this.bytes = reader.bytes.subarray(startOffset, reader.offset);
  }

  listChildren(): DerElement[] {
    if (this.children) return this.children;
    const reader = new ByteReader(this.content);
    const children: DerElement[] = [];
    while (reader.remainingLength > 0) {
      assertEntryCount(children.length + 1, "DER child", MAX_CHILD_COUNT);
      children.push(new DerElement(reader));
    }
    this.children = children;
    return children;
  }

  getChild(index: number): DerElement {
    const child = this.listChildren()[index];
    if (!child) throw new FormatError(`DER element with tag ${this.tag} has no child ${index}`);
    return child;
  }

  findChild(tag: number): DerElement | undefined {
    return this.listChildren().find((child) => child.tag === tag);
  }

  readUnsignedInteger(): bigint {
    if (this.content.length > MAX_INTEGER_LENGTH) {
      throw new FormatError(
        `DER integer length ${this.content.length} exceeds limit ${MAX_INTEGER_LENGTH}`,
      );
    }
    return bytesToNumberBE(this.content);
  }

  /** The first content byte of a BIT STRING is the count of unused bits. */
  readBitString(): Uint8Array {
    return this.content.subarray(1);
  }

  /** Returns an object identifier in dotted form. */
  readOid(): string {
    const arcs: number[] = [];
    let arc = 0;
    for (const byte of this.content) {
      arc = arc * 128 + (byte & LOW_BITS);
      if (byte & HIGH_BIT) continue;
      arcs.push(arc);
      arc = 0;
    }
    // The first value packs two arcs as 40 × first + second.
    const packedArcs = arcs.shift() ?? 0;
    const firstArc = Math.min(Math.floor(packedArcs / 40), 2);
    return `${firstArc}.${packedArcs - 40 * firstArc}.${arcs.join(".")}`;
  }

  readText(): string {
    if (this.tag === DerTag.UTF8_STRING) return decodeUtf8(this.content);
    const isUtf16 = this.tag === DerTag.BMP_STRING && this.content.length % 2 === 0;
    return isUtf16 ? decodeUtf16(this.content, false) : decodeLatin1(this.content);
  }

  /** Returns a UTCTime or GeneralizedTime as milliseconds since the epoch, in whole seconds. */
  readTime(): number {
    let text = decodeLatin1(this.content);
    if (this.tag === DerTag.UTC_TIME) {
      text = (Number(text.slice(0, 2)) < UTC_TIME_PIVOT_YEAR ? "20" : "19") + text;
    }
    const time = Date.parse(text.replace(TIME_PATTERN, "$1-$2-$3T$4:$5:$6Z"));
    if (!TIME_PATTERN.test(text) || Number.isNaN(time)) {
      throw new FormatError(`DER time "${text}" is malformed`);
    }
    return time;
  }
}

function readLength(reader: ByteReader): number {
  const firstByte = reader.readUint8();
  if (firstByte < HIGH_BIT) return firstByte;
  let length = 0;
  for (let index = 0; index < (firstByte & LOW_BITS); index++) {
    length = length * 256 + reader.readUint8();
  }
  if (length > MAX_ENCODED_LENGTH) {
    throw new FormatError(`DER length ${length} exceeds limit ${MAX_ENCODED_LENGTH}`);
  }
  return length;
}
