import type { ByteSource } from "../../bytes/ByteSource";
import { decodeLatin1 } from "../../bytes/text";
import type { CheckCancellation } from "../../cancellation";
import { FormatError } from "../../errors";
import {
  assertEntryCount,
  Budget,
  MAX_METADATA_TOTAL_BYTES,
  MAX_NESTING_DEPTH,
} from "../../limits";
import type { MetadataCollector } from "../../metadata/MetadataCollector";
import { readStream } from "./streams/readStream";
import {
  type Decryptor,
  type PdfFile,
  type PdfObject,
  PdfReference,
  PdfStream,
  toUnsignedInteger,
} from "./syntax/objects";
import { PdfParser } from "./syntax/PdfParser";
import { readIndirectObject } from "./syntax/sourceReads";
import { rebuildCrossReference } from "./xref/rebuildCrossReference";
import type { CrossReference } from "./xref/sections";

/** An object number and that object's offset from the first object. */
const HEADER_ENTRY_PATTERN = /\s*(\d+)\s+(\d+)/y;

interface ObjectStream {
  text: string;
  /** Indexes into `text`, by object number. */
  offsets: Map<number, number>;
}

/** Loads each indirect object once, on demand. Calls to `resolve` must not overlap. */
export class ObjectStore implements PdfFile {
  readonly source: ByteSource;
  readonly checkCancellation: CheckCancellation;
  readonly streamBudget = new Budget(MAX_METADATA_TOTAL_BYTES);
  decryptor?: Decryptor;
  private readonly crossReference: CrossReference;
  private readonly collector: MetadataCollector;
  private rebuiltCrossReference?: Promise<CrossReference>;
  private readonly objects = new Map<number, Promise<PdfObject>>();
  private readonly objectStreams = new Map<number, ObjectStream>();
  private readonly loadingNumbers = new Set<number>();

  constructor(
    source: ByteSource,
    crossReference: CrossReference,
    collector: MetadataCollector,
    checkCancellation: CheckCancellation,
  ) {
    this.source = source;
    this.crossReference = crossReference;
    this.collector = collector;
    this.checkCancellation = checkCancellation;
  }

  async resolve(object: PdfObject): Promise<PdfObject> {
    if (!(object instanceof PdfReference)) return object;
    const { objectNumber } = object;
    if (this.loadingNumbers.has(objectNumber) || this.loadingNumbers.size >= MAX_NESTING_DEPTH) {
      throw new FormatError(`Reference to object ${objectNumber} is cyclic or nested too deeply`);
    }
    if (!this.objects.has(objectNumber)) {
      assertEntryCount(this.objects.size, "PDF object");
      this.objects.set(objectNumber, this.loadObject(objectNumber));
    }
    return await this.objects.get(objectNumber);
  }

  private async loadObject(objectNumber: number): Promise<PdfObject> {
    this.loadingNumbers.add(objectNumber);
    try {
      return await this.resolve(await this.readObject(objectNumber, this.crossReference));
    } finally {
      this.loadingNumbers.delete(objectNumber);
    }
  }

  private async readObject(
    objectNumber: number,
    crossReference: CrossReference,
  ): Promise<PdfObject> {
    const location = await crossReference.locateObject(objectNumber);
    if (!location) return undefined;
    if ("streamNumbers" in location) {
      return await this.readCompressedObject(objectNumber, location.streamNumbers);
    }

    const object = await readIndirectObject(this.source, location.offset);
    if (object?.reference.objectNumber === objectNumber) {
      return this.decryptStrings(object.value, object.reference);
    }
    if (crossReference !== this.crossReference) {
      throw new FormatError(`Object ${objectNumber} is not at offset ${location.offset}`);
    }
    this.rebuiltCrossReference ??= rebuildCrossReference(this.source, this.collector);
    return await this.readObject(objectNumber, await this.rebuiltCrossReference);
  }

  private decryptStrings(object: PdfObject, owner: PdfReference): PdfObject {
    if (!this.decryptor) return object;
    if (object instanceof Uint8Array) return this.decryptor.decryptString(object, owner);
    if (Array.isArray(object)) return object.map((item) => this.decryptStrings(item, owner));
    if (!(object instanceof Map)) return object;
    return new Map(Array.from(object, ([key, item]) => [key, this.decryptStrings(item, owner)]));
  }

  private async readCompressedObject(
    objectNumber: number,
    streamNumbers: number[],
  ): Promise<PdfObject> {
    for (const streamNumber of streamNumbers) {
      const { text, offsets } =
        this.objectStreams.get(streamNumber) ?? (await this.loadObjectStream(streamNumber));
      const offset = offsets.get(objectNumber);
      if (offset !== undefined) return new PdfParser(text, offset).readObject();
    }
    return undefined;
  }

  private async loadObjectStream(streamNumber: number): Promise<ObjectStream> {
    // If the stream is malformed, this entry keeps it from being decoded again for each object.
    this.objectStreams.set(streamNumber, { text: "", offsets: new Map() });
    const objectStream = await readObjectStream(this, streamNumber);
    this.objectStreams.set(streamNumber, objectStream);
    return objectStream;
  }
}

async function readObjectStream(file: PdfFile, streamNumber: number): Promise<ObjectStream> {
  const stream = await file.resolve(new PdfReference(streamNumber, 0));
  if (!(stream instanceof PdfStream))
    throw new FormatError(`Object ${streamNumber} is not a stream`);
  const objectCount = toUnsignedInteger(await file.resolve(stream.dictionary.get("N"))) ?? 0;
  const firstOffset = toUnsignedInteger(await file.resolve(stream.dictionary.get("First"))) ?? 0;
  assertEntryCount(objectCount, "Compressed object");

  const text = decodeLatin1(await readStream(file, stream));
  const parser = new PdfParser(text);
  const offsets = new Map<number, number>();
  for (let index = 0; index < objectCount; index++) {
    const entry = parser.readPattern(HEADER_ENTRY_PATTERN);
    if (!entry) break;
    offsets.set(Number(entry[1]), firstOffset + Number(entry[2]));
  }
  return { text, offsets };
}
