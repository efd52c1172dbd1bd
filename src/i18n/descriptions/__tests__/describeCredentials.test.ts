import { buildCredentials } from "../../../../test/builders/buildCheck";
import { getTranslator } from "../../__tests__/getTranslator";
import {
  describeCredentials,
  describeCredentialsHistory,
  listCredentialsFacts,
} from "../describeCredentials";
import { getFactValue } from "./getFactValue";

const t = getTranslator("en-GB");

const CAPTURE = {
  action: "c2pa.created",
  agentName: null,
  sourceType: "digitalCapture",
  time: null,
  isConfirmed: true,
};

function buildCameraCredentials(overrides) {
  return buildCredentials({ signedAt: "2025-03-14T12:00:00", actions: [CAPTURE], ...overrides });
}

function describeStep(overrides) {
  const credentials = buildCredentials({ actions: [{ ...CAPTURE, ...overrides }] });
  return describeCredentialsHistory(t, credentials).steps[0];
}

describe("verified credentials", () => {
  test("of a camera name the signer and the date", () => {
    expect(describeCredentials(t, buildCameraCredentials())).toEqual({
      title: "Signed by the camera, unchanged since",
      body: "Example Inc, a verified signer · 14 Mar 2025",
    });
  });

  test("of an editor are not called the camera's", () => {
    const credentials = buildCameraCredentials({ hasIngredients: true });

    expect(describeCredentials(t, credentials).title).toBe("Signed, and unchanged since");
  });

  test("list the signer as a fact", () => {
    expect(listCredentialsFacts(t, buildCameraCredentials())).toEqual([
      { label: "Status", value: "Verified and unchanged" },
      { label: "Signed by", value: "Example Inc" },
      { label: "Signed on", value: "14 Mar 2025" },
    ]);
  });
});

describe.each([
  ["an unlisted signer", { signerStatus: "unknown" }, "Signer not verified"],
  ["an expired signer", { signerStatus: "expired" }, "Signer not verified"],
  ["other content", { bindingStatus: "mismatch" }, "Changed after signing"],
  ["an invalid signature", { signatureStatus: "invalid" }, "Invalid"],
  [
    "a removed location",
    { bindingStatus: "mismatch", isLocationRemoved: true },
    "Could not be checked",
  ],
  ["an unchecked binding", { bindingStatus: "unchecked" }, "Not checked"],
])("credentials with %s", (_, statuses, expectedStatus) => {
  const credentials = buildCameraCredentials(statuses);

  test("are called neither verified nor unchanged", () => {
    const { title, body } = describeCredentials(t, credentials);

    expect(`${title} ${body}`).not.toMatch(/verified|unchanged|camera/i);
  });

  test("list the signer as a claim, without a date", () => {
    expect(listCredentialsFacts(t, credentials)).toEqual([
      { label: "Status", value: expectedStatus },
      { label: "Claimed signer", value: "Example Inc" },
    ]);
  });

  test("state no step as a fact", () => {
    const { steps } = describeCredentialsHistory(t, credentials);

    expect(steps).toMatchObject([{ title: "Captured by a camera (unconfirmed)" }]);
  });
});

test("the history of changed credentials is that of another version", () => {
  const credentials = buildCameraCredentials({ bindingStatus: "mismatch" });

  expect(describeCredentialsHistory(t, credentials).caveat).toContain("another version");
});

test.each([
  [{ pageNumber: 1 }, "A picture on page 1"],
  [{}, "A picture in this document"],
])("embedded credentials with %j belong to %j", (location, expectedOwner) => {
  const facts = listCredentialsFacts(t, buildCredentials({ isEmbedded: true, ...location }));

  expect(getFactValue(facts, "They belong to")).toBe(expectedOwner);
});

test("a direction override in signerName cannot reverse the text after it", () => {
  const credentials = buildCredentials({ signerName: "Example\u202e", signerStatus: "unknown" });

  expect(describeCredentials(t, credentials).body).toContain("“Example\ufffd”");
});

describe("a step", () => {
  test.each([
    ["c2pa.created", "trainedAlgorithmicMedia", "Created by an AI tool", true],
    ["c2pa.edited", "trainedAlgorithmicMedia", "Edited with AI", true],
    ["c2pa.created", "compositeWithTrainedAlgorithmicMedia", "Edited with AI", true],
    ["c2pa.created", "digitalCapture", "Captured by a camera", false],
    ["c2pa.cropped", null, "Cropped or resized", false],
    ["com.example.custom", null, "Other step", false],
  ])("%s with sourceType %s reads %j", (action, sourceType, title, involvesAi) => {
    expect(describeStep({ action, sourceType })).toEqual({ title, detail: "", involvesAi });
  });

  test("shows the action's own description", () => {
    expect(describeStep({ description: "Applied a watermark." }).title).toBe("Applied a watermark");
  });

  test("of an ingredient whose signature fails is unconfirmed", () => {
    expect(describeStep({ isConfirmed: false }).title).toBe("Captured by a camera (unconfirmed)");
  });

  test("leaves out the agent's build numbers", () => {
    expect(describeStep({ agentName: "Example SDK 1234567:7654321" }).detail).toBe("Example SDK");
  });

  test("joins the agent and the date on one line", () => {
    const step = describeStep({ agentName: "Example\nEditor", time: "2025-03-14T12:00:00" });

    expect(step.detail).toBe("Example Editor · 14 Mar 2025");
  });
});
