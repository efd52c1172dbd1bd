import { Paths } from "expo-file-system";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { Platform } from "react-native";
import { FileAccess } from "../../../modules/file-access";
import { type InputResult, MAX_SELECTION_SIZE } from "../../services/InputService";
import { logFailure } from "../../services/logFailure";
import { copyInputFile, createCopiedSelection } from "./copyInputFile";
import { createLazySelection, type DeliveredFile } from "../../services/pickers";

/** The name that the patched iOS share extension gives to an in-memory image that it encodes. */
const SHARED_BITMAP_NAME = /^[0-9A-F-]{36}\.bitmap\.png$/;

async function describeSharedFile(uri: string): Promise<DeliveredFile> {
  if (Platform.OS === "ios") {
    const name = Paths.basename(uri);
    return { uri, name, source: "files", isReencoded: SHARED_BITMAP_NAME.test(name) };
  }
  const name = await FileAccess.getDisplayName(uri).catch(logFailure("Reading a display name"));
  return { uri, name: name ?? "", source: "files", isReencoded: false };
}

/**
 * Clearing a share deletes its files on iOS, where a copy is a clone that takes no space. Android's
 * URIs stay readable, but a sender may reuse the URI of a single file for its next share.
 */
function isImmediateCopyNeeded(fileCount: number): boolean {
  return fileCount <= (Platform.OS === "ios" ? MAX_SELECTION_SIZE : 1);
}

/** Reads the raw payloads only, because expo-sharing resolves a link with a network request. */
export async function takeSharedInput(): Promise<InputResult | null> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return null;

  // A chat app can share a caption together with the files.
  const filePayloads = payloads.filter(
    ({ shareType }) => shareType !== "text" && shareType !== "url",
  );
  try {
    if (filePayloads.length === 0) return { status: "link_shared" };
    const files = await Promise.all(filePayloads.map(({ value }) => describeSharedFile(value)));
    if (!isImmediateCopyNeeded(files.length)) return createLazySelection(files, copyInputFile);
    return await createCopiedSelection(files);
  } finally {
    // A share that arrived during the copy replaced `payloads`, and stays pending.
    if (getSharedPayloads()[0]?.value === payloads[0]?.value) clearSharedPayloads();
  }
}
