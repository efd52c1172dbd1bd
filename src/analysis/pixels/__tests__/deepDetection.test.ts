import { nodeSkiaDecoder } from "../../../../dev/node/nodeSkiaDecoder";
import { analyzeBytes } from "../../../../test/analyzeBytes";
import { buildPdf, buildPdfImage } from "../../../../test/builders/buildPdf";
import { buildPng, buildPngChunk } from "../../../../test/builders/buildPng";
import { buildUpsampledJpeg } from "../../../../test/builders/buildUpsampledJpeg";
import { runModel } from "../../../../test/pixels/createDetectorContext";
import { createEncoder } from "../../../../test/pixels/createEncoder";
import { createScenePixels } from "../../../../test/pixels/createScenePixels";
import { convertToBits, embedDwtDctPayload } from "../../../../test/pixels/embedPayloads";
import { createPixelPlatform } from "../../../imaging/createPixelPlatform";

const WATERMARKED_PIXELS = embedDwtDctPayload(
  createScenePixels({ width: 320, height: 256 }),
  convertToBits(Buffer.from("StableDiffusionV1")),
);

function runDeepDetection(bytes) {
  const file = { readBytes: async () => bytes };
  return analyzeBytes(bytes, {
    pixelPlatform: createPixelPlatform(file, nodeSkiaDecoder, runModel),
  });
}

test("frequency artefacts in a stripped JPEG are an indication and give Suspicious", async () => {
  const { verdict, evidence } = await runDeepDetection(await buildUpsampledJpeg());

  expect(evidence.find((item) => item.finding === "spectrum_peaks")).toMatchObject({
    kind: "indication",
  });
  expect(verdict).toBe("suspicious");
});

test("a watermark in a stripped PNG gives Likely AI", async () => {
  const analysis = await runDeepDetection(await createEncoder(WATERMARKED_PIXELS).png().toBuffer());

  expect(analysis).toMatchObject({ verdict: "likely_ai", reasonKey: "invisible_watermark" });
});

test("a watermark in a PDF's image is reported with its page", async () => {
  const encoder = createEncoder(WATERMARKED_PIXELS);
  const jpeg = await encoder.jpeg({ quality: 95, chromaSubsampling: "4:4:4" }).toBuffer();
  const image = buildPdfImage(jpeg, "/Filter /DCTDecode /Width 320 /Height 256");

  const { evidence } = await runDeepDetection(buildPdf({ pages: [{}, { images: [image] }] }));

  expect(evidence).toMatchObject([{ detectorName: "Stable Diffusion", pageNumber: 2 }]);
});

test("the smallest image that is analysed has a spectrum", async () => {
  const png = await createEncoder(createScenePixels({ width: 128, height: 128 }))
    .png()
    .toBuffer();

  const { coverage, spectrum } = await runDeepDetection(png);

  expect(coverage.pixels.status).toBe("completed");
  expect(spectrum.magnitudes).toHaveLength(spectrum.size ** 2);
});

test("corrupt pixel data is a failure, not a result without findings", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const png = buildPng({ width: 600, height: 400, chunks: [buildPngChunk("IDAT", "corrupt")] });

  const { coverage } = await runDeepDetection(png);

  expect(coverage.pixels.status).toBe("failed");
});
