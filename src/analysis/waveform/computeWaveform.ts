import type { ByteSource } from "../bytes/ByteSource";
import { collectLeadingTags } from "../formats/mp3/collectLeadingTags";
import type { FileDescription, FileFormat } from "../MediaMetadata";
import { MetadataCollector } from "../metadata/MetadataCollector";
import { measureMp3Levels } from "./measureMp3Levels";
import { measureWavLevels } from "./measureWavLevels";

type MeasureLevels = (source: ByteSource, barCount: number) => Promise<number[] | null>;

/** In AAC, FLAC, Opus and Vorbis, neither frame sizes nor frame headers follow the loudness. */
const LEVEL_METERS: Partial<Record<FileFormat, MeasureLevels>> = {
  mp3: measureMp3Levels,
  wav: measureWavLevels,
};

/**
 * Returns the level of `barCount` equal parts of the audio, from 0 to 1 relative to the loudest,
 * or null if only a decoder could tell.
 */
export async function computeWaveform(
  source: ByteSource,
  description: FileDescription,
  barCount: number,
): Promise<number[] | null> {
  const measureLevels = LEVEL_METERS[description.format];
  if (!measureLevels) return null;
  const audio = await collectLeadingTags(source, new MetadataCollector());
  const levels = await measureLevels(audio, barCount);
  if (!levels?.every(Number.isFinite)) return null;
  const maxLevel = Math.max(...levels);
  return maxLevel > 0 ? levels.map((level) => level / maxLevel) : levels;
}
