import type { ByteRange, ByteSource } from "../bytes/ByteSource";
import { readMetadataBlock } from "../bytes/rangeReads";
import { FormatError, type SkipCause } from "../errors";
import {
  Budget,
  MAX_ENTRY_COUNT,
  MAX_METADATA_TOTAL_BYTES,
  MAX_RETAINED_METADATA_LENGTH,
} from "../limits";
import type {
  EmbeddedManifestStore,
  FileDescription,
  MediaMetadata,
  MetadataField,
  SkippedPart,
  VideoTiming,
} from "../MediaMetadata";

/** Fewer bytes cannot hold the header of a chunk or a box. */
const MIN_ENTRY_SIZE = 8;

/** Accumulates a file's metadata, so that a limit or an error skips one part and is recorded. */
export class MetadataCollector {
  readonly fields: MetadataField[] = [];
  readonly skipped: SkippedPart[] = [];
  readonly decompressionBudget: Budget;
  isIncomplete = false;
  manifestStore?: EmbeddedManifestStore;
  exifSource?: ByteSource;
  exifOffset?: number;
  videoTiming?: VideoTiming;
  creationTime?: string;
  private readonly retentionBudget: Budget;
  private readonly fieldCountByPart: Map<string, number>;

  /** The collector of an embedded file shares the limits of its container's, `parent`. */
  constructor(parent?: MetadataCollector) {
    this.decompressionBudget = parent?.decompressionBudget ?? new Budget(MAX_METADATA_TOTAL_BYTES);
    this.retentionBudget = parent?.retentionBudget ?? new Budget(MAX_RETAINED_METADATA_LENGTH);
    this.fieldCountByPart = parent?.fieldCountByPart ?? new Map();
  }

  skipPart(part: string, cause: SkipCause): void {
    if (this.skipped.some((item) => item.part === part && item.cause === cause)) return;
    this.skipped.push({ part, cause });
  }

  /** Returns the first `maxCount` of `entries`, and records `part` if there are more. */
  limitEntries<Entry>(part: string, entries: Entry[], maxCount = MAX_ENTRY_COUNT): Entry[] {
    if (entries.length <= maxCount) return entries;
    this.skipPart(part, "too_many");
    return entries.slice(0, maxCount);
  }

  /** Returns the store of an embedded file, of which there can be many, if memory remains for it. */
  limitManifestStore(store: EmbeddedManifestStore | undefined): EmbeddedManifestStore | undefined {
    const length = store?.parts.reduce((sum, part) => sum + part.length, 0) ?? 0;
    if (this.retentionBudget.tryConsume(length)) return store;
    this.skipPart("C2PA", "too_large");
    return undefined;
  }

  /** Returns the result of `parse`. On FormatError, records `part` and returns undefined. */
  tryParseBlock<Result>(part: string, parse: () => Result): Result | undefined {
    try {
      return parse();
    } catch (error) {
      return this.recordFormatError(part, error);
    }
  }

  /** The asynchronous form of `tryParseBlock`. */
  async tryReadBlock<Result>(
    part: string,
    read: () => Promise<Result>,
  ): Promise<Result | undefined> {
    try {
      return await read();
    } catch (error) {
      return this.recordFormatError(part, error);
    }
  }

  /** Reads all of `range`, or records `part` if that exceeds `source` or the block size limit. */
  async tryReadRange(
    part: string,
    source: ByteSource,
    range: ByteRange,
  ): Promise<Uint8Array | undefined> {
    try {
      return await readMetadataBlock(source, range);
    } catch (error) {
      return this.recordFormatError(part, error);
    }
  }

  /** Adds the result of `readFields`. On FormatError, records `part`. */
  tryAddFields(part: string, readFields: () => Promise<MetadataField[]>): Promise<void> {
    return this.tryReadBlock(part, async () => this.addFields(part, await readFields()));
  }

  addFields(part: string, fields: MetadataField[]): void {
    const previousCount = this.fieldCountByPart.get(part) ?? 0;
    const newFields = this.limitEntries(part, fields, MAX_ENTRY_COUNT - previousCount);
    this.fieldCountByPart.set(part, previousCount + newFields.length);
    for (const field of newFields) {
      if (this.retentionBudget.tryConsume(field.key.length + field.value.length)) {
        this.fields.push(field);
      } else {
        this.skipPart(part, "too_large");
      }
    }
  }

  toMetadata(description: FileDescription): MediaMetadata {
    if (this.isIncomplete) this.skipPart(description.format.toUpperCase(), "incomplete");
    return {
      description,
      fields: this.fields,
      skipped: this.skipped,
      isIncomplete: this.isIncomplete,
      manifestStore: this.manifestStore,
      exifSource: this.exifSource,
      exifOffset: this.exifOffset,
      videoTiming: this.videoTiming,
      creationTime: this.creationTime,
    };
  }

  /**
   * Returns the result of `read` for a structure without which a complete file is unreadable. An
   * incomplete file may lack it, since the metadata that remains can still declare AI.
   */
  async readRequiredBlock<Result>(
    read: () => Result | Promise<Result>,
  ): Promise<Result | undefined> {
    try {
      return await read();
    } catch (error) {
      if (error instanceof FormatError && this.isIncomplete) return undefined;
      throw error;
    }
  }

  private recordFormatError(part: string, error: unknown): undefined {
    if (!(error instanceof FormatError)) throw error;
    this.skipPart(part, error.skipCause);
    return undefined;
  }
}

/** Records `part` if `remainder`, which follows a list of `entryCount` entries, is not padding. */
export async function recordUnlistedData(
  part: string,
  source: ByteSource,
  { remainder, entryCount }: { remainder: ByteRange; entryCount: number },
  collector: MetadataCollector,
): Promise<void> {
  if (remainder.length <= MIN_ENTRY_SIZE) return;
  const header = await source.readRange(remainder.offset, MIN_ENTRY_SIZE);
  if (header.every((byte) => byte === 0)) return;
  collector.skipPart(part, entryCount >= MAX_ENTRY_COUNT ? "too_many" : "malformed");
}
