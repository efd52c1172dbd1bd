/** Builds the report of a valid manifest from a trusted signer. */
export function buildCredentials(overrides = {}) {
  return {
    signatureStatus: "valid",
    bindingStatus: "match",
    signerStatus: "trusted",
    signerName: "Example Inc",
    signedAt: null,
    actions: [],
    ...overrides,
  };
}
