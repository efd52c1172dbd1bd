import type { AiInvolvement } from "../../../Evidence";
import type { TemplateName } from "../outline";

export type Range = readonly [min: number, max: number];
export type Rgb = readonly [red: number, green: number, blue: number];

interface MarkPosition {
  corner: "topLeft" | "topRight" | "bottomLeft" | "bottomRight";
  /** Distances from the image's edges in mark heights, which do not change when it is resized. */
  marginX: Range;
  marginY: Range;
}

/** Translucent white, or opaque cells of equal width from left to right. */
export type MarkFill = { opacity: Range } | { cellColors: readonly Rgb[] };

export interface MarkLayout {
  /** Null for a label that several vendors use. */
  productName: string | null;
  /** The product that puts the same mark on videos. */
  videoProductName?: string;
  involvement?: AiInvolvement;
  template: TemplateName;
  /** Fractions of the image's short side. */
  height: Range;
  /** The smallest ratio of an image's long side to its short side that the layout applies to. */
  minImageAspectRatio?: number;
  /** Absent for a mark that can be anywhere. */
  position?: MarkPosition;
  /** Set where other shapes or ordinary uses of the logo have the same outline. */
  fill?: MarkFill;
  /** The height in pixels that resolves the mark's strokes. Smaller marks are not searched for. */
  searchHeight: number;
  /** The threshold for a file with one image. */
  minScore: number;
}
