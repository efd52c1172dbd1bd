/** A card is laid out at a fixed size in points, so that it is the same on every phone. */
export const CARD_SIZES = {
  /** 4:5. */
  post: { width: 360, height: 450 },
  /** 9:16. */
  story: { width: 360, height: 640 },
};

export type CardFormat = keyof typeof CARD_SIZES;

export const CARD_FORMATS = Object.keys(CARD_SIZES) as CardFormat[];

/** Pixels per point of the shared image, which makes it 1080 px wide. */
export const CARD_PIXEL_RATIO = 3;
