import { CHINESE_LABEL_LAYOUTS } from "./chineseLabelLayouts";
import { LOGO_LAYOUTS } from "./logoLayouts";
import { SPARKLE_LAYOUTS } from "./sparkleLayouts";

export const MARK_LAYOUTS = [...SPARKLE_LAYOUTS, ...CHINESE_LABEL_LAYOUTS, ...LOGO_LAYOUTS];
