import { readFileSync } from "node:fs";
import { File } from "expo-file-system";
import { getPendingResultAsync } from "expo-image-picker";
import { Platform } from "react-native";
import { mockFileAccess, receiveShare, writeFile } from "./mockNativeModules";
import { buildMp3 } from "../../../test/builders/buildMp3";
import { createNativeFileService } from "../files/fileService";
import { createNativeInputService } from "../inputs/inputService";

jest.mock("expo-image-picker");

const SHARE_ROOT_URI = Platform.select({ ios: "file:///mock/group", android: "content://chat" });
const UUID = "0A1B2C3D-4E5F-4A6B-8C7D-9E0F1A2B3C4D";
const { takePendingInput } = createNativeInputService();

function createFilePayload(name) {
  return { shareType: "image", value: writeFile(`${SHARE_ROOT_URI}/${name}`).uri };
}

async function importPendingFile() {
  const { files } = await takePendingInput();
  return files[0].importFile();
}

test("returns null if nothing is pending", async () => {
  expect(await takePendingInput()).toBeNull();
});

test("returns a shared file", async () => {
  receiveShare(createFilePayload("viral.jpg"));

  const file = await importPendingFile();

  expect(file).toMatchObject({ name: "viral.jpg", source: "files", isReencoded: false });
});

test("marks a bitmap that the patched iOS share extension encoded", async () => {
  const { version } = jest.requireActual("expo-sharing/package.json");
  const patch = readFileSync(`patches/expo-sharing+${version}.patch`, "utf8");
  const [, bitmapSuffix] = patch.match(/^\+ +let fileName = UUID\(\)\.uuidString \+ "(.+)"$/m);
  receiveShare(createFilePayload(UUID + bitmapSuffix));

  expect((await importPendingFile()).isReencoded).toBe(Platform.OS === "ios");
});

test("does not mark an original PNG that the iOS share extension received as data", async () => {
  receiveShare(createFilePayload(`${UUID}.png`));

  expect((await importPendingFile()).isReencoded).toBe(false);
});

test("names each of several shared files", async () => {
  receiveShare(createFilePayload("first.jpg"), createFilePayload("second.jpg"));

  const { files } = await takePendingInput();

  expect(files.map((file) => file.name)).toEqual(["first.jpg", "second.jpg"]);
});

test("copies several files before iOS clears the share, and lazily on Android", async () => {
  receiveShare(createFilePayload("first.jpg"), createFilePayload("second.jpg"));

  await takePendingInput();

  expect(mockFileAccess.copyFile).toHaveBeenCalledTimes(Platform.select({ ios: 2, android: 0 }));
});

test("copies nothing of a share that exceeds the limit", async () => {
  receiveShare(...Array.from({ length: 101 }, (_, index) => createFilePayload(`${index}.jpg`)));

  expect((await takePendingInput()).files).toHaveLength(101);
  expect(mockFileAccess.copyFile).not.toHaveBeenCalled();
});

test("returns a share to only one of two concurrent calls", async () => {
  receiveShare(createFilePayload("viral.jpg"));

  const results = await Promise.all([takePendingInput(), takePendingInput()]);

  expect(results).toMatchObject([{ status: "selected" }, null]);
});

test("ignores the caption that accompanies a file", async () => {
  receiveShare({ shareType: "text", value: "Is this real?" }, createFilePayload("viral.jpg"));

  expect((await importPendingFile()).name).toBe("viral.jpg");
});

test("reports a shared link without opening it", async () => {
  receiveShare({ shareType: "url", value: "https://example.com/viral.jpg" });

  expect(await takePendingInput()).toEqual({ status: "link_shared" });
  expect(mockFileAccess.copyFile).not.toHaveBeenCalled();
});

test("a file that cannot be copied does not affect the others", async () => {
  const missingPayload = { shareType: "image", value: `${SHARE_ROOT_URI}/missing.jpg` };
  receiveShare(missingPayload, createFilePayload("viral.jpg"));

  const { files } = await takePendingInput();

  await expect(files[0].importFile()).rejects.toThrow("does not exist");
  await expect(files[1].importFile()).resolves.toMatchObject({ name: "viral.jpg" });
});

test("keeps a share that arrives while another is being copied", async () => {
  const copyFile = mockFileAccess.copyFile.getMockImplementation();
  mockFileAccess.copyFile.mockImplementationOnce((...parameters) => {
    receiveShare(createFilePayload("second.jpg"));
    return copyFile(...parameters);
  });
  receiveShare(createFilePayload("first.jpg"));

  const results = [await takePendingInput(), await takePendingInput()];

  expect(results.map(({ files }) => files[0].name)).toEqual(["first.jpg", "second.jpg"]);
});

test("recovers the picker's result after the activity was destroyed", async () => {
  const { uri } = writeFile("file:///mock/cache/ImagePicker/1.jpeg");
  getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri, fileName: "IMG_1.jpg" }] });

  const file = await importPendingFile();

  expect(file).toMatchObject({ name: "IMG_1.jpg", source: "photos" });
});

test("a recovered picker result is not deleted as an orphaned file", async () => {
  const { uri } = writeFile("file:///mock/cache/ImagePicker/1.jpeg", "abc");
  getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri }] });
  const fileService = createNativeFileService();
  const { files } = await takePendingInput();

  await fileService.deleteOrphanedFiles();

  expect(new File((await files[0].importFile()).uri).textSync()).toBe("abc");
});

test("gives audio without magic bytes the extension of its format", async () => {
  receiveShare({ shareType: "audio", value: writeFile(`${SHARE_ROOT_URI}/17`, buildMp3()).uri });

  expect((await importPendingFile()).uri).toMatch(/\.mp3$/);
});
