import type { Evidence } from "../Evidence";
import type { MetadataField } from "../MediaMetadata";
import aigcProducers from "./aigcProducers.json";
import { matchToolName } from "./matchSignatureRules";
import vendorNames from "./vendorNames.json";

/** A name, or `001`, a type digit, the 18-character company code and a product suffix. */
const AIGC_PRODUCER = /ContentProducer(?:[\s\\"':]|&quot;){1,40}(?:001\d(\w{18})|(\w{1,40}))/i;
const AIGC_PRODUCER_NAMES: Record<string, string | undefined> = aigcProducers;

const VERSION_SEPARATOR = /\/| v?\d/;
const LIBRARY_NAME = /c2pa|\b(?:api|library|sdk|service)\b/i;
const PRODUCT_NAME = /^[a-z][a-z\d .-]{1,39}$/i;

/**
 * Returns the AI product of the vendor or program `name`. Vendors also sign real photos, so the
 * result only labels evidence that another field gave.
 */
export function findProductName(name: string): string | null {
  return (
    matchToolName(name) ??
    vendorNames.find(({ matchPattern }) => new RegExp(matchPattern, "i").test(name))
      ?.detectorName ??
    null
  );
}

/** Turns `Example_Diffusion/2.1` into `Example Diffusion`. Returns null for a library's name. */
export function formatAgentName(agentName: string): string | null {
  const [name = ""] = agentName.replaceAll("_", " ").split(VERSION_SEPARATOR, 1);
  return PRODUCT_NAME.test(name) && !LIBRARY_NAME.test(name) ? name : null;
}

export function findAigcProducerName(label: string): string | null {
  const [, companyCode, producerName] = AIGC_PRODUCER.exec(label) ?? [];
  const producer = companyCode ?? producerName;
  return producer ? (AIGC_PRODUCER_NAMES[producer.toUpperCase()] ?? null) : null;
}

/** A source type or a bare label names no generator, but another field can. */
export function findGeneratorName(
  item: Evidence,
  evidence: Evidence[],
  fields: MetadataField[],
): string | null {
  if (item.finding === "aigc_label") {
    const producer = fields.find(({ key }) => key.endsWith("ContentProducer"));
    return producer ? findAigcProducerName(`ContentProducer: ${producer.value}`) : null;
  }
  if (item.finding !== "ai_declaration") return null;
  const namedItem = evidence.find(
    ({ detectorName, strength, involvement }) =>
      detectorName && strength === "strong" && involvement === item.involvement,
  );
  const publisher = fields.find(({ key }) => key === "dc:publisher")?.value ?? "";
  return namedItem?.detectorName ?? findProductName(publisher);
}
