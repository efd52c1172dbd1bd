import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { CheckSummary } from "../../checks/Check";
import { CheckRow } from "../../components/check/CheckRow";
import { MessageSheet } from "../../components/layout/MessageSheet";
import { formatDay, formatTime } from "../../i18n/formatting/dates";
import { useApp } from "../../store/AppContext";

interface DuplicateSheetProps {
  previousCheck: CheckSummary;
  onClose: () => void;
}

export function DuplicateSheet({ previousCheck, onClose }: DuplicateSheetProps): ReactNode {
  const { t } = useTranslation();
  const { repeatCheck } = useApp().analysis.getState();
  const day = formatDay(t, previousCheck.createdAt);
  const time = formatTime(t, previousCheck.createdAt);

  function openPreviousResult(): void {
    onClose();
    router.navigate(`/result/${previousCheck.id}`);
  }

  return (
    <MessageSheet
      title={t("prompt.duplicate.title")}
      actions={[
        { label: t("prompt.duplicate.open"), onPress: openPreviousResult },
        { label: t("prompt.duplicate.repeat"), onPress: repeatCheck },
      ]}
      onClose={onClose}
    >
      <CheckRow check={previousCheck} detail={t("time.dayAndTime", { day, time })} />
    </MessageSheet>
  );
}
