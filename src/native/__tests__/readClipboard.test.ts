import { getImageAsync, hasImageAsync } from "expo-clipboard";
import { File } from "expo-file-system";
import { mockFileAccess, writeFile } from "./mockNativeModules";
import { readClipboard } from "../inputs/readClipboard";

jest.mock("expo-clipboard", () => ({ getImageAsync: jest.fn(), hasImageAsync: jest.fn() }));

beforeEach(() => {
  hasImageAsync.mockResolvedValue(true);
  getImageAsync.mockResolvedValue({ data: `data:image/png;base64,${btoa("bitmap")}` });
});

test("prefers the original file to the bitmap", async () => {
  const { uri } = writeFile("content://clipboard/photo.jpg", "original");
  mockFileAccess.readClipboardFile.mockResolvedValueOnce({ status: "file", uri, name: "" });

  const file = await (await readClipboard()).files[0].importFile();

  expect(file).toMatchObject({ source: "clipboard", isReencoded: false });
  expect(new File(file.uri).textSync()).toBe("original");
});

test("returns a plain bitmap as re-encoded", async () => {
  const file = await (await readClipboard()).files[0].importFile();

  expect(file).toMatchObject({ name: "", source: "clipboard", isReencoded: true });
  expect(new File(file.uri).textSync()).toBe("bitmap");
});

test("reports an empty clipboard", async () => {
  hasImageAsync.mockResolvedValue(false);

  expect(await readClipboard()).toEqual({ status: "clipboard_empty" });
});

test("shows no second prompt after the user refuses to paste a file", async () => {
  mockFileAccess.readClipboardFile.mockResolvedValueOnce({ status: "refused" });

  expect(await readClipboard()).toEqual({ status: "cancelled" });
  expect(getImageAsync).not.toHaveBeenCalled();
});

test("treats a refusal to paste a bitmap as a cancellation", async () => {
  getImageAsync.mockResolvedValue(null);

  expect(await readClipboard()).toEqual({ status: "cancelled" });
});
