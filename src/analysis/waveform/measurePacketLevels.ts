import type { ByteSource } from "../bytes/ByteSource";
import { createOpusPowerEstimator } from "./createOpusPowerEstimator";
import { estimateAacPower } from "./estimateAacPower";
import type { PacketTrack } from "./packetTracks";

/** About one second. */
const MAX_PACKETS_PER_BAR = 48;
const MAX_PACKET_LENGTH = 8 * 1024;
/** With more unreadable packets, the stream is of a profile that the estimators do not support. */
const MAX_UNREADABLE_FRACTION = 0.2;

/** Estimates the level in the middle of each bar from the headers of the packets there. */
export async function measurePacketLevels(
  source: ByteSource,
  track: PacketTrack,
  barCount: number,
): Promise<number[] | null> {
  if (track.packets.length === 0) return null;
  const estimatePower = track.codec === "opus" ? createOpusPowerEstimator() : estimateAacPower;
  const packetsPerBar = track.packets.length / barCount;
  const windowLength = Math.min(Math.ceil(packetsPerBar), MAX_PACKETS_PER_BAR);
  const levels: number[] = [];
  let unreadableCount = 0;
  for (let barIndex = 0; barIndex < barCount; barIndex++) {
    const startIndex = Math.max(0, Math.round((barIndex + 0.5) * packetsPerBar - windowLength / 2));
    const powers: number[] = [];
    for (const { offset, length } of track.packets.slice(startIndex, startIndex + windowLength)) {
      const isReadable =
        length >= 0 && length <= MAX_PACKET_LENGTH && offset + length <= source.size;
      const power = isReadable ? estimatePower(await source.readRange(offset, length)) : null;
      if (power === null) unreadableCount++;
      else powers.push(power);
    }
    // One overestimated packet disturbs the mean amplitude less than the mean power.
    levels.push(powers.reduce((mean, power) => mean + Math.sqrt(power) / powers.length, 0));
  }
  return unreadableCount > MAX_UNREADABLE_FRACTION * windowLength * barCount ? null : levels;
}
