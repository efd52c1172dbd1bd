import { readFileSync } from "node:fs";

function readPackageFile(path) {
  return readFileSync(require.resolve(`expo-video-thumbnails/${path}`), "utf8");
}

const KOTLIN_SOURCE = readPackageFile(
  "android/src/main/java/expo/modules/videothumbnails/VideoThumbnailsModule.kt",
);

test("Android decodes the requested frame, not the nearest keyframe", () => {
  expect(new Set(KOTLIN_SOURCE.match(/OPTION_\w+/g))).toEqual(new Set(["OPTION_CLOSEST"]));
});

test("Android decodes 8 bits a channel", () => {
  expect(KOTLIN_SOURCE).toContain("Bitmap.Config.ARGB_8888");
});

test("Android can write a lossless frame", () => {
  expect(KOTLIN_SOURCE).toContain("CompressFormat.PNG");
});

test("iOS can write a lossless frame", () => {
  expect(readPackageFile("ios/VideoThumbnailsModule.swift")).toContain("pngData()");
});
