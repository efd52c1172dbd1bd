import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { withTemporaryDirectory } from "../../../scripts/withTemporaryDirectory";
import { buildHeif } from "../../../test/builders/buildHeif";
import { buildMp4 } from "../../../test/builders/buildMp4";
import { analyzePath } from "../analyzePath";

const SAMPLE_DIRECTORY = join(__dirname, "../../samples");

test.each([
  ["IMG_4821.jpg", "no_traces"],
  ["IMG-WA0012.jpg", "suspicious"],
  ["moonlit-valley.jpg", "likely_ai"],
  ["sunset-ridge.png", "ai_generated"],
  ["evening-chimes.wav", "ai_generated"],
  ["press-kit.pdf", "ai_generated"],
])("the sample %s gives %s", async (fileName, verdict) => {
  expect(await analyzePath(join(SAMPLE_DIRECTORY, fileName))).toMatchObject({ verdict });
});

test.each([
  ["photo.jpeg", "heic", buildHeif()],
  ["voice-note.dat", "m4a", buildMp4({ handlerType: "soun" })],
])("reads %s as %s, by its content", async (fileName, format, bytes) => {
  const analysis = await withTemporaryDirectory((directory) => {
    writeFileSync(join(directory, fileName), bytes);
    return analyzePath(join(directory, fileName));
  });

  expect(analysis).toMatchObject({ description: { format } });
});

test.each([
  ["a missing file", join(SAMPLE_DIRECTORY, "missing.jpg")],
  ["a directory", SAMPLE_DIRECTORY],
])("reports %s as unreadable", async (_name, path) => {
  expect(await analyzePath(path)).toMatchObject({ error: "unreadable" });
});
