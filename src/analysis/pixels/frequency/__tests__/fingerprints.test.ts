import { createEncoder } from "../../../../../test/pixels/createEncoder";
import { createScenePixels } from "../../../../../test/pixels/createScenePixels";
import { embedFingerprint } from "../../../../../test/pixels/embedPattern";
import { runDetector } from "../../../../../test/pixels/runDetector";
import { detectFrequencyArtifacts } from "../detectFrequencyArtifacts";

const MIDJOURNEY_SIZE = { width: 1456, height: 816 };
const CAMERA_SIZE = { width: 1600, height: 1072 };
const MIDJOURNEY_MATCH = [{ finding: "decoder_fingerprint", detectorName: "Midjourney" }];

let midjourneyPixels;

beforeAll(async () => {
  midjourneyPixels = await embedFingerprint(createScenePixels(MIDJOURNEY_SIZE));
});

/** Leaves out the grid that the test's strong tile also is. */
async function detectFingerprints(encoder) {
  const jpeg = await encoder.jpeg({ quality: 80 }).toBuffer();
  const { evidence } = await runDetector(detectFrequencyArtifacts, [jpeg]);
  return evidence.filter(({ finding }) => finding !== "spectrum_peaks");
}

test("a fingerprint in a chat copy is one strong indication that names its generator", async () => {
  expect(await detectFingerprints(createEncoder(midjourneyPixels).resize(1280))).toEqual([
    {
      source: "frequency",
      kind: "indication",
      strength: "strong",
      finding: "decoder_fingerprint",
      field: "Pixels › Decoder fingerprint",
      value: "Midjourney",
      detectorName: "Midjourney",
    },
  ]);
});

test.each([1000, 1456, 1600])("a fingerprint is found at a width of %i px", async (width) => {
  const evidence = await detectFingerprints(createEncoder(midjourneyPixels).resize(width));

  expect(evidence).toMatchObject(MIDJOURNEY_MATCH);
});

test("a resized picture without a fingerprint gives no item", async () => {
  const encoder = createEncoder(createScenePixels(MIDJOURNEY_SIZE)).resize(1280);

  expect(await detectFingerprints(encoder)).toEqual([]);
});

test("a large picture at a size that no generator writes is not named", async () => {
  const pixels = await embedFingerprint(createScenePixels(CAMERA_SIZE));

  expect(await detectFingerprints(createEncoder(pixels))).not.toMatchObject(MIDJOURNEY_MATCH);
});
