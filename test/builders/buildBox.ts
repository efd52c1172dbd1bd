import { type BytesLike, encodeUint32BE, joinBytes } from "./joinBytes";

export function buildBox(type: string, ...parts: BytesLike[]): Uint8Array {
  const data = joinBytes(...parts);
  return joinBytes(encodeUint32BE(8 + data.length), type, data);
}

/** A full box of version 0 without flags. */
export function buildFullBox(type: string, ...parts: BytesLike[]): Uint8Array {
  return buildBox(type, encodeUint32BE(0), ...parts);
}

export function encodeUuid(uuid: string): Uint8Array {
  return Buffer.from(uuid.replaceAll("-", ""), "hex");
}

export function buildC2paBox(manifestStore: BytesLike, purpose = "manifest"): Uint8Array {
  const uuid = encodeUuid("d8fec3d6-1b0e-483c-9297-5828877ec481");
  const merkleOffset = new Uint8Array(8);
  return buildBox("uuid", uuid, encodeUint32BE(0), `${purpose}\0`, merkleOffset, manifestStore);
}

export function buildXmpBox(packet: BytesLike): Uint8Array {
  return buildBox("uuid", encodeUuid("be7acfcb-97a9-42e8-9c71-999491e3afac"), packet);
}
