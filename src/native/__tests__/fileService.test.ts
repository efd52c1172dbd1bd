import { Platform } from "react-native";
import {
  CARD_NAME_PREFIX,
  mockFileAccess,
  mockSharing,
  receiveShare,
  SYSTEM_CACHE_URI,
  writeFile,
} from "./mockNativeModules";
import { createNativeFileService } from "../files/fileService";

const INPUT_COPY_URI = "file:///mock/cache/TemporaryFiles/1.jpeg";

describe.each([
  ["an input copy", INPUT_COPY_URI, false],
  ["a picker copy", "file:///mock/cache/ImagePicker/1.jpeg", false],
  ["the manipulator's output", "file:///mock/cache/ImageManipulator/1.png", false],
  ["a video frame", "file:///mock/cache/VideoThumbnails/1.jpg", false],
  ["a share card", `${SYSTEM_CACHE_URI}/${CARD_NAME_PREFIX}1.png`, false],
  ["a library's file beside the share cards", `${SYSTEM_CACHE_URI}/model.onnx`, true],
  ["a thumbnail", "file:///mock/document/thumbnails/1.jpg", true],
  ["a user's file", "file:///storage/Pictures/ImagePicker/1.jpeg", true],
])("%s", (_, uri, isKept) => {
  const outcome = isKept ? "is kept" : "is deleted";

  test(`${outcome} by deleteTemporaryFile`, async () => {
    const file = writeFile(uri);

    await createNativeFileService().deleteTemporaryFile(uri);

    expect(file.exists).toBe(isKept);
  });

  test(`${outcome} by deleteOrphanedFiles`, async () => {
    const file = writeFile(uri);

    await createNativeFileService().deleteOrphanedFiles();

    expect(file.exists).toBe(isKept);
  });
});

test("deleteTemporaryFile accepts a missing file", async () => {
  const deletion = createNativeFileService().deleteTemporaryFile(INPUT_COPY_URI);

  await expect(deletion).resolves.toBeUndefined();
});

describe("deleteOrphanedFiles", () => {
  test("keeps a file that this process wrote", async () => {
    const files = createNativeFileService();
    const file = writeFile(INPUT_COPY_URI);

    await files.deleteOrphanedFiles();

    expect(file.exists).toBe(true);
  });

  test("deletes the share extension's orphaned copies", async () => {
    await createNativeFileService().deleteOrphanedFiles();

    expect(mockSharing.clearSharedPayloads).toHaveBeenCalled();
  });

  test("keeps a pending share", async () => {
    receiveShare({ shareType: "image", value: "file:///mock/group/photo.jpg" });

    await createNativeFileService().deleteOrphanedFiles();

    expect(mockSharing.getSharedPayloads()).toHaveLength(1);
  });
});

test("excludes Documents from backups on iOS only", async () => {
  await createNativeFileService().excludeStorageFromBackups();

  const expectedCalls = Platform.select({ ios: [["file:///mock/document/"]], android: [] });
  expect(mockFileAccess.excludeFromBackups.mock.calls).toEqual(expectedCalls);
});
