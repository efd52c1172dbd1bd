import { assertEntryCount } from "../assertEntryCount";
import { ByteBudget } from "../bytes/ByteBudget";
import { FormatError } from "../errors";
import type {
  EmbeddedManifestStore,
  FileDescription,
  MediaMetadata,
  MetadataField,
} from "../MediaMetadata";

/** Accumulates a file's metadata so that a malformed block loses only that block. */
export class MetadataCollector {
  readonly fields: MetadataField[] = [];
  manifestStore?: EmbeddedManifestStore;
  private malformedBlocks = new Set<string>();
  private readonly valueBudget = new ByteBudget();

  /** Returns a collector for an embedded file, whose malformed blocks count as this file's. */
  createChild(): MetadataCollector {
    const child = new MetadataCollector();
    child.malformedBlocks = this.malformedBlocks;
    return child;
  }

  /** Returns the result of `read`. On FormatError, records `blockName` and returns undefined. */
  async tryReadBlock<Result>(
    blockName: string,
    read: () => Result | Promise<Result>,
  ): Promise<Result | undefined> {
    try {
      return await read();
    } catch (error) {
      this.recordMalformedBlock(blockName, error);
      return undefined;
    }
  }

  /** Adds the result of `readFields`, or records `blockName` as malformed. */
  async addFields(
    blockName: string,
    readFields: () => MetadataField[] | Promise<MetadataField[]>,
  ): Promise<void> {
    try {
      this.valueBudget.assertNotExceeded();
      for (const field of await readFields()) {
        assertEntryCount(this.fields.length, "Metadata field");
        this.valueBudget.consume(field.key.length + field.value.length);
        this.fields.push(field);
      }
    } catch (error) {
      this.recordMalformedBlock(blockName, error);
    }
  }

  toMetadata(description: FileDescription): MediaMetadata {
    return {
      description,
      fields: this.fields,
      malformedBlocks: [...this.malformedBlocks],
      skipped: [...this.malformedBlocks].map((part) => ({ part, cause: "malformed" })),
      isIncomplete: false,
      manifestStore: this.manifestStore,
    };
  }

  private recordMalformedBlock(blockName: string, error: unknown): void {
    if (!(error instanceof FormatError)) throw error;
    this.malformedBlocks.add(blockName);
  }
}
