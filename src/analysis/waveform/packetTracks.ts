// Each function locates the packets of a container's audio track. All reject with FormatError.
import { hasSignature } from "../bytes/byteArrays";
import { ByteReader } from "../bytes/ByteReader";
import type { ByteRange, ByteSource } from "../bytes/ByteSource";
import { readMetadataBlock, readPrefix } from "../bytes/rangeReads";
import { ADTS_HEADER_SIZE, parseAdtsFrame } from "../formats/aac/readAacMetadata";
import type { CafStream } from "../formats/caf/readCafMetadata";
import { findFrameStream } from "../formats/frameStreams";
import {
  type BoxHeader,
  getDataRange,
  listBoxHeaders,
  requireBox,
  VERSION_AND_FLAGS_SIZE,
} from "../formats/isobmff/boxes";
import { ELEMENT_IDS, getEndOffset, readElementHeader } from "../formats/matroska/elements";
import { readMovie } from "../formats/mp4/readMovie";
import { listSampleTableBoxes, requireChunkOffsetBox } from "../formats/mp4/sampleTable";
import { readPage } from "../formats/ogg/pages";
import { assertEntryCount } from "../limits";
import { MetadataCollector } from "../metadata/MetadataCollector";

export interface PacketTrack {
  codec: "aac" | "opus";
  /** In order, and all of the same duration. */
  packets: ByteRange[];
}

/** By the identifier in MP4, CAF and Matroska. */
const CODECS_BY_ID = new Map<string, PacketTrack["codec"]>([
  ["mp4a", "aac"],
  ["Opus", "opus"],
  ["aac ", "aac"],
  ["opus", "opus"],
  ["A_AAC", "aac"],
  ["A_OPUS", "opus"],
]);
/** The identification and the comment header. */
const OPUS_HEADER_PACKET_COUNT = 2;
const MATROSKA_PARENT_IDS = [
  ELEMENT_IDS.segment,
  ELEMENT_IDS.tracks,
  ELEMENT_IDS.trackEntry,
  ELEMENT_IDS.cluster,
  ELEMENT_IDS.blockGroup,
];
/** The track number, the timestamp and the flags. */
const MATROSKA_BLOCK_HEADER_SIZE = 4;
const MATROSKA_LACING_FLAGS = 0x06;
const CAF_TABLE_HEADER_SIZE = 24;

export async function readOggTrack(source: ByteSource): Promise<PacketTrack | null> {
  let page = await readPage(source, 0);
  const serialNumber = page?.serialNumber;
  const [identification] = page?.parts ?? [];
  if (
    !identification ||
    !hasSignature((await readPrefix(source, identification)).bytes, "OpusHead")
  ) {
    return null;
  }
  const packets: ByteRange[] = [];
  let startsPacket = true;
  for (; page; page = await readPage(source, page.endOffset)) {
    // The part of a packet on its first page holds the level.
    for (const part of page.serialNumber === serialNumber ? page.parts : []) {
      if (startsPacket) addPacket(packets, part.offset, part.length);
      startsPacket = part.endsPacket;
    }
  }
  return { codec: "opus", packets: packets.slice(OPUS_HEADER_PACKET_COUNT) };
}

export async function readAdtsTrack(source: ByteSource): Promise<PacketTrack> {
  const packets: ByteRange[] = [];
  let offset = (await findFrameStream(source, [parseAdtsFrame], true))?.offset ?? 0;
  for (;;) {
    const frame = parseAdtsFrame(await source.readRange(offset, ADTS_HEADER_SIZE), 0);
    if (!frame) return { codec: "aac", packets };
    offset = addPacket(packets, offset + frame.headerSize, frame.length - frame.headerSize);
  }
}

/** Returns null for several tracks or laced blocks, which no recorder writes. */
export async function readMatroskaTrack(source: ByteSource): Promise<PacketTrack | null> {
  const packets: ByteRange[] = [];
  let codec: PacketTrack["codec"] | undefined;
  for (let element = await readElementHeader(source, 0); element;) {
    const { id, data } = element;
    if (id === ELEMENT_IDS.codecId) {
      if (codec) return null;
      const reader = await readPrefix(source, data);
      codec = CODECS_BY_ID.get(reader.readAscii(reader.remainingLength));
      if (!codec) return null;
    } else if (id === ELEMENT_IDS.simpleBlock || id === ELEMENT_IDS.block) {
      const offset = data.offset + MATROSKA_BLOCK_HEADER_SIZE;
      const [flags = 0] = packets.length === 0 ? await source.readRange(offset - 1, 1) : [];
      if (flags & MATROSKA_LACING_FLAGS) return null;
      addPacket(packets, offset, data.length - MATROSKA_BLOCK_HEADER_SIZE);
    }
    const nextOffset = MATROSKA_PARENT_IDS.includes(id) ? data.offset : getEndOffset(element);
    element = await readElementHeader(source, nextOffset);
  }
  return codec ? { codec, packets } : null;
}

