import type { TFunction } from "i18next";

import type { Check } from "../../checks/Check";
import { describeResult } from "./describeResult";

export function listCaveats(t: TFunction, check: Check): string[] {
  return [describeResult(t, check).caveat];
}
