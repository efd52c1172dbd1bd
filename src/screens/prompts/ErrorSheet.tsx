import { openSettings } from "expo-linking";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Check } from "../../checks/Check";
import type { ButtonProps } from "../../components/common/Button";
import type { IconName } from "../../components/common/Icon";
import { MessageSheet } from "../../components/layout/MessageSheet";
import { useInputPicker } from "../../hooks/useInputPicker";
import { MAX_SELECTION_SIZE } from "../../services/InputService";
import { logFailure } from "../../services/logFailure";
import type { InputErrorCode } from "../../store/inputStore";

export const ERROR_ICONS: Record<InputErrorCode, IconName> = {
  unreadable: "document-outline",
  incomplete: "cut-outline",
  unsupported_format: "document-outline",
  too_large: "resize-outline",
  too_many_files: "albums-outline",
  password_protected: "lock-closed-outline",
  photo_access_denied: "images-outline",
  link_shared: "link-outline",
  premium_required: "diamond-outline",
  import_failed: "warning-outline",
  check_failed: "warning-outline",
};

interface ErrorSheetProps {
  errorCode: InputErrorCode;
  formatName?: string;
  /** The check whose Deep Detection continues with the next pick. */
  checkToReplace?: Check;
  onClose: () => void;
}

export function ErrorSheet({
  errorCode,
  formatName,
  checkToReplace,
  onClose,
}: ErrorSheetProps): ReactNode {
  const { t } = useTranslation();
  const { pickInput, lastSource } = useInputPicker();

  function createAction(label: string, action?: () => void): ButtonProps {
    return {
      label,
      onPress() {
        onClose();
        action?.();
      },
    };
  }

  function listActions(): ButtonProps[] {
    const closeAction = createAction(t("common.close"));
    if (errorCode === "premium_required") {
      return [createAction(t("home.seePremium"), () => router.navigate("/paywall")), closeAction];
    }
    if (errorCode === "photo_access_denied") {
      return [
        createAction(t("prompt.openSettings"), () =>
          openSettings().catch(logFailure("Opening the system settings")),
        ),
        createAction(t("prompt.pickFrom.files"), () => pickInput("files", checkToReplace)),
      ];
    }
    // Only another paste can deliver a pasted file's bytes to Deep Detection.
    const source = lastSource === "clipboard" && !checkToReplace ? "files" : lastSource;
    const label = t(source === "clipboard" ? "prompt.pickFrom.clipboard" : "prompt.pickAnother");
    const retryLabel = errorCode === "too_many_files" ? t("prompt.pickFewer") : label;
    return [createAction(retryLabel, () => pickInput(source, checkToReplace)), closeAction];
  }

  const values = { formatName, limit: MAX_SELECTION_SIZE };
  return (
    <MessageSheet
      icon={ERROR_ICONS[errorCode]}
      iconColor="verdictAiGenerated"
      title={t(`prompt.error.${errorCode}.title`, values)}
      body={t(`prompt.error.${errorCode}.body`, values)}
      actions={listActions()}
      onClose={onClose}
    />
  );
}
