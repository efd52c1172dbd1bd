import { buildPdfFile, type PdfObjects, type PdfStreamSource } from "./buildPdfFile";
import { buildXmp, type XmpProperties } from "./buildXmp";
import type { BytesLike } from "./joinBytes";

interface PdfPage {
  text?: string;
  /** JPEG files, or results of `buildPdfImage`. */
  images?: (Uint8Array | PdfStreamSource)[];
}

export interface PdfOptions {
  /** The values are written between parentheses as they are. */
  info?: Record<string, string>;
  xmp?: XmpProperties;
  manifestStore?: Uint8Array;
  pages?: PdfPage[];
  /** By file name. */
  attachments?: Record<string, Uint8Array | PdfStreamSource>;
  isCompressed?: boolean;
}

export const INFO_OBJECT_NUMBER = 3;
export const INFO_TRAILER_ENTRY = `/Info ${INFO_OBJECT_NUMBER} 0 R`;

/** Builds a document whose pages inherit one Resources dictionary with all images. */
export function buildPdf(options: PdfOptions = {}): Uint8Array {
  const { isCompressed } = options;
  return buildPdfFile(buildPdfObjects(options), {
    trailerEntries: INFO_TRAILER_ENTRY,
    isCompressed,
  });
}

export function buildPdfObjects(options: PdfOptions) {
  const { info = {}, xmp, manifestStore, pages = [{}], attachments } = options;
  const objects: PdfObjects = {};
  const imageEntries: string[] = [];
  let lastNumber = INFO_OBJECT_NUMBER;

  function addObject(object: string | PdfStreamSource) {
    objects[++lastNumber] = object;
    return `${lastNumber} 0 R`;
  }

  function addPage({ text = "", images = [] }: PdfPage) {
    const operators = images.map((image) => {
      const name = `/Im${imageEntries.length}`;
      const stream = image instanceof Uint8Array ? buildPdfImage(image) : image;
      imageEntries.push(`${name} ${addObject(stream)}`);
      return `q 320 0 0 240 72 400 cm ${name} Do Q`;
    });
    const data = `BT /F1 12 Tf 72 720 Td (${text}) Tj ET ${operators.join(" ")}`;
    return addObject(
      `<< /Type /Page /Parent 2 0 R /Contents ${addObject({ entries: "", data })} >>`,
    );
  }

  function addAttachment([name, file]: [string, Uint8Array | PdfStreamSource]) {
    const { entries, data } = file instanceof Uint8Array ? { entries: "", data: file } : file;
    const stream = addObject({ entries: `/Type /EmbeddedFile ${entries}`, data });
    return `(${name}) << /F (${name}) /EF << /F ${stream} >> >>`;
  }

  let catalogEntries = "/Type /Catalog /Pages 2 0 R";
  if (xmp) {
    catalogEntries += ` /Metadata ${addObject({ entries: "/Type /Metadata", data: buildXmp(xmp) })}`;
  }
  if (manifestStore) {
    const stream = addObject({ entries: "/Type /EmbeddedFile", data: manifestStore });
    catalogEntries += ` /AF [<< /AFRelationship /C2PA_Manifest /EF << /F ${stream} >> >>]`;
  }
  if (attachments) {
    const names = Object.entries(attachments).map(addAttachment).join(" ");
    catalogEntries += ` /Names << /EmbeddedFiles << /Kids [<< /Names [${names}] >>] >> >>`;
  }
  const pageReferences = pages.map(addPage);
  const infoEntries = Object.entries(info).map(([key, value]) => `/${key} (${value})`);

  objects[1] = `<< ${catalogEntries} >>`;
  objects[2] = `<< /Type /Pages /Count ${pages.length} /Kids [${pageReferences.join(" ")}]
    /MediaBox [0 0 612 792] /Resources << /XObject << ${imageEntries.join(" ")} >>
    /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >> >>`;
  objects[INFO_OBJECT_NUMBER] = `<< ${infoEntries.join(" ")} >>`;
  return objects;
}

/** `entries` can override the default size of 64 × 48. */
export function buildPdfImage(data: BytesLike, entries = "/Filter /DCTDecode"): PdfStreamSource {
  const defaults = "/Width 64 /Height 48 /BitsPerComponent 8 /ColorSpace /DeviceGray";
  return { entries: `/Subtype /Image ${defaults} ${entries}`, data };
}
