import type { ByteSource } from "../../bytes/ByteSource";
import { FormatError } from "../../errors";
import type { MediaMetadata, PixelSize } from "../../MediaMetadata";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import {
  collectSeiUserData,
  type NalStream,
  SEI_BLOCK,
} from "../../metadata/sei/collectSeiUserData";
import { computeDuration, computeVideoTiming, formatCreationTime } from "../timing";
import { locateFirstFrame, readLastTimestamp } from "./clusters";
import {
  ELEMENT_IDS,
  type ElementHeader,
  getEndOffset,
  MasterElement,
  MAX_HEADER_SIZE,
  readElementHeader,
} from "./elements";
import { listSegmentElements } from "./listSegmentElements";
import { collectTags, findTrackDuration, listInfoFields, MATROSKA_BLOCK } from "./tagFields";

const NANOSECONDS_PER_SECOND = 1e9;
const DEFAULT_TIMESTAMP_SCALE = 1e6;
const EPOCH_MS = Date.UTC(2001, 0, 1);

const VIDEO_TRACK_TYPE = 1;
const NAL_CODEC_NAMES = new Map<string, NalStream["codecName"]>([
  ["V_MPEG4/ISO/AVC", "H.264"],
  ["V_MPEGH/ISO/HEVC", "H.265"],
]);

interface VideoTrack {
  trackNumber: number;
  trackUid: number;
  /** 0 if the frame rate varies. */
  frameDurationNs: number;
  size: PixelSize;
  nalStream: NalStream | undefined;
}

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
  if (!tracks) throw new FormatError(`None of ${elements.length} Segment children is Tracks`);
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

function findVideoTrack(tracks: MasterElement): VideoTrack | null {
  const entry = tracks
    .listMasters(ELEMENT_IDS.trackEntry)
    .find((track) => track.getUnsigned(ELEMENT_IDS.trackType) === VIDEO_TRACK_TYPE);
  if (!entry) return null;

  const codecName = NAL_CODEC_NAMES.get(entry.getText(ELEMENT_IDS.codecId));
  return {
    trackNumber: entry.getUnsigned(ELEMENT_IDS.trackNumber),
    trackUid: entry.getUnsigned(ELEMENT_IDS.trackUid),
    frameDurationNs: entry.getUnsigned(ELEMENT_IDS.defaultDuration),
    size: getDisplayedSize(entry.getMaster(ELEMENT_IDS.video)),
    nalStream: codecName && { codecName, configuration: entry.getBytes(ELEMENT_IDS.codecPrivate) },
  };
}

function getDisplayedSize(video: MasterElement): PixelSize {
  const width = video.getUnsigned(ELEMENT_IDS.pixelWidth);
  const height = video.getUnsigned(ELEMENT_IDS.pixelHeight);
  const rollDegrees = video
    .getMaster(ELEMENT_IDS.projection)
    .getFloat(ELEMENT_IDS.projectionPoseRoll);
  return Math.abs(rollDegrees) === 90 ? { width: height, height: width } : { width, height };
}
