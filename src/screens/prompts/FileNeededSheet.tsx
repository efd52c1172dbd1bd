import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { summarizeCheck, type Check } from "../../checks/Check";
import { CheckRow } from "../../components/check/CheckRow";
import { MessageSheet } from "../../components/layout/MessageSheet";
import { useInputPicker } from "../../hooks/useInputPicker";
import { formatFileSummary } from "../../i18n/formatting/quantities";
import type { InputSource } from "../../services/InputService";

interface FileNeededSheetProps {
  type: "file_needed" | "different_file";
  checkToReplace: Check;
  onClose: () => void;
}

/** Asks for the file of an earlier check, so that Deep Detection can run on it. */
export function FileNeededSheet({
  type,
  checkToReplace,
  onClose,
}: FileNeededSheetProps): ReactNode {
  const { t } = useTranslation();
  const { pickInput } = useInputPicker();
  const pickActions = listMatchingSources(checkToReplace).map((source) => ({
    label: t(`prompt.pickFrom.${source}`),
    onPress() {
      onClose();
      pickInput(source, checkToReplace);
    },
  }));
  const canPick = pickActions.length > 0;

  return (
    <MessageSheet
      title={t(`prompt.${canPick ? type : "share_needed"}.title`)}
      body={t(`prompt.${canPick ? type : "share_needed"}.body`)}
      actions={canPick ? pickActions : [{ label: t("common.close"), onPress: onClose }]}
      onClose={onClose}
    >
      <CheckRow check={summarizeCheck(checkToReplace)} detail={formatFileSummary(checkToReplace)} />
    </MessageSheet>
  );
}

/** Lists the sources that can deliver the same bytes again, the check's own source first. */
function listMatchingSources({ source, mediaType, coverage }: Check): InputSource[] {
  // The bytes of a pasted or shared bitmap exist in no file.
  if (coverage.isReencoded) return source === "clipboard" ? [source] : [];
  const isInPhotos = mediaType === "image" || mediaType === "video";
  return [...new Set<InputSource>([source, isInPhotos ? "photos" : "files", "files"])];
}
