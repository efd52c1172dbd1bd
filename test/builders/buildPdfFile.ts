import { deflateSync } from "node:zlib";

import { type BytesLike, encodeUint32BE, joinBytes } from "./joinBytes";

export interface PdfStreamSource {
  /** Dictionary entries. They follow the correct Length, so they can override it. */
  entries: string;
  data: BytesLike;
}

/** PDF syntax by object number. Object 1 is the catalog. */
export type PdfObjects = Record<number, string | PdfStreamSource>;

interface PdfFileOptions {
  trailerEntries?: string;
  /** Writes a cross-reference stream and an object stream. */
  isCompressed?: boolean;
  /** Appends the objects to this file as an incremental update. */
  previousFile?: Uint8Array;
}

const OBJECT_STREAM_NUMBER = 998;
const XREF_STREAM_NUMBER = 999;
const UP_FILTER = 2;

export function buildPdfFile(objects: PdfObjects, options: PdfFileOptions = {}): Uint8Array {
  const { trailerEntries = "", isCompressed, previousFile } = options;
  const previousEntry = previousFile ? `/Prev ${getStartOffset(previousFile)}` : "";
  const trailer = `/Root 1 0 R /Size 1000 ${trailerEntries} ${previousEntry}`;

  const header = previousFile ?? joinBytes("%PDF-1.7\n");
  const parts = [header];
  const offsets = new Map<string, number>();
  let offset = header.length;
  for (const [number, object] of Object.entries(
    isCompressed ? compressObjects(objects) : objects,
  )) {
    const bytes = serializeObject(Number(number), object);
    parts.push(bytes);
    offsets.set(number, offset);
    offset += bytes.length;
  }

  const xref = isCompressed
    ? serializeXrefStream([...Object.keys(objects), `${OBJECT_STREAM_NUMBER}`], offsets, trailer)
    : serializeXrefTable(offsets, trailer);
  return joinBytes(...parts, xref, `startxref\n${offset}\n%%EOF\n`);
}

export function getStartOffset(pdf: Uint8Array): number {
  return parseInt(Buffer.from(pdf).toString("latin1").split("startxref").pop()!, 10);
}

export function replaceInPdf(pdf: Uint8Array, pattern: string | RegExp, replacement: string) {
  return joinBytes(Buffer.from(pdf).toString("latin1").replace(pattern, replacement));
}

function serializeObject(number: number, object: string | PdfStreamSource): Uint8Array {
  if (typeof object === "string") return joinBytes(`${number} 0 obj\n${object}\nendobj\n`);
  const dictionary = `<< /Length ${object.data.length} ${object.entries} >>`;
  return joinBytes(
    `${number} 0 obj\n${dictionary}\nstream\n`,
    object.data,
    "\nendstream\nendobj\n",
  );
}

function compressObjects(objects: PdfObjects): PdfObjects {
  const streams: PdfObjects = {};
  const headerEntries: string[] = [];
  let body = "";
  for (const [number, object] of Object.entries(objects)) {
    if (typeof object === "string") {
      headerEntries.push(`${number} ${body.length} `);
      body += `${object}\n`;
    } else {
      streams[Number(number)] = object;
    }
  }
  const header = headerEntries.join("");
  streams[OBJECT_STREAM_NUMBER] = {
    entries: `/Type /ObjStm /N ${headerEntries.length} /First ${header.length} /Filter /FlateDecode`,
    data: deflateSync(joinBytes(header, body)),
  };
  return streams;
}

function serializeXrefTable(offsets: Map<string, number>, trailer: string): string {
  const subsections = [...offsets].map(
    ([number, offset]) => `${number} 1\n${String(offset).padStart(10, "0")} 00000 n \n`,
  );
  return `xref\n0 1\n0000000000 65535 f \n${subsections.join("")}trailer\n<< ${trailer} >>\n`;
}

function serializeXrefStream(numbers: string[], offsets: Map<string, number>, trailer: string) {
  const rows = numbers.map((number) => {
    const offset = offsets.get(number);
    return offset ? [1, ...encodeUint32BE(offset)] : [2, ...encodeUint32BE(OBJECT_STREAM_NUMBER)];
  });
  const predictedRows = rows.map((row, rowIndex) => [
    UP_FILTER,
    ...row.map((byte, index) => byte - (rows[rowIndex - 1]?.[index] ?? 0)),
  ]);
  return serializeObject(XREF_STREAM_NUMBER, {
    entries: `/Type /XRef /W [1 4 0] /Index [${numbers.map((number) => `${number} 1`).join(" ")}]
      /Filter /FlateDecode /DecodeParms << /Predictor 12 /Columns 5 >> ${trailer}`,
    data: deflateSync(joinBytes(...predictedRows)),
  });
}
