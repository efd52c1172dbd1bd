import { assertSurvivesCorruption } from "../../../../../test/assertSurvivesCorruption";
import { buildGif } from "../../../../../test/builders/buildGif";
import { joinBytes } from "../../../../../test/builders/joinBytes";
import { parseBytes } from "../../../../../test/parseBytes";

test("describes the image", async () => {
  const { description } = await parseBytes(buildGif({ width: 300, height: 20 }));

  expect(description).toMatchObject({ format: "gif", width: 300, height: 20 });
});

test("reads XMP", async () => {
  const gif = buildGif({ xmp: { "dc:title": "Harbour" } });

  expect((await parseBytes(gif)).values).toEqual({ "dc:title": "Harbour" });
});

test("reads a comment after a frame", async () => {
  const gif = buildGif({ frameData: new Uint8Array(20_000), comment: "Harbour" });

  expect((await parseBytes(gif)).values).toEqual({ Comment: "Harbour" });
});

test("reads a comment after megabytes of frames", async () => {
  const gif = buildGif({ frameData: new Uint8Array(5_000_000), comment: "Harbour" });

  expect((await parseBytes(gif)).values).toEqual({ Comment: "Harbour" });
});

test("joins the sub-blocks of the manifest store", async () => {
  const store = joinBytes("store".repeat(200));

  const { manifestStore } = await parseBytes(buildGif({ manifestStore: store }));

  expect(manifestStore.parts).toEqual([store]);
});

test("lists the blocks as boxes", async () => {
  const gif = buildGif({ manifestStore: joinBytes("store"), comment: "Harbour" });

  const boxes = await (await parseBytes(gif)).manifestStore.listBoxes();

  expect(boxes.map(({ name }) => name).join(" ")).toBe("GIF89a LSD C2PA 2C TBID 21FE 3B");
});

test("survives corruption", async () => {
  const gif = buildGif({ manifestStore: joinBytes("store"), comment: "Harbour" });

  await assertSurvivesCorruption(gif, async (bytes) =>
    (await parseBytes(bytes)).manifestStore?.listBoxes(),
  );
});
