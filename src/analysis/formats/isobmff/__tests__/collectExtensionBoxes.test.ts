import { buildBox, buildC2paBox, buildXmpBox } from "../../../../../test/builders/buildBox";
import { buildHeif } from "../../../../../test/builders/buildHeif";
import { buildMp4 } from "../../../../../test/builders/buildMp4";
import { buildSamsungTrailer } from "../../../../../test/builders/buildSamsungTrailer";
import { buildXmp } from "../../../../../test/builders/buildXmp";
import { joinBytes } from "../../../../../test/builders/joinBytes";
import { padBytes } from "../../../../../test/builders/padBytes";
import { parseMedia } from "../../../../../test/parseMedia";

const STORE = buildBox("jumb", "store");
const SAMSUNG_TRAILER = buildSamsungTrailer({ Edit_Data: "{}" });

describe.each([
  ["an image", buildHeif()],
  ["a movie", buildMp4()],
])("in %s", (_, file) => {
  test("extracts the manifest store without its padding", async () => {
    const { manifestStore } = await parseMedia(joinBytes(file, buildC2paBox(padBytes(STORE, 100))));

    expect(manifestStore.parts).toEqual([STORE]);
  });

  test("reads an XMP box", async () => {
    const xmp = { "xmp:CreatorTool": "Editor" };

    expect((await parseMedia(joinBytes(file, buildXmpBox(buildXmp(xmp))))).values).toEqual(xmp);
  });

  test.each([
    ["in a sefd box", joinBytes(buildBox("sefd", SAMSUNG_TRAILER), buildBox("free"))],
    ["after the last box", SAMSUNG_TRAILER],
  ])("reads a Samsung trailer %s", async (_, trailer) => {
    expect((await parseMedia(joinBytes(file, trailer))).values).toEqual({ Edit_Data: "{}" });
  });
});

test("appends an update store to the original", async () => {
  const update = buildBox("jumb", "update");
  const mp4 = joinBytes(
    buildMp4(),
    buildC2paBox(STORE, "original"),
    buildC2paBox(update, "update"),
  );

  expect((await parseMedia(mp4)).manifestStore.parts).toEqual([STORE, update]);
});

test("does not read a Merkle box as a store", async () => {
  const { manifestStore } = await parseMedia(joinBytes(buildMp4(), buildC2paBox(STORE, "merkle")));

  expect(manifestStore).toBeUndefined();
});
