import { MAX_VIDEO_FRAME_SIDE } from "../../src/imaging/decodedSize";

/** Rejects if the browser has no decoder for the video. */
export async function captureVideoFrame(uri: string, timeSec: number): Promise<ImageBitmap> {
  const video = document.createElement("video");
  await new Promise((resolve, reject) => {
    video.onerror = () => reject(new Error(`Video decoding failed: ${video.error?.message}`));
    video.onloadeddata = () => {
      video.currentTime = timeSec;
    };
    video.onseeked = resolve;
    video.preload = "auto";
    video.src = uri;
  });
  const scale = Math.min(1, MAX_VIDEO_FRAME_SIDE / Math.max(video.videoWidth, video.videoHeight));
  return createImageBitmap(video, {
    resizeWidth: Math.round(video.videoWidth * scale),
    resizeQuality: "high",
  });
}
