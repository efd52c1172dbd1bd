import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MessageSheet } from "../../components/layout/MessageSheet";
import { formatFileName } from "../../i18n/formatting/fileText";
import type { SelectedFile } from "../../services/InputService";
import { useApp } from "../../store/AppContext";

export function WaitingFilesSheet({ files }: { files: SelectedFile[] }): ReactNode {
  const { t } = useTranslation();
  const { checkDeferredFiles, discardDeferredFiles } = useApp().input.getState();
  const topic = files.length > 1 ? "waitingFiles" : "waiting";
  const values = { fileName: formatFileName(t, files[0]?.name ?? ""), total: files.length };

  function discardFiles(): void {
    discardDeferredFiles("waitingFiles");
  }

  return (
    <MessageSheet
      icon="download-outline"
      title={t(`prompt.${topic}.title`, values)}
      body={t(`prompt.${topic}.body`, values)}
      actions={[
        { label: t(`prompt.${topic}.check`), onPress: () => checkDeferredFiles("waitingFiles") },
        { label: t(`prompt.${topic}.discard`), onPress: discardFiles },
      ]}
      onClose={discardFiles}
    />
  );
}
