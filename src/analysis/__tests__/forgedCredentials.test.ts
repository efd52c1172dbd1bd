import * as fc from "fast-check";

import { analyzeBytes } from "../../../test/analyzeBytes";
import { buildBox } from "../../../test/builders/buildBox";
import { buildCertificate } from "../../../test/builders/buildCertificate";
import { CAMERA_EXIF } from "../../../test/builders/buildExif";
import { buildJpeg } from "../../../test/builders/buildJpeg";
import { buildManifestStore, buildSourceTypeUri } from "../../../test/builders/buildManifestStore";
import { buildMp4 } from "../../../test/builders/buildMp4";
import { buildPdf } from "../../../test/builders/buildPdf";
import { buildPng, buildPngChunk } from "../../../test/builders/buildPng";
import { buildSignedFile } from "../../../test/builders/buildSignedFile";
import { buildWav } from "../../../test/builders/buildWav";
import { joinBytes } from "../../../test/builders/joinBytes";
import { overwriteText } from "../../../test/builders/overwriteText";
import { padBytes } from "../../../test/builders/padBytes";
import { parseMedia } from "../../../test/parseMedia";
import { getCredentialsState } from "../c2pa/credentialsState";
import { isHashAssertion } from "../c2pa/ManifestStore";
import { readManifestStore } from "../c2pa/readManifestStore";
import { mockTrustAnchor } from "../c2pa/trust/__tests__/mockTrustAnchor";
import { FileRejectedError } from "../errors";

jest.mock("../c2pa/trust/loadTrustAnchors");

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 50 };
const root = buildCertificate({ commonName: "Root", isAuthority: true });
const CAMERA_MANIFEST = {
  signer: buildCertificate({ issuer: root }),
  actions: [{ action: "c2pa.created", digitalSourceType: buildSourceTypeUri("digitalCapture") }],
  assertions: { "stds.exif": { "tiff:Make": "Signed Make" } },
};

/** Each embeds a store in a file whose picture or sound depends on `level`. */
const EMBEDDERS = {
  JPEG: (manifestStore, level = 0) =>
    buildJpeg({ manifestStore, exif: CAMERA_EXIF, scanData: new Uint8Array(64).fill(level) }),
  PNG: (manifestStore, level = 0) =>
    buildPng({ manifestStore, width: 4, height: 4, rgba: new Uint8Array(64).fill(level) }),
  MP4: (manifestStore, level = 0) =>
    buildMp4({ manifestStore, sei: { uuid: "00".repeat(16), text: `frame ${level}` } }),
  WAV: (manifestStore, level = 0) =>
    buildWav({ manifestStore, samples: new Uint8Array(160).fill(level) }),
};

beforeEach(() => mockTrustAnchor(root));

async function readState(bytes) {
  try {
    const { credentials } = await analyzeBytes(bytes);
    return credentials && `${getCredentialsState(credentials)}, ${credentials.bindingStatus}`;
  } catch (error) {
    if (error instanceof FileRejectedError) return null;
    throw error;
  }
}

async function expectValidationFailure(bytes) {
  expect((await readState(bytes)) ?? "absent").not.toMatch(/verified|intact|, match/);
}

async function readStoreBytes(file) {
  return joinBytes(...(await parseMedia(file)).manifestStore.parts);
}

async function readActiveManifest(file) {
  return (await readManifestStore(await readStoreBytes(file))).activeManifest;
}

/** The signature is deterministic, so this equals the store of `file` with its padding cut out. */
async function buildUnpaddedStore(file) {
  const binding = (await readActiveManifest(file)).assertions.find(isHashAssertion);
  const assertions = { ...CAMERA_MANIFEST.assertions, [binding.label]: binding.content };
  return buildManifestStore({ ...CAMERA_MANIFEST, assertions });
}

function spliceBytes(bytes, offset, deletedCount, insertedBytes) {
  return joinBytes(bytes.subarray(0, offset), insertedBytes, bytes.subarray(offset + deletedCount));
}

function listOffsets(file, part) {
  const startOffset = Buffer.from(file).indexOf(part);
  return Array.from(part, (_, index) => startOffset + index);
}

/** Generates copies of `file` in which the byte at one of `offsets` differs. */
function generateByteMutations(file, offsets) {
  return fc
    .tuple(fc.constantFrom(...offsets), fc.integer({ min: 1, max: 255 }))
    .map(([offset, mask]) => spliceBytes(file, offset, 1, [file[offset] ^ mask]));
}

