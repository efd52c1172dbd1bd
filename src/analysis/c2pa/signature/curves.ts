// The library's curves, rebuilt from their own parameters on fields that are fast on Hermes.
import { eddsa, edwards } from "@noble/curves/abstract/edwards.js";
import { ecdsa, type ECDSA, weierstrass } from "@noble/curves/abstract/weierstrass.js";
import { ed25519 } from "@noble/curves/ed25519.js";
import { p256, p384, p521 } from "@noble/curves/nist.js";
import { sha256, sha384, sha512 } from "@noble/hashes/sha2.js";
import type { CHash } from "@noble/hashes/utils.js";

import { createBarrettField } from "./createBarrettField";

export const ECDSA_CURVES_BY_OID: Record<string, ECDSA> = {
  "1.2.840.10045.3.1.7": createEcdsaCurve(p256, sha256),
  "1.3.132.0.34": createEcdsaCurve(p384, sha384),
  "1.3.132.0.35": createEcdsaCurve(p521, sha512),
};

export const ED25519_CURVE = eddsa(
  edwards(ed25519.Point.CURVE(), { Fp: createBarrettField(ed25519.Point.Fp) }),
  sha512,
);
// Window size 1 turns off a lookup table that takes longer to build than several verifications.
ED25519_CURVE.Point.BASE.precompute(1);

function createEcdsaCurve({ Point }: ECDSA, hash: CHash): ECDSA {
  return ecdsa(weierstrass(Point.CURVE(), { Fp: createBarrettField(Point.Fp) }), hash);
}
