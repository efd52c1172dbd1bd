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
  return createImageBitmap(video);
}
