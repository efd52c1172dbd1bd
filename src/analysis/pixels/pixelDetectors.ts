import { MAX_STRONG_RATE, type DetectorScore, type PixelDetector } from "./Detector";
import { detectFrequencyArtifacts } from "./frequency/detectFrequencyArtifacts";
import { detectVisibleMarks } from "./marks/detectVisibleMarks";
import { detectWatermarkPatterns } from "./patterns/detectWatermarkPatterns";
import { detectPayloads } from "./payloads/detectPayloads";
import type { PixelDetectorName } from "./types";

const detectMarksInFrames: PixelDetector = async ({ origin, frames }, context) => {
  const scores: DetectorScore[] = [];
  for (const [frameIndex, frame] of frames.entries()) {
    const imageOrigin = origin === "video" ? "video_frame" : origin;
    const frameContext = { ...context, imageOrigin, imageCount: frames.length } as const;
    for (const { region, ...item } of await detectVisibleMarks(frame, frameContext)) {
      const markRegion = region && {
        x: region.x * frame.width,
        y: region.y * frame.height,
        width: region.width * frame.width,
        height: region.height * frame.height,
      };
      const falsePositiveRate = MAX_STRONG_RATE / 8;
      scores.push({ ...item, finding: "visible_mark", falsePositiveRate, frameIndex, markRegion });
    }
  }
  return { status: "completed", scores, artifacts: {} };
};

export const PIXEL_DETECTORS: { name: PixelDetectorName; runDetector: PixelDetector }[] = [
  { name: "marks", runDetector: detectMarksInFrames },
  { name: "payloads", runDetector: detectPayloads },
  { name: "patterns", runDetector: detectWatermarkPatterns },
  { name: "frequency", runDetector: detectFrequencyArtifacts },
];
