import { File } from "expo-file-system";
import { listCachedFileUris, mockFileAccess, writeFile } from "./mockNativeModules";
import { copyInputFile } from "../inputs/copyInputFile";

jest.mock("../../analysis/limits", () => ({ MAX_FILE_BYTES: 16 }));

const PICKER_COPY_URI = "file:///mock/cache/ImagePicker/1.jpeg";
const USER_FILE_URI = "content://documents/report.pdf";

function copyFile(uri, name = "") {
  return copyInputFile({ uri, name, source: "files", isReencoded: false });
}

describe.each([
  ["a picker's copy", PICKER_COPY_URI],
  ["a user's file", USER_FILE_URI],
])("%s", (_, uri) => {
  test("keeps its bytes", async () => {
    writeFile(uri, "original");

    const file = await copyFile(uri);

    expect(new File(file.uri).textSync()).toBe("original");
  });

  test("leaves one copy in the cache", async () => {
    writeFile(uri);

    const file = await copyFile(uri);

    expect(listCachedFileUris()).toEqual([file.uri]);
  });

  test("is accepted at the size limit", async () => {
    writeFile(uri, "x".repeat(16));

    expect(await copyFile(uri)).toMatchObject({ sizeBytes: 16 });
  });

  test("is refused above the size limit and leaves no copy", async () => {
    writeFile(uri, "x".repeat(17));

    await expect(copyFile(uri)).rejects.toMatchObject({ rejectionCause: "too_large" });
    expect(listCachedFileUris()).toEqual([]);
  });
});

test("does not delete a user's file", async () => {
  const userFile = writeFile(USER_FILE_URI);

  await copyFile(userFile.uri);

  expect(userFile.exists).toBe(true);
});

test("takes the provider's display name if the source gives none", async () => {
  const file = await copyFile(writeFile(USER_FILE_URI).uri);

  expect(file.name).toBe("report.pdf");
});

test("keeps the file's name out of the path", async () => {
  const name = "../../document/SQLite/checks.db";

  const file = await copyFile(writeFile(USER_FILE_URI).uri, name);

  expect(file.name).toBe(name);
  expect(file.uri).toMatch(/^file:\/\/\/mock\/cache\/TemporaryFiles\/[\da-f-]{36}\.\w+$/);
});

test.each([
  ["\0\0\0\x10ftypisom", ".mp4"],
  ["\0\0\0\x10ftypmif1", ".heif"],
  ["\0\0\0\x10ftypmsf1", ".heif"],
  ["caff\0\x01\0\0", ".caf"],
  ["Shopping list", ".bin"],
  ["RIFF\0\0\0\0WAVE", ".wav"],
])("gives content %j the extension %s whatever its name", async (content, expected) => {
  const file = await copyFile(writeFile(PICKER_COPY_URI, content).uri, "photo.jpeg");

  expect(new File(file.uri).extension).toBe(expected);
});

test("deletes the partial copy when the disk is full", async () => {
  mockFileAccess.copyFile.mockImplementationOnce(async (_, destinationUri) => {
    writeFile(destinationUri, "partial");
    throw new Error("ENOSPC");
  });

  await expect(copyFile(USER_FILE_URI)).rejects.toThrow("ENOSPC");

  expect(listCachedFileUris()).toEqual([]);
});
