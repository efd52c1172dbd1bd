import { detectFrequencyArtifacts } from "./frequency/detectFrequencyArtifacts";
import { detectVisibleMarks } from "./marks/detectVisibleMarks";
import { detectWatermarkPatterns } from "./patterns/detectWatermarkPatterns";
import { detectByteDancePayload } from "./payloads/detectByteDancePayload";
import { detectDwtDctPayload } from "./payloads/detectDwtDctPayload";
import { detectStealthPayload } from "./payloads/detectStealthPayload";
import type { PixelDetector } from "./types";

export const PIXEL_DETECTORS: PixelDetector[] = [
  detectVisibleMarks,
  detectStealthPayload,
  detectDwtDctPayload,
  detectByteDancePayload,
  detectWatermarkPatterns,
  detectFrequencyArtifacts,
];
