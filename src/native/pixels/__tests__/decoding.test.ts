/**
 * @jest-environment @shopify/react-native-skia/jestEnv.js
 * @jest-environment-options {"customExportConditions": ["require", "react-native"]}
 */
import { File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { getThumbnailAsync } from "expo-video-thumbnails";

import { buildPng, buildPngChunk } from "../../../../test/builders/buildPng";
import { joinBytes, encodeUint32BE } from "../../../../test/builders/joinBytes";
import { listCachedFileUris, mockFileAccess, writeFile } from "../../__tests__/mockNativeModules";
import { createNativePixelService } from "../pixelService";

jest.mock("expo-video-thumbnails", () => ({ getThumbnailAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: "png" },
}));

const INPUT_URI = "file:///mock/inputs/input";
const RGBA = new Uint8Array([10, 20, 30, 255]);
const PNG = buildPng({ width: 1, height: 1, rgba: RGBA });
const FIRST_PIXEL = { x: 0, y: 0, width: 1, height: 1 };

const platform = createNativePixelService().createPixelPlatform(INPUT_URI);
const renderedImage = {
  saveAsync: jest.fn(async () => writeFile("file:///mock/cache/ImageManipulator/1.png", PNG)),
  release: jest.fn(),
};
const manipulatorContext = { renderAsync: async () => renderedImage, release: jest.fn() };

function mockVideoFrame(bytes) {
  getThumbnailAsync.mockResolvedValue(writeFile("file:///mock/cache/VideoThumbnails/1.jpg", bytes));
}

beforeEach(() => {
  ImageManipulator.manipulate.mockReturnValue(manipulatorContext);
});

test("decodes a PNG without a system decoder", async () => {
  writeFile(INPUT_URI, PNG);

  const image = await platform.decodeImage({ format: "png", width: 1, height: 1 });

  expect([...image.readRegion(FIRST_PIXEL).data]).toEqual([...RGBA]);
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});

test("applies the EXIF orientation of a PNG", async () => {
  writeFile(INPUT_URI, buildPng({ width: 2, height: 1, rgba: joinBytes(RGBA, RGBA) }));

  const image = await platform.decodeImage({ format: "png", orientation: 6 });

  expect(image).toMatchObject({ width: 1, height: 2 });
});

test("refuses an image that is far larger than its container declares", async () => {
  const header = buildPngChunk(
    "IHDR",
    encodeUint32BE(10_000),
    encodeUint32BE(10_000),
    [8, 6, 0, 0, 0],
  );
  writeFile(INPUT_URI, joinBytes(PNG.subarray(0, 8), header, buildPngChunk("IDAT")));

  const decoding = platform.decodeImage({ format: "png", width: 1, height: 1 });

  await expect(decoding).rejects.toThrow("10000 × 10000 exceeds");
});

describe.each(["heic", "avif", "tiff"])("decoding %s", (format) => {
  test("converts it losslessly", async () => {
    const image = await platform.decodeImage({ format, width: 1, height: 1 });

    expect([...image.readRegion(FIRST_PIXEL).data]).toEqual([...RGBA]);
    expect(renderedImage.saveAsync).toHaveBeenCalledWith({ format: "png" });
  });

  test("deletes the converted copy", async () => {
    await platform.decodeImage({ format, width: 1, height: 1 });

    expect(listCachedFileUris()).toEqual([]);
  });
});

test("releases the system decoder's bitmaps if saving fails", async () => {
  renderedImage.saveAsync.mockRejectedValueOnce(new Error("ENOSPC"));

  await expect(platform.decodeImage({ format: "heic" })).rejects.toThrow("ENOSPC");

  expect(manipulatorContext.release).toHaveBeenCalled();
  expect(renderedImage.release).toHaveBeenCalled();
});

test("halves a 48-megapixel photo while decoding and deletes the copy", async () => {
  mockFileAccess.writePreview.mockImplementationOnce(async (_, uri) => new File(uri).write(PNG));

  await platform.decodeImage({ format: "jpeg", width: 6000, height: 8000 });

  expect(mockFileAccess.writePreview).toHaveBeenCalledWith(INPUT_URI, expect.any(String), 4000);
  expect(listCachedFileUris()).toEqual([]);
});

test("requests a video frame at full quality and in whole milliseconds", async () => {
  mockVideoFrame(PNG);

  await platform.decodeVideoFrame(1 / 3);

  expect(getThumbnailAsync).toHaveBeenCalledWith(INPUT_URI, { time: 333, quality: 1 });
});

test("reduces a video frame to 1920 pixels on its long side", async () => {
  mockVideoFrame(
    buildPng({ width: 3840, height: 4, rgba: new Uint8Array(3840 * 4 * 4).fill(255) }),
  );

  const frame = await platform.decodeVideoFrame(0);

  expect(frame).toMatchObject({ width: 1920, height: 2 });
});

test("deletes a video frame that cannot be decoded", async () => {
  mockVideoFrame("not an image");

  await expect(platform.decodeVideoFrame(0)).rejects.toThrow("no codec");

  expect(listCachedFileUris()).toEqual([]);
});
