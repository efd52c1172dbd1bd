import { joinBytes } from "../../../../test/builders/joinBytes";
import { createMemorySource, createSegmentedSource } from "../ByteSource";

function createSource() {
  return createSegmentedSource(createMemorySource(joinBytes("ab--cd--ef")), [
    { offset: 0, length: 2 },
    { offset: 4, length: 2 },
    { offset: 8, length: 2 },
  ]);
}

test("reads across segments", async () => {
  expect(await createSource().readRange(1, 4)).toEqual(joinBytes("bcde"));
});

test("returns fewer bytes at the end", async () => {
  expect(await createSource().readRange(5, 4)).toEqual(joinBytes("f"));
});

test("reads an earlier segment after a later one", async () => {
  const source = createSource();
  await source.readRange(5, 4);

  expect(await source.readRange(1, 2)).toEqual(joinBytes("bc"));
});
