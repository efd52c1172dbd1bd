import { File } from "expo-file-system";
import { getThumbnailAsync } from "expo-video-thumbnails";
import { listCachedFileUris, mockFileAccess, writeFile } from "./fakePhone";
import { createNativeThumbnailService } from "../thumbnailService";

jest.mock("expo-video-thumbnails", () => ({ getThumbnailAsync: jest.fn() }));

const VIDEO_URI = "file:///mock/inputs/clip.mp4";
const thumbnails = createNativeThumbnailService();

async function saveThumbnail(thumbnailPath) {
  const photo = writeFile("file:///mock/inputs/photo.jpeg", "photo");
  await thumbnails.saveThumbnail(await thumbnails.createImagePreview(photo.uri), thumbnailPath);
}

beforeEach(() => {
  getThumbnailAsync.mockImplementation(async () =>
    writeFile("file:///mock/cache/VideoThumbnails/1.jpg", "frame"),
  );
});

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

test("requests a video frame in whole milliseconds", async () => {
  await thumbnails.createVideoPreview(VIDEO_URI, 1 / 3);

  expect(getThumbnailAsync).toHaveBeenCalledWith(VIDEO_URI, { time: 333, quality: 1 });
});

test("deletes the video frame after it made the preview", async () => {
  const previewUri = await thumbnails.createVideoPreview(VIDEO_URI, 0);

  expect(listCachedFileUris()).toEqual([previewUri]);
});

test("deletes the video frame if the preview fails", async () => {
  mockFileAccess.writePreview.mockRejectedValueOnce(new Error("ENOSPC"));

  await expect(thumbnails.createVideoPreview(VIDEO_URI, 0)).rejects.toThrow("ENOSPC");

  expect(listCachedFileUris()).toEqual([]);
});
