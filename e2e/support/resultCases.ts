import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

import { expect } from "@playwright/test";
import sharp from "sharp";

import { buildCertificate } from "../../test/builders/buildCertificate";
import { buildSourceTypeUri } from "../../test/builders/buildManifestStore";
import { buildPdf, buildPdfImage } from "../../test/builders/buildPdf";
import { buildPng, buildPngChunk } from "../../test/builders/buildPng";
import { buildSignedFile } from "../../test/builders/buildSignedFile";
import { joinBytes } from "../../test/builders/joinBytes";
import { createEncoder } from "../../test/pixels/createEncoder";
import { embedFingerprint } from "../../test/pixels/embedPattern";
import { buildMarkedImage, buildVideo, SAMPLES } from "./files";

const PNG_HEADER_LENGTH = 33;
const CAPTURE = { action: "c2pa.created", digitalSourceType: buildSourceTypeUri("digitalCapture") };
const AI_EDIT = {
  action: "c2pa.edited",
  softwareAgent: { name: "Adobe Firefly" },
  digitalSourceType: buildSourceTypeUri("compositeWithTrainedAlgorithmicMedia"),
};

async function buildSignedPhoto(action = CAPTURE, width = 800, height = 600) {
  const png = await sharp(SAMPLES.cameraPhoto).resize(width, height).keepExif().png().toBuffer();
  const [header, body] = [png.subarray(0, PNG_HEADER_LENGTH), png.subarray(PNG_HEADER_LENGTH)];
  return buildSignedFile((store) => joinBytes(header, buildPngChunk("caBX", store), body), {
    claimGenerator: "Example Camera",
    actions: [action],
    signer: buildCertificate({ organization: "Example Optics" }),
  });
}

async function buildForgedPhoto() {
  const bytes = Buffer.from(await buildSignedPhoto());
  bytes.write("Another", bytes.indexOf("Example Camera"));
  return bytes;
}

/** A feed with the square `jpeg` between a post's header and two comments. */
function buildFeedScreenshot(jpeg) {
  const rows = [260, 1750, 2030].map(
    (y) => `<circle cx="90" cy="${y}" r="56"/>
      <rect x="180" y="${y - 18}" width="380" height="36" rx="18"/>
      <rect x="34" y="${y + 100}" width="840" height="36" rx="18"/>`,
  );
  const feed = `<svg width="1080" height="2340">
    <rect width="100%" height="100%" fill="white"/><g fill="#DCDCE0">${rows.join("")}</g>
  </svg>`;
  return sharp(Buffer.from(feed))
    .composite([{ input: jpeg, left: 28, top: 560 }])
    .png()
    .toBuffer();
}

/** White shapes on a transparent background. */
function buildTransparentPng() {
  const shapes = `<svg width="600" height="400"><circle cx="300" cy="200" r="120" fill="white"/></svg>`;
  return sharp(Buffer.from(shapes)).png().toBuffer();
}

function runFfmpeg(inputArguments, outputArguments, input) {
  const ffmpegArguments = `-v error ${inputArguments} -map_metadata -1 ${outputArguments} -`;
  return execFileSync("ffmpeg", ffmpegArguments.split(" "), { input });
}

function buildVoiceNote() {
  return runFfmpeg(`-i ${SAMPLES.aiAudio}`, "-ar 8000 -ac 1 -bitexact -f wav");
}

function buildEightSecondClip() {
  const input = `-loop 1 -framerate 1 -t 8 -i ${SAMPLES.strippedImage}`;
  return runFfmpeg(
    input,
    "-vf scale=320:240,fps=24 -c:v vp9 -deadline realtime -movflags empty_moov -f mp4",
  );
}

/** The hue changes, because Deep Detection examines identical frames only once. */
async function buildMarkedVideo() {
  const { bytes } = await buildMarkedImage();
  return runFfmpeg(
    "-f jpeg_pipe -framerate 4 -i -",
    "-vf loop=7:1,hue=h=12*n -c:v vp9 -crf 20 -pix_fmt yuv420p -movflags empty_moov -f mp4",
    bytes,
  );
}

