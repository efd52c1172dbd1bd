import type { ByteSource } from "../../bytes/ByteSource";
import { FormatError } from "../../errors";
import type { MediaMetadata } from "../../MediaMetadata";
import { MetadataCollector } from "../../metadata/MetadataCollector";
import { readSeiFields } from "../../metadata/sei/readSeiFields";
import { computeDuration } from "../computeDuration";
import { locateFirstFrame, readLastTimestamp } from "./clusters";
import { type ElementHeader, getEndOffset, readElementHeader } from "./elementHeaders";
import { ELEMENT_IDS } from "./elementIds";
import { findVideoTrack } from "./findVideoTrack";
import { listSegmentElements } from "./listSegmentElements";
import { MasterElement } from "./MasterElement";
import { listInfoFields, listTagFields, MATROSKA_BLOCK } from "./tagFields";

const NANOSECONDS_PER_SECOND = 1e9;
const DEFAULT_TIMESTAMP_SCALE = 1e6;

/** Reads a Matroska or WebM file. */
export async function readMatroskaMetadata(source: ByteSource): Promise<MediaMetadata> {
  const ebmlHeader = await readElementHeader(source, 0);
  const segment = ebmlHeader && (await readElementHeader(source, getEndOffset(ebmlHeader)));
  if (!ebmlHeader || segment?.id !== ELEMENT_IDS.segment) {
    throw new FormatError("No Segment follows the EBML header");
  }
  const docType = (await MasterElement.read(source, ebmlHeader)).getText(ELEMENT_IDS.docType);

  const collector = new MetadataCollector();
  const elements = await listSegmentElements(source, segment, collector);
  const tracks = elements.find(({ id }) => id === ELEMENT_IDS.tracks);
  if (!tracks) throw new FormatError("Segment lacks a Tracks element");
  const videoTrack = findVideoTrack(await MasterElement.read(source, tracks));

  const info = elements.find(({ id }) => id === ELEMENT_IDS.info);
  const durationSec =
    info &&
    (await collector.tryReadBlock(MATROSKA_BLOCK, () => collectInfo(source, info, collector)));
  for (const tags of elements.filter(({ id }) => id === ELEMENT_IDS.tags)) {
    await collector.addFields(MATROSKA_BLOCK, async () =>
      listTagFields(await MasterElement.read(source, tags)),
    );
  }

  const cluster = elements.find(({ id }) => id === ELEMENT_IDS.cluster);
  if (cluster && videoTrack?.nalStream) {
    const { trackNumber, nalStream } = videoTrack;
    await collector.addFields("SEI", async () => {
      const frame = await locateFirstFrame(source, cluster, trackNumber);
      return frame ? readSeiFields(source, frame, nalStream) : [];
    });
  }

  const mediaType = videoTrack ? "video" : "audio";
  return collector.toMetadata({
    format: docType === "webm" ? "webm" : "mkv",
    mediaType,
    mimeType: docType === "webm" ? `${mediaType}/webm` : `${mediaType}/x-matroska`,
    ...videoTrack?.size,
    durationSec,
  });
}

/** Collects the text of the Info element and returns the duration in seconds. */
async function collectInfo(
  source: ByteSource,
  header: ElementHeader,
  collector: MetadataCollector,
): Promise<number | undefined> {
  const info = await MasterElement.read(source, header);
  collector.fields.push(...listInfoFields(info));
  const timestampScale = info.getUnsigned(ELEMENT_IDS.timestampScale) || DEFAULT_TIMESTAMP_SCALE;
  // A live recorder cannot seek back to store the duration.
  const tickCount = info.getFloat(ELEMENT_IDS.duration) || (await readLastTimestamp(source));
  return computeDuration(tickCount * timestampScale, NANOSECONDS_PER_SECOND);
}
