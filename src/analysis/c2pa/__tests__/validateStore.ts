import { createNodeHasher } from "../../../../dev/node/createNodeHasher";
import { joinBytes, type BytesLike } from "../../../../test/builders/joinBytes";
import { createMemorySource } from "../../bytes/ByteSource";
import type { NamedBox } from "../../MediaMetadata";
import { readManifestStore } from "../readManifestStore";
import { validateCredentials } from "../validateCredentials";

interface ValidationOptions {
  /** The content for the hard binding. It need not contain the store. */
  file?: BytesLike;
  boxes?: NamedBox[];
  checkCancellation?: () => Promise<void>;
}

export async function validateStore(
  storeBytes: Uint8Array,
  { file = "", boxes, checkCancellation = async () => {} }: ValidationOptions = {},
) {
  const source = createMemorySource(joinBytes(file));
  const context = { hasher: createNodeHasher(source), checkCancellation };
  const asset = {
    ...context,
    source,
    format: "mp4" as const,
    listBoxes: boxes && (async () => boxes),
    storeLength: storeBytes.length,
    findZeroedLocation: async () => undefined,
  };
  return validateCredentials(await readManifestStore(storeBytes), asset, context);
}
