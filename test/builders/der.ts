import { type BytesLike, encodeUint16BE, encodeUtf8, joinBytes } from "./joinBytes";

/** Encodes one DER element with less than 64 KiB of content. */
export function encodeElement(tag: number, ...parts: BytesLike[]): Uint8Array {
  const content = joinBytes(...parts);
  if (content.length < 0x80) return joinBytes([tag, content.length], content);
  if (content.length < 0x100) return joinBytes([tag, 0x81, content.length], content);
  return joinBytes([tag, 0x82], encodeUint16BE(content.length), content);
}

export const DER_TRUE = encodeElement(0x01, [0xff]);

export const encodeSmallInteger = (value: number) => encodeElement(0x02, [value]);
export const encodeBitString = (bytes: BytesLike) => encodeElement(0x03, [0], bytes);
export const encodeOctetString = (bytes: BytesLike) => encodeElement(0x04, bytes);
export const encodeText = (text: string) => encodeElement(0x0c, encodeUtf8(text));
export const encodeSequence = (...parts: BytesLike[]) => encodeElement(0x30, ...parts);
export const encodeSet = (...parts: BytesLike[]) => encodeElement(0x31, ...parts);

export function encodeContextTag(tagNumber: number, ...parts: BytesLike[]): Uint8Array {
  return encodeElement(0xa0 + tagNumber, ...parts);
}

export function encodeOid(oid: string): Uint8Array {
  const [firstArc = 0, secondArc = 0, ...otherArcs] = oid.split(".").map(Number);
  const arcs = [firstArc * 40 + secondArc, ...otherArcs].map((arc) => {
    const digits = [arc & 0x7f];
    for (let rest = arc >> 7; rest > 0; rest >>= 7) digits.unshift(0x80 | (rest & 0x7f));
    return digits;
  });
  return encodeElement(0x06, ...arcs);
}

/** Encodes an ISO 8601 date as GeneralizedTime. */
export function encodeTime(isoDate: string): Uint8Array {
  return encodeElement(0x18, new Date(isoDate).toISOString().replace(/[-:T]|\.000/g, ""));
}
