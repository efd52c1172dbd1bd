import { FormatError } from "../../../errors";
import { MAX_NESTING_DEPTH } from "../../../limits";
import type { MetadataCollector } from "../../../metadata/MetadataCollector";
import type { Page } from "../readPageTree";
import {
  type PdfDictionary,
  type PdfFile,
  type PdfObject,
  PdfStream,
  toArray,
  toDictionary,
} from "../syntax/objects";
import { decodeTextString } from "../syntax/strings";

const BLOCK = "PDF EmbeddedFiles";
export const MAX_ATTACHMENT_COUNT = 64;
const MAX_NAME_LENGTH = 120;
/** The keys that lead from an annotation to an attachment, a movie or a media clip. */
const ANNOTATION_FILE_PATHS = [["FS"], ["Movie", "F"], ["A", "R", "C", "D"]];

export interface EmbeddedFile {
  name: string;
  stream: PdfStream;
}

/** Lists the files that are attached to the document or to `pages`, except its manifest stores. */
export async function listEmbeddedFiles(
  file: PdfFile,
  catalog: PdfDictionary,
  pages: Page[],
  collector: MetadataCollector,
): Promise<EmbeddedFile[]> {
  const nameByStream = new Map<PdfStream, string>();
  const visitedObjects = new Set<PdfObject>();

  /** Returns undefined for an object that an earlier call returned, which ends a cycle. */
  async function resolveUnvisited(object: PdfObject, keys: string[] = []): Promise<PdfObject> {
    let target = await file.resolve(object);
    for (const key of keys) target = await file.resolve(toDictionary(target).get(key));
    if (visitedObjects.has(target)) return undefined;
    visitedObjects.add(target);
    return target;
  }

  async function addFile(object: PdfObject, keys?: string[]): Promise<void> {
    const specification = await resolveUnvisited(object, keys);
    if (!(specification instanceof Map) || isManifestSpecification(specification)) return;
    const stream = await findEmbeddedStream(file, specification);
    if (stream) nameByStream.set(stream, await readFileName(file, specification));
  }

  async function addNameTree(node: PdfObject, depth: number): Promise<void> {
    if (!(node instanceof Map)) return;
    if (depth > MAX_NESTING_DEPTH) {
      throw new FormatError(`Name tree depth ${depth} exceeds limit ${MAX_NESTING_DEPTH}`);
    }
    await visitItems(node, "Names", addFile);
    await visitItems(node, "Kids", async (kid) =>
      addNameTree(await resolveUnvisited(kid), depth + 1),
    );
  }

  async function addAnnotationFiles(annotation: PdfObject): Promise<void> {
    if (toDictionary(await file.resolve(annotation)).get("Subtype") === "Link") return;
    for (const keys of ANNOTATION_FILE_PATHS) await addFile(annotation, keys);
    await addNameTree(await resolveUnvisited(annotation, ["RichMediaContent", "Assets"]), 0);
  }

  async function visitItems(
    owner: PdfDictionary,
    key: string,
    visitItem: (item: PdfObject) => Promise<void>,
  ): Promise<void> {
    const items = await collector.tryReadBlock(BLOCK, () => resolveUnvisited(owner, [key]));
    for (const item of toArray(items)) await collector.tryReadBlock(BLOCK, () => visitItem(item));
  }

  await collector.tryReadBlock(BLOCK, async () =>
    addNameTree(await resolveUnvisited(catalog, ["Names", "EmbeddedFiles"]), 0),
  );
  await visitItems(catalog, "AF", addFile);
  for (const { dictionary } of pages) {
    await visitItems(dictionary, "AF", addFile);
    await visitItems(dictionary, "Annots", addAnnotationFiles);
  }
  const embeddedFiles = Array.from(nameByStream, ([stream, name]) => ({ name, stream }));
  return collector.limitEntries(BLOCK, embeddedFiles, MAX_ATTACHMENT_COUNT);
}

export function isManifestSpecification(specification: PdfDictionary): boolean {
  return specification.get("AFRelationship") === "C2PA_Manifest";
}

export async function findEmbeddedStream(
  file: PdfFile,
  specification: PdfDictionary,
): Promise<PdfStream | undefined> {
  const streams = toDictionary(await file.resolve(specification.get("EF")));
  const stream = await file.resolve(streams.get("F") ?? streams.get("UF"));
  return stream instanceof PdfStream ? stream : undefined;
}

async function readFileName(file: PdfFile, specification: PdfDictionary): Promise<string> {
  const path = await file.resolve(specification.get("UF") ?? specification.get("F"));
  const text = path instanceof Uint8Array ? decodeTextString(path) : "";
  return text.slice(-MAX_NAME_LENGTH).split(/[/\\]/).pop()?.trim() || BLOCK;
}
