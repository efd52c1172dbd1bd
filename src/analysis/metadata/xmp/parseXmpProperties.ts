import { SaxesParser, type SaxesTagPlain } from "saxes";

import { assertEntryCount } from "../../assertEntryCount";
import { FormatError } from "../../errors";
import { MAX_NESTING_DEPTH } from "../../limits";
import { isDeclaration, NamespaceResolver } from "./NamespaceResolver";

/** Names that belong to the packet wrapper or to the XML and RDF syntax, not to a property. */
const SYNTAX_NAME_PATTERN = /^(rdf|x|xml):|:x[am]pmeta$/;
const VALUE_ATTRIBUTES = ["rdf:resource", "rdf:value"];
const MAX_ERROR_COUNT = 1000;
const MAX_PATH_LENGTH = 512;

interface XmpProperty {
  /** Canonical names from the top-level property to the struct member, joined by `/`. */
  path: string;
  value: string;
}

/** Flattens RDF/XML. The items of an array share one path. Entities of a DTD are not expanded. */
export function parseXmpProperties(xml: string): XmpProperty[] {
  const properties: XmpProperty[] = [];
  const namespaces = new NamespaceResolver();
  const parentPaths: string[] = [];
  let path = "";
  let text = "";
  let errorCount = 0;

  function addProperty(propertyPath: string, rawValue: string): void {
    const value = rawValue.trim();
    if (!propertyPath || !value) return;
    assertEntryCount(properties.length, "XMP property");
    properties.push({ path: propertyPath, value });
  }

  function openElement(tag: SaxesTagPlain): void {
    if (parentPaths.length >= MAX_NESTING_DEPTH) {
      throw new FormatError(`XML element depth exceeds limit ${MAX_NESTING_DEPTH}`);
    }
    parentPaths.push(path);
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
  parser.write(xml).close();

  if (errorCount > 0 && properties.length === 0) {
    throw new FormatError(`XMP has ${errorCount} XML errors and no readable property`);
  }
  return properties;
}

function joinPath(parentPath: string, name: string): string {
  const path = parentPath ? `${parentPath}/${name}` : name;
  if (path.length > MAX_PATH_LENGTH) {
    throw new FormatError(`XMP path length ${path.length} exceeds limit ${MAX_PATH_LENGTH}`);
  }
  return path;
}
