import type { ByteSource } from "../../bytes/ByteSource";
import { computeDuration } from "../computeDuration";
import { listChildren, requireBox } from "../isobmff/boxes";
import { readFullBox, readTiming, readTrackHeader } from "./headerBoxes";
import type { Movie } from "./readMovie";
import { readTrackFragments } from "./readTrackFragments";

/** The movie header does not count fragments, so a fragmented movie is timed by its last one. */
export async function readMovieDuration(
  source: ByteSource,
  movie: Movie,
): Promise<number | undefined> {
  const lastFragmentBox = movie.fragmentBoxes[movie.fragmentBoxes.length - 1];
  if (!lastFragmentBox) {
    const { duration, timescale } = await readTiming(source, requireBox(movie.boxes, "mvhd"));
    return computeDuration(duration, timescale);
  }

  const defaultDurations = await readDefaultSampleDurations(source, movie);
  const fragments = await readTrackFragments(source, lastFragmentBox, defaultDurations);
  let durationSec = 0;
  for (const track of movie.tracks) {
    const { trackId } = await readTrackHeader(source, requireBox(track.trackBoxes, "tkhd"));
    const { timescale } = await readTiming(source, requireBox(track.mediaBoxes, "mdhd"));
    const endTime = fragments.find((fragment) => fragment.trackId === trackId)?.endTime ?? 0;
    durationSec = Math.max(durationSec, computeDuration(endTime, timescale) ?? 0);
  }
  return durationSec || undefined;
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
