import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { Platform } from "react-native";
import type { InputResult } from "../../services/InputService";
import { copyInputFile } from "./copyInputFile";

/** The iOS share extension encodes an in-memory image as a PNG file that a UUID names. */
const SHARED_BITMAP_URI = /\/[0-9A-F-]{36}\.png$/;

/** Reads the raw payloads only, because expo-sharing resolves a link with a network request. */
export async function takeSharedInput(): Promise<InputResult | null> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return null;

  // A chat app can share a caption together with the file.
  const file = payloads.find(({ shareType }) => shareType !== "text" && shareType !== "url");
  try {
    if (!file) return { status: "link_shared" };
    const isReencoded = Platform.OS === "ios" && SHARED_BITMAP_URI.test(file.value);
    return await copyInputFile({ uri: file.value, name: "", source: "files", isReencoded });
  } finally {
    // A share that arrived during the copy replaced `payloads`, and stays pending.
    if (getSharedPayloads()[0]?.value === payloads[0]?.value) clearSharedPayloads();
  }
}
