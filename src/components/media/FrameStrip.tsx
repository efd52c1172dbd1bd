import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Check } from "../../checks/Check";
import { findPreviewEvidence } from "../../checks/pictureRegions";
import { SectionTitle } from "../common/AppText";
import { Picture } from "../common/Picture";

/** The video frames that Deep Detection examined. If only some have the finding, they are outlined. */
export function FrameStrip({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const frames = check.previewDetails?.frames;
  if (!frames) return null;

  const findingTimesSec = findPreviewEvidence(check)?.frameTimesSec ?? [];
  const outlinedTimesSec = findingTimesSec.length < frames.length ? findingTimesSec : [];

  return (
    <View>
      <SectionTitle title={t("result.frameCount", { count: frames.length })} />
      <View aria-hidden className="flex-row gap-1">
        {frames.map(({ timeSec, uri }) => (
          <View
            key={timeSec}
            className="h-[54px] max-w-24 flex-1 overflow-hidden rounded-badge bg-surface"
          >
            <Picture uri={uri} />
            {outlinedTimesSec.includes(timeSec) && (
              <View className="absolute inset-0 rounded-badge border-2 border-primary" />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
