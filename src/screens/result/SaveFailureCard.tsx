import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../../components/common/Card";
import { Notice } from "../../components/common/Notice";
import { useBusyAction } from "../../hooks/useBusyAction";
import { useApp } from "../../store/AppContext";
import { useOpenResult } from "../../store/useCheck";

export function SaveFailureCard({ checkId }: { checkId: string }): ReactNode {
  const { t } = useTranslation();
  const openResult = useOpenResult(checkId);
  const [isSaving, saveResult] = useBusyAction(useApp().analysis.getState().saveResult);
  if (!openResult || openResult.isSaved) return null;

  return (
    <Card>
      <Notice
        icon="warning"
        color="verdictAiGenerated"
        title={t("result.saveFailedTitle")}
        body={t("result.saveFailedBody")}
        action={{
          label: t("common.tryAgain"),
          isBusy: isSaving,
          onPress: () => saveResult(openResult),
        }}
      />
    </Card>
  );
}
