import { ByteReader } from "../../bytes/ByteReader";
import { inflateGzip } from "../../bytes/inflate";
import { decodeUtf8 } from "../../bytes/text";
import { MAX_STORED_VALUE_LENGTH } from "../../limits";
import { tryParse } from "../../errors";
import type { DecodedImage } from "../types";
import type { DecodedPayload } from "./Payload";

const MAGIC_LENGTH = 15;
const HEADER_LENGTH = MAGIC_LENGTH + 4;
/** A longer payload is reported by its magic alone. */
const MAX_PAYLOAD_LENGTH = 16 * 1024;
const NOVELAI_PATTERN = /"Software":\s*"NovelAI"/;

const LAYOUTS = [
  { field: "Pixels › Stealth alpha", channels: [3], magicPattern: /^stealth_png(info|comp)$/ },
  { field: "Pixels › Stealth RGB", channels: [0, 1, 2], magicPattern: /^stealth_rgb(info|comp)$/ },
];

/** Finds the generation data that NovelAI and Stable Diffusion tools write in the lowest bits. */
export function detectStealthPayload(image: DecodedImage): DecodedPayload[] {
  return LAYOUTS.flatMap(({ field, channels, magicPattern }) => {
    const header = new ByteReader(readLowestBits(image, channels, HEADER_LENGTH));
    const magic = header.readAscii(MAGIC_LENGTH);
    if (!magicPattern.test(magic)) return [];

    const payloadLength = Math.floor(header.readUint32BE() / 8);
    const text = readPayloadText(image, channels, payloadLength, magic.endsWith("comp"));
    return {
      field,
      value: text.slice(0, MAX_STORED_VALUE_LENGTH) || magic,
      detectorName: NOVELAI_PATTERN.test(text) ? "NovelAI" : null,
    };
  });
}

/** Returns an empty string if the payload is too long or an edit damaged it. */
function readPayloadText(
  image: DecodedImage,
  channels: number[],
  payloadLength: number,
  isCompressed: boolean,
): string {
  if (payloadLength > MAX_PAYLOAD_LENGTH) return "";
  const bytes = readLowestBits(image, channels, HEADER_LENGTH + payloadLength);
  const payload = bytes.subarray(HEADER_LENGTH);
  return tryParse(() => decodeUtf8(isCompressed ? inflateGzip(payload) : payload)) ?? "";
}

/** Packs the lowest bits of `channels`, column by column and most significant bit first. */
function readLowestBits(image: DecodedImage, channels: number[], byteCount: number): Uint8Array {
  const { height } = image;
  const bitsPerColumn = height * channels.length;
  const columnCount = Math.min(image.width, Math.ceil((byteCount * 8) / bitsPerColumn));
  const { data } = image.readRegion({ x: 0, y: 0, width: columnCount, height });
  const bitCount = Math.min(byteCount * 8, columnCount * bitsPerColumn);

  const bytes = new Uint8Array(byteCount);
  for (let bitIndex = 0; bitIndex < bitCount; bitIndex++) {
    const x = Math.floor(bitIndex / bitsPerColumn);
    const y = Math.floor((bitIndex % bitsPerColumn) / channels.length);
    const sample = data[(y * columnCount + x) * 4 + channels[bitIndex % channels.length]!]!;
    bytes[bitIndex >> 3] = (bytes[bitIndex >> 3]! << 1) | (sample & 1);
  }
  return bytes;
}
