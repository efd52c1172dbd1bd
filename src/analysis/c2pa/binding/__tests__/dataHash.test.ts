import { checkBinding, hashParts } from "./checkBinding";

const FILE = "head[store]tail";
const BINDING = { exclusions: [{ start: 4, length: 7 }], hash: hashParts("headtail") };

test("matches whatever the excluded range holds", async () => {
  expect(await checkBinding({ "c2pa.hash.data": BINDING }, "head[other]tail")).toBe("match");
});

test.each([
  ["changed", "HEAD[store]tail"],
  ["extended", "head[store]tail!"],
  ["truncated", "head[st"],
])("does not match a file that was %s", async (_, file) => {
  expect(await checkBinding({ "c2pa.hash.data": BINDING }, file)).toBe("mismatch");
});

test("accepts overlapping exclusions in any order", async () => {
  const exclusions = [
    { start: 6, length: 5 },
    { start: 4, length: 4 },
  ];

  expect(await checkBinding({ "c2pa.hash.data": { ...BINDING, exclusions } }, FILE)).toBe("match");
});

test.each([
  ["an unknown algorithm", { alg: "sha3-256" }],
  ["a negative exclusion", { exclusions: [{ start: -1, length: 7 }] }],
])("is unchecked for %s", async (_, fields) => {
  const binding = { ...BINDING, ...fields };

  expect(await checkBinding({ "c2pa.hash.data": binding }, FILE)).toBe("unchecked");
});

test("is unchecked without a hard binding", async () => {
  expect(await checkBinding({}, FILE)).toBe("unchecked");
});
