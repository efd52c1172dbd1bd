import { screen } from "expo-router/testing-library";

import packageJson from "../../../../package.json";
import { fakeDeviceState } from "../../../../test/app/fakeDeviceState";
import { failOperations } from "../../../../test/app/operations";
import { performAction, pickInput, pressControl, renderApp } from "../../../../test/app/renderApp";
import { buildCheck, buildCredentials, buildEvidence } from "../../../../test/builders/buildCheck";
import { buildGeotaggedPhoto } from "../../../../test/builders/buildGeotaggedPhoto";
import { buildPng } from "../../../../test/builders/buildPng";

/** The fake printing service returns the HTML as the PDF's content. */
async function pressExport() {
  await pressControl("Export as PDF");
  const [{ fileName, content }] = fakeDeviceState.sharedItems;
  return { fileName, html: Buffer.from(content).toString() };
}

function openReport(overrides) {
  const checks = [buildCheck({ id: "saved", ...overrides })];
  return renderApp({ url: "/report/saved", plan: "yearly", checks });
}

async function exportCheck(overrides) {
  await openReport(overrides);
  return pressExport();
}

async function exportFile(input) {
  await renderApp({ plan: "yearly" });
  await pickInput(input);
  await pressControl("See full report");
  return pressExport();
}

test.each([
  ["verdict", "AI-generated"],
  ["evidence", "EXIF › Software"],
  ["SHA-256", "5c".repeat(32)],
  ["note", "Posted in the town group"],
  ["unexamined parts", "PNG zTXt"],
  ["app version", `Traceglass ${packageJson.version}`],
  ["time with its zone", /Checked \d+ \w+ \d{4}, \d+:\d\d [A-Z]{3}/],
])("the PDF has the %s", async (_, expectedText) => {
  const { html } = await exportCheck({
    sha256: "5c".repeat(32),
    note: "Posted in the town group",
    coverage: { ...buildCheck().coverage, skipped: [{ part: "PNG zTXt", cause: "too_large" }] },
  });

  expect(html).toMatch(expectedText);
});

test("the PDF has a note that was saved while the file is open", async () => {
  const { history } = await renderApp({ plan: "yearly" });
  await pickInput(buildGeotaggedPhoto());
  await pressControl("See full report");
  const { recentChecks, saveNote } = history.getState();

  await performAction(() => saveNote(recentChecks[0].id, "Posted in the town group"));

  expect((await pressExport()).html).toContain("Posted in the town group");
});

test("the PDF embeds the picture", async () => {
  const { html } = await exportFile(buildGeotaggedPhoto());

  expect(html).toContain('<img src="data:image');
});

test("the PDF leaves out a screenshot whose picture is unknown", async () => {
  const { html } = await exportFile({ name: "Screenshot 1.png", bytes: buildPng() });

  expect(html).not.toContain("<img");
  expect(html).toContain("The screenshot is left out");
});

test("the PDF has no location", async () => {
  const { html } = await exportFile(buildGeotaggedPhoto());

  expect(html).not.toMatch(/Arezzo|43[.,]\d/);
});

test("the PDF has only the part of a value that matched", async () => {
  const parameters = "Anna at 12 Elm Street\nSteps: 30, Sampler: Euler a, CFG scale: 7, Seed: 1234";

  const { html } = await exportFile({ name: "1.png", bytes: buildPng({ text: { parameters } }) });

  expect(html).toContain("Steps: 30");
  expect(html).not.toContain("Elm Street");
});

test("text from the file stays text", async () => {
  const text = `"><script>{{footer}}</script>\u202e`;
  const action = { action: text, description: text, agentName: text, time: null };

  const { html } = await exportCheck({
    fileName: text,
    note: text,
    evidence: [buildEvidence({ field: text, value: text, matchedText: text, detectorName: text })],
    credentials: buildCredentials({ signerName: text, actions: [action] }),
    coverage: {
      ...buildCheck().coverage,
      cameraName: text,
      softwareName: text,
      details: { credit: text },
      skipped: [{ part: text, cause: "malformed" }],
    },
  });

  expect(html).toContain("&quot;&gt;&lt;script&gt;{{footer}}");
  expect(html).not.toMatch(/<script|\u202e/);
});

test.each([
  ["IMG_4821.jpg", "IMG_4821"],
  ["夕焼け<b>.png", "夕焼け_b_"],
  ["../a/b:c.jpg", "_._a_b_c"],
  ["😀".repeat(80), "😀".repeat(50)],
])("the PDF of %s is named after the file and the date", async (fileName, expectedName) => {
  const createdAt = new Date(2027, 0, 9, 23, 59).toISOString();

  const pdf = await exportCheck({ fileName, createdAt });

  expect(pdf.fileName).toBe(`${expectedName} - Traceglass 2027-01-09.pdf`);
});

test("a failure to print is reported", async () => {
  await openReport();
  failOperations(/renderPdf/);

  await pressControl("Export as PDF");

  expect(screen.getByText("Couldn’t make the PDF. Try again.")).toBeOnTheScreen();
});
