import { encodeUtf8 } from "./joinBytes";

const NAMESPACES: Record<string, string> = {
  dc: "http://purl.org/dc/elements/1.1/",
  dcterms: "http://purl.org/dc/terms/",
  exif: "http://ns.adobe.com/exif/1.0/",
  Iptc4xmpExt: "http://iptc.org/std/Iptc4xmpExt/2008-02-29/",
  pdf: "http://ns.adobe.com/pdf/1.3/",
  photoshop: "http://ns.adobe.com/photoshop/1.0/",
  stEvt: "http://ns.adobe.com/xap/1.0/sType/ResourceEvent#",
  TC260: "http://www.tc260.org.cn/ns/AIGC/1.0/",
  tiff: "http://ns.adobe.com/tiff/1.0/",
  xmp: "http://ns.adobe.com/xap/1.0/",
  xmpMM: "http://ns.adobe.com/xap/1.0/mm/",
};

type XmpValue = string | XmpValue[] | XmpProperties;

/** Keyed by qualified name. An array becomes an rdf:Seq and a record becomes a struct. */
export interface XmpProperties {
  [name: string]: XmpValue;
}

export function buildXmp(properties: XmpProperties): Uint8Array {
  return buildXmpPacket(serializeValue(properties));
}

/** Wraps RDF/XML in a packet that declares the common namespaces. */
export function buildXmpPacket(descriptionXml: string): Uint8Array {
  const declarations = Object.entries(NAMESPACES).map(([name, uri]) => `xmlns:${name}="${uri}"`);
  return encodeUtf8(`<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>
<x:xmpmeta xmlns:x="adobe:ns:meta/">
<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" ${declarations.join(" ")}>
${descriptionXml}
</rdf:RDF>
</x:xmpmeta>
<?xpacket end="w"?>`);
}

function serializeValue(value: XmpValue): string {
  if (typeof value === "string") {
    return value.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll('"', "&quot;");
  }
  if (Array.isArray(value)) {
    return `<rdf:Seq>${value.map((item) => serializeElement("rdf:li", item)).join("")}</rdf:Seq>`;
  }
  const members = Object.entries(value).map(([name, member]) => serializeElement(name, member));
  return `<rdf:Description>${members.join("")}</rdf:Description>`;
}

function serializeElement(name: string, value: XmpValue): string {
  return `<${name}>${serializeValue(value)}</${name}>`;
}
