import { toHex } from "@exodus/bytes/hex.js";

import { ByteReader } from "../../bytes/ByteReader";
import { removeEscapeBytes } from "../../bytes/removeEscapeBytes";
import { decodeUtf8 } from "../../bytes/text";
import type { MetadataField } from "../../MediaMetadata";
import { createTagFields } from "../mediaTags/createTagFields";
import { isText } from "../mediaTags/readUntypedFields";

const EMULATION_PREVENTION_SEQUENCE = "\0\0\x03";
const USER_DATA_UNREGISTERED = 5;
const UUID_SIZE = 16;
const MAX_MESSAGE_COUNT = 32;

/** Returns the text of each unregistered user data message of an SEI unit, keyed by its UUID. */
export function parseUserDataFields(unitPayload: Uint8Array, block: string): MetadataField[] {
  const reader = new ByteReader(removeEscapeBytes(unitPayload, EMULATION_PREVENTION_SEQUENCE));
  const fields: MetadataField[] = [];
  for (let messageCount = 0; messageCount < MAX_MESSAGE_COUNT; messageCount++) {
    if (reader.remainingLength <= UUID_SIZE) break;
    const payloadType = readExtensibleByte(reader);
    const payloadSize = readExtensibleByte(reader);
    const payload = reader.readBytes(Math.min(payloadSize, reader.remainingLength));
    const userData = payload.subarray(UUID_SIZE);
    if (payloadType !== USER_DATA_UNREGISTERED || !isText(userData)) continue;
    const uuid = formatUuid(payload.subarray(0, UUID_SIZE));
    fields.push(...createTagFields(block, uuid, decodeUtf8(userData)));
  }
  return fields;
}

/** Each 0xFF byte adds 255 and continues the value. */
function readExtensibleByte(reader: ByteReader): number {
  let value = 0;
  let byte: number;
  do {
    byte = reader.readUint8();
    value += byte;
  } while (byte === 0xff);
  return value;
}

function formatUuid(bytes: Uint8Array): string {
  return toHex(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}
