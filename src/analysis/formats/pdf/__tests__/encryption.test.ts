import { assertSurvivesCorruption } from "../../../../../test/assertSurvivesCorruption";
import { buildEncryptedPdf } from "../../../../../test/builders/buildEncryptedPdf";
import { buildJpeg } from "../../../../../test/builders/buildJpeg";
import { joinBytes } from "../../../../../test/builders/joinBytes";
import { parseBytes } from "../../../../../test/parseBytes";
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
    const { values } = await parseBytes(buildEncryptedPdf(OPTIONS, revision));

    expect(values).toEqual({ Title: "Report", "pdf:Producer": "Writer" });
  });

  test("reads an image's metadata without its pixel data", async () => {
    const { document, bytesRead } = await parseBytes(buildEncryptedPdf(OPTIONS, revision));

    expect(document.images[0].fields).toMatchObject([{ value: "Editor" }]);
    expect(bytesRead).toBeLessThan(100_000);
  });

  test("rejects a document that needs a user password", async () => {
    const result = parseBytes(buildEncryptedPdf({}, revision, "secret"));

    await expect(result).rejects.toMatchObject({ rejectionCause: "password_protected" });
  });
});

test("applyRc4 matches a known test vector", () => {
  const ciphertext = applyRc4(joinBytes("Key"), joinBytes("Plaintext"));

  expect(Buffer.from(ciphertext).toString("hex")).toBe("bbf316e8d940af0ad3");
});

test("survives corruption", async () => {
  await assertSurvivesCorruption(buildEncryptedPdf({ info: OPTIONS.info }, 4), parseBytes);
});
