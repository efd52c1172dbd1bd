import type { ByteSource } from "../bytes/ByteSource";
import { ignoreFormatError } from "../errors";
import { listAiffChunks, readAiffStream } from "../formats/aiff/readAiffMetadata";
import { listCafChunks, readCafStream } from "../formats/caf/readCafMetadata";
import { collectLeadingTags } from "../formats/mp3/streamTags";
import { listWavChunks } from "../formats/wav/listWavChunks";
import { readWavStream } from "../formats/wav/readWavMetadata";
import type { FileDescription, FileFormat } from "../MediaMetadata";
import { MetadataCollector } from "../metadata/MetadataCollector";
import { measureMp3Levels } from "./measureMp3Levels";
import { measurePacketLevels } from "./measurePacketLevels";
import {
  describeAiffSamples,
  describeCafSamples,
  describeWavSamples,
  measurePcmLevels,
  type PcmStream,
} from "./measurePcmLevels";
import {
  type PacketTrack,
  readAdtsTrack,
  readCafTrack,
  readMatroskaTrack,
  readMp4Track,
  readOggTrack,
} from "./packetTracks";

type ReadAudio = (source: ByteSource) => Promise<PcmStream | PacketTrack | null>;

const AUDIO_READERS: Partial<Record<FileFormat, ReadAudio>> = {
  aac: readAdtsTrack,
  m4a: readMp4Track,
  mp4: readMp4Track,
  mov: readMp4Track,
  "3gp": readMp4Track,
  ogg: readOggTrack,
  webm: readMatroskaTrack,
  mkv: readMatroskaTrack,
  wav: async (source) =>
    describeWavSamples(await readWavStream(source, await listWavChunks(source))),
  aiff: async (source) =>
    describeAiffSamples(await readAiffStream(source, await listAiffChunks(source))),
  caf: async (source) => {
    const stream = await readCafStream(source, await listCafChunks(source));
    return describeCafSamples(stream) ?? readCafTrack(source, stream);
  },
};
/** These have no index, so finding a packet takes a pass over the whole file. */
const UNINDEXED_FORMATS: FileFormat[] = ["aac", "ogg", "webm", "mkv"];
const MAX_UNINDEXED_DURATION_SEC = 20 * 60;

/**
 * Returns the level of `barCount` equal parts of the audio, from 0 to 1 relative to the loudest,
 * or null if the levels are available only by decoding.
 */
export async function computeWaveform(
  source: ByteSource,
  { format, durationSec = 0 }: FileDescription,
  barCount: number,
): Promise<number[] | null> {
  if (UNINDEXED_FORMATS.includes(format) && durationSec > MAX_UNINDEXED_DURATION_SEC) return null;
  const audio = await collectLeadingTags(source, new MetadataCollector());
  const levels = await measureLevels(audio, format, barCount).catch(ignoreFormatError);
  if (!levels?.every(Number.isFinite)) return null;
  const maxLevel = Math.max(...levels);
  return maxLevel > 0 ? levels.map((level) => level / maxLevel) : levels;
}

async function measureLevels(
  source: ByteSource,
  format: FileFormat,
  barCount: number,
): Promise<number[] | null> {
  if (format === "mp3") return measureMp3Levels(source, barCount);
  const audio = await AUDIO_READERS[format]?.(source);
  if (!audio) return null;
  return "packets" in audio
    ? measurePacketLevels(source, audio, barCount)
    : measurePcmLevels(source, audio, barCount);
}
