import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Check } from "../../checks/Check";
import { listGroupEvidence } from "../../checks/evidenceGroups";
import type { ButtonProps } from "../../components/common/Button";
import { Card } from "../../components/common/Card";
import { Notice } from "../../components/common/Notice";
import { useIsPremium } from "../../store/AppContext";
import { useResultActions } from "../../store/useResultActions";

/** Offers Deep Detection, or says why it has no finding. Findings appear as evidence instead. */
export function DeepDetectionCard({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const { isPicking, runDeepDetection } = useResultActions(check);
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
    isBusy: isPicking,
    onPress: runDeepDetection,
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
