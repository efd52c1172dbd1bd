import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Check } from "../../checks/Check";
import { Card } from "../../components/common/Card";
import { Notice } from "../../components/common/Notice";
import { useBusyAction } from "../../hooks/useBusyAction";
import { useResultActions } from "../../hooks/useResultActions";
import { useOpenResult } from "../../store/useCheck";

export function SaveFailureCard({ check }: { check: Check }): ReactNode {
  const { t } = useTranslation();
  const openResult = useOpenResult(check.id);
  const [isSaving, retrySave] = useBusyAction(useResultActions(check).retrySave);
  if (!openResult || openResult.isSaved) return null;

  return (
    <Card>
      <Notice
        icon="warning"
        color="verdictAiGenerated"
        title={t("result.saveFailedTitle")}
        body={t("result.saveFailedBody")}
        action={{ label: t("common.tryAgain"), isBusy: isSaving, onPress: retrySave }}
      />
    </Card>
  );
}
