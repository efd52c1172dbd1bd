interface ThumbnailPaths {
  /** The image, or a video's first frame. */
  preview: string;
  /** The video frame that shows a visible mark. Images are cached by URI, so it has its own path. */
  markedFrame: string;
}

/** Every path at which the check `checkId` can have a thumbnail. */
export function getThumbnailPaths(checkId: string): ThumbnailPaths {
  return { preview: `${checkId}.jpg`, markedFrame: `${checkId}-mark.jpg` };
}
