import { ignoreFormatError } from "../../errors";
import type { ClaimSignature } from "../signature/claimSignature";
import type { CredentialsReport, ValidationContext } from "../types";
import { isChainValidAt } from "./certificateConstraints";
import { findTrustedChain } from "./findTrustedChain";
import { type Certificate, readCertificates } from "./readCertificate";
import { type Timestamp, verifyTimestamp } from "./verifyTimestamp";

export type SignerReport = Pick<CredentialsReport, "signerStatus" | "signedAt">;

/** Validates the certificate chain and the timestamp of a claim signature that has verified. */
export async function validateSigner(
  claimSignature: ClaimSignature,
  context: ValidationContext,
): Promise<SignerReport> {
  const trustedChain = await findSignerChain(claimSignature, context);

  let timestamp = await verifyTimestamp(claimSignature, context).catch(ignoreFormatError);
  // The timestamp is in the unprotected header, so a trusted signer needs a trusted authority. All
  // that an untrusted signer states is reported as unverified, whichever authority attests it.
  if (trustedChain && timestamp && !(await isTimestampTrusted(timestamp, context))) {
    timestamp = null;
  }
  const signedAt = timestamp && new Date(timestamp.time).toISOString();
  const validationTime = timestamp?.time ?? Date.now();

  if (trustedChain && isChainValidAt(trustedChain, validationTime)) {
    return { signerStatus: "trusted", signedAt };
  }
  const isExpired = (trustedChain ?? [claimSignature.signer]).some(
    ({ notAfter }) => notAfter < validationTime,
  );
  return { signerStatus: isExpired ? "expired" : "unknown", signedAt };
}

/** Tests only for `trusted`, which needs the timestamp only once a certificate has expired. */
export async function isSignerTrusted(
  claimSignature: ClaimSignature,
  context: ValidationContext,
): Promise<boolean> {
  const trustedChain = await findSignerChain(claimSignature, context);
  if (!trustedChain) return false;
  if (isChainValidAt(trustedChain, Date.now())) return true;
  return (await validateSigner(claimSignature, context)).signerStatus === "trusted";
}

function findSignerChain(
  { signer, issuerCertificates }: ClaimSignature,
  context: ValidationContext,
): Promise<Certificate[] | null> {
  return findTrustedChain(signer, readCertificates(issuerCertificates), "claimSigning", context);
}

async function isTimestampTrusted(
  { time, authority, certificates }: Timestamp,
  context: ValidationContext,
): Promise<boolean> {
  const chain = await findTrustedChain(authority, certificates, "timestamping", context);
  return chain !== null && isChainValidAt(chain, time);
}
