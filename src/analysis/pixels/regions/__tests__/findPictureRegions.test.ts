import sharp from "sharp";

import {
  createLetterboxLayout,
  createMemeLayout,
  createPairLayout,
} from "../../../../../scripts/copies/frameLayouts";
import { renderLayout } from "../../../../../scripts/copies/Layout";
import { Random } from "../../../../../scripts/copies/Random";
import {
  createChatLayout,
  createFeedLayout,
  createStoryLayout,
} from "../../../../../scripts/copies/screenLayouts";
import { runModel } from "../../../../../test/pixels/createDetectorContext";
import { createEncoder } from "../../../../../test/pixels/createEncoder";
import { createPixels } from "../../../../../test/pixels/createPixels";
import { createScenePixels } from "../../../../../test/pixels/createScenePixels";
import { decodeTestImage } from "../../../../../test/pixels/decodeTestImage";
import { convertToRelativeRect } from "../../geometry";
import { findMainPictureRegion, findPictureRegions } from "../findPictureRegions";

const PICTURE_SIZE = { width: 900, height: 640 };
const PICTURE = createScenePixels(PICTURE_SIZE);

async function createRepost(createLayout, outputWidth = undefined) {
  const layout = createLayout(PICTURE_SIZE, new Random("seed"));
  const repost = await renderLayout(await createEncoder(PICTURE).png().toBuffer(), layout);
  const jpeg = await sharp(await repost.jpeg({ quality: 90 }).toBuffer())
    .resize(outputWidth)
    .jpeg({ quality: 90 })
    .toBuffer();
  return { layout, image: await decodeTestImage(jpeg) };
}

test.each([
  ["a feed", createFeedLayout],
  ["a chat bubble", createChatLayout],
  ["a story", createStoryLayout],
  ["a meme", createMemeLayout],
  ["a letterbox", createLetterboxLayout],
  ["a pair", createPairLayout],
])("finds the exact rectangle of a picture in %s", async (_, createLayout) => {
  const { image, layout } = await createRepost(createLayout);

  const { regions } = await findPictureRegions(image, runModel);

  expect(regions).toContainEqual(layout.picture);
});

test("finds the main picture in a screenshot's thumbnail", async () => {
  const { image, layout } = await createRepost(createFeedLayout, 500);
  const expected = convertToRelativeRect(layout.picture, layout);

  const region = await findMainPictureRegion(image, runModel);

  expect(Object.values(region)).toEqual(
    Object.values(expected).map((value) => expect.closeTo(value, 1)),
  );
});

test("a pair of pictures has no main picture", async () => {
  const { image } = await createRepost(createPairLayout);

  expect(await findMainPictureRegion(image, runModel)).toBeNull();
});

test.each([
  ["a plain picture", () => PICTURE],
  ["a flat colour", () => createPixels(PICTURE_SIZE, () => [255, 255, 255])],
])("%s has no main picture", async (_, createImage) => {
  const image = await decodeTestImage(createImage());

  expect(await findMainPictureRegion(image, runModel)).toBeNull();
});

test("there is no main picture if the model fails", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const image = await decodeTestImage(PICTURE);

  expect(await findMainPictureRegion(image, () => Promise.reject("Out of memory"))).toBeNull();
});
