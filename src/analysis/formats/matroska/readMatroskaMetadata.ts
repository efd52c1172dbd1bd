import type { ByteSource } from "../../bytes/ByteSource";
import { FormatError } from "../../errors";
import type { MediaMetadata } from "../../MediaMetadata";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectSeiUserData, SEI_BLOCK } from "../../metadata/sei/collectSeiUserData";
import { computeDuration, computeVideoTiming, formatCreationTime } from "../timing";
import { locateFirstFrame, readLastTimestamp } from "./clusters";
import {
  type ElementHeader,
  getEndOffset,
  MAX_HEADER_SIZE,
  readElementHeader,
} from "./elementHeaders";
import { ELEMENT_IDS } from "./elementIds";
import { findVideoTrack } from "./findVideoTrack";
import { listSegmentElements } from "./listSegmentElements";
import { MasterElement } from "./MasterElement";
import { collectTags, findTrackDuration, listInfoFields, MATROSKA_BLOCK } from "./tagFields";

const NANOSECONDS_PER_SECOND = 1e9;
const DEFAULT_TIMESTAMP_SCALE = 1e6;
const EPOCH_MS = Date.UTC(2001, 0, 1);

/** Reads a Matroska or WebM file. */
export async function readMatroskaMetadata(
  source: ByteSource,
  collector: MetadataCollector,
): Promise<MediaMetadata> {
  const ebmlHeader = await readElementHeader(source, 0);
  const segment = ebmlHeader && (await readElementHeader(source, getEndOffset(ebmlHeader)));
  if (!ebmlHeader || segment?.id !== ELEMENT_IDS.segment) {
    collector.isIncomplete =
      !ebmlHeader || getEndOffset(ebmlHeader) + MAX_HEADER_SIZE > source.size;
    throw new FormatError(`Element ${segment?.id} after the EBML header is not a Segment`);
  }
  const docType = (await MasterElement.read(source, ebmlHeader)).getText(ELEMENT_IDS.docType);

  const elements = await listSegmentElements(source, segment, collector);
  const tracks = elements.find(({ id }) => id === ELEMENT_IDS.tracks);
  if (!tracks) throw new FormatError("Segment lacks a Tracks element");
  const videoTrack = findVideoTrack(await MasterElement.read(source, tracks));

  const info = elements.find(({ id }) => id === ELEMENT_IDS.info);
  const durationSec =
    info &&
    (await collector.tryReadBlock(MATROSKA_BLOCK, () => collectInfo(source, info, collector)));
  let videoDurationSec: number | undefined;
  for (const header of elements.filter(({ id }) => id === ELEMENT_IDS.tags)) {
    await collector.tryReadBlock(MATROSKA_BLOCK, async () => {
      const tags = await MasterElement.read(source, header);
      collectTags(tags, collector);
      if (videoTrack) videoDurationSec ??= findTrackDuration(tags, videoTrack.trackUid);
    });
  }
  if (videoTrack) {
    const frameRate = NANOSECONDS_PER_SECOND / videoTrack.frameDurationNs;
    collector.videoTiming = computeVideoTiming(videoDurationSec ?? durationSec ?? 0, frameRate);
  }

  const cluster = elements.find(({ id }) => id === ELEMENT_IDS.cluster);
  if (cluster && videoTrack?.nalStream) {
    const { trackNumber, nalStream } = videoTrack;
    await collector.tryReadBlock(SEI_BLOCK, async () => {
      const frame = await locateFirstFrame(source, cluster, trackNumber);
      if (frame) await collectSeiUserData(source, frame, nalStream, collector);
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
  collector.addFields(MATROSKA_BLOCK, listInfoFields(info));
  const creationTimeSec = info.getUnsigned(ELEMENT_IDS.dateUtc) / NANOSECONDS_PER_SECOND;
  collector.creationTime = formatCreationTime(EPOCH_MS, creationTimeSec);
  const timestampScale = info.getUnsigned(ELEMENT_IDS.timestampScale) || DEFAULT_TIMESTAMP_SCALE;
  // A live recorder cannot seek back to store the duration.
  const tickCount = info.getFloat(ELEMENT_IDS.duration) || (await readLastTimestamp(source));
  return computeDuration(tickCount * timestampScale, NANOSECONDS_PER_SECOND);
}
