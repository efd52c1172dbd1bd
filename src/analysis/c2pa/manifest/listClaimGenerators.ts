import { toArray } from "../encoding/values";
import type { Manifest } from "../ManifestStore";
import { formatAgent } from "./listActions";

/** Lists the programs that wrote the claim, the application before its libraries. */
export function listClaimGenerators({ claim }: Manifest): string[] {
  const generators = [...toArray(claim.claim_generator_info), claim.claim_generator];
  return generators.flatMap((generator) => formatAgent(generator) ?? []);
}
