import { detectStealthPayload } from "./payloads/detectStealthPayload";
import type { PixelDetector } from "./types";

export const PIXEL_DETECTORS: PixelDetector[] = [detectStealthPayload];
