import { buildBox } from "../../../../../test/builders/buildBox";
import { buildCertificate } from "../../../../../test/builders/buildCertificate";
import { buildManifestStore } from "../../../../../test/builders/buildManifestStore";
import { overwriteText } from "../../../../../test/builders/overwriteText";
import { validateStore } from "../../__tests__/validateStore";

const ALGORITHMS = ["ES256", "ES384", "ES512", "PS256", "PS384", "PS512", "Ed25519"] as const;

async function getStatus(store: Uint8Array) {
  return (await validateStore(store)).signatureStatus;
}

describe.each(ALGORITHMS)("%s", (algorithm) => {
  const signer = buildCertificate({ algorithm });
  const store = buildManifestStore({ signer, claimGenerator: "Original" });

  test("is valid for the signed claim", async () => {
    expect(await getStatus(store)).toBe("valid");
  });

  test("is invalid for a changed claim", async () => {
    expect(await getStatus(overwriteText(store, "Original", "Modified"))).toBe("invalid");
  });

  test("is invalid for a signature of the wrong length", async () => {
    const invalidSigner = { ...signer, signBytes: () => new Uint8Array(10) };

    expect(await getStatus(buildManifestStore({ signer: invalidSigner }))).toBe("invalid");
  });
});

test("is valid for an ECDSA signature with a high S value", async () => {
  const signer = buildCertificate({ algorithm: "ES256" });
  const sOffset = 32;
  function signBytes(message: Uint8Array): Uint8Array {
    const signature = signer.signBytes(message, "ieee-p1363");
    return signature[sOffset] >= 0x80 ? signature : signBytes(message);
  }

  expect(await getStatus(buildManifestStore({ signer: { ...signer, signBytes } }))).toBe("valid");
});

test("is invalid if the algorithm does not fit the key", async () => {
  const signer = { ...buildCertificate({ algorithm: "ES256" }), algorithm: "PS256" as const };

  expect(await getStatus(buildManifestStore({ signer }))).toBe("invalid");
});

test("is unchecked for an algorithm outside the specification", async () => {
  const signer = buildCertificate({ algorithm: "RS256" });

  expect(await getStatus(buildManifestStore({ signer }))).toBe("unchecked");
});

test("is invalid without a signature box", async () => {
  expect(await getStatus(overwriteText(buildManifestStore(), "c2cs", "xxxx"))).toBe("invalid");
});

test("is invalid for a changed assertion", async () => {
  const store = buildManifestStore({ assertions: { note: { text: "Original" } } });

  expect(await getStatus(overwriteText(store, "Original", "Modified"))).toBe("invalid");
});

test("is invalid if a referenced assertion is missing", async () => {
  const store = buildManifestStore({ assertions: { "first.label": {} } });

  expect(await getStatus(overwriteText(store, "first.label", "other.label"))).toBe("invalid");
});

test("is valid for an assertion that was malformed when it was signed", async () => {
  const store = buildManifestStore({ assertions: { note: buildBox("json", "{") } });

  expect(await getStatus(store)).toBe("valid");
});
