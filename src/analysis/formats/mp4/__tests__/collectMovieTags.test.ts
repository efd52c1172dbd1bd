import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildBox, buildFullBox } from "../../../../../test/builders/buildBox";
import { buildMp4 } from "../../../../../test/builders/buildMp4";
import {
  buildDataBox,
  buildItemList,
  buildKeyedItems,
  buildTextItem,
} from "../../../../../test/builders/buildMp4Tags";
import { buildXmp } from "../../../../../test/builders/buildXmp";
import { encodeUint16BE, encodeUint32BE } from "../../../../../test/builders/joinBytes";
import { parseMedia } from "../../../../../test/parseMedia";

const KEYED_TAGS = { first: "1", AIGC: "{}" };
const XMP = { "xmp:CreatorTool": "Editor" };
const LANGUAGE = encodeUint16BE(0x55c4);

const TAG_LAYOUTS = [
  ["an iTunes item", buildItemList(buildTextItem("©cmt", "Café")), { "©cmt": "Café" }],
  ["a UTF-16 item", buildItemList(buildBox("©cmt", buildDataBox("\0H\0i", 2))), { "©cmt": "Hi" }],
  [
    "a free-form item",
    buildItemList(buildBox("----", buildFullBox("name", "mood"), buildDataBox("calm"))),
    { mood: "calm" },
  ],
  [
    "keyed items in udta",
    buildBox("udta", buildFullBox("meta", buildKeyedItems(KEYED_TAGS))),
    KEYED_TAGS,
  ],
  [
    "keyed items in a QuickTime meta box",
    buildBox("meta", buildKeyedItems(KEYED_TAGS)),
    KEYED_TAGS,
  ],
  [
    "an indexed item without a keys box",
    buildItemList(buildTextItem("\0\0\0\x01", "{}")),
    { "#1": "{}" },
  ],
  [
    "QuickTime text",
    buildBox("udta", buildBox("©swr", encodeUint16BE(6), LANGUAGE, "Editor"), encodeUint32BE(0)),
    { "©swr": "Editor" },
  ],
  [
    "an item directly in udta",
    buildBox("udta", buildTextItem("©cmt", "Take 1")),
    { "©cmt": "Take 1" },
  ],
  [
    "a 3GPP asset",
    buildBox("udta", buildFullBox("dscp", LANGUAGE, "Take 1\0")),
    { dscp: "Take 1" },
  ],
  ["a vendor's text box", buildBox("udta", buildBox("AIGC", "{}")), { AIGC: "{}" }],
  ["XMP in udta", buildBox("udta", buildBox("XMP_", buildXmp(XMP))), XMP],
];

test.each(TAG_LAYOUTS)("reads %s", async (_, box, expectedValues) => {
  expect((await parseMedia(buildMp4({ movieBoxes: [box] }))).values).toEqual(expectedValues);
});

test("ignores a binary item", async () => {
  const trackNumber = buildBox("trkn", buildDataBox([0, 0, 0, 5, 0, 14], 0));

  expect((await parseMedia(buildMp4({ movieBoxes: [buildItemList(trackNumber)] }))).fields).toEqual(
    [],
  );
});

test("skips only a malformed item", async () => {
  const list = buildItemList(buildBox("©nam", buildBox("data")), buildTextItem("©ART", "Ada"));

  const media = await parseMedia(buildMp4({ movieBoxes: [list] }));

  expect(media).toMatchObject({
    values: { "©ART": "Ada" },
    skipped: [{ part: "MP4", cause: "malformed" }],
  });
});

test("skips cover art without reading it", async () => {
  const list = buildItemList(
    buildBox("covr", new Uint8Array(2_000_000)),
    buildTextItem("©ART", "Ada"),
  );

  const media = await parseMedia(buildMp4({ movieBoxes: [list] }));

  expect(media.values).toEqual({ "©ART": "Ada" });
  expect(media.bytesRead).toBeLessThan(100_000);
});

test("lists the items after a box of invalid size as skipped", async () => {
  const items = [buildTextItem("©ART", "Ada"), encodeUint32BE(3), buildTextItem("©cmt", "Take 1")];

  expect(await parseMedia(buildMp4({ movieBoxes: [buildItemList(...items)] }))).toMatchObject({
    values: { "©ART": "Ada" },
    skipped: [{ part: "MP4", cause: "malformed" }],
  });
});

test("throws only input errors for corrupt data", async () => {
  await assertThrowsOnlyInputErrors(
    buildMp4({ movieBoxes: TAG_LAYOUTS.map(([, box]) => box) }),
    parseMedia,
  );
});
