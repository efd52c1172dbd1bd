import { buildWav, WAV_SAMPLE_RATE } from "../../test/builders/buildWav";

const DURATION_SEC = 7;
const BEAT_DURATION_SEC = 0.25;
const BASE_FREQUENCY_HZ = 261.63;
const PEAK_AMPLITUDE = 16_000;
const ATTACK_RATE = 90;
const DECAY_RATE = 3.2;

type Note = [startBeat: number, semitoneCount: number, volume: number];

const MELODY: Note[] = [
  [0, 0, 0.4],
  [1, 4, 0.55],
  [2, 7, 0.9],
  [5, 9, 0.5],
  [6, 7, 0.65],
  [9, 4, 0.35],
  [10, 9, 0.7],
  [11, 12, 1],
  [14, 14, 0.45],
  [15, 12, 0.6],
  [18, 9, 0.8],
  [20, 7, 0.4],
  [22, 12, 0.85],
];

function synthesizeNote([startBeat, semitoneCount, volume]: Note, timeSec: number): number {
  const ageSec = timeSec - startBeat * BEAT_DURATION_SEC;
  if (ageSec < 0) return 0;
  const phase = 2 * Math.PI * BASE_FREQUENCY_HZ * 2 ** (semitoneCount / 12) * ageSec;
  const envelope = (1 - Math.exp(-ATTACK_RATE * ageSec)) * Math.exp(-DECAY_RATE * ageSec);
  return volume * envelope * (Math.sin(phase) + 0.3 * envelope * Math.sin(3 * phase));
}

/** Gives AI-generated, from its comment. */
export function buildChimes(): Uint8Array {
  const samples = Int16Array.from({ length: DURATION_SEC * WAV_SAMPLE_RATE }, (_, index) => {
    const timeSec = index / WAV_SAMPLE_RATE;
    return PEAK_AMPLITUDE * MELODY.reduce((sum, note) => sum + synthesizeNote(note, timeSec), 0);
  });
  return buildWav({
    samples: new Uint8Array(samples.buffer),
    info: { INAM: "Evening chimes", ICMT: "Made with Suno" },
  });
}
