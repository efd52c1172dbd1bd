import { getBounds, isTooSmall } from "./geometry";
import { tryPixelStep } from "./PixelError";
import type { FrameSource } from "./selectScenes";
import type { DecodedImage } from "./types";

const FINGERPRINT_SIZE = { width: 32, height: 32 };

/** Owns the distinct decoded frames of one scene. */
export class FrameSet {
  readonly frames: DecodedImage[] = [];
  /** The time of each of `frames`. Empty for a still picture. */
  readonly timesSec: number[] = [];
  /** Frames that could not be decoded, or whose size differs from that of the first. */
  skippedFrameCount = 0;
  private readonly fingerprints = new Set<string>();

  async addFrame({ timeSec, decodeFrame }: FrameSource): Promise<void> {
    const frame = await tryPixelStep(decodeFrame);
    if (!frame || !this.hasSameSize(frame)) {
      this.skippedFrameCount += 1;
      frame?.dispose();
      return;
    }
    const isVideoFrame = timeSec !== undefined;
    if (isTooSmall(frame) || (isVideoFrame && (await tryPixelStep(() => this.isRepeat(frame))))) {
      frame.dispose();
      return;
    }
    this.frames.push(frame);
    if (isVideoFrame) this.timesSec.push(timeSec);
  }

  dispose(): void {
    for (const frame of this.frames) frame.dispose();
  }

  private hasSameSize({ width, height }: DecodedImage): boolean {
    return this.frames.every((frame) => frame.width === width && frame.height === height);
  }

  /** Android returns the nearest keyframe, so several frame times can give the same frame. */
  private isRepeat(frame: DecodedImage): boolean {
    const fingerprint = frame.readResized(getBounds(frame), FINGERPRINT_SIZE).data.join();
    if (this.fingerprints.has(fingerprint)) return true;
    this.fingerprints.add(fingerprint);
    return false;
  }
}
