import { setStringAsync } from "expo-clipboard";
import { screen } from "expo-router/testing-library";

import { pickInput, pressControl, renderApp } from "../../../../test/app/renderApp";
import { buildCheck, buildEvidence } from "../../../../test/builders/buildCheck";
import { buildGeotaggedPhoto } from "../../../../test/builders/buildGeotaggedPhoto";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("../SpectrumFigure", () => ({ SpectrumFigure: "SpectrumFigure" }));

const SPECTRUM = { size: 2, magnitudes: new Uint8Array(4) };
const INDICATION = { kind: "indication", detectorName: null };

function openReport(overrides) {
  const checks = [buildCheck({ id: "saved", ...overrides })];
  return renderApp({ url: "/report/saved", plan: "yearly", checks });
}

test("lists the groups in the order of their strongest item", async () => {
  const evidence = [
    { source: "media_tag" },
    { source: "frequency", finding: "spectrum_peaks" },
    { source: "xmp" },
    { source: "media_tag" },
  ].map((item, index) => buildEvidence({ ...item, value: `value ${index}` }));
  await openReport({ evidence });

  const elements = screen.getAllByText(/^(Metadata|Media tags|Pixels|File|value \d)$/);

  expect(elements.map((element) => element.props.children).join()).toContain(
    "Media tags,value 0,value 3,Pixels,value 1,Metadata,value 2,File",
  );
});

test("lists what was not examined", async () => {
  const coverage = {
    ...buildCheck().coverage,
    skipped: [{ part: "PNG zTXt", cause: "too_large" }],
  };

  await openReport({ coverage });

  expect(screen.getByText("PNG zTXt")).toBeOnTheScreen();
});

test("labels a visible mark without its identifier", async () => {
  const mark = { source: "visible_watermark", finding: "visible_mark", field: "visible_watermark" };

  await openReport({ evidence: [buildEvidence({ ...INDICATION, ...mark })] });

  expect(screen.getByText("Pixels › Size and position")).toBeOnTheScreen();
  expect(screen.queryByText(/visible_watermark/)).toBeNull();
});

test.each([
  ["spectrum_peaks", 1],
  ["texture_statistics", 0],
])("with the finding %s, shows %d spectrum", async (finding, expectedCount) => {
  const evidence = [buildEvidence({ ...INDICATION, source: "frequency", finding })];

  await openReport({ evidence, spectrum: SPECTRUM });

  expect(screen.UNSAFE_queryAllByType("SpectrumFigure")).toHaveLength(expectedCount);
});

describe("a raw value", () => {
  test("is copied by a tap", async () => {
    await openReport();

    await pressControl("Copy EXIF › Software");

    expect(setStringAsync).toHaveBeenCalledWith("Midjourney");
  });

  test("cannot be copied if it is missing", async () => {
    await openReport({ evidence: [buildEvidence({ value: "" })] });

    expect(screen.getByText("(missing)")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Copy EXIF › Software" })).toBeNull();
  });

  test("reports a copy that the clipboard refused", async () => {
    await openReport();
    setStringAsync.mockResolvedValueOnce(false);

    await pressControl("Copy EXIF › Software");

    expect(screen.getByText("Couldn’t copy. Try again.")).toBeOnTheScreen();
  });

  test("says that it is truncated", async () => {
    await openReport({ evidence: [buildEvidence({ isTruncated: true })] });

    expect(screen.getByText(/The value in the file is longer/)).toBeOnTheScreen();
  });
});

describe("the location", () => {
  async function openPhotoReport() {
    const app = await renderApp({ plan: "yearly" });
    await pickInput(buildGeotaggedPhoto());
    await pressControl("See full report");
    return app;
  }

  test("is shown while the file is open", async () => {
    await openPhotoReport();

    expect(await screen.findByText("Arezzo · 43.468° N, 11.882° E")).toBeOnTheScreen();
  });

  test("is not stored", async () => {
    const { history, repository } = await openPhotoReport();

    const check = await repository.getCheck(history.getState().recentChecks[0].id);

    expect(JSON.stringify(check)).not.toMatch(/Arezzo|GPS|43,28|43\.468/);
  });

  test("of a stored check needs the file", async () => {
    await openReport();

    expect(screen.getByText("Pick the file again to see them")).toBeOnTheScreen();
  });
});
