import { createPixels } from "../../../../../test/pixels/createPixels";
import { decodeTestImage } from "../../../../../test/pixels/decodeTestImage";
import { findPictureRegion } from "../findPictureRegion";

const SCREEN_SIZE = { width: 400, height: 800 };
const PICTURE = { x: 20, y: 210, width: 350, height: 300 };

function containsPoint(region, x, y) {
  return (
    x >= region.x && x < region.x + region.width && y >= region.y && y < region.y + region.height
  );
}

function createScreenshot(regions) {
  return decodeTestImage(
    createPixels(SCREEN_SIZE, (x, y) =>
      regions.some((region) => containsPoint(region, x, y)) ? [80, 120, 160] : [255, 255, 255],
    ),
  );
}

test("returns the exact bounds of a picture on a plain background", async () => {
  const screenshot = await createScreenshot([PICTURE]);

  expect(findPictureRegion(screenshot)).toEqual(PICTURE);
});

test("leaves out a toolbar below the picture", async () => {
  const screenshot = await createScreenshot([PICTURE, { x: 0, y: 740, width: 400, height: 60 }]);

  expect(findPictureRegion(screenshot)).toEqual(PICTURE);
});

test("returns null for a plain area on one side only", async () => {
  const image = await createScreenshot([{ x: 0, y: 200, width: 400, height: 600 }]);

  expect(findPictureRegion(image)).toBeNull();
});

test("returns null for a thumbnail", async () => {
  const screenshot = await createScreenshot([{ ...PICTURE, width: 200 }]);

  expect(findPictureRegion(screenshot)).toBeNull();
});

test("returns null for an image without a border", async () => {
  const image = await decodeTestImage(createPixels(SCREEN_SIZE, (x, y) => [0, (x + y) / 5, 0]));

  expect(findPictureRegion(image)).toBeNull();
});
