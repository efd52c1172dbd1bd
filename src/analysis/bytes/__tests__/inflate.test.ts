import { deflateSync, gzipSync } from "node:zlib";

import { joinBytes } from "../../../../test/builders/joinBytes";
import { createCancellationCheck } from "../../cancellation";
import { FormatError } from "../../errors";
import { Budget, MAX_METADATA_BLOCK_BYTES } from "../../limits";
import { inflateGzip, inflateZlib, inflateZlibPrefix } from "../inflate";

const DATA = joinBytes(Array.from({ length: 20_000 }, (_, index) => index * index).join());

test("inflates zlib data that takes several steps", () => {
  expect(Buffer.compare(inflateZlib(deflateSync(DATA)), DATA)).toBe(0);
});

test("inflates gzip data", () => {
  expect(inflateGzip(gzipSync("text"))).toEqual(joinBytes("text"));
});

test("rejects truncated data", () => {
  expect(() => inflateZlib(deflateSync(DATA).subarray(0, 500))).toThrow(FormatError);
});

test("rejects data that inflates past the limit", () => {
  const compressed = deflateSync(new Uint8Array(MAX_METADATA_BLOCK_BYTES + 1));

  expect(() => inflateZlib(compressed)).toThrow(FormatError);
});

test("inflates a prefix that lacks the checksum", async () => {
  const prefix = deflateSync(DATA).subarray(0, -4);

  const output = await inflateZlibPrefix(prefix, new Budget(), createCancellationCheck());

  expect(Buffer.compare(output, DATA)).toBe(0);
});
