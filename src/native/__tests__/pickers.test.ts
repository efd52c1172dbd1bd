import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { Platform } from "react-native";
import { writeFile } from "./fakePhone";
import { createNativeInputService } from "../inputs/inputService";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");

const CANCELLED_RESULT = { canceled: true, assets: null };
const inputs = createNativeInputService();

beforeEach(() => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);
  getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);
});

describe("pickPhoto", () => {
  test("returns the chosen photo", async () => {
    const { uri } = writeFile("file:///mock/cache/ImagePicker/1.jpeg", "abc");
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri, fileName: "IMG_1.HEIC" }] });

    const { file } = await inputs.pickPhoto();

    expect(file).toMatchObject({ name: "IMG_1.HEIC", sizeBytes: 3, source: "photos" });
  });

  test("passes the options that keep the original bytes", async () => {
    await inputs.pickPhoto();

    expect(launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({
      quality: 1,
      allowsEditing: false,
      preferredAssetRepresentationMode: "current",
      videoExportPreset: 0,
    });
  });

  test("reports a closed picker", async () => {
    expect(await inputs.pickPhoto()).toEqual({ status: "cancelled" });
  });

  test("asks for photo access on iOS only", async () => {
    await inputs.pickPhoto();

    const expectedCount = Platform.select({ ios: 1, android: 0 });
    expect(requestMediaLibraryPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
  });

  test("reports denied access on iOS, and opens the picker regardless on Android", async () => {
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

    const { status } = await inputs.pickPhoto();

    expect(status).toBe(Platform.select({ ios: "photo_access_denied", android: "cancelled" }));
  });
});

describe("pickFile", () => {
  test("measures a document whose provider reports no size", async () => {
    const { uri } = writeFile("content://documents/17", "abcd");
    getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: "song.mp3", size: null }] });

    const { file } = await inputs.pickFile();

    expect(file).toMatchObject({ name: "song.mp3", sizeBytes: 4, source: "files" });
  });

  test("offers files of every type", async () => {
    await inputs.pickFile();

    expect(getDocumentAsync.mock.calls[0][0].type).toBe("*/*");
  });

  test("reports a closed picker", async () => {
    expect(await inputs.pickFile()).toEqual({ status: "cancelled" });
  });
});
