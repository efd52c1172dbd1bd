import type { Hasher } from "../bytes/Hasher";
import type { CheckCancellation } from "../cancellation";

export interface ValidationContext {
  hasher: Hasher;
  checkCancellation: CheckCancellation;
}
