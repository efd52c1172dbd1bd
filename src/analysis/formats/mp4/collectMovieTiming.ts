import type { ByteSource } from "../../bytes/ByteSource";
import type { VideoTiming } from "../../MediaMetadata";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { listChildren, requireBox } from "../isobmff/boxes";
import { computeDuration, computeVideoTiming, formatCreationTime } from "../timing";
import { readFullBox, readTiming, readTrackHeader } from "./headerBoxes";
import type { Movie, VideoTrack } from "./readMovie";
import { readTrackFragments } from "./readTrackFragments";
import { readSampleCount } from "./sampleTable";

const EPOCH_MS = Date.UTC(1904, 0, 1);

/** Collects the creation time and the timing of `videoTrack`. Returns the duration in seconds. */
export async function collectMovieTiming(
  source: ByteSource,
  movie: Movie,
  videoTrack: VideoTrack | undefined,
  collector: MetadataCollector,
): Promise<number | undefined> {
  const header = await readTiming(source, requireBox(movie.boxes, "mvhd"));
  collector.creationTime = formatCreationTime(EPOCH_MS, header.creationTimeSec);
  const lastFragmentBox = movie.fragmentBoxes[movie.fragmentBoxes.length - 1];
  if (!lastFragmentBox) {
    collector.videoTiming = videoTrack && (await readVideoTiming(source, videoTrack));
    return computeDuration(header.duration, header.timescale);
  }

  // The headers do not count fragments, so the last fragment gives the duration.
  const defaultDurations = await readDefaultSampleDurations(source, movie);
  const fragments = await readTrackFragments(source, lastFragmentBox, defaultDurations);
  let durationSec = 0;
  for (const track of movie.tracks) {
    const { trackId } = await readTrackHeader(source, requireBox(track.trackBoxes, "tkhd"));
    const { timescale } = await readTiming(source, requireBox(track.mediaBoxes, "mdhd"));
    const fragment = fragments.find((candidate) => candidate.trackId === trackId);
    const trackDurationSec = computeDuration(fragment?.endTime ?? 0, timescale) ?? 0;
    durationSec = Math.max(durationSec, trackDurationSec);
    if (fragment && track.handlerType === "vide") {
      const frameRate = (fragment.sampleCount * timescale) / fragment.duration;
      collector.videoTiming ??= computeVideoTiming(trackDurationSec, frameRate);
    }
  }
  return durationSec || undefined;
}

async function readVideoTiming(
  source: ByteSource,
  track: VideoTrack,
): Promise<VideoTiming | undefined> {
  const { duration, timescale } = await readTiming(source, requireBox(track.mediaBoxes, "mdhd"));
  const frameCount = await readSampleCount(source, track.tableBoxes);
  return computeVideoTiming(duration / timescale, (frameCount * timescale) / duration);
}

async function readDefaultSampleDurations(
  source: ByteSource,
  movie: Movie,
): Promise<Map<number, number>> {
  const durationByTrackId = new Map<number, number>();
  for (const box of await listChildren(source, requireBox(movie.boxes, "mvex"))) {
    if (box.type !== "trex") continue;
    const { reader } = await readFullBox(source, box);
    const trackId = reader.readUint32BE();
    reader.skipBytes(4); // sample description index
    durationByTrackId.set(trackId, reader.readUint32BE());
  }
  return durationByTrackId;
}
