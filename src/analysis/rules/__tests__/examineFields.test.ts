import { examineFields } from "../examineFields";
import { createField } from "./createField";

const PARAMETERS = "Steps: 20, Sampler: Euler a, CFG scale: 7, Seed: 42";
const LARGE_JSON = '{"name": "layer"}, '.repeat(150_000);

function examineImage(...fields) {
  return examineFields(fields.map(createField), [], "image");
}

test("finds parameters beside a field that exceeds the limit", () => {
  const { evidence } = examineImage({ value: LARGE_JSON }, { value: PARAMETERS });

  expect(evidence).toMatchObject([{ finding: "generation_parameters" }]);
});

test("lists a field that exceeds the limit as skipped", () => {
  const { skipped } = examineImage({ block: "PNG zTXt", value: LARGE_JSON });

  expect(skipped).toEqual([{ part: "PNG zTXt", cause: "too_large" }]);
});

test("reads all of a ComfyUI graph with embedded pictures", () => {
  const picture = { inputs: { image: `data:image/png;base64,${"QUJD".repeat(800_000)}` } };
  const value = JSON.stringify({ 1: picture, 2: { class_type: "KSampler" }, 3: picture });

  expect(examineImage({ value })).toMatchObject({ evidence: [{ kind: "proof" }], skipped: [] });
});

test("reports the matched settings without the prompt", () => {
  const { evidence } = examineImage({ value: `my house at 48.85837, 2.29448\n${PARAMETERS}` });

  expect(evidence[0].matchedText).toBe("Steps: 20 … Sampler: Euler a");
});

test("names the producer of an AIGC label that is an XMP structure", () => {
  const { evidence } = examineImage(
    { key: "TC260:AIGC/TC260:Label", value: "1" },
    { key: "TC260:AIGC/TC260:ContentProducer", value: "001191110102MACQD9K64010000" },
  );

  expect(evidence).toMatchObject([{ source: "aigc_label", detectorName: "Doubao" }]);
});
