import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { MessageSheet } from "../../components/layout/MessageSheet";
import { useBusyAction } from "../../hooks/useBusyAction";
import { showFailure } from "../../store/showToast";

interface DeletionSheetProps {
  title: string;
  body: string;
  confirmationLabel: string;
  onDelete: () => Promise<void>;
  onClose: () => void;
}

/** Asks for confirmation, and closes when the deletion has ended. */
export function DeletionSheet(props: DeletionSheetProps): ReactNode {
  const { title, body, confirmationLabel, onDelete, onClose } = props;
  const { t } = useTranslation();
  const [isBusy, confirmDeletion] = useBusyAction(async () => {
    await onDelete().catch(showFailure(t("history.deleteFailed")));
    onClose();
  });

  // The search field's keyboard would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <MessageSheet
      icon="trash-outline"
      iconColor="verdictAiGenerated"
      title={title}
      body={body}
      actions={[
        { variant: "danger", label: confirmationLabel, isBusy, onPress: confirmDeletion },
        { label: t("common.cancel"), isDisabled: isBusy, onPress: onClose },
      ]}
      onClose={onClose}
    />
  );
}
