import {
  buildCertificate,
  type CertificateOptions,
  TIMESTAMPING_USAGE,
} from "../../../../../test/builders/buildCertificate";
import { buildManifestStore } from "../../../../../test/builders/buildManifestStore";
import { joinBytes } from "../../../../../test/builders/joinBytes";
import { overwriteText } from "../../../../../test/builders/overwriteText";
import { validateStore } from "../../__tests__/validateStore";
import { mockTrustAnchor } from "./mockTrustAnchor";

jest.mock("../loadTrustAnchors");

const time = "2020-06-01T12:00:00.000Z";
const root = buildCertificate({ commonName: "Root", isAuthority: true });
/** Valid at `time` and expired since. */
const signer = buildCertificate({ issuer: root, notAfter: "2021-01-01" });
const authority = buildAuthority();
const WITHOUT_TIMESTAMP = { signatureStatus: "valid", signerStatus: "expired", signedAt: null };

beforeEach(() => mockTrustAnchor(root));

function buildAuthority(options: CertificateOptions = {}) {
  const defaults = { commonName: "TSA", issuer: root, extendedKeyUsage: TIMESTAMPING_USAGE };
  return buildCertificate({ ...defaults, ...options });
}

test.each([1, 2] as const)(
  "checks the signer of a version %i claim at the attested time",
  async (claimVersion) => {
    const store = buildManifestStore({ claimVersion, signer, timestamp: { authority, time } });

    expect(await validateStore(store)).toMatchObject({ signerStatus: "trusted", signedAt: time });
  },
);

test("reports a signer that had expired at the attested time", async () => {
  const store = buildManifestStore({ signer, timestamp: { authority, time: "2022-01-01" } });

  expect(await validateStore(store)).toMatchObject({ signerStatus: "expired" });
});

test.each([
  ["is untrusted", { issuer: undefined }],
  ["is not for timestamping", { extendedKeyUsage: undefined }],
  ["was not valid at the attested time", { notBefore: "2023-01-01" }],
])("ignores a trusted signer's timestamp if the authority %s", async (_, options) => {
  const timestamp = { authority: buildAuthority(options), time };

  const report = await validateStore(buildManifestStore({ signer, timestamp }));

  expect(report).toMatchObject(WITHOUT_TIMESTAMP);
});

test("ignores a timestamp of other data", async () => {
  const timestamp = { authority, time, message: joinBytes("other data") };

  const report = await validateStore(buildManifestStore({ signer, timestamp }));

  expect(report).toMatchObject(WITHOUT_TIMESTAMP);
});

test("ignores a timestamp whose time was changed", async () => {
  const store = buildManifestStore({ signer, timestamp: { authority, time: "2022-06-01" } });

  const report = await validateStore(overwriteText(store, "20220601", "20200601"));

  expect(report).toMatchObject(WITHOUT_TIMESTAMP);
});

test("ignores a timestamp that another key signed", async () => {
  const timestamp = { authority: { ...authority, signBytes: signer.signBytes }, time };

  const report = await validateStore(buildManifestStore({ signer, timestamp }));

  expect(report).toMatchObject(WITHOUT_TIMESTAMP);
});

test("uses an untrusted authority's time for an untrusted signer", async () => {
  const store = buildManifestStore({
    signer: buildCertificate({ notAfter: "2021-01-01" }),
    timestamp: { authority: buildAuthority({ issuer: undefined }), time },
  });

  expect(await validateStore(store)).toMatchObject({ signerStatus: "unknown", signedAt: time });
});
