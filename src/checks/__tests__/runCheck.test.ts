import { createPhoneServices } from "../../../test/app/createPhoneServices";
import { writeTemporaryFile } from "../../../test/app/phone";
import { buildCheck, buildEvidence } from "../../../test/builders/buildCheck";
import { buildMp4 } from "../../../test/builders/buildMp4";
import { analyzePixels } from "../../analysis/pixels/analyzePixels";
import { getThumbnailPaths } from "../getThumbnailPaths";
import { runCheck } from "../runCheck";
import { openRepository } from "./openRepository";

jest.mock("../../analysis/pixels/analyzePixels", () => ({ analyzePixels: jest.fn() }));

const VISIBLE_MARK = buildEvidence({
  source: "visible_watermark",
  kind: "indication",
  finding: "visible_mark",
  frameTimesSec: [2.5, 6],
  region: { x: 0.9, y: 0.9, width: 0.05, height: 0.05 },
});

test.each([
  ["its first frame", [], 0, "preview"],
  ["the first frame with a visible mark", [VISIBLE_MARK], 2.5, "markedFrame"],
])("a video's thumbnail is %s", async (_, evidence, expectedTimeSec, expectedPathName) => {
  analyzePixels.mockResolvedValue({ evidence, coverage: buildCheck().coverage.pixels });
  const services = createPhoneServices();
  const createVideoPreview = jest.spyOn(services.thumbnails, "createVideoPreview");
  const file = { uri: writeTemporaryFile(buildMp4()), name: "clip.mp4", source: "files" };
  const context = { services, repository: await openRepository(), onProgress() {} };

  const { check } = await runCheck({ file, isDeep: true }, context);

  expect(createVideoPreview).toHaveBeenLastCalledWith(file.uri, expectedTimeSec);
  expect(check.thumbnailPath).toBe(getThumbnailPaths(check.id)[expectedPathName]);
});
