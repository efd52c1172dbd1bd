import { readFileSync } from "node:fs";

import { buildEncryptedPdf } from "../../test/builders/buildEncryptedPdf";
import { SAMPLES, writeLongRecording } from "../support/files";
import { describeVariants, test } from "./describeVariants";

/** For each error code, a function that returns a file with that error. */
const REJECTED_FILE_BUILDERS = {
  unreadable: () => ({ name: "notes.jpg", bytes: "Shopping list" }),
  incomplete: () => ({
    name: "cut.jpg",
    bytes: readFileSync(SAMPLES.cameraPhoto).subarray(0, 9000),
  }),
  too_large: (testInfo) => writeLongRecording(testInfo.outputPath("concert.wav"), 501),
  password_protected: () => ({ name: "contract.pdf", bytes: buildEncryptedPdf({}, 4, "secret") }),
};

const PICKER_STATUS_CASES = [
  { status: "link_shared", name: "sheet-link", textKey: "prompt.error.link_shared.title" },
  { status: "photo_access_denied", name: "sheet-photo-access", textKey: "prompt.openSettings" },
  { status: "clipboard_empty", name: "home-clipboard-empty", textKey: "home.clipboardEmpty" },
];

describeVariants(() => {
  for (const [errorCode, buildFile] of Object.entries(REJECTED_FILE_BUILDERS)) {
    test(`rejected file: ${errorCode}`, async ({ app, capture }, testInfo) => {
      await app.pickFile(buildFile(testInfo));

      await capture(`sheet-${errorCode.replace("_", "-")}`, `prompt.error.${errorCode}.body`);
    });
  }

  test("rejected file: unsupported_format", async ({ app, capture }) => {
    await app.pickFile({ name: "poster.psd", bytes: "8BPS\0\x01".padEnd(64, "\0") });

    const message = app.findMessage("prompt.error.unsupported_format.body", { formatName: "PSD" });
    await capture("sheet-unsupported-format", message);
  });

  for (const { status, name, textKey } of PICKER_STATUS_CASES) {
    test(`picker status: ${status}`, async ({ app, capture }) => {
      await app.stubMethod("services.inputs.pickPhotos", { status });

      await app.press("source.photos");

      await capture(name, textKey);
    });
  }

  test("a plan that ends before its check", async ({ app, capture }) => {
    await app.runInApp(({ input }) =>
      input.setState({ prompt: { type: "error", errorCode: "premium_required" } }),
    );

    await capture("sheet-premium-required", "prompt.error.premium_required.title");
  });

  test.describe("with a saved check", () => {
    test.beforeEach(({ app }) => app.fillHistory([SAMPLES.strippedImage]));

    async function requestDeepDetection(app) {
      await app.grantPremium();
      await app.findCheckRow("IMG-WA0012.jpg").click();
      await app.press("deep.run");
    }

    test("the same file again", async ({ app, capture }) => {
      await app.pickFile(SAMPLES.strippedImage);

      await capture("sheet-duplicate", "prompt.duplicate.freeCheckNote");
    });

    test("Deep Detection needs the file", async ({ app, capture }) => {
      await requestDeepDetection(app);

      await capture("sheet-file-needed", "prompt.file_needed.title");
    });

    test("Deep Detection gets a different file", async ({ app, capture }) => {
      await requestDeepDetection(app);

      await app.pickFile(SAMPLES.aiImage, "prompt.pickFrom.files");

      await capture("sheet-different-file", "prompt.different_file.title");
    });

    test("Deep Detection needs a shared bitmap again", async ({ app, capture }) => {
      await app.runInApp(async ({ history, input, repository }) => {
        const checkToReplace = await repository.getCheck(history.getState().recentChecks[0].id);
        checkToReplace.coverage.isReencoded = true;
        input.setState({ prompt: { type: "file_needed", checkToReplace } });
      });

      await capture("sheet-share-needed", "prompt.share_needed.title");
    });
  });
});
