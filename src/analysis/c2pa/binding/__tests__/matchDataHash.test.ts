import { checkBinding, hashParts } from "./checkBinding";

const FILE = "head[store]tail";
const BOXES = [{ name: "C2PA", offset: 4, length: 7 }];
const BINDING = { exclusions: [{ start: 4, length: 7 }], hash: hashParts("headtail") };

test("matches whatever the store's box holds", async () => {
  expect(await checkBinding({ "c2pa.hash.data": BINDING }, "head[other]tail", BOXES)).toBe("match");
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

  expect(await checkBinding({ "c2pa.hash.data": { ...BINDING, exclusions } }, FILE, BOXES)).toBe(
    "match",
  );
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

test.each([
  ["only the store", 100, 500, "match"],
  ["far more than the store", 100, 9000, "unchecked"],
  ["the file signature", 2, 500, "unchecked"],
])("excluding %s in a format without boxes", async (_, start, length, expectedStatus) => {
  const file = new Uint8Array(10_000);
  const binding = { exclusions: [{ start, length }], hash: hashParts(file.subarray(length)) };

  expect(await checkBinding({ "c2pa.hash.data": binding }, file)).toBe(expectedStatus);
});

describe("the excluded range of the store", () => {
  const STORE = { name: "C2PA", offset: 4, length: 3 };

  test.each([
    ["zero padding", "\0\0\0\0", [STORE], "match"],
    ["bytes outside any box", "data", [STORE], "mismatch"],
    ["image data", "data", [STORE, { name: "IDAT", offset: 7, length: 4 }], "mismatch"],
    ["a store that hides what follows", "data", [{ ...STORE, length: 11 }], "mismatch"],
    ["other metadata", "data", [STORE, { name: "eXIf", offset: 7, length: 4 }], "unchecked"],
  ])("with %s", async (_, content, boxes, expectedStatus) => {
    const status = await checkBinding(
      { "c2pa.hash.data": BINDING },
      `head[s]${content}tail`,
      boxes,
    );

    expect(status).toBe(expectedStatus);
  });

  test("may hold other metadata if it starts with the file", async () => {
    const binding = { exclusions: [{ start: 0, length: 7 }], hash: hashParts("tail") };
    const boxes = [{ name: "APP1", offset: 0, length: 4 }, STORE];

    expect(await checkBinding({ "c2pa.hash.data": binding }, "head[s]tail", boxes)).toBe("match");
  });
});

test.each([
  ["APP1", "match"],
  ["SOS", "unchecked"],
])("a further exclusion inside %s gives %s", async (name, expectedStatus) => {
  const boxes = [{ name, offset: 0, length: FILE.length }];

  expect(await checkBinding({ "c2pa.hash.data": BINDING }, FILE, boxes)).toBe(expectedStatus);
});
