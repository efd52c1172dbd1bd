import type { TestCertificate } from "../../../../../test/builders/buildCertificate";
import { loadTrustAnchors } from "../loadTrustAnchors";
import { readCertificate } from "../readCertificate";

/** Makes `root` the only anchor of both lists. The test file must mock `loadTrustAnchors`. */
export function mockTrustAnchor(root: TestCertificate) {
  const { subject, publicKeyInfo } = readCertificate(root.chain[0]);
  const anchor = { ...subject, publicKeyInfo: Buffer.from(publicKeyInfo).toString("base64") };
  jest.mocked(loadTrustAnchors).mockResolvedValue([anchor]);
}
