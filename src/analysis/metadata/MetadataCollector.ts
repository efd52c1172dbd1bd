import { FormatError } from "../errors";
import { MAX_ENTRY_COUNT, MAX_METADATA_BLOCK_BYTES } from "../limits";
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
  private totalValueLength = 0;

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
      if (!(error instanceof FormatError)) throw error;
      this.malformedBlocks.add(blockName);
      return undefined;
    }
  }

  /** Adds the result of `readFields`, or records `blockName` as malformed. */
  async addFields(
    blockName: string,
    readFields: () => MetadataField[] | Promise<MetadataField[]>,
  ): Promise<void> {
    const fields = await this.tryReadBlock(blockName, () => {
      this.assertCapacity();
      return readFields();
    });
    for (const field of fields ?? []) {
      this.fields.push(field);
      this.totalValueLength += field.value.length;
    }
  }

  toMetadata(description: FileDescription): MediaMetadata {
    return {
      description,
      fields: this.fields,
      malformedBlocks: [...this.malformedBlocks],
      manifestStore: this.manifestStore,
    };
  }

  /** Bounds the sum of many blocks that are each within the limit. */
  private assertCapacity(): void {
    if (this.fields.length > MAX_ENTRY_COUNT || this.totalValueLength > MAX_METADATA_BLOCK_BYTES) {
      throw new FormatError(
        `${this.fields.length} fields with ${this.totalValueLength} characters exceed the limit`,
      );
    }
  }
}