async function buildFingerprintedImage() {
  const size = { width: 1456, height: 816 };
  const data = await sharp(SAMPLES.strippedImage).resize(size).ensureAlpha().raw().toBuffer();
  const pixels = await embedFingerprint({ ...size, data });
  return createEncoder(pixels).resize(1280).jpeg({ quality: 90 }).toBuffer();
}

function buildPixelEvidence(finding, field, strength) {
  const item = { source: "frequency", kind: "indication", value: "1280 × 960 px" };
  return { ...item, finding, field, strength, detectorName: null };
}

function buildLongDocument() {
  const scan = buildPdfImage("scan", "/Filter /JBIG2Decode /Width 800 /Height 600");
  return buildPdf({ pages: [{ images: [scan] }, ...Array(34).fill({})] });
}

/**
 * Each state of Result. `file` is a sample, or `name` and `build` give one. `textKey` names a text
 * that only this state shows. `credentials` and `stored` change the saved check, for states that no
 * file of our own can reach, and open it from Home's recent checks.
 */
const METADATA_CASES = {
  "chat-copy": { file: SAMPLES.strippedImage, isFree: true, textKey: "headline.copy" },
  proof: { file: SAMPLES.aiImage, textKey: "caveat.credentialsSay" },
  edited: { build: () => buildSignedPhoto(AI_EDIT), textKey: "caveat.edited" },
  "proof-unconfirmed": {
    build: () => joinBytes(readFileSync(SAMPLES.aiImage), "appended"),
    textKey: "caveat.unconfirmed.changed",
  },
  "likely-from-tags": { file: SAMPLES.likelyAiImage, textKey: "evidence.hint.summary" },
  "no-traces": { file: SAMPLES.cameraPhoto, textKey: "caveat.noTraces" },
  screenshot: {
    name: "Screenshot 0412.png",
    build: async () => buildFeedScreenshot((await buildMarkedImage()).bytes),
    textKey: "headline.screenshot",
  },
  transparent: { build: buildTransparentPng, textKey: "caveat.stripped" },
  "no-thumbnail": {
    file: SAMPLES.cameraPhoto,
    stored: { thumbnailPath: null },
    textKey: "caveat.noTraces",
  },
};

const CREDENTIALS_CASES = {
  "credentials-verified": {
    build: buildSignedPhoto,
    credentials: { signerStatus: "trusted", signedAt: "2025-12-16T12:00:00Z" },
    textKey: "credentials.cameraTitle",
  },
  "credentials-intact": { build: buildSignedPhoto, textKey: "credentials.state.intact.title" },
  "credentials-changed": {
    build: async () => joinBytes(await buildSignedPhoto(CAPTURE, 600, 800), "appended"),
    textKey: "credentials.state.changed.title",
  },
  "credentials-invalid": { build: buildForgedPhoto, textKey: "credentials.state.invalid.title" },
  "credentials-location-removed": {
    build: buildSignedPhoto,
    credentials: { bindingStatus: "mismatch", isLocationRemoved: true },
    textKey: "credentials.state.location_removed.title",
  },
  "credentials-unchecked": {
    build: buildSignedPhoto,
    credentials: { bindingStatus: "unchecked" },
    textKey: "credentials.state.unchecked.title",
  },
};

const MEDIA_CASES = {
  audio: { file: SAMPLES.aiAudio, textKey: "kind.proof" },
  "voice-note": {
    name: "PTT-20270109-WA0003.wav",
    build: buildVoiceNote,
    textKey: "steps.callBack.title",
  },
  "audio-without-waveform": {
    name: "Audio Message.caf",
    build: () =>
      runFfmpeg(`-i ${SAMPLES.aiAudio}`, "-ar 8000 -ac 1 -c:a adpcm_ima_qt -bitexact -f caf"),
    textKey: "audio.unsupported",
  },
  "old-clip": { file: SAMPLES.aiAudio, stored: {}, textKey: "audio.unavailable" },
  "video-copy": {
    name: "VID-20270109-WA0002.mp4",
    build: () => buildVideo(readFileSync(SAMPLES.strippedImage)).bytes,
    textKey: "headline.copy",
  },
  "video-length": {
    name: "clip.mp4",
    build: buildEightSecondClip,
    textKey: "evidence.title.generator_length",
  },
  pdf: { file: SAMPLES.aiDocument, textKey: "caveat.partial" },
  "pdf-partly-read": {
    name: "annual-report.pdf",
    build: buildLongDocument,
    isDeep: true,
    textKey: "deep.outcome.unsupported.title",
  },
};

