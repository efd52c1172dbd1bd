import { deflateSync } from "node:zlib";

import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildJpeg } from "../../../../../test/builders/buildJpeg";
import { buildPdf, buildPdfImage } from "../../../../../test/builders/buildPdf";
import { joinBytes } from "../../../../../test/builders/joinBytes";
import { parseMedia } from "../../../../../test/parseMedia";
import { CancelledError, FormatError } from "../../../errors";

function buildFlatePdf(samples: number[], entries: string) {
  const image = buildPdfImage(
    deflateSync(joinBytes(samples)),
    `/Filter /FlateDecode /Width 2 /Height 1 ${entries}`,
  );
  return buildPdf({ pages: [{ images: [image] }] });
}

async function readImageData(pdf: Uint8Array) {
  return (await parseMedia(pdf)).document?.images[0]?.readImageData?.();
}

test("returns the bytes of a JPEG image", async () => {
  const jpeg = buildJpeg();

  const imageData = await readImageData(buildPdf({ pages: [{ images: [jpeg] }] }));

  expect(imageData).toEqual({ encoding: "jpeg", bytes: jpeg });
});

const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];
const RED = [255, 0, 0];
const BLUE = [0, 0, 255];
const RED_AND_BLUE = "[/Indexed /DeviceRGB 1 <ff00000000ff>]";

test.each([
  ["/ColorSpace /DeviceRGB", [1, 2, 3, 4, 5, 6], [1, 2, 3], [4, 5, 6]],
  ["/ColorSpace /DeviceGray", [1, 2], [1, 1, 1], [2, 2, 2]],
  ["/ColorSpace /DeviceCMYK", [0, 255, 255, 0, 0, 0, 0, 255], RED, BLACK],
  ["/ColorSpace [/Separation /Black /DeviceGray << >>]", [0, 255], WHITE, BLACK],
  [
    "/ColorSpace [/Lab << /Range [-128 127 -128 127] >>]",
    [255, 128, 128, 0, 128, 128],
    WHITE,
    BLACK,
  ],
  [`/ColorSpace ${RED_AND_BLUE}`, [1, 0], BLUE, RED],
  [`/ColorSpace ${RED_AND_BLUE} /BitsPerComponent 4`, [0x01], RED, BLUE],
  [`/ColorSpace ${RED_AND_BLUE} /BitsPerComponent 1 /Decode [1 0]`, [0x40], BLUE, RED],
  ["/ColorSpace [/Indexed /DeviceCMYK 1 <00ffff00000000ff>]", [0, 1], RED, BLACK],
  ["/BitsPerComponent 1", [0x80], WHITE, BLACK],
  ["/BitsPerComponent 2", [0x70], [85, 85, 85], WHITE],
  ["/BitsPerComponent 16", [0xff, 0xff, 0x00, 0x7f], WHITE, BLACK],
  ["/ColorSpace /DeviceRGB /BitsPerComponent 4", [0xf0, 0x00, 0x0f], RED, BLUE],
  ["/ColorSpace /DeviceRGB /Decode [1 0 0 1 0 1]", [0, 0, 0, 255, 0, 255], RED, BLUE],
  ["/ImageMask true", [0x40], BLACK, WHITE],
])("converts an image with %s to RGBA", async (entries, samples, firstColor, secondColor) => {
  const imageData = await readImageData(buildFlatePdf(samples, entries));

  const data = joinBytes(firstColor, [255], secondColor, [255]);
  expect(imageData.image).toEqual({ width: 2, height: 1, data });
});

test("starts each row at a byte", async () => {
  const pdf = buildFlatePdf([0x7f, 0x80], "/Width 1 /Height 2 /BitsPerComponent 1");

  expect((await readImageData(pdf)).image.data).toEqual(joinBytes(BLACK, [255], WHITE, [255]));
});

test("applies chained filters in order", async () => {
  const entries = "/Filter [/FlateDecode /ASCIIHexDecode /RunLengthDecode]";

  const imageData = await readImageData(buildFlatePdf("ff 09 80>", entries));

  expect(imageData.image.data).toEqual(Uint8Array.of(9, 9, 9, 255, 9, 9, 9, 255));
});

test.each([
  ["/Filter /JPXDecode", "JPEG 2000"],
  ["/Filter [/FlateDecode /JBIG2Decode]", "JBIG2"],
  ["/Filter /DCTDecode /ColorSpace /DeviceCMYK", "CMYK JPEG"],
  ["/ColorSpace [/DeviceN [/Gold /Black] /DeviceCMYK << >>]", "DeviceN"],
  ["/Height 99999999", "2 × 99999999, 8 bit"],
])("names what prevents decoding an image with %s", async (entries, unsupportedEncoding) => {
  const { document } = await parseMedia(buildFlatePdf([1, 2], entries));

  expect(document.images[0]).toMatchObject({ unsupportedEncoding });
});

test("rejects an image with too few samples", async () => {
  await expect(readImageData(buildFlatePdf([1], ""))).rejects.toThrow(FormatError);
});

test("stops decoding after an abort", async () => {
  const controller = new AbortController();
  const { document } = await parseMedia(buildFlatePdf([1, 2], ""), controller.signal);

  controller.abort();

  await expect(document.images[0].readImageData()).rejects.toThrow(CancelledError);
});

test("throws only input errors for corrupt data", async () => {
  const pdf = buildFlatePdf([4, 1, 2], "/DecodeParms << /Predictor 15 /Columns 2 >>");

  await assertThrowsOnlyInputErrors(pdf, readImageData);
});
