import { getCredentialsState } from "../../analysis/c2pa/credentialsState";
import { type Check, listGroupEvidence } from "../../checks/Check";

export type NextStep =
  "call_back" | "pick_file" | "ask_original" | "deep_detection" | "find_source";

/** Their output is music, which impersonates nobody. */
const MUSIC_GENERATOR =
  /^(?:Suno|Udio|AIVA|ACE-Step|Boomy|Mubert|Mureka|MusicGen|Riffusion|Soundraw|Stable Audio)$/;

/** The steps that fit the check, the most useful first. */
export function listNextSteps(check: Check, hasPicture: boolean): NextStep[] {
  const steps: NextStep[] = [];
  if (mayBeSpeech(check)) steps.push("call_back");
  if (check.coverage.isReencoded && check.source === "clipboard") steps.push("pick_file");
  if (mayHaveBetterOriginal(check)) steps.push("ask_original");
  if (isDeepDetectionRelevant(check)) steps.push("deep_detection");
  if (hasPicture) steps.push("find_source");
  return steps;
}

function mayBeSpeech({ mediaType, evidence }: Check): boolean {
  const isMusic = evidence.some(({ detectorName }) => MUSIC_GENERATOR.test(detectorName ?? ""));
  return mediaType === "audio" && !isMusic;
}

function mayHaveBetterOriginal({ verdict, credentials, coverage }: Check): boolean {
  if (verdict === "ai_generated") return false;
  return credentials ? getCredentialsState(credentials) !== "verified" : !coverage.cameraName;
}

/** Pixel evidence cannot change a verdict that rests on proof, and findings have their own rows. */
function isDeepDetectionRelevant(check: Check): boolean {
  const { mediaType, verdict, coverage } = check;
  const hasImages = mediaType !== "audio" && coverage.pages?.imageCount !== 0;
  return hasImages && verdict !== "ai_generated" && listGroupEvidence(check, "pixels").length === 0;
}
