import { ByteReader } from "../../../bytes/ByteReader";
import type { ByteSource } from "../../../bytes/ByteSource";
import { readMetadataBlock } from "../../../bytes/rangeReads";
import { FormatError } from "../../../errors";
import { MAX_PIXEL_COUNT } from "../../../limits";
import type { JpegSegment } from "../segments";

export const COEFFICIENT_COUNT = 64;
export const MAX_CODE_LENGTH = 16;
const BLOCK_WIDTH = 8;
const MAX_BLOCK_COUNT_PER_UNIT = 10;
const AC_TABLE_CLASS = 0x10;
const PROGRESSIVE_FRAME_NAME = "SOF2";
const HUFFMAN_DCT_FRAME_NAMES = ["SOF0", "SOF1", PROGRESSIVE_FRAME_NAME];

export interface HuffmanTable {
  /** The number of codes of each length from 1. */
  codeCounts: Uint8Array;
  symbols: Uint8Array;
}

export interface Scan {
  dataOffset: number;
  componentIds: number[];
  /** The number of minimum coded units. */
  unitCount: number;
  /** For each component, its blocks in one unit. */
  unitParts: { blockCount: number; dcTable?: HuffmanTable; acTable?: HuffmanTable }[];
  /** In units; 0 without restart markers. */
  restartInterval: number;
  /** The first and the last coefficient, in zigzag order. */
  firstIndex: number;
  lastIndex: number;
  /** The scan adds one bit to coefficients that an earlier scan began. */
  isRefinement: boolean;
  /** The scan holds the lowest bit of its coefficients. */
  isFinal: boolean;
}

interface Component {
  id: number;
  horizontalFactor: number;
  verticalFactor: number;
}

/** The frame header, and the tables that the segments have defined so far. */
interface Frame {
  width: number;
  height: number;
  isProgressive: boolean;
  components: Component[];
  tables: Map<number, HuffmanTable>;
  restartInterval: number;
}

export async function readScanHeaders(
  source: ByteSource,
  segments: JpegSegment[],
): Promise<{ componentIds: number[]; scans: Scan[] }> {
  const frame = parseFrameHeader(segments.find(({ name }) => name.startsWith("SOF")));
  const scans: Scan[] = [];
  for (const segment of segments) {
    if (segment.name === "DHT") addTables(await readMetadataBlock(source, segment.payload), frame);
    if (segment.name === "DRI")
      frame.restartInterval = new ByteReader(segment.prefix).readUint16BE();
    if (segment.name === "SOS") scans.push(parseScanHeader(segment, frame));
  }
  return { componentIds: frame.components.map(({ id }) => id), scans };
}

function parseFrameHeader(segment: JpegSegment | undefined): Frame {
  if (!segment || !HUFFMAN_DCT_FRAME_NAMES.includes(segment.name)) {
    throw new FormatError(`Frame of type ${segment?.name} lacks EOI`, { skipCause: "incomplete" });
  }
  const reader = new ByteReader(segment.prefix, 1);
  const height = reader.readUint16BE();
  const width = reader.readUint16BE();
  if (width * height > MAX_PIXEL_COUNT) {
    throw new FormatError(`Frame of ${width}x${height} lacks EOI`, { skipCause: "incomplete" });
  }
  const components = Array.from({ length: reader.readUint8() }, () => {
    const [id = 0, factors = 0] = reader.readBytes(3);
    return { id, horizontalFactor: factors >> 4, verticalFactor: factors & 0xf };
  });
  const isProgressive = segment.name === PROGRESSIVE_FRAME_NAME;
  return { width, height, isProgressive, components, tables: new Map(), restartInterval: 0 };
}

function addTables(payload: Uint8Array, { tables }: Frame): void {
  const reader = new ByteReader(payload);
  while (reader.remainingLength > 0) {
    const tableId = reader.readUint8();
    const codeCounts = reader.readBytes(MAX_CODE_LENGTH);
    const symbols = reader.readBytes(codeCounts.reduce((sum, count) => sum + count, 0));
    tables.set(tableId, { codeCounts, symbols });
  }
}

function parseScanHeader({ prefix, endOffset }: JpegSegment, frame: Frame): Scan {
  const reader = new ByteReader(prefix);
  const componentCount = reader.readUint8();
  const unitParts = Array.from({ length: componentCount }, () => {
    const [componentId, tableIds = 0] = reader.readBytes(2);
    const component = frame.components.find(({ id }) => id === componentId);
    if (!component) throw new FormatError(`Scan component ${componentId} is not in the frame`);
    return {
      component,
      blockCount: componentCount === 1 ? 1 : component.horizontalFactor * component.verticalFactor,
      dcTable: frame.tables.get(tableIds >> 4),
      acTable: frame.tables.get(AC_TABLE_CLASS | (tableIds & 0xf)),
    };
  });
  const blockCount = unitParts.reduce((sum, part) => sum + part.blockCount, 0);
  if (blockCount === 0 || blockCount > MAX_BLOCK_COUNT_PER_UNIT) {
    throw new FormatError(`Minimum coded unit has ${blockCount} blocks`);
  }

  const [firstIndex = 0, lastIndex = COEFFICIENT_COUNT - 1, bitPositions = 0] = frame.isProgressive
    ? reader.readBytes(3)
    : [];
  return {
    dataOffset: endOffset,
    componentIds: unitParts.map(({ component }) => component.id),
    unitCount: countUnits(frame, componentCount === 1 ? unitParts[0]?.component : undefined),
    unitParts,
    restartInterval: frame.restartInterval,
    firstIndex,
    lastIndex,
    isRefinement: bitPositions >> 4 !== 0,
    isFinal: (bitPositions & 0xf) === 0,
  };
}

/** In a scan of only `soleComponent`, each of its blocks is a unit. */
function countUnits({ width, height, components }: Frame, soleComponent?: Component): number {
  function countAlongAxis(length: number, factor: "horizontalFactor" | "verticalFactor"): number {
    const maxFactor = Math.max(1, ...components.map((component) => component[factor]));
    return Math.ceil((length * (soleComponent?.[factor] ?? 1)) / (maxFactor * BLOCK_WIDTH));
  }

  return countAlongAxis(width, "horizontalFactor") * countAlongAxis(height, "verticalFactor");
}
