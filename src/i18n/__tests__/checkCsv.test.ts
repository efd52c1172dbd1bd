import { parse } from "papaparse";

import { buildCheck, buildEvidence } from "../../../test/builders/buildCheck";
import { buildCheckRow, buildUncheckedFileRow, encodeCsv } from "../checkCsv";
import { getTranslator } from "./getTranslator";

const t = getTranslator("en");

function encodeAndParse(row) {
  return parse(encodeCsv(t, [row], "."), { header: true }).data[0];
}

function exportCheck(properties) {
  return encodeAndParse(buildCheckRow(t, buildCheck(properties)));
}

test("a check's row has its verdict, evidence and time", () => {
  expect(exportCheck({ createdAt: "2027-01-09T10:20:30.400Z" })).toMatchObject({
    Verdict: "AI-generated",
    Evidence: "Made with Midjourney (Strong · Proof)",
    "Checked (UTC)": "2027-01-09 10:20:30",
  });
});

test("starts with a byte order mark", () => {
  expect(encodeCsv(t, [], ".")).toMatch(/^\ufeff"File name","Verdict"/);
});

test("uses semicolons where the decimal separator is a comma", () => {
  expect(encodeCsv(t, [], ",")).toContain('"File name";"Verdict"');
});

test("keeps CJK text, quotes, separators and line breaks in one cell", () => {
  const note = '夕焼け, "今朝";\n서울 微信';

  expect(exportCheck({ note }).Note).toBe(note);
});

test.each(["=1+1.jpg", "+1.jpg", "-1.jpg", "@SUM(A1).jpg", "＝1+1.jpg"])(
  "a file named %s stays text",
  (fileName) => {
    expect(exportCheck({ fileName })["File name"]).toBe(`'${fileName}`);
  },
);

test("a formula in a multiline note stays text", () => {
  expect(exportCheck({ note: "=1\n+1" }).Note).toBe("'=1\n+1");
});

test("holds no raw value of the file", () => {
  const evidence = [buildEvidence({ value: "Midjourney, 43.468 11.882" })];

  expect(JSON.stringify(exportCheck({ evidence }))).not.toContain("43.468");
});

test("an unchecked file's row gives the reason", () => {
  const row = buildUncheckedFileRow(t, { fileName: "cut.png", reason: "Incomplete" });

  expect(encodeAndParse(row)).toMatchObject({
    "File name": "cut.png",
    Verdict: "Not checked",
    Reason: "Incomplete",
  });
});
