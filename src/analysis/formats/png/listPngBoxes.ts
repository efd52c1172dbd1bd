import { assertEntryCount } from "../../assertEntryCount";
import type { ByteSource } from "../../bytes/ByteSource";
import type { NamedBox } from "../../MediaMetadata";
import { PNG_SIGNATURE, readNextChunks } from "./chunks";

/** Lists the signature and every chunk up to IEND or `maxOffset`. */
export async function listPngBoxes(
  source: ByteSource,
  maxOffset = source.size,
): Promise<NamedBox[]> {
  const boxes: NamedBox[] = [{ name: "PNGh", offset: 0, length: PNG_SIGNATURE.length }];
  let offset = PNG_SIGNATURE.length;
  let chunks = await readNextChunks(source, offset);
  while (chunks.length > 0) {
    for (const { type, endOffset } of chunks) {
      if (endOffset > source.size) return boxes;
      boxes.push({ name: type === "caBX" ? "C2PA" : type, offset, length: endOffset - offset });
      if (type === "IEND" || endOffset >= maxOffset) return boxes;
      offset = endOffset;
    }
    assertEntryCount(boxes.length, "PNG chunk");
    chunks = await readNextChunks(source, offset);
  }
  return boxes;
}
