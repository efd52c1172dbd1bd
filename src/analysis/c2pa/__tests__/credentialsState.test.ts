import { getCredentialsState, isSignedByCamera } from "../credentialsState";

const CAPTURE = { action: "c2pa.created", sourceType: "digitalCapture" };
const VERIFIED = {
  signatureStatus: "valid",
  bindingStatus: "match",
  signerStatus: "trusted",
  actions: [CAPTURE],
};

test.each([
  [{}, "verified"],
  [{ signerStatus: "unknown" }, "intact"],
  [{ signerStatus: "expired" }, "intact"],
  [{ bindingStatus: "mismatch" }, "changed"],
  [{ bindingStatus: "mismatch", isLocationRemoved: true }, "location_removed"],
  [{ bindingStatus: "unchecked" }, "unchecked"],
  [{ signatureStatus: "unchecked" }, "unchecked"],
  [{ signatureStatus: "invalid" }, "invalid"],
  [{ signatureStatus: "invalid", bindingStatus: "mismatch", isLocationRemoved: true }, "invalid"],
])("%j gives the state %s", (statuses, expectedState) => {
  expect(getCredentialsState({ ...VERIFIED, ...statuses })).toBe(expectedState);
});

test("a verified capture is signed by a camera", () => {
  expect(isSignedByCamera(VERIFIED)).toBe(true);
});

test.each([
  { signerStatus: "unknown" },
  { bindingStatus: "mismatch" },
  { isEmbedded: true },
  { hasIngredients: true },
  { actions: [] },
  { actions: [CAPTURE, { action: "c2pa.opened" }] },
  { actions: [CAPTURE, { sourceType: "compositeWithTrainedAlgorithmicMedia" }] },
])("a report with %j is not signed by a camera", (fields) => {
  expect(isSignedByCamera({ ...VERIFIED, ...fields })).toBe(false);
});
