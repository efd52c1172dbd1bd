import { randomUUID } from "node:crypto";

import type { Evidence } from "../../src/analysis/Evidence";
import type { Check } from "../../src/checks/Check";

export function buildEvidence(overrides: Partial<Evidence> = {}): Evidence {
  return {
    source: "exif",
    kind: "proof",
    strength: "strong",
    field: "EXIF › Software",
    value: "Midjourney",
    detectorName: "Midjourney",
    finding: "generator_tag",
    ...overrides,
  };
}

/** Builds the check of an AI-generated JPEG, without Deep Detection and without a thumbnail. */
export function buildCheck(overrides: Partial<Check> = {}): Check {
  return {
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    fileName: "picture.jpg",
    format: "jpeg",
    mediaType: "image",
    mimeType: "image/jpeg",
    sizeBytes: 2048,
    width: 64,
    height: 48,
    sha256: "ab".repeat(32),
    source: "photos",
    verdict: "ai_generated",
    reasonKey: "metadata_made",
    reasonParams: { mediaType: "image" },
    evidence: [buildEvidence()],
    credentials: null,
    coverage: {
      cameraName: null,
      softwareName: null,
      isScreenshot: false,
      isReencoded: false,
      hasRemoteCredentials: false,
      skipped: [],
      pages: null,
      pixels: { status: "not_run", analyzedImageCount: 0, skippedImageCount: 0, frameTimesSec: [] },
    },
    deepRun: false,
    thumbnailPath: null,
    previewDetails: null,
    waveform: null,
    spectrum: null,
    note: null,
    ...overrides,
  };
}

/** Builds the report of a valid manifest from a trusted signer. */
export function buildCredentials(overrides = {}) {
  return {
    signatureStatus: "valid",
    bindingStatus: "match",
    signerStatus: "trusted",
    signerName: "Example Inc",
    signedAt: null,
    actions: [],
    ...overrides,
  };
}
