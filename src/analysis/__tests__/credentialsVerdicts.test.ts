import { analyzeBytes } from "../../../test/analyzeBytes";
import { buildBox } from "../../../test/builders/buildBox";
import { buildCertificate } from "../../../test/builders/buildCertificate";
import { CAMERA_EXIF } from "../../../test/builders/buildExif";
import { buildSourceTypeUri } from "../../../test/builders/buildManifestStore";
import { buildPng, buildPngChunk } from "../../../test/builders/buildPng";
import { buildSignedFile } from "../../../test/builders/buildSignedFile";
import { joinBytes } from "../../../test/builders/joinBytes";

function buildAction(action, sourceType) {
  return { action, digitalSourceType: buildSourceTypeUri(sourceType) };
}

function buildSignedPng(options) {
  return buildSignedFile(
    (manifestStore) => buildPng({ manifestStore, exif: CAMERA_EXIF }),
    options,
  );
}

const GENERATION = buildAction("c2pa.created", "trainedAlgorithmicMedia");

test.each(["digitalCapture", "computationalCapture", "composite", "algorithmicMedia"])(
  "finds no evidence in credentials that declare %s",
  async (sourceType) => {
    const png = buildSignedPng({
      actions: [buildAction("c2pa.created", sourceType)],
      signer: buildCertificate({ organization: "Google LLC" }),
    });

    const analysis = await analyzeBytes(png);

    expect(analysis).toMatchObject({ evidence: [], credentials: { signatureStatus: "valid" } });
  },
);

test("gives one item for a declaration with its agent and claim generator", async () => {
  const actions = [{ ...GENERATION, softwareAgent: { name: "DALL·E" } }];

  const analysis = await analyzeBytes(buildSignedPng({ actions, claimGenerator: "ChatGPT" }));

  expect(analysis.evidence).toMatchObject([{ source: "c2pa", kind: "proof", strength: "strong" }]);
});

test.each([
  ["GPT-4o", "OpenAI", "ChatGPT"],
  ["Google C2PA Core Generator Library", "Google LLC", "Google AI"],
  ["Adobe_Firefly/1.0 adobe_c2pa/0.7.6", "Adobe Inc.", "Adobe Firefly"],
  ["c2pa-rs", "RUNWAY AI, INC.", "Runway"],
  ["Example_Diffusion/2.1", "Example Studio", "Example Diffusion"],
  ["c2pa-rs", "Example Studio", null],
])(
  "names the claim generator %s of %s as %s",
  async (claimGenerator, organization, expectedName) => {
    const signer = buildCertificate({ organization });

    const analysis = await analyzeBytes(
      buildSignedPng({ actions: [GENERATION], claimGenerator, signer }),
    );

    expect(analysis.evidence).toMatchObject([{ detectorName: expectedName }]);
  },
);

test("takes a generator's agent as proof without a source type", async () => {
  const actions = [{ action: "c2pa.created", softwareAgent: "Dreamina/7.5.0" }];

  const analysis = await analyzeBytes(buildSignedPng({ actions, claimVersion: 1 }));

  expect(analysis).toMatchObject({ verdict: "ai_generated", reasonKey: "credentials_made" });
});

test.each([
  ["actions", [{ action: "c2pa.created", description: "AI Generated Image" }]],
  ["c2pa.digital-source-type", { value: "trainedAlgorithmicMedia" }],
  ["com.adobe.generative-ai", { description: "Example Diffusion" }],
])("finds a declaration in the non-standard assertion %s", async (label, content) => {
  const analysis = await analyzeBytes(buildSignedPng({ assertions: { [label]: content } }));

  expect(analysis).toMatchObject({ verdict: "ai_generated", reasonKey: "credentials_made" });
});

test("reports a generative edit as edited with AI", async () => {
  const actions = [buildAction("c2pa.edited", "compositeWithTrainedAlgorithmicMedia")];

  const analysis = await analyzeBytes(buildSignedPng({ actions }));

  expect(analysis).toMatchObject({ verdict: "ai_generated", reasonKey: "credentials_edited" });
});

test.each([
  ["parentOf", "c2pa.opened", "credentials_made"],
  ["componentOf", "c2pa.placed", "credentials_contains"],
])("finds AI that only a %s ingredient declares", async (relationship, action, reasonKey) => {
  const png = buildSignedPng({
    actions: [{ action }],
    ingredients: [{ relationship, actions: [GENERATION] }],
  });

  const analysis = await analyzeBytes(png);

  expect(analysis).toMatchObject({ verdict: "ai_generated", reasonKey });
});

test("keeps the verdict when the certificate has expired", async () => {
  const signer = buildCertificate({ notAfter: "2021-01-01" });

  const analysis = await analyzeBytes(buildSignedPng({ actions: [GENERATION], signer }));

  expect(analysis).toMatchObject({
    verdict: "ai_generated",
    credentials: { signerStatus: "expired" },
  });
});

test("keeps the verdict, unconfirmed, when a chunk was added after signing", async () => {
  const endChunk = buildPngChunk("IEND");
  const signedChunks = buildSignedPng({ actions: [GENERATION] }).subarray(0, -endChunk.length);
  const png = joinBytes(signedChunks, buildPngChunk("tEXt", "Title\0Resold"), endChunk);

  const analysis = await analyzeBytes(png);

  expect(analysis).toMatchObject({
    verdict: "ai_generated",
    credentials: { signatureStatus: "valid", bindingStatus: "mismatch" },
  });
});

test("does not trust a self-signed certificate that names a known company", async () => {
  const signer = buildCertificate({ organization: "OpenAI" });

  const analysis = await analyzeBytes(buildSignedPng({ actions: [GENERATION], signer }));

  expect(analysis.credentials).toMatchObject({ signerName: "OpenAI", signerStatus: "unknown" });
});

describe("with a malformed assertion", () => {
  const assertions = { "org.example.notes": buildBox("cbor", [0xa1]) };
  const png = buildSignedPng({ actions: [GENERATION], assertions });

  test("keeps the declaration of another assertion", async () => {
    expect((await analyzeBytes(png)).verdict).toBe("ai_generated");
  });

  test("lists C2PA as skipped", async () => {
    const { coverage } = await analyzeBytes(png);

    expect(coverage.skipped).toEqual([{ part: "C2PA", cause: "malformed" }]);
  });
});
