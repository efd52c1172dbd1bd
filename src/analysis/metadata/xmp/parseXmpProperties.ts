import { SaxesParser, type SaxesTagNS } from "saxes";

import { FormatError } from "../../errors";
import { MAX_ENTRY_COUNT, MAX_NESTING_DEPTH } from "../../limits";
import { getCanonicalName } from "./getCanonicalName";

/** Names that belong to the packet wrapper or to the XML and RDF syntax, not to a property. */
const SYNTAX_NAME_PATTERN = /^(rdf:|x:|xml:|xmlns\b)|:x[am]pmeta$/;
const VALUE_ATTRIBUTES = ["rdf:resource", "rdf:value"];

export interface XmpProperty {
  /** Canonical names from the top-level property to the struct member, joined by `/`. */
  path: string;
  value: string;
}

/** Flattens RDF/XML. The items of an array share one path. Entities of a DTD are not expanded. */
export function parseXmpProperties(xml: string): XmpProperty[] {
  const properties: XmpProperty[] = [];
  const parentPaths: string[] = [];
  let path = "";
  let text = "";
  let firstError: Error | undefined;

  function addProperty(propertyPath: string, rawValue: string): void {
    const value = rawValue.trim();
    if (!propertyPath || !value) return;
    if (properties.length >= MAX_ENTRY_COUNT) {
      throw new FormatError(`XMP property count exceeds limit ${MAX_ENTRY_COUNT}`);
    }
    properties.push({ path: propertyPath, value });
  }

  function openElement(tag: SaxesTagNS): void {
    if (parentPaths.length >= MAX_NESTING_DEPTH) {
      throw new FormatError(`XML element depth exceeds limit ${MAX_NESTING_DEPTH}`);
    }
    parentPaths.push(path);
    const name = getCanonicalName(tag);
    if (!SYNTAX_NAME_PATTERN.test(name)) path = joinPath(path, name);
    text = "";
    for (const attribute of Object.values(tag.attributes)) {
      const attributeName = getCanonicalName(attribute);
      if (VALUE_ATTRIBUTES.includes(attributeName)) {
        addProperty(path, attribute.value);
      } else if (!SYNTAX_NAME_PATTERN.test(attributeName)) {
        addProperty(joinPath(path, attributeName), attribute.value);
      }
    }
  }

  function closeElement(): void {
    addProperty(path, text);
    text = "";
    path = parentPaths.pop() ?? "";
  }

  const parser = new SaxesParser({ xmlns: true, position: false });
  parser.on("opentag", openElement);
  parser.on("closetag", closeElement);
  parser.on("text", (part) => (text += part));
  parser.on("cdata", (part) => (text += part));
  // Real packets have control characters and undeclared prefixes. The parser resumes after both.
  parser.on("error", (error) => (firstError ??= error));
  parser.write(xml).close();

  if (firstError && properties.length === 0) {
    throw new FormatError(`XMP is not well-formed: ${firstError.message}`);
  }
  return properties;
}

function joinPath(parentPath: string, name: string): string {
  return parentPath ? `${parentPath}/${name}` : name;
}
