import { fromBase64 } from "@exodus/bytes/base64.js";
import { bytesToHex } from "@noble/curves/utils.js";

import { concatBytes } from "../../bytes/byteArrays";
import { ignoreFormatError } from "../../errors";
import { verifySignature } from "../signature/verifySignature";
import type { ValidationContext } from "../types";
import { canIssue, canSign, type CertificatePurpose } from "./certificateConstraints";
import { loadTrustAnchors } from "./loadTrustAnchors";
import type { Certificate, DistinguishedName } from "./readCertificate";

/** Digests of an issuer's key and a certificate that it signed. Only trusted issuers get here. */
const verifiedLinks = new Set<string>();

/**
 * Returns the certificates from `leaf` up to a trust anchor, without the anchor, or null if there
 * is no such chain. The caller checks the validity periods.
 */
export async function findTrustedChain(
  leaf: Certificate,
  candidates: Certificate[],
  purpose: CertificatePurpose,
  context: ValidationContext,
): Promise<Certificate[] | null> {
  const anchors = await loadTrustAnchors(purpose);

  // Names select the path, and signatures are verified from the anchor down. A chain that names
  // no anchor therefore costs no verification.
  async function completeChain(
    certificate: Certificate,
    chain: Certificate[],
  ): Promise<Certificate[] | null> {
    for (const anchor of anchors.filter((anchor) => isSameName(anchor, certificate.issuer))) {
      if (await isSignedBy(certificate, fromBase64(anchor.publicKeyInfo), context)) return chain;
    }
    const issuer = candidates.find(
      (candidate) =>
        isSameName(candidate.subject, certificate.issuer) &&
        !chain.includes(candidate) &&
        canIssue(candidate, chain.length - 1),
    );
    if (!issuer) return null;
    const fullChain = await completeChain(issuer, [...chain, issuer]);
    if (!fullChain) return null;
    return (await isSignedBy(certificate, issuer.publicKeyInfo, context)) ? fullChain : null;
  }

  return canSign(leaf, purpose) ? completeChain(leaf, [leaf]) : null;
}

function isSameName(first: DistinguishedName, second: DistinguishedName): boolean {
  return first.commonName === second.commonName && first.organization === second.organization;
}

async function isSignedBy(
  certificate: Certificate,
  issuerKeyInfo: Uint8Array,
  context: ValidationContext,
): Promise<boolean> {
  const link = concatBytes([issuerKeyInfo, certificate.message, certificate.signature]);
  const linkDigest = bytesToHex(await context.hasher.hashBytes("SHA-256", link));
  if (verifiedLinks.has(linkDigest)) return true;
  const isValid = await verifySignature(certificate, issuerKeyInfo, context).catch(
    ignoreFormatError,
  );
  if (isValid) verifiedLinks.add(linkDigest);
  return isValid ?? false;
}
