import type { Evidence } from "../Evidence";
import { getCredentialsState } from "./credentialsState";
import type { CredentialsReport } from "./types";

const WEAK_INDICATION = {
  source: "c2pa",
  kind: "indication",
  strength: "weak",
  detectorName: null,
} as const;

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
