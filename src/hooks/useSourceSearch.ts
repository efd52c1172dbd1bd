import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Check } from "../checks/Check";
import { cropPreview } from "../checks/createPreview";
import { getPictureRegion } from "../checks/pictureRegions";
import { logFailure } from "../services/logFailure";
import { useApp } from "../store/AppContext";
import { showFailure } from "../store/showToast";
import { usePictureUri } from "../store/useCheck";
import { useBusyAction } from "./useBusyAction";

/**
 * Hands the picture to the share sheet, for a reverse image search in another app. The preview has
 * no metadata, and the rest of a screenshot is cropped off.
 */
export function useSourceSearch(check: Check): [isSharing: boolean, sharePicture: () => void] {
  const { t } = useTranslation();
  const { services } = useApp();
  const previewUri = usePictureUri(check);
  const [croppedUri, setCroppedUri] = useState<string | null>(null);

  // On Android the receiving app may still read the file after the share sheet has closed.
  useEffect(() => {
    if (!croppedUri) return;
    return () =>
      void services.files.deleteTemporaryFile(croppedUri).catch(logFailure("Deleting the crop"));
  }, [croppedUri, services]);

  async function sharePicture(): Promise<void> {
    if (!previewUri) return;
    const region = getPictureRegion(check);
    const uri = region && (await cropPreview(services, previewUri, region));
    setCroppedUri(uri);
    await services.sharing.shareImage(uri ?? previewUri, "image/jpeg");
  }

  return useBusyAction(() => sharePicture().catch(showFailure(t("share.failed"))));
}
