import type { AiInvolvement } from "../../Evidence";
import markLayouts from "./markLayouts.json";

export type Range = [min: number, max: number];
export type Rgb = [red: number, green: number, blue: number];
export type Corner = "topLeft" | "topRight" | "bottomLeft" | "bottomRight";

interface MarkPosition {
  corner: Corner;
  /** Distances from the picture's edges in mark heights, which do not change when it is resized. */
  marginX: Range;
  marginY: Range;
}

export interface WhiteFill {
  opacity: Range;
  /** Set for a solid shape, which a light source can imitate. */
  isUniform?: boolean;
}

/** `x` and `y` are fractions of the mark's width and height. */
export interface ColorSample {
  x: number;
  y: number;
  color: Rgb;
}

export type MarkFill = WhiteFill | { colorSamples: ColorSample[] };

export interface MarkLayout {
  /** Null for a label that several vendors use. */
  productName: string | null;
  /** The product that puts the same mark on videos. */
  videoProductName?: string;
  involvement?: AiInvolvement;
  /** A key of `training/marks/templates.json`. */
  template: string;
  /** Fractions of the picture's short side. */
  height: Range;
  /** Absent for a mark that can be anywhere in the frame. */
  position?: MarkPosition;
  /** A mark without `position` is searched for only if long side ÷ short side is at least this. */
  minImageAspectRatio?: number;
  /** Set where other shapes or ordinary uses of the logo have the same outline. */
  fill?: MarkFill;
  /** The logo ends an animation. It does not count if the first half of the clip shows it. */
  isAnimated?: boolean;
  /** The height in pixels that resolves the mark's strokes. */
  searchHeight: number;
  /** The search score from which a candidate is verified. Set where chance scores are high. */
  minSearchScore?: number;
  /** The score whose false-positive rate in one view is MAX_STRONG_RATE. */
  minScore: number;
}

/** The graphs are built from this table and follow its order. */
export const MARK_LAYOUTS = markLayouts as MarkLayout[];
