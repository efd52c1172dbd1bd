/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles assets through require. */
import { Asset } from "expo-asset";

import type { Verdict } from "../../analysis/Analysis";
import { type FileService, withOpenedFile } from "../../services/FileService";
import type { SelectedFile } from "../../services/InputService";

export interface Example {
  name: "balloons" | "aurora" | "mountain-lake";
  /** Labels the card. The result comes from the engine, and a test asserts their equality. */
  verdict: Verdict;
  thumbnail: number;
  /** A JPEG file. Android would compile an asset with an image extension into a drawable. */
  file: number;
}

/** `npm run generate:samples` draws these files. */
export const EXAMPLES: Example[] = [
  {
    name: "balloons",
    verdict: "ai_generated",
    thumbnail: require("../../../assets/examples/balloons-thumbnail.jpg"),
    file: require("../../../assets/examples/balloons.bin"),
  },
  {
    name: "aurora",
    verdict: "likely_ai",
    thumbnail: require("../../../assets/examples/aurora-thumbnail.jpg"),
    file: require("../../../assets/examples/aurora.bin"),
  },
  {
    name: "mountain-lake",
    verdict: "no_traces",
    thumbnail: require("../../../assets/examples/mountain-lake-thumbnail.jpg"),
    file: require("../../../assets/examples/mountain-lake.bin"),
  },
];

/** The job reads the asset in place. It is not a temporary file, so disposal leaves it. */
export function createExampleFile(example: Example, files: FileService): SelectedFile {
  const asset = Asset.fromModule(example.file);
  const name = `${example.name}.jpg`;
  return {
    uri: null,
    name,
    async importFile() {
      // A release build uses no network here: the asset is a file of the app's own package.
      const { localUri } = await asset.downloadAsync();
      if (!localUri) throw new Error(`The asset of example "${example.name}" has no localUri`);
      const sizeBytes = await withOpenedFile(files, localUri, ({ source }) => source.size);
      return { uri: localUri, name, sizeBytes, source: "files", isReencoded: false };
    },
  };
}
