import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildJpeg, buildJumbfSegments } from "../../../../../test/builders/buildJpeg";
import { encodeUint32BE, joinBytes } from "../../../../../test/builders/joinBytes";
import { parseMedia } from "../../../../../test/parseMedia";

function buildSuperbox(type: string, contentLength: number) {
  const descriptionBox = joinBytes(encodeUint32BE(25), "jumd", type, new Uint8Array(13));
  const content = Uint8Array.from({ length: contentLength }, (_, index) => index % 251);
  return joinBytes(encodeUint32BE(33 + contentLength), "jumb", descriptionBox, content);
}

async function listBoxes(jpeg: Uint8Array) {
  return (await parseMedia(jpeg)).manifestStore?.listBoxes();
}

const SMALL_STORE = buildSuperbox("c2pa", 10);
const LARGE_STORE = buildSuperbox("c2pa", 150_000);

test("reassembles a store that spans several segments", async () => {
  const { manifestStore } = await parseMedia(buildJpeg({ manifestStore: LARGE_STORE }));

  expect(Buffer.compare(Buffer.concat(manifestStore.parts), LARGE_STORE)).toBe(0);
});

test("ignores a JUMBF box of another standard", async () => {
  const segments = [buildJumbfSegments(buildSuperbox("json", 10), 2)];

  const { manifestStore } = await parseMedia(buildJpeg({ manifestStore: SMALL_STORE, segments }));

  expect(manifestStore.parts).toEqual([SMALL_STORE]);
});

test("lists the segments of the store as one box", async () => {
  const boxes = await listBoxes(buildJpeg({ manifestStore: LARGE_STORE }));

  expect(boxes.map(({ name }) => name).join(" ")).toBe("SOI C2PA DQT SOF0 DHT SOS EOI");
});

test("extends a restart marker's box over its entropy-coded data", async () => {
  const scanData = [1, 0xff, 0xd0, 2, 0xff, 0x00, 3];

  const boxes = await listBoxes(buildJpeg({ manifestStore: SMALL_STORE, scanData }));

  expect(boxes.slice(-2)).toMatchObject([{ name: "RST0", length: 6 }, { name: "EOI" }]);
});

test("lists the segments of an image that follows EOI", async () => {
  const boxes = await listBoxes(buildJpeg({ manifestStore: SMALL_STORE, trailer: buildJpeg() }));

  expect(boxes.filter(({ name }) => name === "EOI")).toHaveLength(2);
});

test("throws only input errors for corrupt data", async () => {
  await assertThrowsOnlyInputErrors(buildJpeg({ manifestStore: SMALL_STORE }), listBoxes);
});
