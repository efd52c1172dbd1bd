import { screen } from "expo-router/testing-library";

import { CAMERA_PHOTO } from "../../../test/app/inputs";
import { checkFiles, pressControl, renderApp } from "../../../test/app/renderApp";
import { LANGUAGES } from "../../i18n/languages";
import { palettes } from "../../styles/tokens";

describe("without a restart, Dark and Spanish apply to", () => {
  const spanish = LANGUAGES.es.loadCatalogue();
  const darkText = { color: palettes.dark.foreground };

  async function selectDarkAndSpanish() {
    await renderApp();
    await checkFiles(CAMERA_PHOTO);
    await pressControl("Settings", "tab");
    await pressControl("Dark", "radio");
    await pressControl("Language");
    await pressControl("Español", "radio");
  }

  async function openSavedResult() {
    await pressControl(spanish.tabs.history, "tab");
    await pressControl(new RegExp(`camera.jpg, ${spanish.verdict.no_traces}`));
  }

  test("Settings", async () => {
    await selectDarkAndSpanish();

    expect(screen.getByRole("heading", { name: spanish.tabs.settings })).toHaveStyle(darkText);
  });

  test("Home", async () => {
    await selectDarkAndSpanish();

    await pressControl(spanish.tabs.home, "tab");

    expect(screen.getByText(spanish.home.title)).toHaveStyle(darkText);
  });

  test("History", async () => {
    await selectDarkAndSpanish();

    await pressControl(spanish.tabs.history, "tab");

    expect(screen.getByRole("heading", { name: spanish.tabs.history })).toHaveStyle(darkText);
  });

  test("a saved result", async () => {
    await selectDarkAndSpanish();

    await openSavedResult();

    expect(screen.getByRole("heading", { name: spanish.verdict.no_traces })).toBeOnTheScreen();
    expect(screen.getByText(spanish.headline.noTraces)).toHaveStyle(darkText);
  });

  test("the share card", async () => {
    await selectDarkAndSpanish();
    await openSavedResult();

    await pressControl(spanish.result.shareCard);

    expect(screen.getByRole("heading", { name: spanish.result.shareCard })).toHaveStyle(darkText);
  });

  test("the Paywall", async () => {
    await selectDarkAndSpanish();
    await openSavedResult();
    await pressControl(spanish.result.shareCard);

    await pressControl(spanish.share.removeWatermark);

    expect(screen.getByText(spanish.paywall.benefit.unlimited.title)).toHaveStyle(darkText);
  });
});
