import type { DecodedImage } from "./types";

const FINGERPRINT_SIZE = { width: 32, height: 32 };

/** Returns a function that tells whether an earlier call received an image with the same content. */
export function createDuplicateCheck(): (image: DecodedImage) => boolean {
  const fingerprints = new Set<string>();

  return function isDuplicate(image) {
    const bounds = { x: 0, y: 0, width: image.width, height: image.height };
    const fingerprint = image.readResized(bounds, FINGERPRINT_SIZE).data.join();
    if (fingerprints.has(fingerprint)) return true;
    fingerprints.add(fingerprint);
    return false;
  };
}
