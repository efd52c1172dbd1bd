import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Check } from "../../checks/Check";
import { CheckRow } from "../../components/check/CheckRow";
import { MessageSheet } from "../../components/layout/MessageSheet";
import { formatFileSummary } from "../../i18n/formatting/quantities";
import type { InputSource } from "../../services/InputService";
import { useApp } from "../../store/AppContext";

interface FileNeededSheetProps {
  type: "file_needed" | "different_file";
  updatedCheck: Check;
  onClose: () => void;
}

/** Asks for the file of an earlier check, so that Deep Detection can run on it. */
export function FileNeededSheet({ type, updatedCheck, onClose }: FileNeededSheetProps): ReactNode {
  const { t } = useTranslation();
  const { pickInput } = useApp().input.getState();
  const sources = new Set<InputSource>([updatedCheck.source, "photos", "files"]);

  return (
    <MessageSheet
      title={t(`prompt.${type}.title`)}
      body={t(`prompt.${type}.body`)}
      actions={[...sources].map((source) => ({
        label: t(`prompt.pickFrom.${source}`),
        onPress: () => pickInput(source, updatedCheck),
      }))}
      onClose={onClose}
    >
      <CheckRow check={updatedCheck} detail={formatFileSummary(updatedCheck)} />
    </MessageSheet>
  );
}
