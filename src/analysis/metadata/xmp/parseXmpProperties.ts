import { SaxesParser, type SaxesTagPlain } from "saxes";

import { assertEntryCount } from "../../assertEntryCount";
import { FormatError, type SkipCause } from "../../errors";
import { isDeclaration, NamespaceResolver } from "./NamespaceResolver";

/** Names that belong to the packet wrapper or to the XML and RDF syntax, not to a property. */
const SYNTAX_NAME_PATTERN = /^(rdf|x|xml):|:x[am]pmeta$/;
const VALUE_ATTRIBUTES = ["rdf:resource", "rdf:value"];
const MAX_ERROR_COUNT = 1000;
const MAX_PATH_LENGTH = 512;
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
  const namespaces = new NamespaceResolver();
  const parentPaths: string[] = [];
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

  function openElement(tag: SaxesTagPlain): void {
    parentPaths.push(path);
    assertEntryCount(parentPaths.length, "Open XML element");
    namespaces.addDeclarations(tag.attributes);
    const name = namespaces.getCanonicalName(tag.name);
    if (!SYNTAX_NAME_PATTERN.test(name)) path = joinPath(path, name);
    text = "";
    for (const rawName in tag.attributes) {
      if (isDeclaration(rawName)) continue;
      const attributeName = namespaces.getCanonicalName(rawName);
      const value = tag.attributes[rawName] ?? "";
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

  const parser = new SaxesParser({ xmlns: false, position: false });
  parser.on("opentag", openElement);
  parser.on("closetag", closeElement);
  parser.on("text", (part) => (text += part));
  parser.on("cdata", (part) => (text += part));
  // Real packets have faults such as control characters, after which the parser resumes.
  parser.on("error", (error) => {
    errorCount++;
    if (errorCount > MAX_ERROR_COUNT) throw new FormatError(`XMP is not XML: ${error.message}`);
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

/** A path stops growing once it exceeds the limit. */
function joinPath(parentPath: string, name: string): string {
  if (parentPath.length > MAX_PATH_LENGTH) return parentPath;
  return parentPath ? `${parentPath}/${name}` : name;
}
