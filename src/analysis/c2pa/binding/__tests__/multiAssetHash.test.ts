import { checkBinding, hashParts } from "./checkBinding";

/** Binds the file `imagevideo` as a whole and as two parts. */
function buildAssertions({ isVideoOptional }: { isVideoOptional: boolean }) {
  const buildPart = (byteOffset: number, label: string, optional: boolean) => ({
    location: { byteOffset, length: 5 },
    hashAssertion: { url: `self#jumbf=c2pa.assertions/${label}` },
    optional,
  });
  return {
    "c2pa.hash.data": { hash: hashParts("imagevideo") },
    "c2pa.hash.data.part": { hash: hashParts("image") },
    "c2pa.hash.data.part__1": { hash: hashParts("ideo"), exclusions: [{ start: 0, length: 1 }] },
    "c2pa.hash.multi-asset": {
      parts: [
        buildPart(0, "c2pa.hash.data.part", false),
        buildPart(5, "c2pa.hash.data.part__1", isVideoOptional),
      ],
    },
  };
}

test("matches a file without its optional part", async () => {
  expect(await checkBinding(buildAssertions({ isVideoOptional: true }), "image")).toBe("match");
});

test("does not match a file without a required part", async () => {
  expect(await checkBinding(buildAssertions({ isVideoOptional: false }), "image")).toBe("mismatch");
});

test("measures a part's exclusions from the start of that part", async () => {
  const assertions = buildAssertions({ isVideoOptional: false });

  expect(await checkBinding(assertions, "imageVideo", [])).toBe("match");
});

test.each([
  ["a changed part", "IMAGE"],
  ["a truncated part", "imagevid"],
  ["bytes outside every part", "imagevideo!"],
])("does not match a file with %s", async (_, file) => {
  expect(await checkBinding(buildAssertions({ isVideoOptional: true }), file)).toBe("mismatch");
});