describe.each(Object.entries(EMBEDDERS))("a signed %s", (format, embedStore) => {
  const file = buildSignedFile(embedStore, CAMERA_MANIFEST);

  /** All bytes but the store and its framing. In MP4 the unhashed `ftyp` precedes them. */
  async function listContentOffsets() {
    const storeOffsets = listOffsets(file, await readStoreBytes(file));
    const firstOffset = format === "MP4" ? 0 : storeOffsets[0] - 12;
    return [...file.keys()].filter(
      (offset) => offset < firstOffset || offset > storeOffsets.at(-1) + 4,
    );
  }

  test("is verified", async () => {
    expect(await readState(file)).toBe("verified, match");
  });

  test("fails validation with a changed byte of content", async () => {
    const copies = generateByteMutations(file, await listContentOffsets());

    await fc.assert(fc.asyncProperty(copies, expectValidationFailure), PROPERTY_OPTIONS);
  });

  test("fails validation with inserted, deleted or appended content", async () => {
    const offsets = fc.oneof(
      fc.constantFrom(...(await listContentOffsets())),
      fc.constant(file.length),
    );
    const copies = fc
      .tuple(offsets, fc.nat(16), fc.uint8Array({ maxLength: 16 }))
      .map((edit) => spliceBytes(file, ...edit))
      .filter((copy) => copy.length !== file.length);

    await fc.assert(fc.asyncProperty(copies, expectValidationFailure), PROPERTY_OPTIONS);
  });

  test("fails validation with a changed byte of an assertion or the claim", async () => {
    const { assertions, claimBytes } = await readActiveManifest(file);
    const parts = [claimBytes, ...assertions.map(({ hashedBytes }) => hashedBytes)];
    const copies = generateByteMutations(
      file,
      parts.flatMap((part) => listOffsets(file, part)),
    );

    await fc.assert(fc.asyncProperty(copies, expectValidationFailure), PROPERTY_OPTIONS);
  });

  test("is changed if its store is moved to other content", async () => {
    const forgery = embedStore(await readStoreBytes(file), 1);

    expect(await analyzeBytes(forgery)).toMatchObject({
      verdict: "suspicious",
      reasonKey: "credentials_changed",
    });
  });

  test("is invalid if its claim is combined with the hash of other content", async () => {
    const rehashedFile = buildSignedFile((store) => embedStore(store, 1), CAMERA_MANIFEST);
    const [signed, rehashed] = await Promise.all([file, rehashedFile].map(readActiveManifest));
    const forgery = rehashedFile.slice();
    for (const part of ["claimBytes", "signatureBytes"]) {
      forgery.set(signed[part], listOffsets(rehashedFile, rehashed[part])[0]);
    }

    expect(await analyzeBytes(forgery)).toMatchObject({
      verdict: "suspicious",
      reasonKey: "credentials_invalid",
      credentials: {
        bindingStatus: "unchecked",
        signerStatus: "unknown",
        actions: [{ isConfirmed: false }],
      },
    });
  });
});

test.each(["JPEG", "PNG"])(
  "a %s is changed if another picture replaces the padding of its store",
  async (format) => {
    const embedStore = EMBEDDERS[format];
    const file = buildSignedFile(embedStore, { ...CAMERA_MANIFEST, paddingLength: 2000 });
    const otherImage = embedStore(await buildUnpaddedStore(file), 1);

    const forgery = spliceBytes(file, 0, otherImage.length, otherImage);

    expect(await readState(forgery)).toBe("changed, mismatch");
  },
);

test("changed credentials do not supply the camera's name", async () => {
  const embedStore = (manifestStore) => buildJpeg({ manifestStore, comment: "Original" });
  const jpeg = overwriteText(buildSignedFile(embedStore, CAMERA_MANIFEST), "Original", "Modified");

  const { evidence } = await analyzeBytes(jpeg);

  expect(evidence.map(({ finding }) => finding)).toEqual(["credentials_changed", "missing_camera"]);
});

test("a PNG is changed by a second store", async () => {
  const png = buildSignedFile(EMBEDDERS.PNG, CAMERA_MANIFEST);
  const endOffset = png.length - buildPngChunk("IEND").length;

  const forgery = spliceBytes(png, endOffset, 0, buildPngChunk("caBX", buildManifestStore()));

  expect(await readState(forgery)).toBe("changed, mismatch");
});

test("a PDF is changed by an incremental update", async () => {
  const pdf = buildSignedFile((manifestStore) => buildPdf({ manifestStore }), CAMERA_MANIFEST);

  const forgery = joinBytes(pdf, "\n99 0 obj\n(Added)\nendobj\n%%EOF\n");

  expect(await readState(forgery)).toBe("changed, mismatch");
});

test("a PDF inside the unhashed boxes of a signed video is changed", async () => {
  const mp4 = buildSignedFile(EMBEDDERS.MP4, { ...CAMERA_MANIFEST, paddingLength: 4000 });
  const mediaOffset = Buffer.from(mp4).indexOf("mdat") - 4;
  const pdf = buildPdf({ manifestStore: await buildUnpaddedStore(mp4) });

  const forgery = spliceBytes(
    mp4,
    0,
    mediaOffset,
    buildBox("uuid", padBytes(pdf, mediaOffset - 8)),
  );

  expect(await readState(forgery)).toBe("changed, mismatch");
});
