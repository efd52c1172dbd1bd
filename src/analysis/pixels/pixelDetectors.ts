import { classifyAppearance } from "./appearance/classifyAppearance";
import type { PixelDetector } from "./Detector";
import { detectFrequencyArtifacts } from "./frequency/detectFrequencyArtifacts";
import { detectVisibleMarks } from "./marks/detectVisibleMarks";
import { detectWatermarkPatterns } from "./patterns/detectWatermarkPatterns";
import { detectPayloads } from "./payloads/detectPayloads";
import type { PixelDetectorName } from "./types";

export const PIXEL_DETECTORS: { name: PixelDetectorName; runDetector: PixelDetector }[] = [
  { name: "marks", runDetector: detectVisibleMarks },
  { name: "payloads", runDetector: detectPayloads },
  { name: "patterns", runDetector: detectWatermarkPatterns },
  { name: "frequency", runDetector: detectFrequencyArtifacts },
  { name: "appearance", runDetector: classifyAppearance },
];
