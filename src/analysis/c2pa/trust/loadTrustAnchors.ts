import type { CertificatePurpose } from "./certificateConstraints";
import type { DistinguishedName } from "./readCertificate";

export interface TrustAnchor extends DistinguishedName {
  /** The DER SubjectPublicKeyInfo in base64. */
  publicKeyInfo: string;
}

let anchorsByPurpose: Record<CertificatePurpose, TrustAnchor[]> | undefined;

/** Loads the bundled table at first use. `npm run generate:trust-anchors` writes it. */
export async function loadTrustAnchors(purpose: CertificatePurpose): Promise<TrustAnchor[]> {
  anchorsByPurpose ??= (await import("./trustAnchors.json")).default;
  return anchorsByPurpose[purpose];
}
