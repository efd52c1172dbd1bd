import { act, renderHook } from "@testing-library/react-native";
import { useTranslation } from "react-i18next";

import { applyLanguage, i18n } from "../i18n";

describe("with the System setting", () => {
  test.each([
    ["en-GB", "No traces"],
    ["es-419", "Sin rastros"],
    ["pt-BR", "Sem vestígios"],
    ["pt-PT", "Sem vestígios"],
    ["fr-CA", "Aucune trace"],
    ["de-AT", "Keine Spuren"],
    ["it-CH", "Nessuna traccia"],
    ["ja-JP", "痕跡なし"],
    ["ko-KR", "흔적 없음"],
    ["zh-CN", "未见痕迹"],
    ["zh-Hans-CN", "未见痕迹"],
  ])("selects the catalogue for the device tag %s", (deviceTag, expectedLabel) => {
    applyLanguage(null, [deviceTag]);

    expect(i18n.t("verdict.no_traces")).toBe(expectedLabel);
  });

  test("accepts a device tag with Android's regional preferences", () => {
    applyLanguage(null, ["de-DE-u-fw-mon-mu-celsius"]);

    expect(i18n.t("verdict.no_traces")).toBe("Keine Spuren");
  });

  test("selects the first supported device language", () => {
    applyLanguage(null, ["nl-NL", "fr-BE", "de-DE"]);

    expect(i18n.t("verdict.no_traces")).toBe("Aucune trace");
  });

  test("does not take Traditional Chinese for Simplified Chinese", () => {
    applyLanguage(null, ["zh-Hant-TW", "en-TW"]);

    expect(i18n.t("verdict.no_traces")).toBe("No traces");
  });

  test("falls back to English if no device language is supported", () => {
    applyLanguage(null, ["nl-NL", "ar-EG"]);

    expect(i18n.t("verdict.no_traces")).toBe("No traces");
  });
});

describe("with a selected language", () => {
  test("overrides the device language", () => {
    applyLanguage("es", ["de-DE"]);

    expect(i18n.t("verdict", { returnObjects: true })).toEqual({
      no_traces: "Sin rastros",
      suspicious: "Sospechoso",
      likely_ai: "Probable IA",
      ai_generated: "Generado por IA",
    });
  });

  test("keeps the region of a matching device tag", () => {
    applyLanguage("en", ["de-DE", "en-GB"]);

    expect(i18n.language).toBe("en-GB");
  });

  test("loads a catalogue whose code has a script subtag", () => {
    applyLanguage("zh-Hans", ["en-US"]);

    expect(i18n.t("verdict.no_traces")).toBe("未见痕迹");
  });

  test.each([
    ["de", 1, "1 weiterer Fund"],
    ["de", 2, "2 weitere Funde"],
    ["fr", 0, "0 autre élément"],
    ["ja", 1, "ほか1件"],
  ])("applies the plural rules of %s to the count %i", (languageCode, count, expectedText) => {
    applyLanguage(languageCode, ["en-US"]);

    expect(i18n.t("result.moreFindings", { count })).toBe(expectedText);
  });

  test("re-renders a mounted component in the new language", async () => {
    applyLanguage(null, ["en-US"]);
    const { result } = await renderHook(() => useTranslation().t("tabs.history"));

    await act(() => applyLanguage("de", ["en-US"]));

    expect(result.current).toBe("Verlauf");
  });
});
