import { buildCheck, buildEvidence } from "../../../../test/builders/buildCheck";
import { getTranslator } from "../../__tests__/getTranslator";
import { getEvidenceLocation, getEvidenceSummary, getEvidenceTitle } from "../describeEvidence";
import { buildCredentials } from "./buildCredentials";

const t = getTranslator("en");

describe("getEvidenceTitle", () => {
  test.each([
    [undefined, "Made with Gemini"],
    ["edited", "Edited with Gemini"],
    ["contains", "Contains work by Gemini"],
  ])("titles a proof with involvement %s as %j", (involvement, expectedTitle) => {
    const evidence = buildEvidence({ kind: "proof", detectorName: "Gemini", involvement });

    expect(getEvidenceTitle(t, evidence)).toBe(expectedTitle);
  });

  test.each([
    ["xmp", "Points to Gemini"],
    ["visible_watermark", "Gemini mark"],
    ["invisible_watermark", "Matches the Gemini pattern"],
  ])("does not state an indication from %s as the origin", (source, expectedTitle) => {
    const evidence = buildEvidence({ kind: "indication", detectorName: "Gemini", source });

    expect(getEvidenceTitle(t, evidence)).toBe(expectedTitle);
  });

  test.each([
    ["dimensions", "generator_size", "A size AI generators use"],
    ["frequency", "spectrum_peaks", "Repeating grid"],
  ])("names no generator for an indication from %s", (source, finding, expectedTitle) => {
    const evidence = buildEvidence({ kind: "indication", detectorName: "Gemini", source, finding });

    expect(getEvidenceTitle(t, evidence)).toBe(expectedTitle);
  });

  test("names the finding if detectorName is null", () => {
    const evidence = buildEvidence({ detectorName: null, finding: "ai_declaration" });

    expect(getEvidenceTitle(t, evidence)).toBe("Declared as AI");
  });

  test("renders detectorName as one line of plain text", () => {
    const evidence = buildEvidence({ detectorName: "{{tool}}\n$t(kind.proof)\u202e" });

    expect(getEvidenceTitle(t, evidence)).toBe("Made with {{tool}} $t(kind.proof)\ufffd");
  });
});

describe("getEvidenceSummary", () => {
  const credentialsEvidence = buildEvidence({ source: "c2pa", finding: "ai_declaration" });

  function summarizeCredentials(overrides) {
    const check = buildCheck({ credentials: buildCredentials(overrides) });
    return getEvidenceSummary(t, credentialsEvidence, check);
  }

  test("names a trusted signer of an unchanged file", () => {
    expect(summarizeCredentials({ signerStatus: "trusted", bindingStatus: "match" })).toBe(
      "Signed by Example Inc, unchanged since",
    );
  });

  test("does not report the file as unchanged if the binding is unchecked", () => {
    expect(summarizeCredentials({ bindingStatus: "unchecked" })).toBe("Signed by Example Inc");
  });

  test.each(["unknown", "expired"])("omits the name of an %s signer", (signerStatus) => {
    expect(summarizeCredentials({ signerStatus })).toBe("Signed, but the signer is not verified");
  });

  test.each([
    { signatureStatus: "invalid" },
    { signatureStatus: "unchecked" },
    { bindingStatus: "mismatch" },
  ])("reports credentials with %j as unconfirmed", (overrides) => {
    expect(summarizeCredentials(overrides)).toBe("The credentials could not be confirmed");
  });

  test("renders signerName as one line of plain text", () => {
    expect(summarizeCredentials({ signerName: '"A&B"\n$t(kind.proof)' })).toBe(
      'Signed by "A&B" $t(kind.proof), unchanged since',
    );
  });

  test("does not attribute an image in a PDF to the signer of the document", () => {
    const check = buildCheck({ mediaType: "pdf", credentials: buildCredentials() });

    const summary = getEvidenceSummary(t, { ...credentialsEvidence, pageNumber: 2 }, check);

    expect(summary).toBe("The file states that AI was used");
  });

  test("shows the dimensions for a generator size", () => {
    const evidence = buildEvidence({ source: "dimensions", finding: "generator_size" });
    const check = buildCheck({ width: 1536, height: 1024 });

    expect(getEvidenceSummary(t, evidence, check)).toBe("1536 × 1024");
  });
});

describe("getEvidenceLocation", () => {
  test("names the PDF page", () => {
    expect(getEvidenceLocation(t, buildEvidence({ pageNumber: 4 }))).toBe("Page 4");
  });

  test("lists the times of video frames", () => {
    expect(getEvidenceLocation(t, buildEvidence({ frameTimesSec: [0.5, 3] }))).toBe(
      "At 0.5\u00a0s · 3\u00a0s",
    );
  });

  test("returns null for evidence about the whole file", () => {
    expect(getEvidenceLocation(t, buildEvidence())).toBeNull();
  });
});
