import { buildJpeg } from "../../../../../test/builders/buildJpeg";
import { buildPdf, buildPdfImage } from "../../../../../test/builders/buildPdf";
import { buildPdfFile, replaceInPdf } from "../../../../../test/builders/buildPdfFile";
import { buildXmp } from "../../../../../test/builders/buildXmp";
import { joinBytes } from "../../../../../test/builders/joinBytes";
import { parseMedia } from "../../../../../test/parseMedia";

const JPEG = buildJpeg({ exif: { Software: "Editor" } });

async function readImages(pdf: Uint8Array) {
  return (await parseMedia(pdf)).document.images;
}

function buildOnePagePdf(resources: string, content: string, otherObjects, contentEntries = "") {
  return buildPdfFile({
    1: "<< /Pages 2 0 R >>",
    2: "<< /Count 1 /Kids [3 0 R] >>",
    3: `<< /Contents 4 0 R /Resources << ${resources} >> >>`,
    4: { entries: contentEntries, data: content },
    ...otherObjects,
  });
}

test("reads the metadata of a JPEG image", async () => {
  const images = await readImages(buildPdf({ pages: [{ images: [JPEG] }] }));

  expect(images).toMatchObject([{ width: 64, height: 48, fields: [{ value: "Editor" }] }]);
});

test("reads the metadata of a JPEG image behind another filter", async () => {
  const jpeg = buildJpeg({ comment: "x".repeat(20_000) });
  const image = buildPdfImage(
    Buffer.from(jpeg).toString("hex"),
    "/Filter [/ASCIIHexDecode /DCTDecode]",
  );

  const images = await readImages(buildPdf({ pages: [{ images: [image] }] }));

  expect(images[0].fields[0].value).toHaveLength(20_000);
});

test("reads XMP that is attached to an image", async () => {
  const pdf = buildOnePagePdf("/XObject << /Im 5 0 R >>", "/Im Do", {
    5: buildPdfImage([], "/Metadata 6 0 R"),
    6: { entries: "", data: buildXmp({ "xmp:CreatorTool": "Editor" }) },
  });

  expect(await readImages(pdf)).toMatchObject([{ fields: [{ value: "Editor" }] }]);
});

test("assigns an image in shared resources to the page that draws it", async () => {
  const pdf = buildPdf({ pages: [{}, {}, { images: [JPEG] }] });

  expect(await readImages(pdf)).toMatchObject([{ pageNumber: 3 }]);
});

test("returns an image that several pages draw once", async () => {
  const twoImagePdf = buildPdf({ pages: [{ images: [JPEG] }, { images: [JPEG] }] });

  const images = await readImages(replaceInPdf(twoImagePdf, "/Im1 Do", "/Im0 Do"));

  expect(images).toMatchObject([{ pageNumber: 1 }]);
});

test("checks page 20 but not page 21", async () => {
  const pages = [...new Array(19).fill({}), { images: [JPEG] }, { images: [JPEG] }];

  const { document } = await parseMedia(buildPdf({ pages }));

  expect(document).toMatchObject({
    pageCount: 21,
    checkedPageCount: 20,
    images: [{ pageNumber: 20 }],
  });
});

test.each([
  ["a form", "/XObject << /A 5 0 R >>", "/A Do"],
  ["a tiling pattern", "/Pattern << /A 5 0 R >>", "/Pattern cs /A scn 0 0 9 9 re f"],
])("finds an image inside %s", async (_, resources, content) => {
  const pdf = buildOnePagePdf(resources, content, {
    5: { entries: "/Resources << /XObject << /Im 6 0 R >> >>", data: "/Im Do" },
    6: buildPdfImage(JPEG),
  });

  expect(await readImages(pdf)).toHaveLength(1);
});

test("finds the image of a form that draws itself", async () => {
  const pdf = buildOnePagePdf("/XObject << /Fm 5 0 R /Im 6 0 R >>", "/Fm Do", {
    5: { entries: "/Subtype /Form", data: "/Fm Do /Im Do" },
    6: buildPdfImage(JPEG),
  });

  expect(await readImages(pdf)).toHaveLength(1);
});

test("uses the page's resources if its content cannot be decoded", async () => {
  const pdf = buildOnePagePdf(
    "/XObject << /Im 5 0 R >>",
    "junk",
    { 5: buildPdfImage(JPEG) },
    "/Filter /LZWDecode",
  );

  expect(await readImages(pdf)).toHaveLength(1);
});

test("keeps the other images if one is malformed", async () => {
  const pdf = buildPdf({ pages: [{ images: [joinBytes("junk"), JPEG] }] });

  const { document, skipped } = await parseMedia(pdf);

  expect(document.images[1].fields).toMatchObject([{ value: "Editor" }]);
  expect(skipped).toEqual([{ part: "PDF XObject", cause: "malformed" }]);
});

test("does not read pixel data", async () => {
  const jpeg = buildJpeg({ scanData: new Uint8Array(3_000_000) });

  const { bytesRead } = await parseMedia(buildPdf({ pages: [{ images: [jpeg, jpeg] }] }));

  expect(bytesRead).toBeLessThan(150_000);
});
