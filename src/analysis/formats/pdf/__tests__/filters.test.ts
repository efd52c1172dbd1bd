import sharp from "sharp";

import { joinBytes } from "../../../../../test/builders/joinBytes";
import { createCancellationCheck } from "../../../cancellation";
import { Budget } from "../../../limits";
import { decodeAscii85, decodeLzw, decodeRunLength } from "../streams/filters";
import { reversePredictor } from "../streams/reversePredictor";

test.each([
  ["whole groups", "9jqo^BlbD-~>", "Man is d"],
  ["a partial last group", "9jqo^Bla~>", "Man is"],
  ["a zero group and white space", "9jq\no^ z~>", "Man \0\0\0\0"],
])("decodes ASCII85 with %s", (_, text, expected) => {
  expect(decodeAscii85(joinBytes(text))).toEqual(joinBytes(expected));
});

test.each([
  ["TIFF", 2, [10, 10, 30, 20]],
  ["PNG None", 15, [0, 10, 20, 0, 30, 50]],
  ["PNG Sub", 15, [1, 10, 10, 1, 30, 20]],
  ["PNG Up", 15, [2, 10, 20, 2, 20, 30]],
  ["PNG Average", 15, [3, 10, 15, 3, 25, 25]],
  ["PNG Paeth", 15, [4, 10, 10, 4, 20, 20]],
])("reverses the %s predictor", async (_, Predictor, bytes) => {
  const parameters = new Map(Object.entries({ Predictor, Columns: 2 }));

  const output = await reversePredictor(joinBytes(bytes), parameters, createCancellationCheck());

  expect(output).toEqual(Uint8Array.of(10, 20, 30, 50));
});

test.each([
  [4, [0x3f, 0x21], [0x32, 0x45]],
  [16, [0x00, 0xff, 0x00, 0x01], [0x00, 0xff, 0x01, 0x00]],
])(
  "reverses the TIFF predictor on samples of %i bits",
  async (BitsPerComponent, bytes, expected) => {
    const Columns = (bytes.length * 8) / BitsPerComponent;
    const parameters = new Map(Object.entries({ Predictor: 2, BitsPerComponent, Columns }));

    const output = await reversePredictor(joinBytes(bytes), parameters, createCancellationCheck());

    expect(output).toEqual(joinBytes(expected));
  },
);

describe("run-length decoding", () => {
  const decodeBytes = (bytes, budget = new Budget()) =>
    decodeRunLength(joinBytes(bytes), budget, createCancellationCheck());

  test("expands literal and repeated runs up to the end marker", async () => {
    expect(await decodeBytes([1, 7, 8, 254, 9, 128, 0, 5])).toEqual(Uint8Array.of(7, 8, 9, 9, 9));
  });

  test("stops at the budget", async () => {
    await expect(decodeBytes([129, 0], new Budget(100))).rejects.toThrow(/exceeds limit 100/);
  });
});

describe("LZW decoding", () => {
  const TIFF_HEADER_SIZE = 8;
  const samples = new Uint8Array(400 * 400).map((_, index) => ((index * index) >> 11) % 23);

  /** TIFF uses the same LZW, and libtiff writes the only strip right after the header. */
  async function decodeSamples(budget) {
    const tiff = await sharp(samples, { raw: { width: 400, height: 400, channels: 1 } })
      .toColourspace("b-w")
      .tiff({ compression: "lzw", predictor: "none", tileHeight: 400 })
      .toBuffer();
    return decodeLzw(tiff.subarray(TIFF_HEADER_SIZE), 1, budget, createCancellationCheck());
  }

  test("restores data that fills the table several times", async () => {
    expect(Buffer.compare(await decodeSamples(new Budget()), samples)).toBe(0);
  });

  test("stops at the budget", async () => {
    await expect(decodeSamples(new Budget(100_000))).rejects.toThrow(/exceeds limit/);
  });
});
