import { createPublicKey } from "node:crypto";

import { loadTrustAnchors } from "../loadTrustAnchors";

test.each(["claimSigning", "timestamping"] as const)(
  "bundles %s anchors whose keys have a supported type",
  async (purpose) => {
    const anchors = await loadTrustAnchors(purpose);

    const keyTypes = anchors.map(({ publicKeyInfo }) => {
      const key = Buffer.from(publicKeyInfo, "base64");
      return createPublicKey({ key, format: "der", type: "spki" }).asymmetricKeyType;
    });

    expect(new Set(keyTypes)).toEqual(new Set(["ec", "rsa"]));
  },
);
