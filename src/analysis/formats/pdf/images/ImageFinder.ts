import { decodeLatin1 } from "../../../bytes/text";
import { FormatError, ignoreFormatError } from "../../../errors";
import { Budget, MAX_NESTING_DEPTH } from "../../../limits";
import type { MetadataCollector } from "../../../metadata/MetadataCollector";
import { type Drawing, PAGES_BLOCK_NAME } from "../readPageTree";
import { locateStreamData, readStream } from "../streams/readStream";
import {
  type PdfFile,
  type PdfObject,
  PdfReference,
  PdfStream,
  toArray,
  toDictionary,
} from "../syntax/objects";
import { REGULAR_CHARACTER } from "../syntax/PdfParser";
import { unescapeName } from "../syntax/strings";

/** `Do` draws an image or a form. `scn` fills with a pattern, as picture backgrounds do. */
const DRAW_OPERATOR_PATTERN = new RegExp(`/(${REGULAR_CHARACTER}+)\\s+(?:Do|scn)`, "g");
const RESOURCE_CATEGORIES = ["XObject", "Pattern"];
/** The stored size of all content streams that are searched in one document. */
const MAX_CONTENT_BYTES = 2 * 1024 * 1024;

/**
 * Finds the images that pages draw, each once. Pages often share one Resources dictionary, so only
 * the content streams tell which page draws an image.
 */
export class ImageFinder {
  private readonly file: PdfFile;
  private readonly collector: MetadataCollector;
  private readonly visitedNumbers = new Set<number>();
  /** Separate from the file's budget, so that page content cannot displace metadata. */
  private readonly contentBudget = new Budget();
  private readonly storedContentBudget = new Budget(MAX_CONTENT_BYTES);

  constructor(file: PdfFile, collector: MetadataCollector) {
    this.file = file;
    this.collector = collector;
  }

  /** Returns the images of `page` that no earlier call returned. */
  async findNewImages(page: Drawing): Promise<PdfStream[]> {
    const images: PdfStream[] = [];
    await this.collector.tryReadBlock(PAGES_BLOCK_NAME, () => this.visitDrawing(page, images, 0));
    return images;
  }

  private async visitDrawing(drawing: Drawing, images: PdfStream[], depth: number): Promise<void> {
    if (depth > MAX_NESTING_DEPTH) {
      throw new FormatError(`Form depth ${depth} exceeds limit ${MAX_NESTING_DEPTH}`);
    }
    const candidates = await this.listUnvisitedResources(drawing.resources);
    if (candidates.length === 0) return;
    const drawnNames = await this.listDrawnNames(drawing.contents);

    for (const [name, reference] of candidates) {
      if (drawnNames?.has(name) === false || this.visitedNumbers.has(reference.objectNumber))
        continue;
      this.visitedNumbers.add(reference.objectNumber);
      await this.collector.tryReadBlock(PAGES_BLOCK_NAME, async () => {
        const stream = await this.file.resolve(reference);
        if (!(stream instanceof PdfStream)) return;
        if (stream.dictionary.get("Subtype") === "Image") {
          images.push(stream);
        } else {
          const resources = stream.dictionary.get("Resources") ?? drawing.resources;
          await this.visitDrawing({ contents: stream, resources }, images, depth + 1);
        }
      });
    }
  }

  private async listUnvisitedResources(resources: PdfObject): Promise<[string, PdfReference][]> {
    const categories = toDictionary(await this.file.resolve(resources));
    const entries: [string, PdfReference][] = [];
    for (const category of RESOURCE_CATEGORIES) {
      for (const [name, value] of toDictionary(await this.file.resolve(categories.get(category)))) {
        if (value instanceof PdfReference && !this.visitedNumbers.has(value.objectNumber)) {
          entries.push([name, value]);
        }
      }
    }
    return entries;
  }

  /** Returns undefined if the content is too large or undecodable. Every resource then counts. */
  private async listDrawnNames(contents: PdfObject): Promise<Set<string> | undefined> {
    const contentText = await this.readContents(contents).catch(ignoreFormatError);
    if (contentText === null) return undefined;
    const matches = contentText.matchAll(DRAW_OPERATOR_PATTERN);
    return new Set(Array.from(matches, ([, name = ""]) => unescapeName(name)));
  }

  private async readContents(contents: PdfObject): Promise<string> {
    const parts: string[] = [];
    for (const item of toArray(await this.file.resolve(contents))) {
      const stream = await this.file.resolve(item);
      if (!(stream instanceof PdfStream)) continue;
      const { length } = await locateStreamData(this.file, stream);
      if (!this.storedContentBudget.tryConsume(length)) {
        throw new FormatError(
          `Content of ${length} bytes exceeds the total limit ${MAX_CONTENT_BYTES}`,
        );
      }
      parts.push(decodeLatin1(await readStream(this.file, stream, { budget: this.contentBudget })));
    }
    return parts.join("\n");
  }
}
