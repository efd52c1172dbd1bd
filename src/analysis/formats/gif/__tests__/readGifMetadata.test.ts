import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildGif } from "../../../../../test/builders/buildGif";
import { joinBytes } from "../../../../../test/builders/joinBytes";
import { parseMedia } from "../../../../../test/parseMedia";

test("describes the image", async () => {
  const { description } = await parseMedia(buildGif({ width: 300, height: 20 }));

  expect(description).toMatchObject({ format: "gif", width: 300, height: 20 });
});

test("reads XMP", async () => {
  const gif = buildGif({ xmp: { "dc:title": "Harbour" } });

  expect((await parseMedia(gif)).values).toEqual({ "dc:title": "Harbour" });
});

test("reads a comment after a frame", async () => {
  const gif = buildGif({ frameData: new Uint8Array(20_000), comment: "Harbour" });

  expect((await parseMedia(gif)).values).toEqual({ Comment: "Harbour" });
});

test("reads a comment after megabytes of frames", async () => {
  const gif = buildGif({ frameData: new Uint8Array(5_000_000), comment: "Harbour" });

  expect((await parseMedia(gif)).values).toEqual({ Comment: "Harbour" });
});

test("joins the sub-blocks of the manifest store", async () => {
  const store = joinBytes("store".repeat(200));

  const { manifestStore } = await parseMedia(buildGif({ manifestStore: store }));

  expect(manifestStore.parts).toEqual([store]);
});

test("lists the blocks as boxes", async () => {
  const gif = buildGif({ manifestStore: joinBytes("store"), comment: "Harbour" });

  const boxes = await (await parseMedia(gif)).manifestStore.listBoxes();

  expect(boxes.map(({ name }) => name).join(" ")).toBe("GIF89a LSD C2PA 2C TBID 21FE 3B");
});

test("throws only input errors for corrupt data", async () => {
  const gif = buildGif({ manifestStore: joinBytes("store"), comment: "Harbour" });

  await assertThrowsOnlyInputErrors(gif, async (bytes) =>
    (await parseMedia(bytes)).manifestStore?.listBoxes(),
  );
});
