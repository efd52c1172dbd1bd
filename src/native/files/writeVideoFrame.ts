import { getThumbnailAsync } from "expo-video-thumbnails";

/** Writes the exact frame to a temporary PNG, and returns its URI. See patches/README.md. */
export async function writeVideoFrame(videoUri: string, timeSec: number): Promise<string> {
  // Both platforms declare `time` as an integer number of milliseconds.
  const frame = await getThumbnailAsync(videoUri, { time: Math.round(timeSec * 1000), quality: 1 });
  return frame.uri;
}
