import assert from "node:assert/strict";
import { listLinkedLibraries, listSourceBuiltLibraries } from "./listLinkedLibraries";

const EXPECTED_LIBRARY_NAMES = ["file-access", "store-billing", "onnxruntime-react-native"];

export function checkAutolinking(): void {
  for (const platform of ["android", "ios"] as const) {
    const linkedNames = listLinkedLibraries(platform).map((library) => library.name);
    for (const name of EXPECTED_LIBRARY_NAMES) {
      assert(linkedNames.includes(name), `${name} is not linked on ${platform}`);
    }
    // Expo would otherwise link a prebuilt copy, which lacks the patch.
    assert(
      listSourceBuiltLibraries(platform).includes("expo-video-thumbnails"),
      `expo-video-thumbnails is not built from source on ${platform}`,
    );
  }
}
