import { analyzeBytes } from "../../../test/analyzeBytes";
import { buildJpeg } from "../../../test/builders/buildJpeg";
import { buildPng } from "../../../test/builders/buildPng";
import { buildWav } from "../../../test/builders/buildWav";
import { joinBytes } from "../../../test/builders/joinBytes";
import { CancelledError } from "../errors";
import { MAX_FILE_BYTES, MAX_STORED_VALUE_LENGTH } from "../limits";

test.each(["", "This text file was renamed."])("rejects the content %p", async (content) => {
  await expect(analyzeBytes(joinBytes(content))).rejects.toMatchObject({
    rejectionCause: "unreadable",
  });
});

test("rejects an oversized file without reading it", async () => {
  const source = { size: MAX_FILE_BYTES + 1, readRange: jest.fn() };

  const analysis = analyzeBytes(buildJpeg(), { source });

  await expect(analysis).rejects.toMatchObject({ rejectionCause: "too_large" });
  expect(source.readRange).not.toHaveBeenCalled();
});

test("describes the file between the metadata and credentials stages", async () => {
  const events = [];

  await analyzeBytes(buildJpeg(), {
    onStageStart: (stage) => events.push(stage),
    onFileDescribed: ({ mimeType }) => events.push(mimeType),
  });

  expect(events).toEqual(["metadata", "image/jpeg", "credentials"]);
});

test("runs the pixel stage when the request has a pixel platform", async () => {
  const onStageStart = jest.fn();

  await analyzeBytes(buildWav(), { pixelPlatform: {}, onStageStart });

  expect(onStageStart).toHaveBeenLastCalledWith("pixels");
});

test("reports the coverage of the pixel stage", async () => {
  const { coverage } = await analyzeBytes(buildWav(), { pixelPlatform: {} });

  expect(coverage.pixels.status).toBe("no_images");
});

test.each(["metadata", "credentials"])(
  "rejects after an abort in the %s stage",
  async (abortStage) => {
    const controller = new AbortController();

    const analysis = analyzeBytes(buildJpeg(), {
      signal: controller.signal,
      onStageStart: (stage) => stage === abortStage && controller.abort(),
    });

    await expect(analysis).rejects.toThrow(CancelledError);
  },
);

test("does not read the media data of a large file", async () => {
  const { bytesRead } = await analyzeBytes(buildWav({ samples: new Uint8Array(10_000_000) }));

  expect(bytesRead).toBeLessThan(100_000);
});

test("truncates a long value without splitting an emoji", async () => {
  const parameters = `${"🦊".repeat(MAX_STORED_VALUE_LENGTH)}\nSteps: 20, Sampler: Euler a`;

  const { evidence } = await analyzeBytes(buildPng({ text: { parameters } }));

  const value = `${"🦊".repeat(MAX_STORED_VALUE_LENGTH / 2 - 1)}…`;
  expect(evidence[0]).toMatchObject({ value, isTruncated: true });
});
