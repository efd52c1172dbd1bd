import { ByteReader } from "../../bytes/ByteReader";
import { type ByteSource, createMemorySource, createRangeSource } from "../../bytes/ByteSource";
import { readMetadataBlock } from "../../bytes/rangeReads";
import { assertEntryCount } from "../../limits";
import type { MetadataCollector } from "../MetadataCollector";
import { collectPrivateFrame, extractManifestStore, getFrameParser } from "./frameContents";
import { type Id3v2Frame, readFrameContent, readFrameHeader } from "./id3v2Frames";
import {
  decodeSyncsafe,
  type Id3v2Header,
  readId3v2Header,
  removeUnsynchronisation,
} from "./id3v2Header";

const MAX_TAG_COUNT = 1000;
const EXTENDED_HEADER_SIZE_LENGTH = 4;

/**
 * Collects the ID3v2 tags at `startOffset` and returns the offset after them. A tagger that does
 * not recognise an existing tag prepends its own, so there can be several.
 */
export async function collectId3v2Tags(
  source: ByteSource,
  startOffset: number,
  collector: MetadataCollector,
): Promise<number> {
  let offset = startOffset;
  for (let tagCount = 0; tagCount < MAX_TAG_COUNT; tagCount++) {
    const header = await readId3v2Header(source, offset);
    if (!header) return offset;
    await collector.tryReadBlock(getBlockName(header), () => collectTag(source, header, collector));
    offset = header.endOffset;
  }
  collector.skipPart("ID3v2", "too_many");
  return offset;
}

async function collectTag(
  source: ByteSource,
  header: Id3v2Header,
  collector: MetadataCollector,
): Promise<void> {
  const body = await openBody(source, header);
  const firstOffset = header.hasExtendedHeader ? await readExtendedHeaderSize(body, header) : 0;
  let frame = await readFrameHeader(body, firstOffset, header.version);
  for (let frameCount = 1; frame; frameCount++) {
    assertEntryCount(frameCount, "ID3v2 frame");
    if (frame.data.length > 0) await collectFrame(body, frame, header, collector);
    frame = await readFrameHeader(body, frame.data.offset + frame.data.length, header.version);
  }
}

async function openBody(source: ByteSource, header: Id3v2Header): Promise<ByteSource> {
  const { offset } = header.body;
  const range = { offset, length: Math.min(header.body.length, source.size - offset) };
  // Before ID3v2.4, unsynchronisation also covers the frame headers and is not counted in sizes.
  if (header.isUnsynchronised && header.version < 4) {
    return createMemorySource(removeUnsynchronisation(await readMetadataBlock(source, range)));
  }
  return createRangeSource(source, range);
}

async function readExtendedHeaderSize(body: ByteSource, header: Id3v2Header): Promise<number> {
  const size = new ByteReader(await body.readRange(0, EXTENDED_HEADER_SIZE_LENGTH)).readUint32BE();
  return header.version === 4 ? decodeSyncsafe(size) : EXTENDED_HEADER_SIZE_LENGTH + size;
}

async function collectFrame(
  body: ByteSource,
  frame: Id3v2Frame,
  header: Id3v2Header,
  collector: MetadataCollector,
): Promise<void> {
  const block = getBlockName(header);
  const parseFrame = getFrameParser(frame.frameId);

  async function readContent(): Promise<ByteReader> {
    return new ByteReader(
      await readFrameContent(body, frame, header, collector.decompressionBudget),
    );
  }

  if (parseFrame) {
    await collector.tryAddFields(block, async () =>
      parseFrame(await readContent(), block, frame.frameId),
    );
  } else if (frame.frameId === "PRIV") {
    await collector.tryReadBlock(block, async () =>
      collectPrivateFrame(await readContent(), block, collector),
    );
  } else if (frame.frameId === "GEOB") {
    const bytes = await collector.tryReadBlock(block, async () =>
      extractManifestStore(await readContent()),
    );
    if (bytes) collector.manifestStore ??= { parts: [bytes] };
  }
}

function getBlockName(header: Id3v2Header): string {
  return `ID3v2.${header.version}`;
}
