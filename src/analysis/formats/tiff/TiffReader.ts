import type { ByteSource } from "../../bytes/ByteSource";
import { getTypeSize, type Ifd, type IfdEntry, TiffDecoder } from "../../metadata/exif/TiffDecoder";

const MAX_HEADER_SIZE = 16;
const MAX_INTEGER_SIZE = 8;

/** Reads the directories of a TIFF file, which can lie anywhere between its image data. */
export class TiffReader {
  readonly firstIfdOffset: number;
  private readonly source: ByteSource;
  private readonly decoder: TiffDecoder;

  static async open(source: ByteSource): Promise<TiffReader> {
    return new TiffReader(source, await source.readRange(0, MAX_HEADER_SIZE));
  }

  private constructor(source: ByteSource, header: Uint8Array) {
    this.source = source;
    this.decoder = new TiffDecoder(header, source.size);
    this.firstIfdOffset = this.decoder.firstIfdOffset;
  }

  async readIfd(offset: number): Promise<Ifd> {
    const length = this.decoder.getIfdLength(await this.source.readRange(offset, MAX_INTEGER_SIZE));
    return this.decoder.decodeIfd(await this.source.readRange(offset, length), offset);
  }

  async readIntegers(entry: IfdEntry, maxCount: number): Promise<number[]> {
    const length = Math.min(entry.length, maxCount * MAX_INTEGER_SIZE);
    const bytes = await this.source.readRange(entry.offset, length);
    return this.decoder.decodeIntegers(bytes, entry.type).slice(0, maxCount);
  }

  async readLastInteger(entry: IfdEntry): Promise<number> {
    const length = getTypeSize(entry.type);
    if (entry.length <= length) return entry.integerValue;
    const bytes = await this.source.readRange(entry.offset + entry.length - length, length);
    return this.decoder.decodeIntegers(bytes, entry.type).pop() ?? 0;
  }
}
