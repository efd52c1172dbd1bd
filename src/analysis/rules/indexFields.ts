import type { MetadataField } from "../MediaMetadata";
import {
  type CreditedName,
  type CreditExtent,
  listCreditedNames,
} from "./credits/listCreditedNames";

/** The text of a field that a rule's pattern is tested against. */
export interface MatchTarget<Field> {
  field: Field;
  text: string;
  /** The pattern must match all of `text`. */
  isExact?: boolean;
  /** Set if `text` is a name that the field credits. */
  creditExtent?: CreditExtent;
}

export interface FieldIndex<Field> {
  targetsBySelector: Map<string, MatchTarget<Field>[]>;
  /** The fields of which the rules see only the start and the end. */
  truncatedFields: Field[];
}

export const SOFTWARE_SELECTOR = "software";
/** The name in a credit that can only be for a tool: "Made with Sora". `software` lists it too. */
export const CREDITED_TOOL_SELECTOR = "creditedtool";
/** The name in any other credit, or as all that a media comment says. */
const WHOLE_COMMENT_SELECTOR = "wholecomment";
/** Any field that holds JSON, `name: value` pairs or `name=value` pairs. */
const STRUCTURED_TEXT_SELECTOR = "structuredtext";

/** Characters of structured text in one file, without embedded Base64 data. */
const MAX_STRUCTURED_LENGTH = 2_000_000;
/** Characters of comments in one file that are searched for credits. */
const MAX_COMMENT_LENGTH = 20_000;
const CREDIT_ROLES = ["comment", "credit", "software"];
const NAMESPACE_PREFIX = /(^|\/)[\w-]+:/g;
const BASE64_DATA = /([",])[\w+/]{1024,}/g;
const ESCAPED_QUOTE = /\\{1,7}"|&quot;|&#34;/g;
/** Python writes a dictionary with single quotes. */
const SINGLE_QUOTED_KEY = /\{\s*(?:'|&apos;|&#39;)/;
const SINGLE_QUOTE = /'|&apos;|&#39;/g;
/** Free-form keys under which programs name themselves. */
const SOFTWARE_KEY =
  /^(?:(?:ai|tts)[ _-]?(?:engine|generator|model|provider|tool)|(?:created|generated|made)[ _-]?with|generated[ _-]?by|application|creator[ _]?tool|engine|generator|tool)$/;
/** Programs that carry a generator's name and only read, convert or clean up a file. */
const UTILITY_NAME =
  /\b(?:checker|detector|exporter|inspector|isolat(?:ion|or)|metadata|prompt|scribe|speech[ -]to[ -]text|transcri\w+|viewer)\b/i;

/**
 * Groups `fields` under the lower-case selectors that a rule's `matchField` can name: a role,
 * `<block>:<key>`, `*:<key>`, `member:<last part of the key>`, or one of those above. Keys lose
 * their XML prefixes.
 */
export function indexFields<Field extends MetadataField>(fields: Field[]): FieldIndex<Field> {
  const targetsBySelector = new Map<string, MatchTarget<Field>[]>();

  function addTarget(selector: string, target: MatchTarget<Field>): void {
    if (selector === SOFTWARE_SELECTOR && UTILITY_NAME.test(target.text)) return;
    const targets = targetsBySelector.get(selector);
    if (targets) targets.push(target);
    else targetsBySelector.set(selector, [target]);
  }

  const targets = fields.map((field) => ({ field, text: normalizeText(field.value) }));
  const structuredTargets = targets.filter(({ text }) => isStructuredText(text));
  const truncatedFields = truncateTexts(structuredTargets, MAX_STRUCTURED_LENGTH);
  targetsBySelector.set(STRUCTURED_TEXT_SELECTOR, structuredTargets);
  for (const target of targets) {
    for (const selector of listFieldSelectors(target.field)) addTarget(selector, target);
  }

  const comments = targets
    .filter(({ field, text }) => CREDIT_ROLES.includes(field.role) && !text.startsWith("{"))
    .map((target) => ({ ...target }));
  truncatedFields.push(...truncateTexts(comments, MAX_COMMENT_LENGTH));
  for (const { field, text } of comments) {
    for (const credit of listCreditedNames(text)) {
      const target = { field, text: credit.name, isExact: true, creditExtent: credit.extent };
      if (credit.relation === "tool") {
        addTarget(CREDITED_TOOL_SELECTOR, target);
        addTarget(SOFTWARE_SELECTOR, { ...target, isExact: !isProperName(credit) });
      } else if (field.role === "comment" && isCreditForTool(credit, field)) {
        addTarget(WHOLE_COMMENT_SELECTOR, target);
      }
    }
  }
  return { targetsBySelector, truncatedFields };
}

function listFieldSelectors(field: MetadataField): string[] {
  const key = field.key.replace(NAMESPACE_PREFIX, "$1").toLowerCase();
  const [blockName] = field.block.toLowerCase().split(" ", 1);
  return [
    SOFTWARE_KEY.test(key) ? SOFTWARE_SELECTOR : field.role.toLowerCase(),
    `${blockName}:${key}`,
    `*:${key}`,
    `member:${key.slice(key.lastIndexOf("/") + 1)}`,
  ];
}

/** Lets one pattern match JSON that is plain, nested in a JSON string, or escaped for XML. */
function normalizeText(value: string): string {
  const text = value.replace(BASE64_DATA, "$1").replace(ESCAPED_QUOTE, '"');
  return SINGLE_QUOTED_KEY.test(text) ? text.replace(SINGLE_QUOTE, '"') : text;
}

function isStructuredText(text: string): boolean {
  return text.includes('"') || text.includes(": ") || text.includes("; ");
}

/** Removes the middle of the longest texts until all fit in `maxLength`. Returns their fields. */
function truncateTexts<Field>(targets: MatchTarget<Field>[], maxLength: number): Field[] {
  const truncatedFields: Field[] = [];
  const sortedTargets = [...targets].sort(
    (first, second) => first.text.length - second.text.length,
  );
  let remainingLength = maxLength;
  for (const [index, target] of sortedTargets.entries()) {
    const { field, text } = target;
    const halfLength = Math.floor(remainingLength / (targets.length - index) / 2);
    if (text.length > 2 * halfLength) {
      target.text = text.slice(0, halfLength) + text.slice(text.length - halfLength);
      truncatedFields.push(field);
    }
    remainingLength -= target.text.length;
  }
  return truncatedFields;
}

/** A product's name can continue past a pattern: "Stable Diffusion WebUI Forge". */
function isProperName({ name }: CreditedName): boolean {
  return !/ [^A-Z\d]/.test(name);
}

/** On a photo, "Midjourney" can be the subject and "Image: OpenAI" the supplier. */
function isCreditForTool({ relation }: CreditedName, { source }: MetadataField): boolean {
  return relation === "author" || source === "media_tag";
}
