import { assertEntryCount } from "../../assertEntryCount";
import type { ByteSource } from "../../bytes/ByteSource";
import type { NamedBox } from "../../MediaMetadata";
import { PNG_SIGNATURE, readPngChunk } from "./chunks";

/** Lists the signature and every chunk up to IEND. */
export async function listPngBoxes(source: ByteSource): Promise<NamedBox[]> {
  const boxes: NamedBox[] = [{ name: "PNGh", offset: 0, length: PNG_SIGNATURE.length }];
  let chunk = await readPngChunk(source, PNG_SIGNATURE.length);
  while (chunk && chunk.endOffset <= source.size) {
    assertEntryCount(boxes.length, "PNG chunk");
    const name = chunk.type === "caBX" ? "C2PA" : chunk.type;
    boxes.push({ name, offset: chunk.offset, length: chunk.endOffset - chunk.offset });
    if (chunk.type === "IEND") break;
    chunk = await readPngChunk(source, chunk.endOffset);
  }
  return boxes;
}
