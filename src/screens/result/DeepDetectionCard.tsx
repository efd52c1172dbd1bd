import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import type { Check } from "../../checks/Check";
import { listGroupEvidence } from "../../checks/evidenceGroups";
import type { ButtonProps } from "../../components/common/Button";
import { Card } from "../../components/common/Card";
import { Notice } from "../../components/common/Notice";
import { useApp, useIsPremium } from "../../store/AppContext";

/** Offers Deep Detection, or says why it has no finding. Findings appear as evidence instead. */
export function DeepDetectionCard({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const { isImporting, runDeepDetection } = useStore(useApp().input);
  const { pixels, pages } = check.coverage;

  const hasPictures = check.mediaType !== "audio" && pages?.imageCount !== 0;
  if (!hasPictures || pixels.status === "no_images") return null;
  // Pixel evidence cannot change a verdict that rests on proof.
  if (check.verdict === "ai_generated") return null;
  if (pixels.status === "completed" && listGroupEvidence(check, "pixels").length > 0) return null;

  const canRun = pixels.status === "not_run" || pixels.status === "failed";
  const runAction: ButtonProps = {
    label: t(isPremium ? "deep.run" : "deep.unlock"),
    icon: isPremium ? undefined : "lock-closed",
    isBusy: isImporting,
    onPress: () => runDeepDetection(check),
  };

  return (
    <Card>
      <Notice
        icon="aperture-outline"
        title={t(`deep.status.${pixels.status}.title`)}
        body={t(`deep.status.${pixels.status}.body`)}
        action={canRun ? runAction : undefined}
      />
    </Card>
  );
}
