import { buildCheck } from "../../../../test/builders/buildCheck";
import { getTranslator } from "../../__tests__/getTranslator";
import { listCaveats } from "../listCaveats";

const t = getTranslator("en");

test("states that no_traces does not mean authentic", () => {
  expect(listCaveats(t, buildCheck({ verdict: "no_traces" }))).toEqual([
    "“No traces” means nothing was found, not that the file is authentic.",
  ]);
});

test.each(["suspicious", "likely_ai"])("states that %s is not proof", (verdict) => {
  expect(listCaveats(t, buildCheck({ verdict }))).toEqual(["An indication is not proof."]);
});

test("lists no caveat for an AI-generated image", () => {
  expect(listCaveats(t, buildCheck({ verdict: "ai_generated" }))).toEqual([]);
});

test("states that the sound of an audio file was not checked", () => {
  const check = buildCheck({ verdict: "ai_generated", mediaType: "audio" });

  expect(listCaveats(t, check)).toEqual(["Tags were checked. The sound was not."]);
});
