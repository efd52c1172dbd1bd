import { createDetectorContext } from "../../../../../test/pixels/createDetectorContext";
import { createEncoder } from "../../../../../test/pixels/createEncoder";
import { createPixels } from "../../../../../test/pixels/createPixels";
import { createScenePixels } from "../../../../../test/pixels/createScenePixels";
import { decodeTestImage } from "../../../../../test/pixels/decodeTestImage";
import { embedByteDancePayload } from "../../../../../test/pixels/embedPayloads";
import { detectByteDancePayload } from "../detectByteDancePayload";

const SIZE = { width: 460, height: 400 };
const SCENE = createScenePixels(SIZE);
const DOUBAO_BITS = 0x190999dbf3a3985ebb4f5n.toString(2).padStart(84, "0");
const JIMENG_BITS = 0x190998dfd3999cd78b4f9n.toString(2).padStart(84, "0");

async function detectPayload(source) {
  return detectByteDancePayload(await decodeTestImage(source), createDetectorContext());
}

test.each([
  ["Doubao", DOUBAO_BITS],
  ["Jimeng", JIMENG_BITS],
])("decodes the payload of %s", async (detectorName, bits) => {
  const payloads = await detectPayload(embedByteDancePayload(SCENE, bits));

  expect(payloads).toMatchObject([{ detectorName }]);
});

test("decodes a payload after JPEG compression", async () => {
  const encoder = createEncoder(embedByteDancePayload(SCENE, DOUBAO_BITS));

  expect(await detectPayload(await encoder.jpeg({ quality: 90 }).toBuffer())).toHaveLength(1);
});

test("ignores a payload that differs from a known one in eight bits", async () => {
  const similarBits = DOUBAO_BITS.slice(0, -8) + "00001010";

  expect(await detectPayload(embedByteDancePayload(SCENE, similarBits))).toEqual([]);
});

test("finds nothing in an unmarked image", async () => {
  expect(await detectPayload(SCENE)).toEqual([]);
});

test("finds nothing in a flat image", async () => {
  expect(await detectPayload(createPixels(SIZE, () => [40, 90, 200]))).toEqual([]);
});
