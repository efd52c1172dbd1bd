import {
  buildPdf,
  buildPdfObjects,
  INFO_OBJECT_NUMBER,
  INFO_TRAILER_ENTRY,
} from "../../../../../test/builders/buildPdf";
import {
  buildPdfFile,
  getStartOffset,
  replaceInPdf,
} from "../../../../../test/builders/buildPdfFile";
import { joinBytes } from "../../../../../test/builders/joinBytes";
import { parseMedia } from "../../../../../test/parseMedia";

const OPTIONS = { info: { Title: "Draft" }, xmp: { "pdf:Producer": "Writer" } };
const VALUES = { Title: "Draft", "pdf:Producer": "Writer" };
const PDF = buildPdf(OPTIONS);
const COMPRESSED_PDF = buildPdf({ ...OPTIONS, isCompressed: true });

async function readValues(pdf: Uint8Array) {
  return (await parseMedia(pdf)).values;
}

/** Appends an unlisted Info object, which only a rebuilt cross-reference would select. */
function appendStaleInfo(pdf: Uint8Array) {
  return joinBytes(pdf, `${INFO_OBJECT_NUMBER} 0 obj << /Title (Stale) >> endobj`);
}

test.each([
  ["a table", PDF],
  ["a table with 19-byte entries", replaceInPdf(PDF, / ([nf]) \n/g, " $1\n")],
  [
    "a table whose Prev is itself",
    replaceInPdf(PDF, "/Size", `/Prev ${getStartOffset(PDF)} /Size`),
  ],
  ["a table after bytes that precede the header", joinBytes("Warning: stray output\n", PDF)],
  ["a stream", COMPRESSED_PDF],
])("locates objects through %s", async (_, pdf) => {
  expect(await readValues(appendStaleInfo(pdf))).toEqual(VALUES);
});

test("locates the compressed objects of a hybrid file", async () => {
  const update = buildPdfFile({}, { previousFile: COMPRESSED_PDF });
  const pdf = replaceInPdf(update, "/Prev ", "/XRefStm ");

  expect(await readValues(appendStaleInfo(pdf))).toEqual(VALUES);
});

test("follows a Prev that points forward, as in a linearised file", async () => {
  const { 1: catalog, ...otherObjects } = buildPdfObjects(OPTIONS);
  const firstPart = buildPdfFile(
    { 1: catalog },
    { trailerEntries: `${INFO_TRAILER_ENTRY} /Prev OFFSET` },
  );
  const bothParts = buildPdfFile(otherObjects, { previousFile: firstPart });
  const body = replaceInPdf(bothParts, "OFFSET", String(getStartOffset(bothParts)).padStart(6));
  const pdf = joinBytes(body, `startxref\n${getStartOffset(firstPart)}\n%%EOF\n`);

  expect(await readValues(appendStaleInfo(pdf))).toEqual(VALUES);
});

test.each([false, true])("prefers an incremental update (compressed: %s)", async (isCompressed) => {
  const pdf = buildPdfFile(
    { [INFO_OBJECT_NUMBER]: "<< /Title (Final) >>" },
    { previousFile: PDF, isCompressed },
  );

  expect(await readValues(appendStaleInfo(pdf))).toEqual({ ...VALUES, Title: "Final" });
});

test.each([
  ["shifted offsets", replaceInPdf(PDF, "\n", "\n% An inserted comment line\n")],
  ["a wrong entry", replaceInPdf(PDF, /\n3 1\n\d{10}/, "\n3 1\n0000000009")],
  ["a wrong startxref", replaceInPdf(COMPRESSED_PDF, /startxref\n\d+/, "startxref\n5")],
  ["kilobytes of trailing bytes", joinBytes(PDF, new Uint8Array(10_000))],
  ["a wrong stream length", replaceInPdf(PDF, /\/Length \d\d\d/, "/Length 100")],
])("recovers a file with %s", async (_, pdf) => {
  expect(await readValues(pdf)).toEqual(VALUES);
});

test("finds the catalog of a download that ended before the trailer", async () => {
  const pdf = PDF.subarray(0, getStartOffset(PDF));

  expect(await readValues(pdf)).toEqual({ "pdf:Producer": "Writer" });
});
