import {
  type ContainerFormat,
  DETECTION_HEADER_SIZE,
  detectFormat,
} from "../../analysis/formats/detectFormat";
import { openFileSource } from "../files/openFileSource";

/** Any other container's name is also its extension. */
const EXTENSIONS: Partial<Record<ContainerFormat, string>> = { isobmff: "mp4", matroska: "webm" };

/** iOS selects the audio and video parser by extension. Image decoders ignore the extension. */
export async function detectExtension(uri: string): Promise<string> {
  const { source, close } = openFileSource(uri);
  try {
    const format = detectFormat(await source.readRange(0, DETECTION_HEADER_SIZE));
    return EXTENSIONS[format] ?? format;
  } finally {
    close();
  }
}
