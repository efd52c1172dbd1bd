import { assertThrowsOnlyInputErrors } from "../../../../../test/assertThrowsOnlyInputErrors";
import { buildEncryptedPdf } from "../../../../../test/builders/buildEncryptedPdf";
import { buildJpeg } from "../../../../../test/builders/buildJpeg";
import { buildPdfObjects, INFO_TRAILER_ENTRY } from "../../../../../test/builders/buildPdf";
import { buildPdfFile } from "../../../../../test/builders/buildPdfFile";
import { joinBytes } from "../../../../../test/builders/joinBytes";
import { parseMedia } from "../../../../../test/parseMedia";
import { applyRc4 } from "../encryption/ciphers";

const OPTIONS = {
  info: { Title: "Report" },
  xmp: { "pdf:Producer": "Writer" },
  pages: [
    { images: [buildJpeg({ exif: { Software: "Editor" }, scanData: new Uint8Array(300_000) })] },
  ],
};

describe.each([
  ["40-bit RC4", 2],
  ["128-bit RC4", 3],
  ["AES-128", 4],
  ["AES-256", 6],
] as const)("%s", (_, revision) => {
  test("decrypts strings and streams without a password", async () => {
    const { values } = await parseMedia(buildEncryptedPdf(OPTIONS, revision));

    expect(values).toEqual({ Title: "Report", "pdf:Producer": "Writer" });
  });

  test("reads an image's metadata without its pixel data", async () => {
    const { document, bytesRead } = await parseMedia(buildEncryptedPdf(OPTIONS, revision));

    expect(document.images[0].fields).toMatchObject([{ value: "Editor" }]);
    expect(bytesRead).toBeLessThan(100_000);
  });

  test("decrypts a document whose owner password is empty", async () => {
    const { values } = await parseMedia(
      buildEncryptedPdf({ info: OPTIONS.info }, revision, "secret", ""),
    );

    expect(values).toEqual({ Title: "Report" });
  });

  test("rejects a document that needs a user password", async () => {
    const result = parseMedia(buildEncryptedPdf({}, revision, "secret"));

    await expect(result).rejects.toMatchObject({ rejectionCause: "password_protected" });
  });
});

test("decrypts an attachment", async () => {
  const attachments = { "photo.jpg": buildJpeg({ exif: { Software: "Editor" } }) };

  const { document } = await parseMedia(buildEncryptedPdf({ attachments }, 4));

  expect(document.attachments).toMatchObject([{ fields: [{ value: "Editor" }] }]);
});

test.each([
  ["the document's EFF entry", "/EFF /StdCF", ""],
  ["their own Crypt filter", "", "/Filter /Crypt /DecodeParms << /Name /StdCF >>"],
])("reads a document whose attachments alone need a password, by %s", async (_, entry, entries) => {
  const hash = `<${"07".repeat(32)}>`;
  const trailerEntries = `${INFO_TRAILER_ENTRY} /Encrypt << /Filter /Standard /V 4 /R 4 /P -4
    /CF << /StdCF << /CFM /AESV2 >> >> /StmF /Identity /StrF /Identity /O ${hash} /U ${hash} ${entry} >>`;
  const attachments = { "photo.jpg": { entries, data: new Uint8Array(64) } };
  const pdf = buildPdfFile(buildPdfObjects({ info: OPTIONS.info, attachments }), {
    trailerEntries,
  });

  expect(await parseMedia(pdf)).toMatchObject({
    values: { Title: "Report" },
    skipped: [{ part: "photo.jpg", cause: "encrypted" }],
  });
});

test("applyRc4 matches a known test vector", () => {
  const ciphertext = applyRc4(joinBytes("Key"), joinBytes("Plaintext"));

  expect(Buffer.from(ciphertext).toString("hex")).toBe("bbf316e8d940af0ad3");
});

test("throws only input errors for corrupt data", async () => {
  await assertThrowsOnlyInputErrors(buildEncryptedPdf({ info: OPTIONS.info }, 4), parseMedia);
});
