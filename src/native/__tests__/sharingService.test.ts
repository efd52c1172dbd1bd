import { File } from "expo-file-system";
import { Platform, Share } from "react-native";
import { listCachedFileUris, mockSharing } from "./mockNativeModules";
import { createNativeSharingService } from "../sharingService";

const CSV_FILE = { fileName: "checks.csv", mimeType: "text/csv", content: "name,verdict" };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test("shares an image with its type", async () => {
  await createNativeSharingService().shareImage("file:///picture.jpg", "image/jpeg");

  expect(mockSharing.shareAsync).toHaveBeenCalledWith("file:///picture.jpg", {
    mimeType: "image/jpeg",
  });
});

test("shares a message as text", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await createNativeSharingService().shareText("Hello");

  expect(share).toHaveBeenCalledWith({ message: "Hello" });
});

describe("shareFile", () => {
  test("shares the content under its file name", async () => {
    await createNativeSharingService().shareFile(CSV_FILE);

    const file = new File(mockSharing.shareAsync.mock.calls[0][0]);
    expect([file.name, file.textSync()]).toEqual(["checks.csv", "name,verdict"]);
  });

  test("keeps the file after the sheet closes on Android only", async () => {
    await createNativeSharingService().shareFile(CSV_FILE);

    jest.advanceTimersByTime(1000);

    expect(listCachedFileUris()).toHaveLength(Platform.select({ ios: 0, android: 1 }));
  });

  test("deletes the file when sharing fails", async () => {
    mockSharing.shareAsync.mockRejectedValueOnce(new Error("No share sheet"));

    await expect(createNativeSharingService().shareFile(CSV_FILE)).rejects.toThrow();
    jest.runAllTimers();

    expect(listCachedFileUris()).toEqual([]);
  });

  test("keeps a file that is being shared again under the same name", async () => {
    const sharing = createNativeSharingService();
    await sharing.shareFile(CSV_FILE);
    mockSharing.shareAsync.mockReturnValueOnce(new Promise(() => {}));

    sharing.shareFile(CSV_FILE);
    jest.runAllTimers();

    expect(listCachedFileUris()).toHaveLength(1);
  });
});
