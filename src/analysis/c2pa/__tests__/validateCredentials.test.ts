import { analyzeBytes } from "../../../../test/analyzeBytes";
import { assertThrowsOnlyInputErrors } from "../../../../test/assertThrowsOnlyInputErrors";
import { buildCertificate, TIMESTAMPING_USAGE } from "../../../../test/builders/buildCertificate";
import { buildJpeg } from "../../../../test/builders/buildJpeg";
import { buildManifestStore } from "../../../../test/builders/buildManifestStore";
import { buildSignedFile } from "../../../../test/builders/buildSignedFile";
import { CancelledError } from "../../errors";
import { listManifestFields } from "../listManifestFields";
import { readManifestStore } from "../readManifestStore";
import { validateStore } from "./validateStore";

const authority = buildCertificate({ extendedKeyUsage: TIMESTAMPING_USAGE });
const timestamp = { authority, time: "2025-06-01T12:00:00Z" };

test("reports the credentials of a signed file", async () => {
  const jpeg = buildSignedFile((manifestStore) => buildJpeg({ manifestStore }), {
    actions: [{ action: "c2pa.created", softwareAgent: "Camera" }],
    signer: buildCertificate({ organization: "Camera Inc." }),
    timestamp,
  });

  const { credentials } = await analyzeBytes(jpeg);

  expect(credentials).toEqual({
    signatureStatus: "valid",
    bindingStatus: "match",
    signerStatus: "unknown",
    signerName: "Camera Inc.",
    signedAt: "2025-06-01T12:00:00.000Z",
    actions: [
      {
        action: "c2pa.created",
        agentName: "Camera",
        sourceType: null,
        time: null,
        isConfirmed: true,
      },
    ],
    hasIngredients: false,
  });
});

test("stops when the analysis is cancelled", async () => {
  const checkCancellation = () => Promise.reject(new CancelledError("Cancelled by the test"));

  const validation = validateStore(buildManifestStore(), { checkCancellation });

  await expect(validation).rejects.toThrow(CancelledError);
});

test.each([
  ["Ed25519", { timestamp }],
  ["ECDSA", { signer: buildCertificate({ algorithm: "ES256" }) }],
  ["RSA", { signer: buildCertificate({ algorithm: "PS256" }) }],
  ["compressed", { isCompressed: true }],
])("reports a status for every readable corruption of a store (%s)", async (_, options) => {
  const actions = [{ action: "c2pa.opened", softwareAgent: "Editor", when: "2025-06-01" }];
  const ingredients = [{ relationship: "parentOf" as const }];
  const store = buildManifestStore({ ...options, actions, ingredients });

  await assertThrowsOnlyInputErrors(store, async (bytes) => {
    listManifestFields(await readManifestStore(bytes));
    await expect(validateStore(bytes)).resolves.toHaveProperty("signatureStatus");
  });
});
