import { getTranslator } from "../../__tests__/getTranslator";
import { describeAction, listCredentialsFacts } from "../describeCredentials";
import { buildCredentials } from "./buildCredentials";
import { getFactValue } from "./getFactValue";

const t = getTranslator("en-GB");

function buildAction(overrides) {
  return { action: "c2pa.created", agentName: null, sourceType: null, time: null, ...overrides };
}

describe("listCredentialsFacts", () => {
  test("lists the signer, date, signature and binding of trusted credentials", () => {
    const credentials = buildCredentials({ signedAt: "2025-03-14T12:00:00" });

    expect(listCredentialsFacts(t, credentials)).toEqual([
      { label: "Signed by", value: "Example Inc (verified)" },
      { label: "Signed on", value: "14 Mar 2025" },
      { label: "Signature", value: "Valid" },
      { label: "File since signing", value: "Unchanged" },
    ]);
  });

  test.each([
    ["unknown", "Example Inc (unverified)"],
    ["expired", "Example Inc (unverified, certificate expired)"],
  ])("does not present an %s signer as verified", (signerStatus, expectedSigner) => {
    const facts = listCredentialsFacts(t, buildCredentials({ signerStatus }));

    expect(getFactValue(facts, "Signed by")).toBe(expectedSigner);
  });

  test("substitutes a label for a missing signerName", () => {
    const credentials = buildCredentials({ signerName: null, signerStatus: "unknown" });

    const facts = listCredentialsFacts(t, credentials);

    expect(getFactValue(facts, "Signed by")).toBe("Unknown (unverified)");
  });

  test("prevents a direction override in signerName from reversing the status", () => {
    const credentials = buildCredentials({ signerName: "Example\u202e", signerStatus: "unknown" });

    const facts = listCredentialsFacts(t, credentials);

    expect(getFactValue(facts, "Signed by")).toBe("Example\ufffd (unverified)");
  });

  test("omits the date if signedAt is null", () => {
    const facts = listCredentialsFacts(t, buildCredentials({ signedAt: null }));

    expect(getFactValue(facts, "Signed on")).toBeUndefined();
  });

  test("describes a binding mismatch without assigning a cause", () => {
    const facts = listCredentialsFacts(t, buildCredentials({ bindingStatus: "mismatch" }));

    expect(getFactValue(facts, "File since signing")).toBe("Not an exact match");
  });
});

describe("describeAction", () => {
  test.each([
    ["c2pa.created", "trainedAlgorithmicMedia", "Created by an AI tool", true],
    ["c2pa.edited", "trainedAlgorithmicMedia", "Edited with AI", true],
    ["c2pa.created", "compositeWithTrainedAlgorithmicMedia", "Edited with AI", true],
    ["c2pa.created", "digitalCapture", "Captured by a camera", false],
    ["c2pa.cropped", null, "Cropped or resized", false],
    ["com.example.custom", null, "Other step", false],
  ])("describes %s with sourceType %s as %j", (action, sourceType, title, involvesAi) => {
    const description = describeAction(t, buildAction({ action, sourceType }));

    expect(description).toEqual({ title, detail: "", involvesAi });
  });

  test("joins the agent and the date on one line", () => {
    const action = buildAction({ agentName: "Example\nEditor", time: "2025-03-14T12:00:00" });

    expect(describeAction(t, action).detail).toBe("Example Editor · 14 Mar 2025");
  });
});
