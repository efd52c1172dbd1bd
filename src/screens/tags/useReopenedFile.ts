import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useBusyAction } from "../../hooks/useBusyAction";
import { useDeletionOnUnmount } from "../../hooks/useDeletionOnUnmount";
import { type FileService, withOpenedFile } from "../../services/FileService";
import { useApp } from "../../store/AppContext";
import { showFailure, showToast } from "../../store/showToast";

type PickerSource = "photos" | "files";

interface ReopenedFile {
  /** A temporary copy, which is deleted when the caller unmounts. */
  uri: string | undefined;
  isPicking: boolean;
  pickFile(source: PickerSource): void;
}

/** Lets the user pick the file whose hash is `sha256` again, without starting a check. */
export function useReopenedFile(sha256: string): ReopenedFile {
  const { t } = useTranslation();
  const { files, inputs } = useApp().services;
  const [uri, setUri] = useState<string>();
  const deleteOnUnmount = useDeletionOnUnmount();

  async function reopenFile(source: PickerSource): Promise<void> {
    const options = { isMultiple: false };
    const result = await (source === "photos"
      ? inputs.pickPhotos(options)
      : inputs.pickFiles(options));
    if (result.status === "cancelled") return;
    const [selection] = result.status === "selected" ? result.files : [];
    if (!selection) throw new Error(`The ${source} picker returned status ${result.status}`);

    const file = await selection.importFile();
    deleteOnUnmount(file.uri);
    if ((await hashFile(files, file.uri)) === sha256) setUri(file.uri);
    else showToast("error", t("tags.differentFile"));
  }

  const [isPicking, pickFile] = useBusyAction((source: PickerSource) =>
    reopenFile(source).catch(showFailure(t("tags.pickFailed"))),
  );
  return { uri, isPicking, pickFile };
}

function hashFile(files: FileService, uri: string): Promise<string> {
  return withOpenedFile(files, uri, (file) => file.computeSha256(() => {}));
}
