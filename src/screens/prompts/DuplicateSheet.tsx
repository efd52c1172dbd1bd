import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { CheckSummary } from "../../checks/Check";
import { CheckRow } from "../../components/check/CheckRow";
import { MessageSheet } from "../../components/layout/MessageSheet";
import { formatDay, formatTime } from "../../i18n/formatting/dates";
import { useApp, useIsPremium } from "../../store/AppContext";

interface DuplicateSheetProps {
  previousCheck: CheckSummary;
  onClose: () => void;
}

export function DuplicateSheet({ previousCheck, onClose }: DuplicateSheetProps): ReactNode {
  const { t } = useTranslation();
  const { queue } = useApp();
  const isPremium = useIsPremium();
  const day = formatDay(t, previousCheck.createdAt);
  const time = formatTime(t, previousCheck.createdAt);

  return (
    <MessageSheet
      title={t("prompt.duplicate.title")}
      body={isPremium ? undefined : t("prompt.duplicate.freeCheckNote")}
      actions={[
        { label: t("prompt.duplicate.open"), onPress: () => queue.singleJob?.openPreviousResult() },
        { label: t("prompt.duplicate.repeat"), onPress: () => queue.singleJob?.repeatCheck() },
      ]}
      onClose={onClose}
    >
      <CheckRow check={previousCheck} detail={t("time.dayAndTime", { day, time })} />
    </MessageSheet>
  );
}
