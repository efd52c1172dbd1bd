import { ByteReader } from "../../bytes/ByteReader";
import { type ByteRange, type ByteSource, createRangeSource } from "../../bytes/ByteSource";
import { decodeUintBE } from "../../bytes/decodeUintBE";
import type { MetadataField } from "../../MediaMetadata";
import { parseUserDataFields } from "./parseUserDataFields";

const MAX_NAL_UNIT_COUNT = 128;
const MAX_SEI_UNIT_BYTES = 64 * 1024;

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

/** Reads the SEI user data of `sampleRange`, which can follow the slices. It skips their data. */
export async function readSeiFields(
  source: ByteSource,
  sampleRange: ByteRange,
  { codecName, configuration }: NalStream,
): Promise<MetadataField[]> {
  const codec = CODECS[codecName];
  const lengthSize = (new ByteReader(configuration, codec.lengthSizeOffset).readUint8() & 3) + 1;
  const sample = createRangeSource(source, sampleRange);

  const fields: MetadataField[] = [];
  let offset = 0;
  for (let unitCount = 0; unitCount < MAX_NAL_UNIT_COUNT; unitCount++) {
    const prefix = await sample.readRange(offset, lengthSize + 1);
    const headerByte = prefix[lengthSize];
    if (headerByte === undefined) break;
    const unitLength = decodeUintBE(prefix.subarray(0, lengthSize));
    const unitType = (headerByte >> codec.typeShift) & codec.typeMask;
    if (codec.seiTypes.includes(unitType) && unitLength <= MAX_SEI_UNIT_BYTES) {
      const unit = await sample.readRange(offset + lengthSize, unitLength);
      fields.push(...parseUserDataFields(unit.subarray(codec.headerSize), `${codecName} SEI`));
    }
    offset += lengthSize + unitLength;
  }
  return fields;
}
