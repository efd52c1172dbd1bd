/**
 * @jest-environment @shopify/react-native-skia/jestEnv.js
 * @jest-environment-options {"customExportConditions": ["require", "react-native"]}
 */
import { File } from "expo-file-system";

import { nativeSkiaDecoder } from "../pixels/nativeSkiaDecoder";
import { listCachedFileUris, writeFile } from "./mockNativeModules";
import { createNativeThumbnailService } from "../thumbnailService";

const thumbnails = createNativeThumbnailService();

async function saveThumbnail(thumbnailPath) {
  const photo = writeFile("file:///mock/inputs/photo.jpeg", "photo");
  await thumbnails.saveThumbnail(await thumbnails.createImagePreview(photo.uri), thumbnailPath);
}

test("stores the preview, and not the original, as the thumbnail", async () => {
  await saveThumbnail("1.jpg");

  expect(new File(thumbnails.getThumbnailUri("1.jpg")).textSync()).toBe("preview of photo");
});

test("lists no thumbnail before the first is saved", async () => {
  expect(await thumbnails.listThumbnailPaths()).toEqual([]);
});

test("deletes the named thumbnails and skips a missing one", async () => {
  await saveThumbnail("1.jpg");
  await saveThumbnail("2.jpg");

  await thumbnails.deleteThumbnails(["missing.jpg", "1.jpg"]);

  expect(await thumbnails.listThumbnailPaths()).toEqual(["2.jpg"]);
});

describe("from a transparent pixel", () => {
  const pixels = { width: 1, height: 1, data: new Uint8Array(4) };

  test("writePreview writes a temporary JPEG", async () => {
    const previewUri = await thumbnails.writePreview(pixels);

    expect(listCachedFileUris()).toEqual([previewUri]);
    expect([...new File(previewUri).bytesSync().subarray(0, 2)]).toEqual([0xff, 0xd8]);
  });

  test("encodeDataUri encodes a grey pixel", async () => {
    const [, base64] = (await thumbnails.encodeDataUri(pixels)).split(",");

    const image = await nativeSkiaDecoder.decodeBytes(Buffer.from(base64, "base64"));

    expect([...image.readRegion({ x: 0, y: 0, ...pixels }).data]).toEqual([128, 128, 128, 255]);
  });
});
