import { createHash } from "node:crypto";
import { writeFile } from "./mockNativeModules";
import { CancelledError } from "../../analysis/errors";
import { createNativeFileService } from "../files/fileService";

const FILE_URI = "file:///mock/cache/input";
const LARGE_CONTENT = new Uint8Array(40 * 1024 * 1024).fill(7);

function openFile(content, signal = new AbortController().signal) {
  return createNativeFileService().openFile(writeFile(FILE_URI, content).uri, signal);
}

function computeHexDigest(algorithm, content) {
  return createHash(algorithm).update(content).digest("hex");
}

test.each([
  ["inside the file", 2, 3, "cde"],
  ["that crosses the end", 4, 2 ** 40, "ef"],
  ["beyond the end", 2 ** 60, 4, ""],
])("reads a range %s", async (_, offset, length, expected) => {
  const { source } = await openFile("abcdef");

  const bytes = await source.readRange(offset, length);

  expect(Buffer.from(bytes).toString()).toBe(expected);
});

test("rejects a deleted file", async () => {
  const opening = createNativeFileService().openFile(FILE_URI, new AbortController().signal);

  await expect(opening).rejects.toThrow("does not exist");
});

test.each([
  ["an empty", ""],
  ["a small", "abc"],
  ["a large", LARGE_CONTENT],
])("computes the SHA-256 of %s file", async (_, content) => {
  const file = await openFile(content);

  expect(await file.computeSha256(() => {})).toBe(computeHexDigest("sha256", content));
});

test("reports progress after each chunk of a large file", async () => {
  const file = await openFile(LARGE_CONTENT);
  const fractions = [];

  await file.computeSha256((fraction) => fractions.push(fraction));

  expect(fractions).toEqual([0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 1]);
});

test("stops hashing at the next chunk after an abort", async () => {
  const controller = new AbortController();
  const file = await openFile(LARGE_CONTENT, controller.signal);
  const abortOnProgress = jest.fn(() => controller.abort());

  await expect(file.computeSha256(abortOnProgress)).rejects.toThrow(CancelledError);

  expect(abortOnProgress).toHaveBeenCalledTimes(1);
});

test("hashes ranges and literal bytes in order", async () => {
  const { hasher } = await openFile("abcdef");
  const segments = [{ offset: 4, length: 2 }, Buffer.from("-"), { offset: 0, length: 1 }];

  const digest = await hasher.hashSegments("SHA-384", segments);

  expect(Buffer.from(digest).toString("hex")).toBe(computeHexDigest("sha384", "ef-a"));
});

test("hashes a range only up to the end of the file", async () => {
  const { hasher } = await openFile("abcdef");

  const digest = await hasher.hashSegments("SHA-256", [{ offset: 3, length: 2 ** 50 }]);

  expect(Buffer.from(digest).toString("hex")).toBe(computeHexDigest("sha256", "def"));
});
