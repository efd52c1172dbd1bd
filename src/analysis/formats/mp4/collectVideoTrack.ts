import type { ByteRange, ByteSource } from "../../bytes/ByteSource";
import type { PixelSize } from "../../pixels/types";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { collectSeiUserData, SEI_BLOCK } from "../../metadata/sei/collectSeiUserData";
import { type BoxHeader, requireBox } from "../isobmff/boxes";
import { readTrackHeader } from "./headerBoxes";
import type { VideoTrack } from "./readMovie";
import { readTrackFragments } from "./readTrackFragments";
import { locateFirstSample, readVisualSampleEntry } from "./sampleTable";

/** Some muxers give each track its own fragments, so video need not be in the first. */
const MAX_SEARCHED_FRAGMENT_COUNT = 8;

/** Collects the SEI user data of the track's first sample and returns its displayed size. */
export async function collectVideoTrack(
  source: ByteSource,
  track: VideoTrack,
  fragmentBoxes: BoxHeader[],
  collector: MetadataCollector,
): Promise<PixelSize> {
  const header = await readTrackHeader(source, requireBox(track.trackBoxes, "tkhd"));
  const { tableBoxes } = track;
  const { nalStream, ...codedSize } = await readVisualSampleEntry(source, tableBoxes);

  if (nalStream) {
    await collector.tryReadBlock(SEI_BLOCK, async () => {
      const sample =
        (await locateFirstSample(source, tableBoxes)) ??
        (await locateFirstFragmentSample(source, fragmentBoxes, header.trackId));
      if (sample) await collectSeiUserData(source, sample, nalStream, collector);
    });
  }

  // The track header accounts for non-square pixels, but some muxers leave its size at 0.
  const { width, height } = header.width > 0 && header.height > 0 ? header : codedSize;
  return header.isQuarterTurned ? { width: height, height: width } : { width, height };
}

async function locateFirstFragmentSample(
  source: ByteSource,
  fragmentBoxes: BoxHeader[],
  trackId: number,
): Promise<ByteRange | null> {
  for (const fragmentBox of fragmentBoxes.slice(0, MAX_SEARCHED_FRAGMENT_COUNT)) {
    const fragments = await readTrackFragments(source, fragmentBox);
    const sample = fragments.find((fragment) => fragment.trackId === trackId)?.firstSample;
    if (sample) return sample;
  }
  return null;
}
