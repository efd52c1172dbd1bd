import { checkBinding, hashParts } from "./checkBinding";

const HEADER_ENTRY = { names: ["IHDR"], hash: hashParts("head") };
const STORE_ENTRY = { names: ["C2PA"], hash: Uint8Array.of(0) };
const IMAGE_ENTRY = { names: ["IDAT", "IEND"], hash: hashParts("pixels", "end") };
const ENTRIES = [HEADER_ENTRY, STORE_ENTRY, IMAGE_ENTRY];
const BOXES = { IHDR: "head", C2PA: "store", IDAT: "pixels", IEND: "end" };

function checkBoxes(entries: object[], contentByName: Record<string, string>, trailer = "") {
  let file = "";
  const boxes = Object.entries(contentByName).map(([name, content]) => {
    const box = { name, offset: file.length, length: content.length };
    file += content;
    return box;
  });
  return checkBinding({ "c2pa.hash.boxes": { boxes: entries } }, file + trailer, boxes);
}

test("matches whatever the store's box holds", async () => {
  expect(await checkBoxes(ENTRIES, { ...BOXES, C2PA: "a longer store" })).toBe("match");
});

test("matches if the PNG signature is not listed", async () => {
  expect(await checkBoxes(ENTRIES, { PNGh: "signature", ...BOXES })).toBe("match");
});

test("does not match a changed box", async () => {
  expect(await checkBoxes(ENTRIES, { ...BOXES, IDAT: "PIXELS" })).toBe("mismatch");
});

test("does not match a file with an added box", async () => {
  expect(await checkBoxes(ENTRIES, { ...BOXES, tEXt: "added" })).toBe("mismatch");
});

test("does not match a file with an unlisted trailer", async () => {
  expect(await checkBoxes(ENTRIES, BOXES, "video")).toBe("mismatch");
});

test("matches a trailer that is listed as c2pa.after", async () => {
  const entries = [...ENTRIES, { names: ["c2pa.after"], hash: hashParts("video") }];

  expect(await checkBoxes(entries, BOXES, "video")).toBe("match");
});

test("skips an excluded metadata box", async () => {
  const entries = [...ENTRIES, { names: ["tEXt"], excluded: true }];

  expect(await checkBoxes(entries, { ...BOXES, tEXt: "other" })).toBe("match");
});

test("is unchecked if the picture is excluded", async () => {
  const entries = [HEADER_ENTRY, STORE_ENTRY, { ...IMAGE_ENTRY, excluded: true }];

  expect(await checkBoxes(entries, BOXES)).toBe("unchecked");
});

test("measures an exclusion from the start of the box at boxIndex", async () => {
  const exclusions = [{ boxIndex: 1, start: 1, length: 1 }];
  const entry = { names: ["tEXt", "eXIf"], exclusions, hash: hashParts("text", "gs") };

  expect(await checkBoxes([...ENTRIES, entry], { ...BOXES, tEXt: "text", eXIf: "gps" })).toBe(
    "match",
  );
});

test("is unchecked for a format that has no boxes", async () => {
  expect(await checkBinding({ "c2pa.hash.boxes": { boxes: ENTRIES } }, "file")).toBe("unchecked");
});
