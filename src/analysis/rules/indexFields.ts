import type { MetadataField } from "../MediaMetadata";

/** The text of a field that a rule's pattern is tested against. */
interface MatchTarget<Field> {
  field: Field;
  text: string;
}

export type FieldIndex<Field> = Map<string, MatchTarget<Field>[]>;

/** A media comment. A pattern must match all of it. */
export const WHOLE_COMMENT_SELECTOR = "wholecomment";
/** Any field that holds JSON, `name: value` pairs or `name=value` pairs. */
const STRUCTURED_TEXT_SELECTOR = "structuredtext";
/** The name in a credit such as "Made with Suno". It is listed under the `software` role too. */
const CREDITED_TOOL_SELECTOR = "creditedtool";

/** A value is cut at this length, and no more structured text is added once its sum exceeds it. */
const MAX_MATCHED_LENGTH = 1_000_000;
const NAMESPACE_PREFIX = /(^|\/)[\w-]+:/g;
const ESCAPED_QUOTE = /\\{1,7}"|&quot;|&#34;/g;

// A credit must open the comment: a podcast's notes can mention "songs made with Suno".
const CREDIT_SUBJECT =
  /^(?:this )?(?:ai[ -])?(?:(?:audio|image|music|song|sound|speech|track|video|voice) (?:was |is )?)?/i;
/** These words are followed by a tool. After "created by", the name can be a person's. */
const TOOL_CREDIT =
  /^(?:(?:composed|created|generated|imagined|made|synthesi[sz]ed) (?:using|via|with)|(?:generated|synthesi[sz]ed) by):? /i;
const AUTHOR_CREDIT = /^(?:composed|created|generated|made) (?:by|in|on):? /i;
const NAME_TERMINATOR = /[,;!(|\n]|\.(?: |$)| (?:-|and|at|for|on|using) | https?:/;

/**
 * Groups `fields` under the lower-case selectors that a rule's `matchField` can name: a role,
 * `<block>:<key>`, `*:<key>`, or one of the three above. Keys lose their XML prefixes.
 */
export function indexFields<Field extends MetadataField>(fields: Field[]): FieldIndex<Field> {
  const index: FieldIndex<Field> = new Map();
  let structuredLength = 0;

  function addTarget(selector: string, target: MatchTarget<Field>): void {
    const targets = index.get(selector);
    if (targets) targets.push(target);
    else index.set(selector, [target]);
  }

  for (const field of fields) {
    const text = unescapeQuotes(field.value.slice(0, MAX_MATCHED_LENGTH));
    const target = { field, text };
    const key = field.key.replace(NAMESPACE_PREFIX, "$1").toLowerCase();
    const [blockName] = field.block.toLowerCase().split(" ", 1);
    addTarget(field.role.toLowerCase(), target);
    addTarget(`${blockName}:${key}`, target);
    addTarget(`*:${key}`, target);

    if (structuredLength <= MAX_MATCHED_LENGTH && isStructuredText(text)) {
      structuredLength += text.length;
      addTarget(STRUCTURED_TEXT_SELECTOR, target);
    }
    if (field.role === "comment" || field.role === "credit" || field.role === "software") {
      const toolName = readCreditedName(text, TOOL_CREDIT);
      if (toolName) {
        addTarget("software", { field, text: toolName });
        addTarget(CREDITED_TOOL_SELECTOR, { field, text: toolName });
      }
    }
    if (field.role === "comment" && field.source === "media_tag") {
      const name = readCreditedName(text, AUTHOR_CREDIT) ?? text;
      addTarget(WHOLE_COMMENT_SELECTOR, { field, text: name });
    }
  }
  return index;
}

function isStructuredText(text: string): boolean {
  return text.includes('"') || text.includes(": ") || text.includes("; ");
}

/** Lets one pattern match JSON that is plain, nested in a JSON string, or escaped for XML. */
function unescapeQuotes(text: string): string {
  return text.replace(ESCAPED_QUOTE, '"');
}

function readCreditedName(text: string, creditPattern: RegExp): string | undefined {
  const predicate = text.replace(CREDIT_SUBJECT, "");
  if (!creditPattern.test(predicate)) return undefined;
  return predicate.replace(creditPattern, "").split(NAME_TERMINATOR, 1)[0]?.trim();
}
