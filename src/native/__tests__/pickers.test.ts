import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { Platform } from "react-native";
import { mockFileAccess, writeFile } from "./mockNativeModules";
import { createNativeInputService } from "../inputs/inputService";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");

const CANCELLED_RESULT = { canceled: true, assets: null };
const OPTIONS = { isMultiple: true };
const inputs = createNativeInputService();

beforeEach(() => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);
  getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);
});

describe("pickPhotos", () => {
  test("returns the chosen photo", async () => {
    const { uri } = writeFile("file:///mock/cache/ImagePicker/1.jpeg", "abc");
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri, fileName: "IMG_1.HEIC" }] });

    const file = await (await inputs.pickPhotos(OPTIONS)).files[0].importFile();

    expect(file).toMatchObject({ name: "IMG_1.HEIC", sizeBytes: 3, source: "photos" });
  });

  test("passes the options that keep the original bytes", async () => {
    await inputs.pickPhotos(OPTIONS);

    expect(launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({
      quality: 1,
      allowsEditing: false,
      preferredAssetRepresentationMode: "current",
      videoExportPreset: 0,
    });
  });

  test("reports a closed picker", async () => {
    expect(await inputs.pickPhotos(OPTIONS)).toEqual({ status: "cancelled" });
  });

  test("sets no limit on Android, where the library would drop the excess silently", async () => {
    await inputs.pickPhotos(OPTIONS);

    expect(launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({
      allowsMultipleSelection: true,
      selectionLimit: Platform.select({ ios: 100, android: 0 }),
    });
  });

  test("asks for photo access on iOS only", async () => {
    await inputs.pickPhotos(OPTIONS);

    const expectedCount = Platform.select({ ios: 1, android: 0 });
    expect(requestMediaLibraryPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
  });

  test("reports denied access on iOS, and opens the picker regardless on Android", async () => {
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

    const { status } = await inputs.pickPhotos(OPTIONS);

    expect(status).toBe(Platform.select({ ios: "photo_access_denied", android: "cancelled" }));
  });
});

describe("pickFiles", () => {
  test("measures a document whose provider reports no size", async () => {
    const { uri } = writeFile("content://documents/17", "abcd");
    getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: "song.mp3", size: null }] });

    const file = await (await inputs.pickFiles(OPTIONS)).files[0].importFile();

    expect(file).toMatchObject({ name: "song.mp3", sizeBytes: 4, source: "files" });
  });

  test("copies none of several documents before its import", async () => {
    const assets = ["a.mp3", "b.pdf"].map((name) => ({ uri: `content://documents/${name}`, name }));
    getDocumentAsync.mockResolvedValue({ assets });

    const { files } = await inputs.pickFiles(OPTIONS);

    expect(files).toMatchObject(assets);
    expect(mockFileAccess.copyFile).not.toHaveBeenCalled();
  });

  test("offers files of every type", async () => {
    await inputs.pickFiles(OPTIONS);

    expect(getDocumentAsync.mock.calls[0][0].type).toBe("*/*");
  });

  test("reports a closed picker", async () => {
    expect(await inputs.pickFiles(OPTIONS)).toEqual({ status: "cancelled" });
  });
});
