import { deflateSync } from "node:zlib";

import { assertSurvivesCorruption } from "../../../../../test/assertSurvivesCorruption";
import { buildJpeg } from "../../../../../test/builders/buildJpeg";
import { buildPdf, buildPdfImage } from "../../../../../test/builders/buildPdf";
import { joinBytes } from "../../../../../test/builders/joinBytes";
import { parseBytes } from "../../../../../test/parseBytes";
import { CancelledError, FormatError } from "../../../errors";

function buildFlatePdf(samples: number[], entries: string) {
  const image = buildPdfImage(
    deflateSync(joinBytes(samples)),
    `/Filter /FlateDecode /Width 2 /Height 1 ${entries}`,
  );
  return buildPdf({ pages: [{ images: [image] }] });
}

async function readImageData(pdf: Uint8Array) {
  return (await parseBytes(pdf)).document?.images[0]?.readImageData?.();
}

test("returns the bytes of a JPEG image", async () => {
  const jpeg = buildJpeg();

  const imageData = await readImageData(buildPdf({ pages: [{ images: [jpeg] }] }));

  expect(imageData).toEqual({ encoding: "jpeg", bytes: jpeg });
});

test.each([
  ["/DeviceRGB", [1, 2, 3, 4, 5, 6], [1, 2, 3, 255, 4, 5, 6, 255]],
  ["/DeviceGray", [1, 2], [1, 1, 1, 255, 2, 2, 2, 255]],
])("converts %s samples to RGBA", async (colorSpace, samples, rgba) => {
  const imageData = await readImageData(buildFlatePdf(samples, `/ColorSpace ${colorSpace}`));

  expect(imageData.image).toEqual({ width: 2, height: 1, data: joinBytes(rgba) });
});

test.each([
  "/ColorSpace /DeviceCMYK",
  "/BitsPerComponent 1",
  "/Filter /JPXDecode",
  "/Height 99999999",
])("offers no data for an image with %s", async (entries) => {
  const { document } = await parseBytes(buildFlatePdf([1, 2], entries));

  expect(document.images[0].readImageData).toBeUndefined();
});

test("rejects an image with too few samples", async () => {
  await expect(readImageData(buildFlatePdf([1], ""))).rejects.toThrow(FormatError);
});

test("stops decoding after an abort", async () => {
  const controller = new AbortController();
  const { document } = await parseBytes(buildFlatePdf([1, 2], ""), controller.signal);

  controller.abort();

  await expect(document.images[0].readImageData()).rejects.toThrow(CancelledError);
});

test("survives corruption", async () => {
  const pdf = buildFlatePdf([4, 1, 2], "/DecodeParms << /Predictor 15 /Columns 2 >>");

  await assertSurvivesCorruption(pdf, readImageData);
});
