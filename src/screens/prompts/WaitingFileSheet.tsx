import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MessageSheet } from "../../components/layout/MessageSheet";
import { formatFileName } from "../../i18n/formatting/fileText";
import type { InputFile } from "../../services/InputService";
import { useApp } from "../../store/AppContext";

export function WaitingFileSheet({ file }: { file: InputFile }): ReactNode {
  const { t } = useTranslation();
  const { checkWaitingFile, discardWaitingFile } = useApp().input.getState();

  return (
    <MessageSheet
      icon="download-outline"
      title={t("prompt.waiting.title")}
      body={t("prompt.waiting.body", { fileName: formatFileName(t, file.name) })}
      actions={[
        { label: t("prompt.waiting.check"), onPress: checkWaitingFile },
        { label: t("prompt.waiting.discard"), onPress: discardWaitingFile },
      ]}
      onClose={discardWaitingFile}
    />
  );
}
