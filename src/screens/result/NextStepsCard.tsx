import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Check } from "../../checks/Check";
import { ActionRow } from "../../components/common/ActionRow";
import { Card } from "../../components/common/Card";
import { useBusyAction } from "../../hooks/useBusyAction";
import { useResultActions } from "../../hooks/useResultActions";
import { useSourceSearch } from "../../hooks/useSourceSearch";
import { isPartlyExamined } from "../../i18n/descriptions/describeCoverage";
import { useApp, useIsPremium } from "../../store/AppContext";
import { showFailure } from "../../store/showToast";
import { usePictureUri } from "../../store/useCheck";
import { listNextSteps, type NextStep } from "./nextSteps";

interface StepProps {
  check: Check;
}

const STEP_ROWS: Record<NextStep, (props: StepProps) => ReactNode> = {
  call_back: CallBackRow,
  pick_file: PickFileRow,
  ask_original: AskOriginalRow,
  deep_detection: DeepDetectionRow,
  find_source: FindSourceRow,
};

export function NextStepsCard({ check }: StepProps): ReactNode {
  const { t } = useTranslation();
  const steps = listNextSteps(check, usePictureUri(check) !== null);
  if (steps.length === 0) return null;

  return (
    <Card title={t("steps.title")}>
      {steps.map((step) => {
        const StepRow = STEP_ROWS[step];
        return <StepRow key={step} check={check} />;
      })}
    </Card>
  );
}

function CallBackRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionRow
      icon="call-outline"
      title={t("steps.callBack.title")}
      body={t("steps.callBack.body")}
    />
  );
}

function PickFileRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionRow
      icon="download-outline"
      title={t("steps.pickFile.title")}
      body={t("steps.pickFile.body")}
    />
  );
}

function AskOriginalRow(): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useApp().services;
  const [isSharing, shareMessage] = useBusyAction(() =>
    sharing.shareText(t("steps.askOriginal.message")).catch(showFailure(t("share.failed"))),
  );
  return (
    <ActionRow
      icon="document-attach-outline"
      title={t("steps.askOriginal.title")}
      body={t("steps.askOriginal.body")}
      isBusy={isSharing}
      onPress={shareMessage}
    />
  );
}

/** Offers Deep Detection, or says why it has no finding where another run would change nothing. */
function DeepDetectionRow({ check }: StepProps): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const { isPicking, runDeepDetection } = useResultActions(check);
  const { pixels } = check.coverage;
  const { status } = pixels;
  if (status === "no_images") return null;

  if (status === "not_run" || status === "failed") {
    return (
      <ActionRow
        icon="aperture-outline"
        title={t("deep.run")}
        body={t(`deep.status.${status}`)}
        isLocked={!isPremium}
        isBusy={isPicking}
        onPress={runDeepDetection}
      />
    );
  }
  const outcome = isPartlyExamined(pixels) ? "partial" : status;
  return (
    <ActionRow
      icon="aperture-outline"
      title={t(`deep.outcome.${outcome}.title`)}
      body={t(`deep.outcome.${outcome}.body`)}
    />
  );
}

function FindSourceRow({ check }: StepProps): ReactNode {
  const { t } = useTranslation();
  const [isSharing, sharePicture] = useSourceSearch(check);
  return (
    <ActionRow
      icon="search-outline"
      title={t("steps.findSource.title")}
      body={t("steps.findSource.body")}
      isBusy={isSharing}
      onPress={sharePicture}
    />
  );
}
