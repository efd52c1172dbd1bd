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

const DECLARATION_PREFIX = "xmlns";

export function isDeclaration(attributeName: string): boolean {
  return attributeName.startsWith(DECLARATION_PREFIX);
}

/**
 * Maps the prefixes that a writer chose to canonical ones. The latest declaration of a prefix
 * applies, which is faster than the scoped resolution of saxes and gives the same result for XMP.
 */
export class NamespaceResolver {
  private readonly canonicalPrefixes = new Map<string, string | undefined>();

  addDeclarations(attributes: Record<string, string>): void {
    for (const name in attributes) {
      if (!isDeclaration(name)) continue;
      const prefix = name.slice(DECLARATION_PREFIX.length + 1);
      this.canonicalPrefixes.set(prefix, CANONICAL_PREFIXES.get(attributes[name] ?? ""));
    }
  }

  /** A name in an unknown or undeclared namespace keeps the file's prefix. */
  getCanonicalName(name: string): string {
    const colonIndex = name.indexOf(":");
    const prefix = name.slice(0, Math.max(0, colonIndex));
    const canonicalPrefix = this.canonicalPrefixes.get(prefix) ?? prefix;
    return canonicalPrefix === prefix ? name : `${canonicalPrefix}:${name.slice(colonIndex + 1)}`;
  }
}
