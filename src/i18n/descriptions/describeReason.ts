import type { TFunction } from "i18next";

import type { Check } from "../../checks/Check";
import { describeResult } from "./describeResult";

export function describeReason(t: TFunction, check: Check): string {
  return describeResult(t, check).headline;
}
