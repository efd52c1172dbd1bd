import { buildCertificate } from "../../../../test/builders/buildCertificate";
import { buildManifestStore } from "../../../../test/builders/buildManifestStore";
import { joinBytes } from "../../../../test/builders/joinBytes";
import { overwriteText } from "../../../../test/builders/overwriteText";
import { mockTrustAnchor } from "../trust/__tests__/mockTrustAnchor";
import { validateStore } from "./validateStore";

jest.mock("../trust/loadTrustAnchors");

const root = buildCertificate({ commonName: "Root", isAuthority: true });
const trustedSigner = buildCertificate({ issuer: root });
const untrustedSigner = buildCertificate();

beforeEach(() => mockTrustAnchor(root));

function buildEdit(parentOptions = {}, options = {}) {
  const actions = [{ action: "c2pa.created", softwareAgent: "Generator" }];
  return buildManifestStore({
    label: "edit",
    actions: [{ action: "c2pa.cropped" }],
    ingredients: [{ relationship: "parentOf", actions, ...parentOptions }],
    ...options,
  });
}

async function listConfirmedActions(store) {
  const { actions } = await validateStore(store);
  return actions.filter(({ isConfirmed }) => isConfirmed).map(({ action }) => action);
}

test.each([
  ["trusted", trustedSigner],
  ["untrusted", untrustedSigner],
])("confirms an ingredient if both signers are %s", async (_, signer) => {
  const store = buildEdit({ signer }, { signer });

  expect(await listConfirmedActions(store)).toEqual(["c2pa.created", "c2pa.cropped"]);
});

test("confirms an ingredient whose recorded status is only about trust", async () => {
  const assertionFields = { validationStatus: [{ code: "signingCredential.untrusted" }] };

  expect(await listConfirmedActions(buildEdit({ assertionFields }))).toContain("c2pa.created");
});

const invalidSigner = { ...untrustedSigner, signBytes: () => new Uint8Array(64) };
const failure = [{ code: "assertion.dataHash.mismatch" }];

test.each([
  ["whose own signature fails", { signer: invalidSigner }, {}],
  ["that is self-signed under a trusted signer", {}, { signer: trustedSigner }],
  ["that is trusted under a self-signed manifest", { signer: trustedSigner }, {}],
  ["with a recorded failure", { assertionFields: { validationStatus: failure } }, {}],
  [
    "with a recorded failure of version 3",
    { assertionFields: { validationResults: { activeManifest: { failure } } } },
    {},
  ],
])("does not confirm an ingredient %s", async (_, parentOptions, options) => {
  expect(await listConfirmedActions(buildEdit(parentOptions, options))).toEqual(["c2pa.cropped"]);
});

test("does not confirm a valid manifest behind an unconfirmed one", async () => {
  const ingredients = [{ relationship: "parentOf", actions: [{ action: "c2pa.resized" }] }];

  const store = buildEdit({ signer: invalidSigner, ingredients });

  expect(await listConfirmedActions(store)).toEqual(["c2pa.cropped"]);
});

const storeWithoutParent = overwriteText(buildEdit(), "edit-0", "edit-9");

test.each([
  ["edited", overwriteText(buildEdit(), "Generator", "My camera")],
  ["removed", storeWithoutParent],
  ["replaced", joinBytes(buildManifestStore({ label: "edit-0" }), storeWithoutParent)],
])("is invalid if an ingredient was %s after signing", async (_, store) => {
  expect((await validateStore(store)).signatureStatus).toBe("invalid");
});

test("is invalid if the actions of an ingredient are redacted", async () => {
  const redactedAssertions = ["self#jumbf=/c2pa/edit-0/c2pa.assertions/c2pa.actions.v2"];

  const store = overwriteText(buildEdit({}, { redactedAssertions }), "c2pa.actions", "xxxx");

  expect((await validateStore(store)).signatureStatus).toBe("invalid");
});

describe("a version 1 ingredient with a redacted assertion", () => {
  const redactedAssertions = ["self#jumbf=/c2pa/edit-0/c2pa.assertions/note"];

  function buildRedactedEdit(options) {
    const store = buildEdit(
      { assertions: { note: { text: "Private" } } },
      { claimVersion: 1, ...options },
    );
    return overwriteText(store, "\xa1dtextgPrivate", "\0".repeat(14));
  }

  test("is accepted if the active manifest declares the redaction", async () => {
    const store = buildRedactedEdit({ redactedAssertions });

    expect((await validateStore(store)).signatureStatus).toBe("valid");
  });

  test("is accepted if a later ingredient that also references it declares the redaction", async () => {
    const c2pa_manifest = { url: "self#jumbf=/c2pa/edit-0", hash: new Uint8Array(32) };
    const ingredients = [
      { relationship: "parentOf", assertions: { note: { text: "Private" } } },
      {
        relationship: "componentOf",
        redactedAssertions,
        assertions: { "c2pa.ingredient": { c2pa_manifest } },
      },
    ];

    expect((await validateStore(buildRedactedEdit({ ingredients }))).signatureStatus).toBe("valid");
  });

  test("is invalid if only its own replacement declares the redaction", async () => {
    const replacement = buildManifestStore({
      label: "edit-0",
      assertions: { note: {} },
      redactedAssertions,
    });
    const edit = overwriteText(buildEdit({}, { claimVersion: 1 }), "edit-0", "edit-9");

    expect((await validateStore(joinBytes(replacement, edit))).signatureStatus).toBe("invalid");
  });
});
