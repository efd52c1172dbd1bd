import { readFileSync } from "node:fs";

import { buildSourceTypeUri } from "../../test/builders/buildManifestStore";
import { buildPng, buildPngChunk } from "../../test/builders/buildPng";
import { buildSignedFile } from "../../test/builders/buildSignedFile";
import { joinBytes } from "../../test/builders/joinBytes";
import { buildMarkedImage, buildVideo, SAMPLES } from "../support/files";
import { describeVariants, test } from "./describeVariants";

const PARAMETERS = `${"a misty mountain ridge at sunset, layered hills, soft light, ".repeat(5)}
Steps: 30, Sampler: Euler a, CFG scale: 7, Seed: 1234, Size: 1024x1024`;

function buildEditedImage() {
  const digitalSourceType = buildSourceTypeUri("compositeWithTrainedAlgorithmicMedia");
  return buildSignedFile((manifestStore) => buildPng({ manifestStore }), {
    actions: [{ action: "c2pa.edited", digitalSourceType }],
  });
}

describeVariants(() => {
  test.beforeEach(({ app }) => app.grantPremium());

  async function captureResult(app, capture, name, reportTextKey = "report.checkedOn") {
    await capture(`result-${name}`);
    await app.press("result.shareCard");
    await capture(`card-${name}`, "share.share");
    await app.press("common.close");
    await app.press("result.seeFullReport");
    await capture(`report-${name}`, "report.title");
    await capture(`report-${name}-scrolled`, reportTextKey);
    await app.press("common.back");
    await app.press("result.checkAnother");
  }

  test("verdicts from metadata", async ({ app, capture }) => {
    await app.press("deep.name", "switch");
    for (const [name, file] of Object.entries({
      proof: SAMPLES.aiImage,
      "no-traces": SAMPLES.cameraPhoto,
      suspicious: SAMPLES.strippedImage,
      audio: SAMPLES.aiAudio,
      pdf: SAMPLES.aiDocument,
      "long-value": { name: "00042.png", bytes: buildPng({ text: { parameters: PARAMETERS } }) },
    })) {
      await app.checkFile(file);
      await captureResult(app, capture, name);
    }
  });

  test("verdicts from pixels", async ({ app, capture }) => {
    const markedImage = await buildMarkedImage();
    await app.checkFile(markedImage);
    await captureResult(app, capture, "likely-ai", "report.pixelCaveat");
    await app.checkFile(buildVideo(markedImage.bytes));
    await captureResult(app, capture, "video");
  });

  test("notices", async ({ app, capture }) => {
    const undecodablePng = buildPng({
      width: 600,
      height: 400,
      chunks: [buildPngChunk("IDAT", "not deflate data")],
    });
    for (const [name, bytes] of Object.entries({
      edited: buildEditedImage(),
      unconfirmed: joinBytes(readFileSync(SAMPLES.aiImage), "appended"),
      "screenshot-too-small": buildPng({ exif: { UserComment: "Screenshot" } }),
      "deep-found-nothing": readFileSync(SAMPLES.strippedImage),
      "deep-failed": undecodablePng,
    })) {
      await app.checkFile({ name: "IMG_2040.png", bytes });
      await capture(`result-${name}`);
      await app.press("result.checkAnother");
    }
    await app.pasteImage(readFileSync(SAMPLES.aiImage));
    await capture("result-pasted", "result.notice.reencoded.title");
  });
});
