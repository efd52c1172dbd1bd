import type { Evidence } from "../Evidence";
import type { CredentialsReport } from "./types";

const CAPTURE_SOURCE_TYPE = /^(?:digital|computational)Capture$/;
const GENERATIVE_SOURCE_TYPE = /trainedAlgorithmic|synthetic/i;
const INGREDIENT_ACTIONS = ["c2pa.opened", "c2pa.placed"];

const WEAK_INDICATION = {
  source: "c2pa",
  kind: "indication",
  strength: "weak",
  detectorName: null,
} as const;

export type CredentialsState =
  /** Valid signature, matching content and a trusted signer. */
  | "verified"
  /** The same with an untrusted or expired signer, whose name is only a claim. */
  | "intact"
  /** The signature is valid, but for other content. */
  | "changed"
  /** The signature or an assertion hash fails. */
  | "invalid"
  /** The content differs, and a picker's zeroing of the location would explain that. */
  | "location_removed"
  /** An algorithm or the hard binding is not supported. */
  | "unchecked";

type CredentialsStatuses = Pick<
  CredentialsReport,
  "signatureStatus" | "bindingStatus" | "signerStatus" | "isLocationRemoved"
>;

/** Derives the one state that every screen, card and export shows. */
export function getCredentialsState(report: CredentialsStatuses): CredentialsState {
  if (report.signatureStatus !== "valid") return report.signatureStatus;
  switch (report.bindingStatus) {
    case "match":
      return report.signerStatus === "trusted" ? "verified" : "intact";
    case "mismatch":
      return report.isLocationRemoved ? "location_removed" : "changed";
    case "unchecked":
      return "unchecked";
  }
}

/** Tests whether a trusted signer captured the file itself, and the file is unchanged since. */
export function isSignedByCamera(report: CredentialsReport): boolean {
  const { actions, isEmbedded, hasIngredients } = report;
  if (getCredentialsState(report) !== "verified" || isEmbedded || hasIngredients) return false;
  const isCaptured = actions.some(
    ({ action, sourceType }) =>
      action === "c2pa.created" && CAPTURE_SOURCE_TYPE.test(sourceType ?? ""),
  );
  const hasOtherOrigin = actions.some(
    ({ action, sourceType }) =>
      INGREDIENT_ACTIONS.includes(action) || GENERATIVE_SOURCE_TYPE.test(sourceType ?? ""),
  );
  return isCaptured && !hasOtherOrigin;
}

/** Returns the evidence of changed or invalid credentials. No other state has any. */
export function findStateEvidence(report: CredentialsReport): Evidence[] {
  switch (getCredentialsState(report)) {
    case "changed":
      return [
        {
          ...WEAK_INDICATION,
          finding: "credentials_changed",
          field: "C2PA › hard binding",
          value: "mismatch",
        },
      ];
    case "invalid":
      return [
        {
          ...WEAK_INDICATION,
          finding: "credentials_invalid",
          field: "C2PA › claim signature",
          value: "invalid",
        },
      ];
    default:
      return [];
  }
}
