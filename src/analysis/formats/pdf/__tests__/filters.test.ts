import { joinBytes } from "../../../../../test/builders/joinBytes";
import { createCancellationCheck } from "../../../cancellation";
import { decodeAscii85 } from "../streams/decodeAscii85";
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
