import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import type { ButtonProps } from "../../components/common/Button";
import type { IconName } from "../../components/common/Icon";
import { MessageSheet } from "../../components/layout/MessageSheet";
import { logFailure } from "../../services/logFailure";
import { useApp } from "../../store/AppContext";
import type { InputProblem } from "../../store/promptStore";

const PROBLEM_ICONS: Record<InputProblem, IconName> = {
  unreadable: "document-outline",
  too_large: "resize-outline",
  password_protected: "lock-closed-outline",
  photo_access_denied: "images-outline",
  link_shared: "link-outline",
  import_failed: "warning-outline",
  check_failed: "warning-outline",
};

interface ProblemSheetProps {
  problem: InputProblem;
  onClose: () => void;
}

export function ProblemSheet({ problem, onClose }: ProblemSheetProps): ReactNode {
  const { t } = useTranslation();
  const { pickInput, lastSource } = useStore(useApp().input);

  const retrySource = lastSource === "photos" ? "photos" : "files";

  function openAppSettings(): void {
    onClose();
    openSettings().catch(logFailure("Opening the system settings"));
  }

  const actions: ButtonProps[] =
    problem === "photo_access_denied"
      ? [
          { label: t("prompt.openSettings"), onPress: openAppSettings },
          { label: t("prompt.pickFrom.files"), onPress: () => pickInput("files") },
        ]
      : [
          { label: t("prompt.pickAnother"), onPress: () => pickInput(retrySource) },
          { label: t("common.close"), onPress: onClose },
        ];

  return (
    <MessageSheet
      icon={PROBLEM_ICONS[problem]}
      iconColor="verdictAiGenerated"
      title={t(`prompt.problem.${problem}.title`)}
      body={t(`prompt.problem.${problem}.body`)}
      actions={actions}
      onClose={onClose}
    />
  );
}
