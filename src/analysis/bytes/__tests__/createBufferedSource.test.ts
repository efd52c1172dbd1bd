import { createCancellationCheck } from "../../cancellation";
import { CancelledError } from "../../errors";
import { createMemorySource } from "../ByteSource";
import { createBufferedSource } from "../createBufferedSource";

const FILE = Uint8Array.from({ length: 200_000 }, (_, index) => index % 251);

function createSources(signal?: AbortSignal) {
  const file = createMemorySource(FILE);
  const readFileRange = jest.spyOn(file, "readRange");
  return { readFileRange, source: createBufferedSource(file, createCancellationCheck(signal)) };
}

test("serves nearby reads from one read of the file", async () => {
  const { source, readFileRange } = createSources();

  await source.readRange(0, 8);
  const bytes = await source.readRange(1000, 8);

  expect(bytes).toEqual(FILE.slice(1000, 1008));
  expect(readFileRange).toHaveBeenCalledTimes(1);
});

test("keeps an earlier buffer after a seek", async () => {
  const { source, readFileRange } = createSources();

  await source.readRange(0, 8);
  await source.readRange(100_000, 8);
  await source.readRange(8, 8);

  expect(readFileRange).toHaveBeenCalledTimes(2);
});

test("returns all of a range that crosses the end of a buffer", async () => {
  const { source } = createSources();
  await source.readRange(0, 8);
  const offset = source.bytesRead - 4;

  expect(await source.readRange(offset, 8)).toEqual(FILE.slice(offset, offset + 8));
});

test("returns only the bytes before the end of the file", async () => {
  const { source } = createSources();

  expect(await source.readRange(FILE.length - 3, 8)).toHaveLength(3);
});

test("counts no read-ahead past the end of the file in bytesRead", async () => {
  const { source } = createSources();

  await source.readRange(FILE.length - 3, 8);

  expect(source.bytesRead).toBe(3);
});

test("rejects a read after an abort", async () => {
  const { source } = createSources(AbortSignal.abort());

  await expect(source.readRange(0, 8)).rejects.toThrow(CancelledError);
});
