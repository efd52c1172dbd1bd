interface ThumbnailPaths {
  /** The image, a video frame or an image of a PDF. */
  preview: string;
  /** The image or frame with a pixel finding. Images are cached by URI, so it has its own path. */
  markedFrame: string;
}

/** Every path at which the check `checkId` can have a thumbnail. */
export function getThumbnailPaths(checkId: string): ThumbnailPaths {
  return { preview: `${checkId}.jpg`, markedFrame: `${checkId}-mark.jpg` };
}
