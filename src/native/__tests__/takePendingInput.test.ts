import { getPendingResultAsync } from "expo-image-picker";
import { Platform } from "react-native";
import { mockFileAccess, receiveShare, writeFile } from "./fakePhone";
import { createNativeInputService } from "../inputs/inputService";

jest.mock("expo-image-picker");

const SHARE_ROOT_URI = Platform.select({ ios: "file:///mock/group", android: "content://chat" });
const { takePendingInput } = createNativeInputService();

function createFilePayload(name) {
  return { shareType: "image", value: writeFile(`${SHARE_ROOT_URI}/${name}`).uri };
}

test("returns null if nothing is pending", async () => {
  expect(await takePendingInput()).toBeNull();
});

test("returns a shared file", async () => {
  receiveShare(createFilePayload("viral.jpg"));

  const { file } = await takePendingInput();

  expect(file).toMatchObject({ name: "viral.jpg", source: "files", isReencoded: false });
});

test("marks a bitmap that the iOS share extension encoded", async () => {
  receiveShare(createFilePayload("0A1B2C3D-4E5F-4A6B-8C7D-9E0F1A2B3C4D.png"));

  expect((await takePendingInput()).file.isReencoded).toBe(Platform.OS === "ios");
});

test("returns a share to only one of two concurrent calls", async () => {
  receiveShare(createFilePayload("viral.jpg"));

  const results = await Promise.all([takePendingInput(), takePendingInput()]);

  expect(results).toMatchObject([{ status: "selected" }, null]);
});

test("ignores the caption that accompanies a file", async () => {
  receiveShare({ shareType: "text", value: "Is this real?" }, createFilePayload("viral.jpg"));

  expect((await takePendingInput()).file.name).toBe("viral.jpg");
});

test("reports a shared link without opening it", async () => {
  receiveShare({ shareType: "url", value: "https://example.com/viral.jpg" });

  expect(await takePendingInput()).toEqual({ status: "link_shared" });
  expect(mockFileAccess.copyFile).not.toHaveBeenCalled();
});

test("reports a share that cannot be copied only once", async () => {
  receiveShare({ shareType: "image", value: `${SHARE_ROOT_URI}/vanished.jpg` });

  await expect(takePendingInput()).rejects.toThrow("does not exist");

  expect(await takePendingInput()).toBeNull();
});

test("keeps a share that arrives while another is being copied", async () => {
  const copyFile = mockFileAccess.copyFile.getMockImplementation();
  mockFileAccess.copyFile.mockImplementationOnce((...parameters) => {
    receiveShare(createFilePayload("second.jpg"));
    return copyFile(...parameters);
  });
  receiveShare(createFilePayload("first.jpg"));

  const results = [await takePendingInput(), await takePendingInput()];

  expect(results.map(({ file }) => file.name)).toEqual(["first.jpg", "second.jpg"]);
});

test("recovers the picker's result after the activity was destroyed", async () => {
  const { uri } = writeFile("file:///mock/cache/ImagePicker/1.jpeg");
  getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri, fileName: "IMG_1.jpg" }] });

  const { file } = await takePendingInput();

  expect(file).toMatchObject({ name: "IMG_1.jpg", source: "photos" });
});
