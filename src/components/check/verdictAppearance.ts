import type { Verdict } from "../../analysis/Analysis";
import type { ColorName } from "../../styles/tokens";
import type { IconName } from "../common/Icon";

export const VERDICTS: Verdict[] = ["ai_generated", "likely_ai", "suspicious", "no_traces"];

export const VERDICT_APPEARANCE: Record<Verdict, { icon: IconName; color: ColorName }> = {
  ai_generated: { icon: "sparkles", color: "verdictAiGenerated" },
  likely_ai: { icon: "alert-circle", color: "verdictLikelyAi" },
  suspicious: { icon: "help-circle", color: "verdictSuspicious" },
  // Never green and never a tick: both read as "authentic".
  no_traces: { icon: "search", color: "verdictNoTraces" },
};
