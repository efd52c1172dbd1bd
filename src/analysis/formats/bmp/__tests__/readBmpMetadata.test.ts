import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildBmp } from "../../../../../test/builders/buildBmp";
import { encodeUint32LE, joinBytes } from "../../../../../test/builders/joinBytes";
import { parseMedia } from "../../../../../test/parseMedia";

test.each([
  ["bottom-up rows", buildBmp({ width: 30, height: 20 })],
  ["top-down rows", buildBmp({ width: 30, height: -20 })],
  [
    "a core header",
    joinBytes("BM", new Uint8Array(12), encodeUint32LE(12), [30, 0, 20, 0, 1, 0, 24, 0]),
  ],
])("describes an image with %s", async (_, bmp) => {
  const { description } = await parseMedia(bmp);

  expect(description).toMatchObject({ format: "bmp", width: 30, height: 20 });
});

test("throws only input errors for corrupt data", async () => {
  await assertThrowsOnlyInputErrors(buildBmp({ width: 1, height: 1 }), parseMedia);
});