export async function readCafTrack(
  source: ByteSource,
  stream: CafStream,
): Promise<PacketTrack | null> {
  const { formatId, bytesPerPacket, samples, packetTable } = stream;
  const codec = CODECS_BY_ID.get(formatId);
  if (!codec || !packetTable || bytesPerPacket !== 0) return null;
  const table = await readMetadataBlock(source, packetTable);
  // A number has seven bits in each byte, and the eighth is set in all but its last.
  const numbers: number[] = [];
  let number = 0;
  for (const byte of table.subarray(CAF_TABLE_HEADER_SIZE)) {
    number = number * 128 + (byte & 0x7f);
    if (byte >= 0x80) continue;
    numbers.push(number);
    assertEntryCount(numbers.length, "CAF packet table entry");
    number = 0;
  }
  // Packets of varying duration have that as a second number.
  const hasDurations = numbers.length === 2 * new ByteReader(table).readUint64BE();
  const lengths = numbers.filter((_, index) => !hasDurations || index % 2 === 0);
  const packets: ByteRange[] = [];
  let offset = samples.offset;
  for (const length of lengths.filter(Boolean)) offset = addPacket(packets, offset, length);
  return { codec, packets };
}

/** The samples of a fragmented file are not listed. */
export async function readMp4Track(source: ByteSource): Promise<PacketTrack | null> {
  const rootBoxes = await listBoxHeaders(source, 0, source.size);
  const { tracks, fragmentBoxes } = await readMovie(source, rootBoxes, new MetadataCollector());
  const track = tracks.find(({ handlerType }) => handlerType === "soun");
  if (!track || fragmentBoxes.length > 0) return null;
  const tableBoxes = await listSampleTableBoxes(source, track);
  const descriptions = await readTable(source, requireBox(tableBoxes, "stsd"));
  descriptions.skipBytes(8); // entry count, entry size
  const codec = CODECS_BY_ID.get(descriptions.readFourCc());
  return codec ? { codec, packets: await listMp4Samples(source, tableBoxes) } : null;
}

async function listMp4Samples(source: ByteSource, tableBoxes: BoxHeader[]): Promise<ByteRange[]> {
  const sizes = await readTable(source, requireBox(tableBoxes, "stsz"));
  const constantSize = sizes.readUint32BE();
  const sampleCount = sizes.readUint32BE();
  assertEntryCount(sampleCount, "Audio packet");

  const runs = await readTable(source, requireBox(tableBoxes, "stsc"));
  const sampleCountsByChunk = new Map<number, number>();
  for (let runCount = runs.readUint32BE(); runCount > 0; runCount--) {
    sampleCountsByChunk.set(runs.readUint32BE(), runs.readUint32BE());
    runs.skipBytes(4); // sample description index
  }

  const offsetBox = requireChunkOffsetBox(tableBoxes);
  const offsets = await readTable(source, offsetBox);
  const chunkCount = offsets.readUint32BE();
  const packets: ByteRange[] = [];
  let samplesPerChunk = 0;
  for (let chunkNumber = 1; chunkNumber <= chunkCount; chunkNumber++) {
    samplesPerChunk = sampleCountsByChunk.get(chunkNumber) ?? samplesPerChunk;
    let offset = offsetBox.type === "co64" ? offsets.readUint64BE() : offsets.readUint32BE();
    const endIndex = Math.min(packets.length + samplesPerChunk, sampleCount);
    while (packets.length < endIndex) {
      offset = addPacket(packets, offset, constantSize || sizes.readUint32BE());
    }
  }
  return packets;
}

async function readTable(source: ByteSource, box: BoxHeader): Promise<ByteReader> {
  return new ByteReader(await readMetadataBlock(source, getDataRange(box)), VERSION_AND_FLAGS_SIZE);
}

/** Returns the offset after the packet. */
function addPacket(packets: ByteRange[], offset: number, length: number): number {
  packets.push({ offset, length });
  assertEntryCount(packets.length, "Audio packet");
  return offset + length;
}
