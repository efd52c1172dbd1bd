import { brotliCompressSync } from "node:zlib";

import { buildBox } from "../../../../test/builders/buildBox";
import { joinBytes } from "../../../../test/builders/joinBytes";
import { FormatError } from "../../errors";
import { decompressBox } from "../brotli";

const MAX_LENGTH = 1000;

test("stops at the end of the box", async () => {
  const box = buildBox("jumb", "content");
  const stream = brotliCompressSync(joinBytes(box, new Uint8Array(100 * MAX_LENGTH)));

  expect(await decompressBox(stream, MAX_LENGTH)).toEqual(box);
});

test("rejects a stream with a copy distance of 0", async () => {
  // Every command copies from the previous distance minus 1.
  const stream = Buffer.from("620c00000440801204", "hex");

  await expect(decompressBox(stream, MAX_LENGTH)).rejects.toThrow(FormatError);
});
