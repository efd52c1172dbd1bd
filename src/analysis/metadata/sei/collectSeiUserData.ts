import { toHex } from "@exodus/bytes/hex.js";

import { decodeUintBE, removeEscapeBytes } from "../../bytes/byteArrays";
import { ByteReader } from "../../bytes/ByteReader";
import { type ByteRange, type ByteSource, createRangeSource } from "../../bytes/ByteSource";
import { decodeUtf8 } from "../../bytes/text";
import { assertEntryCount } from "../../limits";
import { createTagFields, isText } from "../fields";
import type { MetadataCollector } from "../MetadataCollector";

export const SEI_BLOCK = "SEI";
const EMULATION_PREVENTION_SEQUENCE = "\0\0\x03";
const USER_DATA_UNREGISTERED = 5;
const UUID_SIZE = 16;

const CODECS = {
  "H.264": { lengthSizeOffset: 4, headerSize: 1, typeShift: 0, typeMask: 0x1f, seiTypes: [6] },
  "H.265": {
    lengthSizeOffset: 21,
    headerSize: 2,
    typeShift: 1,
    typeMask: 0x3f,
    seiTypes: [39, 40],
  },
};

/** A video stream whose samples are sequences of length-prefixed NAL units. */
export interface NalStream {
  codecName: keyof typeof CODECS;
  /** The start of the decoder configuration record: `avcC`, `hvcC` or Matroska's CodecPrivate. */
  configuration: Uint8Array;
}

/** Collects the SEI user data of `sampleRange`, which can follow the slices. It skips their data. */
export async function collectSeiUserData(
  source: ByteSource,
  sampleRange: ByteRange,
  { codecName, configuration }: NalStream,
  collector: MetadataCollector,
): Promise<void> {
  const codec = CODECS[codecName];
  const lengthSize = (new ByteReader(configuration, codec.lengthSizeOffset).readUint8() & 3) + 1;
  const sample = createRangeSource(source, sampleRange);

  let offset = 0;
  for (let unitCount = 1; offset < sample.size; unitCount++) {
    assertEntryCount(unitCount, "NAL unit");
    const prefix = await sample.readRange(offset, lengthSize + 1);
    const length = decodeUintBE(prefix.subarray(0, lengthSize));
    if (length === 0) break;
    const unitType = ((prefix[lengthSize] ?? 0) >> codec.typeShift) & codec.typeMask;
    offset += lengthSize;
    if (codec.seiTypes.includes(unitType)) {
      const unit = await collector.tryReadRange(SEI_BLOCK, sample, { offset, length });
      if (unit) collectMessages(unit.subarray(codec.headerSize), `${codecName} SEI`, collector);
    }
    offset += length;
  }
}

/** Collects the text of each unregistered user data message, keyed by its UUID. */
function collectMessages(
  unitPayload: Uint8Array,
  block: string,
  collector: MetadataCollector,
): void {
  const reader = new ByteReader(removeEscapeBytes(unitPayload, EMULATION_PREVENTION_SEQUENCE));
  for (let messageCount = 1; reader.remainingLength > UUID_SIZE; messageCount++) {
    assertEntryCount(messageCount, "SEI message");
    const payloadType = readExtensibleByte(reader);
    const payloadSize = readExtensibleByte(reader);
    const payload = reader.readBytes(Math.min(payloadSize, reader.remainingLength));
    const userData = payload.subarray(UUID_SIZE);
    if (payloadType !== USER_DATA_UNREGISTERED || !isText(userData)) continue;
    const uuid = formatUuid(payload.subarray(0, UUID_SIZE));
    collector.addFields(SEI_BLOCK, createTagFields(block, uuid, decodeUtf8(userData)));
  }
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
