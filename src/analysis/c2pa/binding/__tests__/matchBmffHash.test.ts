import { buildBox, buildFullBox } from "../../../../../test/builders/buildBox";
import {
  type BytesLike,
  encodeUint16BE,
  encodeUint32BE,
  joinBytes,
} from "../../../../../test/builders/joinBytes";
import { checkBinding, hashParts } from "./checkBinding";

const FILE_TYPE = buildBox("ftyp", "isom");
const MEDIA = buildBox("mdat", "samples");

function encodeOffset(offset: number) {
  return joinBytes(encodeUint32BE(0), encodeUint32BE(offset));
}

function checkBmff(binding: object, ...boxes: BytesLike[]) {
  return checkBinding({ "c2pa.hash.bmff.v3": binding }, joinBytes(...boxes));
}

describe("a file hash", () => {
  const binding = {
    exclusions: [{ xpath: "/ftyp" }, { xpath: "/free" }],
    hash: hashParts(encodeOffset(FILE_TYPE.length), MEDIA),
  };

  test("matches the offsets and bytes of the boxes that are not excluded", async () => {
    expect(await checkBmff(binding, FILE_TYPE, MEDIA, buildBox("free"))).toBe("match");
  });

  test("does not match changed media", async () => {
    expect(await checkBmff(binding, FILE_TYPE, buildBox("mdat", "SAMPLES"))).toBe("mismatch");
  });

  test("does not match a box that has moved", async () => {
    expect(await checkBmff(binding, FILE_TYPE, buildBox("free"), MEDIA)).toBe("mismatch");
  });

  test("does not match a file with bytes after its last box", async () => {
    expect(await checkBmff(binding, FILE_TYPE, MEDIA, "!")).toBe("mismatch");
  });
});

describe("an exclusion", () => {
  const box = buildBox("uuid", [1, 0, 0, 0b11], "data");

  test.each([
    { length: box.length },
    { version: 1 },
    { flags: joinBytes([0, 0, 0b11]) },
    { flags: joinBytes([0, 0, 0b01]), exact: false },
    { data: [{ offset: 12, value: joinBytes("data") }] },
    { length: null, version: null, flags: null, data: null, subset: null },
  ])("applies to a box that meets condition %#", async (condition) => {
    const binding = { exclusions: [{ xpath: "/uuid", ...condition }], hash: hashParts() };

    expect(await checkBmff(binding, box)).toBe("match");
  });

  test.each([
    { xpath: "/uuid[2]" },
    { length: box.length + 1 },
    { version: 0 },
    { flags: joinBytes([0, 0, 0b01]) },
    { data: [{ offset: 12, value: joinBytes("DATA") }] },
  ])("does not apply to a box that fails condition %#", async (condition) => {
    const exclusions = [{ xpath: "/uuid", ...condition }];
    const hash = hashParts(encodeOffset(0), box);

    expect(await checkBmff({ exclusions, hash }, box)).toBe("match");
  });

  test("covers a subset of a box", async () => {
    const exclusions = [{ xpath: "/uuid", subset: [{ offset: 8, length: 0 }] }];
    const hash = hashParts(encodeOffset(0), box.subarray(0, 8));

    expect(await checkBmff({ exclusions, hash }, box)).toBe("match");
  });

  test.each(["mdat", "moov"])("of %s leaves the binding unchecked", async (type) => {
    const binding = { exclusions: [{ xpath: `/${type}` }], hash: hashParts() };

    expect(await checkBmff(binding, buildBox(type, "content"))).toBe("unchecked");
  });
});

describe("an excluded offset table", () => {
  const MEDIA_OFFSET = 8;

  /** The file ends with an unhashed box, in which other media could lie. */
  function checkTable(parentType: string, tableType: string, table: Uint8Array) {
    const parent = (parentType === "meta" ? buildFullBox : buildBox)(parentType, table);
    const exclusions = [{ xpath: `/${parentType}/${tableType}` }, { xpath: "/free" }];
    const hashedParent = parent.subarray(0, -table.length);
    const hash = hashParts(encodeOffset(0), MEDIA, encodeOffset(MEDIA.length), hashedParent);
    return checkBmff({ exclusions, hash }, MEDIA, parent, buildBox("free", new Uint8Array(100)));
  }

  test.each([
    [MEDIA_OFFSET, "match"],
    [100, "unchecked"],
  ])("with an item at offset %i gives %s", async (offset, expectedStatus) => {
    const header = [0x4400, 1, 1, 0, 1].flatMap(encodeUint16BE);
    const table = buildFullBox("iloc", header, encodeUint32BE(offset), encodeUint32BE(7));

    expect(await checkTable("meta", "iloc", table)).toBe(expectedStatus);
  });

  test.each([
    [[MEDIA_OFFSET, MEDIA_OFFSET + 3], "match"],
    [[MEDIA_OFFSET + 3, MEDIA_OFFSET], "unchecked"],
    [[MEDIA_OFFSET, 100], "unchecked"],
  ])("with the chunk offsets %j gives %s", async (offsets, expectedStatus) => {
    const table = buildFullBox("stco", [offsets.length, ...offsets].flatMap(encodeUint32BE));

    expect(await checkTable("moov", "stco", table)).toBe(expectedStatus);
  });
});

describe("a Merkle tree", () => {
  const leafHashes = [hashParts("aa"), hashParts("bb"), hashParts("c")];
  const rootHash = hashParts(hashParts(leafHashes[0], leafHashes[1]), leafHashes[2]);
  const buildMedia = (leaves: string) => buildBox("mdat", new Uint8Array(8), leaves);
  const fileHash = {
    exclusions: [{ xpath: "/mdat", subset: [{ offset: 16, length: 0 }] }],
    hash: hashParts(encodeOffset(0), buildMedia("aabbc").subarray(0, 16)),
  };

  test("matches by its root", async () => {
    const merkle = [{ count: 3, fixedBlockSize: 2, hashes: [rootHash] }];

    expect(await checkBmff({ ...fileHash, merkle }, buildMedia("aabbc"))).toBe("match");
  });

  test("matches by leaves of variable size", async () => {
    const merkle = [{ count: 3, variableBlockSizes: [2, 2, 1], hashes: leafHashes }];

    expect(await checkBmff({ ...fileHash, merkle }, buildMedia("aabbc"))).toBe("match");
  });

  test("does not match a changed leaf", async () => {
    const merkle = [{ count: 3, fixedBlockSize: 2, hashes: [rootHash] }];

    expect(await checkBmff({ ...fileHash, merkle }, buildMedia("aaBBc"))).toBe("mismatch");
  });

  test("is unchecked without a hash of the other boxes", async () => {
    const merkle = [{ count: 3, fixedBlockSize: 2, hashes: [rootHash] }];

    expect(await checkBmff({ merkle }, buildMedia("aabbc"))).toBe("unchecked");
  });

  test("matches the fragments of a fragmented file", async () => {
    const [movie, fragment] = [buildBox("moov"), buildBox("moof")];
    const initHash = hashParts(encodeOffset(0), movie);
    const hashes = [hashParts(encodeOffset(8), fragment, encodeOffset(16), MEDIA)];
    const merkle = [{ count: 1, initHash, hashes }];

    expect(await checkBmff({ merkle }, movie, fragment, MEDIA)).toBe("match");
  });
});