const PIXEL_CASES = {
  mark: {
    name: "IMG-WA0007.jpg",
    build: async () => (await buildMarkedImage()).bytes,
    isDeep: true,
    textKey: "evidence.corner.bottomRight",
  },
  "mark-mirrored": {
    build: async () =>
      sharp((await buildMarkedImage()).bytes)
        .flop()
        .png()
        .toBuffer(),
    isDeep: true,
    textKey: "evidence.mirrored",
  },
  "mark-in-screenshot": {
    name: "Screenshot 0412.png",
    build: async () => buildFeedScreenshot((await buildMarkedImage()).bytes),
    isDeep: true,
    textKey: "evidence.corner.bottomRight",
  },
  "mark-in-video": {
    name: "storm-clip.mp4",
    build: buildMarkedVideo,
    isDeep: true,
    textKey: "evidence.corner.bottomRight",
  },
  fingerprint: {
    name: "IMG-WA0011.jpg",
    build: buildFingerprintedImage,
    isDeep: true,
    textKey: "evidence.summary.decoder_fingerprint",
  },
  impression: {
    file: SAMPLES.strippedImage,
    isDeep: true,
    stored: { evidence: [buildPixelEvidence("learned_appearance", "Pixels › Classifier", "weak")] },
    textKey: "caveat.impression",
  },
  "impression-and-texture": {
    file: SAMPLES.strippedImage,
    isDeep: true,
    stored: {
      verdict: "likely_ai",
      evidence: [
        buildPixelEvidence("texture_statistics", "Pixels › Texture statistics", "moderate"),
        buildPixelEvidence("learned_appearance", "Pixels › Classifier", "moderate"),
      ],
    },
    textKey: "caveat.severalSigns",
  },
  "deep-found-nothing": {
    file: SAMPLES.strippedImage,
    isDeep: true,
    textKey: "deep.outcome.completed.title",
  },
  "deep-partial": {
    build: () => sharp(SAMPLES.strippedImage).resize(200, 150).png().toBuffer(),
    isDeep: true,
    textKey: "deep.outcome.partial.title",
  },
  "deep-too-small": { build: buildPng, isDeep: true, textKey: "deep.outcome.too_small.title" },
  "deep-failed": {
    build: () =>
      buildPng({ width: 600, height: 400, chunks: [buildPngChunk("IDAT", "not deflate data")] }),
    isDeep: true,
    textKey: "deep.status.failed",
  },
};

export const RESULT_CASES = {
  ...METADATA_CASES,
  ...CREDENTIALS_CASES,
  ...MEDIA_CASES,
  ...PIXEL_CASES,
};

/** Checks the case's file, with Premium unless `isFree`, and asserts its state. */
export async function openResult(app, resultCase) {
  const { file, name = "IMG_2040.png", build, isDeep = false, credentials, stored } = resultCase;
  if (!resultCase.isFree) await app.grantPremium();
  await app.setSettings({ isDeepDetectionEnabled: isDeep });
  await app.checkFile(file ?? { name, bytes: await build() });

  if (credentials || stored) {
    await app.press("result.checkAnother");
    const fileName = await app.runInApp(updateLatestCheck, { credentials, stored });
    await app.page.getByRole("button", { name: fileName }).click();
  }
  await expect(findCaseText(app, resultCase)).toBeVisible();
}

/** The text that identifies the case's state. */
export function findCaseText(app, { textKey }) {
  return app.page.getByText(app.t(textKey)).filter({ visible: true }).first();
}

async function updateLatestCheck({ repository }, { credentials, stored }) {
  const [{ id }] = await repository.listChecks({ limit: 1 });
  const check = { ...(await repository.getCheck(id)), ...stored };
  if (credentials) Object.assign(check.credentials, credentials);
  await repository.saveCheck(check, { isFreeCheck: false });
  return check.fileName;
}
