import {
  getMiddleFrame,
  type DetectorContext,
  type DetectorResult,
  type PictureRegions,
  type Scene,
} from "./Detector";
import { FrameSet } from "./FrameSet";
import { PIXEL_DETECTORS } from "./pixelDetectors";
import { tryPixelStep } from "./PixelError";
import { findPictureRegions } from "./regions/findPictureRegions";
import type { DocumentLocation, FrameSource, SceneSource } from "./selectScenes";
import type { PixelDetectorName, PixelSize } from "./types";

export interface DetectorRun {
  detector: PixelDetectorName;
  /** Null if the detector's model or a pixel read failed. */
  result: DetectorResult | null;
}

/** What remains of a scene after its frames are disposed. */
export interface ExaminedScene extends PictureRegions {
  frameSize: PixelSize;
  frameCount: number;
  /** Empty for a still picture. */
  frameTimesSec: number[];
  documentLocation?: DocumentLocation;
  hasRegionFailure: boolean;
  detectorRuns: DetectorRun[];
}

export interface SceneOutcome {
  /** Null if no frame could be analysed. */
  scene: ExaminedScene | null;
  skippedFrameCount: number;
}

/** Decodes the frames of `source`, finds the pictures in them and runs every detector. */
export async function examineScene(
  source: SceneSource,
  context: DetectorContext,
): Promise<SceneOutcome> {
  const outcome = await examineFrames(source.frames, source, context);
  if (outcome.scene || !source.fallbackFrame) return outcome;
  return examineFrames([source.fallbackFrame], source, context);
}

async function examineFrames(
  frameSources: FrameSource[],
  { origin, documentLocation }: SceneSource,
  context: DetectorContext,
): Promise<SceneOutcome> {
  const frameSet = new FrameSet();
  try {
    for (const frameSource of frameSources) await frameSet.addFrame(frameSource);
    const { skippedFrameCount } = frameSet;
    const [firstFrame, ...laterFrames] = frameSet.frames;
    if (!firstFrame) return { scene: null, skippedFrameCount };

    const frames: Scene["frames"] = [firstFrame, ...laterFrames];
    const middleFrame = getMiddleFrame(frames);
    const pictures = await tryPixelStep(() => findPictureRegions(middleFrame, context.runModel));
    const { regions = [], isFramed = false } = pictures ?? {};
    const scene: ExaminedScene = {
      frameSize: { width: firstFrame.width, height: firstFrame.height },
      frameCount: frames.length,
      frameTimesSec: frameSet.timesSec,
      documentLocation,
      regions,
      isFramed,
      hasRegionFailure: !pictures,
      detectorRuns: await runDetectors({ origin, frames, regions, isFramed }, context),
    };
    return { scene, skippedFrameCount };
  } finally {
    frameSet.dispose();
  }
}

async function runDetectors(scene: Scene, context: DetectorContext): Promise<DetectorRun[]> {
  const detectorRuns: DetectorRun[] = [];
  for (const { name, runDetector } of PIXEL_DETECTORS) {
    await context.checkCancellation();
    const result = await tryPixelStep(() => runDetector(scene, context));
    detectorRuns.push({ detector: name, result });
  }
  return detectorRuns;
}
