import type { Check } from "../checks/Check";
import type { App } from "./createApp";
import { selectIsPremium } from "./premiumStore";

/** A new check needs Premium or a free check. Deep Detection of `updatedCheck` needs Premium. */
export function isCheckAllowed(app: Pick<App, "premium" | "usage">, updatedCheck?: Check): boolean {
  if (selectIsPremium(app.premium.getState())) return true;
  return !updatedCheck && app.usage.getState().remainingFreeChecks !== 0;
}
