import { FormatError } from "../../errors";
import { MAX_METADATA_BLOCK_BYTES } from "../../limits";
import { createMemorySource } from "../ByteSource";
import { readMetadataBlock } from "../readMetadataBlock";

test("rejects a block that extends past the file", async () => {
  const source = createMemorySource(new Uint8Array(10));

  await expect(readMetadataBlock(source, { offset: 4, length: 7 })).rejects.toThrow(FormatError);
});

test("rejects a block over the limit without reading it", async () => {
  const source = { size: 2 * MAX_METADATA_BLOCK_BYTES, readRange: jest.fn() };
  const range = { offset: 0, length: MAX_METADATA_BLOCK_BYTES + 1 };

  await expect(readMetadataBlock(source, range)).rejects.toThrow(FormatError);
  expect(source.readRange).not.toHaveBeenCalled();
});
