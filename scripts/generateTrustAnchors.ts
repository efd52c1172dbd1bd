import { readFileSync, writeFileSync } from "node:fs";

import type { TrustAnchor } from "../src/analysis/c2pa/trust/loadTrustAnchors";
import { readCertificate } from "../src/analysis/c2pa/trust/readCertificate";

const OUTPUT_URL = new URL("../src/analysis/c2pa/trust/trustAnchors.json", import.meta.url);
const PEM_BODY_PATTERN = /(?<=-----BEGIN CERTIFICATE-----)[^-]+/g;
const CREDIT =
  "Names and public keys extracted from the C2PA Trust List and the C2PA TSA Trust List, " +
  "by the Coalition for Content Provenance and Authenticity " +
  "(https://github.com/c2pa-org/conformance-public), licensed under CC BY 4.0.";

function readTrustList(pemPath: string): TrustAnchor[] {
  const bodies = readFileSync(pemPath, "utf8").match(PEM_BODY_PATTERN);
  if (!bodies) throw new Error(`${pemPath} contains no PEM certificate`);
  return bodies.map((body) => {
    const { subject, publicKeyInfo } = readCertificate(Buffer.from(body, "base64"));
    return { ...subject, publicKeyInfo: Buffer.from(publicKeyInfo).toString("base64") };
  });
}

const [signerListPath, timestampListPath] = process.argv.slice(2);
if (!signerListPath || !timestampListPath) {
  console.error("Usage: npm run generate:trust-anchors -- SIGNER_LIST.pem TIMESTAMP_LIST.pem");
  process.exit(2);
}

const claimSigning = readTrustList(signerListPath);
const timestamping = readTrustList(timestampListPath);
const table = { credit: CREDIT, claimSigning, timestamping };
writeFileSync(OUTPUT_URL, `${JSON.stringify(table, null, 2)}\n`);
console.log(`Wrote ${claimSigning.length} signer and ${timestamping.length} timestamp anchors`);
