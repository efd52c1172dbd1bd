import { deflateSync } from "node:zlib";

import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildEncryptedPdf } from "../../../../../test/builders/buildEncryptedPdf";
import { buildJpeg } from "../../../../../test/builders/buildJpeg";
import { buildMp3 } from "../../../../../test/builders/buildMp3";
import { buildPdf, buildPdfObjects } from "../../../../../test/builders/buildPdf";
import { buildPdfFile } from "../../../../../test/builders/buildPdfFile";
import { joinBytes } from "../../../../../test/builders/joinBytes";
import { parseMedia } from "../../../../../test/parseMedia";
import { MAX_PDF_PAGE_COUNT } from "../../../limits";
import { MAX_ATTACHMENT_COUNT } from "../attachments/listEmbeddedFiles";

const JPEG = buildJpeg({ exif: { Software: "Editor" } });
const FILE_SPECIFICATION = "<< /F (photos/harbour.jpg) /EF << /F 90 0 R >> >>";

test.each([
  ["an image", JPEG, "image"],
  ["a compressed image", { entries: "/Filter /FlateDecode", data: deflateSync(JPEG) }, "image"],
  ["a clip", buildMp3({ frames: { TSSE: "Editor" } }), "audio"],
  ["the image of another PDF", buildPdf({ pages: [{ images: [JPEG] }] }), "image"],
])("reads the metadata of %s in an attachment", async (_, file, mediaType) => {
  const { document } = await parseMedia(buildPdf({ attachments: { example: file } }));

  expect(document.attachments.at(-1)).toMatchObject({
    name: "example",
    mediaType,
    fields: [{ value: "Editor" }],
  });
});

test.each([
  ["a file annotation", `/Annots [<< /FS ${FILE_SPECIFICATION} >>]`],
  ["a media clip", `/Annots [<< /A << /R << /C << /D ${FILE_SPECIFICATION} >> >> >> >>]`],
  ["two references", `/AF [${FILE_SPECIFICATION} ${FILE_SPECIFICATION}]`],
])("lists the file of a page with %s once", async (_, pageEntries) => {
  const pdf = buildPdfFile({
    ...buildPdfObjects({}),
    2: `<< /Count 1 /Kids [<< ${pageEntries} >>] >>`,
    90: { entries: "", data: JPEG },
  });

  expect((await parseMedia(pdf)).document.attachments).toMatchObject([{ name: "harbour.jpg" }]);
});

test.each([
  ["text", joinBytes("Invoice 1"), "unsupported"],
  ["a truncated image", JPEG.subarray(0, -8), "incomplete"],
  ["a PDF that needs a password", buildEncryptedPdf({}, 3, "secret"), "encrypted"],
  ["a PDF with attachments", buildPdf({ attachments: { "photo.jpg": JPEG } }), "unsupported"],
  ["a long PDF", buildPdf({ pages: new Array(MAX_PDF_PAGE_COUNT + 1).fill({}) }), "too_many"],
])("lists an attachment that is %s as skipped", async (_, file, cause) => {
  const metadata = await parseMedia(buildPdf({ attachments: { example: file } }));

  expect(metadata).toMatchObject({ isIncomplete: false, skipped: [{ part: "example", cause }] });
});

test("reads attachments up to the limit", async () => {
  const entries = Array.from({ length: MAX_ATTACHMENT_COUNT + 1 }, (_, index) => [index, JPEG]);

  const { document, skipped } = await parseMedia(
    buildPdf({ attachments: Object.fromEntries(entries) }),
  );

  expect(document.attachments).toHaveLength(MAX_ATTACHMENT_COUNT);
  expect(skipped).toEqual([{ part: "PDF EmbeddedFiles", cause: "too_many" }]);
});

test("does not list the manifest store as an attachment", async () => {
  const metadata = await parseMedia(buildPdf({ manifestStore: joinBytes("store") }));

  expect(metadata).toMatchObject({ document: { attachments: [] }, skipped: [] });
});

test("throws only input errors for corrupt data", async () => {
  await assertThrowsOnlyInputErrors(buildPdf({ attachments: { "photo.jpg": JPEG } }), parseMedia);
});
