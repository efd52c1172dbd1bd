import { SaxesParser, type SaxesAttributeNS, type SaxesTagNS } from "saxes";

import { FormatError, type SkipCause } from "../../errors";
import { assertEntryCount, Budget } from "../../limits";

const CANONICAL_PREFIXES = new Map([
  ["http://www.w3.org/1999/02/22-rdf-syntax-ns#", "rdf"],
  ["http://purl.org/dc/elements/1.1/", "dc"],
  ["http://purl.org/dc/terms/", "dcterms"],
  ["http://ns.adobe.com/xap/1.0/", "xmp"],
  ["http://ns.adobe.com/xap/1.0/mm/", "xmpMM"],
  ["http://ns.adobe.com/xap/1.0/sType/ResourceEvent#", "stEvt"],
  ["http://ns.adobe.com/xap/1.0/sType/ResourceRef#", "stRef"],
  ["http://ns.adobe.com/xmp/1.0/DynamicMedia/", "xmpDM"],
  ["http://ns.adobe.com/photoshop/1.0/", "photoshop"],
  ["http://ns.adobe.com/pdf/1.3/", "pdf"],
  ["http://ns.adobe.com/tiff/1.0/", "tiff"],
  ["http://ns.adobe.com/exif/1.0/", "exif"],
  ["http://iptc.org/std/Iptc4xmpExt/2008-02-29/", "Iptc4xmpExt"],
  ["http://www.tc260.org.cn/ns/AIGC/1.0/", "TC260"],
]);
/** Names that belong to the packet wrapper or to the XML and RDF syntax, not to a property. */
const SYNTAX_NAME_PATTERN = /^(rdf|x|xml):|^xmlns|:x[am]pmeta$/;
const VALUE_ATTRIBUTES = ["rdf:resource", "rdf:value"];
const MAX_ERROR_COUNT = 1000;
const MAX_PATH_LENGTH = 512;
/** saxes searches the open elements for each prefix, so deep nesting takes quadratic time. */
const MAX_LOOKUP_STEP_COUNT = 20_000_000;
/** Keeps one long array, such as the edit history, from using up the property limit. */
export const MAX_VALUE_COUNT_PER_PATH = 10_000;

interface XmpProperty {
  /** Canonical names from the top-level property to the struct member, joined by `/`. */
  path: string;
  value: string;
}

/**
 * Flattens RDF/XML. The items of an array share one path, which lists each value once. Entities of
 * a DTD are not expanded. `onSkip` receives the cause of each omission.
 */
export function parseXmpProperties(xml: string, onSkip: (cause: SkipCause) => void): XmpProperty[] {
  const properties: XmpProperty[] = [];
  const valuesByPath = new Map<string, Set<string>>();
  const parentPaths: string[] = [];
  const lookupBudget = new Budget(MAX_LOOKUP_STEP_COUNT, "entries");
  let path = "";
  let text = "";
  let errorCount = 0;

  function addProperty(propertyPath: string, rawValue: string): void {
    const value = rawValue.trim();
    if (!propertyPath || !value) return;
    if (propertyPath.length > MAX_PATH_LENGTH) return onSkip("too_large");
    const values = valuesByPath.get(propertyPath) ?? new Set();
    if (values.has(value)) return;
    if (values.size === MAX_VALUE_COUNT_PER_PATH) return onSkip("too_many");
    assertEntryCount(properties.length + 1, "XMP property");
    valuesByPath.set(propertyPath, values.add(value));
    properties.push({ path: propertyPath, value });
  }

  function countPrefixLookup(): void {
    lookupBudget.consume(parentPaths.length);
  }

  function openElement(tag: SaxesTagNS): void {
    parentPaths.push(path);
    countPrefixLookup();
    const name = getCanonicalName(tag);
    if (!SYNTAX_NAME_PATTERN.test(name)) path = joinPath(path, name);
    text = "";
    for (const attribute of Object.values(tag.attributes)) {
      const attributeName = getCanonicalName(attribute);
      const { value } = attribute;
      if (VALUE_ATTRIBUTES.includes(attributeName)) {
        addProperty(path, value);
      } else if (!SYNTAX_NAME_PATTERN.test(attributeName)) {
        addProperty(joinPath(path, attributeName), value);
      }
    }
  }

  function closeElement(): void {
    addProperty(path, text);
    text = "";
    path = parentPaths.pop() ?? "";
  }

  // Writers that build XMP from a string template omit namespace declarations.
  const parser = new SaxesParser({
    xmlns: true,
    position: false,
    resolvePrefix: (prefix: string) => prefix,
  });
  parser.on("attribute", countPrefixLookup);
  parser.on("opentag", openElement);
  parser.on("closetag", closeElement);
  parser.on("text", (part) => (text += part));
  parser.on("cdata", (part) => (text += part));
  // Real packets have syntax errors such as control characters, after which the parser resumes.
  parser.on("error", (cause) => {
    errorCount++;
    if (errorCount > MAX_ERROR_COUNT) {
      throw new FormatError(`XML error count ${errorCount} exceeds limit ${MAX_ERROR_COUNT}`, {
        cause,
      });
    }
  });
  try {
    parser.write(xml).close();
    if (path !== "" || (errorCount > 0 && properties.length === 0)) onSkip("malformed");
  } catch (error) {
    if (!(error instanceof FormatError)) throw error;
    onSkip(error.skipCause);
  }
  return properties;
}

/** A name in an unknown or undeclared namespace keeps the file's prefix. */
function getCanonicalName({ name, prefix, local, uri }: SaxesTagNS | SaxesAttributeNS): string {
  const canonicalPrefix = CANONICAL_PREFIXES.get(uri) ?? prefix;
  return canonicalPrefix === prefix ? name : `${canonicalPrefix}:${local}`;
}

/** A path stops growing once it exceeds the limit. */
function joinPath(parentPath: string, name: string): string {
  if (parentPath.length > MAX_PATH_LENGTH) return parentPath;
  return parentPath ? `${parentPath}/${name}` : name;
}
