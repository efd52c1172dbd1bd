import { useState, type ReactNode } from "react";
import { View } from "react-native";

import type { PixelSize } from "../../analysis/pixels/types";
import type { Check } from "../../checks/Check";
import { getMarkOutline, hasOverlap } from "./frameLayout";

const CHIP_OVERLAP = 22;
const CHIP_INSET = 10;

/** `width` and `height` are those of the frame above. */
interface ChipSlotProps extends PixelSize {
  check: Check;
  children: ReactNode;
}

/** Overlaps the frame's bottom edge with the verdict chip, unless the chip would cover the mark. */
export function ChipSlot({ check, width, height, children }: ChipSlotProps): ReactNode {
  const [chipWidth, setChipWidth] = useState(width / 2);
  const outline = getMarkOutline(check, { width, height });
  const coveredRect = {
    x: CHIP_INSET,
    y: height - CHIP_OVERLAP,
    width: chipWidth,
    height: CHIP_OVERLAP,
  };
  const marginTop = outline && hasOverlap(outline, coveredRect) ? 4 : -CHIP_OVERLAP;

  return (
    <View
      className="flex-row"
      style={{ marginTop, paddingHorizontal: CHIP_INSET, pointerEvents: "box-none" }}
    >
      <View
        testID="verdict-chip"
        className="shrink"
        onLayout={(event) => setChipWidth(event.nativeEvent.layout.width)}
      >
        {children}
      </View>
    </View>
  );
}
