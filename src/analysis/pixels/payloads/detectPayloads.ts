import type { DetectorContext, DetectorResult, DetectorScore, Scene } from "../Detector";
import { detectByteDancePayload } from "./detectByteDancePayload";
import { detectDwtDctPayload } from "./detectDwtDctPayload";
import { detectStealthPayload } from "./detectStealthPayload";

/** Decodes watermark payloads. Each depends on the exact pixel grid, so no region is searched. */
export async function detectPayloads(
  { origin, frames: [image] }: Scene,
  context: DetectorContext,
): Promise<DetectorResult> {
  // Video codecs subsample chroma and keep no lowest bits.
  if (origin === "video") return { status: "not_applicable", scores: [], artifacts: {} };

  const payloads = [
    ...detectStealthPayload(image),
    ...(await detectDwtDctPayload(image, context)),
    ...(await detectByteDancePayload(image, context)),
  ];
  // The decoders accept random bits so seldom that no number of scenes matters.
  const scores = payloads.map((payload): DetectorScore => ({
    ...payload,
    finding: "watermark_payload",
    falsePositiveRate: 0,
  }));
  return { status: "completed", scores, artifacts: {} };
}
