import {
  buildCertificate,
  type CertificateOptions,
  SERVER_AUTHENTICATION_USAGE,
} from "../../../../../test/builders/buildCertificate";
import { buildManifestStore } from "../../../../../test/builders/buildManifestStore";
import { overwriteText } from "../../../../../test/builders/overwriteText";
import { validateStore } from "../../__tests__/validateStore";
import { mockTrustAnchor } from "./mockTrustAnchor";

jest.mock("../loadTrustAnchors");

const ROOT_NAME = { organization: "Famous Company", commonName: "Root" };
const KEY_ENCIPHERMENT_BIT = 0x20;
const root = buildCertificate({ ...ROOT_NAME, isAuthority: true });

beforeEach(() => mockTrustAnchor(root));

function buildIntermediate(options: CertificateOptions = {}) {
  return buildCertificate({ commonName: "Issuer", issuer: root, isAuthority: true, ...options });
}

async function getStatus(signerOptions: CertificateOptions) {
  const store = buildManifestStore({ signer: buildCertificate(signerOptions) });
  return (await validateStore(store)).signerStatus;
}

test("trusts a certificate that an anchor issued", async () => {
  expect(await getStatus({ issuer: root })).toBe("trusted");
});

test.each(["ES384", "PS256", "RS256"] as const)(
  "trusts a chain through an intermediate that signs with %s",
  async (algorithm) => {
    expect(await getStatus({ issuer: buildIntermediate({ algorithm }) })).toBe("trusted");
  },
);

test("does not trust a self-signed certificate with the name of an anchor", async () => {
  expect(await getStatus({ ...ROOT_NAME, algorithm: "ES256" })).toBe("unknown");
});

test("does not trust a certificate that only names a trusted intermediate", async () => {
  const { signBytes } = buildCertificate({ commonName: "Other key" });

  expect(await getStatus({ issuer: { ...buildIntermediate(), signBytes } })).toBe("unknown");
});

test.each([
  ["is not an authority", { isAuthority: false }],
  ["may not sign certificates", { keyUsageBits: KEY_ENCIPHERMENT_BIT }],
])("does not trust a chain whose intermediate %s", async (_, options) => {
  expect(await getStatus({ issuer: buildIntermediate(options) })).toBe("unknown");
});

test("does not trust a chain that exceeds a path length constraint", async () => {
  const constrainedIssuer = buildIntermediate({ commonName: "Constrained", maxPathLength: 0 });
  const issuer = buildIntermediate({ issuer: constrainedIssuer });

  expect(await getStatus({ issuer })).toBe("unknown");
});

test.each([
  ["is an authority", { isAuthority: true }],
  ["is for a web server", { extendedKeyUsage: SERVER_AUTHENTICATION_USAGE }],
  ["may not sign", { keyUsageBits: KEY_ENCIPHERMENT_BIT }],
  ["is not yet valid", { notBefore: "2110-01-01" }],
])("does not trust a signer whose certificate %s", async (_, options) => {
  expect(await getStatus({ issuer: root, ...options })).toBe("unknown");
});

test("does not trust a trusted certificate that did not sign the claim", async () => {
  const signer = buildCertificate({ issuer: root });
  const store = buildManifestStore({ signer, claimGenerator: "Original" });

  const report = await validateStore(overwriteText(store, "Original", "Modified"));

  expect(report.signerStatus).toBe("unknown");
});

test("reports an expired trusted certificate", async () => {
  expect(await getStatus({ issuer: root, notAfter: "2021-01-01" })).toBe("expired");
});

test("reports an expired untrusted certificate", async () => {
  expect(await getStatus({ notAfter: "2021-01-01" })).toBe("expired");
});

test("reports an expired intermediate", async () => {
  const issuer = buildIntermediate({ notAfter: "2021-01-01" });

  expect(await getStatus({ issuer })).toBe("expired");
});
